import * as fc from 'fast-check';
import { sumDataBytes } from '../inspection/checksums';

test('sumDataBytes equals a plain sum at every alignment and length', () => {
  const data = fc.uint8Array({ max: 0x7f, minLength: 8, maxLength: 700, size: 'max' });
  fc.assert(
    fc.property(data, fc.nat(3), fc.nat(3), (buffer, viewOffset, start) => {
      const bytes = buffer.subarray(viewOffset);
      const expectedSum = bytes.subarray(start, -1).reduce((sum, byte) => sum + byte, 0) % 128;
      expect(sumDataBytes(bytes, start, bytes.length - 1)).toBe(expectedSum);
    }),
    { seed: 1 },
  );
});

test('sumDataBytes carries nothing between the bytes of a word', () => {
  expect(sumDataBytes(new Uint8Array(4099).fill(0x7f), 0, 4099)).toBe((4099 * 0x7f) % 128);
});
