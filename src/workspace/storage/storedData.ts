import { EMPTY_WORKSPACE_DATA, type Entry, type WorkspaceData } from '@/src/workspace/entities';
import { DOCUMENT_FORMATS, type DocumentName } from './documentFormats';
import { planShards, type Shard } from './entryShards';
import { decodeShard, salvageShard } from './shardFormat';
import type { ValueStore } from './ValueStore';

const SHARD_NAME = 'entries';
const DOCUMENT_NAMES = Object.keys(DOCUMENT_FORMATS) as DocumentName[];
const DATA_KEY_PATTERN = new RegExp(`^(${[SHARD_NAME, ...DOCUMENT_NAMES].join('|')})/\\d+$`);

/** WorkspaceData together with the keys that hold it. */
export interface StoredData {
  readonly data: WorkspaceData;
  readonly shards: readonly Shard[];
  readonly documents: ReadonlyMap<DocumentName, { key: string; length: number }>;
  /** The fields of data that were salvaged from unreadable values. The next commit writes them. */
  readonly salvagedNames?: ReadonlySet<keyof WorkspaceData>;
}

export const EMPTY_STORED_DATA: StoredData = { data: EMPTY_WORKSPACE_DATA, shards: [], documents: new Map() };

/** Whether key names an entry shard or a document. */
export function isDataKey(key: string): boolean {
  return DATA_KEY_PATTERN.test(key);
}

export function getKeyNumber(dataKey: string): number {
  return Number(dataKey.split('/')[1]);
}

export function listValues(stored: StoredData): { key: string; length: number }[] {
  return [...stored.documents.values(), ...stored.shards];
}

/**
 * An unreadable value is copied to a recovery file, and its intact records are salvaged. Of two documents with
 * one name, the later key wins.
 */
export async function readStoredData(
  values: ValueStore,
  keys: readonly string[],
  recoveredAt: string,
): Promise<StoredData> {
  const texts = await values.readValues(keys);
  const entries: Entry[] = [];
  let data: WorkspaceData = { ...EMPTY_WORKSPACE_DATA, entries };
  const shards: Shard[] = [];
  const documents = new Map(EMPTY_STORED_DATA.documents);
  const salvagedNames = new Set<keyof WorkspaceData>();
  for (const [index, key] of keys.entries()) {
    const text = texts[index];
    const length = text?.length ?? 0;
    const name = key.split('/')[0] as keyof WorkspaceData;
    if (name === SHARD_NAME) {
      const decoded = text === null ? undefined : decodeShard(text);
      if (decoded) shards.push({ key, entries: decoded, length });
      else salvagedNames.add(name);
      entries.push(...(decoded ?? salvageShard(await values.copyToRecoveryFile(key), recoveredAt)));
      continue;
    }
    let value = text === null ? undefined : DOCUMENT_FORMATS[name].decodeDocument(text);
    if (value === undefined) {
      const rawText = await values.copyToRecoveryFile(key);
      value = DOCUMENT_FORMATS[name].salvageDocument?.(rawText) ?? data[name];
      salvagedNames.add(name);
    } else {
      documents.set(name, { key, length });
    }
    data = { ...data, [name]: value };
  }
  return { data, shards, documents, salvagedNames };
}

/** Compares data with stored by identity. addValue receives each changed value and returns its new key. */
export async function planStoredData(
  data: WorkspaceData,
  stored: StoredData,
  addValue: (name: string, text: string) => Promise<string>,
): Promise<StoredData> {
  const isChanged = (name: keyof WorkspaceData): boolean =>
    data[name] !== stored.data[name] || stored.salvagedNames?.has(name) === true;
  const documents = new Map(stored.documents);
  for (const name of DOCUMENT_NAMES.filter(isChanged)) {
    const text = DOCUMENT_FORMATS[name].encodeDocument(data[name]);
    documents.set(name, { key: await addValue(name, text), length: text.length });
  }
  const shards = isChanged(SHARD_NAME)
    ? await planShards(data.entries, stored.shards, (text) => addValue(SHARD_NAME, text))
    : stored.shards;
  return { data, shards, documents };
}
