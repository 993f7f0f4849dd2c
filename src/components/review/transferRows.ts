/** An item of at most this many steps lists them without being expanded. */
const MAX_INLINE_STEP_COUNT = 3;

interface GroupedItem {
  destinationId: string | null;
  steps: readonly unknown[];
}

/** One row of a plan or a receipt. Consecutive items for one destination share a card. */
export interface TransferRow {
  type: 'destination' | 'item' | 'toggle' | 'step' | 'pacing';
  itemIndex: number;
  /** Index in the whole transfer of the row's step, or of its item's first step. */
  stepIndex: number;
  /** Index in the item's steps. */
  indexInItem: number;
}

export function listTransferRows(
  items: readonly GroupedItem[],
  expandedIndexes: readonly number[],
): TransferRow[] {
  const rows: TransferRow[] = [];
  let firstStepIndex = 0;
  items.forEach(({ destinationId, steps }, itemIndex) => {
    const addRow = (type: TransferRow['type'], indexInItem = 0): void => {
      rows.push({ type, itemIndex, indexInItem, stepIndex: firstStepIndex + indexInItem });
    };
    const isCollapsible = steps.length > MAX_INLINE_STEP_COUNT;
    if (items[itemIndex - 1]?.destinationId !== destinationId) addRow('destination');
    addRow('item');
    if (isCollapsible) addRow('toggle');
    if (isCollapsible ? expandedIndexes.includes(itemIndex) : steps.length > 1) {
      steps.forEach((_, indexInItem) => addRow('step', indexInItem));
    }
    if (items[itemIndex + 1]?.destinationId !== destinationId) addRow('pacing');
    firstStepIndex += steps.length;
  });
  return rows;
}
