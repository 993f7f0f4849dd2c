import { format as formatDate } from 'date-fns/format';
import { useRunTask } from '@/src/context/foregroundTask';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import {
  createMessageFile,
  createOriginalFile,
  type MessageFileFormat,
  writeEntriesZip,
} from '@/src/services/exportFiles';
import type { OutgoingFile } from '@/src/services/FileService';
import { formatCount } from '@/src/sysex/quantities';
import type { Task } from '@/src/sysex/task';
import type { Workspace } from '@/src/workspace/Workspace';

type EntryExportFormat = MessageFileFormat | 'original';

/** Each function opens the share sheet, or downloads in a browser, and reports its own failure. */
interface EntryExports {
  /** `original` requires an entry whose originalFileName is not null. */
  exportEntry(entryId: string, format: EntryExportFormat): Promise<void>;
  exportZip(entryIds: readonly string[]): Promise<void>;
  exportMessages(name: string, messages: readonly Uint8Array[], format?: MessageFileFormat): Promise<void>;
}

const FILE_LABELS = { title: 'Exporting', failureMessage: 'The file could not be exported. Try again.' };

async function createEntryFile(
  workspace: Workspace,
  entryId: string,
  format: EntryExportFormat,
  task: Task,
): Promise<OutgoingFile> {
  if (format === 'original') {
    const originalFile = await workspace.loadOriginalFile(entryId);
    if (!originalFile) throw new Error(`entryId=${entryId} has no original file`);
    return createOriginalFile(originalFile);
  }
  const name = workspace.store.getState().entriesById.get(entryId)?.name ?? '';
  return createMessageFile(name, await workspace.loadMessages(entryId), format, task);
}

export function useExportEntries(): EntryExports {
  const { files } = useServices();
  const workspace = useWorkspace();
  const runTask = useRunTask();
  return {
    exportEntry: (entryId, format) =>
      runTask(FILE_LABELS, async (task) =>
        files.shareFile(await createEntryFile(workspace, entryId, format, task)),
      ),

    exportMessages: (name, messages, format) =>
      runTask(FILE_LABELS, async (task) =>
        files.shareFile(
          await createMessageFile(
            name,
            messages.map((bytes) => ({ bytes })),
            format ?? 'syx',
            task,
          ),
        ),
      ),

    exportZip: (entryIds) =>
      runTask({ ...FILE_LABELS, title: `Exporting ${formatCount(entryIds.length, 'entry')}` }, (task) =>
        files.shareFile({
          name: `Sevenbit export ${formatDate(new Date(), 'yyyy-MM-dd')}.zip`,
          mimeType: 'application/zip',
          writeContent: async (writeChunk) => {
            const missingIds = await writeEntriesZip(workspace, entryIds, writeChunk, task);
            if (missingIds.length === 0) return;
            const message = `The zip lacks ${formatCount(missingIds.length, 'entry')} that could not be read.`;
            showToast({ kind: 'error', message });
          },
        }),
      ),
  };
}
