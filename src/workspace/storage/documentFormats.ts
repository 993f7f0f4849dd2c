import * as z from 'zod/mini';
import { pacingProfileSchema } from '@/src/transfer/types';
import type { WorkspaceData } from '@/src/workspace/entities';
import {
  bankDraftSchema,
  preferencesSchema,
  sendSetSchema,
  snapshotSchema,
  storedReceiptSchema,
} from '@/src/workspace/schemas';
import { parseJson } from './parseJson';
import { encodeRecord, salvageRecords, splitRecords, type StoredRecord } from './recordFormat';

export type DocumentName = Exclude<keyof WorkspaceData, 'entries'>;

interface DocumentFormat<Value> {
  encodeDocument(value: Value): string;
  /** Returns undefined unless all of text is readable. */
  decodeDocument(text: string): Value | undefined;
  /** Returns the intact part of an unreadable document. */
  salvageDocument?(rawText: string): Value;
}

function createJsonFormat<Value>(schema: z.ZodMiniType<Value>): DocumentFormat<Value> {
  return {
    encodeDocument: (value) => JSON.stringify(value),
    decodeDocument: (text) => parseJson(schema, text),
  };
}

function createListFormat<Item>(schema: z.ZodMiniType<Item>): DocumentFormat<readonly Item[]> {
  const parseItems = (records: StoredRecord[]): Item[] =>
    records.flatMap(([, json]) => parseJson(schema, json) ?? []);
  return {
    encodeDocument: (items) => items.map((item) => encodeRecord([JSON.stringify(item)])).join(''),
    decodeDocument(text) {
      const records = splitRecords(text);
      const items = parseItems(records ?? []);
      return items.length === records?.length ? items : undefined;
    },
    salvageDocument: (rawText) => parseItems(salvageRecords(rawText)),
  };
}

export const DOCUMENT_FORMATS: Record<DocumentName, DocumentFormat<unknown>> = {
  sendSets: createListFormat(sendSetSchema),
  profiles: createListFormat(pacingProfileSchema),
  snapshots: createListFormat(snapshotSchema),
  receipts: createListFormat(storedReceiptSchema),
  runningMarker: createJsonFormat(z.nullable(storedReceiptSchema)),
  bankDraft: createJsonFormat(z.nullable(bankDraftSchema)),
  preferences: createJsonFormat(preferencesSchema),
} satisfies { [Name in DocumentName]: DocumentFormat<WorkspaceData[Name]> };
