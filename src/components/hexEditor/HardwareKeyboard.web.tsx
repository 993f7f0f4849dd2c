import { useLayoutEffect } from 'react';
import { getKeyAction, type HardwareKeyboardProps } from './keyBindings';
import { openGoToSheet } from './openGoToSheet';
import { openPasteBytesSheet } from './openPasteBytesSheet';

/** Handles the window's key and paste events while it is mounted. */
export function HardwareKeyboard({ columnCount, byteCount, dispatch }: HardwareKeyboardProps): null {
  // A passive effect runs after the grid is painted, and would lose a key that is pressed in between.
  useLayoutEffect(() => {
    function handleShortcut({ key, shiftKey }: KeyboardEvent): boolean {
      const letter = key.toLowerCase();
      if (letter === 'z') dispatch({ type: shiftKey ? 'redo' : 'undo' });
      else if (letter === 'y') dispatch({ type: 'redo' });
      else if (letter === 'g') void openGoToSheet(byteCount, dispatch);
      else return false;
      return true;
    }

    function handlePlainKey({ key }: KeyboardEvent): boolean {
      const action = getKeyAction(key, columnCount);
      if (action) dispatch(action);
      // A space typed between bytes would otherwise press the key or the cell that was last clicked.
      if (action?.type === 'type-digit') (document.activeElement as HTMLElement | null)?.blur();
      return action !== null || (key === ' ' && document.activeElement === document.body);
    }

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.altKey) return;
      if (event.ctrlKey || event.metaKey ? handleShortcut(event) : handlePlainKey(event))
        event.preventDefault();
    }

    function handlePaste(event: ClipboardEvent): void {
      event.preventDefault();
      void openPasteBytesSheet(event.clipboardData?.getData('text/plain') ?? '', dispatch);
    }

    window.addEventListener('keydown', handleKeyDown);
    window.addEventListener('paste', handlePaste);
    return () => {
      window.removeEventListener('keydown', handleKeyDown);
      window.removeEventListener('paste', handlePaste);
    };
  }, [columnCount, byteCount, dispatch]);
  return null;
}
