import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { parseHex } from '@/dev/fixtures/bytes';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import type { Workspace } from '@/src/workspace/Workspace';
import { dumpWorkspace, findEntry, previewBackupBytes } from './support';

// Users hold data in these formats. Never regenerate the fixtures: change the code until it opens them.
const readFixture = (name: string) => readFileSync(path.join(__dirname, 'fixtures/v1', name), 'utf8');
const backup = JSON.parse(readFixture('backup.json'), (key, value) => (key === 'type' ? undefined : value));

async function expectFixtureContent(workspace: Workspace) {
  const resolveMessages = ({
    messageIds,
    model,
    recognition,
    favouritePatchKeys,
    originalFile,
    ...fields
  }) => ({
    ...fields,
    messages: messageIds.map((id) => backup.messages.find((message) => message.id === id)),
  });
  const dump = await dumpWorkspace(workspace);
  expect(dump).toMatchObject({
    entries: backup.entries.map(resolveMessages),
    snapshots: backup.snapshots.map(resolveMessages),
    sendSets: backup.sendSets,
    profiles: backup.profiles,
    ...backup.settings[0],
  });
  expect(dump.receipts.at(-1)).toMatchObject(backup.receipts[0]);
  expect(dump.entries[2].originalFile).toEqual({ name: 'voice.bin', bytes: backup.originalFiles[0].content });
  expect(findEntry(workspace, 'Friday bank').summary).toMatchObject({
    model: 'DX7',
    patchCount: 32,
    byteCount: 4104,
  });
  expect(workspace.store.getState().recoveryNotice).toBeNull();
}

test('version 1 storage opens, with its running marker and its previous workspace', async () => {
  const storage = new MemoryStorage(Object.entries(JSON.parse(readFixture('storage.json'))));
  const { workspace } = await openMemoryWorkspace({ storage });
  await workspace.cleanUp();
  await expectFixtureContent(workspace);
  expect(await workspace.loadReceipt('interrupted')).toMatchObject({ outcome: 'failed' });

  await workspace.restorePreviousWorkspace();
  const [message] = await workspace.loadMessages(findEntry(workspace, 'Set aside').id);
  expect(message.bytes).toEqual(parseHex('F0 7D 05 F7'));
});

test('version 1 storage gives entries with every current field, as a restore builds them', async () => {
  const storage = new MemoryStorage(Object.entries(JSON.parse(readFixture('storage.json'))));
  const clock = new ManualClock();
  const { workspace } = await openMemoryWorkspace({ storage, clock });
  await clock.runUntilIdle();
  const restored = (await openMemoryWorkspace()).workspace;
  await restored.replaceWithBackup(await previewBackupBytes(readFixture('backup.json')));
  expect(workspace.store.getState().entries).toEqual(restored.store.getState().entries);
});

test('a version 1 backup restores', async () => {
  const preview = await previewBackupBytes(readFixture('backup.json'));
  expect(preview).toMatchObject({ isChecksumValid: true, problems: [] });
  const { workspace } = await openMemoryWorkspace();
  await workspace.replaceWithBackup(preview);
  await expectFixtureContent(workspace);
});
