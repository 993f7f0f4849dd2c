import { corruptChecksum, encodeText, parseHex } from '@/dev/fixtures/bytes';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { setDeviceChannel } from '@/src/sysex/transformations/deviceChannel';

const inspectMessage = (bytes) => inspectMessages([bytes]).messages[0];

function buildTuningDump(deviceId) {
  const body = [
    0x7e,
    deviceId,
    0x08,
    0x01,
    0x04,
    ...encodeText('Meantone', 16),
    ...new Uint8Array(384).fill(3),
  ];
  return Uint8Array.of(
    0xf0,
    ...body,
    body.reduce((checksum, byte) => checksum ^ byte),
    0xf7,
  );
}

test.each([
  ['F0 7E 7F 06 01 F7', { label: 'Identity request', effect: { kind: 'request' }, deviceChannel: null }],
  [
    'F0 7E 7F 09 01 F7',
    { label: 'General MIDI On', checksum: 'none', gap: { ms: 50, source: 'documented' } },
  ],
  [
    'F0 7E 00 06 02 00 20 32 20 00 01 00 01 02 03 04 F7',
    { notes: ['Made by Behringer: family 20 00, member 01 00, version 01 02 03 04.'] },
  ],
  [
    'F0 00 20 6B 01 F7',
    { manufacturerName: 'Arturia', model: null, recognition: 'unverified', checksum: 'unknown' },
  ],
  ['F0 00 7F 7F 01 F7', { manufacturerId: '00 7F 7F', manufacturerName: null }],
  ['F0 00 20 F7', { manufacturerId: null }],
])('%s is identified', (hex, expectedFields) => {
  expect(inspectMessage(parseHex(hex))).toMatchObject(expectedFields);
});

test('a channel change adjusts the tuning checksum, which covers the device ID, and keeps a wrong one wrong', () => {
  expect(inspectMessages([buildTuningDump(0x7f)]).patches[0]).toMatchObject({ name: 'Meantone', slot: 4 });
  expect(setDeviceChannel(buildTuningDump(0x7f), 3)).toEqual(buildTuningDump(0x02));
  expect(inspectMessage(setDeviceChannel(corruptChecksum(buildTuningDump(0x00)), 2)).checksum).toBe(
    'invalid',
  );
});

test('a reset before an unknown dump does not make the entry a recognised one', () => {
  const messages = [parseHex('F0 7E 7F 09 01 F7'), parseHex('F0 33 01 02 03 04 05 06 F7')];
  expect(summarizeMessages(messages)).toMatchObject({
    model: null,
    recognition: 'unverified',
    checksum: 'unknown',
  });
});
