import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme/layout';
import { AppText } from './AppText';

interface FactRowProps {
  label: string;
  /** A string is shown in monospace; pass an element for a status. */
  value: ReactNode;
}

export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <AppText variant="monoDetail" tone="text" selectable style={styles.valueText}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.card,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, minWidth: 0, alignItems: 'flex-end' },
  valueText: { maxWidth: '100%', textAlign: 'right' },
});
