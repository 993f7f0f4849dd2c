import { alignMessages, type MessageDifference } from '@/src/sysex/diff/alignMessages';
import { countChangedBytes, findChangedRanges } from '@/src/sysex/diff/changedRanges';
import type { ChangedRange } from '@/src/sysex/diff/editScript';
import { createSubtask, type Task } from '@/src/sysex/task';
import { ComparedSide, type ComparedMessage, type ComparedPatch, type StoredMessage } from './ComparedSide';

export interface AffectedPatches {
  beforePatches: ComparedPatch[];
  afterPatches: ComparedPatch[];
}

export interface ComparedRange extends ChangedRange, AffectedPatches {
  /** The fields at the ends of the range, where the format is known. */
  field: string | null;
}

export interface MessageChange extends AffectedPatches {
  type: MessageDifference['type'];
  /** Null for an added message. */
  before: ComparedMessage | null;
  /** Null for a removed message. */
  after: ComparedMessage | null;
  /** Empty unless type is `changed`. */
  ranges: ComparedRange[];
}

export interface ComparisonSummary {
  addedCount: number;
  removedCount: number;
  changedCount: number;
  unchangedCount: number;
  rangeCount: number;
  changedByteCount: number;
}

export interface Comparison {
  summary: ComparisonSummary;
  changes: MessageChange[];
}

/** Lists what turns beforeMessages into afterMessages, with the patches that each change belongs to. */
export async function compareMessages(
  beforeMessages: readonly StoredMessage[],
  afterMessages: readonly StoredMessage[],
  task: Task,
): Promise<Comparison> {
  const differences = await alignMessages(beforeMessages, afterMessages, createSubtask(task, 0, 0.2));
  const beforeSide = await ComparedSide.create(beforeMessages, createSubtask(task, 0.2, 0.35));
  const afterSide = await ComparedSide.create(afterMessages, createSubtask(task, 0.35, 0.5));
  const rangeTask = createSubtask(task, 0.5, 1);

  const summary = {
    addedCount: 0,
    removedCount: 0,
    changedCount: 0,
    unchangedCount: 0,
    rangeCount: 0,
    changedByteCount: 0,
  };
  const changes: MessageChange[] = [];
  for (const { type, beforeIndex, afterIndex } of differences) {
    const before = beforeIndex === null ? null : beforeSide.describeMessage(beforeIndex);
    const after = afterIndex === null ? null : afterSide.describeMessage(afterIndex);
    const change: MessageChange = { type, before, after, ranges: [], beforePatches: [], afterPatches: [] };
    if (before && after) {
      for (const range of findChangedRanges(before.bytes, after.bytes)) {
        change.ranges.push({
          ...range,
          beforePatches: beforeSide.listPatches(before.index, range.beforeOffset, range.beforeLength),
          afterPatches: afterSide.listPatches(after.index, range.afterOffset, range.afterLength),
          field:
            range.afterLength > 0
              ? afterSide.getFieldName(after.index, range.afterOffset, range.afterLength)
              : beforeSide.getFieldName(before.index, range.beforeOffset, range.beforeLength),
        });
        const pause = rangeTask.reportProgress(changes.length, differences.length);
        if (pause) await pause;
      }
      change.beforePatches = [...new Set(change.ranges.flatMap((range) => range.beforePatches))];
      change.afterPatches = [...new Set(change.ranges.flatMap((range) => range.afterPatches))];
    } else if (before) {
      change.beforePatches = beforeSide.listPatches(before.index);
    } else if (after) {
      change.afterPatches = afterSide.listPatches(after.index);
    }
    changes.push(change);
    summary[`${type}Count`]++;
    summary.rangeCount += change.ranges.length;
    summary.changedByteCount += countChangedBytes(change.ranges);
    const pause = rangeTask.reportProgress(changes.length, differences.length);
    if (pause) await pause;
  }
  summary.unchangedCount = beforeMessages.length - summary.removedCount - summary.changedCount;
  return { summary, changes };
}
