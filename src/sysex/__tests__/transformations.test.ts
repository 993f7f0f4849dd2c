import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { inspectMessages } from '../inspection/inspectMessages';
import {
  convertToEditBuffer,
  extractPatch,
  findPatchNameProblem,
  renamePatch,
} from '../patches/patchOperations';
import { setDeviceChannel } from '../transformations/deviceChannel';
import { convertForVolca } from '../transformations/volca';

const listChecksumResults = (messages) => inspectMessages(messages).messages.map(({ checksum }) => checksum);

describe('setDeviceChannel', () => {
  test('rewrites dumps and requests, and leaves unknown messages alone', () => {
    expect(setDeviceChannel(buildDx7Voice({ channel: 15 }), 2)).toEqual(buildDx7Voice({ channel: 2 }));
    expect(setDeviceChannel(parseHex('F0 43 20 09 F7'), 2)).toEqual(parseHex('F0 43 21 09 F7'));
    expect(setDeviceChannel(parseHex('F0 7D 00 09 F7'), 2)).toEqual(parseHex('F0 7D 00 09 F7'));
  });

  test.each([0, 17, 1.5])('rejects channel %d', (channel) => {
    expect(() => setDeviceChannel(buildDx7Voice(), channel)).toThrow(
      `channel must be in 1..16, received ${channel}`,
    );
  });
});

describe('convertForVolca', () => {
  test('gives a voice device byte 00 and enables all six operators', () => {
    const expectedBytes = Uint8Array.of(...buildDx7Voice().subarray(0, 161), 0x3f, 0xf7);
    expect(convertForVolca(buildDx7Voice({ channel: 9 }))).toEqual(expectedBytes);
  });

  test('keeps the checksum of a bank, and leaves a 4-op bank alone', () => {
    expect(convertForVolca(buildDx7Bank({ channel: 9 }))).toEqual(buildDx7Bank());
    expect(convertForVolca(buildFourOpBank({ channel: 9 }))).toEqual(buildFourOpBank({ channel: 9 }));
  });
});

describe('renamePatch', () => {
  test('equals a bank that was built with that name, and does not modify a Buffer input', () => {
    const original = Buffer.from(buildDx7Bank());
    expect(renamePatch(inspectMessages([original]), 1, '¥ BELL→')).toEqual([
      buildDx7Bank({ names: [undefined, '\\ BELL~'] }),
    ]);
    expect(original.equals(buildDx7Bank())).toBe(true);
  });

  test.each([
    ['ELEVEN CHAR', 'Use at most 10 characters.'],
    ['FLÖTE', 'The instrument cannot show “Ö”.'],
    ['🎹', 'The instrument cannot show “🎹”.'],
  ])('rejects the name %s', (name, expectedProblem) => {
    const inspection = inspectMessages([buildDx7Voice()]);
    expect(findPatchNameProblem(inspection.patches[0], name)).toBe(expectedProblem);
    expect(() => renamePatch(inspection, 0, name)).toThrow(RangeError);
  });
});

test('an invalid checksum stays invalid after a rename or a conversion to the edit buffer', () => {
  expect(
    listChecksumResults(renamePatch(inspectMessages([corruptChecksum(buildDx7Bank())]), 0, 'NEW')),
  ).toEqual(['invalid']);
  const [header, ...blocks] = buildRefaceDxVoice({ slotIndex: 3 });
  const converted = convertToEditBuffer(inspectMessages([corruptChecksum(header), ...blocks]), 0);
  expect(listChecksumResults(converted)).toEqual(['invalid', ...blocks.map(() => 'valid')]);
});

test('the intact voices of a damaged bank can be extracted, and a corrupt one cannot', () => {
  expect(extractPatch(inspectMessages([buildDx7Bank().subarray(0, 200)]), 0)).toEqual([buildDx7Voice()]);
  const bank = buildDx7Bank();
  bank[6 + 128] = 0x90;
  const inspection = inspectMessages([bank]);
  expect(extractPatch(inspection, 2)).toEqual([buildDx7Voice({ name: 'VOICE 03', seed: 2 })]);
  expect(() => extractPatch(inspection, 1)).toThrow('canExtract is false for patchIndex 1');
});
