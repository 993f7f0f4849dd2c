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
import { convertToEditBuffer, findPatchNameProblem, renamePatch } from '@/src/sysex/patches/patchOperations';
import { listSounds } from '@/src/sysex/patches/sounds';
import { setDeviceChannel } from '@/src/sysex/transformations/deviceChannel';

type Names = Record<number, string>;
type BuildPatch = (header: string, names: Names) => Uint8Array;

const createPlainBuilder =
  (length: number): BuildPatch =>
  (header, names) =>
    frameMessage(header, createPatchData(length, names));

const createPackedBuilder =
  (length: number, pack: (data: number[]) => number[] = packSevenInEight): BuildPatch =>
  (header, names) =>
    frameMessage(header, pack(createPatchData(length, names, 0xff)));

const createSumBuilder =
  (length: number, initialSum = 0): BuildPatch =>
  (header, names) => {
    const data = createPatchData(length, names);
    return frameMessage(header, data, [(initialSum + computeSum(data)) % 128]);
  };

const buildMatrixPatch: BuildPatch = (header, names) => {
  const data = createPatchData(134, names, 0xff);
  return frameMessage(header, packNibbles(data), [computeSum(data) % 128]);
};

const buildWavestationPatch: BuildPatch = (header, names) => {
  const nibbles = packNibbles(createPatchData(426, names, 0xff));
  return frameMessage(header, nibbles, [computeSum(nibbles) % 128]);
};

const createVirusBuilder =
  (pageCount: number): BuildPatch =>
  (header, names) => {
    const bytes = [...parseHex(header)];
    for (let page = 0; page < pageCount; page++) {
      bytes.push(...createPatchData(256, page === 0 ? names : {}));
      bytes.push(computeSum(bytes.slice(5)) % 128);
    }
    return Uint8Array.of(...bytes, 0xf7);
  };

const createElektronBuilder =
  (length: number): BuildPatch =>
  (header, names) => {
    const payload = packSevenInEight(createPatchData(length, names, 0xff), true);
    const trailer = [computeSum(payload) % 16384, payload.length + 5].flatMap((value) => [
      value >> 7,
      value & 0x7f,
    ]);
    return frameMessage(header, payload, trailer);
  };

