import { parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildRefaceDxVoice } from '@/dev/fixtures/refaceDx';
import { computeSha256 } from '@/dev/fixtures/sha256';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { writeChangeReport } from '../changeReport';
import { compareMessages } from '../compareMessages';
import { groupRangesByPatch } from '../rangeGroups';
import { compareSources, createEntrySnapshot, getEntrySource, getSnapshotSource } from '../sources';

const toMessages = (messages) => messages.map((bytes) => ({ bytes, sha256: computeSha256(bytes) }));
const compareBytes = (before, after) => compareMessages(toMessages(before), toMessages(after), BLOCKING_TASK);

async function createReport(before, after, header = {}) {
  const chunks = [];
  await writeChangeReport(
    header,
    await compareBytes(before, after),
    (chunk) => chunks.push(chunk),
    BLOCKING_TASK,
  );
  return JSON.parse(Buffer.concat(chunks).toString());
}

describe('compareMessages', () => {
  it('attributes each range of a bank to its voice, and the checksum to none', async () => {
    const { changes, summary } = await compareBytes(
      [buildDx7Bank({ names: ['PAD', 'GLASS EP'] })],
      [buildDx7Bank({ names: ['PAD', 'BRASS EP'] })],
    );
    expect(summary).toMatchObject({ changedCount: 1, unchangedCount: 0, rangeCount: 2, changedByteCount: 3 });
    expect(changes[0].ranges).toMatchObject([
      {
        beforeOffset: 124 + 128,
        beforeLength: 2,
        field: expect.stringMatching(/name/i),
        beforePatches: [{ index: 1, slot: '2', name: 'GLASS EP' }],
        afterPatches: [{ index: 1, slot: '2', name: 'BRASS EP' }],
      },
      { beforeOffset: 4102, field: expect.stringMatching(/checksum/i), beforePatches: [], afterPatches: [] },
    ]);
  });

  it('names both voices when a range crosses their boundary', async () => {
    const after = buildDx7Bank();
    after[133] ^= 1;
    after[134] ^= 1;
    const { changes } = await compareBytes([buildDx7Bank()], [after]);
    expect(changes[0].ranges.map(({ afterPatches }) => afterPatches.map(({ index }) => index))).toEqual([
      [0, 1],
    ]);
  });

  it('names the voice of a changed block that does not hold the name, after an inserted dump', async () => {
    const voice = buildRefaceDxVoice({ name: 'Night Keys' });
    const editedVoice = voice.map((bytes) => bytes.slice());
    editedVoice[3][12] ^= 1;
    const { changes } = await compareBytes(voice, [buildDx7Voice({ name: 'NEW' }), ...editedVoice]);
    expect(changes).toMatchObject([
      { type: 'added', after: { index: 0 }, afterPatches: [{ name: 'NEW' }] },
      {
        type: 'changed',
        before: { index: 3 },
        after: { index: 4 },
        afterPatches: [{ index: 1, name: 'Night Keys' }],
      },
    ]);
  });
});

it('groups ranges so that each changed voice is named once', async () => {
  // The device byte, voice 1 twice, its boundary with voice 2, voice 2, voice 4 and the checksum.
  const changedOffsets = [2, 10, 20, 133, 134, 140, 400, 4102];
  const after = buildDx7Bank().map((byte, offset) => (changedOffsets.includes(offset) ? byte ^ 1 : byte));
  const { changes } = await compareBytes([buildDx7Bank()], [after]);
  const groups = groupRangesByPatch(changes[0].ranges).map(({ afterPatches, ranges }) => ({
    slots: afterPatches.map(({ slot }) => slot),
    offsets: ranges.map(({ afterOffset }) => afterOffset),
  }));
  expect(groups).toEqual([
    { slots: [], offsets: [2] },
    { slots: ['1'], offsets: [10, 20] },
    { slots: ['2'], offsets: [133, 140] },
    { slots: ['4'], offsets: [400] },
    { slots: [], offsets: [4102] },
  ]);
});

describe('snapshots', () => {
  it('keep their messages, in the order of selection, after the entries are deleted', async () => {
    const { workspace, storage } = await openMemoryWorkspace();
    const voices = [0, 1, 2].map((seed) => ({ bytes: buildDx7Voice({ seed }) }));
    const entries = await workspace.addEntries(
      voices.slice(0, 2).map((voice) => ({ name: 'Voice', origin: 'import', messages: [voice] })),
    );
    const entryIds = [entries[1].id, entries[0].id];
    const snapshot = await createEntrySnapshot(workspace, 'Before', entryIds, BLOCKING_TASK);
    (await workspace.deleteEntries(entryIds)).release();
    await workspace.cleanUp();

    const restarted = (await openMemoryWorkspace({ storage })).workspace;
    const entry = await restarted.addEntry({ name: 'After', origin: 'import', messages: [voices[1]] });
    const { changes } = await compareSources(
      restarted,
      getSnapshotSource(snapshot),
      getEntrySource(entry),
      BLOCKING_TASK,
    );
    expect(changes).toMatchObject([
      { type: 'removed', before: { index: 1, sha256: computeSha256(voices[0].bytes) } },
    ]);
  });

  it('are not created without one of the selected entries', async () => {
    const { workspace } = await openMemoryWorkspace();
    const entry = await workspace.addEntry({
      name: 'Voice',
      origin: 'import',
      messages: [{ bytes: buildDx7Voice() }],
    });
    await expect(
      createEntrySnapshot(workspace, 'Partial', [entry.id, 'unknown'], BLOCKING_TASK),
    ).rejects.toThrow('unknown');
    expect(workspace.store.getState().snapshots).toEqual([]);
  });
});

describe('writeChangeReport', () => {
  it('writes the documented fields', async () => {
    const [before, after, added] = ['F0 7D 01 02 03 04 F7', 'F0 7D 01 0A 0B 04 F7', 'F0 7D 09 F7'].map(
      parseHex,
    );
    const header = {
      createdAt: '2027-01-07T21:04:12.000Z',
      before: { name: '“Été” "1"' },
      after: { name: 'After' },
    };
    expect(await createReport([before], [after, added], header)).toMatchObject({
      format: 'sevenbit-change-report',
      version: 1,
      ...header,
      summary: {
        addedCount: 1,
        removedCount: 0,
        changedCount: 1,
        unchangedCount: 0,
        rangeCount: 1,
        changedByteCount: 2,
      },
      changes: [
        {
          type: 'changed',
          before: { index: 0, length: 7, sha256: computeSha256(before) },
          after: { index: 0, length: 7, sha256: computeSha256(after) },
          ranges: [
            {
              before: { offset: 3, length: 2, hex: '02 03', patches: [] },
              after: { offset: 3, length: 2, hex: '0A 0B', patches: [] },
            },
          ],
        },
        { type: 'added', before: null, after: { index: 1, hex: 'F0 7D 09 F7' }, ranges: [] },
      ],
    });
  });

  it.each([0, 50])('writes valid JSON for %d changes', async (changeCount) => {
    const banks = Array.from({ length: changeCount }, (_, seed) => buildDx7Bank({ seed }));
    expect((await createReport([], banks)).changes).toHaveLength(changeCount);
  });
});
