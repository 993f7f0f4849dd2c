import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { readSegments } from '@/src/sysex/patches/patchData';
import { convertToEditBuffer } from '@/src/sysex/patches/patchOperations';
import { computeFingerprint, listSounds } from '@/src/sysex/patches/sounds';
import { encodeDx7Voice } from '../dx7Design';
import { DX7_BANK_DESIGNS } from '../dx7Sounds';
import { findSample, SAMPLES } from '../samples';

const getBytes = (sampleId: string) =>
  findSample(sampleId)!
    .createMessages()
    .map(({ bytes }) => bytes);

it('has nine samples with distinct ids and names', () => {
  expect(new Set(SAMPLES.map(({ id }) => id)).size).toBe(9);
  expect(new Set(SAMPLES.map(({ name }) => name)).size).toBe(9);
});

it.each([
  ['dx7-bank', { model: 'DX7', byteCount: 4104, patchCount: 32, checksum: 'valid' }],
  ['dx7-voice', { byteCount: 163, patchNames: 'CRYSTAL', checksum: 'valid' }],
  ['tx81z-voice', { byteCount: 41 + 101, patchNames: 'RubberBass', checksum: 'valid' }],
  ['reface-dx-voice', { messageCount: 7, byteCount: 241, patchNames: 'Night Keys', checksum: 'valid' }],
  ['volca-fm2-program', { model: 'volca fm2', byteCount: 168, patchNames: 'POCKETBASS' }],
  [
    'prophet-08-program',
    { model: "Prophet '08", byteCount: 444, patchNames: 'Warm Tape Pad', checksum: 'none' },
  ],
  ['bad-checksum', { patchNames: 'CRACKED', badChecksumCount: 1 }],
  ['partial-message', { patchCount: 24, partialCount: 1 }],
  ['unknown-device', { model: null, recognition: 'unverified', patchCount: 0 }],
])('%s has the properties that its text describes', (sampleId, expected) => {
  const intact = { partialCount: 0, badChecksumCount: 0, warningCount: 0 };
  expect(summarizeMessages(getBytes(sampleId))).toMatchObject({ ...intact, ...expected });
});

it.each(['dx7-bank', 'tx81z-voice', 'reface-dx-voice', 'volca-fm2-program'])(
  '%s has every parameter in range',
  (sampleId) => {
    const inspection = inspectMessages(getBytes(sampleId));
    const fields = inspection.patches.flatMap((_, patchIndex) => {
      const { messages, patches } = inspectMessages(convertToEditBuffer(inspection, patchIndex));
      const { kind, segments } = patches[0].location;
      return Array.from(readSegments(messages, segments), (value, offset) => ({
        ...kind.getField?.(offset),
        value,
      }));
    });
    expect(fields.filter(({ range }) => range).length).toBeGreaterThan(80);
    expect(fields.filter(({ range, value }) => range && (value < range[0] || value > range[1]))).toEqual([]);
  },
);

it('has 32 different DX7 sounds, each with a loud first carrier that decays to silence', () => {
  expect(new Set(listSounds(getBytes('dx7-bank')).map((sound) => computeFingerprint(sound!))).size).toBe(32);
  for (const design of DX7_BANK_DESIGNS) {
    const firstOperator = encodeDx7Voice(design).subarray(105, 126);
    expect(firstOperator[4]).toBe(99);
    expect(firstOperator[7]).toBe(0);
    expect(firstOperator[16]).toBeGreaterThan(80);
  }
});

it('opens the amplifier of the Prophet program', () => {
  const [bytes] = getBytes('prophet-08-program');
  const [voiceVolume, envelopeAmount, sustain] = [29, 30, 35].map((offset) =>
    SEVEN_IN_EIGHT_CODEC.readByte(bytes, 4, offset),
  );
  expect(Math.min(voiceVolume, envelopeAmount, sustain)).toBeGreaterThan(100);
});

it('repeats the fifth sound of the bank in the single voice', () => {
  expect(listSounds(getBytes('dx7-voice'))).toEqual([listSounds(getBytes('dx7-bank'))[4]]);
});

it('writes stored memory only with the two banks, whose voices can also be tried singly', () => {
  const inspections = SAMPLES.map(({ id }) => ({ id, ...inspectMessages(getBytes(id)) }));
  const storingIds = inspections
    .filter(({ messages }) => messages.some(({ effect }) => effect.kind === 'stored'))
    .map(({ id }) => id);
  expect(storingIds).toEqual(['dx7-bank', 'partial-message']);
  expect(
    inspections
      .flatMap(({ patches }) => patches)
      .every(({ capabilities }) => capabilities.canConvertToEditBuffer),
  ).toBe(true);
});