// prettier-ignore
const CASES: [string, string, string, string | null, BuildPatch, number, number, string?][] = [
  // model, slot label, stored header, edit-buffer header, builder, name offset, name length, padding
  ['minilogue', '131', 'F0 42 35 00 01 2C 4C 02 01', 'F0 42 35 00 01 2C 40', createPackedBuilder(448), 4, 12, '\0'],
  ['monologue', '3', 'F0 42 30 00 01 44 4C 02 00', 'F0 42 30 00 01 44 40', createPackedBuilder(448), 4, 12, '\0'],
  ['prologue', '500', 'F0 42 30 00 01 4B 4C 73 03', 'F0 42 30 00 01 4B 40', createPackedBuilder(336), 4, 12, '\0'],
  ['minilogue xd', '54', 'F0 42 30 00 01 51 4C 35 00', 'F0 42 30 00 01 51 40', createPackedBuilder(1024), 4, 12, '\0'],
  ['volca fm2', '64', 'F0 42 38 00 01 2F 4E 3F', 'F0 42 38 00 01 2F 42', createPackedBuilder(140), 118, 10],
  ['Wavestation', 'RAM2-34', 'F0 42 30 28 40 01 22', null, buildWavestationPatch, 0, 16, '\0'],
  ['DeepMind 12', 'H006', 'F0 00 20 32 20 7F 02 07 07 05', 'F0 00 20 32 20 7F 04 07', createPackedBuilder(245), 223, 16],
  ['DeepMind 12', 'A001', 'F0 00 20 32 20 03 02 06 00 00', 'F0 00 20 32 20 03 04 06', createPackedBuilder(242), 223, 16],
  ['Circuit', '64', 'F0 00 20 29 01 60 01 3F 00', 'F0 00 20 29 01 60 00 00 00', createPlainBuilder(340), 0, 16],
  ['Circuit Tracks', '10', 'F0 00 20 29 01 64 01 00 00 09 00', 'F0 00 20 29 01 64 00 00 00', createPlainBuilder(340), 0, 16],
  ['Bass Station II', '9', 'F0 00 20 29 00 33 00 01 09', 'F0 00 20 29 00 33 00 00 00', createPlainBuilder(144), 128, 16],
  ['UltraNova', 'B035', 'F0 00 20 29 03 01 7F 01 00 09 06 02 23', 'F0 00 20 29 03 01 7F 00 00 09 06 00 00', createPlainBuilder(512), 2, 16],
  ['Peak', 'A007', 'F0 00 20 29 01 10 00 7E 01 00 00 00 01 07', 'F0 00 20 29 01 10 00 7E 00 00 00 00 00 00', createPlainBuilder(512), 2, 16],
  ['Summit', 'D007', 'F0 00 20 29 01 11 01 33 01 00 00 00 04 07', 'F0 00 20 29 01 11 01 33 00 00 00 00 00 00', createPlainBuilder(512), 2, 16],
  ['Matrix-6/1000', '07', 'F0 10 06 01 07', 'F0 10 06 0D 00', buildMatrixPatch, 0, 8],
  ['Blofeld', 'H128', 'F0 3E 13 05 10 07 7F', 'F0 3E 13 05 10 7F 00', createSumBuilder(383), 363, 16],
  ['Microwave II/XT', 'B003', 'F0 3E 0E 00 10 01 02', 'F0 3E 0E 00 10 20 00', createSumBuilder(256), 240, 16],
  ['Microwave II/XT', '3', 'F0 3E 0E 00 11 00 02', null, createSumBuilder(256), 16, 16],
  ['Virus', 'B005', 'F0 00 20 33 01 03 10 02 05', 'F0 00 20 33 01 03 10 00 40', createVirusBuilder(1), 240, 10],
  ['Virus', 'A127', 'F0 00 20 33 01 10 10 01 7F', 'F0 00 20 33 01 10 10 00 40', createVirusBuilder(2), 240, 10],
  ['Virus', 'M5', 'F0 00 20 33 01 00 11 01 05', null, createVirusBuilder(1), 4, 10],
  ['K1', 'iD-8', 'F0 40 00 20 00 03 00 3F', null, createSumBuilder(87, 165), 0, 10],
  ['K1', 'Card MA-2', 'F0 40 00 20 00 03 01 41', null, createSumBuilder(75, 165), 0, 10],
  ['K4', 'B-1', 'F0 40 02 20 00 04 00 10', 'F0 40 02 23 00 04 00 00', createSumBuilder(130, 165), 0, 10],
  ['K4', 'MD-16', 'F0 40 00 20 00 04 00 7F', 'F0 40 00 23 00 04 00 40', createSumBuilder(76, 165), 0, 10],
  ['Voyager', '6', 'F0 04 01 02 03 05', 'F0 04 01 02 02', createPackedBuilder(128, packBitStream), 84, 24],
  ['Digitone', '10', 'F0 00 20 3C 0D 00 53 01 01 09', null, createElektronBuilder(302), 12, 16, '\0'],
  ['Analog Rytm', '1', 'F0 00 20 3C 07 00 53 01 01 00', null, createElektronBuilder(168), 12, 16, '\0'],
];

describe.each(CASES)('%s patch in slot %s', (...testCase) => {
  const [model, slotLabel, storedHeader, editBufferHeader, buildPatch, nameOffset, nameLength, padding] =
    testCase;
  const buildNamedPatch = (header: string, name: string) =>
    buildPatch(header, { [nameOffset]: name.padEnd(nameLength, padding) });
  const stored = buildNamedPatch(storedHeader, 'WARM PAD');
  const inspection = inspectMessages([stored]);

  it('has its name, slot and target, and no warning', () => {
    expect(inspection.patches).toMatchObject([{ model, name: 'WARM PAD', slotLabel }]);
    expect(inspection.messages[0]).toMatchObject({ warnings: [], effect: { kind: 'stored' } });
  });

  it('is renamed without a change of sound', () => {
    const renamed = buildNamedPatch(storedHeader, 'BASS');
    expect(renamePatch(inspection, 0, 'BASS')).toEqual([renamed]);
    expect(listSounds([renamed])).toEqual(listSounds([stored]));
  });

  if (editBufferHeader) {
    it('converts to the edit-buffer form on the same channel', () => {
      const expected = [buildNamedPatch(editBufferHeader, 'WARM PAD')];
      expect(convertToEditBuffer(inspection, 0)).toEqual(expected);
      expect(inspectMessages(expected).messages[0]).toMatchObject({
        warnings: [],
        effect: { kind: 'edit-buffer' },
      });
      expect(listSounds(expected)).toEqual(listSounds([stored]));
    });
  } else {
    it('has no edit-buffer form', () => {
      expect(inspection.patches[0].capabilities.canConvertToEditBuffer).toBe(false);
    });
  }
});

