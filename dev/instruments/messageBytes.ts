export function hasPrefix(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function hasExactBytes(bytes: Uint8Array, expectedBytes: readonly number[]): boolean {
  return bytes.length === expectedBytes.length && hasPrefix(bytes, expectedBytes);
}

/** Returns the character codes of text, padded with spaces or truncated to length. */
export function encodeAscii(text: string, length = text.length): number[] {
  return Array.from(text.padEnd(length).slice(0, length), (character) => character.charCodeAt(0));
}

export function computeComplementChecksum(bytes: Iterable<number>): number {
  let sum = 0;
  for (const byte of bytes) sum += byte;
  return -sum & 0x7f;
}

/** Builds `F0 43 0n format countHigh countLow data checksum F7`. */
export function buildYamahaDump(channel: number, format: number, data: Uint8Array): Uint8Array {
  const header = [0xf0, 0x43, channel - 1, format, data.length >> 7, data.length & 0x7f];
  return Uint8Array.from([...header, ...data, computeComplementChecksum(data), 0xf7]);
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

/** Packs groups of seven bytes behind a byte that holds their high bits. The last group may be short. */
export function packHighBits(data: Uint8Array): Uint8Array {
  const packedBytes: number[] = [];
  for (let offset = 0; offset < data.length; offset += 7) {
    const group = data.subarray(offset, offset + 7);
    const highBits = group.reduce((bits, byte, index) => bits | ((byte >> 7) << index), 0);
    packedBytes.push(highBits, ...group.map((byte) => byte & 0x7f));
  }
  return Uint8Array.from(packedBytes);
}

export function isIdentityRequest(message: Uint8Array, deviceIds: readonly number[]): boolean {
  return deviceIds.some((deviceId) => hasExactBytes(message, [0xf0, 0x7e, deviceId, 0x06, 0x01, 0xf7]));
}
