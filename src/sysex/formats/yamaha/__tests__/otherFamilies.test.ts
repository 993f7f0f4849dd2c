import { computeComplementChecksum, encodeText, parseHex } from '@/dev/fixtures/bytes';
import { buildTaggedDump } from '@/dev/fixtures/yamaha';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { convertToEditBuffer, extractPatch } from '@/src/sysex/patches/patchOperations';

const appendChecksum = (data) => [...data, computeComplementChecksum(data)];

test.each([
  ['46', 'valid'],
  ['4C', 'invalid'],
])('the XG checksum covers the byte count: %s is %s', (checksum, expectedResult) => {
  const bytes = parseHex(`F0 43 00 4C 00 06 02 01 10 0D 03 4A 07 40 00 ${checksum} F7`);
  expect(inspectMessages([bytes]).messages[0]).toMatchObject({ model: 'XG', checksum: expectedResult });
});

test('XG System On has no checksum and a documented gap', () => {
  expect(inspectMessages([parseHex('F0 43 10 4C 00 00 7E 00 F7')]).messages[0]).toMatchObject({
    label: 'XG System On',
    checksum: 'none',
    gap: { ms: 50, source: 'documented' },
  });
});

test('an unknown tag stays unverified, and each of its blocks is checked', () => {
  const block = buildTaggedDump('0000ZZ', [1, 2, 3]).subarray(4, -1);
  const [message] = inspectMessages([
    Uint8Array.of(0xf0, 0x43, 0x00, 0x7e, ...block, ...block, 0xf7),
  ]).messages;
  expect(message).toMatchObject({
    model: null,
    recognition: 'unverified',
    checksum: 'valid',
    checksumLayout: 'Yamaha, 2 blocks',
  });
});

test('a stored FS1R voice converts to the voice of part 1', () => {
  const buildVoice = (address) =>
    Uint8Array.of(
      0xf0,
      0x43,
      0x00,
      0x5e,
      ...appendChecksum([0x04, 0x60, ...address, ...encodeText('Choir', 608)]),
      0xf7,
    );
  const inspection = inspectMessages([buildVoice([0x51, 0x00, 0x7f])]);
  expect(inspection.patches[0]).toMatchObject({
    name: 'Choir',
    slotLabel: '128',
    nameRecognition: 'community',
  });
  expect(convertToEditBuffer(inspection, 0)).toEqual([buildVoice([0x40, 0x00, 0x00])]);
});

test('an FB-01 bank has 48 voices in nibble packets, which extract unchanged', () => {
  const buildPacket = (data) => {
    const nibbles = data.flatMap((byte) => [byte & 0x0f, byte >> 4]);
    return [nibbles.length >> 7, nibbles.length & 0x7f, ...appendChecksum(nibbles)];
  };
  const voices = Array.from({ length: 48 }, (_, index) => buildPacket(encodeText(`Horn ${index}`, 64)));
  const bank = Uint8Array.of(
    ...parseHex('F0 43 75 02 00 00 01'),
    ...buildPacket(encodeText('user 2', 32)),
    ...voices.flat(),
    0xf7,
  );
  const inspection = inspectMessages([bank]);
  expect(inspection.messages[0]).toMatchObject({
    expectedLengths: [6363],
    checksum: 'valid',
    deviceChannel: 3,
    warnings: [],
  });
  expect(inspection.patches[47]).toMatchObject({ name: 'Horn 47', slotLabel: '2/48' });
  expect(extractPatch(inspection, 47)).toEqual([
    Uint8Array.of(...parseHex('F0 43 75 02 08 00 00'), ...voices[47], 0xf7),
  ]);
});