const readName = (bytes: Uint8Array) => inspectMessages([bytes]).patches[0].name;

it('cuts a DeepMind name at NUL and never reads its terminator', () => {
  const buildProgram = (name: string) => createPackedBuilder(245)('F0 00 20 32 20 00 04 07', { 223: name });
  expect(readName(buildProgram('Pad\0old name     '))).toBe('Pad');
  expect(readName(buildProgram('Sixteen letters!X'))).toBe('Sixteen letters!');
});

it('reads function 40 of a volca fm2 as a sequence, without a name', () => {
  const { messages, patches } = inspectMessages([
    createPackedBuilder(1920)('F0 42 30 00 01 2F 40', { 0: 'PTST' }),
  ]);
  expect(messages[0]).toMatchObject({ label: 'Current sequence', warnings: [] });
  expect(patches).toEqual([]);
});

it('reads a Matrix name in 6-bit codes, and refuses lower case', () => {
  const { patches } = inspectMessages([buildMatrixPatch('F0 10 06 01 00', { 0: '\x0f\x02-\x18 8  ' })]);
  expect(patches[0].name).toBe('OB-X 8');
  expect(findPatchNameProblem(patches[0], 'pad')).toContain('“p”');
});

it('clears the line-end bit of a Voyager name', () => {
  const name = 'Tasty Moog \xa0Bass       \xa0';
  expect(readName(createPackedBuilder(128, packBitStream)('F0 04 01 00 02', { 84: name }))).toBe(
    'Tasty Moog  Bass',
  );
});

it('reads a Circuit Mono Station patch', () => {
  expect(readName(createPlainBuilder(125)('F0 00 20 29 01 61 00 00 00', { 0: 'Sixteen letters!' }))).toBe(
    'Sixteen letters!',
  );
});

it('accepts 7F as any Blofeld checksum, and no other wrong value', () => {
  const readChecksum = (value: number) =>
    inspectMessages([frameMessage('F0 3E 13 00 10 00 00', new Array(383).fill(0), [value])]).messages[0]
      .checksum;
  expect([0x00, 0x7f, 0x7e].map(readChecksum)).toEqual(['valid', 'valid', 'invalid']);
});

it('adjusts both Virus TI checksums to a new device ID', () => {
  const buildSingle = (device: string) => createVirusBuilder(2)(`F0 00 20 33 01 ${device} 10 01 00`, {});
  expect(setDeviceChannel(buildSingle('00'), 6)).toEqual(buildSingle('05'));
});

it.each([
  ['a Virus single for a part', createVirusBuilder(2)('F0 00 20 33 01 00 10 00 03', {})],
  ['an UltraNova patch for bank 0', createPlainBuilder(512)('F0 00 20 29 03 01 7F 01 00 09 06 00 23', {})],
])('does not read %s back from the first stored slot', (_, bytes) => {
  expect(findReadBackRequest(inspectMessages([bytes]), 0)).toBeNull();
});

it('checks an Elektron sound against its own length field', () => {
  const bytes = createElektronBuilder(302)('F0 00 20 3C 0D 00 53 01 01 00', {});
  bytes[bytes.length - 2] ^= 1;
  expect(inspectMessages([bytes]).messages[0].warnings).toMatchObject([{ code: 'byte-count' }]);
});

it.each([
  ['Novation Super Bass Station', 'F0 00 20 29 01 04 00 00 00', 340],
  ['Studiologic Sledge', 'F0 3E 15 00 10 00 00', 384],
  ['Behringer product other than the DeepMind', 'F0 00 20 32 00 01 24 00', 282],
  ['Kawai K5', 'F0 40 00 20 00 02 00 00', 88],
])('leaves a %s unverified', (_, header, length) => {
  const { messages, patches } = inspectMessages([createPlainBuilder(length)(header, {})]);
  expect(messages[0]).toMatchObject({ model: null, recognition: 'unverified' });
  expect(patches).toEqual([]);
});
