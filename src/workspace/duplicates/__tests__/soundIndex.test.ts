import * as fc from 'fast-check';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank, buildFourOpVoice } from '@/dev/fixtures/fourOp';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import * as dumps from '@/src/sysex/inspection/dumps';
import * as sounds from '@/src/sysex/patches/sounds';
import { BLOCKING_TASK, TaskCancelledError } from '@/src/sysex/task';
import { SoundIndexer } from '../SoundIndexer';
import { findRenamedSounds, findRepeatedSounds, findSoundLocations, getSoundId } from '../soundQueries';

async function openLibrary(overrides) {
  const { workspace, storage } = await openMemoryWorkspace(overrides);
  const indexer = new SoundIndexer(workspace);
  return {
    workspace,
    storage,
    updateIndex: (task = BLOCKING_TASK) => indexer.updateIndex(task),
    addEntry: (name, ...messages) =>
      workspace.addEntry({ name, origin: 'import', messages: messages.map((bytes) => ({ bytes })) }),
  };
}

const formatLocation = ({ entry, slotLabel, name }) => `${entry.name} ${Number(slotLabel)} ${name}`;
const formatGroups = (groups) => groups.map(({ namedLocations }) => namedLocations.map(formatLocation));
const listLocations = (index, entry, patchIndex) =>
  findSoundLocations(index, getSoundId(index, entry, patchIndex))
    .map(formatLocation)
    .sort();
const createNames = (nameBySlotIndex) =>
  Array.from({ length: 32 }, (_, slotIndex) => nameBySlotIndex[slotIndex]);

afterEach(() => jest.restoreAllMocks());

describe('same sound', () => {
  it('shows a sound in file A slot 21 and file B slot 16 at both locations, with their own names', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    await addEntry(
      'A',
      buildDx7Bank({ seed: 1, voiceSeeds: { 20: 999 }, names: createNames({ 20: 'GLASS EP' }) }),
    );
    await addEntry(
      'B',
      buildDx7Bank({ seed: 2, voiceSeeds: { 15: 999 }, names: createNames({ 15: 'E.PIANO 7' }) }),
    );
    expect(formatGroups(await findRenamedSounds(await updateIndex(), BLOCKING_TASK))).toEqual([
      ['A 21 GLASS EP', 'B 16 E.PIANO 7'],
    ]);
  });

  it('keeps 32 slots and the exact bytes of a bank that holds one sound under two names', async () => {
    const { workspace, addEntry, updateIndex } = await openLibrary();
    const bank = buildDx7Bank({ voiceSeeds: { 5: 0 } });
    const entry = await addEntry('A', bank);
    expect(listLocations(await updateIndex(), entry, 0)).toEqual(['A 1 VOICE 01', 'A 6 VOICE 06']);
    expect(entry.summary.patchCount).toBe(32);
    expect((await workspace.loadMessages(entry.id)).map(({ bytes }) => [...bytes])).toEqual([[...bank]]);
  });

  it('ignores name, slot, channel, unused bits and packing, but no parameter', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    const entry = await addEntry('Single', buildDx7Voice({ seed: 3, name: 'ALONE', channel: 6 }));
    const algorithmOffset = 6 + 3 * 128 + 110;
    const [unusedBitBank, changedBank] = [buildDx7Bank(), buildDx7Bank()];
    unusedBitBank[algorithmOffset] ^= 0x40;
    changedBank[algorithmOffset] ^= 0x01;
    await addEntry('Unused bit', unusedBitBank);
    await addEntry('Other algorithm', changedBank);
    expect(listLocations(await updateIndex(), entry, 0)).toEqual(['Single 1 ALONE', 'Unused bit 4 VOICE 04']);
  });

  it('matches a TX81Z voice of two messages with its slot in a bank', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    const entry = await addEntry('Bank', buildFourOpBank());
    await addEntry('Single', ...buildFourOpVoice({ seed: 7, name: 'LatelyBass' }));
    expect(listLocations(await updateIndex(), entry, 7)).toEqual(['Bank 8 VOICE 08', 'Single 1 LatelyBass']);
  });

  it('does not compare damaged patches', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    const bank = buildDx7Bank();
    bank[10] = bank[138] = 0x9c;
    const entry = await addEntry('Damaged', bank);
    const index = await updateIndex();
    expect(listLocations(index, entry, 0)).toEqual([]);
    expect(await findRenamedSounds(index, BLOCKING_TASK)).toEqual([]);
  });

  it('lists the repeated sounds of one entry, but not those that only an identical file shares', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    await addEntry('Single', buildDx7Voice({ seed: 2, name: 'ALONE' }));
    await addEntry('Copy', buildDx7Bank());
    const entry = await addEntry('Bank', buildDx7Bank());
    const groups = await findRepeatedSounds(await updateIndex(), entry, BLOCKING_TASK);
    expect(formatGroups(groups)).toEqual([['Bank 3 VOICE 03', 'Single 1 ALONE']]);
    expect(groups[0].locationCount).toBe(3);
  });
});

