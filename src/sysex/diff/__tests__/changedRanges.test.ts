import * as fc from 'fast-check';
import { countChangedBytes, findChangedRanges } from '../changedRanges';

const createBytes = (length) => Uint8Array.from({ length }, (_, index) => (index * 37 + (index >> 7)) & 0x7f);
const createRange = (beforeOffset, beforeLength, afterOffset, afterLength) => ({
  beforeOffset,
  beforeLength,
  afterOffset,
  afterLength,
});

describe('findChangedRanges', () => {
  it('finds no range in equal messages', () => {
    expect(findChangedRanges(createBytes(163), createBytes(163))).toEqual([]);
  });

  it('reports three adjacent bytes as one range, and a distant byte as another', () => {
    const after = createBytes(163);
    for (const offset of [20, 21, 22, 161]) after[offset] ^= 1;
    expect(findChangedRanges(createBytes(163), after)).toEqual([
      createRange(20, 3, 20, 3),
      createRange(161, 1, 161, 1),
    ]);
  });

  it('separates a corrected byte count from an inserted checksum', () => {
    const after = createBytes(4104);
    const before = after.filter((_, offset) => offset !== 4102);
    before[4] ^= 0x30;
    expect(findChangedRanges(before, after)).toEqual([
      createRange(4, 1, 4, 1),
      createRange(4102, 0, 4102, 1),
    ]);
  });

  it('locates each of several dropped bytes', () => {
    const before = createBytes(4104);
    const after = before.filter((_, offset) => ![255, 1000, 3000].includes(offset));
    expect(findChangedRanges(before, after)).toEqual([
      createRange(255, 1, 255, 0),
      createRange(1000, 1, 999, 0),
      createRange(3000, 1, 2998, 0),
    ]);
  });

  it('separates a changed byte from a long truncation', () => {
    const before = createBytes(307_200);
    const after = before.slice(0, 100_000);
    after[2] ^= 1;
    expect(findChangedRanges(before, after)).toEqual([
      createRange(2, 1, 2, 1),
      createRange(100_000, 207_200, 100_000, 0),
    ]);
  });

  it('returns separated ranges that turn before into after', () => {
    const bytes = fc.uint8Array({ max: 3, maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(bytes, bytes, (before, after) => {
        const ranges = findChangedRanges(before, after);
        const rebuilt = [];
        let offset = 0;
        ranges.forEach((range, index) => {
          if (index > 0) expect(range.beforeOffset).toBeGreaterThan(offset);
          rebuilt.push(...before.subarray(offset, range.beforeOffset));
          expect(range.afterOffset).toBe(rebuilt.length);
          rebuilt.push(...after.subarray(range.afterOffset, range.afterOffset + range.afterLength));
          offset = range.beforeOffset + range.beforeLength;
        });
        expect([...rebuilt, ...before.subarray(offset)]).toEqual([...after]);
        expect(countChangedBytes(ranges)).toBeLessThanOrEqual(Math.max(before.length, after.length));
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});
