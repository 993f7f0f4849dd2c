import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildNewEntry, buildNoiseMessage, buildReceipt, exportBackupBytes } from '@/dev/fixtures/workspace';
import { MemoryRecoveryFiles, MemoryStorage } from '@/dev/MemoryStorage';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { MissingContentError } from '@/src/workspace/storage/errors';
import type { Workspace } from '@/src/workspace/Workspace';
import { FaultyStorage } from './FaultyStorage';
import {
  buildNoiseEntries,
  dumpWorkspace,
  findEntry,
  listEntryNames,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

type Dump = Awaited<ReturnType<typeof dumpWorkspace>>;

function changeCharacter(value: string, index = value.length - 10) {
  return value.slice(0, index) + (value[index] === '0' ? '1' : '0') + value.slice(index + 1);
}

const replaceValue = () => 'unreadable';

const CORRUPTIONS: Record<string, (value: string) => string | null> = {
  'one changed character': (value) => changeCharacter(value),
  truncation: (value) => value.slice(0, value.length >> 1),
  'unrelated JSON': () => '[null]',
  removal: () => null,
};

let intactValues: Map<string, string>;
let intact: Dump;

beforeAll(async () => {
  const { workspace, storage } = await openPopulatedWorkspace();
  await workspace.saveRunningMarker(buildReceipt('receipt-1'));
  await workspace.saveReceipt(buildReceipt('receipt-1'));
  await workspace.cleanUp();
  intactValues = storage.values;
  intact = await dumpWorkspace(workspace);
});

function corruptValue(values: Map<string, string>, keyPattern: RegExp, corrupt = changeCharacter) {
  const key = [...values.keys()].find((candidate) => keyPattern.test(candidate))!;
  return new MemoryStorage([...values, [key, corrupt(values.get(key)!)]]);
}

/** Resolves to the hashes of the messages that can still be loaded through an entry or a snapshot. */
async function listLoadableHashes(workspace: Workspace) {
  const { entries, snapshots } = workspace.store.getState();
  const messages = await Promise.all([
    ...entries.map(({ id }) => workspace.loadMessages(id).catch(() => [])),
    ...snapshots.map(({ id }) => workspace.loadSnapshotMessages(id).catch(() => [])),
  ]);
  return new Set(messages.flat().map(({ sha256 }) => sha256));
}

function listHashes({ entries, snapshots }: Dump) {
  return new Set([...entries, ...snapshots].flatMap(({ messages }) => messages.map(({ sha256 }) => sha256)));
}

test('the populated workspace has every kind of key', () => {
  const kinds = new Set([...intactValues.keys()].map((key) => key.replace(/\/\d+/, '')));
  expect([...kinds].sort().join(' ')).toBe(
    'bankDraft entries manifest manifest-copy messageLists messageLists/index messages messages/index originalFiles ' +
      'originalFiles/index preferences profiles receiptDetails receiptDetails/index receipts runningMarker sendSets snapshots',
  );
});

test.each(Object.keys(CORRUPTIONS))(
  'after %s of any key, the value is copied and the rest opens',
  async (name) => {
    for (const [key, value] of intactValues) {
      const storage = new MemoryStorage(intactValues);
      const corrupted = CORRUPTIONS[name](value);
      if (corrupted === null) storage.values.delete(key);
      else storage.values.set(key, corrupted);

      const { workspace: firstLaunch, recoveryFiles } = await openMemoryWorkspace({ storage });
      await exportBackupBytes(firstLaunch);
      await firstLaunch.cleanUp();
      expect([key, ...recoveryFiles.files.values()]).toEqual(corrupted === null ? [key] : [key, corrupted]);

      const { workspace } = await restartWorkspace(storage);
      const loadableHashes = await listLoadableHashes(workspace);
      const lostHashes = [...listHashes(intact)].filter((hash) => !loadableHashes.has(hash));
      const wasInCorruptedPack = (hash: string) => /^messages\/\d+$/.test(key) && value.includes(hash);
      expect([key, ...lostHashes.filter((hash) => !wasInCorruptedPack(hash))]).toEqual([key]);

      const state = workspace.store.getState();
      expect([key, state.recoveryNotice]).toEqual([key, null]);
      for (const field of ['sendSets', 'profiles', 'bankDraft', 'preferences'] as const) {
        if (!key.startsWith(`${field}/`)) expect([key, state[field]]).toEqual([key, intact[field]]);
      }
      for (const field of ['entries', 'snapshots', 'receipts'] as const) {
        const expectedIds = key.startsWith(`${field}/`) ? [] : intact[field].map((record) => record!.id);
        expect([key, state[field].map(({ id }) => id)]).toEqual([key, expect.arrayContaining(expectedIds)]);
      }
      if (/^manifest|index$/.test(key)) expect(await dumpWorkspace(workspace)).toEqual(intact);
    }
  },
);

test('the messages of an unreadable shard become recovered entries, grouped as before', async () => {
  const { workspace } = await openMemoryWorkspace({
    storage: corruptValue(intactValues, /^entries/, replaceValue),
  });
  const { entries } = await dumpWorkspace(workspace);
  expect(workspace.store.getState().recoveryNotice).toEqual({ recoveredEntryCount: 4 });
  expect(entries).toEqual(
    expect.arrayContaining(
      intact.entries.map(({ contentHash, originalFile }) =>
        expect.objectContaining({ contentHash, originalFile, tags: ['recovered'] }),
      ),
    ),
  );
  expect(listEntryNames(workspace)).toContain('Recovered DX7 WARM PAD');
});

test('an interruption at any storage call of a recovery loses no message', async () => {
  const { values } = corruptValue(intactValues, /^entries/, replaceValue);
  const reference = new FaultyStorage(values);
  await openMemoryWorkspace({ storage: reference });
  for (let callIndex = 0; callIndex < reference.callCount; callIndex++) {
    const storage = Object.assign(new FaultyStorage(values), { fault: { callIndex, mode: 'interrupt' } });
    await openMemoryWorkspace({ storage });
    const { workspace } = await restartWorkspace(storage);
    await workspace.cleanUp();
    expect(await listLoadableHashes(workspace)).toEqual(listHashes(intact));
    expect(listEntryNames(workspace)).toHaveLength(4);
  }
});

test('nothing is written or removed until the recovery file exists', async () => {
  const storage = corruptValue(intactValues, /^sendSets/, replaceValue);
  const valuesBefore = new Map(storage.values);
  const recoveryFiles = Object.assign(new MemoryRecoveryFiles(), { isWriteFailing: true });
  const { workspace } = await openMemoryWorkspace({ storage, recoveryFiles });
  expect(workspace.store.getState().openFailure?.cause).toBe('recovery_copy_failed');
  expect(storage.values).toEqual(valuesBefore);

  recoveryFiles.isWriteFailing = false;
  await workspace.open();
  expect(await dumpWorkspace(workspace)).toEqual({ ...intact, sendSets: [] });
});

test('cleanup removes nothing while an unreadable message list cannot be copied', async () => {
  const storage = corruptValue(intactValues, /^messageLists\/\d+$/);
  const valuesBefore = new Map(storage.values);
  const recoveryFiles = Object.assign(new MemoryRecoveryFiles(), { isWriteFailing: true });
  await (await openMemoryWorkspace({ storage, recoveryFiles })).workspace.cleanUp();
  expect(storage.values).toEqual(valuesBefore);
});

test('without both manifests, the latest version of each record opens', async () => {
  const { workspace, storage } = await openMemoryWorkspace({ storage: new MemoryStorage(intactValues) });
  await workspace.updateEntries([findEntry(workspace, 'Partial').id], { name: 'Renamed' });
  await workspace.deleteProfile('USB MIDI');
  storage.values.set('manifest', 'unreadable').delete('manifest-copy');
  expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toEqual(
    await dumpWorkspace(workspace),
  );
});

test('damage in the previous workspace turns its messages into recovered entries', async () => {
  const { workspace, storage } = await openMemoryWorkspace({ storage: new MemoryStorage(intactValues) });
  const emptyBackup = await exportBackupBytes((await openMemoryWorkspace()).workspace);
  await workspace.replaceWithBackup(await previewBackupBytes(emptyBackup));
  const restarted = (
    await openMemoryWorkspace({ storage: corruptValue(storage.values, /^entries/, replaceValue) })
  ).workspace;
  await restarted.cleanUp();
  expect(listEntryNames(restarted)).toEqual(Array(4).fill(expect.stringMatching(/^Recovered/)));
});

describe('an unreadable pack', () => {
  test('loses only the changed message, which an export reports', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const entries = await workspace.addEntries(buildNoiseEntries(3));
    const damaged = (await openMemoryWorkspace({ storage: corruptValue(storage.values, /^messages\/\d+$/) }))
      .workspace;

    await expect(damaged.loadMessages(entries[2].id)).rejects.toThrow(MissingContentError);
    expect((await damaged.loadMessages(entries[0].id))[0].bytes).toEqual(buildNoiseMessage(100));
    expect((await damaged.exportBackup('1.0.0', () => undefined)).lostNames).toEqual(['Noise 102']);
  });

  test('leaves the other messages of its entry in backups and in one recovered entry', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const messages = [1, 2, 3].map((seed) => buildNoiseMessage(seed));
    await workspace.addEntry(buildNewEntry('Dump', ...messages));
    const damaged = await openMemoryWorkspace({ storage: corruptValue(storage.values, /^messages\/\d+$/) });
    expect((await previewBackupBytes(await exportBackupBytes(damaged.workspace))).messageCount).toBe(2);
    await damaged.workspace.cleanUp();

    const restarted = (await restartWorkspace(corruptValue(damaged.storage.values, /^manifest$/))).workspace;
    expect(listEntryNames(restarted)).toEqual(['Dump', 'Recovered SysEx']);
    const recovered = await restarted.loadMessages(findEntry(restarted, 'Recovered SysEx').id);
    expect(recovered.map(({ bytes }) => bytes)).toEqual(messages.slice(0, 2));
  });

  test('is copied with all of its parts', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const [{ id }] = await workspace.addEntries(buildNoiseEntries(1, 100, 600_000));
    const damaged = await openMemoryWorkspace({ storage: corruptValue(storage.values, /#1$/) });
    await expect(damaged.workspace.loadMessages(id)).rejects.toThrow(MissingContentError);
    const parts = ['', '#1', '#2'].map((suffix) => damaged.storage.values.get(`messages/0${suffix}`));
    expect([...damaged.recoveryFiles.files.values()].map((content) => content === parts.join(''))).toEqual([
      true,
    ]);
  });

  test('is repaired by importing the same file, even before the damage was noticed', async () => {
    const { workspace, storage } = await openMemoryWorkspace({
      storage: corruptValue(intactValues, /^messages\/0$/),
    });
    await workspace.addEntry(buildNewEntry('Again', buildDx7Bank({ names: ['WARM PAD'] })));
    const { entries } = await dumpWorkspace((await restartWorkspace(storage)).workspace);
    expect(entries.slice(0, -1)).toEqual(intact.entries);
    expect(entries[4].messages[0].bytes).toBe(intact.entries[0].messages[0].bytes);
  });
});

test('removing the intact copy of an entry that lost its message list repairs that entry', async () => {
  const storage = corruptValue(intactValues, /^messageLists\/\d+$/, replaceValue);
  const { workspace } = await openMemoryWorkspace({ storage });
  const { id, messages } = intact.entries[1];
  const expected = messages.map(({ bytes }) => Uint8Array.from(Buffer.from(bytes, 'base64')));
  const copy = await workspace.addEntry(buildNewEntry('Copy', ...expected));
  await expect(workspace.loadMessages(id)).rejects.toThrow(MissingContentError);
  (await workspace.mergeDuplicates([{ keptId: id, removedIds: [copy.id] }])).release();
  await workspace.cleanUp();
  expect((await workspace.loadMessages(id)).map(({ bytes }) => bytes)).toEqual(expected);
});
