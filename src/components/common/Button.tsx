import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, tone: 'onAccent' },
  secondary: { backgroundColor: colors.control, tone: 'text' },
  destructive: { backgroundColor: colors.errorSurface, tone: 'error' },
  plain: { backgroundColor: colors.transparent, tone: 'accent' },
} as const satisfies Record<string, { backgroundColor: string; tone: Tone }>;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of its row with the other growing buttons. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled = false,
  grow = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const isPlain = variant === 'plain';
  const tone = disabled ? 'disabled' : VARIANTS[variant].tone;
  const backgroundColor = disabled && !isPlain ? colors.band : VARIANTS[variant].backgroundColor;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isPlain && styles.plain,
        grow && styles.grow,
        { backgroundColor },
        pressed && layoutStyles.pressed,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <AppText variant={isPlain ? 'body' : 'title'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
  },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gap },
  grow: { flex: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
