import * as z from 'zod/mini';
import { splitIntoBatches } from './batches';
import { TARGET_PACK_LENGTH } from './limits';
import { SHA256_HEX_LENGTH } from './textDigest';

/** A hash and one line of text. */
export type PackRecord = readonly [hash: string, text: string];

export const packIndexSchema = z.object({
  length: z.number(),
  /** The concatenated hashes of the pack's records. */
  hashes: z.string(),
});

function getRecordLength([, text]: PackRecord): number {
  return SHA256_HEX_LENGTH + text.length + 2;
}

export function splitIntoPacks(records: Iterable<PackRecord>): PackRecord[][] {
  return splitIntoBatches(records, { maxSize: TARGET_PACK_LENGTH, getSize: getRecordLength });
}

export function encodePack(records: readonly PackRecord[]): string {
  return records.map(([hash, text]) => `${hash} ${text}`).join('\n');
}

export function decodePack(text: string): PackRecord[] {
  return text
    .split('\n')
    .map((line) => [line.slice(0, SHA256_HEX_LENGTH), line.slice(SHA256_HEX_LENGTH + 1)]);
}

export function encodePackIndex(length: number, hashes: readonly string[]): string {
  return JSON.stringify({ length, hashes: hashes.join('') });
}

export function splitHashes(hashes: string): string[] {
  return Array.from({ length: hashes.length / SHA256_HEX_LENGTH }, (_, index) =>
    hashes.slice(index * SHA256_HEX_LENGTH, (index + 1) * SHA256_HEX_LENGTH),
  );
}
