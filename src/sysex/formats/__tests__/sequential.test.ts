import { encodeText } from '@/dev/fixtures/bytes';
import { createPatchData, frameMessage, packSevenInEight } from '@/dev/fixtures/payloads';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { convertToEditBuffer, renamePatch } from '@/src/sysex/patches/patchOperations';
import { listSounds } from '@/src/sysex/patches/sounds';

const buildDump = (header: string, length: number, names: Record<number, string>) =>
  frameMessage(header, packSevenInEight(createPatchData(length, names, 0xff)));

describe.each([
  ["Prophet '08", '01 23', 446, 384, 184, 16, 'published', '2-006'],
  ["Prophet '08", '01 24', 446, 384, 184, 16, 'published', '2-006'],
  ['Mopho', '01 25', 300, 256, 184, 16, 'community', '2-006'],
  ['Mopho', '01 27', 300, 256, 184, 16, 'community', '2-006'],
  ['Tetra', '01 26', 446, 384, 184, 16, 'community', '2-006'],
  ['Mopho x4', '01 29', 300, 256, 184, 16, 'community', '2-006'],
  ['Prophet 12', '01 2A', 1178, 1024, 402, 20, 'community', 'U2-06'],
  ['Pro 2', '01 2C', 1178, 1024, 378, 20, 'community', 'U2-06'],
  ['Prophet-6', '01 2D', 1178, 1024, 107, 20, 'community', '105'],
  ['OB-6', '01 2E', 1178, 1024, 107, 20, 'community', '105'],
  ['Prophet Rev2', '01 2F', 2346, 2046, 235, 20, 'community', 'U2-006'],
  ['Prophet X', '01 30', 4690, 4097, 418, 20, 'community', 'U2-006'],
  ['Pro 3', '01 31', 4695, 4102, 321, 20, 'community', 'U2-006'],
  ['Prophet-5/10', '01 32', 159, 133, 65, 20, 'community', '216'],
  ['Take 5', '01 35', 4695, 4102, 195, 20, 'community', '2-06'],
  ['Trigon-6', '01 39', 1178, 1024, 116, 20, 'community', '105'],
  ['Fourm', '01 3B', 4695, 4102, 89, 20, 'community', '2-006'],
  ['OB-X8', '10 58', 599, 518, 102, 20, 'community', '2-006'],
  ['TEO-5', '10 5A', 4695, 4102, 159, 20, 'community', '2-06'],
])(
  '%s (F0 %s)',
  (model, id, messageLength, dataLength, nameOffset, nameLength, nameRecognition, slotLabel) => {
    const name = 'Twenty characters ok'.slice(0, nameLength);
    const buildProgram = (command: string, text = name) =>
      buildDump(`F0 ${id} ${command}`, dataLength, { [nameOffset]: text.padEnd(nameLength) });
    const inspection = inspectMessages([buildProgram('02 01 05')]);

    it('reads a stored program', () => {
      expect(inspection.patches).toMatchObject([{ model, name, nameRecognition, slotLabel }]);
      expect(inspection.messages[0]).toMatchObject({
        expectedLengths: [messageLength],
        warnings: [],
        checksum: 'none',
        deviceChannel: null,
        effect: { kind: 'stored' },
        gap: { ms: 150, source: 'suggested' },
      });
    });

    it('renames it and converts it to the edit-buffer form', () => {
      expect(renamePatch(inspection, 0, 'Pad').join()).toBe(buildProgram('02 01 05', 'Pad').join());
      expect(convertToEditBuffer(inspection, 0).join()).toBe(buildProgram('03').join());
    });
  },
);

it('compares Rev2 sounds without the names of both layers', () => {
  const [first, second] = listSounds([
    buildDump('F0 01 2F 02 00 00', 2046, { 235: 'One', 1259: 'Two' }),
    buildDump('F0 01 2F 03', 2046, { 235: 'Three', 1259: 'Four' }),
  ]);
  expect(first).not.toBeNull();
  expect(first).toEqual(second);
});

it('lists no patch for a playlist or for a program that ends before its name', () => {
  const { patches, messages } = inspectMessages([
    frameMessage('F0 01 2A 5C', createPatchData(320)),
    frameMessage('F0 01 26 02 02 00', createPatchData(25)),
  ]);
  expect(patches).toEqual([]);
  expect(messages).toMatchObject([
    { label: 'Playlist', warnings: [] },
    { model: 'Tetra', warnings: [{ code: 'length' }] },
  ]);
});

it('does not report an out-of-range program number as a slot of the next bank', () => {
  const { patches, messages } = inspectMessages([buildDump('F0 01 32 02 00 30', 133, { 65: 'Far' })]);
  expect(patches[0].slot).toBeNull();
  expect(messages[0].notes).toHaveLength(1);
});

it('names a Tetra combo after its first voice', () => {
  const names = { 184: 'First voice     ', 440: 'Second voice    ' };
  const inspection = inspectMessages([buildDump('F0 01 26 22 7F', 1024, names)]);
  expect(inspection.patches).toMatchObject([{ noun: 'combo', name: 'First voice', slot: 127 }]);
  expect(convertToEditBuffer(inspection, 0)).toEqual([buildDump('F0 01 26 37', 1024, names)]);
});

it('reads the name of an OB-X8 split and does not offer to rename it', () => {
  const { patches } = inspectMessages([
    buildDump('F0 10 58 07 00 03', 133, { 3: 'My Split'.padEnd(20, '\0') }),
  ]);
  expect(patches).toMatchObject([{ name: 'My Split', capabilities: { canRename: false } }]);
});

it('pairs an Evolver program only with the name message of its own slot', () => {
  const buildName = (program: string) =>
    frameMessage(`F0 01 20 01 11 02 ${program}`, encodeText('Evolving', 16));
  const inspection = inspectMessages([
    buildDump('F0 01 20 01 02 02 00', 192, {}),
    buildName('00'),
    buildDump('F0 01 20 01 02 02 01', 192, {}),
    buildName('09'),
  ]);
  expect(inspection.dumps.map((dump) => dump.messageCount)).toEqual([2, 1, 1]);
  expect(inspection.patches.slice(0, 2)).toMatchObject([
    { name: 'Evolving', slotLabel: '3-001' },
    { name: null, slotLabel: '3-002' },
  ]);
  expect(convertToEditBuffer(inspection, 0)).toEqual([buildDump('F0 01 20 01 03', 192, {})]);
});
