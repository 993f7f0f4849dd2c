import type { Task } from '@/src/sysex/task';
import { appendRange, findShortestEditScript, type ChangedRange } from './editScript';

type Anchor = readonly [beforeIndex: number, afterIndex: number];
/** Lets the task end its time slice between two passes over the keys. */
type ReportProgress = () => Promise<void> | void;

/** Each level of recursion is linear in the input, so this depth bounds the total time. */
const MAX_RECURSION_DEPTH = 4;
/** When no single key is unique, as in a log of parameter changes, a window of this many keys may be. */
const WINDOW_LENGTH = 16;
const NOT_UNIQUE = -1;

function indexUniqueKeys(keys: Int32Array): Map<number, number> {
  const indexByKey = new Map<number, number>();
  keys.forEach((key, index) => indexByKey.set(key, indexByKey.has(key) ? NOT_UNIQUE : index));
  return indexByKey;
}

/** Replaces each key by a hash of the window that ends at it. Older keys are shifted out of the hash. */
function hashWindows(keys: Int32Array): Int32Array {
  let hash = 0;
  return keys.map((key) => (hash = ((hash << (32 / WINDOW_LENGTH)) + Math.imul(key, 0x9e3779b1)) | 0));
}

function findLongestIncreasingChain(anchors: Anchor[]): Anchor[] {
  const tailIndexes: number[] = [];
  const predecessorIndexes = anchors.map(([, afterIndex], anchorIndex) => {
    let low = 0;
    let high = tailIndexes.length;
    if (high > 0 && anchors[tailIndexes[high - 1]][1] < afterIndex) low = high;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (anchors[tailIndexes[middle]][1] < afterIndex) low = middle + 1;
      else high = middle;
    }
    tailIndexes[low] = anchorIndex;
    return low > 0 ? tailIndexes[low - 1] : -1;
  });
  const chain: Anchor[] = [];
  for (let index = tailIndexes.pop() ?? -1; index >= 0; index = predecessorIndexes[index]) {
    chain.push(anchors[index]);
  }
  return chain.reverse();
}

/** Pairs the keys that occur exactly once on each side, and keeps the most pairs that are in order. */
async function findAnchors(
  before: Int32Array,
  after: Int32Array,
  reportProgress: ReportProgress,
): Promise<Anchor[]> {
  const afterIndexByKey = indexUniqueKeys(after);
  await reportProgress();
  const beforeIndexByKey = indexUniqueKeys(before);
  await reportProgress();
  const anchors: Anchor[] = [];
  beforeIndexByKey.forEach((beforeIndex, key) => {
    const afterIndex = afterIndexByKey.get(key) ?? NOT_UNIQUE;
    if (beforeIndex !== NOT_UNIQUE && afterIndex !== NOT_UNIQUE) anchors.push([beforeIndex, afterIndex]);
  });
  await reportProgress();
  return findLongestIncreasingChain(anchors);
}

function trimEqualEnds(before: Int32Array, after: Int32Array, region: ChangedRange): ChangedRange {
  let { beforeOffset, afterOffset } = region;
  let beforeEnd = beforeOffset + region.beforeLength;
  let afterEnd = afterOffset + region.afterLength;
  while (beforeOffset < beforeEnd && afterOffset < afterEnd && before[beforeOffset] === after[afterOffset]) {
    beforeOffset++;
    afterOffset++;
  }
  while (
    beforeOffset < beforeEnd &&
    afterOffset < afterEnd &&
    before[beforeEnd - 1] === after[afterEnd - 1]
  ) {
    beforeEnd--;
    afterEnd--;
  }
  return {
    beforeOffset,
    beforeLength: beforeEnd - beforeOffset,
    afterOffset,
    afterLength: afterEnd - afterOffset,
  };
}

