const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

/** Formats 0..255 as two uppercase digits: "0F". */
export function formatHexByte(byte: number): string {
  return HEX_BYTES[byte];
}

/** Formats bytes as "F0 43 00". Bytes after maxByteCount are replaced by " …". */
export function formatHexBytes(bytes: ArrayLike<number>, maxByteCount = Infinity): string {
  const length = Math.min(bytes.length, maxByteCount);
  const text = Array.from({ length }, (_, index) => HEX_BYTES[bytes[index]]).join(' ');
  return length < bytes.length ? `${text} …` : text;
}

/** Formats a byte offset with at least digitCount uppercase digits: "0FA0". */
export function formatHexOffset(byteOffset: number, digitCount = 4): string {
  return byteOffset.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Formats a byte offset for a sentence, where "1006" alone would read as decimal: "0x1006". */
export function formatByteOffset(byteOffset: number): string {
  return `0x${formatHexOffset(byteOffset)}`;
}

/** Parses an offset in the given radix; "0x1B", "$1B" and "1Bh" are always hexadecimal. Returns null otherwise. */
export function parseOffset(text: string, radix: 10 | 16): number | null {
  const match = /^(0x|\$)?([0-9a-f]+)(h)?$/i.exec(text.trim().replace(/,(?=\d{3})/g, ''));
  if (!match) return null;
  const [, prefix, digits, suffix] = match;
  if (radix === 16 || prefix || suffix) return parseInt(digits, 16);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
