import { computeSha256 } from '@/dev/fixtures/sha256';
import { buildReceipt, exportBackupBytes } from '@/dev/fixtures/workspace';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { TaskCancelledError } from '@/src/sysex/task';
import {
  buildNoiseEntries,
  createCancellingTask,
  dumpWorkspace,
  findEntry,
  listEntryNames,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

async function createBackup() {
  const source = await openPopulatedWorkspace();
  const bytes = await exportBackupBytes(source.workspace);
  return {
    source,
    bytes,
    preview: await previewBackupBytes(bytes),
    expected: await dumpWorkspace(source.workspace),
  };
}

async function openTarget() {
  const target = await openMemoryWorkspace();
  await target.workspace.addEntries(buildNoiseEntries(2));
  return { ...target, before: await dumpWorkspace(target.workspace) };
}

describe('export', () => {
  test('the file is JSON with one record per line and a checksum over the digests of the other lines', async () => {
    const text = Buffer.from((await createBackup()).bytes).toString();
    const backup = JSON.parse(text);
    const lines = text.split('\n');
    expect(backup).toMatchObject({
      format: 'workspace',
      version: 1,
      appVersion: '1.0.0',
      createdAt: '2025-01-01T12:00:00.000Z',
    });
    expect(
      ['entries', 'messages', 'sendSets', 'profiles', 'receipts', 'snapshots'].map(
        (name) => backup[name].length,
      ),
    ).toEqual([4, 7, 1, 1, 1, 1]);
    expect(lines).toContain(`${JSON.stringify(backup.entries[0])},`);
    expect(backup.messages).toContainEqual(
      expect.objectContaining({ id: backup.entries[3].messageIds[0], bytes: '8H0B' }),
    );
    expect(backup.checksum).toBe(computeSha256(lines.slice(0, -1).map(computeSha256).join('')));
  });

  test('a large workspace is written and read in chunks, with lines longer than a chunk', async () => {
    const { workspace } = await openMemoryWorkspace();
    await workspace.addEntries([...buildNoiseEntries(400, 100, 4104), ...buildNoiseEntries(1, 1, 500_000)]);
    const chunks: Uint8Array[] = [];
    await workspace.exportBackup('1.0.0', (chunk) => chunks.push(chunk));
    const preview = await previewBackupBytes(Buffer.concat(chunks));
    const readBytes = jest.spyOn(preview.file, 'readBytes');
    const target = (await openMemoryWorkspace()).workspace;
    await target.replaceWithBackup(preview);

    const chunkSizes = [
      ...chunks.map(({ length }) => length),
      ...readBytes.mock.calls.map(([, byteCount]) => byteCount),
    ];
    expect(Math.max(...chunkSizes)).toBeLessThan(preview.file.byteCount / 2);
    expect(await dumpWorkspace(target)).toEqual(await dumpWorkspace(workspace));
  });
});

describe('Replace', () => {
  test('restores exactly, and the previous workspace can be restored after restart and cleanup', async () => {
    const { source, preview, expected } = await createBackup();
    const { workspace, storage, before } = await openTarget();
    expect(preview).toMatchObject({ isChecksumValid: true, problems: [], messageCount: 7 });
    await workspace.replaceWithBackup(preview);
    expect(workspace.store.getState().entries).toEqual(source.workspace.store.getState().entries);

    const restarted = (await restartWorkspace(storage)).workspace;
    expect(restarted.store.getState().previousWorkspace?.entryCount).toBe(2);
    for (const expectedDump of [expected, before, expected]) {
      await restarted.cleanUp();
      expect(await dumpWorkspace(restarted)).toEqual(expectedDump);
      await restarted.restorePreviousWorkspace();
    }
  });

  test('discarding the previous workspace frees its bytes', async () => {
    const { workspace, storage, before } = await openTarget();
    await workspace.replaceWithBackup((await createBackup()).preview);
    await workspace.discardPreviousWorkspace();
    await workspace.cleanUp();
    expect([...storage.values.values()].join('')).not.toContain(before.entries[0].messages[0].bytes);
  });

  test('changes nothing when it is cancelled, when storage is full, or when the file has changed', async () => {
    const { preview, bytes, expected } = await createBackup();
    const { workspace, storage, before } = await openTarget();
    const valuesBefore = new Map(storage.values);

    await expect(workspace.replaceWithBackup(preview, createCancellingTask(0))).rejects.toThrow(
      TaskCancelledError,
    );
    storage.capacity = storage.getStoredLength() + 9000;
    await expect(workspace.replaceWithBackup(preview)).rejects.toThrow('quota');
    storage.capacity = Infinity;
    bytes.set(Buffer.from('////'), Buffer.from(bytes).indexOf(expected.entries[0].messages[0].bytes) + 100);
    await expect(workspace.replaceWithBackup(preview)).rejects.toThrow('changed after its preview');

    await workspace.cleanUp();
    expect(await dumpWorkspace(workspace)).toEqual(before);
    expect(storage.values).toEqual(valuesBefore);
  });

  test('a send set that refers to a deleted entry is no problem', async () => {
    const { workspace } = await openPopulatedWorkspace();
    await workspace.deleteEntries([findEntry(workspace, 'Friday bank').id]);
    expect((await previewBackupBytes(await exportBackupBytes(workspace))).problems).toEqual([]);
  });
});

describe('Merge', () => {
  test('adds every record to another workspace, once', async () => {
    const { preview, expected } = await createBackup();
    const { workspace, before } = await openTarget();
    expect(await workspace.mergeBackup(preview)).toEqual({ addedEntryCount: 4 });
    expect(await workspace.mergeBackup(preview)).toEqual({ addedEntryCount: 0 });
    expect(await dumpWorkspace(workspace)).toEqual({
      ...expected,
      entries: [...before.entries, ...expected.entries],
      preferences: before.preferences,
    });
  });

  test('keeps both sides of whatever changed since the backup', async () => {
    const { source, preview, expected } = await createBackup();
    const { workspace } = source;
    await workspace.deleteEntries([findEntry(workspace, 'Partial').id]);
    await workspace.updateEntries([expected.entries[0].id], {
      name: 'Renamed',
      notes: 'New note',
      tags: ['new'],
    });
    await workspace.updateSendSet(expected.sendSets[0].id, ({ items }) => ({ items: items.slice(1) }));
    await workspace.saveProfile({ ...expected.profiles[0], gapMs: 5 });
    await workspace.saveReceipt(buildReceipt('later', { startedAt: '2025-02-01T00:00:00.000Z' }));
    await workspace.mergeBackup(preview);
    await workspace.mergeBackup(preview);

    expect(listEntryNames(workspace)).toEqual(['Renamed', 'Rack capture', 'Reframed voice', 'Partial']);
    expect(findEntry(workspace, 'Renamed')).toMatchObject({
      notes: `New note\n\n${expected.entries[0].notes}`,
      tags: ['new', 'pad', 'gig'],
    });
    expect(workspace.store.getState()).toMatchObject({
      sendSets: [
        { name: 'First half', items: [{}] },
        { name: 'First half (from backup)', items: [{}, {}] },
      ],
      profiles: [{ gapMs: 5 }],
      receipts: [{ id: 'later' }, { id: 'receipt-1' }],
      snapshots: [{ name: 'Before soundcheck' }],
    });
  });
});
