import { parseHex } from '@/dev/fixtures/bytes';
import {
  computeSum,
  createPatchData,
  frameMessage,
  packBitStream,
  packNibbles,
  packSevenInEight,
} from '@/dev/fixtures/payloads';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { findReadBackRequest } from '@/src/sysex/instruments/requests';
import { convertToEditBuffer, extractPatch } from '@/src/sysex/patches/patchOperations';

const listNames = (count: number) => Array.from({ length: count }, (_, index) => `P ${index}`);

const createRecords = (
  count: number,
  length: number,
  nameOffset: number,
  nameLength: number,
  maxValue = 0xff,
) =>
  listNames(count).map((name) =>
    createPatchData(length, { [nameOffset]: name.padEnd(nameLength) }, maxValue),
  );

const appendSum = (data: number[], initialSum = 0) => data.concat((initialSum + computeSum(data)) % 128);
const encodeWavestationData = (data: number[]) => appendSum(packNibbles(data));
const copyData = (data: number[]) => data;

const createKawaiRecords = (count: number, length: number) =>
  createRecords(count, length - 1, 0, 10, 0x7f).map((record) => appendSum(record, 165));

// prettier-ignore
describe.each([
  { model: 'MS2000/microKORG', header: 'F0 42 32 58 4C', length: 37163, records: createRecords(128, 254, 0, 12),
    encode: packSevenInEight, lastSlot: '128', singleHeader: 'F0 42 32 58 40' },
  { model: 'MS2000/microKORG', header: 'F0 42 30 58 50', length: 37392, records: createRecords(128, 254, 0, 12),
    suffix: createPatchData(200), encode: packSevenInEight, lastSlot: '128', singleHeader: 'F0 42 30 58 40' },
  { model: 'microKORG S', header: 'F0 42 30 00 01 40 50', length: 74322, records: createRecords(256, 254, 0, 12),
    encode: packSevenInEight, lastSlot: '256', singleHeader: 'F0 42 30 00 01 40 40' },
  { model: 'M1', header: 'F0 42 30 19 4C 00', length: 16350, records: createRecords(100, 143, 0, 10),
    encode: packSevenInEight, lastSlot: 'I99', singleHeader: 'F0 42 30 19 40' },
  { model: 'M1', header: 'F0 42 30 19 4D 01', length: 14179, records: createRecords(100, 124, 0, 10),
    encode: packSevenInEight, lastSlot: 'C99' },
  { model: '03R/W', header: 'F0 42 30 30 4C 00', length: 19665, records: createRecords(100, 172, 0, 10),
    encode: packSevenInEight, lastSlot: 'A99' },
  { model: 'Wavestation', header: 'F0 42 37 28 4C 01', length: 29828, records: createRecords(35, 426, 0, 16),
    encode: encodeWavestationData, lastSlot: 'RAM2-34', singleHeader: 'F0 42 37 28 40 01 22' },
  { model: 'Wavestation', header: 'F0 42 30 28 4D 03', length: 18108, records: createRecords(50, 181, 0, 16),
    encode: encodeWavestationData, lastSlot: 'Card-49', singleHeader: 'F0 42 30 28 49 03 31' },
  { model: 'Microwave', header: 'F0 3E 00 00 50', length: 11527, records: createRecords(64, 180, 148, 16, 0x7f),
    encode: appendSum, lastSlot: 'B32', singleHeader: 'F0 3E 00 00 42' },
  { model: 'Microwave II/XT', header: 'F0 3E 0E 00 10 10 00', length: 65545, records: createRecords(256, 256, 240, 16, 0x7f),
    encode: appendSum, lastSlot: 'B128', singleHeader: 'F0 3E 0E 00 10 20 00' },
  { model: 'K1', header: 'F0 40 00 21 00 03 00 20', length: 2825, records: createKawaiRecords(32, 88),
    encode: copyData, lastSlot: 'iD-8', singleHeader: 'F0 40 00 20 00 03 00 3F' },
  { model: 'ESQ-1', header: 'F0 0F 02 01 02', length: 8166, records: createRecords(40, 102, 0, 6),
    encode: packNibbles, lastSlot: '40', singleHeader: 'F0 0F 02 01 01' },
  { model: 'Voyager', header: 'F0 04 01 00 01', length: 18734, records: createRecords(128, 128, 84, 24),
    prefix: [1, 2, 3], encode: packBitStream, lastSlot: '128', singleHeader: 'F0 04 01 00 02' },
])('$model bank $header', ({ model, header, length, records, prefix = [], suffix = [], encode, lastSlot, singleHeader }) => {
  const bank = frameMessage(header, encode([prefix, ...records, suffix].flat()));
  const inspection = inspectMessages([bank]);
  const lastIndex = records.length - 1;

  it('lists every patch', () => {
    expect(bank).toHaveLength(length);
    expect(inspection.messages[0]).toMatchObject({ model, warnings: [], effect: { kind: 'stored' } });
    expect(inspection.patches.map((patch) => patch.name)).toEqual(listNames(records.length));
    expect(inspection.patches[lastIndex].slotLabel).toBe(lastSlot);
  });

  it('extracts the last patch if the format has a single-patch message', () => {
    const extracted = inspection.patches[lastIndex].capabilities.canExtract ? extractPatch(inspection, lastIndex) : null;
    expect(extracted).toEqual(singleHeader ? [frameMessage(singleHeader, encode(records[lastIndex]))] : null);
  });
});

