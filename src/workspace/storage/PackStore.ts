import { splitIntoBatches } from './batches';
import { TARGET_PACK_LENGTH } from './limits';
import {
  decodePack,
  encodePack,
  encodePackIndex,
  packIndexSchema,
  splitHashes,
  splitIntoPacks,
  type PackRecord,
} from './packFormat';
import { parseJson } from './parseJson';
import { SerialQueue } from './SerialQueue';
import { SHA256_HEX_LENGTH } from './textDigest';
import type { KeyValuePair, ValueStore } from './ValueStore';

const INDEX_SUFFIX = '/index';
const MAX_CACHED_PACK_COUNT = 8;
const MAX_SMALL_PACK_COUNT = 16;
const MAX_WRITE_LENGTH = 16 * TARGET_PACK_LENGTH;

interface Pack {
  readonly number: number;
  readonly key: string;
  length: number;
  hashes: readonly string[];
  /** Whether the stored value was written or read since launch. */
  isVerified: boolean;
  /** The intact records of a pack that failed its checksum, until cleanup rewrites it. */
  salvagedRecords: Map<string, string> | null;
}

interface PackStoreOptions {
  values: ValueStore;
  /** The first segment of this store's keys. */
  name: string;
  /** Whether the text of a record from an unreadable pack still matches its hash. */
  verifyRecord(record: PackRecord): Promise<boolean>;
  /** Called after an unreadable value was copied to a recovery file. */
  onReset(): void;
}

/** Stores each record once per hash, in immutable packs. The pack indexes load on first use. */
export class PackStore {
  private readonly options: PackStoreOptions;
  private readonly packs = new Set<Pack>();
  private readonly packsByHash = new Map<string, Pack>();
  private readonly unsavedRecords = new Map<string, string>();
  /** Decoded packs, least recently used first. */
  private readonly cache = new Map<Pack, Promise<Map<string, string>>>();
  private readonly writeQueue = new SerialQueue();
  private indexLoad: Promise<void> | null = null;
  private nextPackNumber = 0;

  constructor(options: PackStoreOptions) {
    this.options = options;
  }

  /** Adds a record in memory unless an intact copy is stored. createText is called only for a new record. */
  async addRecord(hash: string, createText: () => string): Promise<void> {
    await this.loadIndex();
    const pack = this.packsByHash.get(hash);
    // Sharing a stored copy that has become unreadable would lose the new, intact one.
    if (pack && !pack.isVerified) await this.loadPack(pack);
    if (!this.packsByHash.has(hash) && !this.unsavedRecords.has(hash)) {
      this.unsavedRecords.set(hash, createText());
    }
  }

  /** Writes the added records. After a rejection they stay in memory and can still be read. */
  saveRecords(): Promise<void> {
    return this.writeQueue.enqueue(() => this.writePacks([...this.unsavedRecords]));
  }

  /** Reads each pack once. The result omits the hashes that are not stored. */
  async readRecords(hashes: readonly string[]): Promise<Map<string, string>> {
    const records = new Map<string, string>();
    if (hashes.length === 0) return records;
    await this.loadIndex();
    const hashesByPack = new Map<Pack, string[]>();
    for (const hash of hashes) {
      const unsavedText = this.unsavedRecords.get(hash);
      const pack = this.packsByHash.get(hash);
      if (unsavedText !== undefined) {
        records.set(hash, unsavedText);
      } else if (pack) {
        if (!hashesByPack.has(pack)) hashesByPack.set(pack, []);
        hashesByPack.get(pack)?.push(hash);
      }
    }
    for (const [pack, packHashes] of hashesByPack) {
      const packRecords = await this.loadPack(pack);
      for (const hash of packHashes) {
        const text = packRecords.get(hash);
        if (text !== undefined) records.set(hash, text);
      }
    }
    return records;
  }

  /** Returns a sort key that groups hashes by pack. loadIndex must have resolved. */
  getPackNumber(hash: string): number {
    return this.packsByHash.get(hash)?.number ?? -1;
  }

  async listStoredHashes(): Promise<string[]> {
    await this.loadIndex();
    return [...this.packsByHash.keys()];
  }

  async getStoredLength(): Promise<number> {
    await this.loadIndex();
    let length = 0;
    for (const pack of this.packs) length += pack.length + pack.hashes.length * SHA256_HEX_LENGTH;
    return length;
  }

