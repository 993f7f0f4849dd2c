import { isDeepStrictEqual } from 'node:util';
import { serialize } from 'node:v8';
import * as fc from 'fast-check';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildNewEntry, buildNoiseMessage, exportBackupBytes } from '@/dev/fixtures/workspace';
import { MemoryStorage, MemoryWriterLock } from '@/dev/MemoryStorage';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { createStorageActions } from '@/src/workspace/storageActions';
import { WorkspaceCore } from '@/src/workspace/WorkspaceCore';
import { FaultyStorage } from './FaultyStorage';
import {
  buildNoiseEntries,
  dumpWorkspace,
  listEntryNames,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

describe('layout', () => {
  test('a restart gives the same state, and reads no pack and writes nothing', async () => {
    const { workspace, storage } = await openPopulatedWorkspace();
    const observed = new FaultyStorage(storage.values);
    const restarted = (await openMemoryWorkspace({ storage: observed })).workspace;
    expect(restarted.store.getState()).toEqual(workspace.store.getState());
    expect(observed.readKeys.filter((key) => /^(message|originalFiles|receiptDetails)/.test(key))).toEqual(
      [],
    );
    expect(observed.writes).toEqual([]);
    expect(await dumpWorkspace(restarted)).toEqual(await dumpWorkspace(workspace));
  });

  test('a shard with non-Latin text is serialised at one byte per character', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    await workspace.addEntry({ name: '音色 → 1', origin: 'import', messages: [{ bytes: buildDx7Bank() }] });
    const [, shardText] = [...storage.values].find(([key]) => key.startsWith('entries/'));
    expect(serialize(shardText).length).toBeLessThan(shardText.length + 16);
  });

  test('any text in an entry survives, also across the parts of a long value', async () => {
    const codeUnits = fc
      .array(fc.oneof(fc.nat(0x30), fc.nat(0xffff)))
      .map((codes) => String.fromCharCode(...codes));
    const examples: [string][] = [
      [''],
      ['"quoted"'],
      ['a/b\tc/'],
      ['🎹'.repeat(170_000)],
      [`x${'🎹'.repeat(170_000)}`],
      ['音'.repeat(350_000)],
    ];
    const property = fc.asyncProperty(codeUnits, async (notes) => {
      const storage = new FaultyStorage();
      const { workspace } = await openMemoryWorkspace({ storage });
      const fields = {
        name: notes,
        notes,
        path: notes,
        originalFile: { name: notes, bytes: Uint8Array.of(1) },
      };
      const entries = await workspace.addEntries(
        buildNoiseEntries(2).map((entry, index) => ({ ...entry, ...(index === 0 && fields) })),
      );
      const restarted = (await restartWorkspace(storage)).workspace;
      expect(
        isDeepStrictEqual(structuredClone(restarted.store.getState().entries), structuredClone(entries)),
      ).toBe(true);
      await workspace.saveBankDraft({ name: notes, format: 'dx7', parentId: null, slots: [] });
      expect((await restartWorkspace(storage)).workspace.store.getState().bankDraft?.name === notes).toBe(
        true,
      );
      expect(storage.maxValueByteCount).toBeLessThanOrEqual(1_000_000);
    });
    await fc.assert(property, { seed: 7, numRuns: 40, examples });
  });

  test('a 2 MB message spans keys of at most 1 MB, and identical files share it', async () => {
    const storage = new FaultyStorage();
    const { workspace } = await openMemoryWorkspace({ storage });
    const bytes = buildNoiseMessage(1, 2_000_000);
    await workspace.addEntry(buildNewEntry('First', bytes));
    const restarted = (await openMemoryWorkspace({ storage })).workspace;
    const copy = await restarted.addEntry(buildNewEntry('Second', bytes));

    expect(Buffer.compare((await restarted.loadMessages(copy.id))[0].bytes, bytes)).toBe(0);
    expect(storage.maxValueByteCount).toBeLessThanOrEqual(1_000_000);
    expect(storage.getStoredLength()).toBeLessThan(2_700_000);
    expect((await restarted.getStoredByteCount()) / storage.getStoredLength()).toBeCloseTo(1, 2);
  });

  test('a commit of more than 500 shards writes the manifest last', async () => {
    const storage = new FaultyStorage();
    const { workspace } = await openMemoryWorkspace({ storage });
    await workspace.addEntries(
      buildNoiseEntries(520).map((entry) => ({ ...entry, notes: 'n'.repeat(31_000) })),
    );
    const restarted = (await openMemoryWorkspace({ storage })).workspace;
    expect(listEntryNames(restarted)).toHaveLength(520);
    expect(storage.maxBatchKeyCount).toBeLessThanOrEqual(500);
    expect(storage.writes.findIndex(({ keys }) => keys.includes('manifest'))).toBe(storage.writes.length - 1);
  });

  test('a star rewrites one shard in one call, and a bulk read loads each pack once', async () => {
    const storage = new FaultyStorage();
    const { workspace } = await openMemoryWorkspace({ storage });
    const distinct = buildNoiseEntries(1500, 100, 2000);
    const entries = await workspace.addEntries([
      ...distinct,
      ...distinct.map((_, index) => distinct[(index * 389) % 1500]),
    ]);
    storage.writes = [];
    await workspace.updateEntries([entries[1000].id], { favourite: true });
    expect(storage.writes).toHaveLength(1);
    expect(storage.writes[0].byteCount).toBeLessThanOrEqual(131_072);

    const visit = jest.fn();
    expect(await workspace.visitEntryMessages(['unknown', ...entries.map(({ id }) => id)], visit)).toEqual([
      'unknown',
    ]);
    const packKeys = storage.readKeys.filter((key) => /^messages\/\d+$/.test(key));
    expect(visit).toHaveBeenCalledTimes(3000);
    expect(packKeys.length).toBeGreaterThan(10);
    expect(new Set(packKeys).size).toBe(packKeys.length);
  });

  test('300 single additions end as a few keys once the cleanup timer fires', async () => {
    const clock = new ManualClock();
    const { workspace, storage } = await openMemoryWorkspace({ clock });
    for (const entry of buildNoiseEntries(300)) await workspace.addEntry(entry);
    await clock.runUntilIdle();
    expect(storage.values.size).toBeLessThan(15);
    expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toEqual(
      await dumpWorkspace(workspace),
    );
  });
});

