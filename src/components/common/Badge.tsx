import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { AppText } from './AppText';

export function Badge({ label, tone = 'text' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, tone === 'error' && styles.errorBadge]}>
      <AppText variant="monoDetail" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.control,
  },
  errorBadge: { backgroundColor: colors.errorSurface },
  label: { textTransform: 'uppercase' },
});
