const POLYNOMIAL = 0xedb88320;

let cachedTable: Int32Array | null = null;

/** Builds four 256-entry tables, so that one iteration consumes four bytes (slicing-by-4). */
function createTable(): Int32Array {
  const table = new Int32Array(1024);
  for (let index = 0; index < 256; index++) {
    let value = index;
    for (let bit = 0; bit < 8; bit++) value = value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1;
    table[index] = value;
  }
  for (let index = 256; index < 1024; index++) {
    const previousValue = table[index - 256];
    table[index] = table[previousValue & 0xff] ^ (previousValue >>> 8);
  }
  return table;
}

/** Continues the CRC-32 previousCrc over bytes. fflate neither verifies this checksum nor exports it. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  const table = (cachedTable ??= createTable());
  const byteCount = bytes.length;
  let crc = ~previousCrc;
  let offset = 0;
  for (; offset + 4 <= byteCount; offset += 4) {
    crc ^= bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16) | (bytes[offset + 3] << 24);
    crc =
      table[768 + (crc & 0xff)] ^
      table[512 + ((crc >>> 8) & 0xff)] ^
      table[256 + ((crc >>> 16) & 0xff)] ^
      table[crc >>> 24];
  }
  for (; offset < byteCount; offset++) crc = table[(crc ^ bytes[offset]) & 0xff] ^ (crc >>> 8);
  return ~crc >>> 0;
}
