import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExportBackup } from '@/src/components/backup/useExportBackup';
import { Banner } from '@/src/components/common/Banner';
import { showToast } from '@/src/context/toast';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { spacing } from '@/src/theme/layout';
import { RECOVERED_TAG } from '@/src/workspace/entities';

function describeRecovery(recoveredEntryCount: number): string {
  const recovered =
    recoveredEntryCount > 0
      ? ` ${formatCount(recoveredEntryCount, 'entry')} came back with the tag “${RECOVERED_TAG}”.`
      : '';
  return `Everything readable was kept.${recovered} If anything is missing, merge a backup in Settings.`;
}

/** Reports a failed write or a recovery at the top of the focused screen. */
export function StorageBanner(): ReactElement | null {
  const workspace = useWorkspace();
  const writeError = useWorkspaceState((state) => state.writeError);
  const recoveryNotice = useWorkspaceState((state) => state.recoveryNotice);
  const exportBackup = useExportBackup();
  const isFocused = useIsFocused();

  async function retryWrite(): Promise<void> {
    await workspace.retryWrite();
    showToast(
      workspace.store.getState().writeError === null
        ? { kind: 'success', message: 'Your changes are saved.' }
        : { kind: 'error', message: 'Saving failed again.' },
    );
  }

  if (!isFocused || (writeError === null && !recoveryNotice)) return null;
  return (
    <View style={styles.container}>
      {writeError === null && recoveryNotice ? (
        <Banner
          kind="warning"
          title="Part of your library was damaged"
          message={describeRecovery(recoveryNotice.recoveredEntryCount)}
          actions={[{ label: 'Dismiss', onPress: workspace.dismissRecoveryNotice }]}
        />
      ) : (
        <Banner
          kind="error"
          title="Your latest changes are not saved"
          message="Storage may be full. Keep Sevenbit open, free some space and retry, or export a backup."
          actions={[
            { label: 'Retry', onPress: retryWrite },
            { label: 'Export', onPress: exportBackup },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});
