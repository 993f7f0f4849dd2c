import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { layoutStyles, radii, sizes } from '@/src/theme/layout';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  tone?: Tone;
  /** Draws the background of a secondary button. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, filled, disabled }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, filled && styles.filled, pressed && layoutStyles.pressed]}
    >
      <Icon name={icon} size={24} tone={disabled ? 'disabled' : (tone ?? (filled ? 'text' : 'accent'))} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  filled: { width: sizes.button, height: sizes.button, backgroundColor: colors.control },
});
