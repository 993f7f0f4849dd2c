import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import type { IconName } from '@/src/theme/icons';
import { layoutStyles, radii, sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Toggle } from './Toggle';

interface ChipProps extends ButtonAction {
  selected?: boolean;
  /** `checkbox` for a filter that the chip toggles; `button` for a chip that opens or removes something. */
  role?: 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const tone = selected ? 'onAccent' : 'secondary';
  const surface = (
    <View style={[styles.surface, selected && styles.selectedSurface]}>
      {icon && <Icon name={icon} tone={tone} size={15} />}
      <AppText variant="control" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={15} />}
    </View>
  );
  return role === 'checkbox' ? (
    <Toggle
      role={role}
      checked={selected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      {surface}
    </Toggle>
  ) : (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && layoutStyles.pressed]}
    >
      {surface}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    justifyContent: 'center',
  },
  surface: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selectedSurface: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
