import type { Task } from '@/src/sysex/task';
import type { Entry } from '@/src/workspace/entities';
import type { DuplicateMerge, Workspace } from '@/src/workspace/Workspace';
import { groupEntriesByContent } from './soundIndex';

/** Two or more entries with the same bytes. The first is the one to keep by default. */
export type IdenticalGroup = readonly Entry[];

/** Pauses from a Standard MIDI File pace a transfer, and are not part of the content hash. */
async function findTimedEntryIds(
  workspace: Workspace,
  groups: IdenticalGroup[],
  task: Task,
): Promise<Set<string>> {
  const candidates = groups.filter(
    (group) =>
      group[0].summary.messageCount > 1 &&
      group.some(({ messageList }) => messageList !== group[0].messageList),
  );
  const timedEntryIds = new Set<string>();
  await workspace.visitEntryMessages(
    candidates.flat().map(({ id }) => id),
    (entry, messages) => {
      if (messages.some(({ pauseAfterMs }) => pauseAfterMs)) timedEntryIds.add(entry.id);
    },
    task,
  );
  return timedEntryIds;
}

/**
 * Groups identical entries, largest group first. A group's first entry is chosen for what a merge cannot
 * carry over: file pauses, then a name that the user knows from a send set or an edit, then an original file.
 */
export async function findIdenticalEntries(workspace: Workspace, task: Task): Promise<IdenticalGroup[]> {
  const { entries, sendSets } = workspace.store.getState();
  const groups = [...groupEntriesByContent(entries).values()].filter((group) => group.length > 1);
  const timedEntryIds = await findTimedEntryIds(workspace, groups, task);
  const setEntryIds = new Set(sendSets.flatMap(({ items }) => items.map(({ entryId }) => entryId)));
  const computeRank = (entry: Entry): number =>
    (timedEntryIds.has(entry.id) ? 8 : 0) +
    (setEntryIds.has(entry.id) ? 4 : 0) +
    (entry.updatedAt !== entry.createdAt ? 2 : 0) +
    (entry.originalFileName !== null ? 1 : 0);
  for (const group of groups) {
    const ranks = group.map(computeRank);
    const bestIndex = ranks.reduce((best, rank, index) => (rank > ranks[best] ? index : best), 0);
    group.unshift(...group.splice(bestIndex, 1));
  }
  return groups.sort((first, second) => second.length - first.length);
}

/** Returns the merge that keeps keptId, or the group's first entry if keptId is not in the group. */
export function planMerge(group: IdenticalGroup, keptId?: string): DuplicateMerge {
  const keptEntry = group.find(({ id }) => id === keptId) ?? group[0];
  return {
    keptId: keptEntry.id,
    removedIds: group.filter((entry) => entry !== keptEntry).map(({ id }) => id),
  };
}
