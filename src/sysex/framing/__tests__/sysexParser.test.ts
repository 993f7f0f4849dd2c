import * as fc from 'fast-check';
import { parseHex } from '@/dev/fixtures/bytes';
import { formatHexBytes } from '../../hex';
import { getFramingProblem, listFramingProblems } from '../framingProblem';
import { findStatusByte } from '../statusBytes';
import { createSysexParser } from '../sysexParser';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

function parseFragments(fragments) {
  const messages = [];
  const parser = createSysexParser({
    onMessage: ({ bytes, termination }) => messages.push(`${formatHexBytes(bytes)} ${termination}`),
  });
  fragments.forEach((fragment) => parser.pushBytes(fragment));
  parser.flush('timeout');
  return messages;
}

test.each([
  ['F0 7D 01 FE 02 F8 F7', ['F0 7D 01 02 F7 f7']],
  ['F0 7D 01 90 3C 40 F0 7D 02 F7', ['F0 7D 01 status-interrupt', 'F0 7D 02 F7 f7']],
  ['F0 7D 01 F0 7D 02 F7', ['F0 7D 01 status-interrupt', 'F0 7D 02 F7 f7']],
  ['F0 7D 01 F8', ['F0 7D 01 timeout']],
  ['01 F7 C0 05 F0 F7 F7', ['F0 F7 f7']],
])('tokenizes %s', (input, expectedMessages) => {
  expect(parseFragments([parseHex(input)])).toEqual(expectedMessages);
});

test('reports activity only for bytes of a message', () => {
  const parser = createSysexParser({ onMessage: () => undefined });
  const activity = ['90 3C 40', 'F0 7D', 'F8 FE', '01'].map((input) => parser.pushBytes(parseHex(input)));
  expect(activity).toEqual([false, true, false, true]);
  expect(parser.getPendingBytes()).toEqual(parseHex('F0 7D 01'));
});

test('fragmentation does not change the messages', () => {
  const token = fc.oneof(
    fc.array(fc.nat(0x7f), { maxLength: 200, size: 'max' }),
    fc.constantFrom([0xf0], [0xf0], [0xf7], [0xf8], [0x90]),
  );
  fc.assert(
    fc.property(
      fc.array(token, { maxLength: 20, size: 'max' }),
      fc.integer({ min: 1, max: 80 }),
      (tokens, fragmentLength) => {
        const bytes = Uint8Array.from(tokens.flat());
        const fragments = Array.from({ length: Math.ceil(bytes.length / fragmentLength) }, (_, index) =>
          bytes.subarray(index * fragmentLength, (index + 1) * fragmentLength),
        );
        expect(parseFragments(fragments)).toEqual(parseFragments([bytes]));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([0, 1, 2, 3])('findStatusByte finds every offset in a view with byteOffset %i', (byteOffset) => {
  const offsets = Array.from({ length: 200 }, (_, offset) => offset);
  const foundOffsets = offsets.map((offset) => {
    const bytes = new Uint8Array(300).subarray(byteOffset);
    bytes[offset] = 0x80;
    return findStatusByte(bytes, 3, 197);
  });
  expect(foundOffsets).toEqual(offsets.map((offset) => (offset >= 3 && offset < 197 ? offset : 197)));
});

test('lists framing problems in byte order', () => {
  expect(getFramingProblem(parseHex('F0 7D F7'))).toBeNull();
  expect(listFramingProblems(parseHex('43 9C 00 F7 01'), 10)).toEqual([
    { kind: 'missing-f0', byteOffset: 0 },
    { kind: 'high-data-byte', byteOffset: 1 },
    { kind: 'high-data-byte', byteOffset: 3 },
    { kind: 'missing-f7', byteOffset: 4 },
  ]);
  expect(getFramingProblem(new Uint8Array(0)).kind).toBe('missing-f0');
});
