import { buildReceipt } from '@/dev/fixtures/workspace';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { openPopulatedWorkspace, restartWorkspace } from './support';

describe('receipts', () => {
  test('the 201st receipt removes the oldest, and cleanup merges their packs', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    for (let index = 0; index <= 200; index++) await workspace.saveReceipt(buildReceipt(`receipt-${index}`));
    await workspace.cleanUp();

    const restarted = (await restartWorkspace(storage)).workspace;
    const ids = restarted.store.getState().receipts.map(({ id }) => id);
    expect([ids.length, ids[0], ids[199]]).toEqual([200, 'receipt-200', 'receipt-1']);
    expect(await restarted.loadReceipt('receipt-0')).toBeNull();
    expect(await restarted.loadReceipt('receipt-1')).toEqual(buildReceipt('receipt-1'));
    expect(storage.values.size).toBeLessThan(10);
  });

  test('a running marker becomes one failed receipt on the next launch', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const marker = buildReceipt('running', { outcome: 'failed', error: 'Interrupted' });
    await workspace.saveRunningMarker(marker);
    await workspace.cleanUp();

    const firstRestart = await restartWorkspace(storage);
    const restarted = (await restartWorkspace(firstRestart.storage)).workspace;
    expect(restarted.store.getState()).toMatchObject({ runningMarker: null, receipts: [{ id: 'running' }] });
    expect(await restarted.loadReceipt('running')).toEqual(marker);
  });

  test('a receipt replaces its marker', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    await workspace.saveRunningMarker(buildReceipt('transfer', { outcome: 'failed' }));
    await workspace.saveReceipt(buildReceipt('transfer'));
    const restarted = (await restartWorkspace(storage)).workspace;
    expect(restarted.store.getState().receipts).toMatchObject([{ outcome: 'completed' }]);
  });

  test('a marker that cannot be stored rejects and leaves no receipt', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    storage.failingMethods.add('setMany');
    await expect(workspace.saveRunningMarker(buildReceipt('unsent'))).rejects.toThrow('was not stored');
    storage.failingMethods.clear();
    await workspace.retryWrite();
    expect((await restartWorkspace(storage)).workspace.store.getState().receipts).toEqual([]);
  });
});

test('a duplicated send set has its own ids and the same items', async () => {
  const { workspace } = await openPopulatedWorkspace();
  const [original] = workspace.store.getState().sendSets;
  const copy = await workspace.createSendSet(original);
  expect(copy.items).toEqual(
    original.items.map((item) => ({ ...item, id: expect.not.stringMatching(item.id) })),
  );
  await workspace.deleteSendSet(original.id);
  expect(workspace.store.getState().sendSets).toEqual([copy]);
});

test('a profile replaces the one for its destination, and an invalid one never reaches the state', async () => {
  const { workspace } = await openPopulatedWorkspace();
  const profile = { ...workspace.store.getState().profiles[0], gapMs: 2000 };
  await workspace.saveProfile(profile);
  await expect(workspace.saveProfile({ ...profile, gapMs: 2001 })).rejects.toThrow('gapMs');
  expect(workspace.store.getState().profiles).toEqual([profile]);
});

test('a cache survives restart and cleanup, and damage or a failed write only drops it', async () => {
  const { workspace, storage, recoveryFiles } = await openMemoryWorkspace();
  const text = 'fingerprint\n'.repeat(100_000);
  await workspace.saveCache('sounds', text);
  await workspace.cleanUp();
  expect(await (await restartWorkspace(storage)).workspace.loadCache('sounds')).toBe(text);

  storage.values.delete('cache/sounds#2');
  expect(await workspace.loadCache('sounds')).toBeNull();
  storage.failingMethods.add('setMany');
  await workspace.saveCache('sounds', 'new');
  expect(workspace.store.getState()).toMatchObject({ writeError: null, recoveryNotice: null });
  expect(recoveryFiles.files.size).toBe(0);
});
