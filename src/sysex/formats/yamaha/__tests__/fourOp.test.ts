import { parseHex } from '@/dev/fixtures/bytes';
import {
  buildFourOpBank,
  buildFourOpVoice,
  buildPackedFourOpVoice,
  buildTx81zPerformanceBank,
} from '@/dev/fixtures/fourOp';
import { buildTaggedDump, buildYamahaDump } from '@/dev/fixtures/yamaha';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { buildRequestSteps, findReadBackRequest, matchesReply } from '@/src/sysex/instruments/requests';
import { getPackedVoice } from '@/src/sysex/patches/banks';
import { extractPatch } from '@/src/sysex/patches/patchOperations';
import { areSoundsEqual, listSounds } from '@/src/sysex/patches/sounds';

const buildAced2 = (aftertouch) => buildTaggedDump('8023AE', [...aftertouch, 0, 0, 0, 0, 0, 0]);

test('messages of 4,104 bytes are told apart by their format byte', () => {
  const messages = [0x02, 0x04, 0x09].map((formatByte) =>
    buildYamahaDump(formatByte, new Array(4096).fill(0)),
  );
  expect(inspectMessages(messages).messages.map(({ model }) => model)).toEqual(['TX7', '4-op FM', 'DX7']);
});

test('a bank that is one byte short keeps its model and names, with a length warning', () => {
  const { messages, patches } = inspectMessages([buildFourOpBank().filter((_, offset) => offset !== 4100)]);
  expect(messages[0]).toMatchObject({
    model: '4-op FM',
    warnings: [{ text: 'Wrong length: 4103 bytes, expected 4104.' }],
  });
  expect(patches[31].name).toBe('VOICE 32');
});

test('the byte count that the TX81Z manual misprints is accepted', () => {
  const bank = buildFourOpBank();
  bank[4] = 0x10;
  expect(summarizeMessages([bank]).warningCount).toBe(0);
});

test('each voice of a bank extracts to ACED followed by VCED, and packs to the same bytes', () => {
  const inspection = inspectMessages([buildFourOpBank({ channel: 3 })]);
  inspection.patches.forEach(({ name }, seed) => {
    const voice = buildFourOpVoice({ name, seed, channel: 3 });
    expect(extractPatch(inspection, seed)).toEqual(voice);
    expect([...getPackedVoice(inspectMessages(voice), 0).bytes]).toEqual(
      buildPackedFourOpVoice({ name, seed }),
    );
  });
});

test('VCED closes a voice, and additional data without it is an incomplete dump', () => {
  const [aced, vced] = buildFourOpVoice();
  const { dumps } = inspectMessages([buildAced2([0, 0, 50, 0]), aced, vced, vced, aced]);
  expect(
    dumps.map(({ messageCount, patchCount, missingBlocks }) => [messageCount, patchCount, missingBlocks]),
  ).toEqual([
    [3, 1, []],
    [1, 1, []],
    [1, 0, ['voice data (VCED)']],
  ]);
});

test('absent additional data sounds like neutral additional data', () => {
  const [aced, vced] = buildFourOpVoice();
  const zeroAced = buildTaggedDump('8976AE', new Array(23).fill(0));
  const variants = [
    [zeroAced],
    [buildAced2([0, 0, 50, 0]), zeroAced],
    [buildAced2([9, 0, 50, 0]), zeroAced],
    [aced],
  ];
  const [plain, ...sounds] = listSounds([vced, ...variants.flatMap((messages) => [...messages, vced])]);
  expect(sounds.map((sound) => areSoundsEqual(sound, plain))).toEqual([true, true, false, false]);
});

test.each([
  [50, 0],
  [100, 50],
  [0, 51],
])('aftertouch pitch bias %d is packed as %d', (pitchBias, expectedValue) => {
  const { bytes } = getPackedVoice(
    inspectMessages([buildAced2([1, 2, pitchBias, 4]), ...buildFourOpVoice()]),
    0,
  );
  expect([...bytes.subarray(84, 88)]).toEqual([1, 2, expectedValue, 4]);
});

test.each([
  ['DX11 aftertouch', [1, 2, 51, 4], 0, [buildAced2([1, 2, 0, 4])]],
  ['an aftertouch value out of range', [1, 2, 51, 127], 0, []],
  ['unrelated data in its unused bytes', [1, 2, 51, 4], 15, []],
])('a bank voice with %s keeps its sound when it is extracted', (_, aftertouch, lastByte, expectedPrefix) => {
  const data = [...buildFourOpBank().subarray(6, -2)];
  data.splice(84, 4, ...aftertouch);
  data[127] = lastByte;
  const bank = buildYamahaDump(0x04, data);
  const extracted = extractPatch(inspectMessages([bank]), 0);
  expect(extracted).toEqual([...expectedPrefix, ...buildFourOpVoice()]);
  expect(listSounds(extracted)).toEqual([listSounds([bank])[0]]);
});

test('a performance bank lists 24 performances, which extract to PCED', () => {
  const inspection = inspectMessages([buildTx81zPerformanceBank()]);
  expect(inspection.patches.length).toBe(24);
  const [pced] = extractPatch(inspection, 23);
  expect([...pced.subarray(16, 28)]).toEqual([1, 0, 23, 0, 0, 127, 7, 24, 99, 3, 0, 0]);
  expect(String.fromCharCode(...pced.subarray(6, 16), ...pced.subarray(116, 126))).toBe(
    'LM  8976PEPERF 24   ',
  );
});

test('a TX81Z voice is read back with the request for ACED and VCED, on its own channel', () => {
  const voice = buildFourOpVoice({ channel: 2 });
  const { preset, parameters } = findReadBackRequest(inspectMessages(voice), 0);
  const [{ bytes, reply }] = buildRequestSteps(preset, parameters);
  expect(bytes).toEqual(parseHex('F0 43 21 7E 4C 4D 20 20 38 39 37 36 41 45 F7'));
  expect(reply.messageCount).toBe(2);
  expect([...voice, buildFourOpBank()].map((message) => matchesReply(reply, message))).toEqual([
    true,
    true,
    false,
  ]);
});
