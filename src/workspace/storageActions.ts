import { startSummaryRebuild } from './rebuildSummaries';
import { prependReceipt } from './receiptActions';
import { getErrorMessage, StorageAccessError } from './storage/errors';
import { SerialQueue } from './storage/SerialQueue';
import type { StorageActions } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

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
  return {
    open: () => openQueue.enqueue(() => openWorkspace(core)),

    async retryWrite() {
      await core.saveState();
    },

    dismissRecoveryNotice: () => core.setState({ recoveryNotice: null }),

    cleanUp: () => core.cleanUp(),

    getStoredByteCount: () =>
      core.withContent(async () => {
        const stores = [core.data, core.caches, ...Object.values(core.content.packStores)];
        const lengths = await Promise.all(stores.map((store) => store.getStoredLength()));
        return lengths.reduce((sum, length) => sum + length, 0);
      }),

    loadCache: (name) => core.caches.readCache(name).catch(() => null),

    async saveCache(name, text) {
      const { status, writeError } = core.store.getState();
      if (status === 'ready' && writeError === null)
        await core.caches.writeCache(name, text).catch(() => undefined);
    },
  };
}