test('an entry stored before its format was recognised gains its names on the next launch', async () => {
  const { workspace, ...dependencies } = await openMemoryWorkspace();
  const bank = buildDx7Bank({ names: ['WARM PAD'] });
  const voice = buildDx7Voice({ name: 'STARRED' });
  await workspace.addEntry({
    ...buildNewEntry('Bank', bank, voice),
    summary: summarizeMessages([buildNoiseMessage(1, bank.length), voice]),
    favouritePatchIndexes: [0],
  });
  const olderVersion = new WorkspaceCore(dependencies);
  await createStorageActions(olderVersion).open();
  await olderVersion.updateData(({ entries }) => ({ entries: [{ ...entries[0], recognizerVersion: 0 }] }));
  expect(olderVersion.getState().entries[0].summary.patchNames).toBe('STARRED');

  const clock = new ManualClock();
  await openMemoryWorkspace({ storage: dependencies.storage, clock });
  await clock.runUntilIdle();
  const [entry] = (await restartWorkspace(dependencies.storage)).workspace.store.getState().entries;
  expect(entry.summary).toMatchObject({ model: 'DX7', patchNames: expect.stringMatching(/^WARM PAD\n/) });
  expect(entry.favouritePatchIndexes).toEqual([32]);
  expect(entry.updatedAt).toBe(entry.createdAt);
});

describe('a workspace that cannot be opened', () => {
  async function expectUntouched(storage: MemoryStorage, cause: string, writerLock = new MemoryWriterLock()) {
    const valuesBefore = new Map(storage.values);
    const { workspace, recoveryFiles } = await openMemoryWorkspace({ storage, writerLock });
    expect(workspace.store.getState()).toMatchObject({ status: 'failed', openFailure: { cause } });
    await expect(workspace.addEntries(buildNoiseEntries(1))).rejects.toThrow('must be ready');
    await Promise.all([workspace.cleanUp(), workspace.retryWrite(), workspace.saveCache('sounds', 'text')]);
    expect(storage.values).toEqual(valuesBefore);
    expect(recoveryFiles.files.size).toBe(0);
    return workspace;
  }

  test('storage written by a newer version is refused, and no key changes', async () => {
    const { storage } = await openPopulatedWorkspace();
    storage.values.set('manifest', '{"version":2,"layout":"unknown"}');
    await expectUntouched(storage, 'newer_version');
  });

  test('a read that throws changes nothing, and Retry opens the workspace', async () => {
    const { storage } = await openPopulatedWorkspace();
    storage.failingMethods.add('getMany');
    const workspace = await expectUntouched(storage, 'read_failed');
    storage.failingMethods.clear();
    await workspace.open();
    expect(listEntryNames(workspace)).toHaveLength(4);
  });

  test('a second tab opens only after the first has closed, with its last changes', async () => {
    const firstTab = await openPopulatedWorkspace();
    const writerLock = Object.assign(new MemoryWriterLock(), { isHeldElsewhere: true });
    const workspace = await expectUntouched(firstTab.storage, 'locked', writerLock);
    await firstTab.workspace.addEntries(buildNoiseEntries(1));
    writerLock.isHeldElsewhere = false;
    await workspace.open();
    expect(listEntryNames(workspace)).toHaveLength(5);
  });
});

