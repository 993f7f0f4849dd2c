/** A run of elements that was replaced. beforeLength is 0 for an insertion, afterLength for a deletion. */
export interface ChangedRange {
  beforeOffset: number;
  beforeLength: number;
  afterOffset: number;
  afterLength: number;
}

const BASE_STEP_LIMIT = 50_000;
const STEP_LIMIT_PER_ELEMENT = 4;
const UNREACHED = -2;

/** Appends range to ranges, merging it with the last range when they touch. An empty range is ignored. */
export function appendRange(ranges: ChangedRange[], range: ChangedRange): void {
  if (range.beforeLength === 0 && range.afterLength === 0) return;
  const lastRange = ranges[ranges.length - 1];
  if (lastRange && lastRange.beforeOffset + lastRange.beforeLength === range.beforeOffset) {
    lastRange.beforeLength += range.beforeLength;
    lastRange.afterLength += range.afterLength;
  } else {
    ranges.push(range);
  }
}

/**
 * Finds a shortest edit script by furthest-reaching diagonals. A diagonal is afterOffset - beforeOffset.
 * Returns null when the search exceeds a step limit that is linear in the input size.
 */
export function findShortestEditScript(
  before: ArrayLike<number>,
  after: ArrayLike<number>,
  options: { allowSubstitution: boolean },
): ChangedRange[] | null {
  // frontiers[editCount][diagonal + editCount] is the largest beforeOffset that editCount edits reach.
  const frontiers: Int32Array[] = [];

  function findLastEdit(editCount: number, diagonal: number): ChangedRange | null {
    let bestEdit: ChangedRange | null = null;
    for (let shift = -1; shift <= 1; shift += options.allowSubstitution ? 1 : 2) {
      const beforeOffset = frontiers[editCount - 1][diagonal - shift + editCount - 1] ?? UNREACHED;
      const afterOffset = beforeOffset + diagonal - shift;
      const beforeLength = shift === 1 ? 0 : 1;
      const afterLength = shift === -1 ? 0 : 1;
      const beforeEnd = beforeOffset + beforeLength;
      if (beforeOffset < 0 || beforeEnd > before.length || afterOffset + afterLength > after.length) continue;
      if (!bestEdit || beforeEnd > bestEdit.beforeOffset + bestEdit.beforeLength) {
        bestEdit = { beforeOffset, beforeLength, afterOffset, afterLength };
      }
    }
    return bestEdit;
  }

  function traceEdits(): ChangedRange[] {
    const edits: ChangedRange[] = [];
    let diagonal = after.length - before.length;
    for (let editCount = frontiers.length - 1; editCount > 0; editCount--) {
      const edit = findLastEdit(editCount, diagonal)!;
      edits.push(edit);
      diagonal = edit.afterOffset - edit.beforeOffset;
    }
    const ranges: ChangedRange[] = [];
    for (const edit of edits.reverse()) appendRange(ranges, edit);
    return ranges;
  }

  let remainingStepCount = BASE_STEP_LIMIT + STEP_LIMIT_PER_ELEMENT * (before.length + after.length);
  for (let editCount = 0; ; editCount++) {
    const frontier = new Int32Array(2 * editCount + 1).fill(UNREACHED);
    frontiers.push(frontier);
    for (let diagonal = -editCount; diagonal <= editCount; diagonal++) {
      if (--remainingStepCount < 0) return null;
      let offset = 0;
      if (editCount > 0) {
        const edit = findLastEdit(editCount, diagonal);
        if (!edit) continue;
        offset = edit.beforeOffset + edit.beforeLength;
      }
      while (offset < before.length && before[offset] === after[offset + diagonal]) {
        offset++;
        remainingStepCount--;
      }
      frontier[diagonal + editCount] = offset;
      if (offset === before.length && offset + diagonal === after.length) return traceEdits();
    }
  }
}
