import type { FlashListProps } from '@shopify/flash-list';

/** Phones order focus by position on screen, so recycled rows need no correction. */
export const LIST_FOCUS_ORDER_PROPS: Pick<FlashListProps<unknown>, 'CellRendererComponent'> = {};
