import { MemoryStorage } from '@/dev/MemoryStorage';

/**
 * `interrupt`: this call and all later ones have no effect, as when the process ends.
 * `reject`: only this call fails. `rejectAfterEffect`: this call takes effect and rejects all the same.
 */
export const FAULT_MODES = ['interrupt', 'reject', 'rejectAfterEffect'] as const;

/** Fails one chosen call, and records the size of what it receives. */
export class FaultyStorage extends MemoryStorage {
  callCount = 0;
  fault: { callIndex: number; mode: (typeof FAULT_MODES)[number] } | null = null;
  writes: { keys: string[]; byteCount: number }[] = [];
  readKeys: string[] = [];
  maxBatchKeyCount = 0;
  maxValueByteCount = 0;

  getMany(keys: string[]) {
    this.readKeys.push(...keys);
    return this.runCall(keys, () => super.getMany(keys));
  }

  setMany(entries: Record<string, string>) {
    // SQLite stores UTF-8, so half of a surrogate pair does not survive.
    const buffers = Object.entries(entries).map(([key, value]) => [key, Buffer.from(value)] as const);
    const byteCounts = buffers.map(([, buffer]) => buffer.length);
    this.maxValueByteCount = Math.max(this.maxValueByteCount, ...byteCounts);
    this.writes.push({
      keys: Object.keys(entries),
      byteCount: byteCounts.reduce((sum, count) => sum + count),
    });
    return this.runCall(Object.keys(entries), () =>
      super.setMany(Object.fromEntries(buffers.map(([key, buffer]) => [key, buffer.toString()]))),
    );
  }

  removeMany(keys: string[]) {
    return this.runCall(keys, () => super.removeMany(keys));
  }

  getAllKeys() {
    return this.runCall([], () => super.getAllKeys());
  }

  private async runCall<Result>(keys: string[], call: () => Promise<Result>) {
    this.maxBatchKeyCount = Math.max(this.maxBatchKeyCount, keys.length);
    const callIndex = this.callCount++;
    const { fault } = this;
    if (
      !fault ||
      callIndex < fault.callIndex ||
      (callIndex > fault.callIndex && fault.mode !== 'interrupt')
    ) {
      return call();
    }
    if (fault.mode === 'rejectAfterEffect') await call();
    throw new Error(`Injected fault at callIndex=${callIndex}`);
  }
}
