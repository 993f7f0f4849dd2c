import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface CardBandProps {
  title: string;
  /** Secondary text or a status at the end of the band. */
  accessory?: ReactNode;
  action?: ButtonAction;
}

/** A card's title band. In a virtualised list it precedes the card's CardSegment items. */
export function CardBand({ title, accessory, action }: CardBandProps): ReactElement {
  return (
    <View style={[styles.band, action && styles.bandWithAction]}>
      <AppText
        variant="band"
        role="heading"
        aria-level={2}
        style={[styles.bandTitle, action && styles.bandTitleWithAction]}
      >
        {title}
      </AppText>
      {typeof accessory === 'string' ? <AppText variant="detail">{accessory}</AppText> : accessory}
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

interface CardProps extends Partial<CardBandProps> {
  /** Pads and spaces free-form content. Without it, each child is a row with a separator. */
  padded?: boolean;
  children?: ReactNode;
}

export function Card({ title, accessory, action, padded, children }: CardProps): ReactElement {
  return (
    <View style={styles.card}>
      {title !== undefined && <CardBand title={title} accessory={accessory} action={action} />}
      {padded ? (
        <CardBody>{children}</CardBody>
      ) : (
        Children.toArray(children).map((child, index) => (
          <View key={(child as ReactElement).key} style={index > 0 && styles.separator}>
            {child}
          </View>
        ))
      )}
    </View>
  );
}

/** Padded free-form content among a card's rows. */
export function CardBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
}

interface CardSegmentProps {
  /** Rounds the top corners. Leave it unset below a CardBand. */
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      style={[styles.segment, isFirst ? styles.firstSegment : styles.separator, isLast && styles.lastSegment]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, overflow: 'hidden' },
  band: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.band,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bandWithAction: { paddingRight: spacing.tight },
  bandTitle: { flexShrink: 1, paddingVertical: spacing.small },
  bandTitleWithAction: { flexGrow: 1, flexBasis: 100 },
  body: { padding: spacing.card, gap: spacing.gap },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  segment: { backgroundColor: colors.card, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.gap,
  },
});
