import type { Clock } from '@/src/midi/Clock';
import type { CryptoService } from '@/src/transfer/CryptoService';
import type { WorkspaceData } from '@/src/workspace/entities';
import { decodeManifest, EMPTY_MANIFEST, encodeManifest, MANIFEST_KEYS, type Manifest } from './manifest';
import {
  EMPTY_STORED_DATA,
  getKeyNumber,
  isDataKey,
  listValues,
  planStoredData,
  readStoredData,
  type StoredData,
} from './storedData';
import type { KeyValuePair, ValueStore } from './ValueStore';

const VALUES_PER_YIELD = 8;

/** The workspace that a replacement set aside. data differs from stored.data until the next commit. */
interface PreviousWorkspace {
  replacedAt: string;
  stored: StoredData;
  data: WorkspaceData;
}

/**
 * Loads and commits WorkspaceData. A changed shard or document gets a new key, and takes effect when the
 * manifest lists it. The caller runs one method at a time.
 */
export class DataStore {
  /** Stored by the next commit. While it is set, cleanup must not remove unreferenced messages. */
  isRecoveryPending = false;
  private manifest = EMPTY_MANIFEST;
  private committed = EMPTY_STORED_DATA;
  /** Null without a previous workspace, and undefined until it is loaded. */
  private previous: PreviousWorkspace | null | undefined;
  /** Set while the stored manifest may differ from this.manifest: it was unreadable, or a commit rejected. */
  private isManifestUncertain = false;
  private nextKeyNumber = 0;

  constructor(
    private readonly values: ValueStore,
    private readonly crypto: CryptoService,
    private readonly clock: Clock,
    private readonly onReset: () => void,
  ) {}

  getCommittedData(): WorkspaceData {
    return this.committed.data;
  }

  getPreviousInfo(): { replacedAt: string; entryCount: number } | null {
    if (!this.manifest.previous) return null;
    const { replacedAt, entryCount } = this.manifest.previous;
    return { replacedAt, entryCount: this.previous?.data.entries.length ?? entryCount };
  }

  /** Copies unreadable values to recovery files, and writes nothing to storage. */
  async loadData(): Promise<WorkspaceData> {
    const texts = await this.values.readRaw(MANIFEST_KEYS);
    const manifests = await Promise.all(texts.map((text) => decodeManifest(text ?? '', this.crypto)));
    const storedManifest = manifests[0] ?? manifests[1];
    const manifest = storedManifest ?? (await this.inferManifest());
    const stored = await this.readData(manifest.keys);

    const isFirstLaunch = manifest.keys.length === 0 && texts.every((text) => text === null);
    const unreadableKeys = MANIFEST_KEYS.filter((_, index) => !manifests[index] && !isFirstLaunch);
    for (const key of unreadableKeys) await this.values.copyToRecoveryFile(key);
    this.manifest = manifest;
    this.committed = stored;
    this.nextKeyNumber = manifest.nextKeyNumber;
    this.isRecoveryPending = manifest.isRecoveryPending;
    this.isManifestUncertain = unreadableKeys.length > 0;
    if (stored.salvagedNames?.size || this.isManifestUncertain) this.onReset();
    if (storedManifest || isFirstLaunch) return stored.data;
    // An inferred manifest also lists superseded shards. The last version of each entry wins.
    const entriesById = new Map(stored.data.entries.map((entry) => [entry.id, entry]));
    return { ...stored.data, entries: [...entriesById.values()] };
  }

  /** Resolves to the workspace that the last replacement set aside, or null. */
  async loadPrevious(): Promise<PreviousWorkspace | null> {
    const { previous } = this.manifest;
    if (previous && !this.previous) {
      const stored = await this.readData(previous.keys);
      this.previous = { replacedAt: previous.replacedAt, stored, data: stored.data };
      if (stored.salvagedNames?.size) this.onReset();
    }
    return this.previous ?? null;
  }

  /** Stores data atomically. It writes nothing if data equals the committed data. */
  commitData(data: WorkspaceData): Promise<void> {
    return this.writeCommit(data, this.previous);
  }

