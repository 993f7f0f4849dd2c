import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText variant="detail">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.section,
  },
});