describe('SoundIndexer', () => {
  it('reads identical files once, and after a restart reads none', async () => {
    const library = await openLibrary();
    const visitDumps = jest.spyOn(dumps, 'visitDumps');
    const entry = await library.addEntry('A', buildDx7Bank());
    await library.addEntry('B', buildDx7Bank());
    await library.updateIndex();
    const restarted = await openLibrary({ storage: library.storage });
    expect(listLocations(await restarted.updateIndex(), entry, 1)).toEqual(['A 2 VOICE 02', 'B 2 VOICE 02']);
    expect(visitDumps).toHaveBeenCalledTimes(1);
  });

  it('reads only a new entry and the entry that confirms its match', async () => {
    const { addEntry, updateIndex } = await openLibrary();
    for (let seed = 0; seed < 5; seed++) await addEntry(`Bank${seed}`, buildDx7Bank({ seed }));
    await updateIndex();
    const visitDumps = jest.spyOn(dumps, 'visitDumps');
    const entry = await addEntry('New', buildDx7Voice({ seed: 64, name: 'ALONE' }));
    expect(listLocations(await updateIndex(), entry, 0)).toEqual(['Bank2 1 VOICE 01', 'New 1 ALONE']);
    expect(visitDumps).toHaveBeenCalledTimes(2);
  });

  it('ignores a cache of another recogniser version, and recovers from a cancelled update', async () => {
    const { workspace, addEntry, updateIndex } = await openLibrary();
    const entry = await addEntry('A', buildDx7Bank());
    await workspace.saveCache(
      'sounds',
      `1/0\n${JSON.stringify([[0], [[entry.contentHash, Array(32).fill(0)]]])}`,
    );
    const cancelledTask = { reportProgress: () => Promise.reject(new TaskCancelledError()) };
    await expect(updateIndex(cancelledTask)).rejects.toThrow(TaskCancelledError);
    expect(listLocations(await updateIndex(), entry, 0)).toEqual(['A 1 VOICE 01']);
  });

  it('stays exact through additions, deletions and restarts when every fingerprint collides', async () => {
    jest.spyOn(sounds, 'computeFingerprint').mockReturnValue(1);
    const operations = fc.array(
      fc.oneof(
        fc.tuple(fc.nat(3), fc.nat(1)),
        fc.tuple(fc.nat(3), fc.nat(1)),
        fc.constantFrom('delete', 'restart'),
      ),
      {
        minLength: 8,
        maxLength: 16,
      },
    );
    await fc.assert(
      fc.asyncProperty(operations, async (steps) => {
        let library = await openLibrary();
        for (const step of steps) {
          if (step === 'restart') library = await openLibrary({ storage: library.storage });
          else if (step === 'delete')
            await library.workspace.deleteEntries([library.workspace.store.getState().entries[0]?.id]);
          else
            await library.addEntry(
              `Seed${step[0]}`,
              buildDx7Voice({ seed: step[0], name: `NAME${step[1]}` }),
            );
          const index = await library.updateIndex();
          for (const entry of index.entries) {
            const expectedLocations = index.entries
              .filter(({ name }) => name === entry.name)
              .map(({ name, summary }) => `${name} 1 ${summary.patchNames}`);
            expect(listLocations(index, entry, 0)).toEqual(expectedLocations.sort());
          }
        }
      }),
      { seed: 6, numRuns: 25 },
    );
  });
});
