import { createSubtask, type Task } from '@/src/sysex/task';
import { getPatchKeys } from '@/src/workspace/favouritePatches';
import { loadReceiptDetails } from '@/src/workspace/receiptActions';
import { deriveMessageId, type MessageList } from '@/src/workspace/storage/messageList';
import { getContentSize, visitStoredMessages, type ContentOwner } from '@/src/workspace/storage/visitContent';
import type { WorkspaceCore } from '@/src/workspace/WorkspaceCore';
import { BACKUP_VERSION } from './backupFormat';
import { BackupWriter } from './BackupWriter';
import type { BackupExport } from './types';

/** The share of the progress bar that the entry records take. */
const ENTRY_PROGRESS_SHARE = 0.1;

/** list takes precedence over the count in an entry's summary, which may be due for a rebuild. */
function listMessageIds(owner: ContentOwner, list: MessageList | null = null): string[] {
  const length = list?.messages.length ?? getContentSize(owner).messageCount;
  return Array.from({ length }, (_, index) => deriveMessageId(owner.id, index));
}

/** Exports the in-memory state, which includes the changes that a failed write did not store. */
export async function exportBackup(
  core: WorkspaceCore,
  appVersion: string,
  writeChunk: (chunk: Uint8Array) => void,
  task: Task,
): Promise<BackupExport> {
  const { entries, sendSets, profiles, snapshots, receipts, preferences, bankDraft } = core.getState();
  const createdAt = core.getTimestamp();
  const header = { format: 'workspace', version: BACKUP_VERSION, appVersion, createdAt } as const;
  const writer = new BackupWriter(header, core.dependencies.crypto, writeChunk);
  const lists = await core.content.loadMessageLists(entries);
  const originalFiles = lists.map((list) => list?.originalFile ?? null);

  await writer.writeSection('entries', async (writeRecord) => {
    for (const [index, entry] of entries.entries()) {
      const { summary, contentHash, messageList, recognizerVersion, originalFileName, ...fields } = entry;
      await writeRecord({
        ...fields,
        favouritePatchKeys: getPatchKeys(summary, entry.favouritePatchIndexes),
        model: summary.model,
        recognition: summary.recognition,
        originalFile: originalFiles[index],
        messageIds: listMessageIds(entry, lists[index]),
      });
      await task.reportProgress(index * ENTRY_PROGRESS_SHARE, entries.length);
    }
  });
  await writer.writeArray('sendSets', sendSets);
  await writer.writeArray('profiles', profiles);
  await writer.writeArray(
    'snapshots',
    snapshots.map((snapshot) => ({
      id: snapshot.id,
      name: snapshot.name,
      createdAt: snapshot.createdAt,
      messageIds: listMessageIds(snapshot),
    })),
  );
  await writer.writeArray('settings', [{ preferences, bankDraft }]);
  await writer.writeSection('receipts', async (writeRecord) => {
    for (const storedReceipt of receipts) {
      const receipt = await loadReceiptDetails(core.content, storedReceipt);
      if (receipt) await writeRecord(receipt);
      await task.reportProgress(ENTRY_PROGRESS_SHARE, 1);
    }
  });

  const owners = [...entries, ...snapshots];
  const incompleteOwners = new Set(owners);
  await writer.writeSection('messages', (writeRecord) =>
    visitStoredMessages(
      core.content,
      owners,
      async (owner, { messages }, textsByHash) => {
        if (messages.every(({ sha256 }) => textsByHash.has(sha256))) incompleteOwners.delete(owner);
        for (const [index, { sha256, metadata }] of messages.entries()) {
          const bytes = textsByHash.get(sha256);
          // With id between sha256 and bytes, damage that joins two lines cannot give an id other bytes.
          if (bytes !== undefined)
            await writeRecord({ sha256, id: deriveMessageId(owner.id, index), ...metadata, bytes });
        }
      },
      createSubtask(task, ENTRY_PROGRESS_SHARE, 1),
    ),
  );

  await writer.writeSection('originalFiles', async (writeRecord) => {
    for (const sha256 of new Set(originalFiles.flatMap((file) => file?.sha256 ?? []))) {
      const content = (await core.content.packStores.originalFiles.readRecords([sha256])).get(sha256);
      if (content !== undefined) await writeRecord({ sha256, content });
      await task.reportProgress(1, 1);
    }
  });
  await writer.finish();
  return { createdAt, lostNames: Array.from(incompleteOwners, ({ name }) => name) };
}
