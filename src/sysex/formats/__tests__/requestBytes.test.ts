import { parseHex } from '@/dev/fixtures/bytes';
import { createPatchData, frameMessage } from '@/dev/fixtures/payloads';
import { formatHexBytes } from '@/src/sysex/hex';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { findInstrument } from '@/src/sysex/instruments/instruments';
import { buildRequestSteps, convertToStoredForm, matchesReply } from '@/src/sysex/instruments/requests';

const findPreset = (instrumentId: string, presetId: string) =>
  findInstrument(instrumentId)!.requests.find(({ id }) => id === presetId)!;

function buildSysexSteps(instrumentId: string, presetId: string, channel: number, slotIndex: number) {
  return buildRequestSteps(findPreset(instrumentId, presetId), { channel, slotIndex }).filter(
    (step) => step.kind === 'sysex',
  );
}

// prettier-ignore
it.each([
  // instrument, preset, channel, slot index, request, start of the reply
  ['sequential-prophet-08', 'program', 1, 255, 'F0 01 23 05 01 7F F7', 'F0 01 23 02 01 7F'],
  ['sequential-prophet-08', 'current', 1, 0, 'F0 01 23 06 F7', 'F0 01 24 03'],
  ['sequential-prophet-08', 'globals', 1, 0, 'F0 01 23 0E F7', 'F0 01 23 0F'],
  ['sequential-mopho-keyboard', 'program', 1, 0, 'F0 01 27 05 00 00 F7', 'F0 01 27 02 00 00'],
  ['sequential-prophet-12', 'program', 1, 99, 'F0 01 2A 05 01 00 F7', 'F0 01 2A 02 01 00'],
  ['sequential-tetra', 'combo', 1, 5, 'F0 01 26 21 05 F7', 'F0 01 26 22 05'],
  ['sequential-tetra', 'current-combo', 1, 0, 'F0 01 26 38 F7', 'F0 01 26 37'],
  ['sequential-evolver', 'program', 1, 130, 'F0 01 20 01 05 01 02 F7', 'F0 01 20 01 02 01 02'],
  ['sequential-poly-evolver', 'name', 1, 130, 'F0 01 20 01 10 01 02 F7', 'F0 01 20 01 11 01 02'],
  ['oberheim-teo-5', 'program', 1, 255, 'F0 10 5A 05 0F 0F F7', 'F0 10 5A 02 0F 0F'],
  ['oberheim-matrix-6', 'patch', 1, 99, 'F0 10 06 04 01 63 F7', 'F0 10 06 01 63'],
  ['oberheim-matrix-1000', 'current', 1, 0, 'F0 10 06 04 04 00 F7', 'F0 10 06 01 00'],
  ['behringer-deepmind', 'current', 2, 0, 'F0 00 20 32 20 01 03 F7', 'F0 00 20 32 20 01 04 07'],
  ['behringer-deepmind', 'program', 1, 901, 'F0 00 20 32 20 00 01 07 05 F7', 'F0 00 20 32 20 00 02 07 07 05'],
  ['behringer-deepmind', 'bank', 1, 2, 'F0 00 20 32 20 00 09 02 00 7F F7', 'F0 00 20 32 20 00 02 06 02 33'],
  ['behringer-deepmind', 'names', 1, 2, 'F0 00 20 32 20 00 0A 02 F7', 'F0 00 20 32 20 00 0B 06 02'],
  ['korg-minilogue', 'current', 16, 0, 'F0 42 3F 00 01 2C 10 F7', 'F0 42 3F 00 01 2C 40'],
  ['korg-minilogue-xd', 'program', 1, 499, 'F0 42 30 00 01 51 1C 73 03 F7', 'F0 42 30 00 01 51 4C 73 03'],
  ['korg-volca-fm2', 'current', 1, 0, 'F0 42 30 00 01 2F 12 F7', 'F0 42 30 00 01 2F 42'],
  ['korg-volca-fm2', 'program', 2, 63, 'F0 42 31 00 01 2F 1E 3F F7', 'F0 42 31 00 01 2F 4E 3F'],
  ['korg-volca-fm2', 'sequence', 1, 15, 'F0 42 30 00 01 2F 1C 0F F7', 'F0 42 30 00 01 2F 4C 0F'],
  ['korg-microkorg', 'bank', 1, 0, 'F0 42 30 58 1C F7', 'F0 42 30 58 4C'],
  ['korg-ms2000', 'all', 1, 0, 'F0 42 30 58 0F F7', 'F0 42 30 58 50'],
  ['korg-microkorg-s', 'current', 1, 0, 'F0 42 30 00 01 40 10 F7', 'F0 42 30 00 01 40 40'],
  ['korg-m1', 'bank', 1, 0, 'F0 42 30 19 1C 00 F7', 'F0 42 30 19 4C 00'],
  ['korg-03rw', 'bank', 1, 0, 'F0 42 30 30 1C 00 F7', 'F0 42 30 30 4C 00'],
  ['korg-wavestation', 'performance', 1, 51, 'F0 42 30 28 19 01 01 F7', 'F0 42 30 28 49 01 01'],
  ['korg-dw-8000', 'current', 1, 0, 'F0 42 30 03 10 F7', 'F0 42 30 03 40'],
  ['novation-circuit-tracks', 'synth-2', 1, 0, 'F0 00 20 29 01 64 40 01 F7', 'F0 00 20 29 01 64 00 01 00'],
  ['novation-mono-station', 'current', 1, 0, 'F0 00 20 29 01 61 40 00 F7', 'F0 00 20 29 01 61 00'],
  ['novation-bass-station-2', 'patch', 1, 9, 'F0 00 20 29 00 33 00 41 09 F7', 'F0 00 20 29 00 33 00 01 09'],
  ['novation-ultranova', 'current', 1, 0, 'F0 00 20 29 03 01 7F 40 21 00 00 00 00 F7', 'F0 00 20 29 03 01 7F 00'],
  ['novation-ultranova', 'patch', 1, 35, 'F0 00 20 29 03 01 7F 41 00 00 00 01 23 F7', 'F0 00 20 29 03 01 7F 01 00 09 06 01 23'],
  ['novation-summit', 'patch', 1, 511, 'F0 00 20 29 01 11 01 33 41 00 00 00 04 7F F7', 'F0 00 20 29 01 11 01 33 01 00 00 00 04 7F'],
  ['roland-d50', 'current', 1, 0, 'F0 41 00 14 11 00 00 00 00 03 40 3D F7', 'F0 41 00 14 12 00 03 00'],
  ['roland-mt32', 'current', 17, 0, 'F0 41 10 16 11 04 00 00 00 01 76 05 F7', 'F0 41 10 16 12 04 00 00'],
  ['roland-jv80', 'current', 17, 0, 'F0 41 10 46 11 00 08 20 00 00 00 00 22 36 F7', 'F0 41 10 46 12 00 08 20 00'],
  ['roland-xv', 'current', 17, 0, 'F0 41 10 00 10 11 1F 00 00 00 00 00 00 4F 12 F7', 'F0 41 10 00 10 12 1F 00 00 00'],
  ['waldorf-blofeld', 'sound', 1, 1023, 'F0 3E 13 00 00 07 7F F7', 'F0 3E 13 00 10 07 7F'],
  ['waldorf-microwave-2', 'sound', 3, 255, 'F0 3E 0E 02 00 01 7F 00 F7', 'F0 3E 0E 02 10 01 7F'],
  ['waldorf-microwave', 'current', 1, 0, 'F0 3E 00 00 02 00 F7', 'F0 3E 00 00 42'],
  ['access-virus', 'single', 1, 133, 'F0 00 20 33 01 00 30 02 05 F7', 'F0 00 20 33 01 10 10 02 05'],
  ['access-virus', 'bank', 1, 0, 'F0 00 20 33 01 00 32 01 F7', 'F0 00 20 33 01 00 10 01 7F'],
  ['kawai-k1', 'single', 1, 63, 'F0 40 00 00 00 03 00 3F F7', 'F0 40 00 20 00 03 00 3F'],
  ['kawai-k4', 'multi', 2, 1, 'F0 40 01 00 00 04 00 41 F7', 'F0 40 01 20 00 04 00 41'],
  ['ensoniq-esq-1', 'bank', 2, 0, 'F0 0F 02 01 0A F7', 'F0 0F 02 01 02'],
  ['moog-voyager', 'preset', 1, 5, 'F0 04 01 00 06 05 F7', 'F0 04 01 00 03 05'],
  ['elektron-digitone', 'sound', 1, 5, 'F0 00 20 3C 0D 00 63 01 01 05 00 00 00 05 F7', 'F0 00 20 3C 0D 00 53 01 01 05'],
])('%s builds its %s request', (instrumentId, presetId, channel, slotIndex, expectedRequest, replyStart) => {
  const [{ bytes, reply }] = buildSysexSteps(instrumentId, presetId, channel, slotIndex);
  expect(formatHexBytes(bytes)).toBe(expectedRequest);
  expect(inspectMessages([bytes]).messages[0]).toMatchObject({ warnings: [], effect: { kind: 'request' } });
  expect(matchesReply(reply!, parseHex(replyStart))).toBe(true);
  expect(matchesReply(reply!, bytes)).toBe(false);
});

