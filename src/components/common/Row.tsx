import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Tone } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toggle } from './Toggle';

interface RowContentProps {
  title: ReactNode;
  detail?: string;
  icon?: IconName;
  /** A non-interactive element before the text. */
  leading?: ReactNode;
  /** A short monospace value at the end of the row. */
  value?: string;
  tone?: Tone;
  disabled?: boolean;
  /** Further non-interactive lines below the title and detail. */
  children?: ReactNode;
}

interface RowProps extends RowContentProps {
  onPress?(): void;
  /** Controls at the end of the row, outside its pressable area. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without trailing controls. */
  chevron?: boolean;
  /** Makes the row a disclosure for the content below it. */
  expanded?: boolean;
  accessibilityLabel?: string;
}

function RowContent({
  title,
  detail,
  icon,
  leading,
  value,
  tone,
  disabled,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={disabled ? 'disabled' : (tone ?? 'accent')} />}
      <View style={styles.text}>
        <AppText variant="title" tone={disabled ? 'disabled' : tone}>
          {title}
        </AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
        {children}
      </View>
      {value ? (
        <AppText variant="mono" tone="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
}

export function Row({
  onPress,
  trailing,
  chevron,
  expanded,
  accessibilityLabel,
  ...content
}: RowProps): ReactElement {
  const chevronIcon = expanded === undefined ? 'chevronRight' : expanded ? 'chevronUp' : 'chevronDown';
  return (
    <View style={styles.frame}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          aria-expanded={expanded}
          disabled={content.disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.row, pressed && layoutStyles.pressed]}
        >
          <RowContent {...content} />
          {(chevron ?? !trailing) && <Icon name={chevronIcon} tone="secondary" size={18} />}
        </Pressable>
      ) : (
        <View style={styles.row}>
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface CheckRowProps extends Omit<RowProps, 'onPress' | 'chevron' | 'expanded'> {
  checked: boolean;
  onChange(checked: boolean): void;
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  checked,
  onChange,
  role = 'checkbox',
  trailing,
  accessibilityLabel,
  ...content
}: CheckRowProps): ReactElement {
  const [checkedIcon, uncheckedIcon] =
    role === 'radio' ? (['success', 'circle'] as const) : (['checkboxOn', 'checkboxOff'] as const);
  return (
    <View style={styles.frame}>
      <Toggle
        role={role}
        checked={checked}
        accessibilityLabel={accessibilityLabel}
        disabled={content.disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <RowContent {...content} />
        <Icon
          name={checked ? checkedIcon : uncheckedIcon}
          tone={checked ? 'accent' : 'secondary'}
          size={24}
        />
      </Toggle>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: 12,
    outlineOffset: -2,
  },
  text: { flex: 1, minWidth: 0, gap: spacing.tight },
  value: { maxWidth: '50%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tight },
});