/** Returns the runs of the longer sequence that the shorter lacks, or null unless it is a subsequence. */
function findSubsequenceGaps(before: Int32Array, after: Int32Array): ChangedRange[] | null {
  const [beforeLength, afterLength] = before.length > after.length ? [1, 0] : [0, 1];
  const gaps: ChangedRange[] = [];
  let beforeOffset = 0;
  let afterOffset = 0;
  for (let count = Math.max(before.length, after.length); count > 0; count--) {
    const isMatch = before[beforeOffset] === after[afterOffset];
    if (!isMatch) appendRange(gaps, { beforeOffset, beforeLength, afterOffset, afterLength });
    beforeOffset += isMatch ? 1 : beforeLength;
    afterOffset += isMatch ? 1 : afterLength;
  }
  return beforeOffset === before.length && afterOffset === after.length ? gaps : null;
}

/** Returns the regions between anchors, or null when there is no anchor. */
async function splitAtAnchors(
  before: Int32Array,
  after: Int32Array,
  reportProgress: ReportProgress,
): Promise<ChangedRange[] | null> {
  let anchors = await findAnchors(before, after, reportProgress);
  await reportProgress();
  if (anchors.length < Math.min(before.length, after.length) / WINDOW_LENGTH) {
    const windowAnchors = (await findAnchors(hashWindows(before), hashWindows(after), reportProgress)).filter(
      ([beforeIndex, afterIndex]) => before[beforeIndex] === after[afterIndex],
    );
    if (windowAnchors.length > anchors.length) anchors = windowAnchors;
  }
  if (anchors.length === 0) return null;
  anchors.push([before.length, after.length]);
  const regions: ChangedRange[] = [];
  let beforeOffset = 0;
  let afterOffset = 0;
  for (const [beforeIndex, afterIndex] of anchors) {
    const beforeLength = beforeIndex - beforeOffset;
    const afterLength = afterIndex - afterOffset;
    if (beforeLength + afterLength > 0)
      regions.push({ beforeOffset, beforeLength, afterOffset, afterLength });
    beforeOffset = beforeIndex + 1;
    afterOffset = afterIndex + 1;
  }
  return regions;
}

/**
 * Matches equal keys in order, and returns the runs that remain between the matches. The result is minimal
 * when the sequences are close or one contains the other; otherwise they are first split at unique keys.
 */
export async function findUnmatchedRuns(
  before: Int32Array,
  after: Int32Array,
  task: Task,
): Promise<ChangedRange[]> {
  const runs: ChangedRange[] = [];
  const wholeRegion = {
    beforeOffset: 0,
    beforeLength: before.length,
    afterOffset: 0,
    afterLength: after.length,
  };
  const stack = [{ region: wholeRegion, depth: 0 }];
  for (let item = stack.pop(); item; item = stack.pop()) {
    const region = trimEqualEnds(before, after, item.region);
    if (region.beforeLength + region.afterLength === 0) continue;
    if (region.beforeLength * region.afterLength <= 1 || item.depth === MAX_RECURSION_DEPTH) {
      runs.push(region);
      continue;
    }
    const beforeKeys = before.subarray(region.beforeOffset, region.beforeOffset + region.beforeLength);
    const afterKeys = after.subarray(region.afterOffset, region.afterOffset + region.afterLength);
    const toAbsoluteRange = (range: ChangedRange): ChangedRange => ({
      ...range,
      beforeOffset: range.beforeOffset + region.beforeOffset,
      afterOffset: range.afterOffset + region.afterOffset,
    });
    const editRanges =
      findShortestEditScript(beforeKeys, afterKeys, { allowSubstitution: false }) ??
      findSubsequenceGaps(beforeKeys, afterKeys);
    const reportProgress: ReportProgress = () => task.reportProgress(region.beforeOffset, before.length);
    await reportProgress();
    if (editRanges) {
      for (const range of editRanges) runs.push(toAbsoluteRange(range));
      continue;
    }
    const subregions = await splitAtAnchors(beforeKeys, afterKeys, reportProgress);
    if (!subregions) runs.push(region);
    for (const subregion of subregions?.reverse() ?? []) {
      stack.push({ region: toAbsoluteRange(subregion), depth: item.depth + 1 });
    }
  }
  return runs;
}
