import assert from 'node:assert/strict';
import { createMemoryFile } from '@/src/import/fileAccess';
import { previewBackup } from '@/src/workspace/backup/previewBackup';
import { BackupRefusedError } from '@/src/workspace/backup/types';
import type { Workspace } from '@/src/workspace/Workspace';
import { exportBackupBytes, populateWorkspace } from '../fixtures/workspace';
import { createCountingCrypto } from '../nodeCrypto';
import { openMemoryWorkspace } from '../openMemoryWorkspace';
import type { FuzzTarget } from './runFuzzTarget';

let seedMessageHashes: string[] = [];

/** Loads all content of workspace, and rejects if any is missing. */
async function loadMessageHashes(workspace: Workspace): Promise<string[]> {
  const { entries, snapshots, receipts } = workspace.store.getState();
  await Promise.all(entries.map(({ id }) => workspace.loadOriginalFile(id)));
  await Promise.all(receipts.map(({ id }) => workspace.loadReceipt(id)));
  const messages = await Promise.all([
    ...entries.map(({ id }) => workspace.loadMessages(id)),
    ...snapshots.map(({ id }) => workspace.loadSnapshotMessages(id)),
  ]);
  return messages.flat().map(({ sha256 }) => sha256);
}

async function createSeeds(): Promise<Uint8Array[]> {
  const { workspace } = await openMemoryWorkspace({ crypto: createCountingCrypto() });
  const emptyBackup = await exportBackupBytes(workspace);
  await populateWorkspace(workspace);
  seedMessageHashes = await loadMessageHashes(workspace);
  const fullBackup = await exportBackupBytes(workspace);
  // Without the bank's base64, more mutations reach the other fields.
  await workspace.deleteEntries([workspace.store.getState().entries[0].id]);
  await workspace.saveBankDraft(null);
  const smallBackup = await exportBackupBytes(workspace);
  const indentedText = JSON.stringify(JSON.parse(new TextDecoder().decode(smallBackup)), null, 1);
  return [emptyBackup, fullBackup, smallBackup, new TextEncoder().encode(indentedText)];
}

/** Previews the input, restores it by Replace or Merge, and checks the workspace of the next launch. */
async function readInput(bytes: Uint8Array): Promise<string> {
  const { workspace, storage, crypto } = await openMemoryWorkspace();
  const preview = await previewBackup(createMemoryFile('input', bytes), crypto).catch((error: unknown) =>
    error instanceof BackupRefusedError ? error.code : Promise.reject(error),
  );
  if (typeof preview === 'string') return preview;
  await (bytes.length % 2 === 0 ? workspace.replaceWithBackup(preview) : workspace.mergeBackup(preview));

  const restarted = (await openMemoryWorkspace({ storage })).workspace;
  const { entries, recoveryNotice } = restarted.store.getState();
  assert.equal(recoveryNotice, null, 'The restore wrote an unreadable value');
  assert.equal(entries.length, preview.plan.entries.length, 'The restore differs from its preview');
  for (const hash of await loadMessageHashes(restarted)) {
    assert.ok(seedMessageHashes.includes(hash), 'The restore stored a changed message');
  }
  return preview.isChecksumValid ? 'intact' : 'restored_with_warning';
}

export const BACKUP_READER_TARGET: FuzzTarget = { name: 'backups', createSeeds, readInput };
