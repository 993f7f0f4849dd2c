import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { FactRow } from '@/src/components/common/FactRow';
import { LoadingState } from '@/src/components/common/LoadingState';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { setUnloadGuard } from '@/src/services/unloadGuard';
import { colors } from '@/src/theme/colors';
import type { OpenFailureCause } from '@/src/workspace/storage/errors';

const FAILURE_TEXTS: Record<OpenFailureCause, { title: string; message: string }> = {
  locked: {
    title: 'Sevenbit is open in another tab',
    message: 'Only one tab can use your library at a time. Carry on there, or close that tab and retry here.',
  },
  newer_version: {
    title: 'This library needs a newer Sevenbit',
    message: 'A newer version of the app saved it. Update Sevenbit to open it. Nothing was changed.',
  },
  read_failed: {
    title: 'Your library could not be read',
    message: 'Nothing was changed or removed. Retry, or restart the app if it keeps happening.',
  },
  recovery_copy_failed: {
    title: 'Part of your library is damaged',
    message:
      'Sevenbit could not save a copy of the damaged part, so it changed nothing. Free up some space on this device, then retry.',
  },
};

/** Opens the workspace, and renders children once it is ready. */
export function WorkspaceGate({ children }: { children: ReactNode }): ReactElement {
  const workspace = useWorkspace();
  const isReady = useWorkspaceState(({ status }) => status === 'ready');
  const failure = useWorkspaceState(({ openFailure }) => openFailure);

  useEffect(() => {
    void workspace.open();
    return workspace.store.subscribe(({ isSaving, writeError }) =>
      setUnloadGuard('workspace', isSaving || writeError !== null),
    );
  }, [workspace]);

  if (isReady) return <>{children}</>;
  return (
    <SafeAreaView role="main" style={styles.screen}>
      {failure ? (
        <ScreenScroll>
          <EmptyState
            icon={failure.cause === 'locked' ? 'lock' : 'error'}
            {...FAILURE_TEXTS[failure.cause]}
            actions={[{ label: 'Retry', onPress: workspace.open }]}
          />
          {failure.cause !== 'locked' && (
            <Card>
              <FactRow label="Cause" value={failure.detail} />
            </Card>
          )}
        </ScreenScroll>
      ) : (
        <LoadingState label="Opening your library" />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
});
