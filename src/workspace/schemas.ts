import * as z from 'zod/mini';
import {
  deviceChannelSchema,
  programChangeSchema,
  receiptSummarySchema,
  sendChoiceSchema,
  timestampSchema,
} from '@/src/transfer/types';
import type { BankDraft, MessageMetadata, Preferences, SendSet, Snapshot, StoredReceipt } from './entities';

export const nullableStringSchema = z.nullable(z.string());
export const sha256Schema = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export function createListSchema<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniReadonly<z.ZodMiniArray<Item>> {
  return z.readonly(z.array(item));
}

export const messageMetadataSchema = z.object({
  source: nullableStringSchema,
  termination: z.enum(['f7', 'status-interrupt', 'timeout', 'file']),
  capturedAt: z.nullable(timestampSchema),
  pauseAfterMs: z.nullable(z.number().check(z.gte(0))),
}) satisfies z.ZodMiniType<MessageMetadata>;

export const sendSetSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: createListSchema(
    z.object({
      id: z.string(),
      entryId: z.string(),
      destinationId: nullableStringSchema,
      deviceChannel: z.nullable(deviceChannelSchema),
      programChange: z.nullable(programChangeSchema),
    }),
  ),
  defaultDestinationId: nullableStringSchema,
}) satisfies z.ZodMiniType<SendSet>;

export const snapshotSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  messageCount: z.int(),
  byteCount: z.int(),
  contentHash: z.string(),
  messageList: z.union([z.string(), messageMetadataSchema]),
}) satisfies z.ZodMiniType<Snapshot>;

export const storedReceiptSchema = z.extend(receiptSummarySchema, {
  recordHash: z.string(),
}) satisfies z.ZodMiniType<StoredReceipt>;

export const bankDraftSchema = z.object({
  name: z.string(),
  format: z.string(),
  parentId: nullableStringSchema,
  slots: createListSchema(
    z.object({
      id: z.string(),
      voice: z.nullable(
        z.object({ name: z.string(), packedBase64: z.base64(), sourceName: nullableStringSchema }),
      ),
    }),
  ),
}) satisfies z.ZodMiniType<BankDraft>;

export const preferencesSchema = z.object({
  lastDestinationId: nullableStringSchema,
  sendChoices: createListSchema(sendChoiceSchema),
  ignoredSourceIds: createListSchema(z.string()),
  lastBackupAt: z.nullable(timestampSchema),
}) satisfies z.ZodMiniType<Preferences>;
