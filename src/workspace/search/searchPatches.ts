import type { Entry } from '../entities';
import { findModels } from './modelKeywords';
import { getMetadataText, searchEntries } from './searchEntries';
import { normalizeSearchText, parseQueryWords } from './searchText';

export interface EntryPatch {
  entry: Entry;
  patchIndex: number;
  /** Empty for a blank or absent name. */
  name: string;
  slotLabel: string;
}

/** Lists the patches at patchIndexes, or all of them, from the stored summary. No message is loaded. */
export function listEntryPatches(entry: Entry, patchIndexes?: readonly number[]): EntryPatch[] {
  const { patchCount, patchNames, slotLabels } = entry.summary;
  if (patchCount === 0 || patchIndexes?.length === 0) return [];
  const names = patchNames.split('\n');
  const labels = slotLabels?.split('\n');
  return (patchIndexes ?? names.map((_, index) => index))
    .filter((patchIndex) => patchIndex < patchCount)
    .map((patchIndex) => ({
      entry,
      patchIndex,
      name: names[patchIndex],
      slotLabel: labels?.[patchIndex] ?? String(patchIndex + 1).padStart(2, '0'),
    }));
}

function findPatchIndexes(entry: Entry, matchesName: (normalizedName: string) => boolean): number[] {
  const patchIndexes: number[] = [];
  const names = normalizeSearchText(entry.summary.patchNames).split('\n');
  for (let index = 0; index < entry.summary.patchCount; index++) {
    if (matchesName(names[index])) patchIndexes.push(index);
  }
  return patchIndexes;
}

/** Returns the patches whose name has all of words or, if there is none, those whose name has any. */
export function findMatchingPatchIndexes(entry: Entry, words: readonly string[]): number[] {
  if (words.length === 0) return [];
  const fullMatches = findPatchIndexes(entry, (name) => words.every((word) => name.includes(word)));
  if (fullMatches.length > 0 || words.length === 1) return fullMatches;
  return findPatchIndexes(entry, (name) => words.some((word) => name.includes(word)));
}

/**
 * Returns up to limit patches for which each word of query is in the patch's name or in its entry's other
 * fields. Patches with every word in their own name come first.
 */
export function searchPatches(entries: readonly Entry[], query: string, limit: number): EntryPatch[] {
  const words = parseQueryWords(query);
  const matchingEntries = searchEntries(entries, query);
  const patches: EntryPatch[] = [];
  const hasAllWords = (name: string): boolean => words.every((word) => name.includes(word));

  function collectPatches(findIndexes: (entry: Entry) => number[]): void {
    for (const entry of matchingEntries) {
      if (patches.length >= limit) return;
      const patchIndexes = findIndexes(entry).slice(0, limit - patches.length);
      for (const patch of listEntryPatches(entry, patchIndexes)) patches.push(patch);
    }
  }

  collectPatches((entry) => findPatchIndexes(entry, hasAllWords));
  const modelsByWord = words.map(findModels);
  collectPatches((entry) => {
    const metadataText = normalizeSearchText(getMetadataText(entry));
    const remainingWords = words.filter(
      (word, index) => !metadataText.includes(word) && !modelsByWord[index].has(entry.summary.model),
    );
    if (remainingWords.length === words.length) return [];
    return findPatchIndexes(
      entry,
      (name) => remainingWords.every((word) => name.includes(word)) && !hasAllWords(name),
    );
  });
  return patches;
}
