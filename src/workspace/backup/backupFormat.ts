import * as z from 'zod/mini';
import { pacingProfileSchema, receiptSchema, timestampSchema } from '@/src/transfer/types';
import { ENTRY_ORIGINS } from '@/src/workspace/entities';
import {
  bankDraftSchema,
  createListSchema,
  messageMetadataSchema,
  nullableStringSchema,
  preferencesSchema,
  sendSetSchema,
  sha256Schema,
} from '@/src/workspace/schemas';
import { parseJson } from '@/src/workspace/storage/parseJson';

export const BACKUP_VERSION = 1;

/** The top-level arrays, in file order, each with the `type` of its records. */
export const BACKUP_SECTIONS = {
  entries: 'entry',
  sendSets: 'sendSet',
  profiles: 'profile',
  snapshots: 'snapshot',
  settings: 'settings',
  receipts: 'receipt',
  messages: 'message',
  originalFiles: 'originalFile',
} as const satisfies Record<string, BackupRecord['type']>;

const headerSchema = z.object({
  format: z.literal('workspace'),
  version: z.literal(BACKUP_VERSION),
  appVersion: z.string(),
  createdAt: timestampSchema,
});
export type BackupHeader = z.infer<typeof headerSchema>;

const metadataShape = messageMetadataSchema.shape;

// A record names its own type, so that an unreadable section line does not affect the records after it.
const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('entry'),
    id: z.guid(),
    name: z.string(),
    notes: z.string(),
    tags: createListSchema(z.string()),
    favourite: z.boolean(),
    favouritePatchIndexes: createListSchema(z.int().check(z.gte(0))),
    messageIds: z.array(z.string()),
    // These three fields are derived from the messages, so no value of theirs costs the record.
    favouritePatchKeys: z.catch(z.array(z.nullable(z.readonly(z.tuple([z.string(), z.int()])))), []),
    model: z.catch(nullableStringSchema, null),
    recognition: z.catch(z.string(), 'unverified'),
    origin: z.enum(ENTRY_ORIGINS),
    parentId: nullableStringSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    path: nullableStringSchema,
    importNotes: createListSchema(z.string()),
    originalFile: z.nullable(z.object({ name: z.string(), sha256: z.string() })),
  }),
  z.extend(sendSetSchema, { type: z.literal('sendSet') }),
  z.extend(pacingProfileSchema, { type: z.literal('profile') }),
  z.object({
    type: z.literal('snapshot'),
    id: z.guid(),
    name: z.string(),
    createdAt: timestampSchema,
    messageIds: z.array(z.string()),
  }),
  z.object({
    type: z.literal('settings'),
    preferences: preferencesSchema,
    bankDraft: z.nullable(bankDraftSchema),
  }),
  z.extend(receiptSchema, { type: z.literal('receipt') }),
  // sha256 vouches for the bytes, so a damaged metadata field does not cost the message.
  z.object({
    type: z.literal('message'),
    id: z.string(),
    sha256: sha256Schema,
    source: z.catch(metadataShape.source, null),
    termination: z.catch(metadataShape.termination, 'file'),
    capturedAt: z.catch(metadataShape.capturedAt, null),
    pauseAfterMs: z.catch(metadataShape.pauseAfterMs, null),
    bytes: z.string(),
  }),
  z.object({ type: z.literal('originalFile'), sha256: sha256Schema, content: z.string() }),
]);
export type BackupRecord = z.infer<typeof recordSchema>;
export type RecordFields<Type extends BackupRecord['type']> = Omit<
  Extract<BackupRecord, { type: Type }>,
  'type'
>;

export const SECTION_END_LINE = '],';
const CHECKSUM_LINE_PATTERN = /^"checksum":"([0-9a-f]{64})"\}$/;

export function formatHeaderLine(header: BackupHeader): string {
  return `${JSON.stringify(header).slice(0, -1)},`;
}

export function formatSectionLine(sectionName: string): string {
  return `"${sectionName}":[`;
}

export function formatChecksumLine(checksum: string): string {
  return `"checksum":"${checksum}"}`;
}

const STRUCTURE_LINES = [SECTION_END_LINE, ...Object.keys(BACKUP_SECTIONS).map(formatSectionLine)];

export type BackupLine =
  | BackupRecord
  | { type: 'header'; header: BackupHeader }
  | { type: 'checksum'; checksum: string }
  | { type: 'structure' }
  | { type: 'unreadable' };

const textDecoder = new TextDecoder();

export function parseBackupLine(bytes: Uint8Array): BackupLine {
  const text = textDecoder.decode(bytes);
  if (STRUCTURE_LINES.includes(text)) return { type: 'structure' };
  const checksumMatch = CHECKSUM_LINE_PATTERN.exec(text);
  if (checksumMatch) return { type: 'checksum', checksum: checksumMatch[1] };
  if (text.startsWith('{"format"')) {
    const header = parseJson(headerSchema, `${text.slice(0, -1)}}`);
    if (header) return { type: 'header', header };
  }
  const record = text.startsWith('{') && parseJson(recordSchema, text.slice(0, text.lastIndexOf('}') + 1));
  return record || { type: 'unreadable' };
}
