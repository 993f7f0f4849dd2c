import { useState } from 'react';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { useRunTask } from '@/src/context/foregroundTask';
import { useServices } from '@/src/context/services';
import { dismissToast, showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { previewBackup } from '@/src/workspace/backup/previewBackup';
import {
  BackupRefusedError,
  type BackupPreview,
  type BackupRefusalCause,
} from '@/src/workspace/backup/types';
import type { WorkspaceState } from '@/src/workspace/Workspace';

interface BackupRestore {
  preview: BackupPreview | null;
  refusalCause: BackupRefusalCause | null;
  chooseFile(): Promise<void>;
  closePreview(): void;
  replaceWorkspace(preview: BackupPreview): Promise<void>;
  mergeBackup(preview: BackupPreview): Promise<void>;
}

function confirmReplace(
  { entries, previousWorkspace }: WorkspaceState,
  preview: BackupPreview,
): Promise<boolean> {
  const discarded = previousWorkspace
    ? ` The workspace that was set aside earlier (${formatCount(previousWorkspace.entryCount, 'entry')}) is deleted.`
    : '';
  return confirmAction({
    title: 'Replace your workspace?',
    message: `The backup (${formatCount(preview.plan.entries.length, 'entry')}) replaces everything here. Your current workspace (${formatCount(entries.length, 'entry')}) is set aside, and you can bring it back from this screen.${discarded}`,
    confirmLabel: 'Replace',
    destructive: true,
  });
}

async function confirmChecksum(preview: BackupPreview, confirmLabel: string): Promise<boolean> {
  if (preview.isChecksumValid) return true;
  return confirmAction({
    title: 'This backup is damaged',
    message:
      'Its checksum does not match. Only intact messages are restored, but names, notes and settings may have changed.',
    confirmLabel,
    destructive: true,
  });
}

export function useBackupRestore(): BackupRestore {
  const { files, crypto } = useServices();
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const [result, setResult] = useState<BackupPreview | BackupRefusalCause | null>(null);

  function finishRestore(message: string): void {
    setResult(null);
    showToast({ kind: 'success', message });
  }

  return {
    preview: typeof result === 'string' ? null : result,
    refusalCause: typeof result === 'string' ? result : null,
    closePreview: () => setResult(null),

    chooseFile: async () => {
      await runTask(
        { title: 'Checking backup', failureMessage: 'The file could not be read.' },
        async (task) => {
          const [file] = await files.pickFiles({ multiple: false });
          if (!file) return;
          dismissToast();
          setResult(null);
          await previewBackup(file, crypto, task).then(setResult, (error: unknown) =>
            error instanceof BackupRefusedError ? setResult(error.code) : Promise.reject(error),
          );
        },
      );
    },

    replaceWorkspace: async (preview) => {
      if (!(await confirmReplace(workspace.store.getState(), preview))) return;
      if (!(await confirmChecksum(preview, 'Replace anyway'))) return;
      const failureMessage =
        'The backup could not be restored, and your workspace is unchanged. Check the free space and choose the file again.';
      await runTask({ title: 'Restoring backup', failureMessage }, async (task) => {
        await workspace.replaceWithBackup(preview, task);
        finishRestore(`Restored ${formatCount(preview.plan.entries.length, 'entry')}.`);
      });
    },

    mergeBackup: async (preview) => {
      if (!(await confirmChecksum(preview, 'Merge anyway'))) return;
      const failureMessage =
        'The backup could not be merged, and your workspace is unchanged. Choose the file again.';
      await runTask({ title: 'Merging backup', failureMessage }, async (task) => {
        const { addedEntryCount } = await workspace.mergeBackup(preview, task);
        finishRestore(`Backup merged: ${formatCount(addedEntryCount, 'entry')} added.`);
      });
    },
  };
}
