import type {
  KeyValueStorage,
  RecoveryFileInfo,
  RecoveryFileStore,
  WriterLock,
} from '@/src/workspace/storageInterfaces';

type StorageMethod = keyof KeyValueStorage;

/** An in-memory KeyValueStorage whose methods can be set to throw. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Each method in this set rejects and changes nothing. */
  readonly failingMethods = new Set<StorageMethod>();
  /** setMany rejects and changes nothing if the values would total more characters than this. */
  capacity = Infinity;

  constructor(initialValues: Iterable<readonly [string, string]> = []) {
    this.values = new Map(initialValues);
  }

  getStoredLength(): number {
    let length = 0;
    for (const value of this.values.values()) length += value.length;
    return length;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.throwIfFailing('getMany');
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.throwIfFailing('setMany');
    const pairs = Object.entries(entries);
    if (this.capacity !== Infinity) {
      let length = this.getStoredLength();
      for (const [key, value] of pairs) length += value.length - (this.values.get(key)?.length ?? 0);
      if (length > this.capacity) throw new Error('The storage quota has been exceeded');
    }
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    this.throwIfFailing('removeMany');
    for (const key of keys) this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    this.throwIfFailing('getAllKeys');
    return [...this.values.keys()];
  }

  private throwIfFailing(method: StorageMethod): void {
    if (this.failingMethods.has(method)) throw new Error(`${method} is set to fail`);
  }
}

export class MemoryRecoveryFiles implements RecoveryFileStore {
  readonly files = new Map<string, string>();
  isWriteFailing = false;

  async writeFile(name: string, content: string): Promise<void> {
    if (this.isWriteFailing) throw new Error('writeFile is set to fail');
    this.files.set(name, content);
  }

  async readFile(name: string): Promise<string> {
    const content = this.files.get(name);
    if (content === undefined) throw new Error(`No recovery file is named ${name}`);
    return content;
  }

  async listFiles(): Promise<RecoveryFileInfo[]> {
    return [...this.files].map(([name, content]) => ({ name, byteCount: content.length }));
  }
}

export class MemoryWriterLock implements WriterLock {
  isHeldElsewhere = false;

  async tryAcquire(): Promise<boolean> {
    return !this.isHeldElsewhere;
  }
}
