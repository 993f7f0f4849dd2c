import { toByteArray } from 'base64-js';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { BLOCKING_TASK, type Task } from '@/src/sysex/task';
import {
  EMPTY_WORKSPACE_DATA,
  type Entry,
  type NewMessage,
  type Snapshot,
  type StoredReceipt,
  type WorkspaceData,
} from '@/src/workspace/entities';
import { buildEntry } from '@/src/workspace/entryFields';
import { remapPatchIndexes } from '@/src/workspace/favouritePatches';
import { addReceiptDetails } from '@/src/workspace/receiptActions';
import { buildSnapshot } from '@/src/workspace/recordActions';
import type { MessageRecord } from '@/src/workspace/storage/messageList';
import { describeRecoveredEntry, listLossNotes } from '@/src/workspace/storage/recoverEntries';
import type { WorkspaceCore } from '@/src/workspace/WorkspaceCore';
import { parseBackupLine } from './backupFormat';
import { readLines, type Line } from './readLines';
import type { BackupPreview, PlannedMessage } from './types';

/** An entry or snapshot whose messages are being read. */
interface PendingOwner {
  remainingCount: number;
  messages: NewMessage[];
  records: MessageRecord[];
  finish(messages: NewMessage[], records: MessageRecord[]): Promise<void>;
}

interface MessageSlot {
  owner: PendingOwner;
  index: number;
  expectedSha256: string;
}

/**
 * Reads the file of preview again and adds its content to the content store. It holds the bytes of an entry
 * only until its last message has been read.
 */
export async function readBackupData(
  core: WorkspaceCore,
  preview: BackupPreview,
  task: Task,
): Promise<WorkspaceData> {
  const { file, plan, header, isChecksumValid } = preview;
  const { content } = core;
  const entries = new Array<Entry>(plan.entries.length);
  const snapshots = new Array<Snapshot>(plan.snapshots.length);
  const receipts: StoredReceipt[] = [];
  const originalFileHashes = new Set<string>();
  const slotsByLineNumber = new Map<number, MessageSlot>();

  function expectMessages(messages: readonly PlannedMessage[], finish: PendingOwner['finish']): void {
    const owner: PendingOwner = { remainingCount: messages.length, messages: [], records: [], finish };
    messages.forEach(({ lineNumber, sha256 }, index) =>
      slotsByLineNumber.set(lineNumber, { owner, index, expectedSha256: sha256 }),
    );
  }

  plan.entries.forEach(({ record, messages: plannedMessages }, index) =>
    expectMessages(plannedMessages, async (messages, records) => {
      const summary = summarizeMessages(messages.map(({ bytes }) => bytes));
      const originalFile = record?.originalFile ?? null;
      const fields = record
        ? {
            ...record,
            favouritePatchIndexes: remapPatchIndexes(
              summary,
              record.favouritePatchIndexes,
              record.favouritePatchKeys,
            ),
            importNotes: [...record.importNotes, ...listLossNotes(messages.length, record.messageIds.length)],
          }
        : describeRecoveredEntry(summary);
      entries[index] = buildEntry(fields, {
        id: record?.id ?? core.createId(),
        createdAt: record?.createdAt ?? core.getTimestamp(),
        updatedAt: record?.updatedAt,
        reference: await content.addMessageList({ messages: records, originalFile }, messages),
        originalFileName: originalFile?.name ?? null,
        summary,
      });
    }),
  );
  plan.snapshots.forEach(({ record, messages: plannedMessages }, index) =>
    expectMessages(plannedMessages, async (messages, records) => {
      const reference = await content.addMessageList({ messages: records, originalFile: null }, messages);
      snapshots[index] = buildSnapshot(record, messages, reference);
    }),
  );

  async function visitLines(lines: Line[]): Promise<void> {
    const messages: (NewMessage & { lineNumber: number })[] = [];
    for (const { number, bytes } of lines) {
      const isPlanned = [slotsByLineNumber, plan.receiptLineNumbers, plan.originalFileLineNumbers].some(
        (lineNumbers) => lineNumbers.has(number),
      );
      const line = isPlanned ? parseBackupLine(bytes) : null;
      if (line?.type === 'message')
        messages.push({ ...line, bytes: toByteArray(line.bytes), lineNumber: number });
      if (line?.type === 'receipt') receipts.push(await addReceiptDetails(content, line));
      if (line?.type === 'originalFile')
        originalFileHashes.add(await content.addOriginalFile(toByteArray(line.content)));
    }
    const records = await content.addMessages(messages, BLOCKING_TASK);
    const completeOwners: PendingOwner[] = [];
    messages.forEach((message, position) => {
      const slot = slotsByLineNumber.get(message.lineNumber);
      if (slot?.expectedSha256 !== records[position].sha256) return;
      slotsByLineNumber.delete(message.lineNumber);
      slot.owner.messages[slot.index] = message;
      slot.owner.records[slot.index] = records[position];
      if (--slot.owner.remainingCount === 0) completeOwners.push(slot.owner);
    });
    await Promise.all(completeOwners.map((owner) => owner.finish(owner.messages, owner.records)));
  }

  await readLines(preview, visitLines, task);
  const isComplete =
    slotsByLineNumber.size === 0 &&
    receipts.length === plan.receiptLineNumbers.size &&
    plan.entries.every(
      ({ record }) => !record?.originalFile || originalFileHashes.has(record.originalFile.sha256),
    );
  if (!isComplete) throw new Error(`The content of ${file.name} changed after its preview`);

  return {
    entries,
    snapshots,
    receipts,
    sendSets: plan.sendSets,
    profiles: plan.profiles,
    runningMarker: null,
    bankDraft: plan.settings?.bankDraft ?? null,
    preferences: {
      ...(plan.settings ?? EMPTY_WORKSPACE_DATA).preferences,
      lastBackupAt: isChecksumValid && header ? header.createdAt : null,
    },
  };
}
