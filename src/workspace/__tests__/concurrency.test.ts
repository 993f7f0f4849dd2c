import * as fc from 'fast-check';
import { buildNewEntry, buildNoiseMessage, exportBackupBytes } from '@/dev/fixtures/workspace';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import type { BackupPreview } from '@/src/workspace/backup/types';
import type { Workspace } from '@/src/workspace/Workspace';
import { buildNoiseEntries, dumpWorkspace, previewBackupBytes, restartWorkspace } from './support';

let preview: BackupPreview;

beforeAll(async () => {
  const { workspace } = await openMemoryWorkspace();
  await workspace.addEntries(buildNoiseEntries(2));
  preview = await previewBackupBytes(await exportBackupBytes(workspace));
});

/** The entries share messages, so that cleanup competes with additions for the same records. */
function buildSharingEntry(name: string, index: number) {
  return buildNewEntry(name, buildNoiseMessage(index % 3), buildNoiseMessage(10 + index));
}

async function addAndDeleteEntry(workspace: Workspace, name: string, index: number) {
  return workspace.deleteEntries([(await workspace.addEntry(buildSharingEntry(name, index))).id]);
}

const OPERATIONS: Record<string, (workspace: Workspace, index: number) => Promise<unknown>> = {
  add: (workspace, index) => workspace.addEntry(buildSharingEntry(`add ${index}`, index)),
  undo: async (workspace, index) => (await addAndDeleteEntry(workspace, `undo ${index}`, index)).undo(),
  delete: async (workspace, index) => (await addAndDeleteEntry(workspace, 'Deleted', index)).release(),
  edit: (workspace, index) =>
    workspace.addTags([...workspace.store.getState().entriesById.keys()], [`${index}`]),
  snapshot: (workspace, index) => workspace.createSnapshot('Snapshot', buildSharingEntry('', index).messages),
  cleanup: (workspace) => workspace.cleanUp(),
  exchange: (workspace) => workspace.restorePreviousWorkspace(),
  merge: (workspace) => workspace.mergeBackup(preview),
  export: async (workspace) =>
    expect(await previewBackupBytes(await exportBackupBytes(workspace))).toMatchObject({ problems: [] }),
};

test('overlapping operations lose no entry and no message, and the last state is the stored one', async () => {
  const steps = fc.array(fc.record({ name: fc.constantFrom(...Object.keys(OPERATIONS)), delay: fc.nat(8) }), {
    minLength: 8,
    maxLength: 14,
  });
  const waitForTicks = async (tickCount: number) => {
    for (let tick = 0; tick < tickCount; tick++) await new Promise(setImmediate);
  };
  const property = fc.asyncProperty(steps, async (operations) => {
    const storage = new MemoryStorage();
    const { workspace } = await openMemoryWorkspace({ storage });
    await workspace.replaceWithBackup(preview);
    for (const method of ['getMany', 'setMany', 'removeMany', 'getAllKeys']) {
      const call = storage[method].bind(storage);
      storage[method] = (argument) => waitForTicks(1).then(() => call(argument));
    }
    const results: Promise<unknown>[] = [];
    for (const [index, { name, delay }] of operations.entries()) {
      await waitForTicks(delay);
      results.push(OPERATIONS[name](workspace, index));
    }
    await Promise.all(results);
    await workspace.cleanUp();

    const restarted = (await restartWorkspace(storage)).workspace;
    const current = await dumpWorkspace(restarted);
    expect(current).toEqual(await dumpWorkspace(workspace));
    await restarted.restorePreviousWorkspace();
    const { entries } = await dumpWorkspace(restarted);
    const expectedNames = operations
      .map(({ name }, index) => `${name} ${index}`)
      .filter((name) => /^(add|undo)/.test(name));
    expect([...current.entries, ...entries].map(({ name }) => name)).toEqual(
      expect.arrayContaining(expectedNames),
    );
    expect(restarted.store.getState().recoveryNotice).toBeNull();
  });
  await fc.assert(property, { seed: 2025, numRuns: 40 });
});

test('isSaving is set from a change until the last pending one is stored', async () => {
  const { workspace } = await openMemoryWorkspace();
  const [first, second] = ['First', 'Second'].map((name) => workspace.createSendSet({ name }));
  expect(workspace.store.getState().isSaving).toBe(true);
  await first;
  expect(workspace.store.getState().isSaving).toBe(true);
  await second;
  expect(workspace.store.getState().isSaving).toBe(false);
});
