import { corruptChecksum, parseHex, replaceByte } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { previewRepairs } from '../repair/repairPreviews';
import { listRepairs } from '../repair/repairs';

const BANK = buildDx7Bank();
const XG_DUMP = 'F0 43 00 4C 00 06 02 01 10 0D 03 4A 07 40 00 46 F7';

const removeByte = (bytes, byteOffset) => bytes.filter((_, offset) => offset !== byteOffset);

test('a wrong checksum is repaired in a copy, and only that byte is listed', () => {
  const messages = [buildDx7Voice(), corruptChecksum(BANK)];
  const [repair, ...others] = listRepairs(messages);
  expect(others).toEqual([]);
  expect(repair.messages).toEqual([buildDx7Voice(), BANK]);
  expect(repair.changes).toEqual([
    { messageIndex: 1, byteOffset: 4102, before: BANK[4102] ^ 1, after: BANK[4102] },
  ]);
  expect(messages[1]).toEqual(corruptChecksum(BANK));
});

test('the preview of a long entry describes the repaired copy, and reports rising progress', async () => {
  const fractions = [];
  const task = {
    reportProgress: (completedCount, totalCount) => void fractions.push(completedCount / totalCount),
  };
  const [preview] = await previewRepairs(Array(200).fill(corruptChecksum(buildDx7Voice())), task);
  expect(preview.changes).toHaveLength(200);
  expect(preview.summary).toMatchObject({ patchCount: 200, checksum: 'valid' });
  expect(preview.inspection.messages[199].bytes).toEqual(buildDx7Voice());
  expect(new Set(fractions).size).toBeGreaterThan(20);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});

test.each([
  ['Roland', 'F0 41 10 42 12 40 00 7F 00 41 F7'],
  ['XG', XG_DUMP],
  ['reface DX', 'F0 43 00 7F 1C 00 04 05 0E 0F 00 5E F7'],
])('a %s checksum is restored to its documented value', (_, hex) => {
  expect(listRepairs([parseHex(hex)])).toEqual([]);
  expect(listRepairs([corruptChecksum(parseHex(hex))])[0].messages).toEqual([parseHex(hex)]);
});

test.each([
  ['a missing checksum byte', removeByte(BANK, 4102), [[4102, null]]],
  ['a missing F7', BANK.slice(0, -1), [[4103, null]]],
  [
    'a missing checksum byte and F7',
    BANK.slice(0, -2),
    [
      [4102, null],
      [4103, null],
    ],
  ],
  ['the byte count 10 00', replaceByte(BANK, 4, 0x10), [[4, 0x10]]],
])('%s is repaired without a change to the voices', (_, damaged, expectedChanges) => {
  const [repair] = listRepairs([damaged]);
  expect(repair.messages).toEqual([BANK]);
  expect(repair.changes.map(({ byteOffset, before }) => [byteOffset, before])).toEqual(expectedChanges);
});

test.each([
  ['DX7 bank', BANK],
  ...[0, 1, 2, 3, 4, 5].map((seed) => [
    `DX7 voice with seed ${seed}`,
    buildDx7Voice({ name: ' PIANO', seed }),
  ]),
  ['4-op bank', buildFourOpBank()],
  ['4-op voice', buildFourOpVoice()[1]],
])('no checksum is inserted into a %s that lost any parameter byte', (_, bytes) => {
  const nameOffset = bytes.length - 12;
  const repairedOffsets = [];
  for (let offset = Math.max(6, nameOffset - 300); offset < nameOffset; offset++) {
    if (listRepairs([removeByte(bytes, offset)]).length > 0) repairedOffsets.push(offset);
  }
  expect(repairedOffsets).toEqual([]);
});

test('an XG byte count is corrected when the checksum confirms it', () => {
  expect(listRepairs([replaceByte(parseHex(XG_DUMP), 5, 0x21)])[0].messages).toEqual([parseHex(XG_DUMP)]);
});

test('clearing bit 7 is a separate repair with a caution', () => {
  const damaged = replaceByte(BANK, 200, BANK[200] | 0x80);
  const [frameRepair, highBitRepair] = listRepairs([damaged, corruptChecksum(BANK)]);
  expect(frameRepair.messages).toEqual([damaged, BANK]);
  expect(highBitRepair).toMatchObject({ kind: 'high-bits', messages: [BANK, BANK] });
  expect(highBitRepair.cautions[0]).toContain('the sound may differ');
});

test('the repair of a voice that ends in 3F warns about the volca fm', () => {
  expect(listRepairs([replaceByte(buildDx7Voice(), 161, 0x3f)])[0].cautions).toEqual([
    expect.stringContaining('volca fm'),
  ]);
});

test.each([
  ['an unknown device', parseHex('F0 7D 01 02 03')],
  ['an unknown Yamaha layout', parseHex('F0 43 00 6B 00 01 02 03 04 05 06 F7')],
  ['a format without a checksum', parseHex('F0 43 10 4C 00 00 7E 00')],
  ['a truncated bank', BANK.slice(0, 520)],
  ['a DX7 bank that lost a data byte', removeByte(BANK, 1000)],
  ['a 4-op bank that lost a data byte', removeByte(buildFourOpBank(), 63)],
  ['a reface DX block that lost a data byte', removeByte(buildRefaceDxVoice()[1], 11)],
  ['a bank with an extra byte', Uint8Array.of(...BANK.slice(0, 100), 5, ...BANK.slice(100))],
  ['an XG dump that lost a data byte', removeByte(parseHex(XG_DUMP), 10)],
])('no repair is offered for %s', (_, bytes) => {
  expect(listRepairs([bytes]).map(({ title }) => title)).toEqual([]);
});
