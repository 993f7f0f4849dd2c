import type { AffectedPatches, ComparedRange } from './compareMessages';

/** Consecutive ranges. The patch lists are empty for bytes outside every patch, such as a checksum. */
export interface RangeGroup extends AffectedPatches {
  ranges: ComparedRange[];
}

export function hasPatches({ beforePatches, afterPatches }: AffectedPatches): boolean {
  return beforePatches.length + afterPatches.length > 0;
}

/** Groups the ranges of one message by patch. A range that crosses into further patches starts their group. */
export function groupRangesByPatch(ranges: readonly ComparedRange[]): RangeGroup[] {
  const groups: RangeGroup[] = [];
  ranges.forEach((range, index) => {
    const previousRange: ComparedRange | undefined = ranges[index - 1];
    const newPatches = {
      beforePatches: range.beforePatches.filter((patch) => !previousRange?.beforePatches.includes(patch)),
      afterPatches: range.afterPatches.filter((patch) => !previousRange?.afterPatches.includes(patch)),
    };
    if (previousRange && !hasPatches(newPatches) && hasPatches(range) === hasPatches(previousRange)) {
      groups[groups.length - 1].ranges.push(range);
    } else {
      groups.push({ ...newPatches, ranges: [range] });
    }
  });
  return groups;
}
