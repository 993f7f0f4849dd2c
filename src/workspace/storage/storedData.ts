import * as z from 'zod/mini';

import { pacingProfileSchema } from '@/src/transfer/types';
import { EMPTY_WORKSPACE_DATA, type Entry, type WorkspaceData } from '@/src/workspace/entities';
import {
  bankDraftSchema,
  preferencesSchema,
  sendSetSchema,
  snapshotSchema,
  storedReceiptSchema,
} from '@/src/workspace/schemas';

import { planShards, type Shard } from './entryShards';
import { parseJson } from './parseJson';
import { decodeShard } from './shardFormat';
import type { ValueStore } from './ValueStore';

const SHARD_NAME = 'entries';

type DocumentName = Exclude<keyof WorkspaceData, typeof SHARD_NAME>;

const DOCUMENT_SCHEMAS: { [Name in DocumentName]: z.ZodMiniType<WorkspaceData[Name]> } = {
  sendSets: z.array(sendSetSchema),
  profiles: z.array(pacingProfileSchema),
  snapshots: z.array(snapshotSchema),
  receipts: z.array(storedReceiptSchema),
  runningMarker: z.nullable(storedReceiptSchema),
  bankDraft: z.nullable(bankDraftSchema),
  preferences: preferencesSchema,
};
const DOCUMENT_NAMES = Object.keys(DOCUMENT_SCHEMAS) as DocumentName[];
const DATA_KEY_PATTERN = new RegExp(`^(${[SHARD_NAME, ...DOCUMENT_NAMES].join('|')})/\\d+$`);

/** WorkspaceData together with the keys that hold it. */
export interface StoredData {
  readonly data: WorkspaceData;
  readonly shards: readonly Shard[];
  readonly documents: ReadonlyMap<DocumentName, { key: string; length: number }>;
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

/** An unreadable value is left out. Of two documents with one name, the later key wins. */
export async function readStoredData(
  values: ValueStore,
  keys: readonly string[],
): Promise<{ stored: StoredData; unreadableKeys: string[] }> {
  const texts = await values.readValues(keys);
  const entries: Entry[] = [];
  let data: WorkspaceData = { ...EMPTY_WORKSPACE_DATA, entries };
  const shards: Shard[] = [];
  const documents = new Map(EMPTY_STORED_DATA.documents);
  const unreadableKeys: string[] = [];
  keys.forEach((key, index) => {
    const text = texts[index];
    const name = key.split('/')[0] as keyof WorkspaceData;
    if (text === null) {
      unreadableKeys.push(key);
    } else if (name === SHARD_NAME) {
      const shard = { key, entries: decodeShard(text), length: text.length };
      shards.push(shard);
      entries.push(...shard.entries);
    } else {
      const value = parseJson<unknown>(DOCUMENT_SCHEMAS[name], text);
      if (value === undefined) {
        unreadableKeys.push(key);
      } else {
        data = { ...data, [name]: value };
        documents.set(name, { key, length: text.length });
      }
    }
  });
  return { stored: { data, shards, documents }, unreadableKeys };
}

/** Compares data with stored by identity. addValue receives each changed value and returns its new key. */
export async function planStoredData(
  data: WorkspaceData,
  stored: StoredData,
  addValue: (name: string, text: string) => Promise<string>,
): Promise<StoredData> {
  const documents = new Map(stored.documents);
  for (const name of DOCUMENT_NAMES) {
    if (data[name] === stored.data[name]) continue;
    const text = JSON.stringify(data[name]);
    documents.set(name, { key: await addValue(name, text), length: text.length });
  }
  const shards =
    data.entries === stored.data.entries
      ? stored.shards
      : await planShards(data.entries, stored.shards, (text) => addValue(SHARD_NAME, text));
  return { data, shards, documents };
}
