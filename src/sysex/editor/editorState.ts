import { concatenateBytes } from '../bytes';

/** One undoable replacement of a byte range. */
interface Splice {
  messageIndex: number;
  byteOffset: number;
  removedBytes: Uint8Array;
  insertedBytes: Uint8Array;
}

/** An immutable stack, so that an edit costs the same after any number of edits. */
type History = { splice: Splice; previous: History } | null;

export interface EditorState {
  /** An edit replaces the message's array and never changes one. */
  messages: readonly Uint8Array[];
  messageIndex: number;
  /** Equal to the message length at the append position. */
  cursorOffset: number;
  /** Whether the next digit is the second one of the byte under the cursor. */
  isLowNibble: boolean;
  undoHistory: History;
  redoHistory: History;
}

export type EditorAction =
  | { type: 'select-message'; messageIndex: number }
  | { type: 'move-to'; byteOffset: number }
  | { type: 'move-by'; byteCount: number }
  | { type: 'type-digit'; digit: number }
  | { type: 'insert-bytes'; bytes: Uint8Array }
  | { type: 'overwrite-bytes'; bytes: Uint8Array; byteOffset?: number }
  | { type: 'delete-byte' | 'delete-previous-byte' | 'undo' | 'redo' };

function clampIndex(index: number, maxIndex: number): number {
  return Math.max(0, Math.min(maxIndex, Math.trunc(index) || 0));
}

function moveCursor(
  state: EditorState,
  byteOffset: number,
  requestedIndex = state.messageIndex,
): EditorState {
  const messageIndex = clampIndex(requestedIndex, state.messages.length - 1);
  const cursorOffset = clampIndex(byteOffset, state.messages[messageIndex].length);
  return { ...state, messageIndex, cursorOffset, isLowNibble: false };
}

function applySplice(state: EditorState, splice: Splice): EditorState {
  const { messageIndex, byteOffset, removedBytes, insertedBytes } = splice;
  const messages = [...state.messages];
  const bytes = messages[messageIndex];
  messages[messageIndex] = concatenateBytes([
    bytes.subarray(0, byteOffset),
    insertedBytes,
    bytes.subarray(byteOffset + removedBytes.length),
  ]);
  return moveCursor({ ...state, messages }, byteOffset, messageIndex);
}

function replaceBytes(
  state: EditorState,
  byteOffset: number,
  byteCount: number,
  insertedBytes: Uint8Array,
): EditorState {
  const { messages, messageIndex, undoHistory } = state;
  const removedBytes = messages[messageIndex].slice(byteOffset, byteOffset + byteCount);
  if (removedBytes.length + insertedBytes.length === 0) return state;
  const splice = { messageIndex, byteOffset, removedBytes, insertedBytes };
  return { ...applySplice(state, splice), undoHistory: { splice, previous: undoHistory }, redoHistory: null };
}

function undoEdit(state: EditorState): EditorState {
  if (!state.undoHistory) return state;
  const { splice, previous } = state.undoHistory;
  return {
    ...applySplice(state, {
      ...splice,
      removedBytes: splice.insertedBytes,
      insertedBytes: splice.removedBytes,
    }),
    undoHistory: previous,
    redoHistory: { splice, previous: state.redoHistory },
  };
}

function redoEdit(state: EditorState): EditorState {
  if (!state.redoHistory) return state;
  const { splice, previous } = state.redoHistory;
  return {
    ...applySplice(state, splice),
    undoHistory: { splice, previous: state.undoHistory },
    redoHistory: previous,
  };
}

/** The two digits of a byte form one undo step. */
function typeDigit(state: EditorState, digit: number): EditorState {
  const { cursorOffset } = state;
  const byte = state.messages[state.messageIndex][cursorOffset] ?? 0;
  if (!state.isLowNibble) {
    return {
      ...replaceBytes(state, cursorOffset, 1, Uint8Array.of((digit << 4) | (byte & 0x0f))),
      isLowNibble: true,
    };
  }
  const nextState = replaceBytes(undoEdit(state), cursorOffset, 1, Uint8Array.of((byte & 0xf0) | digit));
  return moveCursor(nextState, cursorOffset + 1);
}

/** messages must not be empty. An index or offset out of range is clamped. */
export function createEditorState(
  messages: readonly Uint8Array[],
  messageIndex = 0,
  byteOffset = 0,
): EditorState {
  const state = {
    messages,
    messageIndex,
    cursorOffset: 0,
    isLowNibble: false,
    undoHistory: null,
    redoHistory: null,
  };
  return moveCursor(state, byteOffset);
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { cursorOffset } = state;
  switch (action.type) {
    case 'select-message':
      return moveCursor(state, 0, action.messageIndex);
    case 'move-to':
      return moveCursor(state, action.byteOffset);
    case 'move-by':
      return moveCursor(state, cursorOffset + action.byteCount);
    case 'type-digit':
      return typeDigit(state, action.digit);
    case 'insert-bytes':
      return replaceBytes(state, cursorOffset, 0, action.bytes);
    case 'overwrite-bytes':
      return replaceBytes(state, action.byteOffset ?? cursorOffset, action.bytes.length, action.bytes);
    case 'delete-byte':
      return replaceBytes(state, cursorOffset, 1, new Uint8Array(0));
    case 'delete-previous-byte':
      if (state.isLowNibble) return undoEdit(state);
      return cursorOffset === 0 ? state : replaceBytes(state, cursorOffset - 1, 1, new Uint8Array(0));
    case 'undo':
      return undoEdit(state);
    case 'redo':
      return redoEdit(state);
  }
}
