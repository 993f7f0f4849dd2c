import type { BankFamily } from '@/src/sysex/inspection/summary';
import type { Entry } from '../entities';
import { getMetadataText } from '../search/searchEntries';
import { listEntryPatches, searchPatches, type EntryPatch } from '../search/searchPatches';
import { filterByQuery } from '../search/searchText';

/** Returns the kind of bank that can hold a patch, or null. */
export function getVoiceFamily(entry: Entry, patchIndex: number): BankFamily | null {
  const run = entry.summary.voiceRuns.find(
    ({ startIndex, count }) => patchIndex >= startIndex && patchIndex < startIndex + count,
  );
  return run?.family ?? null;
}

/** Lists the entries that hold a voice of `family`, newest first. */
export function listVoiceEntries(entries: readonly Entry[], family: BankFamily): Entry[] {
  return entries.filter((entry) => entry.summary.voiceRuns.some((run) => run.family === family)).reverse();
}

/** One slot of identical files has one key. */
export function getVoiceKey({ entry, patchIndex }: EntryPatch): string {
  return `${entry.contentHash}:${patchIndex}`;
}

function selectDistinctVoices(patches: readonly EntryPatch[], family: BankFamily): EntryPatch[] {
  const voicesByKey = new Map<string, EntryPatch>();
  for (const patch of patches) {
    const key = getVoiceKey(patch);
    if (!voicesByKey.has(key) && getVoiceFamily(patch.entry, patch.patchIndex) === family)
      voicesByKey.set(key, patch);
  }
  return [...voicesByKey.values()];
}

export interface VoiceSearchResult {
  voices: EntryPatch[];
  /** True when a larger minCount may find more. */
  hasMore: boolean;
}

/** Returns at least `minCount` matching voices of `family`, or all of them. No message is loaded. */
export function searchVoices(
  entries: readonly Entry[],
  family: BankFamily,
  query: string,
  minCount: number,
): VoiceSearchResult {
  for (let limit = minCount * 2; ; limit *= 4) {
    const patches = searchPatches(entries, query, limit);
    const result = { voices: selectDistinctVoices(patches, family), hasMore: patches.length === limit };
    if (!result.hasMore || result.voices.length >= minCount) return result;
  }
}

/** Returns the starred voices, and the starred entries that are one voice, that match `query`. */
export function searchFavouriteVoices(
  entries: readonly Entry[],
  family: BankFamily,
  query = '',
): EntryPatch[] {
  const patches = entries.flatMap((entry) =>
    listEntryPatches(
      entry,
      entry.favourite && entry.summary.patchCount === 1 ? [0] : entry.favouritePatchIndexes,
    ),
  );
  const matches = filterByQuery(patches, query, ({ name, entry }) => `${name}\n${getMetadataText(entry)}`);
  return selectDistinctVoices(matches, family);
}
