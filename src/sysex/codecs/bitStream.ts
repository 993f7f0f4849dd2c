import type { PayloadCodec } from './PayloadCodec';

function getEncodedOffset(dataOffset: number): number {
  return Math.floor((dataOffset * 8) / 7);
}

/**
 * Data bytes concatenated least significant bit first and cut into 7-bit bytes (Moog).
 * Data byte `n` starts at bit `n % 7` of one message byte and ends in the next.
 */
export const BIT_STREAM_CODEC: PayloadCodec = {
  getEncodedLength: (dataLength) => Math.ceil((dataLength * 8) / 7),
  getDataLength: (encodedLength) => Math.floor((encodedLength * 7) / 8),
  getEncodedOffset,
  readByte(bytes, payloadStart, dataOffset) {
    const byteOffset = payloadStart + getEncodedOffset(dataOffset);
    const bits = (bytes[byteOffset] & 0x7f) | ((bytes[byteOffset + 1] & 0x7f) << 7);
    return (bits >> (dataOffset % 7)) & 0xff;
  },
  writeByte(bytes, payloadStart, dataOffset, value) {
    const byteOffset = payloadStart + getEncodedOffset(dataOffset);
    const shift = dataOffset % 7;
    const otherBits = ((bytes[byteOffset] & 0x7f) | (bytes[byteOffset + 1] << 7)) & ~(0xff << shift);
    const bits = otherBits | (value << shift);
    bytes[byteOffset] = bits & 0x7f;
    bytes[byteOffset + 1] = (bits >> 7) & 0x7f;
  },
};
