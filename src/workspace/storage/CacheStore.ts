import { SerialQueue } from './SerialQueue';
import type { ValueStore } from './ValueStore';

const KEY_PREFIX = 'cache/';

function getCacheKey(name: string): string {
  return KEY_PREFIX + encodeURIComponent(name);
}

function isCacheKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

/** Stores derived text outside the manifest. A torn or damaged value fails its checksum and reads as absent. */
export class CacheStore {
  private readonly queue = new SerialQueue();

  constructor(private readonly values: ValueStore) {}

  readCache(name: string): Promise<string | null> {
    return this.queue.enqueue(async () => (await this.values.readValues([getCacheKey(name)]))[0]);
  }

  writeCache(name: string, text: string): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.values.removeValues((key) => key === getCacheKey(name));
      await this.values.writeValues([[getCacheKey(name), text]]);
    });
  }

  removeCaches(): Promise<void> {
    return this.queue.enqueue(() => this.values.removeValues(isCacheKey));
  }

  async getStoredLength(): Promise<number> {
    const parts = await this.values.readRaw((await this.values.listStorageKeys()).filter(isCacheKey));
    return parts.reduce((length, part) => length + (part?.length ?? 0), 0);
  }
}
