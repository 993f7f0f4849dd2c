import type { SysexSummary } from '@/src/sysex/inspection/summary';

/** Identifies a patch across recognisers: its name, and the count of earlier patches with that name. */
type PatchKey = readonly [name: string, occurrence: number];

function listPatchKeys({ patchNames, patchCount }: SysexSummary): PatchKey[] {
  const countsByName = new Map<string, number>();
  return patchNames.split('\n', patchCount).map((name) => {
    const occurrence = countsByName.get(name) ?? 0;
    countsByName.set(name, occurrence + 1);
    return [name, occurrence];
  });
}

/** Returns the key of each patch index, or null where summary has no such patch. */
export function getPatchKeys(summary: SysexSummary, patchIndexes: readonly number[]): (PatchKey | null)[] {
  const keys = patchIndexes.length > 0 ? listPatchKeys(summary) : [];
  return patchIndexes.map((patchIndex) => keys[patchIndex] ?? null);
}

/**
 * Newly recognised patches shift the indexes of the others. Returns the index in summary of each of patchKeys,
 * or the corresponding one of patchIndexes where no patch has that key.
 */
export function remapPatchIndexes(
  summary: SysexSummary,
  patchIndexes: readonly number[],
  patchKeys: readonly (PatchKey | null)[],
): number[] {
  const keys = patchIndexes.length > 0 ? listPatchKeys(summary) : [];
  const indexesByKey = new Map(keys.map((key, patchIndex) => [JSON.stringify(key), patchIndex]));
  return patchIndexes
    .map((patchIndex, position) => indexesByKey.get(JSON.stringify(patchKeys[position])) ?? patchIndex)
    .filter((patchIndex) => patchIndex < summary.patchCount);
}
