import type { PayloadCodec } from './PayloadCodec';

/**
 * Creates a codec for groups of up to 8 bytes: one byte of high bits, then the low 7 bits of up to 7 data bytes.
 * `highBitMasks[i]` selects the high bit of data byte `i` of a group.
 */
function createSevenInEightCodec(highBitMasks: readonly number[]): PayloadCodec {
  return {
    getEncodedLength: (dataLength) => dataLength + Math.ceil(dataLength / 7),
    getDataLength: (encodedLength) => encodedLength - Math.ceil(encodedLength / 8),
    getEncodedOffset: (dataOffset) => dataOffset + Math.floor(dataOffset / 7) + 1,
    readByte(bytes, payloadStart, dataOffset) {
      const indexInGroup = dataOffset % 7;
      const groupStart = payloadStart + ((dataOffset - indexInGroup) / 7) * 8;
      const lowBits = bytes[groupStart + 1 + indexInGroup] & 0x7f;
      return bytes[groupStart] & highBitMasks[indexInGroup] ? lowBits | 0x80 : lowBits;
    },
    writeByte(bytes, payloadStart, dataOffset, value) {
      const indexInGroup = dataOffset % 7;
      const groupStart = payloadStart + ((dataOffset - indexInGroup) / 7) * 8;
      const mask = highBitMasks[indexInGroup];
      bytes[groupStart + 1 + indexInGroup] = value & 0x7f;
      bytes[groupStart] = value & 0x80 ? bytes[groupStart] | mask : bytes[groupStart] & ~mask;
    },
  };
}

/** Bit 0 of a group's first byte belongs to the first data byte: Korg, Sequential, Behringer. */
export const SEVEN_IN_EIGHT_CODEC = createSevenInEightCodec([0x01, 0x02, 0x04, 0x08, 0x10, 0x20, 0x40]);

/** Bit 6 of a group's first byte belongs to the first data byte: Elektron. */
export const REVERSED_SEVEN_IN_EIGHT_CODEC = createSevenInEightCodec([
  0x40, 0x20, 0x10, 0x08, 0x04, 0x02, 0x01,
]);
