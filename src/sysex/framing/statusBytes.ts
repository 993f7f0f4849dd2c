export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;
export const MAX_DATA_BYTE = 0x7f;
export const MIN_REAL_TIME_STATUS = 0xf8;

const BLOCK_WORD_COUNT = 16;
const BLOCK_BYTE_COUNT = BLOCK_WORD_COUNT * 4;
const STATUS_BIT_MASK = 0x80808080 | 0;

/** Returns the index of the first word with a status bit, or words.length. */
function findStatusWord(words: Int32Array): number {
  const wordCount = words.length;
  const lastBlockIndex = wordCount - BLOCK_WORD_COUNT;
  let i = 0;
  // Unrolled because Hermes has no JIT: the loop overhead would otherwise exceed the cost of the loads.
  for (; i <= lastBlockIndex; i += BLOCK_WORD_COUNT) {
    // prettier-ignore
    const bits =
      words[i] | words[i + 1] | words[i + 2] | words[i + 3] |
      words[i + 4] | words[i + 5] | words[i + 6] | words[i + 7] |
      words[i + 8] | words[i + 9] | words[i + 10] | words[i + 11] |
      words[i + 12] | words[i + 13] | words[i + 14] | words[i + 15];
    if ((bits & STATUS_BIT_MASK) !== 0) break;
  }
  while (i < wordCount && (words[i] & STATUS_BIT_MASK) === 0) i++;
  return i;
}

/** Returns the offset of the first byte above 7F in [startOffset, endOffset), or endOffset without one. */
export function findStatusByte(bytes: Uint8Array, startOffset: number, endOffset: number): number {
  let offset = startOffset;
  if (endOffset - offset >= BLOCK_BYTE_COUNT) {
    // The first bytes are tested singly, which aligns the word view and avoids allocating it in dense data.
    const alignedOffset = offset + 4 + (-(bytes.byteOffset + offset) & 3);
    for (; offset < alignedOffset; offset++) {
      if (bytes[offset] > MAX_DATA_BYTE) return offset;
    }
    const words = new Int32Array(bytes.buffer, bytes.byteOffset + offset, (endOffset - offset) >> 2);
    offset += findStatusWord(words) * 4;
  }
  for (; offset < endOffset; offset++) {
    if (bytes[offset] > MAX_DATA_BYTE) return offset;
  }
  return endOffset;
}
