import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/layout';

interface IllustrationProps {
  /** What a screen reader announces in place of the content. */
  description: string;
  minHeight?: number;
  children: ReactNode;
}

export function Illustration({ description, minHeight, children }: IllustrationProps): ReactElement {
  return (
    <View accessible role="img" aria-label={description} style={[styles.frame, { minHeight }]}>
      <View aria-hidden style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.screen,
    borderRadius: radii.control,
    backgroundColor: colors.bar,
  },
  content: { width: '100%', maxWidth: sizes.maxDialogWidth, gap: spacing.card },
});
