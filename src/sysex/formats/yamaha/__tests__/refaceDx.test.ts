import { parseHex } from '@/dev/fixtures/bytes';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { findInstrument } from '@/src/sysex/instruments/instruments';
import { buildRequestSteps, convertToStoredForm } from '@/src/sysex/instruments/requests';
import { convertToEditBuffer } from '@/src/sysex/patches/patchOperations';
import { areSoundsEqual, listSounds } from '@/src/sysex/patches/sounds';

test('the header decides the effect of all seven messages of a voice', () => {
  const { messages, patches } = inspectMessages([
    ...buildRefaceDxVoice({ name: 'Tines' }),
    ...buildRefaceDxVoice({ name: 'Pad', slotIndex: 8 }),
  ]);
  expect(patches.map(({ name, slot }) => [name, slot])).toEqual([
    ['Tines', null],
    ['Pad', 8],
  ]);
  expect(messages.map(({ effect }) => effect.description)).toEqual([
    ...new Array(7).fill('Changes the edit buffer only'),
    ...new Array(7).fill('Replaces stored voice 9'),
  ]);
});

test.each([
  [1, 'common block', []],
  [4, 'operator 3', ['Voice 01']],
  [6, 'footer', ['Voice 01']],
])(
  'without message %d the missing %s is named, and the next voice is complete',
  (removedIndex, block, names) => {
    const incomplete = buildRefaceDxVoice().filter((_, index) => index !== removedIndex);
    const { dumps, patches } = inspectMessages([...incomplete, ...buildRefaceDxVoice({ name: 'Next' })]);
    expect(dumps.map(({ missingBlocks }) => missingBlocks)).toEqual([[block], []]);
    expect(patches.map(({ name }) => name)).toEqual([...names, 'Next']);
  },
);

test('the order of the blocks does not change the sound', () => {
  const voice = buildRefaceDxVoice();
  const [first, second] = listSounds([...voice, ...[0, 5, 3, 1, 2, 4, 6].map((index) => voice[index])]);
  expect(areSoundsEqual(first, second)).toBe(true);
});

test('a backup selects each voice by Program Change, and its reply converts to the stored form and back', () => {
  const [preset] = findInstrument('yamaha-reface-dx').backup;
  expect(buildRequestSteps(preset, { channel: 1, slotIndex: 31 })).toMatchObject([
    { kind: 'program-change', program: 31 },
    { bytes: parseHex('F0 43 20 7F 1C 05 0E 0F 00 F7'), reply: { messageCount: 7 } },
  ]);
  expect(() => buildRequestSteps(preset, { channel: 1, slotIndex: 32 })).toThrow(
    'slotIndex must be in 0..31, received 32',
  );
  const stored = convertToStoredForm(preset, buildRefaceDxVoice(), 31);
  expect(stored).toEqual(buildRefaceDxVoice({ slotIndex: 31 }));
  expect(convertToEditBuffer(inspectMessages(stored), 0)).toEqual(buildRefaceDxVoice());
});
