import type { WriterLock } from '@/src/workspace/storageInterfaces';

/** After a reload, the previous page can hold the lock for a moment longer. */
const ACQUIRE_TIMEOUT_MS = 1500;

export function createWriterLock(databaseName: string): WriterLock {
  let isHeld = false;

  const requestLock = (options: LockOptions): Promise<boolean> =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request(`${databaseName}-writer`, options, (lock) => {
          resolve(lock !== null);
          // The browser releases the lock when this promise settles or the tab closes.
          return lock && new Promise(() => undefined);
        })
        .catch((error: unknown) => (options.signal?.aborted ? resolve(false) : reject(error)));
    });

  return {
    async tryAcquire() {
      isHeld ||= await requestLock({ ifAvailable: true });
      isHeld ||= await requestLock({ signal: AbortSignal.timeout(ACQUIRE_TIMEOUT_MS) });
      // The writer asks the browser to exempt the workspace from eviction.
      if (isHeld) void navigator.storage.persist();
      return isHeld;
    },
  };
}
