import type { FieldInfo } from '@/src/sysex/descriptors/descriptor';

/** One parameter and its position in the packed record. Without `bitCount` it fills its byte. */
type ParameterRow = readonly [
  name: string,
  maxValue: number,
  packedOffset: number,
  lowBit?: number,
  bitCount?: number,
];

/** Converts between the edit-buffer form of a patch, one byte per parameter, and its bit-packed bank form. */
interface ParameterTable {
  /** Count of parameters. */
  length: number;
  /** Unpacks the first `count` parameters. Unused bits are dropped; values are not clamped. */
  unpack(packed: Uint8Array, count?: number): Uint8Array;
  /** Packs into `packedLength` bytes. A value loses only the bits that its field cannot hold. */
  pack(values: Uint8Array, packedLength: number): Uint8Array;
  getField(parameterIndex: number): FieldInfo | null;
  getPackedField(packedOffset: number): FieldInfo | null;
}

/** `rows` are in the order of the unpacked form. */
export function createParameterTable(rows: readonly ParameterRow[]): ParameterTable {
  const offsets = rows.map(([, , packedOffset]) => packedOffset);
  const shifts = rows.map(([, , , lowBit = 0]) => lowBit);
  const masks = rows.map(([, , , , bitCount = 7]) => (1 << bitCount) - 1);
  const describeRow = ([name, maxValue]: ParameterRow): FieldInfo => ({ name, range: [0, maxValue] });
  return {
    length: rows.length,
    unpack(packed, count = rows.length) {
      const values = new Uint8Array(count);
      for (let index = 0; index < count; index++) {
        values[index] = (packed[offsets[index]] >> shifts[index]) & masks[index];
      }
      return values;
    },
    pack(values, packedLength) {
      const packed = new Uint8Array(packedLength);
      offsets.forEach((offset, index) => (packed[offset] |= (values[index] & masks[index]) << shifts[index]));
      return packed;
    },
    getField: (parameterIndex) => (rows[parameterIndex] ? describeRow(rows[parameterIndex]) : null),
    getPackedField(packedOffset) {
      const matches = rows.filter((_, index) => offsets[index] === packedOffset);
      if (matches.length > 1) return { name: matches.map(([name]) => name).join(', ') };
      return matches.length === 1 ? describeRow(matches[0]) : null;
    },
  };
}

/** Lists `count` whole-byte parameters named "`name` 1", "`name` 2" and so on. */
export function listNumberedRows(
  name: string,
  count: number,
  maxValue: number,
  packedOffset: number,
): ParameterRow[] {
  return Array.from({ length: count }, (_, index) => [
    `${name} ${index + 1}`,
    maxValue,
    packedOffset + index,
  ]);
}

/** Repeats `rows` once per prefix, `packedStride` bytes apart. */
export function repeatRows(
  prefixes: readonly string[],
  packedStride: number,
  rows: readonly ParameterRow[],
): ParameterRow[] {
  return prefixes.flatMap((prefix, index) =>
    rows.map(([name, maxValue, packedOffset, lowBit, bitCount]): ParameterRow => {
      return [`${prefix} ${name}`, maxValue, packedOffset + index * packedStride, lowBit, bitCount];
    }),
  );
}
