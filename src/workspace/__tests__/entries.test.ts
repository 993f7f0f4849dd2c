import { joinMessages } from '@/dev/fixtures/bytes';
import { buildDx7Bank } from '@/dev/fixtures/dx7';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { buildNewEntry, buildNoiseMessage } from '@/dev/fixtures/workspace';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { TaskCancelledError } from '@/src/sysex/task';
import {
  buildNoiseEntries,
  createCancellingTask,
  dumpWorkspace,
  findEntry,
  listEntryNames,
  openPopulatedWorkspace,
  restartWorkspace,
} from './support';

describe('adding entries', () => {
  test('a multi-message entry keeps its bytes and order, and is identified by the hash of its file', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const messages = buildRefaceDxVoice({ name: 'Night Keys' });
    const { id, contentHash, summary } = await workspace.addEntry(buildNewEntry('Keys', ...messages));

    const loaded = await (await restartWorkspace(storage)).workspace.loadMessages(id);
    expect(loaded.map(({ bytes }) => bytes)).toEqual(messages);
    expect(new Set([id, ...loaded.map((message) => message.id)]).size).toBe(messages.length + 1);
    expect(contentHash).toBe(computeSha256(joinMessages(messages)));
    expect(summary.patchNames).toBe('Night Keys');
  });

  test('a cancelled import adds nothing, and cleanup removes the packs that it wrote', async () => {
    const { workspace, storage } = await openPopulatedWorkspace();
    const valuesBefore = new Map(storage.values);
    await expect(
      workspace.addEntries(buildNoiseEntries(20, 100, 200_000), createCancellingTask(18)),
    ).rejects.toThrow(TaskCancelledError);
    expect(listEntryNames(workspace)).toHaveLength(4);
    await workspace.cleanUp();
    expect(storage.values).toEqual(valuesBefore);
  });

  test.each([
    ['  ', 'Untitled'],
    ['two\r\nlines ', 'two lines'],
    [`${'a'.repeat(79)}🎹`, 'a'.repeat(79)],
  ])('the name %j becomes %j', async (name, expectedName) => {
    const { workspace } = await openMemoryWorkspace();
    expect((await workspace.addEntry(buildNewEntry(name, buildNoiseMessage(1)))).name).toBe(expectedName);
  });

  test('an entry without messages is refused', async () => {
    const { workspace } = await openMemoryWorkspace();
    await expect(workspace.addEntry(buildNewEntry('Empty'))).rejects.toThrow('messages must not be empty');
  });
});

describe('editing entries', () => {
  test('bulk tagging skips blank and repeated tags, and leaves unchanged entries alone', async () => {
    const { workspace } = await openPopulatedWorkspace();
    const bank = findEntry(workspace, 'Friday bank');
    await workspace.addTags([bank.id, findEntry(workspace, 'Partial').id, 'unknown'], [' GIG ', '']);
    expect(findEntry(workspace, 'Friday bank')).toBe(bank);
    expect(findEntry(workspace, 'Partial').tags).toEqual(['GIG']);
  });

  test('concurrent edits are all stored', async () => {
    const { workspace, storage } = await openPopulatedWorkspace();
    const { id } = findEntry(workspace, 'Friday bank');
    await Promise.all([
      workspace.setPatchFavourite(id, 7, true),
      workspace.cleanUp(),
      workspace.setPatchFavourite(id, 31, false),
      workspace.addEntries(buildNoiseEntries(1)),
      workspace.updateEntries([id], { name: 'Saturday bank' }),
    ]);
    const restarted = (await restartWorkspace(storage)).workspace;
    expect(findEntry(restarted, 'Saturday bank').favouritePatchIndexes).toEqual([0, 7]);
    expect(await dumpWorkspace(restarted)).toEqual(await dumpWorkspace(workspace));
  });
});

describe('deleting entries', () => {
  test('send sets keep their reference, and Undo restores everything after a cleanup', async () => {
    const { workspace, storage } = await openPopulatedWorkspace();
    const expected = await dumpWorkspace(workspace);
    const pending = await workspace.deleteEntries(expected.entries.slice(0, 3).map(({ id }) => id));
    await workspace.cleanUp();
    expect(listEntryNames(workspace)).toEqual(['Partial']);
    expect(workspace.store.getState().sendSets).toEqual(expected.sendSets);

    await pending.undo();
    await workspace.cleanUp();
    expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toEqual(expected);
  });

  test('Undo keeps the changes made since the deletion', async () => {
    const { workspace } = await openPopulatedWorkspace();
    const pending = await workspace.deleteEntries([findEntry(workspace, 'Rack capture').id]);
    await workspace.updateEntries([findEntry(workspace, 'Friday bank').id], { name: 'Renamed' });
    await workspace.deleteEntries([findEntry(workspace, 'Partial').id]);
    await workspace.addEntries(buildNoiseEntries(1));
    await pending.undo();
    expect(listEntryNames(workspace)).toEqual(['Renamed', 'Rack capture', 'Reframed voice', 'Noise 100']);
  });

  test('after release, cleanup removes the bytes that no snapshot uses', async () => {
    const { workspace, storage } = await openPopulatedWorkspace();
    const { entries, snapshots } = await dumpWorkspace(workspace);
    const pending = await workspace.deleteEntries(entries.map(({ id }) => id));
    pending.release();
    await workspace.cleanUp();
    await pending.undo();

    expect([...storage.values.values()].join('')).not.toContain(entries[0].messages[0].bytes);
    expect(await dumpWorkspace((await restartWorkspace(storage)).workspace)).toMatchObject({
      entries: [],
      snapshots,
    });
  });
});

describe('merging duplicates', () => {
  test('annotations and references move to the kept entry, and Undo reverts all of it', async () => {
    const { workspace } = await openPopulatedWorkspace();
    const kept = await workspace.addEntry({
      ...buildNewEntry('Copy', buildDx7Bank({ names: ['WARM PAD'] })),
      notes: 'Own note',
      tags: ['Pad', 'copy'],
      favouritePatchIndexes: [4],
    });
    const removed = findEntry(workspace, 'Friday bank');
    const expectedAfterUndo = await dumpWorkspace(workspace);

    const pending = await workspace.mergeDuplicates([{ keptId: kept.id, removedIds: [removed.id] }]);
    expect(listEntryNames(workspace)).not.toContain('Friday bank');
    expect(findEntry(workspace, 'Copy')).toMatchObject({
      notes: `Own note\n\n${removed.notes}`,
      tags: ['Pad', 'copy', 'gig'],
      favourite: true,
      favouritePatchIndexes: [0, 4, 31],
    });
    expect(findEntry(workspace, 'Partial').parentId).toBe(kept.id);
    expect(workspace.store.getState().sendSets[0].items[0].entryId).toBe(kept.id);

    await pending.undo();
    expect(await dumpWorkspace(workspace)).toEqual(expectedAfterUndo);
  });

  test('an entry stays unless an identical one remains', async () => {
    const { workspace } = await openMemoryWorkspace();
    const [first, second, other] = await workspace.addEntries(
      [1, 1, 2].map((seed) => buildNewEntry('A', buildNoiseMessage(seed))),
    );
    await workspace.mergeDuplicates([
      { keptId: first.id, removedIds: [first.id, second.id, other.id] },
      { keptId: second.id, removedIds: [first.id] },
      { keptId: 'deleted', removedIds: [other.id] },
    ]);
    expect(listEntryNames(workspace)).toHaveLength(3);
  });
});