it('requests each block of a JV-1080 patch', () => {
  expect(
    buildSysexSteps('roland-jv1080', 'current', 17, 0).map(({ bytes }) => formatHexBytes(bytes)),
  ).toEqual([
    'F0 41 10 6A 11 03 00 00 00 00 00 00 48 35 F7',
    'F0 41 10 6A 11 03 00 10 00 00 00 01 01 6B F7',
    'F0 41 10 6A 11 03 00 12 00 00 00 01 01 69 F7',
    'F0 41 10 6A 11 03 00 14 00 00 00 01 01 67 F7',
    'F0 41 10 6A 11 03 00 16 00 00 00 01 01 65 F7',
  ]);
});

it('does not take a late reply for the previous slot as the reply for this one', () => {
  const [{ reply }] = buildSysexSteps('sequential-prophet-08', 'program', 1, 6);
  expect(matchesReply(reply!, parseHex('F0 01 23 02 00 05'))).toBe(false);
});

it('backs up a Circuit through Program Changes and saves the replies in stored-slot form', () => {
  const [preset] = findInstrument('novation-circuit')!.backup;
  const data = createPatchData(340);
  expect(preset.gap).toEqual({ ms: 20, source: 'documented' });
  expect(buildRequestSteps(preset, { channel: 1, slotIndex: 63 })).toMatchObject([
    { kind: 'program-change', program: 63, gap: { ms: 10, source: 'documented' } },
    { bytes: parseHex('F0 00 20 29 01 60 40 00 F7') },
  ]);
  expect(convertToStoredForm(preset, [frameMessage('F0 00 20 29 01 60 00 00 00', data)], 63)).toEqual([
    frameMessage('F0 00 20 29 01 60 01 3F 00', data),
  ]);
});

it.each([
  ['sequential-prophet-08', [256]],
  ['sequential-tetra', [512, 128]],
  // Banks 4 to 7 of the Pro 3 are read-only, and a Circuit Tracks may ignore a stored patch.
  ['sequential-pro-3', [512]],
  ['novation-circuit-tracks', []],
  ['behringer-deepmind', [1024]],
  ['korg-monologue', [100]],
])('backs up the restorable slots of %s', (instrumentId, expectedSlotCounts) => {
  expect(findInstrument(instrumentId)!.backup.map(({ slots }) => slots?.count)).toEqual(expectedSlotCounts);
});
