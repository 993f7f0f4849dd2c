export function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  const byteCount = first.length;
  if (byteCount !== second.length) return false;
  for (let offset = 0; offset < byteCount; offset++) {
    if (first[offset] !== second[offset]) return false;
  }
  return true;
}
