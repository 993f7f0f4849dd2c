import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { findIdenticalEntries, planMerge } from '../identicalEntries';

const createBankEntry = (name, seed, fields) => ({
  name,
  origin: 'import',
  messages: [{ bytes: buildDx7Bank({ seed }) }],
  ...fields,
});
const listGroupNames = async (workspace) =>
  (await findIdenticalEntries(workspace, BLOCKING_TASK)).map((group) => group.map(({ name }) => name));

it('groups entries with equal bytes, largest group first', async () => {
  const { workspace } = await openMemoryWorkspace();
  await workspace.addEntries([0, 1, 2, 1, 0, 1].map((seed, index) => createBankEntry('ABCDEF'[index], seed)));
  expect(await listGroupNames(workspace)).toEqual([
    ['B', 'D', 'F'],
    ['A', 'E'],
  ]);
});

it('prefers the copy that has the pauses of a MIDI file', async () => {
  const { workspace } = await openMemoryWorkspace();
  const createEntry = (name, pauseAfterMs) => ({
    name,
    origin: 'import',
    messages: [{ bytes: buildDx7Voice(), pauseAfterMs }, { bytes: buildDx7Voice({ seed: 1 }) }],
  });
  await workspace.addEntries([createEntry('Plain', null), createEntry('Timed', 3000)]);
  expect(await listGroupNames(workspace)).toEqual([['Timed', 'Plain']]);
});

it('keeps the tags, notes, stars and send set references of removed copies on the chosen entry', async () => {
  const { workspace } = await openMemoryWorkspace();
  const [kept, copy] = await workspace.addEntries([
    createBankEntry('Kept', 0, { tags: ['pad'], notes: 'First note' }),
    createBankEntry('Copy', 0, {
      tags: ['gig'],
      notes: 'Second note',
      favourite: true,
      favouritePatchIndexes: [4],
    }),
  ]);
  await workspace.createSendSet({ name: 'Friday', items: [{ entryId: copy.id }] });
  const [group] = await findIdenticalEntries(workspace, BLOCKING_TASK);
  expect(planMerge(group).keptId).toBe(copy.id);

  await workspace.mergeDuplicates([planMerge(group, kept.id)]);
  const { entries, sendSets } = workspace.store.getState();
  expect(entries).toMatchObject([{ name: 'Kept', favourite: true, favouritePatchIndexes: [4] }]);
  expect([...entries[0].tags].sort()).toEqual(['gig', 'pad']);
  expect(entries[0].notes).toMatch(/First note\s+Second note/);
  expect(sendSets[0].items[0].entryId).toBe(kept.id);
});
