import * as fc from 'fast-check';
import { corruptChecksum, parseHex } from '@/dev/fixtures/bytes';
import { buildDx7Bank, buildDx7Voice } from '@/dev/fixtures/dx7';
import { buildFourOpBank } from '@/dev/fixtures/fourOp';
import { openMemoryWorkspace } from '@/dev/openMemoryWorkspace';
import { highlightMatches } from '../highlightMatches';
import { filterEntries, listModels, listTags, NO_FILTERS } from '../libraryFilters';
import { searchEntries } from '../searchEntries';
import { findMatchingPatchIndexes, searchPatches } from '../searchPatches';
import { parseQueryWords } from '../searchText';
import { sortEntries } from '../sortEntries';

let workspace;
let entries;

const listNames = (items) => items.map(({ name }) => name);
const searchNames = (query) => listNames(searchEntries(workspace.store.getState().entries, query));

beforeEach(async () => {
  ({ workspace } = await openMemoryWorkspace());
  entries = await workspace.addEntries(
    [
      { name: 'Bank 10', tags: ['pad'], bytes: buildDx7Bank({ names: ['WARM BRASS', 'E.PIANO 1'] }) },
      {
        name: 'bank 2',
        tags: ['pad', 'gig'],
        bytes: buildDx7Bank({ names: ['PAD 9', 'WARM PAD'], seed: 1 }),
      },
      {
        name: 'Étude',
        notes: 'For Søren’s set (a+b)',
        favourite: true,
        bytes: buildDx7Voice({ name: 'EXPIANO' }),
      },
      { name: 'Warm pad take', path: 'disks/1988/take.syx', bytes: parseHex('F0 7D 01 F7') },
      { name: 'Damaged', tags: ['bass'], bytes: corruptChecksum(buildDx7Voice({ name: 'WARM BASS' })) },
    ].map(({ bytes, ...fields }) => ({ ...fields, origin: 'import', messages: [{ bytes }] })),
  );
});

describe('searchEntries', () => {
  it('requires every word, and ranks a name above a patch above scattered words', () => {
    expect(searchNames('warm pad')).toEqual(['Warm pad take', 'bank 2', 'Bank 10']);
    expect(listNames(searchEntries(entries, 'warm pad', 'unchanged'))).toEqual([
      'Bank 10',
      'bank 2',
      'Warm pad take',
    ]);
  });

  it.each([
    ['ETUDE', ['Étude']],
    ['e\u0301tude', ['Étude']],
    ["soren's", ['Étude']],
    ['(a+b)', ['Étude']],
    ['e.piano', ['Bank 10']],
    ['1988', ['Warm pad take']],
    ['dx7 gig', ['bank 2']],
    ['padgig', []],
    ['.*', []],
  ])('matches %j as literal text without case or accents', (query, expectedNames) => {
    expect(searchNames(query)).toEqual(expectedNames);
  });

  it('finds a model by its manufacturer or a compatible instrument, after the literal matches', async () => {
    await workspace.addEntries([
      { name: 'Rack', origin: 'import', messages: [{ bytes: buildFourOpBank() }] },
      { name: 'TX81Z pedal', origin: 'import', messages: [{ bytes: parseHex('F0 7D 02 F7') }] },
    ]);
    expect(searchNames('tx81z')).toEqual(['TX81Z pedal', 'Rack']);
    expect(searchNames('Yamaha DX-100')).toEqual(['Rack']);
    expect(searchNames('yam gig')).toEqual(['bank 2']);
    expect(searchNames('aha')).toEqual([]);
    expect(listNames(searchPatches(entries, 'yamaha brass', 10))).toEqual(['WARM BRASS']);
  });

  it('reflects an edit', async () => {
    expect(searchNames('encore')).toEqual([]);
    await workspace.updateEntries([entries[0].id], { notes: 'Encore' });
    expect(searchNames('encore')).toEqual(['Bank 10']);
  });
});

describe('patch matches', () => {
  it('prefers patches with every word, and otherwise lists those with any', () => {
    expect(findMatchingPatchIndexes(entries[1], ['warm', 'pad'])).toEqual([1]);
    expect(findMatchingPatchIndexes(entries[0], ['warm', 'pad'])).toEqual([0]);
  });

  it('lets entry fields supply words, after the patches that match by themselves', () => {
    expect(listNames(searchPatches(entries, 'warm pad', 10))).toEqual(['WARM PAD', 'WARM BRASS']);
    expect(searchPatches(entries, '', 40)).toHaveLength(40);
    expect(searchPatches(entries, 'e.piano', 10)).toMatchObject([{ patchIndex: 1, slotLabel: '02' }]);
  });
});

describe('filters and sorting', () => {
  it.each([
    [{ tags: ['pad', 'gig'] }, ['bank 2']],
    [{ problemsOnly: true }, ['Damaged']],
    [{ model: 'Unknown device' }, ['Warm pad take']],
  ])('filters by %j', (filters, expectedNames) => {
    expect(listNames(filterEntries(entries, { ...NO_FILTERS, ...filters }))).toEqual(expectedNames);
  });

  it('counts an entry with a starred patch as a favourite', async () => {
    await workspace.setPatchFavourite(entries[0].id, 3, true);
    const favourites = filterEntries(workspace.store.getState().entries, {
      ...NO_FILTERS,
      favouritesOnly: true,
    });
    expect(listNames(favourites)).toEqual(['Bank 10', 'Étude']);
  });

  it('lists tags and models by frequency', () => {
    expect(listTags(entries).map(({ value }) => value)).toEqual(['pad', 'bass', 'gig']);
    expect(listModels(entries)[0]).toEqual({ value: 'DX7', entryCount: 4 });
  });

  it('sorts names by number value, without case or accents', () => {
    expect(listNames(sortEntries(entries, 'name'))).toEqual([
      'bank 2',
      'Bank 10',
      'Damaged',
      'Étude',
      'Warm pad take',
    ]);
  });
});

describe('highlightMatches', () => {
  it('marks the original characters when normalisation changes the length', () => {
    expect(highlightMatches('Große Étude', ['etude', 'ss'])).toEqual([
      { text: 'Gro', isMatch: false },
      { text: 'ß', isMatch: true },
      { text: 'e ', isMatch: false },
      { text: 'Étude', isMatch: true },
    ]);
  });

  it('preserves any text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        const runs = highlightMatches(prefix + query, parseQueryWords(query));
        expect(runs.map(({ text }) => text).join('')).toBe(prefix + query);
      }),
      { seed: 7 },
    );
  });
});
