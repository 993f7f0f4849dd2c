import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const CELL_SELECTOR = '[data-list-index]';

function IndexedCell({ index, ...viewProps }: ViewProps & { index: number }): ReactElement {
  return <View {...viewProps} {...{ dataSet: { listIndex: index } }} />;
}

/** Puts the cells of one list in index order. The focused cell is not moved, since that would blur it. */
function sortCells(list: Element): void {
  const cells = Array.from(list.querySelectorAll<HTMLElement>(`:scope > ${CELL_SELECTOR}`));
  cells.sort((left, right) => Number(left.dataset.listIndex) - Number(right.dataset.listIndex));
  const anchorIndex = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[anchorIndex].before(...cells.slice(0, anchorIndex));
  cells[anchorIndex].after(...cells.slice(anchorIndex + 1));
}

// The Tab key follows document order, and FlashList repositions recycled cells without reordering them.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    const lists = new Set(Array.from(document.querySelectorAll(CELL_SELECTOR), (cell) => cell.parentElement));
    for (const list of lists) if (list) sortCells(list);
  },
  { capture: true },
);

export const LIST_FOCUS_ORDER_PROPS: Pick<FlashListProps<unknown>, 'CellRendererComponent'> = {
  CellRendererComponent: IndexedCell,
};
