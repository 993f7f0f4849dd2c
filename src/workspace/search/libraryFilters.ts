import type { Entry } from '../entities';

export interface LibraryFilters {
  /** Keeps starred entries, and entries with a starred patch. */
  favouritesOnly: boolean;
  problemsOnly: boolean;
  /** A value of getModelLabel, or null for every model. */
  model: string | null;
  /** An entry must have all of them. */
  tags: readonly string[];
}

export const NO_FILTERS: LibraryFilters = {
  favouritesOnly: false,
  problemsOnly: false,
  model: null,
  tags: [],
};

const UNKNOWN_MODEL_LABEL = 'Unknown device';

export function getModelLabel({ summary }: Pick<Entry, 'summary'>): string {
  return summary.model ?? UNKNOWN_MODEL_LABEL;
}

export function hasProblems({ summary }: Pick<Entry, 'summary'>): boolean {
  return summary.partialCount + summary.badChecksumCount + summary.warningCount > 0;
}

export function filterEntries(entries: readonly Entry[], filters: LibraryFilters): readonly Entry[] {
  const { favouritesOnly, problemsOnly, model, tags } = filters;
  if (!favouritesOnly && !problemsOnly && model === null && tags.length === 0) return entries;
  return entries.filter(
    (entry) =>
      (!favouritesOnly || entry.favourite || entry.favouritePatchIndexes.length > 0) &&
      (!problemsOnly || hasProblems(entry)) &&
      (model === null || getModelLabel(entry) === model) &&
      tags.every((tag) => entry.tags.includes(tag)),
  );
}

export interface Facet {
  value: string;
  entryCount: number;
}

function countValues(values: readonly string[]): Facet[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return Array.from(counts, ([value, entryCount]) => ({ value, entryCount })).sort(
    (left, right) => right.entryCount - left.entryCount || (left.value < right.value ? -1 : 1),
  );
}

/** Lists the tags in use, the most frequent first. */
export function listTags(entries: readonly Entry[]): Facet[] {
  return countValues(entries.flatMap((entry) => entry.tags));
}

/** Lists the models in the library, the most frequent first. */
export function listModels(entries: readonly Entry[]): Facet[] {
  return countValues(entries.map(getModelLabel));
}
