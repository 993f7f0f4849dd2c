import type { Task } from '@/src/sysex/task';
import type { ChangedRange } from './editScript';
import { estimateSimilarity } from './messageSimilarity';
import { findUnmatchedRuns } from './unmatchedRuns';

interface HashedMessage {
  sha256: string;
  bytes: Uint8Array;
}

export type MessageDifference =
  | { type: 'added'; beforeIndex: null; afterIndex: number }
  | { type: 'removed'; beforeIndex: number; afterIndex: null }
  | { type: 'changed'; beforeIndex: number; afterIndex: number };

/** Shared by all unmatched messages, so that the lookahead shrinks as their count grows. */
const TOTAL_LOOKAHEAD = 200_000;
const MIN_LOOKAHEAD = 2;
const NEAR_COPY_SIMILARITY = 0.85;

/**
 * Decides whether the first messages of run belong together. Returns 0 when they do, a positive count of
 * added messages to skip, or a negative count of removed ones.
 */
function findSkipCount(
  before: readonly HashedMessage[],
  after: readonly HashedMessage[],
  run: ChangedRange,
  lookahead: number,
): number {
  const getSimilarity = (beforeDistance: number, afterDistance: number): number =>
    beforeDistance < run.beforeLength && afterDistance < run.afterLength
      ? estimateSimilarity(
          before[run.beforeOffset + beforeDistance].bytes,
          after[run.afterOffset + afterDistance].bytes,
        )
      : 0;
  const surplusCount = run.afterLength - run.beforeLength;
  const maxDistance = Math.min(lookahead, Math.max(run.beforeLength, run.afterLength) - 1);
  let bestSimilarity = getSimilarity(0, 0);
  if (bestSimilarity >= NEAR_COPY_SIMILARITY && surplusCount === 0) return 0;
  let bestSkipCount = bestSimilarity > 0 ? 0 : surplusCount > 0 ? 1 : -1;
  for (let distance = 1; distance <= maxDistance && bestSimilarity < 1; distance++) {
    for (const direction of [1, -1]) {
      const similarity = direction > 0 ? getSimilarity(0, distance) : getSimilarity(distance, 0);
      if (similarity <= bestSimilarity) continue;
      const isPlausible =
        distance <= direction * surplusCount || similarity >= NEAR_COPY_SIMILARITY || bestSimilarity === 0;
      // The candidate is not taken from the message that it would be paired with if nothing were skipped.
      if (isPlausible && similarity > getSimilarity(distance, distance)) {
        bestSimilarity = similarity;
        bestSkipCount = direction * distance;
      }
    }
  }
  return bestSkipCount;
}

/**
 * Lists the messages that were added, removed or changed, in order. Identical messages are matched first;
 * between those matches, similar messages are paired as changed. Time is O(n log n) in the message count.
 */
export async function alignMessages(
  before: readonly HashedMessage[],
  after: readonly HashedMessage[],
  task: Task,
): Promise<MessageDifference[]> {
  const keyByHash = new Map<string, number>();
  const toKey = ({ sha256 }: HashedMessage): number => {
    let key = keyByHash.get(sha256);
    if (key === undefined) keyByHash.set(sha256, (key = keyByHash.size));
    return key;
  };
  const totalCount = 2 * before.length;
  const beforeKeys = new Int32Array(before.map(toKey));
  await task.reportProgress(0, totalCount);
  const runs = await findUnmatchedRuns(beforeKeys, new Int32Array(after.map(toKey)), {
    reportProgress: (completedCount) => task.reportProgress(completedCount, totalCount),
  });

  const unmatchedCount = runs.reduce((count, run) => count + run.beforeLength + run.afterLength, 0);
  const lookahead = Math.max(MIN_LOOKAHEAD, Math.floor(TOTAL_LOOKAHEAD / unmatchedCount));
  const differences: MessageDifference[] = [];
  for (const run of runs) {
    while (run.beforeLength + run.afterLength > 0) {
      const skipCount =
        run.beforeLength === 0 || run.afterLength === 0
          ? run.afterLength - run.beforeLength
          : findSkipCount(before, after, run, lookahead);
      for (let count = 0; count < -skipCount; count++, run.beforeLength--) {
        differences.push({ type: 'removed', beforeIndex: run.beforeOffset++, afterIndex: null });
      }
      for (let count = 0; count < skipCount; count++, run.afterLength--) {
        differences.push({ type: 'added', beforeIndex: null, afterIndex: run.afterOffset++ });
      }
      if (skipCount === 0) {
        const beforeIndex = run.beforeOffset++;
        const afterIndex = run.afterOffset++;
        run.beforeLength--;
        run.afterLength--;
        if (before[beforeIndex].sha256 !== after[afterIndex].sha256) {
          differences.push({ type: 'changed', beforeIndex, afterIndex });
        }
      }
      const pause = task.reportProgress(before.length + run.beforeOffset, totalCount);
      if (pause) await pause;
    }
  }
  return differences;
}
