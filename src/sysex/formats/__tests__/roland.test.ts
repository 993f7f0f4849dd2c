import * as fc from 'fast-check';
import { encodeText, parseHex } from '@/dev/fixtures/bytes';
import {
  buildRolandMessage,
  buildRolandPackets,
  createPatchData,
  frameMessage,
  packNibbles,
} from '@/dev/fixtures/payloads';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { buildRequestSteps, findReadBackRequest } from '@/src/sysex/instruments/requests';
import { convertToEditBuffer, extractPatch, renamePatch } from '@/src/sysex/patches/patchOperations';
import { listSounds } from '@/src/sysex/patches/sounds';

const inspectMessage = (bytes: Uint8Array) => inspectMessages([bytes]).messages[0];
const listNames = (messages: Uint8Array[]) => inspectMessages(messages).patches.map((patch) => patch.name);

describe('frame', () => {
  it.each([
    ['2B', 'U-20/U-220'],
    ['00 06', 'JP-8000'],
    ['00 00 64', 'INTEGRA-7'],
    ['00 00 00 0E', 'JD-Xi'],
    ['00 00 00 00 12', 'JUNO-X'],
    ['01 05 06', 'GAIA 2'],
    ['01 06 12', null],
    ['00 00 00 44', null],
  ])('starts the checksum after model ID %s', (modelId, model) => {
    const buildDataSet = (checksum: string) =>
      parseHex(`F0 41 10 ${modelId} 12 01 00 00 00 05 ${checksum} F7`);
    expect(inspectMessage(buildDataSet('7A'))).toMatchObject({ model, checksum: 'valid', deviceChannel: 17 });
    expect(inspectMessage(buildDataSet('7B')).checksum).toBe('invalid');
  });

  it('gives GS Reset its documented gap', () => {
    expect(inspectMessage(parseHex('F0 41 10 42 12 40 00 7F 00 41 F7'))).toMatchObject({
      label: 'GS Reset',
      checksum: 'valid',
      gap: { ms: 50, source: 'documented' },
    });
  });

  it.each([
    // The first also matches the header of a JP-8000 data set.
    ['Juno-106', frameMessage('F0 41 30 00 06 12', createPatchData(17))],
    ['Alpha Juno', frameMessage('F0 41 35 00 23 20 01', createPatchData(46))],
    ['JX-10', frameMessage('F0 41 37 00 24 30', createPatchData(99))],
    [null, parseHex('F0 41 00 14 43 F7')],
  ])('reports no checksum in a message without one (%s)', (model, bytes) => {
    expect(inspectMessage(bytes)).toMatchObject({ model, checksum: 'none', warnings: [] });
  });
});

describe('D-50', () => {
  const HEADER = 'F0 41 02 14 12';
  const createPatch = (nameCodes: number[]) =>
    createPatchData(448, { 384: String.fromCharCode(...nameCodes).padEnd(18, '\0') });
  const patch = createPatch([1, 26, 0, 27, 52, 53, 62, 63]);
  const buildBank = (secondPatch = patch) =>
    buildRolandPackets(
      HEADER,
      [2, 0, 0],
      [patch, secondPatch, ...new Array(62).fill(patch), createPatchData(6016)].flat(),
    );
  const editBuffer = buildRolandPackets(HEADER, [0, 0, 0], patch, 64);
  const bank = inspectMessages(buildBank());

  it('reads 64 patches that straddle 136 messages', () => {
    expect(bank.dumps).toMatchObject([{ messageCount: 136, patchCount: 64, missingBlocks: [] }]);
    expect(bank.patches[63]).toMatchObject({ name: 'AZ az10-', slotLabel: '88' });
    expect(bank.messages[1].effect.slotLabels).toEqual(['11', '12']);
  });

  it('renames and extracts a patch of a bank', () => {
    expect(renamePatch(bank, 1, 'B9').join()).toBe(buildBank(createPatch([2, 61])).join());
    expect(extractPatch(bank, 5)).toEqual(editBuffer);
  });

  it('names the patches that a lost message damages', () => {
    const { dumps, patches } = inspectMessages(buildBank().filter((_, index) => index !== 2));
    expect(dumps[0].missingBlocks).toEqual(['part of patch 12']);
    expect(patches.slice(0, 3).map(({ capabilities }) => capabilities.canExtract)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('starts a new patch at a repeated address', () => {
    const second = buildRolandPackets(HEADER, [0, 0, 0], createPatch([2]), 64);
    expect(listNames([...editBuffer, ...second])).toEqual(['AZ az10-', 'B']);
  });

  it('reads the same sound from any packet size, in either order', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 256 }), fc.boolean(), (packetLength, isReversed) => {
        const packets = buildRolandPackets(HEADER, [0, 0, 0], patch, packetLength);
        if (isReversed) packets.reverse();
        expect(listNames(packets)).toEqual(['AZ az10-']);
        expect(listSounds(packets)).toEqual(listSounds(editBuffer));
      }),
      { seed: 50, numRuns: 25 },
    );
  });

  it('does not report a parameter edit as an incomplete dump', () => {
    const { messages, patches } = inspectMessages([buildRolandMessage(HEADER, [0, 0, 13], [50])]);
    expect(messages[0]).toMatchObject({ warnings: [], effect: { kind: 'edit-buffer' } });
    expect(patches).toEqual([]);
  });
});

