import { appendRange, findShortestEditScript, type ChangedRange } from './editScript';

function appendSubstitutions(
  ranges: ChangedRange[],
  before: Uint8Array,
  after: Uint8Array,
  span: { beforeOffset: number; afterOffset: number; length: number },
): void {
  const shift = span.afterOffset - span.beforeOffset;
  const endOffset = span.beforeOffset + span.length;
  for (let offset = span.beforeOffset; offset < endOffset; offset++) {
    if (before[offset] === after[offset + shift]) continue;
    const beforeOffset = offset;
    while (offset < endOffset && before[offset] !== after[offset + shift]) offset++;
    const length = offset - beforeOffset;
    appendRange(ranges, {
      beforeOffset,
      beforeLength: length,
      afterOffset: beforeOffset + shift,
      afterLength: length,
    });
  }
}

/** Returns the last offset at which one gap in `shorter` leaves the fewest bytes that differ from `longer`. */
function findBestGapOffset(shorter: Uint8Array, longer: Uint8Array): number {
  const gapLength = longer.length - shorter.length;
  let relativeCost = 0;
  let bestCost = 0;
  let bestOffset = 0;
  for (let offset = 0; offset < shorter.length; offset++) {
    if (shorter[offset] !== longer[offset]) relativeCost++;
    if (shorter[offset] !== longer[offset + gapLength]) relativeCost--;
    if (relativeCost <= bestCost) {
      bestCost = relativeCost;
      bestOffset = offset + 1;
    }
  }
  return bestOffset;
}

function findSingleGapRanges(before: Uint8Array, after: Uint8Array): ChangedRange[] {
  const commonLength = Math.min(before.length, after.length);
  const gapOffset =
    before.length < after.length ? findBestGapOffset(before, after) : findBestGapOffset(after, before);
  const beforeLength = before.length - commonLength;
  const afterLength = after.length - commonLength;
  const ranges: ChangedRange[] = [];
  appendSubstitutions(ranges, before, after, { beforeOffset: 0, afterOffset: 0, length: gapOffset });
  appendRange(ranges, { beforeOffset: gapOffset, beforeLength, afterOffset: gapOffset, afterLength });
  appendSubstitutions(ranges, before, after, {
    beforeOffset: gapOffset + beforeLength,
    afterOffset: gapOffset + afterLength,
    length: commonLength - gapOffset,
  });
  return ranges;
}

/** Counts replaced, inserted and deleted bytes. */
export function countChangedBytes(ranges: readonly ChangedRange[]): number {
  return ranges.reduce((count, range) => count + Math.max(range.beforeLength, range.afterLength), 0);
}

/**
 * Lists the byte ranges that differ, in ascending order. Messages of equal length are compared offset by
 * offset, because SysEx layouts are positional. Otherwise inserted and deleted bytes are located, so that
 * the bytes which they shift do not count as changed. Runs in linear time.
 */
export function findChangedRanges(before: Uint8Array, after: Uint8Array): ChangedRange[] {
  if (before.length === after.length) {
    const ranges: ChangedRange[] = [];
    appendSubstitutions(ranges, before, after, { beforeOffset: 0, afterOffset: 0, length: before.length });
    return ranges;
  }
  const singleGapRanges = findSingleGapRanges(before, after);
  if (countChangedBytes(singleGapRanges) === Math.abs(before.length - after.length)) return singleGapRanges;
  const editRanges = findShortestEditScript(before, after, { allowSubstitution: true });
  // A shortest script splits one gap at coincidental matches, so each range adds to the cost.
  const computeCost = (ranges: ChangedRange[]): number => countChangedBytes(ranges) + ranges.length;
  return editRanges && computeCost(editRanges) < computeCost(singleGapRanges) ? editRanges : singleGapRanges;
}
