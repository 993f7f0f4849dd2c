import { computeComplementChecksum } from '../fixtures/bytes';

export function hasPrefix(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function hasExactBytes(bytes: Uint8Array, expectedBytes: readonly number[]): boolean {
  return bytes.length === expectedBytes.length && hasPrefix(bytes, expectedBytes);
}

/** Returns the data of a dump with this channel, format and length and a valid checksum, otherwise null. */
export function readYamahaDump(
  message: Uint8Array,
  channel: number,
  format: number,
  dataLength: number,
): Uint8Array | null {
  const isAccepted =
    hasPrefix(message, [0xf0, 0x43, channel - 1, format]) &&
    message.length === dataLength + 8 &&
    computeComplementChecksum(message.subarray(6, -1)) === 0;
  return isAccepted ? message.slice(6, -2) : null;
}

export function isIdentityRequest(message: Uint8Array, deviceIds: readonly number[]): boolean {
  return deviceIds.some((deviceId) => hasExactBytes(message, [0xf0, 0x7e, deviceId, 0x06, 0x01, 0xf7]));
}
