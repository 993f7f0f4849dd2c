import { listInstruments } from '@/src/sysex/instruments/instruments';
import { searchInstruments } from '../instrumentSearch';

const searchIds = (query: string) => searchInstruments(listInstruments(), query).map(({ id }) => id);

it.each([
  ['jv2080', 'roland-jv2080'],
  ['JV 2080', 'roland-jv2080'],
  ['prophet08', 'sequential-prophet-08'],
  ['Prophet ’08', 'sequential-prophet-08'],
  ['dsi tetra', 'sequential-tetra'],
  ['03r/w', 'korg-03rw'],
])('finds "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it('treats a query as text', () => {
  expect(searchIds('(d.*)')).toEqual([]);
});