describe('MT-32 and D-10', () => {
  const HEADER = 'F0 41 10 16 12';
  const tone = createPatchData(246, { 0: 'Soft Brass' });

  it.each([0, 10])('reads a stored tone with %i padding bytes', (paddingLength) => {
    const inspection = inspectMessages([
      buildRolandMessage(HEADER, [8, 0x7e, 0], tone.concat(new Array(paddingLength).fill(0))),
    ]);
    expect(inspection.patches).toMatchObject([{ name: 'Soft Brass', slot: 63 }]);
    expect(convertToEditBuffer(inspection, 0)).toEqual([buildRolandMessage(HEADER, [4, 0, 0], tone)]);
    expect(findReadBackRequest(inspection, 0)?.parameters).toEqual({ channel: 17, slotIndex: 63 });
  });

  it('reads 128 patches that span messages', () => {
    const names = Array.from({ length: 128 }, (_, index) => `Patch number ${index}`);
    const image = names.flatMap((name) => createPatchData(38, { 21: name.padEnd(16) }));
    expect(listNames(buildRolandPackets(HEADER, [7, 0, 0], image))).toEqual(names);
  });

  it('does not read display text as a name', () => {
    expect(listNames([buildRolandMessage(HEADER, [0x20, 0, 0], encodeText('Insert disk 2', 20))])).toEqual(
      [],
    );
  });
});

it('extracts a JD-800 patch to the edit buffer', () => {
  const patches = ['First', 'Second'].map((name) => createPatchData(384, { 0: name.padEnd(16) }));
  const inspection = inspectMessages(buildRolandPackets('F0 41 10 3D 12', [5, 0, 0], patches.flat()));
  const expected = buildRolandPackets('F0 41 10 3D 12', [0, 0, 0], patches[1]);
  expect(extractPatch(inspection, 1)).toEqual(expected);
  expect(listNames(expected)).toEqual(['Second']);
});

// prettier-ignore
describe.each([
  ['JV-80', '46', [0x01, 0x45], [0x00, 0x08], '20 28 29 2A 2B', [34, 115, 115, 115, 115]],
  ['JV-880', '46', [0x01, 0x45], [0x00, 0x08], '20 28 29 2A 2B', [34, 116, 116, 116, 116]],
  ['JV-1080', '6A', [0x11, 0x05], [0x03, 0x00], '00 10 12 14 16', [72, 129, 129, 129, 129]],
  ['JV-2080', '6A', [0x11, 0x05], [0x03, 0x00], '00 10 12 14 16', [74, 129, 129, 129, 129]],
  ['XV', '00 10', [0x30, 0x05], [0x1f, 0x00], '00 02 04 06 10 20 22 24 26', [79, 145, 52, 83, 41, 137, 137, 137, 137]],
])('%s', (_, modelId, storedAddress, temporaryAddress, blockHex, sizes) => {
  const buildPatch = (address: number[]) =>
    Array.from(parseHex(blockHex), (block, index) =>
      buildRolandMessage(`F0 41 10 ${modelId} 12`, [...address, block, 0], createPatchData(sizes[index], { 0: 'Super JV Pad' })));
  const inspection = inspectMessages(buildPatch(storedAddress));

  it('groups its blocks into one patch', () => {
    expect(inspection.patches).toMatchObject([{ name: 'Super JV Pad', slot: 5 }]);
    expect(inspection.messages.flatMap(({ warnings }) => warnings)).toEqual([]);
    expect(convertToEditBuffer(inspection, 0)).toEqual(buildPatch(temporaryAddress));
  });

  it('names a missing block', () => {
    expect(inspectMessages(buildPatch(storedAddress).slice(0, -1)).dumps[0].missingBlocks).toEqual(['tone 4']);
  });

  it('is read back with its own block sizes', () => {
    const { preset, parameters } = findReadBackRequest(inspection, 0)!;
    const requestedSizes = buildRequestSteps(preset, parameters)
      .map((step) => step.kind === 'sysex' && step.bytes.at(-4)! * 128 + step.bytes.at(-3)!);
    expect(requestedSizes).toEqual(sizes);
  });
});

describe('Alpha Juno bank', () => {
  function buildBank(firstNameCodes: number[]) {
    const createTone = (codes: number[]) => {
      const nameBytes = Array.from({ length: 10 }, (_, index) => (codes[index] ?? 62) | 0xc0);
      return createPatchData(32, { 21: String.fromCharCode(...nameBytes) });
    };
    return Array.from({ length: 16 }, (_, index) => {
      const tones = [index === 0 ? firstNameCodes : [], [], [], []].flatMap(createTone);
      return frameMessage('F0 41 37 00 23 20 01 00', [4 * index], packNibbles(tones));
    });
  }
  const messages = buildBank([0, 25, 62, 26, 51, 52, 61, 63]);

  it('is one dump of 64 tones', () => {
    const { dumps, patches } = inspectMessages([...messages, ...messages]);
    expect(dumps).toMatchObject(new Array(2).fill({ messageCount: 16, patchCount: 64, missingBlocks: [] }));
    expect([patches[0].name, patches[63].slotLabel]).toEqual(['AZ az09-', '88']);
  });

  it('names the tones of missing messages', () => {
    const { dumps } = inspectMessages([messages[0], ...messages.slice(2, 15)]);
    expect(dumps[0].missingBlocks).toEqual(['tones 15–18', 'tones 85–88']);
  });

  it('keeps the parameter bits of the name bytes in a rename', () => {
    expect(renamePatch(inspectMessages(messages), 0, 'B1')).toEqual(buildBank([1, 53]));
  });
});
