import type { WorkspaceData } from '@/src/workspace/entities';
import type { ContentOwner } from './visitContent';

/** Returns the current version of each committed owner. A deleted one stays while its only copy is unsaved. */
function listRemainingOwners<Owner extends ContentOwner>(
  committed: readonly Owner[],
  current: readonly Owner[],
): Owner[] {
  const committedIds = new Set(committed.map(({ id }) => id));
  const currentById = new Map(current.map((owner) => [owner.id, owner]));
  const unsavedHashes = new Set(
    current.flatMap(({ id, contentHash }) => (committedIds.has(id) ? [] : contentHash)),
  );
  return committed.flatMap(
    (owner) => currentById.get(owner.id) ?? (unsavedHashes.has(owner.contentHash) ? owner : []),
  );
}

/**
 * Returns committed without the entries and snapshots that current has deleted, or null if there are none.
 * The result refers to no new content, so it can be stored when current does not fit.
 */
export function applyDeletions(committed: WorkspaceData, current: WorkspaceData): WorkspaceData | null {
  const entries = listRemainingOwners(committed.entries, current.entries);
  const snapshots = listRemainingOwners(committed.snapshots, current.snapshots);
  if (entries.length === committed.entries.length && snapshots.length === committed.snapshots.length)
    return null;
  // Removing duplicates also repoints the items of send sets.
  return { ...committed, entries, snapshots, sendSets: current.sendSets };
}
