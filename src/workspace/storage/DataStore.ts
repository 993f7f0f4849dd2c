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
} from './storedData';
import type { KeyValuePair, ValueStore } from './ValueStore';

const VALUES_PER_YIELD = 8;

/**
 * Loads and commits WorkspaceData. A changed shard or document gets a new key, and takes effect when the
 * manifest lists it. The caller runs one method at a time.
 */
export class DataStore {
  /** Stored by the next commit. While it is set, cleanup must not remove unreferenced messages. */
  isRecoveryPending = false;
  private manifest = EMPTY_MANIFEST;
  private committed = EMPTY_STORED_DATA;
  private previousData: WorkspaceData | null = null;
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

  getPreviousInfo(): Manifest['previous'] {
    return this.manifest.previous;
  }

  /** Copies unreadable values to recovery files, and writes nothing to storage. */
  async loadData(): Promise<WorkspaceData> {
    const texts = await this.values.readRaw(MANIFEST_KEYS);
    const manifests = await Promise.all(texts.map((text) => decodeManifest(text ?? '', this.crypto)));
    const storedManifest = manifests[0] ?? manifests[1];
    const manifest = storedManifest ?? (await this.inferManifest());
    const { stored } = await readStoredData(this.values, manifest.keys);

    const loadedKeys = new Set(listValues(stored).map(({ key }) => key));
    const isFirstLaunch = manifest.keys.length === 0 && texts.every((text) => text === null);
    const resetKeys = [
      ...MANIFEST_KEYS.filter((_, index) => !manifests[index] && !isFirstLaunch),
      ...manifest.keys.filter((key) => !loadedKeys.has(key)),
    ];
    this.isRecoveryPending = manifest.isRecoveryPending;
    await this.resetValues(resetKeys);
    this.manifest = manifest;
    this.committed = stored;
    this.nextKeyNumber = manifest.nextKeyNumber;
    this.isManifestUncertain = resetKeys.length > 0;
    if (storedManifest || isFirstLaunch) return stored.data;
    // An inferred manifest also lists superseded shards. The last version of each entry wins.
    const entriesById = new Map(stored.data.entries.map((entry) => [entry.id, entry]));
    return { ...stored.data, entries: [...entriesById.values()] };
  }

  /** Resolves to the data that the last replacement set aside, or null. */
  async loadPreviousData(): Promise<WorkspaceData | null> {
    const { previous } = this.manifest;
    if (previous && !this.previousData) {
      const { stored, unreadableKeys } = await readStoredData(this.values, previous.keys);
      await this.resetValues(unreadableKeys);
      if (unreadableKeys.length > 0) {
        const keys = listValues(stored).map(({ key }) => key);
        this.manifest = {
          ...this.manifest,
          previous: { ...previous, keys, entryCount: stored.data.entries.length },
        };
        this.isManifestUncertain = true;
      }
      this.previousData = stored.data;
    }
    return this.previousData;
  }

  /** Stores data atomically. It writes nothing if data equals the committed data. */
  commitData(data: WorkspaceData): Promise<void> {
    return this.writeCommit(data, this.manifest.previous);
  }

  /** Stores data atomically, and keeps the committed data as the previous workspace. */
  async commitReplacement(data: WorkspaceData, replacedAt: string): Promise<void> {
    const replacedData = this.committed.data;
    await this.writeCommit(data, {
      replacedAt,
      entryCount: replacedData.entries.length,
      keys: this.manifest.keys,
    });
    this.previousData = replacedData;
  }

  /** Writes only the manifest, so it also works when storage has no room for the unsaved state. */
  async discardPreviousData(): Promise<void> {
    if (this.manifest.previous) await this.writeCommit(this.committed.data, null);
    this.previousData = null;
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

  private async resetValues(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.values.copyToRecoveryFile(key);
    if (keys.length > 0) this.onReset();
  }

  private async inferManifest(): Promise<Manifest> {
    const keys = (await this.values.listStorageKeys())
      .filter(isDataKey)
      .sort((first, second) => getKeyNumber(first) - getKeyNumber(second));
    if (keys.length === 0) return EMPTY_MANIFEST;
    return { ...EMPTY_MANIFEST, keys, nextKeyNumber: getKeyNumber(keys[keys.length - 1]) + 1 };
  }

  private async writeCommit(data: WorkspaceData, previous: Manifest['previous']): Promise<void> {
    const newValues: KeyValuePair[] = [];
    const stored = await planStoredData(data, this.committed, async (name, text) => {
      const key = `${name}/${this.nextKeyNumber++}`;
      newValues.push([key, text]);
      if (newValues.length % VALUES_PER_YIELD === 0) await this.clock.yieldToEventLoop();
      return key;
    });
    const manifest: Manifest = {
      nextKeyNumber: this.nextKeyNumber,
      isRecoveryPending: this.isRecoveryPending,
      keys: listValues(stored).map(({ key }) => key),
      previous,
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
  }
}
