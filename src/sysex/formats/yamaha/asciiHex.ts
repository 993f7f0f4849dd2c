import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import type { PayloadCodec } from '@/src/sysex/codecs/PayloadCodec';
import { formatHexByte } from '@/src/sysex/hex';

function decodeDigit(code: number): number {
  return (code >= 0x41 ? code + 9 : code) & 0x0f;
}

/** Two ASCII hexadecimal digits per data byte, high digit first: TX802 performances. */
export const ASCII_HEX_CODEC: PayloadCodec = {
  ...NIBBLE_CODEC,
  getEncodedOffset: (dataOffset) => dataOffset * 2 + 1,
  readByte(bytes, payloadStart, dataOffset) {
    const byteOffset = payloadStart + dataOffset * 2;
    return (decodeDigit(bytes[byteOffset]) << 4) | decodeDigit(bytes[byteOffset + 1]);
  },
  writeByte(bytes, payloadStart, dataOffset, value) {
    const byteOffset = payloadStart + dataOffset * 2;
    const digits = formatHexByte(value);
    bytes[byteOffset] = digits.charCodeAt(0);
    bytes[byteOffset + 1] = digits.charCodeAt(1);
  },
};