describe('full storage', () => {
  async function overfillStorage() {
    const { workspace, storage } = await openPopulatedWorkspace();
    const stored = await dumpWorkspace(workspace);
    storage.capacity = storage.getStoredLength() + 50_000;
    const addedEntries = await workspace.addEntries(buildNoiseEntries(3, 100, 30_000));
    expect(workspace.store.getState().writeError).toMatch('quota');
    return { workspace, storage, stored, addedEntries };
  }

  test('the unsaved state stays readable and exportable, and Retry stores it', async () => {
    const { workspace, storage, stored } = await overfillStorage();
    await workspace.cleanUp();
    const unsaved = await dumpWorkspace(workspace);
    expect(unsaved.entries).toHaveLength(7);
    expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toEqual(stored);

    const otherDevice = (await openMemoryWorkspace()).workspace;
    await otherDevice.replaceWithBackup(await previewBackupBytes(await exportBackupBytes(workspace)));
    expect(await dumpWorkspace(otherDevice)).toEqual(unsaved);

    storage.capacity = Infinity;
    await workspace.retryWrite();
    expect(workspace.store.getState().writeError).toBeNull();
    expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toEqual(unsaved);
  });

  test('deleting what did not fit clears the error', async () => {
    const { workspace, addedEntries } = await overfillStorage();
    (await workspace.deleteEntries(addedEntries.map(({ id }) => id))).release();
    await workspace.cleanUp();
    expect(workspace.store.getState().writeError).toBeNull();
  });

  test('deleting an older entry makes room, also inside a shared pack, once its Undo has ended', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const [old] = await workspace.addEntries([
      ...buildNoiseEntries(1, 100, 90_000),
      ...buildNoiseEntries(1, 101),
    ]);
    storage.capacity = storage.getStoredLength() + 10_000;
    await workspace.addEntries(buildNoiseEntries(1, 200, 80_000));
    const pendingUndo = await workspace.deleteEntries([old.id]);
    expect(workspace.store.getState().writeError).toMatch('quota');
    pendingUndo.release();
    await workspace.cleanUp();
    expect(workspace.store.getState().writeError).toBeNull();
    const { entries } = await dumpWorkspace((await restartWorkspace(storage)).workspace);
    expect(entries.map(({ name }) => name)).toEqual(['Noise 101', 'Noise 200']);
  });

  test('a removed duplicate stays stored while the kept copy is not', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const [old, other] = await workspace.addEntries(buildNoiseEntries(2));
    storage.capacity = storage.getStoredLength() + 10_000;
    const [copy] = await workspace.addEntries([
      ...buildNoiseEntries(1),
      ...buildNoiseEntries(1, 200, 80_000),
    ]);
    (await workspace.mergeDuplicates([{ keptId: copy.id, removedIds: [old.id] }])).release();
    await workspace.deleteEntries([other.id]);
    const { entries } = await dumpWorkspace((await restartWorkspace(storage)).workspace);
    expect(entries.map(({ id }) => id)).toEqual([old.id]);
  });

  test('the space of caches and deleted entries is reclaimed for a write that needs it', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const [old] = await workspace.addEntries(buildNoiseEntries(1, 100, 90_000));
    await workspace.saveCache('sounds', 'x'.repeat(60_000));
    storage.capacity = storage.getStoredLength() + 10_000;
    (await workspace.deleteEntries([old.id])).release();
    await workspace.addEntries(buildNoiseEntries(1, 200, 130_000));
    expect(listEntryNames((await restartWorkspace(storage)).workspace)).toEqual(['Noise 200']);
  });
});