  /** Drops the unsaved records and the whole packs outside liveHashes. It needs no free space. */
  removeUnreferenced(liveHashes: ReadonlySet<string>): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      await this.loadIndex();
      for (const hash of this.unsavedRecords.keys()) {
        if (!liveHashes.has(hash)) this.unsavedRecords.delete(hash);
      }
      await this.removePacks(
        [...this.packs].filter((pack) => this.filterLive(pack, liveHashes).length === 0),
      );
    });
  }

  /** Rewrites the packs with records outside liveHashes and merges small ones, until shouldStop returns true. */
  async compactPacks(liveHashes: ReadonlySet<string>, shouldStop: () => boolean): Promise<void> {
    const isSmall = (pack: Pack): boolean => pack.length < TARGET_PACK_LENGTH / 4;
    const isMergeDue = [...this.packs].filter(isSmall).length > MAX_SMALL_PACK_COUNT;
    const rewrittenPacks = [...this.packs].filter(
      (pack) =>
        pack.salvagedRecords ||
        (isMergeDue && isSmall(pack)) ||
        this.filterLive(pack, liveHashes).length < pack.hashes.length,
    );
    const limits = { maxSize: 4 * TARGET_PACK_LENGTH, getSize: (pack: Pack) => pack.length };
    for (const batch of splitIntoBatches(rewrittenPacks, limits)) {
      if (shouldStop()) return;
      const records = await this.readRecords(batch.flatMap((pack) => this.filterLive(pack, liveHashes)));
      await this.writeQueue.enqueue(async () => {
        await this.writePacks([...records]);
        await this.removePacks(batch);
      });
    }
  }

  loadIndex(): Promise<void> {
    this.indexLoad ??= this.readIndex().catch((error: unknown) => {
      this.indexLoad = null;
      throw error;
    });
    return this.indexLoad;
  }

  private async readIndex(): Promise<void> {
    const { values, name, onReset } = this.options;
    const packNumbers = (await values.listStorageKeys())
      .filter((key) => key.startsWith(`${name}/`))
      .map((key) => Number(key.split('/')[1]))
      .filter(Number.isInteger);
    const packs = [...new Set(packNumbers)]
      .sort((first, second) => first - second)
      .map((number) => this.createPack(number));
    const indexTexts = await values.readValues(packs.map((pack) => pack.key + INDEX_SUFFIX));
    for (const [position, pack] of packs.entries()) {
      const index = parseJson(packIndexSchema, indexTexts[position] ?? '');
      if (index) {
        pack.length = index.length;
        pack.hashes = splitHashes(index.hashes);
        continue;
      }
      // An absent index is no damage: it is written after its pack, and an interruption can separate them.
      if ((await values.copyToRecoveryFile(pack.key + INDEX_SUFFIX)) !== '') onReset();
      pack.salvagedRecords = await this.readPack(pack);
      pack.hashes = [...pack.salvagedRecords.keys()];
    }
    for (const pack of packs) this.registerPack(pack);
    this.nextPackNumber = packs.length === 0 ? 0 : packs[packs.length - 1].number + 1;
  }

  private filterLive(pack: Pack, liveHashes: ReadonlySet<string>): string[] {
    return pack.hashes.filter((hash) => liveHashes.has(hash) && this.packsByHash.get(hash) === pack);
  }

  private createPack(number: number): Pack {
    const key = `${this.options.name}/${number}`;
    return { number, key, length: TARGET_PACK_LENGTH, hashes: [], isVerified: false, salvagedRecords: null };
  }

  private registerPack(pack: Pack): void {
    this.packs.add(pack);
    for (const hash of pack.hashes) this.packsByHash.set(hash, pack);
  }

  private unregisterHashes(pack: Pack, hashes: readonly string[]): void {
    for (const hash of hashes) if (this.packsByHash.get(hash) === pack) this.packsByHash.delete(hash);
  }

  private async loadPack(pack: Pack): Promise<Map<string, string>> {
    if (pack.salvagedRecords) return pack.salvagedRecords;
    const records = this.cache.get(pack) ?? this.readPack(pack);
    this.cache.delete(pack);
    if (pack.length <= MAX_WRITE_LENGTH) this.cache.set(pack, records);
    if (this.cache.size > MAX_CACHED_PACK_COUNT) this.cache.delete([...this.cache.keys()][0]);
    try {
      return await records;
    } catch (error) {
      this.cache.delete(pack);
      throw error;
    }
  }

  private async readPack(pack: Pack): Promise<Map<string, string>> {
    const { values, verifyRecord, onReset } = this.options;
    const [text] = await values.readValues([pack.key]);
    const records = new Map(text === null ? [] : decodePack(text));
    if (text === null) {
      for (const record of decodePack(await values.copyToRecoveryFile(pack.key))) {
        if (await verifyRecord(record)) records.set(...record);
      }
      this.unregisterHashes(
        pack,
        pack.hashes.filter((hash) => !records.has(hash)),
      );
      pack.salvagedRecords = records;
      onReset();
    }
    pack.isVerified = true;
    return records;
  }

  private async writePacks(records: readonly PackRecord[]): Promise<void> {
    const limits = { maxSize: MAX_WRITE_LENGTH / TARGET_PACK_LENGTH, getSize: () => 1 };
    for (const batch of splitIntoBatches(splitIntoPacks(records), limits)) {
      const values: KeyValuePair[] = [];
      const packs = batch.map((packRecords): Pack => {
        const text = encodePack(packRecords);
        const hashes = packRecords.map(([hash]) => hash);
        const pack = { ...this.createPack(this.nextPackNumber++), length: text.length, hashes };
        values.push([pack.key, text], [pack.key + INDEX_SUFFIX, encodePackIndex(text.length, hashes)]);
        return { ...pack, isVerified: true };
      });
      await this.options.values.writeValues(values);
      for (const pack of packs) {
        this.registerPack(pack);
        for (const hash of pack.hashes) this.unsavedRecords.delete(hash);
      }
    }
  }

  /** Also removes the keys that an interrupted write left. */
  private async removePacks(packs: readonly Pack[]): Promise<void> {
    for (const pack of packs) {
      this.unregisterHashes(pack, pack.hashes);
      this.packs.delete(pack);
      this.cache.delete(pack);
    }
    const liveKeys = new Set([...this.packs].flatMap(({ key }) => [key, key + INDEX_SUFFIX]));
    const { values, name } = this.options;
    await values.removeValues((key) => key.startsWith(`${name}/`) && !liveKeys.has(key));
  }
}
