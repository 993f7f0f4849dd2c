import type { ComparedRange, MessageChange } from '@/src/workspace/comparison/compareMessages';

export type ComparisonItem =
  | { type: 'message'; change: MessageChange }
  | {
      type: 'range';
      change: MessageChange;
      range: ComparedRange;
      previousRange: ComparedRange | null;
      isLast: boolean;
    };

/** Flattens changes for a virtualised list, since one message can have thousands of ranges. */
export function listComparisonItems(changes: readonly MessageChange[]): ComparisonItem[] {
  const items: ComparisonItem[] = [];
  for (const change of changes) {
    items.push({ type: 'message', change });
    change.ranges.forEach((range, index, ranges) =>
      items.push({
        type: 'range',
        change,
        range,
        previousRange: ranges[index - 1] ?? null,
        isLast: index === ranges.length - 1,
      }),
    );
  }
  return items;
}
