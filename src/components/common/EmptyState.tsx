import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/src/theme/icons';
import { sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The first action is the primary one. */
  actions?: ButtonAction[];
}

/** Fills an area that has no content, says why, and offers what to do next. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.description}>
        {illustration}
        {icon && <Icon name={icon} tone="accent" size={44} />}
        <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
          {title}
        </AppText>
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      </View>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.section,
  },
  description: { alignItems: 'center', gap: spacing.gap, marginBottom: spacing.card },
  text: { maxWidth: '100%', textAlign: 'center' },
});
