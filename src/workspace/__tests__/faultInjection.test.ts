import * as fc from 'fast-check';
import { buildNewEntry, buildNoiseMessage, buildReceipt, exportBackupBytes } from '@/dev/fixtures/workspace';
import type { MemoryStorage } from '@/dev/MemoryStorage';
import { createCountingCrypto } from '@/dev/nodeCrypto';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import type { BackupPreview } from '@/src/workspace/backup/types';
import type { Workspace } from '@/src/workspace/Workspace';
import { FAULT_MODES, FaultyStorage } from './FaultyStorage';
import {
  buildNoiseEntries,
  dumpWorkspace,
  openPopulatedWorkspace,
  previewBackupBytes,
  restartWorkspace,
} from './support';

// With small limits, a few entries span several parts, packs, shards and batches.
jest.mock('@/src/workspace/storage/limits', () => ({
  MAX_PART_LENGTH: 3000,
  MAX_BATCH_KEY_COUNT: 5,
  MAX_BATCH_LENGTH: 6000,
  TARGET_PACK_LENGTH: 2000,
  MAX_SHARD_LENGTH: 1200,
}));

let initialValues: Map<string, string>;
let preview: BackupPreview;

const listEntryIds = (workspace: Workspace) => workspace.store.getState().entries.map(({ id }) => id);

const OPERATIONS: Record<string, (workspace: Workspace) => Promise<unknown>> = {
  import: (workspace) =>
    workspace.addEntries([
      ...buildNoiseEntries(4, 102, 600),
      buildNewEntry('Long', buildNoiseMessage(7, 6000), buildNoiseMessage(8)),
    ]),
  edit: (workspace) => workspace.addTags(listEntryIds(workspace), ['tour']),
  delete: async (workspace) =>
    (await workspace.deleteEntries(listEntryIds(workspace).filter((_, index) => index % 2 === 0))).release(),
  cleanup: (workspace) => workspace.cleanUp(),
  receipt: (workspace) => workspace.saveReceipt(buildReceipt('receipt-2')),
  replace: (workspace) => workspace.replaceWithBackup(preview),
  merge: (workspace) => workspace.mergeBackup(preview),
  restorePrevious: (workspace) => workspace.restorePreviousWorkspace(),
  discardPrevious: (workspace) => workspace.discardPreviousWorkspace(),
};

beforeAll(async () => {
  const other = await openMemoryWorkspace({ crypto: createCountingCrypto(1000) });
  await other.workspace.addEntries(buildNoiseEntries(2, 300, 600));
  const otherPreview = await previewBackupBytes(await exportBackupBytes(other.workspace));
  await other.workspace.addEntries(buildNoiseEntries(2, 400, 3000));
  preview = await previewBackupBytes(await exportBackupBytes(other.workspace));

  // The initial storage has a previous workspace and keys that await cleanup.
  const { workspace, storage } = await openPopulatedWorkspace({ crypto: createCountingCrypto() });
  const [deleted] = await workspace.addEntries(buildNoiseEntries(3, 100, 600));
  await workspace.replaceWithBackup(otherPreview);
  await workspace.restorePreviousWorkspace();
  await workspace.deleteEntries([deleted.id]);
  initialValues = storage.values;
});

const dumpsByStorageContent = new Map<string, string>();

/** Restarts, cleans up, and dumps the current and the previous workspace. No fault may look like damage. */
async function dumpAfterRestart(storage: MemoryStorage) {
  const storageContent = JSON.stringify([...storage.values]);
  if (dumpsByStorageContent.has(storageContent)) return dumpsByStorageContent.get(storageContent);
  const { workspace, recoveryFiles } = await restartWorkspace(storage);
  await workspace.cleanUp();
  const dumps = [await dumpWorkspace(workspace)];
  if (workspace.store.getState().previousWorkspace) {
    await workspace.restorePreviousWorkspace();
    dumps.push(await dumpWorkspace(workspace));
  }
  expect([recoveryFiles.files.size, workspace.store.getState().recoveryNotice]).toEqual([0, null]);
  dumpsByStorageContent.set(storageContent, JSON.stringify(dumps));
  return dumpsByStorageContent.get(storageContent);
}

/** Runs an operation and a cleanup with a fault, whose callIndex counts from the end of the launch. */
async function runOperation(
  name: string,
  values: Map<string, string>,
  fault: FaultyStorage['fault'],
  firstId = 2000,
) {
  const storage = new FaultyStorage(values);
  const { workspace } = await openMemoryWorkspace({ storage, crypto: createCountingCrypto(firstId) });
  Object.assign(storage, { callCount: 0, fault });
  const isReportedStored = await OPERATIONS[name](workspace).then(
    () => workspace.store.getState().writeError === null,
    () => false,
  );
  await workspace.cleanUp();
  return { storage, isReportedStored };
}

test.each(Object.keys(OPERATIONS))(
  'a fault at any storage call of %s leaves the old or the new state',
  async (name) => {
    const oldState = await dumpAfterRestart(new FaultyStorage(initialValues));
    const reference = await runOperation(name, initialValues, null);
    const newState = await dumpAfterRestart(reference.storage);
    expect(reference.isReportedStored).toBe(true);
    expect(newState === oldState).toBe(name === 'cleanup');

    for (const mode of FAULT_MODES) {
      for (let callIndex = 0; callIndex < reference.storage.callCount; callIndex++) {
        const { storage, isReportedStored } = await runOperation(name, initialValues, { callIndex, mode });
        const state = await dumpAfterRestart(storage);
        const isAllowed = state === newState || (state === oldState && !isReportedStored);
        expect({ mode, callIndex, isAllowed }).toEqual({ mode, callIndex, isAllowed: true });
      }
    }
  },
);

test('in a sequence of faulty launches, each leaves the old or the new state', async () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    callIndex: fc.nat(30),
    mode: fc.constantFrom(...FAULT_MODES),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
    let values = initialValues;
    let state = await dumpAfterRestart(new FaultyStorage(values));
    for (const [index, { name, ...fault }] of steps.entries()) {
      const firstId = 2000 + index * 100;
      const allowedStates = [
        state,
        await dumpAfterRestart((await runOperation(name, values, null, firstId)).storage),
      ];
      const { storage } = await runOperation(name, values, fault, firstId);
      state = await dumpAfterRestart(storage);
      values = storage.values;
      expect(allowedStates.includes(state)).toBe(true);
    }
  });
  await fc.assert(property, { seed: 2025, numRuns: 10 });
});
