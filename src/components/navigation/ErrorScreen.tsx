import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FactRow } from '@/src/components/common/FactRow';
import { Screen } from '@/src/components/common/Screen';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';

function ErrorDetails({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <>
      <EmptyState
        icon="error"
        title="This screen stopped working"
        message="The sounds saved in your library are not affected."
        actions={[{ label: 'Try again', onPress: retry }]}
      />
      <Card>
        <FactRow label="Details" value={error.message} />
      </Card>
    </>
  );
}

/** Replaces one screen that threw. Back and the tab bar keep working. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Error">
      <ErrorDetails {...props} />
    </Screen>
  );
}

/** Replaces the whole app after an error outside any screen, so it uses no navigator. */
export function RootErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <View role="alert" style={styles.screen}>
      <ScreenScroll>
        <ErrorDetails {...props} />
      </ScreenScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingVertical: spacing.section, backgroundColor: colors.screen },
});
