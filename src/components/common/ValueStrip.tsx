import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';

export interface StripValue {
  label: string;
  value: string;
  tone?: Tone;
}

/** Monospace values over small labels. Cells wrap to a second line when they do not fit. */
export function ValueStrip({ values }: { values: StripValue[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {values.map(({ label, value, tone }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.cell}>
          <AppText variant="monoValue" tone={tone} style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderRadius: radii.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gap,
    backgroundColor: colors.card,
  },
  value: { textAlign: 'center' },
});
