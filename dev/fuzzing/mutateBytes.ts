import { joinMessages } from '../fixtures/bytes';

const BOUNDARY_VALUES = [0x00, 0x0a, 0x20, 0x22, 0x30, 0x7f, 0x80, 0xf0, 0xf7, 0xf8, 0xff];
/** Headers and directories lie near the ends of a file, so half of all mutations go there. */
const EDGE_BYTE_COUNT = 96;

/** Returns a copy of bytes with one random change. */
export function mutateBytes(bytes: Uint8Array, getRandomInteger: (maxValue: number) => number): Uint8Array {
  const pickValue = <Value>(values: readonly Value[]): Value => values[getRandomInteger(values.length - 1)];
  const edgeDistance = getRandomInteger(Math.min(bytes.length, EDGE_BYTE_COUNT));
  const offset = getRandomInteger(1)
    ? getRandomInteger(bytes.length)
    : pickValue([edgeDistance, bytes.length - edgeDistance]);
  const length = 1 + getRandomInteger(pickValue([0, 3, 300]));
  const replaceRange = (removedCount: number, insertedBytes: Uint8Array = new Uint8Array(0)): Uint8Array =>
    joinMessages([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + removedCount)]);

  return pickValue<() => Uint8Array>([
    () => replaceRange(1, Uint8Array.of(bytes[offset] ^ (1 << getRandomInteger(7)))),
    () => replaceRange(length, new Uint8Array(length).fill(pickValue(BOUNDARY_VALUES))),
    () =>
      replaceRange(
        length,
        new Uint8Array(length).map(() => getRandomInteger(0xff)),
      ),
    () => replaceRange(0, Uint8Array.of(pickValue(BOUNDARY_VALUES))),
    () => replaceRange(0, bytes.subarray(getRandomInteger(bytes.length)).subarray(0, length)),
    () => replaceRange(length),
    () => replaceRange(bytes.length),
  ])();
}
