import { BLOCKING_TASK } from '@/src/sysex/task';
import { startSummaryRebuild } from '@/src/workspace/rebuildSummaries';
import type { WorkspaceCore } from '@/src/workspace/WorkspaceCore';
import { exportBackup } from './exportBackup';
import { mergeWorkspaces } from './mergeWorkspaces';
import { readBackupData } from './readBackupData';
import type { BackupActions } from './types';

export function createBackupActions(core: WorkspaceCore): BackupActions {
  return {
    exportBackup: (appVersion, writeChunk, task = BLOCKING_TASK) =>
      core.withContent(() => exportBackup(core, appVersion, writeChunk, task)),

    replaceWithBackup: (preview, task = BLOCKING_TASK) =>
      core.withContent(async () => {
        const data = await readBackupData(core, preview, task);
        await core.replaceData(async () => data);
      }),

    async mergeBackup(preview, task = BLOCKING_TASK) {
      const addedEntryCount = await core.withContent(async () => {
        const data = await readBackupData(core, preview, task);
        const current = core.getState();
        // An entry without a readable record gets a new id on each read, so only its content identifies it.
        const contentHashes = new Set(current.entries.map(({ contentHash }) => contentHash));
        const entries = data.entries.filter(
          ({ contentHash }, index) => preview.plan.entries[index].record || !contentHashes.has(contentHash),
        );
        const merged = mergeWorkspaces(current, { ...data, entries }, core);
        core.setState(merged);
        return merged.entries.length - current.entries.length;
      });
      await core.saveState();
      // The backup may have supplied the messages that an earlier rebuild lacked.
      startSummaryRebuild(core);
      return { addedEntryCount };
    },

    async restorePreviousWorkspace() {
      await core.replaceData(async () => {
        const previous = await core.data.loadPrevious();
        if (!previous) throw new Error('No previous workspace is stored');
        return previous.data;
      });
      startSummaryRebuild(core);
    },

    discardPreviousWorkspace: () => core.discardPreviousData(),
  };
}
