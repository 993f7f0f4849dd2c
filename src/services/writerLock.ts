import type { WriterLock } from '@/src/workspace/storageInterfaces';

/** A phone runs one JavaScript instance of the app, which therefore always holds the lock. */
export function createWriterLock(_databaseName: string): WriterLock {
  return { tryAcquire: async () => true };
}
