import * as fc from 'fast-check';
import { BIT_STREAM_CODEC } from '../bitStream';
import { NIBBLE_CODEC } from '../nibbles';
import { decodeRange, encodePayload, writeRange } from '../PayloadCodec';
import { REVERSED_SEVEN_IN_EIGHT_CODEC, SEVEN_IN_EIGHT_CODEC } from '../sevenInEight';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };

describe.each([
  { name: '7-in-8', codec: SEVEN_IN_EIGHT_CODEC, payload: [0x05, 0x01, 0x02, 0x03] },
  { name: 'reversed 7-in-8', codec: REVERSED_SEVEN_IN_EIGHT_CODEC, payload: [0x50, 0x01, 0x02, 0x03] },
  { name: 'nibbles', codec: NIBBLE_CODEC, payload: [0x01, 0x08, 0x02, 0x00, 0x03, 0x08] },
  { name: 'bit stream', codec: BIT_STREAM_CODEC, payload: [0x01, 0x05, 0x0c, 0x04] },
])('$name', ({ codec, payload }) => {
  it('encodes and decodes 81 02 83', () => {
    expect([...encodePayload(codec, [0x81, 0x02, 0x83])]).toEqual(payload);
    expect([...decodeRange(codec, Uint8Array.of(0xf0, ...payload), 1, 0, 3)]).toEqual([0x81, 0x02, 0x83]);
  });

  it('round-trips any data through 7-bit bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (data) => {
        const encoded = encodePayload(codec, data);
        expect(encoded.every((value) => value < 0x80)).toBe(true);
        expect(codec.getDataLength(encoded.length)).toBe(data.length);
        expect(decodeRange(codec, encoded, 0, 0, data.length)).toEqual(data);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('writes one data byte in place and keeps the others', () => {
    const dataArbitrary = fc.uint8Array({ minLength: 1, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(dataArbitrary, fc.nat(), fc.nat(255), (data, position, value) => {
        const dataOffset = position % data.length;
        const encoded = encodePayload(codec, data);
        writeRange(codec, encoded, 0, dataOffset, [value]);
        const expectedData = data.map((original, index) => (index === dataOffset ? value : original));
        expect(encoded).toEqual(encodePayload(codec, expectedData));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('locates bit 0 of each data byte', () => {
    for (let dataOffset = 0; dataOffset < 16; dataOffset++) {
      const data = Array.from({ length: 16 }, (_, index) => Number(index === dataOffset));
      expect(codec.getEncodedOffset(dataOffset)).toBe(encodePayload(codec, data).findIndex(Boolean));
    }
  });

  it('rejects a range outside the message', () => {
    expect(() => decodeRange(codec, Uint8Array.from(payload), 0, 1, 3)).toThrow(RangeError);
    expect(() => writeRange(codec, Uint8Array.from(payload), 0, 3, [0])).toThrow(RangeError);
  });
});
