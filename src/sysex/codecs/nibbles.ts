import type { PayloadCodec } from './PayloadCodec';

/** Two message bytes per data byte, low nibble first. */
export const NIBBLE_CODEC: PayloadCodec = {
  getEncodedLength: (dataLength) => dataLength * 2,
  getDataLength: (encodedLength) => Math.floor(encodedLength / 2),
  getEncodedOffset: (dataOffset) => dataOffset * 2,
  readByte(bytes, payloadStart, dataOffset) {
    const byteOffset = payloadStart + dataOffset * 2;
    return (bytes[byteOffset] & 0x0f) | ((bytes[byteOffset + 1] & 0x0f) << 4);
  },
  writeByte(bytes, payloadStart, dataOffset, value) {
    const byteOffset = payloadStart + dataOffset * 2;
    bytes[byteOffset] = value & 0x0f;
    bytes[byteOffset + 1] = (value >> 4) & 0x0f;
  },
};
