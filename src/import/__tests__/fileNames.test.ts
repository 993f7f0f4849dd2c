import * as fc from 'fast-check';
import { createSafeFileName, createUniqueFileNames } from '../fileNames';

test.each([
  ['Flöte 1', 'Flöte 1.syx'],
  ['../../etc/passwd', '_.._etc_passwd.syx'],
  ['A:B*C?\n"D"', 'A_B_C___D_.syx'],
  ['aux', '_aux.syx'],
  [' .. ', 'Untitled.syx'],
])('%j is exported as %j', (name, expectedFileName) => {
  expect(createSafeFileName(name, '.syx')).toBe(expectedFileName);
});

test('equal names get counters that avoid existing names', () => {
  expect(createUniqueFileNames(['Pad', 'pad (2)', 'PAD', '__proto__'], '.syx')).toEqual([
    'Pad.syx',
    'pad (2).syx',
    'PAD (3).syx',
    '__proto__.syx',
  ]);
});

test('any names become distinct path segments of at most 255 bytes', () => {
  const name = fc.oneof(
    fc.constantFrom('a', 'A', 'a (2)', 'a/', 'a_', ''),
    fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.array(name), (names) => {
      const fileNames = createUniqueFileNames(names, '.syx');
      expect(new Set(fileNames.map((fileName) => fileName.toLowerCase())).size).toBe(names.length);
      expect(
        fileNames.filter((fileName) => /^\.|[/\\\0]/.test(fileName) || Buffer.byteLength(fileName) > 255),
      ).toEqual([]);
    }),
    { seed: 7, numRuns: 200 },
  );
});
