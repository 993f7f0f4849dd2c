/** The subset of AsyncStorage 3 that the workspace uses. setMany is one transaction. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface RecoveryFileInfo {
  name: string;
  byteCount: number;
}

/** Holds copies of unreadable storage values, outside the workspace's own database. */
export interface RecoveryFileStore {
  writeFile(name: string, content: string): Promise<void>;
  readFile(name: string): Promise<string>;
  listFiles(): Promise<RecoveryFileInfo[]>;
}

/** Restricts writing to one browser tab. */
export interface WriterLock {
  /** Resolves to false while another tab holds the lock. Once acquired, it is held until the tab closes. */
  tryAcquire(): Promise<boolean>;
}
