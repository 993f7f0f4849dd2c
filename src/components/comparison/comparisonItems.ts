import type { ComparedRange, MessageChange } from '@/src/workspace/comparison/compareMessages';
import { groupRangesByPatch, hasPatches, type RangeGroup } from '@/src/workspace/comparison/rangeGroups';

/** A patch with more ranges starts collapsed, because a replaced patch has dozens. */
const MAX_INLINE_RANGE_COUNT = 3;

export type ComparisonItem =
  | { type: 'message'; change: MessageChange }
  /** isExpanded is undefined for a group that cannot be collapsed. */
  | { type: 'patch'; group: RangeGroup; isExpanded: boolean | undefined }
  | { type: 'range'; change: MessageChange; range: ComparedRange };

/**
 * Flattens changes for a virtualised list, since one message can have thousands of ranges. expandedRanges
 * holds the first range of each expanded group.
 */
export function listComparisonItems(
  changes: readonly MessageChange[],
  expandedRanges: ReadonlySet<ComparedRange>,
): ComparisonItem[] {
  const items: ComparisonItem[] = [];
  for (const change of changes) {
    items.push({ type: 'message', change });
    for (const group of groupRangesByPatch(change.ranges)) {
      const isCollapsible = hasPatches(group) && group.ranges.length > MAX_INLINE_RANGE_COUNT;
      const isExpanded = isCollapsible ? expandedRanges.has(group.ranges[0]) : undefined;
      if (hasPatches(group)) items.push({ type: 'patch', group, isExpanded });
      if (isExpanded !== false)
        for (const range of group.ranges) items.push({ type: 'range', change, range });
    }
  }
  return items;
}
