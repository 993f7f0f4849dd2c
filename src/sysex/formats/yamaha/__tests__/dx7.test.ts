import { computeComplementChecksum, corruptChecksum, encodeText, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice, buildDx7VoiceData } from '@/dev/fixtures/dx7';
import { buildTaggedDump, buildYamahaDump } from '@/dev/fixtures/yamaha';
import { getFieldAt } from '@/src/sysex/inspection/fields';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { findReadBackRequest } from '@/src/sysex/instruments/requests';
import { extractPatch } from '@/src/sysex/patches/patchOperations';
import { areSoundsEqual, computeFingerprint, listSounds } from '@/src/sysex/patches/sounds';
import { getVoiceParameters } from '@/src/sysex/patches/voiceParameters';

test('a bank reports every Inspector field', () => {
  const { messages, patches } = inspectMessages([buildDx7Bank({ channel: 6 })]);
  expect(messages[0]).toMatchObject({
    manufacturerId: '43',
    manufacturerName: 'Yamaha',
    model: 'DX7',
    recognition: 'published',
    formatByte: 0x09,
    deviceChannel: 6,
    checksum: 'valid',
    checksumLayout: 'Yamaha, bytes 0x0006–0x1005',
    isVolcaCompatible: true,
    effect: { kind: 'stored', description: 'Replaces stored voices 1–32' },
    gap: { ms: 500, source: 'suggested' },
    warnings: [],
  });
  expect(patches[31]).toMatchObject({ name: 'VOICE 32', slot: 31, slotLabel: '32' });
});

test('names use the DX7 character set and are trimmed only at the end', () => {
  const { patchNames } = summarizeMessages([buildDx7Bank({ names: [' A\\B~\x7f', 'A\nB\0C', ''] })]);
  expect(patchNames.split('\n').slice(0, 4)).toEqual([' A¥B→←', 'A B C', '', 'VOICE 04']);
});

test('a summary counts each kind of fault and omits a corrupt voice from its voice runs', () => {
  const [corruptBank, wrongCountBank] = [buildDx7Bank(), buildDx7Bank()];
  corruptBank[6 + 128] = 0x90;
  wrongCountBank[4] = 0x10;
  expect(summarizeMessages([corruptBank, wrongCountBank, corruptChecksum(buildDx7Voice())])).toMatchObject({
    partialCount: 1,
    warningCount: 1,
    badChecksumCount: 1,
    checksum: 'invalid',
    patchCount: 65,
    voiceRuns: [
      { family: 'dx7', startIndex: 0, count: 1 },
      { family: 'dx7', startIndex: 2, count: 63 },
    ],
  });
});

test('each voice of a bank extracts to the 163-byte voice with its parameters, on the same channel', () => {
  const inspection = inspectMessages([buildDx7Bank({ channel: 2 })]);
  inspection.patches.forEach(({ name }, seed) => {
    expect(extractPatch(inspection, seed)).toEqual([buildDx7Voice({ name, seed, channel: 2 })]);
    expect([...getVoiceParameters(inspection, seed).vced]).toEqual(buildDx7VoiceData({ name, seed }));
  });
});

test('a sound ignores name, slot, channel, packing and unused bits', () => {
  const bank = buildDx7Bank();
  bank[6 + 5 * 128 + 110] |= 0x60;
  const [voice, ...bankSounds] = listSounds([buildDx7Voice({ name: 'OTHER', seed: 5, channel: 9 }), bank]);
  expect(bankSounds.flatMap((sound, slotIndex) => (areSoundsEqual(sound, voice) ? [slotIndex] : []))).toEqual(
    [5],
  );
});

test('a change of any one parameter changes the fingerprint', () => {
  const voices = Array.from({ length: 145 }, (_, index) =>
    buildDx7Voice().map((byte, offset) => (offset === 6 + index ? byte ^ 1 : byte)),
  );
  expect(new Set(listSounds([buildDx7Voice(), ...voices]).map(computeFingerprint)).size).toBe(146);
});

test.each([
  [2, { name: 'Device channel', patchIndex: null }],
  [5, { name: 'Byte count', patchIndex: null }],
  [6 + 128 + 5 * 17 + 14, { name: 'OP1 output level', range: [0, 99], patchIndex: 1 }],
  [6 + 111, { name: 'Feedback, Oscillator key sync', patchIndex: 0 }],
  [4101, { name: 'Name character 10', patchIndex: 31 }],
  [4102, { name: 'Checksum', patchIndex: null }],
])('byte %d of a bank is named', (byteOffset, expectedField) => {
  expect(getFieldAt(inspectMessages([buildDx7Bank()]), 0, byteOffset)).toEqual(expectedField);
});

test('a DX7II selection belongs to the bank after it and sets its slots', () => {
  const amem = buildYamahaDump(0x06, new Array(1120).fill(0));
  const [lowerHalf, upperHalf] = ['00', '01'].map((half) => parseHex(`F0 43 10 19 4D ${half} F7`));
  const inspection = inspectMessages([lowerHalf, amem, buildDx7Bank(), upperHalf, buildDx7Bank(), amem]);
  expect(inspection.dumps.map(({ messageCount, patchCount }) => [messageCount, patchCount])).toEqual([
    [3, 32],
    [3, 32],
  ]);
  expect(inspection.messages[4].effect.description).toBe('Replaces stored voices 33–64');
  expect(findReadBackRequest(inspection, 1)).toBeNull();
});

test('DX7II performances are named, and are not voices', () => {
  const records = Array.from({ length: 32 }, (_, index) => [
    ...new Uint8Array(31),
    ...encodeText(`Split ${index}`, 20),
  ]);
  const summary = summarizeMessages([buildTaggedDump('8973PM', records.flat())]);
  expect(summary).toMatchObject({
    model: 'DX7II',
    patchNoun: 'performance',
    checksum: 'valid',
    voiceRuns: [],
  });
  expect(summary.patchNames.split('\n')[31]).toBe('Split 31');
});

test('TX802 performances have one checksum per block and names in hexadecimal digits', () => {
  const blocks = Array.from({ length: 64 }, (_, index) => {
    const digits = Buffer.from([...new Uint8Array(64), ...encodeText(`Hall ${index}`, 20)]).toString('hex');
    const counted = encodeText(`LM  8952PM${digits.toUpperCase()}`);
    return [0x01, 0x28, ...counted, computeComplementChecksum(counted) ^ (index === 9 ? 1 : 0)];
  });
  const { messages, patches } = inspectMessages([
    Uint8Array.of(0xf0, 0x43, 0x00, 0x7e, ...blocks.flat(), 0xf7),
  ]);
  expect(patches[63].name).toBe('Hall 63');
  expect(messages[0].warnings).toEqual([
    { code: 'checksum', text: 'Wrong checksum in 1 of 64 blocks.', byteOffset: 3 + 10 * 181 },
  ]);
});
