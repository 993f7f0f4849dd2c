import { format } from 'date-fns/format';
import { useRunTask } from '@/src/context/foregroundTask';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import type { BackupExport } from '@/src/workspace/backup/types';

function describeLoss([firstName, ...otherNames]: string[]): string {
  const others = otherNames.length > 0 ? ` and ${formatCount(otherNames.length, 'other')}` : '';
  return `The backup lacks messages of “${firstName}”${others}, which were damaged on this device. Keep your older backups.`;
}

/** Returns a function that exports the workspace, with progress, and shares the file. */
export function useExportBackup(): () => Promise<void> {
  const { files, clock, appVersion } = useServices();
  const workspace = useWorkspace();
  const runTask = useRunTask();

  return async () => {
    const result = await runTask(
      {
        title: 'Exporting backup',
        failureMessage: 'The backup could not be exported. Check the free space and try again.',
      },
      async (task) => {
        let exported: BackupExport | undefined;
        await files.shareFile({
          name: `sevenbit-backup-${format(clock.getDate(), 'yyyy-MM-dd-HHmm')}.json`,
          mimeType: 'application/json',
          writeContent: async (writeChunk) => {
            exported = await workspace.exportBackup(appVersion, writeChunk, task);
          },
        });
        return exported;
      },
    );
    if (!result) return;
    showToast(
      result.lostNames.length === 0
        ? { kind: 'success', message: 'Backup exported.' }
        : { kind: 'error', message: describeLoss(result.lostNames) },
    );
    await workspace.updatePreferences({ lastBackupAt: result.createdAt });
  };
}
