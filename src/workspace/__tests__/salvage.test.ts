import { ManualClock } from '@/dev/clocks/ManualClock';
import { exportBackupBytes } from '@/dev/fixtures/workspace';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { openMemoryWorkspace, type MemoryDependencies } from '@/dev/openMemoryWorkspace';
import { encodeRecord } from '@/src/workspace/storage/recordFormat';
import { encodeShard, salvageShard } from '@/src/workspace/storage/shardFormat';
import { ValueStore } from '@/src/workspace/storage/ValueStore';
import {
  dumpWorkspace,
  listEntryNames,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

function findKey({ values }: MemoryStorage, name: string) {
  return [...values.keys()].find((key) => key.split('/')[0] === name)!;
}

function corruptText(storage: MemoryStorage, name: string, text: string, replacement: string) {
  const key = findKey(storage, name);
  expect(storage.values.get(key)).toContain(text);
  storage.values.set(key, storage.values.get(key)!.replace(text, replacement));
}

/** Changes a value and gives it a valid checksum, as another build of the app would. */
async function rewriteValue(dependencies: MemoryDependencies, name: string, edit: (text: string) => string) {
  const values = new ValueStore(dependencies);
  const key = findKey(dependencies.storage, name);
  await values.writeValues([[key, edit((await values.readValues([key]))[0]!)]]);
}

test('a changed character anywhere in a shard affects at most one entry, and alters no field', async () => {
  const { entries } = (await openPopulatedWorkspace()).workspace.store.getState();
  const encodeFields = ({ summary, recognizerVersion, ...fields }) => JSON.stringify(fields);
  const expected = entries.map(encodeFields);
  const { text } = encodeShard(entries, 0, Infinity);
  const failures: string[] = [];
  for (let index = 0; index < text.length; index++) {
    const character = ['1', '\t', '\x1e'][index % 3];
    const salvaged = salvageShard(text.slice(0, index) + character + text.slice(index + 1), '')
      .filter(({ origin }) => origin !== 'recovery')
      .map(encodeFields);
    if (salvaged.length < entries.length - 1 || !salvaged.every((fields) => expected.includes(fields))) {
      failures.push(`index=${index}`);
    }
  }
  expect(failures).toEqual([]);
});

test.each(['WARM PAD', '"messageCount":2'])('damage to the derived text %s costs nothing', async (text) => {
  const { workspace, storage } = await openPopulatedWorkspace();
  corruptText(storage, 'entries', text, '?');
  const clock = new ManualClock();
  await openMemoryWorkspace({ storage, clock });
  await clock.runUntilIdle();
  expect((await restartWorkspace(storage)).workspace.store.getState()).toEqual(workspace.store.getState());
});

test('merging a backup repairs entries that lost both their summaries and their messages', async () => {
  const { workspace, storage } = await openPopulatedWorkspace();
  const preview = await previewBackupBytes(await exportBackupBytes(workspace));
  corruptText(storage, 'entries', 'WARM PAD', '?');
  storage.values.set('messages/0', 'unreadable');
  const clock = new ManualClock();
  const damaged = (await openMemoryWorkspace({ storage, clock })).workspace;
  await clock.runUntilIdle();
  await damaged.mergeBackup(preview);
  await clock.runUntilIdle();
  expect(damaged.store.getState().entries).toEqual(workspace.store.getState().entries);
});

test('an entry with a damaged template keeps its id, name and messages', async () => {
  const { workspace, storage } = await openPopulatedWorkspace();
  const [{ id, name, contentHash }, ...others] = (await dumpWorkspace(workspace)).entries;
  corruptText(storage, 'entries', 'Freitag', 'Freitaf');
  expect((await dumpWorkspace((await restartWorkspace(storage)).workspace)).entries).toEqual([
    expect.objectContaining({ id, name, contentHash, tags: ['recovered'] }),
    ...others,
  ]);
});

test('a summary with other fields is usable before its rebuild, and the entry is unchanged', async () => {
  const { workspace, ...dependencies } = await openPopulatedWorkspace();
  await rewriteValue(dependencies, 'entries', (text) =>
    text.replace(/\t\{"model"[^\x1e]*/g, '\t{"model":["DX7"],"recognizerVersion":-1}'),
  );
  const restarted = (await restartWorkspace(dependencies.storage)).workspace;
  const { entries, recoveryNotice } = restarted.store.getState();
  expect(entries[0].summary).toMatchObject({ model: null, voiceRuns: [], patchCount: 0 });
  expect(recoveryNotice).toBeNull();
  expect(await dumpWorkspace(restarted)).toEqual(await dumpWorkspace(workspace));
});

test.each(['[["id","name"]]', '', encodeRecord(['0', 'id'])])(
  'a shard with a valid checksum and the layout %j is recovered, not read as empty',
  async (text) => {
    const context = await openPopulatedWorkspace();
    await rewriteValue(context, 'entries', () => text);
    const { workspace, recoveryFiles } = await restartWorkspace(context.storage);
    expect(listEntryNames(workspace)).toEqual(Array(4).fill(expect.stringMatching(/^Recovered/)));
    expect(recoveryFiles.files.size).toBe(1);
  },
);

test('a damaged or invalid send set does not cost the others', async () => {
  const { workspace, ...dependencies } = await openPopulatedWorkspace();
  const { storage } = dependencies;
  const sendSet = await workspace.createSendSet({ name: 'Encore' });
  await workspace.cleanUp();
  corruptText(storage, 'sendSets', 'First half', 'First hale');
  await openMemoryWorkspace({ storage });
  await rewriteValue(dependencies, 'sendSets', (text) => encodeRecord(['{"id":1}']) + text);
  await openMemoryWorkspace({ storage });
  const { sendSets, recoveryNotice } = (await restartWorkspace(storage)).workspace.store.getState();
  expect({ sendSets, recoveryNotice }).toEqual({ sendSets: [sendSet], recoveryNotice: null });
});

test('a corrupted version digit in one manifest is damage, not a newer version', async () => {
  const { workspace, storage } = await openPopulatedWorkspace();
  corruptText(storage, 'manifest', '"version":1', '"version":3');
  const restarted = (await restartWorkspace(storage)).workspace;
  expect(await dumpWorkspace(restarted)).toEqual(await dumpWorkspace(workspace));
});
