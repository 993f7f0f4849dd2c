import type { Dispatch } from 'react';
import type { EditorAction } from '@/src/sysex/editor/editorState';

export interface HardwareKeyboardProps {
  columnCount: number;
  byteCount: number;
  dispatch: Dispatch<EditorAction>;
}

const PAGE_ROW_COUNT = 16;

/** Returns the action of a key without modifiers. `key` is a character or a KeyboardEvent key name. */
export function getKeyAction(key: string, columnCount: number): EditorAction | null {
  if (/^[0-9a-f]$/i.test(key)) return { type: 'type-digit', digit: parseInt(key, 16) };
  const actions = new Map<string, EditorAction>([
    ['ArrowLeft', { type: 'move-by', byteCount: -1 }],
    ['ArrowRight', { type: 'move-by', byteCount: 1 }],
    ['ArrowUp', { type: 'move-by', byteCount: -columnCount }],
    ['ArrowDown', { type: 'move-by', byteCount: columnCount }],
    ['PageUp', { type: 'move-by', byteCount: -columnCount * PAGE_ROW_COUNT }],
    ['PageDown', { type: 'move-by', byteCount: columnCount * PAGE_ROW_COUNT }],
    ['Home', { type: 'move-to', byteOffset: 0 }],
    ['End', { type: 'move-to', byteOffset: Infinity }],
    ['Insert', { type: 'insert-bytes', bytes: Uint8Array.of(0) }],
    ['i', { type: 'insert-bytes', bytes: Uint8Array.of(0) }],
    ['Delete', { type: 'delete-byte' }],
    ['Backspace', { type: 'delete-previous-byte' }],
  ]);
  return actions.get(key) ?? null;
}
