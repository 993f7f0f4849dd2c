import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { layoutStyles, spacing } from '@/src/theme/layout';

/** Numbered steps to take on an instrument's panel. */
export function StepsCard({
  title,
  steps,
}: {
  title: string;
  steps: readonly string[];
}): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <Card title={title} padded>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <AppText variant="mono" tone="accent">
            {index + 1}
          </AppText>
          <AppText style={layoutStyles.grow}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.gap },
});
