import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetOptions<T> {
  title: string;
  /**
   * `form` (the default) pads and scrolls its content. `input` is a form with a text field.
   * `list` is tall, and its content fills and scrolls it. `dialog` is a centred confirmation in a browser.
   */
  layout?: 'form' | 'input' | 'list' | 'dialog';
  /** Returns the content. It must not call hooks itself: return a component that does. */
  renderContent(close: (result?: T) => void): ReactNode;
}

export interface OpenSheet extends SheetOptions<unknown> {
  id: string;
  /** While true, closing the sheet without a result asks first. */
  hasUnsavedInput: boolean;
  resolve(result: unknown): void;
}

export const useSheetStore = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

let sheetCount = 0;

/** Adds a sheet to the store. The promise resolves to the result passed to removeSheet. */
export function addSheet<T>(options: SheetOptions<T>): { id: string; result: Promise<T | undefined> } {
  const id = String(++sheetCount);
  const result = new Promise<unknown>((resolve) => {
    const sheet: OpenSheet = { ...options, id, hasUnsavedInput: false, resolve };
    useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
  return { id, result: result as Promise<T | undefined> };
}

export function removeSheet(id: string, result?: unknown): void {
  const { sheets } = useSheetStore.getState();
  useSheetStore.setState({ sheets: sheets.filter((sheet) => sheet.id !== id) });
  sheets.find((sheet) => sheet.id === id)?.resolve(result);
}

/** Records whether closing the topmost sheet would discard input. Its layout must be `input` or `list`. */
export function setSheetHasUnsavedInput(hasUnsavedInput: boolean): void {
  const { sheets } = useSheetStore.getState();
  const topSheet = sheets.at(-1);
  if (!topSheet || topSheet.hasUnsavedInput === hasUnsavedInput) return;
  useSheetStore.setState({ sheets: [...sheets.slice(0, -1), { ...topSheet, hasUnsavedInput }] });
}
