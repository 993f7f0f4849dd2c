import { fromByteArray } from 'base64-js';
import { buildNewEntry, buildNoiseMessage, populateWorkspace } from '@/dev/fixtures/workspace';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { nodeCrypto } from '@/dev/nodeCrypto';
import { openMemoryWorkspace, type MemoryDependencies } from '@/dev/openMemoryWorkspace';
import { createMemoryFile } from '@/src/import/fileAccess';
import { TaskCancelledError, type Task } from '@/src/sysex/task';
import { previewBackup } from '@/src/workspace/backup/previewBackup';
import type { Workspace } from '@/src/workspace/Workspace';

export async function openPopulatedWorkspace(overrides: Partial<MemoryDependencies> = {}) {
  const context = await openMemoryWorkspace(overrides);
  await populateWorkspace(context.workspace);
  await context.workspace.cleanUp();
  return context;
}

/** Opens a copy of storage, as the next launch would. */
export function restartWorkspace(storage: MemoryStorage) {
  return openMemoryWorkspace({ storage: new MemoryStorage(storage.values) });
}

export function buildNoiseEntries(entryCount: number, firstSeed = 100, byteCount = 16) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildNewEntry(`Noise ${firstSeed + index}`, buildNoiseMessage(firstSeed + index, byteCount)),
  );
}

export function createCancellingTask(allowedReportCount: number): Task {
  let reportCount = 0;
  return {
    reportProgress() {
      if (reportCount++ >= allowedReportCount) throw new TaskCancelledError();
    },
  };
}

export function listEntryNames(workspace: Workspace) {
  return workspace.store.getState().entries.map(({ name }) => name);
}

export function findEntry(workspace: Workspace, name: string) {
  return workspace.store.getState().entries.find((entry) => entry.name === name)!;
}

function encodeBytes<Value extends { bytes: Uint8Array }>(value: Value) {
  return { ...value, bytes: fromByteArray(value.bytes) };
}

/** Loads everything that a user can reach, as JSON. Derived summaries and storage references are left out. */
export async function dumpWorkspace(workspace: Workspace) {
  const { entries, sendSets, profiles, snapshots, receipts, bankDraft, preferences } =
    workspace.store.getState();
  const dumpedEntries = [];
  for (const { summary, recognizerVersion, messageList, ...fields } of entries) {
    const originalFile = await workspace.loadOriginalFile(fields.id);
    dumpedEntries.push({
      ...fields,
      messages: (await workspace.loadMessages(fields.id)).map(encodeBytes),
      originalFile: originalFile && encodeBytes(originalFile),
    });
  }
  return {
    entries: dumpedEntries,
    sendSets,
    profiles,
    snapshots: await Promise.all(
      snapshots.map(async ({ messageList, ...fields }) => ({
        ...fields,
        messages: (await workspace.loadSnapshotMessages(fields.id)).map(encodeBytes),
      })),
    ),
    receipts: await Promise.all(receipts.map(({ id }) => workspace.loadReceipt(id))),
    bankDraft,
    preferences: { ...preferences, lastBackupAt: null },
  };
}

export function previewBackupBytes(content: Uint8Array | string) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return previewBackup(createMemoryFile('backup.json', bytes), nodeCrypto);
}
