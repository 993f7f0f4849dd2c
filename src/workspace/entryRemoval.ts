import type { Entry, SendSet, SendSetItem } from './entities';
import { applyEntryChanges, combineAnnotations, hasAnnotations } from './entryFields';
import type { DuplicateMerge, PendingUndo, WorkspaceState } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

/** Returns sendSets itself if getEntryId returns undefined for every item. */
function repointItems(
  sendSets: readonly SendSet[],
  getEntryId: (item: SendSetItem) => string | undefined,
): readonly SendSet[] {
  if (!sendSets.some(({ items }) => items.some((item) => getEntryId(item) !== undefined))) return sendSets;
  return sendSets.map((sendSet) => ({
    ...sendSet,
    items: sendSet.items.map((item) => ({ ...item, entryId: getEntryId(item) ?? item.entryId })),
  }));
}

function mapItemEntryIds(sendSets: readonly SendSet[]): Map<string, string> {
  return new Map(sendSets.flatMap(({ items }) => items.map((item) => [item.id, item.entryId])));
}

/** Reverts the change from before to after, and keeps whatever else has changed since. */
function revertRemoval(
  before: WorkspaceState,
  after: WorkspaceState,
  current: WorkspaceState,
): Pick<WorkspaceState, 'entries' | 'sendSets'> {
  const earlierEntries = before.entries.flatMap((entry) => {
    const currentEntry = current.entriesById.get(entry.id);
    return currentEntry === after.entriesById.get(entry.id) ? entry : (currentEntry ?? []);
  });
  const idsBefore = mapItemEntryIds(before.sendSets);
  const idsAfter = mapItemEntryIds(after.sendSets);
  return {
    entries: earlierEntries.concat(current.entries.filter(({ id }) => !before.entriesById.has(id))),
    sendSets: repointItems(current.sendSets, ({ id, entryId }) =>
      entryId === idsAfter.get(id) && entryId !== idsBefore.get(id) ? idsBefore.get(id) : undefined,
    ),
  };
}

async function commitRemoval(
  core: WorkspaceCore,
  changes: Partial<Pick<WorkspaceState, 'entries' | 'sendSets'>>,
): Promise<PendingUndo> {
  const before = core.getState();
  core.setState(changes);
  const after = core.getState();
  let unpin: (() => void) | null = core.pinContent(
    before.entries.filter(({ id }) => !after.entriesById.has(id)),
  );
  await core.saveState();

  return {
    async undo() {
      if (!unpin) return;
      const saved = core.updateData((current) => revertRemoval(before, after, current));
      unpin();
      unpin = null;
      await saved;
    },
    release() {
      if (!unpin) return;
      unpin();
      unpin = null;
      // The released content may be what did not fit.
      if (core.getState().writeError !== null) void core.saveState();
    },
  };
}

export async function removeEntries(core: WorkspaceCore, entryIds: readonly string[]): Promise<PendingUndo> {
  const ids = new Set(entryIds);
  return commitRemoval(core, { entries: core.getState().entries.filter(({ id }) => !ids.has(id)) });
}

/** Resolves to the copy whose message list each kept entry must take over, because its own was lost. */
async function findMessageListSources(
  core: WorkspaceCore,
  merges: readonly DuplicateMerge[],
): Promise<Map<string, Entry>> {
  const { entriesById } = core.getState();
  const listSourcesByKeptId = new Map<string, Entry>();
  for (const { keptId, removedIds } of merges) {
    const kept = entriesById.get(keptId);
    if (typeof kept?.messageList !== 'string') continue;
    const copies = removedIds
      .flatMap((id) => entriesById.get(id) ?? [])
      .filter(({ messageList }) => messageList !== kept.messageList);
    if (copies.length === 0) continue;
    const [keptList, ...lists] = await core.withContent(() =>
      core.content.loadMessageLists([kept, ...copies]),
    );
    const listSource = copies.find((_, index) => lists[index]);
    if (!keptList && listSource) listSourcesByKeptId.set(keptId, listSource);
  }
  return listSourcesByKeptId;
}

export async function removeDuplicates(
  core: WorkspaceCore,
  merges: readonly DuplicateMerge[],
): Promise<PendingUndo> {
  const listSourcesByKeptId = await findMessageListSources(core, merges);
  const { entries, entriesById, sendSets } = core.getState();
  const updatedAt = core.getTimestamp();
  const keptIds = new Set(merges.map(({ keptId }) => keptId));
  const keptEntriesById = new Map<string, Entry>();
  const keptIdsByRemovedId = new Map<string, string>();
  for (const { keptId, removedIds } of merges) {
    const kept = keptEntriesById.get(keptId) ?? entriesById.get(keptId);
    if (!kept) continue;
    // An entry is removed only if an identical one certainly remains.
    const removed = removedIds
      .flatMap((id) => entriesById.get(id) ?? [])
      .filter(({ id, contentHash }) => !keptIds.has(id) && contentHash === kept.contentHash);
    for (const { id } of removed) keptIdsByRemovedId.set(id, keptId);
    const merged = removed.some(hasAnnotations)
      ? applyEntryChanges(kept, combineAnnotations([kept, ...removed]), updatedAt)
      : kept;
    const listSource = removed.find(({ id }) => id === listSourcesByKeptId.get(keptId)?.id);
    keptEntriesById.set(
      keptId,
      listSource
        ? { ...merged, messageList: listSource.messageList, originalFileName: listSource.originalFileName }
        : merged,
    );
  }

  const remainingEntries = entries
    .filter(({ id }) => !keptIdsByRemovedId.has(id))
    .map((storedEntry) => {
      const entry = keptEntriesById.get(storedEntry.id) ?? storedEntry;
      const parentId = keptIdsByRemovedId.get(entry.parentId ?? '');
      return parentId === undefined ? entry : { ...entry, parentId: parentId === entry.id ? null : parentId };
    });
  return commitRemoval(core, {
    entries: remainingEntries,
    sendSets: repointItems(sendSets, ({ entryId }) => keptIdsByRemovedId.get(entryId)),
  });
}
