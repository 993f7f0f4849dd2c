import { rebuildSummaries, startSummaryRebuild } from './rebuildSummaries';
import { prependReceipt } from './receiptActions';
import { getErrorMessage, StorageAccessError } from './storage/errors';
import { SerialQueue } from './storage/SerialQueue';
import type { StorageActions } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

const CACHE_PREFIX = 'cache/';

function getCacheKey(name: string): string {
  return CACHE_PREFIX + encodeURIComponent(name);
}

async function openWorkspace(core: WorkspaceCore): Promise<void> {
  if (core.store.getState().status === 'ready') return;
  core.setState({ status: 'loading', openFailure: null });
  try {
    if (!(await core.dependencies.writerLock.tryAcquire())) {
      throw new StorageAccessError('locked', 'Another tab holds the writer lock');
    }
    const data = await core.data.loadData();
    core.setState({
      ...data,
      receipts: data.runningMarker ? prependReceipt(data.receipts, data.runningMarker) : data.receipts,
      runningMarker: null,
      previousWorkspace: core.data.getPreviousInfo(),
      status: 'ready',
    });
  } catch (error) {
    const cause = error instanceof StorageAccessError ? error.code : 'read_failed';
    core.setState({ status: 'failed', openFailure: { cause, detail: getErrorMessage(error) } });
    return;
  }
  if (core.data.isRecoveryPending) await core.cleanUp();
  await core.saveState();
  startSummaryRebuild(core);
}

export function createStorageActions(core: WorkspaceCore): StorageActions {
  const openQueue = new SerialQueue();
  const cacheQueue = new SerialQueue();
  return {
    open: () => openQueue.enqueue(() => openWorkspace(core)),

    async retryWrite() {
      await core.saveState();
    },

    dismissRecoveryNotice: () => core.setState({ recoveryNotice: null }),

    cleanUp: () => core.cleanUp(),

    rebuildSummaries: () => rebuildSummaries(core),

    getStoredByteCount: () =>
      core.withContent(async () => {
        const cacheKeys = (await core.values.listStorageKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
        const lengths = await Promise.all([
          core.data.getStoredLength(),
          ...Object.values(core.content.packStores).map((packStore) => packStore.getStoredLength()),
          ...(await core.values.readRaw(cacheKeys)).map((text) => text?.length ?? 0),
        ]);
        return lengths.reduce((sum, length) => sum + length, 0);
      }),

    loadCache: (name) =>
      cacheQueue
        .enqueue(async () => (await core.values.readValues([getCacheKey(name)]))[0])
        .catch(() => null),

    saveCache: (name, text) =>
      cacheQueue
        .enqueue(async () => {
          if (core.getState().writeError !== null) return;
          await core.values.removeValues((key) => key === getCacheKey(name));
          await core.values.writeValues([[getCacheKey(name), text]]);
        })
        .catch(() => undefined),
  };
}