  /** Stores data atomically, and keeps the committed data as the previous workspace. */
  commitReplacement(data: WorkspaceData, replacedAt: string): Promise<void> {
    return this.writeCommit(data, { replacedAt, stored: this.committed, data: this.committed.data });
  }

  /** Changes the workspace that commitReplacement has set aside. The next commit stores it. */
  updatePreviousData(data: WorkspaceData): void {
    this.previous &&= { ...this.previous, data };
  }

  /** Writes only the manifest, so it also works when storage has no room for the unsaved state. */
  discardPreviousData(): Promise<void> {
    return this.writeCommit(this.committed.data, null);
  }

  /** Resolves to false if a commit took effect although its call rejected. Cleanup is unsafe until the next one. */
  async isCommitKnown(): Promise<boolean> {
    if (!this.isManifestUncertain) return true;
    const [text] = await this.values.readRaw(MANIFEST_KEYS);
    const storedManifest = text === null ? EMPTY_MANIFEST : await decodeManifest(text, this.crypto);
    return JSON.stringify(storedManifest) === JSON.stringify(this.manifest);
  }

  async removeUnlistedValues(): Promise<void> {
    const listedKeys = new Set([...this.manifest.keys, ...(this.manifest.previous?.keys ?? [])]);
    await this.values.removeValues((key) => isDataKey(key) && !listedKeys.has(key));
  }

  async getStoredLength(): Promise<number> {
    const currentKeys = new Set(this.manifest.keys);
    const previousKeys = this.manifest.previous?.keys.filter((key) => !currentKeys.has(key)) ?? [];
    const sizedValues = [...listValues(this.committed), ...(await this.values.readValues(previousKeys))];
    return sizedValues.reduce((length, value) => length + (value?.length ?? 0), 0);
  }

  private readData(keys: readonly string[]): Promise<StoredData> {
    return readStoredData(this.values, keys, this.clock.getDate().toISOString());
  }

  private async inferManifest(): Promise<Manifest> {
    const keys = (await this.values.listStorageKeys())
      .filter(isDataKey)
      .sort((first, second) => getKeyNumber(first) - getKeyNumber(second));
    if (keys.length === 0) return EMPTY_MANIFEST;
    return { ...EMPTY_MANIFEST, keys, nextKeyNumber: getKeyNumber(keys[keys.length - 1]) + 1 };
  }

  private async writeCommit(data: WorkspaceData, previous: DataStore['previous']): Promise<void> {
    const newValues: KeyValuePair[] = [];
    const addValue = async (name: string, text: string): Promise<string> => {
      const key = `${name}/${this.nextKeyNumber++}`;
      newValues.push([key, text]);
      if (newValues.length % VALUES_PER_YIELD === 0) await this.clock.yieldToEventLoop();
      return key;
    };
    const listKeys = (stored: StoredData): string[] => listValues(stored).map(({ key }) => key);
    const stored = await planStoredData(data, this.committed, addValue);
    const nextPrevious = previous && {
      ...previous,
      stored: await planStoredData(previous.data, previous.stored, addValue),
    };
    const previousInfo = nextPrevious && {
      replacedAt: nextPrevious.replacedAt,
      entryCount: nextPrevious.data.entries.length,
      keys: listKeys(nextPrevious.stored),
    };
    const manifest: Manifest = {
      nextKeyNumber: this.nextKeyNumber,
      isRecoveryPending: this.isRecoveryPending,
      keys: listKeys(stored),
      previous: previousInfo === undefined ? this.manifest.previous : previousInfo,
    };
    if (this.isManifestUncertain || JSON.stringify(manifest) !== JSON.stringify(this.manifest)) {
      const manifestText = await encodeManifest(manifest, this.crypto);
      this.isManifestUncertain = true;
      await this.values.writeValues(
        newValues,
        MANIFEST_KEYS.map((key) => [key, manifestText]),
      );
      this.isManifestUncertain = false;
    }
    this.manifest = manifest;
    this.committed = stored;
    this.previous = nextPrevious;
  }
}
