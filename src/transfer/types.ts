import * as z from 'zod/mini';

export const MAX_GAP_MS = 2000;
export const MIN_CHUNK_BYTES = 3;
/** A CoreMIDI packet list holds 65,536 bytes, headers included. */
export const MAX_CHUNK_BYTES = 60_000;
export const MIN_BYTES_PER_SECOND = 100;
export const MAX_BYTES_PER_SECOND = 1_000_000;
export const MAX_RECEIPT_COUNT = 200;

const countSchema = z.int().check(z.gte(0));
export const timestampSchema = z.iso.datetime({ offset: true });

export const pacingProfileSchema = z.object({
  destinationName: z.string(),
  /** Null leaves the gap to each message's format. */
  gapMs: z.nullable(z.int().check(z.gte(0), z.lte(MAX_GAP_MS))),
  /** Null selects the default chunk size. */
  chunkBytes: z.nullable(z.int().check(z.gte(MIN_CHUNK_BYTES), z.lte(MAX_CHUNK_BYTES))),
  /** Null is unlimited. */
  bytesPerSecond: z.nullable(z.int().check(z.gte(MIN_BYTES_PER_SECOND), z.lte(MAX_BYTES_PER_SECOND))),
});
export type PacingProfile = z.infer<typeof pacingProfileSchema>;

export const deviceChannelSchema = z.int().check(z.gte(1), z.lte(128));

export const programChangeSchema = z.object({
  channel: z.int().check(z.gte(1), z.lte(16)),
  program: z.int().check(z.gte(0), z.lte(127)),
});
export type ProgramChange = z.infer<typeof programChangeSchema>;

/** Transformations of stored bytes. */
const sendOptionsSchema = z.object({
  /** 1-based. Null keeps the stored channel. */
  deviceChannel: z.nullable(deviceChannelSchema),
  toEditBuffer: z.boolean(),
  forVolca: z.boolean(),
});
export type SendOptions = z.infer<typeof sendOptionsSchema>;

/** What the user last confirmed for one destination and model. The preferences hold a list, newest first. */
export const sendChoiceSchema = z.object({
  destinationId: z.string(),
  model: z.nullable(z.string()),
  deviceChannel: z.nullable(deviceChannelSchema),
  forVolca: z.boolean(),
});
export type SendChoice = z.infer<typeof sendChoiceSchema>;

const gapSourceSchema = z.enum(['profile', 'documented', 'suggested', 'file']);
export type GapSource = z.infer<typeof gapSourceSchema>;

/** The speed and chunk size in effect for a destination. */
const portPacingSchema = z.object({
  /** Null is unlimited. */
  bytesPerSecond: z.nullable(countSchema),
  /** Null on a transport that sends only whole messages. */
  chunkBytes: z.nullable(countSchema),
  source: z.enum(['profile', 'default']),
});
export type PortPacing = z.infer<typeof portPacingSchema>;

/** The library content of a review item, from which the item can be built again. */
const itemSourceSchema = z.object({
  entryId: z.string(),
  /** Set when the item is the edit-buffer form of one patch. */
  patchIndex: z.nullable(countSchema),
  /** Follows the entry's messages. */
  programChange: z.nullable(programChangeSchema),
});
export type ItemSource = z.infer<typeof itemSourceSchema>;

const receiptItemSchema = z.object({
  name: z.string(),
  source: z.nullable(itemSourceSchema),
  destinationId: z.string(),
  options: sendOptionsSchema,
  pacing: portPacingSchema,
  /** Count of the item's leading steps that an earlier transfer sent and this one left out. */
  skippedStepCount: countSchema,
});
export type ReceiptItem = z.infer<typeof receiptItemSchema>;

const receiptStepSchema = z.object({
  sha: z.string(),
  destinationName: z.string(),
  gapMs: countSchema,
  gapSource: gapSourceSchema,
  /**
   * `interrupted`: the transfer ended inside the message. `rejected`: a send call failed.
   * `unknown`: a send call timed out, or the app ended before it recorded a result.
   */
  osResult: z.enum(['accepted', 'interrupted', 'rejected', 'not-sent', 'unknown']),
  length: countSchema,
  acceptedByteCount: countSchema,
  label: z.string(),
  itemIndex: countSchema,
  /** False for a message that depends on an earlier one, such as the second block of a dump. */
  startsDump: z.boolean(),
  /** Absent unless the step awaited a reply until it was complete or timed out. */
  replyResult: z.optional(z.enum(['received', 'timeout'])),
});
export type ReceiptStep = z.infer<typeof receiptStepSchema>;
export type OsResult = ReceiptStep['osResult'];

/** What the list of receipts shows, without the steps. */
export const receiptSummarySchema = z.object({
  id: z.string(),
  planId: z.string(),
  title: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  outcome: z.enum(['completed', 'cancelled', 'failed']),
  /** Why the transfer did not complete, for users. */
  error: z.nullable(z.string()),
  destinationNames: z.array(z.string()),
  stepCount: countSchema,
  /** Null when the app ended before it recorded a result. */
  acceptedStepCount: z.nullable(countSchema),
});
export type ReceiptSummary = z.infer<typeof receiptSummarySchema>;
export type TransferOutcome = ReceiptSummary['outcome'];

/** A comparison of the patches that were sent with those that the instruments returned. */
const readBackResultSchema = z.object({
  checkedAt: timestampSchema,
  matchedCount: countSchema,
  /** Patches that no request can read, or whose request was not sent. */
  uncheckedCount: countSchema,
  problems: z.array(z.object({ label: z.string(), status: z.enum(['different', 'damaged', 'no-reply']) })),
});
export type ReadBackResult = z.infer<typeof readBackResultSchema>;

export const receiptSchema = z.extend(receiptSummarySchema, {
  items: z.array(receiptItemSchema),
  steps: z.array(receiptStepSchema),
  /** The latest read-back. It never affects outcome. */
  readBack: z.optional(readBackResultSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export function summarizeReceipt({ items, steps, ...summary }: Receipt): ReceiptSummary {
  return summary;
}

/** The failed receipt of a running transfer. A marker found at launch joins the receipts unchanged. */
export type RunningMarker = Receipt;

/** The persistence that the runner needs. */
export interface TransferStore {
  /** Rejects unless marker is durably stored, in which case the runner sends nothing. */
  saveRunningMarker(marker: RunningMarker): Promise<void>;
  /**
   * In one commit: adds receipt, which has the marker's id, clears the marker, and removes the receipts beyond
   * MAX_RECEIPT_COUNT. The store reports a failed write itself and keeps the receipt in memory.
   */
  saveReceipt(receipt: Receipt): Promise<void>;
}
