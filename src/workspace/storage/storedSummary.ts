import * as z from 'zod/mini';
import { RECOGNIZER_VERSION } from '@/src/sysex/inspection/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/inspection/summary';

/** The derived fields that entries can share. */
export interface StoredSummary extends Omit<SysexSummary, 'patchNames'> {
  recognizerVersion: number;
}

const countSchema = z.catch(z.int(), 0);
const nullableStringSchema = z.catch(z.nullable(z.string()), null);

/** Every field has a fallback, so a summary of any other RECOGNIZER_VERSION is usable until it is rebuilt. */
const staleSummarySchema = z.object({
  recognizerVersion: countSchema,
  model: nullableStringSchema,
  recognition: z.catch(z.enum(['published', 'community', 'unverified']), 'unverified'),
  messageCount: countSchema,
  byteCount: countSchema,
  partialCount: countSchema,
  badChecksumCount: countSchema,
  warningCount: countSchema,
  checksum: z.catch(z.enum(['valid', 'invalid', 'none', 'unknown']), 'unknown'),
  patchCount: countSchema,
  patchNoun: z.catch(z.string(), 'patch'),
  slotLabels: nullableStringSchema,
  voiceRuns: z.catch(
    z.array(z.object({ family: z.enum(['dx7', 'four-op']), startIndex: z.int(), count: z.int() })),
    [],
  ),
}) satisfies z.ZodMiniType<StoredSummary>;

/** Without text, returns an empty summary that is due for a rebuild. */
export function decodeSummary(text = '{}'): StoredSummary {
  const summary = JSON.parse(text) as StoredSummary;
  return summary.recognizerVersion === RECOGNIZER_VERSION ? summary : staleSummarySchema.parse(summary);
}
