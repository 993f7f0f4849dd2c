import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

/** Shows fraction, a value in 0..1. label is the accessible name. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { width: `${percent}%`, transitionProperty: 'width', transitionDuration: 120 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.control, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
});
