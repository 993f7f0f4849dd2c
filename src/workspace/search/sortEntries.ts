import type { Entry } from '../entities';
import { getModelLabel } from './libraryFilters';
import { normalizeSearchText } from './searchText';

/** `relevance` is newest first, and lets a search move its best matches to the top. */
export type SortOrder = 'relevance' | 'oldest' | 'name' | 'model' | 'size';

const nameKeys = new WeakMap<Entry, string>();

// Padding numbers puts "Bank 2" before "Bank 10". Intl.Collator would call native code per comparison on Android.
function getNameKey(entry: Entry): string {
  const key =
    nameKeys.get(entry) ??
    normalizeSearchText(entry.name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  nameKeys.set(entry, key);
  return key;
}

function sortByKey(entries: readonly Entry[], getKey: (entry: Entry) => string | number): Entry[] {
  return entries
    .map((entry) => ({ entry, key: getKey(entry) }))
    .sort((left, right) => (left.key < right.key ? -1 : left.key > right.key ? 1 : 0))
    .map(({ entry }) => entry);
}

/** Sorts entries, which the workspace lists oldest first. */
export function sortEntries(entries: readonly Entry[], order: SortOrder): readonly Entry[] {
  switch (order) {
    case 'relevance':
      return entries.slice().reverse();
    case 'oldest':
      return entries;
    case 'name':
      return sortByKey(entries, getNameKey);
    case 'model':
      return sortByKey(entries, (entry) => `${getModelLabel(entry).toLowerCase()}\n${getNameKey(entry)}`);
    case 'size':
      return sortByKey(entries, (entry) => -entry.summary.byteCount);
  }
}
