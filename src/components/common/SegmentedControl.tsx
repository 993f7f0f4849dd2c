import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '@/src/services/haptics';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';
import { Toggle } from './Toggle';

interface SegmentedControlProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Toggle
            key={option.label}
            role="radio"
            checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.surface, isSelected && styles.selectedSurface]}>
              <AppText variant="control" tone={isSelected ? 'onAccent' : 'secondary'} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Toggle>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.card,
  },
  surface: { flexGrow: 1, justifyContent: 'center', padding: spacing.tight, borderRadius: radii.control },
  selectedSurface: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
});
