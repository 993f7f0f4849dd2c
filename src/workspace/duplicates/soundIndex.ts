import type { Entry } from '@/src/workspace/entities';

/** The sound id of a patch whose data is incomplete or corrupt. */
export const NO_SOUND = -1;

/** Two patches have the same sound id only if their sound bytes were compared and found equal. */
export interface SoundTable {
  /** The sound id of each patch, by content key. */
  readonly soundIdsByContent: ReadonlyMap<string, readonly number[]>;
  /** The fingerprint of each sound id. Distinct sounds may share one. */
  readonly fingerprints: readonly number[];
}

export interface SoundIndex extends SoundTable {
  /** The library that the index describes. */
  readonly entries: readonly Entry[];
  readonly entriesByContent: ReadonlyMap<string, readonly Entry[]>;
}

export const EMPTY_SOUND_TABLE: SoundTable = { soundIdsByContent: new Map(), fingerprints: [] };

/** contentHash ignores message boundaries, and the same bytes split differently hold different patches. */
export function getContentKey({ contentHash, summary }: Entry): string {
  return summary.messageCount === 1 ? contentHash : `${contentHash}/${summary.messageCount}`;
}

export function groupEntriesByContent(entries: readonly Entry[]): Map<string, Entry[]> {
  const entriesByContent = new Map<string, Entry[]>();
  for (const entry of entries) {
    const contentKey = getContentKey(entry);
    const group = entriesByContent.get(contentKey);
    if (group) group.push(entry);
    else entriesByContent.set(contentKey, [entry]);
  }
  return entriesByContent;
}
