import * as fc from 'fast-check';
import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Voice } from '@/dev/fixtures/dx7';
import { formatHexBytes, parseOffset } from '../../hex';
import { listByteProblems } from '../byteProblems';
import { createEditorState, reduceEditorState } from '../editorState';

const typeDigits = (digits) =>
  [...digits].map((digit) => ({ type: 'type-digit', digit: parseInt(digit, 16) }));

test.each([
  ['two digits replace a byte and advance', typeDigits('4A'), 'F0 4A 22 F7', 2],
  ['one digit replaces the high nibble', typeDigits('4'), 'F0 41 22 F7', 1],
  ['one undo reverts both digits', [...typeDigits('4A5B'), { type: 'undo' }], 'F0 4A 22 F7', 2],
  [
    'Backspace reverts a half-typed byte',
    [...typeDigits('4'), { type: 'delete-previous-byte' }],
    'F0 11 22 F7',
    1,
  ],
  [
    'typing at the end appends',
    [{ type: 'move-to', byteOffset: Infinity }, ...typeDigits('F7')],
    'F0 11 22 F7 F7',
    5,
  ],
  ['insert shifts the rest', [{ type: 'insert-bytes', bytes: parseHex('00') }], 'F0 00 11 22 F7', 1],
  ['delete removes the byte under the cursor', [{ type: 'delete-byte' }], 'F0 22 F7', 1],
  [
    'overwrite extends past the end',
    [{ type: 'overwrite-bytes', bytes: parseHex('01 02 03 F7') }],
    'F0 01 02 03 F7',
    1,
  ],
  [
    'an edit clears redo',
    [...typeDigits('4A'), { type: 'undo' }, { type: 'delete-byte' }, { type: 'redo' }],
    'F0 22 F7',
    1,
  ],
])('%s', (_, actions, expectedBytes, expectedOffset) => {
  const state = actions.reduce(reduceEditorState, createEditorState([parseHex('F0 11 22 F7')], 0, 1));
  expect([formatHexBytes(state.messages[0]), state.cursorOffset]).toEqual([expectedBytes, expectedOffset]);
});

test('undoing any edits restores the messages, redoing repeats them, and the input never changes', () => {
  const action = fc.record({
    type: fc.constantFrom(
      'select-message',
      'move-by',
      'type-digit',
      'type-digit',
      'insert-bytes',
      'overwrite-bytes',
      'delete-byte',
      'delete-previous-byte',
      'undo',
      'redo',
    ),
    messageIndex: fc.nat(2),
    byteCount: fc.integer({ min: -5, max: 5 }),
    digit: fc.nat(15),
    bytes: fc.uint8Array({ maxLength: 4 }),
  });
  const createMessages = () => [parseHex('F0 01 F7'), parseHex('F0 02 03 F7')];
  fc.assert(
    fc.property(fc.array(action, { maxLength: 30, size: 'max' }), (actions) => {
      const messages = createMessages();
      const editedState = actions.reduce(reduceEditorState, createEditorState(messages));
      let state = editedState;
      let undoCount = 0;
      for (; state.undoHistory; undoCount++) state = reduceEditorState(state, { type: 'undo' });
      expect([state.messages, messages]).toEqual([createMessages(), createMessages()]);
      while (undoCount-- > 0) state = reduceEditorState(state, { type: 'redo' });
      expect(state.messages).toEqual(editedState.messages);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('each framing error has its byte, and a missing F7 points at the append position', () => {
  expect(listByteProblems(parseHex('43 00 9C 01')).map(({ byteOffset, text }) => [byteOffset, text])).toEqual(
    [
      [0, 'The message does not start with F0.'],
      [2, 'Byte 0x0002 is 9C. Data bytes must be 7F or lower.'],
      [4, 'The message does not end with F7.'],
    ],
  );
});

test('a checksum fix is offered only where the position of the checksum is certain', () => {
  const voice = buildDx7Voice();
  expect(listByteProblems(voice)).toEqual([]);
  expect(listByteProblems(corruptChecksum(voice))).toMatchObject([
    { byteOffset: 161, correctBytes: voice.slice(161, 162) },
  ]);
  const problems = listByteProblems(Uint8Array.from([...voice.slice(0, 161), 0xf7]));
  expect(problems[0].text).toMatch(/^Wrong length/);
  expect(problems.filter(({ correctBytes }) => correctBytes)).toEqual([]);
});

test.each([
  ['1b', 16, 27],
  ['27', 10, 27],
  ['4,102', 10, 4102],
  [' 0x1B ', 10, 27],
  ['1Bh', 10, 27],
  ['1B', 10, null],
  ['-1', 16, null],
])('parses the offset %j in radix %i', (text, radix, expectedOffset) => {
  expect(parseOffset(text, radix)).toBe(expectedOffset);
});
