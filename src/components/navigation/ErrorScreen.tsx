import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FactRow } from '@/src/components/common/FactRow';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="alert" style={styles.screen}>
      <ScreenScroll>
        <EmptyState
          icon="error"
          title="This screen stopped working"
          message="The sounds saved in your library are not affected."
          actions={[{ label: 'Try again', onPress: retry }]}
        />
        <Card>
          <FactRow label="Details" value={error.message} />
        </Card>
      </ScreenScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingVertical: spacing.section, backgroundColor: colors.screen },
});
