import {
  resolveValue,
  type ChecksumAlgorithm,
  type ChecksumLayout,
  type ChecksumRange,
  type RecognizedMessage,
} from '../descriptors/descriptor';
import type { ChecksumCheck } from './inspection';
import type { ChecksumResult } from './summary';

const MIN_WORD_SUM_LENGTH = 128;
const LANE_MASK = 0x7f7f7f7f;
const NO_CHECKS: readonly ChecksumCheck[] = [];

/** Returns the sum modulo 128 of bytes `start` to `end - 1`, which must all be below 0x80. */
export function sumDataBytes(bytes: Uint8Array, start: number, end: number): number {
  let sum = 0;
  let offset = start;
  if (end - start >= MIN_WORD_SUM_LENGTH) {
    const alignedOffset = start + (-(bytes.byteOffset + start) & 3);
    while (offset < alignedOffset) sum += bytes[offset++];
    // A word is four 7-bit lanes. The sum of two lanes fits in 8 bits, so no carry reaches the next lane.
    const wordCount = ((end - offset) >> 5) << 3;
    const words = new Int32Array(bytes.buffer, bytes.byteOffset + offset, wordCount);
    const mask = LANE_MASK;
    let lanes = 0;
    for (let index = 0; index < wordCount; index += 8) {
      lanes = (((lanes + words[index]) & mask) + words[index + 1]) & mask;
      lanes = (((lanes + words[index + 2]) & mask) + words[index + 3]) & mask;
      lanes = (((lanes + words[index + 4]) & mask) + words[index + 5]) & mask;
      lanes = (((lanes + words[index + 6]) & mask) + words[index + 7]) & mask;
    }
    sum += (lanes & 0x7f) + (lanes >> 8) + (lanes >> 16) + (lanes >> 24);
    offset += wordCount * 4;
  }
  while (offset < end) sum += bytes[offset++];
  return sum & 0x7f;
}

/** Creates the checksum that makes the range sum to zero modulo 128. Yamaha and Roland both use it. */
export function createComplementChecksum(label: string): ChecksumAlgorithm {
  return { label, compute: (bytes, start, end) => -sumDataBytes(bytes, start, end) & 0x7f };
}

/** Reads a 14-bit value, high 7 bits first. */
export function readUint14(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 7) | bytes[offset + 1];
}

export function writeUint14(bytes: Uint8Array, offset: number, value: number): void {
  bytes[offset] = (value >> 7) & 0x7f;
  bytes[offset + 1] = value & 0x7f;
}

export function getChecksumLayout({ type }: RecognizedMessage): ChecksumLayout | null {
  return typeof type?.checksum === 'object' ? type.checksum : null;
}

/** Lists the ranges of `layout` whose checksum lies before the last byte of the message. */
export function listChecksumRanges(bytes: Uint8Array, layout: ChecksumLayout): readonly ChecksumRange[] {
  const lastEnd = bytes.length - 1 - (layout.algorithm.byteLength ?? 1);
  if (typeof layout.ranges === 'number') {
    return layout.ranges < lastEnd ? [{ start: layout.ranges, end: lastEnd }] : [];
  }
  return resolveValue(layout.ranges, bytes).filter(({ start, end }) => start < end && end <= lastEnd);
}

function verifyRange(bytes: Uint8Array, algorithm: ChecksumAlgorithm, range: ChecksumRange): ChecksumCheck {
  const { start, end } = range;
  const storedValue = algorithm.byteLength === 2 ? readUint14(bytes, end) : bytes[end];
  const expectedValue = algorithm.compute(bytes, start, end);
  const isValid = storedValue === expectedValue || storedValue === algorithm.wildcardValue;
  return { start, end, storedValue, expectedValue, isValid };
}

/** Verifies each checksum of a message. The list is empty for invalid framing or without a known layout. */
export function verifyChecksums(message: RecognizedMessage): readonly ChecksumCheck[] {
  const layout = getChecksumLayout(message);
  if (!layout || !message.isWellFramed) return NO_CHECKS;
  const { bytes } = message;
  return listChecksumRanges(bytes, layout).map((range) => verifyRange(bytes, layout.algorithm, range));
}

export function getChecksumResult(
  { type }: RecognizedMessage,
  checks: readonly ChecksumCheck[],
): ChecksumResult {
  if (checks.length > 0) return checks.every((check) => check.isValid) ? 'valid' : 'invalid';
  return type && !type.checksum ? 'none' : 'unknown';
}

/**
 * Computes the checksums of a well-framed message in place. `previousChecks` are those of the message before
 * an edit: a wildcard is kept, and an invalid checksum stays wrong by the same amount, so that an edit never
 * makes damaged data look intact.
 */
export function writeChecksums(message: RecognizedMessage, previousChecks = NO_CHECKS): void {
  const layout = getChecksumLayout(message);
  if (!layout || !message.isWellFramed) return;
  const { bytes } = message;
  const { algorithm } = layout;
  const valueMask = algorithm.byteLength === 2 ? 0x3fff : 0x7f;
  listChecksumRanges(bytes, layout).forEach(({ start, end }, rangeIndex) => {
    const expectedValue = algorithm.compute(bytes, start, end);
    const previous: ChecksumCheck | undefined = previousChecks[rangeIndex];
    let value = expectedValue;
    if (previous && !previous.isValid) {
      value = (expectedValue + previous.storedValue - previous.expectedValue) & valueMask;
      while (value === algorithm.wildcardValue || value === expectedValue) value = (value + 1) & valueMask;
    } else if (previous && previous.storedValue !== previous.expectedValue) {
      value = previous.storedValue;
    }
    if (algorithm.byteLength === 2) writeUint14(bytes, end, value);
    else bytes[end] = value;
  });
}
