/** A transfer of at most this many steps lists all of them. A longer one collapses each item to one row. */
const MAX_INLINE_STEP_COUNT = 4;

interface GroupedItem {
  destinationId: string | null;
  steps: readonly unknown[];
}

/** One row of a plan or a receipt. Consecutive items for one destination share a card. */
export interface TransferRow {
  /** `summary` is the row of an item whose steps can be expanded. An `item` row also shows an only step. */
  type: 'destination' | 'item' | 'summary' | 'step' | 'pacing';
  itemIndex: number;
  /** Index in the whole transfer of the row's step, or of its item's first step. */
  stepIndex: number;
  /** Index in the item's steps. */
  indexInItem: number;
}

export function listTransferRows(
  items: readonly GroupedItem[],
  expandedIndexes: ReadonlySet<number>,
): TransferRow[] {
  const isLong = items.reduce((sum, item) => sum + item.steps.length, 0) > MAX_INLINE_STEP_COUNT;
  const rows: TransferRow[] = [];
  let firstStepIndex = 0;
  items.forEach(({ destinationId, steps }, itemIndex) => {
    const addRow = (type: TransferRow['type'], indexInItem = 0): void => {
      rows.push({ type, itemIndex, indexInItem, stepIndex: firstStepIndex + indexInItem });
    };
    if (items[itemIndex - 1]?.destinationId !== destinationId) addRow('destination');
    addRow(isLong && steps.length > 1 ? 'summary' : 'item');
    if (steps.length > 1 && (!isLong || expandedIndexes.has(itemIndex))) {
      steps.forEach((_, indexInItem) => addRow('step', indexInItem));
    }
    if (items[itemIndex + 1]?.destinationId !== destinationId) addRow('pacing');
    firstStepIndex += steps.length;
  });
  return rows;
}
