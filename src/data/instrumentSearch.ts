import type { Instrument } from '@/src/sysex/instruments/instruments';
import { filterByQuery } from '@/src/workspace/search/searchText';

const MANUFACTURER_ALIASES = new Map([['Sequential', 'Dave Smith Instruments DSI']]);
const PUNCTUATION = /[-/'’.]/g;

/** Matches every word of `query` without punctuation, so that "jv1080", "JV 1080" and "DX-7" find their models. */
export function searchInstruments(instruments: readonly Instrument[], query: string): Instrument[] {
  return filterByQuery(instruments, query.replace(PUNCTUATION, ''), ({ manufacturer, name, format }) =>
    [manufacturer, MANUFACTURER_ALIASES.get(manufacturer), name, name.replace(/ /g, ''), format.model]
      .join(' ')
      .replace(PUNCTUATION, ''),
  );
}
