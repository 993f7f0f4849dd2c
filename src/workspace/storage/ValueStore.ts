import type { Clock } from '@/src/midi/Clock';
import type { CryptoService } from '@/src/transfer/CryptoService';
import type { KeyValueStorage, RecoveryFileStore } from '@/src/workspace/storageInterfaces';
import { splitIntoBatches } from './batches';
import { getErrorMessage, StorageAccessError } from './errors';
import { MAX_BATCH_KEY_COUNT, MAX_BATCH_LENGTH, MAX_PART_LENGTH } from './limits';
import { computeTextSha256 } from './textDigest';

const PART_SEPARATOR = '#';
const HEADER_PATTERN = /^([0-9a-f]{64}) (\d{1,4})\n/;

export type KeyValuePair = readonly [key: string, value: string];

export interface ValueStoreDependencies {
  storage: KeyValueStorage;
  recoveryFiles: RecoveryFileStore;
  crypto: CryptoService;
  clock: Clock;
}

/** Returns the key of the value that storageKey holds a part of. */
function getValueKey(storageKey: string): string {
  return storageKey.split(PART_SEPARATOR, 1)[0];
}

function getPartIndex(storageKey: string): number {
  return Number(storageKey.split(PART_SEPARATOR)[1] ?? 0);
}

function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    let end = start + MAX_PART_LENGTH;
    // SQLite stores UTF-8, which cannot represent half of a surrogate pair.
    if ((text.charCodeAt(end) & 0xfc00) === 0xdc00) end--;
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}

function splitKeys(keys: readonly string[]): string[][] {
  return splitIntoBatches(keys, { maxSize: MAX_BATCH_KEY_COUNT, getSize: () => 1 });
}

/** Stores checksummed text of any length. It is the only code that calls KeyValueStorage. */
export class ValueStore {
  private readonly dependencies: ValueStoreDependencies;

  constructor(dependencies: ValueStoreDependencies) {
    this.dependencies = dependencies;
  }

  listStorageKeys(): Promise<string[]> {
    return this.dependencies.storage.getAllKeys();
  }

  async readRaw(storageKeys: readonly string[]): Promise<(string | null)[]> {
    const values: (string | null)[] = [];
    for (const batch of splitKeys(storageKeys)) {
      const valuesByKey = await this.dependencies.storage.getMany(batch);
      for (const key of batch) values.push(valuesByKey[key] ?? null);
    }
    return values;
  }

  /** Resolves to the text of each key, or null where it is absent or fails its checksum. */
  async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    const firstParts = await this.readRaw(keys);
    return Promise.all(firstParts.map((firstPart, index) => this.decodeValue(keys[index], firstPart ?? '')));
  }

  /** Writes values in order. The last setMany call also writes commitPairs, unencoded. */
  async writeValues(
    values: readonly KeyValuePair[],
    commitPairs: readonly KeyValuePair[] = [],
  ): Promise<void> {
    const encoded = await Promise.all(values.map(([key, text]) => this.encodeValue(key, text)));
    const batches = splitIntoBatches(encoded.flat(), {
      maxCount: MAX_BATCH_KEY_COUNT,
      maxSize: MAX_BATCH_LENGTH,
      getSize: ([, value]) => value.length,
    });
    if (commitPairs.length > 0) batches.push([...(batches.pop() ?? []), ...commitPairs]);
    for (const batch of batches) await this.dependencies.storage.setMany(Object.fromEntries(batch));
  }

  /** Removes every value whose key matches. First parts go first, so that no value is left incomplete. */
  async removeValues(isRemoved: (key: string) => boolean): Promise<void> {
    const storageKeys = (await this.listStorageKeys())
      .filter((storageKey) => isRemoved(getValueKey(storageKey)))
      .sort((first, second) => getPartIndex(first) - getPartIndex(second));
    for (const batch of splitKeys(storageKeys)) await this.dependencies.storage.removeMany(batch);
  }

  /** Copies the raw parts of a value to a recovery file, and resolves to them. An absent value creates no file. */
  async copyToRecoveryFile(key: string): Promise<string> {
    const { recoveryFiles, crypto, clock } = this.dependencies;
    const partKeys = (await this.listStorageKeys())
      .filter((storageKey) => getValueKey(storageKey) === key)
      .sort((first, second) => getPartIndex(first) - getPartIndex(second));
    const rawText = (await this.readRaw(partKeys)).join('');
    if (rawText === '') return rawText;
    const date = clock.getDate().toISOString().slice(0, 10);
    const digest = await computeTextSha256(crypto, rawText);
    const fileName = `${date}-${key.replace(/\W/g, '-')}-${digest.slice(0, 8)}.txt`;
    try {
      await recoveryFiles.writeFile(fileName, rawText);
    } catch (error) {
      throw new StorageAccessError('recovery_copy_failed', getErrorMessage(error));
    }
    return rawText;
  }

  /** The first part is last in the result, so that a value exists only when all of its parts do. */
  private async encodeValue(key: string, text: string): Promise<KeyValuePair[]> {
    const [firstPart, ...otherParts] = splitIntoParts(text);
    const digest = await computeTextSha256(this.dependencies.crypto, text);
    return [
      ...otherParts.map((part, index): KeyValuePair => [`${key}${PART_SEPARATOR}${index + 1}`, part]),
      [key, `${digest} ${otherParts.length}\n${firstPart}`],
    ];
  }

  private async decodeValue(key: string, firstPart: string): Promise<string | null> {
    const header = HEADER_PATTERN.exec(firstPart);
    if (!header) return null;
    const otherParts = await this.readRaw(
      Array.from({ length: Number(header[2]) }, (_, index) => `${key}${PART_SEPARATOR}${index + 1}`),
    );
    if (otherParts.includes(null)) return null;
    const text = firstPart.slice(header[0].length) + otherParts.join('');
    return (await computeTextSha256(this.dependencies.crypto, text)) === header[1] ? text : null;
  }
}
