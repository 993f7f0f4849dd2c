import type { ImportedFile, SkippedFile } from '@/src/import/types';
import { formatCount } from '@/src/sysex/quantities';
import type { Entry } from '../entities';
import { hasProblems } from '../search/libraryFilters';

export interface ImportedItem extends Pick<ImportedFile, 'error' | 'fileName' | 'path' | 'isReframed'> {
  /** The entry as it was created. */
  entry: Entry;
  /** The name of the oldest other entry with the same bytes, which may come from the same import. */
  identicalEntryName: string | null;
}

/** What became of one file or zip member. */
export type ImportItem = ImportedItem | SkippedFile;

/** `flagged`, `reframed` and `identical` are overlapping subsets of `imported`. */
export interface ImportGroups {
  /** Every item, with those that need attention first. */
  all: ImportItem[];
  imported: ImportedItem[];
  reframed: ImportedItem[];
  flagged: ImportedItem[];
  identical: ImportedItem[];
  skipped: SkippedFile[];
}

export function groupImportItems(items: readonly ImportItem[]): ImportGroups {
  const imported = items.filter((item) => item.error === null);
  const skipped = items.filter((item) => item.error !== null);
  const flagged = imported.filter(({ entry }) => hasProblems(entry));
  return {
    all: [...skipped, ...flagged, ...imported.filter(({ entry }) => !hasProblems(entry))],
    imported,
    reframed: imported.filter(({ isReframed }) => isReframed),
    flagged,
    identical: imported.filter(({ identicalEntryName }) => identicalEntryName !== null),
    skipped,
  };
}

/** Returns the entry of an import that has nothing else to report, or null. */
export function findSingleCleanEntry(items: readonly ImportItem[]): Entry | null {
  const [item] = items;
  if (items.length !== 1 || item.error !== null) return null;
  return item.isReframed || item.identicalEntryName !== null || hasProblems(item.entry) ? null : item.entry;
}

/** Returns sentences for the user that say why the item is flagged, reframed or identical. */
export function listImportReasons({ entry, identicalEntryName }: ImportedItem): string[] {
  const { partialCount, badChecksumCount, warningCount } = entry.summary;
  return [
    partialCount > 0 && `${formatCount(partialCount, 'message')} cut short or with a byte above 7F.`,
    badChecksumCount > 0 && `${formatCount(badChecksumCount, 'message')} with a wrong checksum.`,
    warningCount > 0 && 'A length or byte count is wrong, or part of a dump is missing.',
    ...entry.importNotes,
    identicalEntryName !== null && `Identical to “${identicalEntryName}”.`,
  ].filter((reason) => reason !== false);
}
