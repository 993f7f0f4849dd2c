/**
 * Maps data bytes to the 7-bit bytes of a message, with random access.
 * `payloadStart` is an offset in the message; `dataOffset` is an offset in the decoded data.
 */
export interface PayloadCodec {
  /** Count of message bytes that hold `dataLength` data bytes, without padding. */
  getEncodedLength(dataLength: number): number;
  /** Count of complete data bytes in `encodedLength` message bytes. */
  getDataLength(encodedLength: number): number;
  /** Offset, from the start of the payload, of the message byte that holds bit 0 of a data byte. */
  getEncodedOffset(dataOffset: number): number;
  readByte(bytes: Uint8Array, payloadStart: number, dataOffset: number): number;
  /** Changes only the bits that belong to this data byte. */
  writeByte(bytes: Uint8Array, payloadStart: number, dataOffset: number, value: number): void;
}

/** One message byte per data byte. */
export const PLAIN_CODEC: PayloadCodec = {
  getEncodedLength: (dataLength) => dataLength,
  getDataLength: (encodedLength) => encodedLength,
  getEncodedOffset: (dataOffset) => dataOffset,
  readByte: (bytes, payloadStart, dataOffset) => bytes[payloadStart + dataOffset],
  writeByte(bytes, payloadStart, dataOffset, value) {
    bytes[payloadStart + dataOffset] = value;
  },
};

function assertRange(
  codec: PayloadCodec,
  bytes: Uint8Array,
  payloadStart: number,
  dataOffset: number,
  dataLength: number,
): void {
  if (dataOffset < 0 || payloadStart + codec.getEncodedLength(dataOffset + dataLength) > bytes.length) {
    throw new RangeError(
      `dataOffset ${dataOffset} with dataLength ${dataLength} is outside the payload at ${payloadStart} of ${bytes.length} bytes`,
    );
  }
}

/** Decodes `dataLength` data bytes into a new array. Throws RangeError when they lie outside `bytes`. */
export function decodeRange(
  codec: PayloadCodec,
  bytes: Uint8Array,
  payloadStart: number,
  dataOffset: number,
  dataLength: number,
): Uint8Array {
  assertRange(codec, bytes, payloadStart, dataOffset, dataLength);
  const data = new Uint8Array(dataLength);
  if (codec === PLAIN_CODEC) {
    data.set(bytes.subarray(payloadStart + dataOffset, payloadStart + dataOffset + dataLength));
    return data;
  }
  for (let index = 0; index < dataLength; index++) {
    data[index] = codec.readByte(bytes, payloadStart, dataOffset + index);
  }
  return data;
}

/** Overwrites data bytes in place and keeps every other bit, padding included. */
export function writeRange(
  codec: PayloadCodec,
  bytes: Uint8Array,
  payloadStart: number,
  dataOffset: number,
  data: ArrayLike<number>,
): void {
  assertRange(codec, bytes, payloadStart, dataOffset, data.length);
  for (let index = 0; index < data.length; index++) {
    codec.writeByte(bytes, payloadStart, dataOffset + index, data[index]);
  }
}

/** Encodes `data` as a payload without padding. */
export function encodePayload(codec: PayloadCodec, data: ArrayLike<number>): Uint8Array {
  const payload = new Uint8Array(codec.getEncodedLength(data.length));
  writeRange(codec, payload, 0, 0, data);
  return payload;
}
