import * as fc from 'fast-check';
import { corruptChecksum, encodeText, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import { buildYamahaDump } from '@/dev/fixtures/yamaha';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { addVoices, buildBankEntry, createBankDraft, fillWithInitVoices, moveSlot } from '../bankDraft';
import { loadDraftVoices, loadEntryDrafts } from '../loadVoices';
import { listVoiceEntries, searchFavouriteVoices, searchVoices } from '../searchVoices';

let workspace, storage;
beforeEach(async () => ({ workspace, storage } = await openMemoryWorkspace()));

const addEntry = (name, messages, fields = {}) =>
  workspace.addEntry({ name, origin: 'import', messages: messages.map((bytes) => ({ bytes })), ...fields });
const listNames = (draft) => draft.slots.map(({ voice }) => voice?.name ?? '.').join('');
const createVoices = (names) => [...names].map((name) => ({ name, packedBase64: '', sourceName: null }));

test.each([0x09, 0x04])(
  'a bank of format %d rebuilds exactly, with unused bits and values out of range',
  (formatByte) =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ max: 0x7f, minLength: 4096, maxLength: 4096 }), async (data) => {
        const bytes = buildYamahaDump(formatByte, [...data]);
        const entry = await addEntry('Bank', [bytes]);
        const [{ draft }] = await loadEntryDrafts(workspace, entry);
        expect(buildBankEntry(draft)).toEqual({
          name: 'Bank (rebuilt)',
          origin: 'bank',
          parentId: entry.id,
          messages: [{ bytes }],
        });
      }),
      { seed: 3, numRuns: 5 },
    ),
);

test('voices fill the empty slots from a start slot and continue at the first', () => {
  const draft = addVoices(addVoices(createBankDraft('dx7'), createVoices('A')), createVoices('BCD'), 30);
  expect(listNames(draft)).toBe(`AD${'.'.repeat(28)}BC`);
  expect(listNames(moveSlot(draft, 31, 0))).toBe(`CAD${'.'.repeat(28)}B`);
  expect(() => addVoices(draft, createVoices('X'.repeat(29)))).toThrow(
    'voices must have at most 28 elements, received 29',
  );
});

test('a draft is saved only when it is full, and INIT VOICE fills it', () => {
  const draft = createBankDraft('dx7');
  expect(() => buildBankEntry(draft)).toThrow('packedVoices must have 32 elements, received 0');
  const operators = [0, 0, 0, 0, 0, 99].map((level) => `99 99 99 99 99 99 99 0 0 0 0 0 56 0 ${level} 2 0`);
  const values = `${operators.join(' ')} 99 99 99 99 50 50 50 50 0 8 35 0 0 0 49 24`.split(' ').map(Number);
  const voice = [...values, ...encodeText('INIT VOICE')];
  expect(buildBankEntry(fillWithInitVoices(draft)).messages[0].bytes).toEqual(
    buildYamahaDump(0x09, new Array(32).fill(voice).flat()),
  );
});

test('a draft survives the deletion of its source and a restart', async () => {
  const entry = await addEntry('Source', [buildDx7Bank()]);
  const { voices } = await loadDraftVoices(workspace, [{ entry, patchIndex: 1 }], BLOCKING_TASK);
  await workspace.saveBankDraft(fillWithInitVoices(addVoices(createBankDraft('dx7'), voices)));
  await workspace.deleteEntries([entry.id]);
  const { bankDraft } = (await openMemoryWorkspace({ storage })).workspace.store.getState();
  expect(buildBankEntry(bankDraft).messages[0].bytes.slice(6, 134)).toEqual(buildDx7Bank().slice(134, 262));
});

test('a single voice whose value exceeds its packed field is skipped, not altered', async () => {
  const voice = buildDx7Voice({ name: 'TOO WIDE' });
  voice[6 + 134] = 40;
  const entry = await addEntry('Edited', [voice, buildDx7Voice({ name: 'A' })]);
  const warning = 'Left out 1 damaged voice that a bank cannot hold.';
  const references = [0, 1].map((patchIndex) => ({ entry, patchIndex }));
  expect(await loadDraftVoices(workspace, references, BLOCKING_TASK)).toMatchObject({
    voices: [{ name: 'A' }],
    warning,
  });
  expect(await loadEntryDrafts(workspace, entry)).toMatchObject([{ warning }]);
});

test.each([
  ['a bad checksum', [corruptChecksum(buildDx7Bank())], /bad checksum/],
  ['DX7II additional data', [buildYamahaDump(0x06, new Array(1120).fill(0)), buildDx7Bank()], /DX7II/],
  ['only a DX7II bank selection', [parseHex('F0 43 10 19 4D 00 F7'), buildDx7Bank()], /^$/],
])('the warning for voices from a bank with %s', async (_, messages, expectedPattern) => {
  const entry = await addEntry('Source', messages);
  const picked = await loadDraftVoices(workspace, [{ entry, patchIndex: 3 }], BLOCKING_TASK);
  expect(picked.warning).toMatch(expectedPattern);
  expect((await loadEntryDrafts(workspace, entry))[0].warning).toMatch(expectedPattern);
});

test('an entry yields one draft per bank, and a damaged voice leaves its slot empty', async () => {
  const truncatedBank = buildDx7Bank({ names: ['A', 'B', 'C'] }).slice(0, 400);
  truncatedBank[140] = 0x90;
  const drafts = await loadEntryDrafts(
    workspace,
    await addEntry('Mixed', [truncatedBank, buildDx7Bank(), buildFourOpBank()]),
  );
  expect(drafts.map(({ draft }) => draft.format)).toEqual(['dx7', 'dx7', 'four-op']);
  expect(listNames(drafts[0].draft)).toBe(`A.C${'.'.repeat(29)}`);
});

test('the search lists voices of one family, and a slot of identical files once', async () => {
  const dx7Bank = buildDx7Bank({ names: ['WARM PAD'] });
  await addEntry('First', [dx7Bank]);
  await addEntry('Copy', [dx7Bank]);
  await addEntry('Mixed', [buildFourOpBank({ names: ['WARM 4OP'] }), buildDx7Voice({ name: 'WARM EP' })]);
  const entries = listVoiceEntries(workspace.store.getState().entries, 'dx7');
  const { voices, hasMore } = searchVoices(entries, 'dx7', 'warm', 100);
  expect(voices.map(({ name, patchIndex }) => [name, patchIndex])).toEqual([
    ['WARM EP', 32],
    ['WARM PAD', 0],
  ]);
  expect(hasMore).toBe(false);
  expect(searchVoices(entries, 'dx7', '', 8)).toMatchObject({
    hasMore: true,
    voices: expect.arrayContaining([voices[0]]),
  });
});

test('favourites are starred voices and starred single-voice entries', async () => {
  await addEntry('Bank', [buildDx7Bank()], { favourite: true, favouritePatchIndexes: [4] });
  await addEntry('Single', [buildDx7Voice({ name: 'SOLO' })], { favourite: true });
  await addEntry('Other family', [buildFourOpBank()], { favouritePatchIndexes: [0] });
  const { entries } = workspace.store.getState();
  expect(searchFavouriteVoices(entries, 'dx7').map(({ name }) => name)).toEqual(['VOICE 05', 'SOLO']);
  expect(searchFavouriteVoices(entries, 'dx7', 'single').map(({ name }) => name)).toEqual(['SOLO']);
});
