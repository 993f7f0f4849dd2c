import {
  findStatusByte,
  MIN_REAL_TIME_STATUS,
  SYSEX_END,
  SYSEX_START,
} from '@/src/sysex/framing/statusBytes';
import { getExpectedLengths } from '@/src/sysex/registry';

/** An F0 inside corrupt data is rare; more than this many mean that the range spans several messages. */
const MAX_INNER_START_COUNT = 64;

/**
 * Whether another message starts inside the range. A truncated message followed by intact ones can have an
 * F7 at its expected end by coincidence.
 */
function containsMessage(bytes: Uint8Array, startOffset: number, endOffset: number): boolean {
  const range = bytes.subarray(startOffset, endOffset);
  let startCount = 0;
  for (
    let offset = range.indexOf(SYSEX_START, 1);
    offset > 0;
    offset = range.indexOf(SYSEX_START, offset + 1)
  ) {
    const statusOffset = findStatusByte(range, offset + 1, range.length);
    const isWellFramed = range[statusOffset] === SYSEX_END;
    const isPlausible =
      (range[offset + 1] === range[1] && range[offset + 2] === range[2]) ||
      range[offset - 1] === SYSEX_END ||
      getExpectedLengths(range, offset).includes(statusOffset + 1 - offset);
    if ((isWellFramed && isPlausible) || ++startCount > MAX_INNER_START_COUNT) return true;
  }
  return false;
}

/**
 * The tokenizer's lookahead for files. A status byte inside a message is corrupt data, kept as found, when
 * the message has its format's length with that byte, or when it is not a real-time byte.
 */
export function findVerbatimEnd(bytes: Uint8Array, startOffset: number, statusOffset: number): number | null {
  const expectedLengths = getExpectedLengths(bytes, startOffset);
  const isWellFramed = bytes[statusOffset] === SYSEX_END;
  if (isWellFramed && expectedLengths.includes(statusOffset + 1 - startOffset)) return null;

  for (const expectedLength of expectedLengths) {
    const endOffset = startOffset + expectedLength;
    if (endOffset <= statusOffset || bytes[endOffset - 1] !== SYSEX_END) continue;
    if (!containsMessage(bytes, startOffset, endOffset)) return endOffset;
  }

  let hasCorruptByte = false;
  let offset = statusOffset;
  while (offset < bytes.length && bytes[offset] !== SYSEX_START && bytes[offset] !== SYSEX_END) {
    hasCorruptByte ||= bytes[offset] < MIN_REAL_TIME_STATUS;
    offset = findStatusByte(bytes, offset + 1, bytes.length);
  }
  if (bytes[offset] === SYSEX_END) return hasCorruptByte ? offset + 1 : null;
  return hasCorruptByte || expectedLengths.includes(offset + 1 - startOffset) ? offset : null;
}
