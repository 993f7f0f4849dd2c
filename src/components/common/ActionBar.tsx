import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '@/src/theme/layout';

/** A row of buttons that stays below the scrolling content, within thumb reach. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layoutStyles.centeredColumn, styles.bar]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
  },
});