it('verifies the 222 checksums of a K4 dump and keeps a wrong one with its patch', () => {
  const runs = [
    [64, 131],
    [64, 77],
    [62, 11],
    [32, 35],
  ];
  const bytes = frameMessage(
    'F0 40 00 22 00 04 00 00',
    ...runs.flatMap(([count, length]) => createKawaiRecords(count, length)),
  );
  bytes[8 + 131 + 50] ^= 1;
  const inspection = inspectMessages([bytes]);
  const { messages, patches } = inspection;
  const readExtractedChecksum = (index: number) =>
    inspectMessages(extractPatch(inspection, index)).messages[0].checksum;
  expect([0, 1, 2].map(readExtractedChecksum)).toEqual(['valid', 'invalid', 'valid']);
  expect(bytes).toHaveLength(15123);
  expect(messages[0].checksumChecks).toHaveLength(222);
  expect(messages[0].warnings).toMatchObject([{ code: 'checksum', byteOffset: 8 + 2 * 131 - 1 }]);
  expect(patches.map((patch) => patch.name)).toEqual([...listNames(64), ...listNames(64)]);
});

it('does not cut an M1 name at NUL', () => {
  const bytes = frameMessage('F0 42 30 19 40', packSevenInEight(createPatchData(143, { 0: 'Pan\0Flute\0' })));
  expect(inspectMessages([bytes]).patches[0].name).toBe('Pan Flute');
});

it('does not verify the Microwave commands that break the checksum rule', () => {
  expect(inspectMessages([parseHex('F0 3E 00 00 41 00 00 00 00 7F F7')]).messages[0].checksum).toBe(
    'unknown',
  );
});

describe.each([
  ['DW-8000', frameMessage('F0 42 30 03 40', createPatchData(51)), 'F0 42 30 03 11 pp F7', ['11', '48']],
  ['DW-6000', frameMessage('F0 42 30 04 40', createPatchData(26)), 'F0 42 30 04 11 pp F7', ['11', '48']],
  [
    'MS2000',
    frameMessage('F0 42 30 58 40', packSevenInEight(createPatchData(254))),
    'F0 42 30 58 11 00 pp F7',
    ['1', '32'],
  ],
  [
    'JX-8P',
    frameMessage('F0 41 35 00 21 20 01', createPatchData(59)),
    'F0 41 34 00 21 20 01 00 pp 02 F7',
    ['1', '32'],
  ],
])('%s patches with write commands', (_, patch, writeHex, expectedSlotLabels) => {
  const inspection = inspectMessages(
    ['00', '1F'].flatMap((slot) => [patch, parseHex(writeHex.replace('pp', slot))]),
  );

  it('take their slots from the commands', () => {
    expect(inspection.patches.map(({ slotLabel }) => slotLabel)).toEqual(expectedSlotLabels);
    expect(inspection.messages[3].effect).toMatchObject({
      kind: 'stored',
      slotLabels: [expectedSlotLabels[1]],
    });
    expect(inspection.messages.flatMap(({ warnings }) => warnings)).toEqual([]);
  });

  it('lose the command in the edit-buffer form', () => {
    expect(convertToEditBuffer(inspection, 1)).toEqual([patch]);
  });

  it('are not read back from the edit buffer', () => {
    expect(findReadBackRequest(inspection, 0)).toBeNull();
  });
});
