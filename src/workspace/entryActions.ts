import { toByteArray } from 'base64-js';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { BLOCKING_TASK, type Task } from '@/src/sysex/task';
import type { Entry, NewEntry } from './entities';
import { applyEntryChanges, buildEntry } from './entryFields';
import { removeEntries, removeDuplicates } from './entryRemoval';
import { splitIntoBatches } from './storage/batches';
import { MissingContentError } from './storage/errors';
import type { MessageRecord } from './storage/messageList';
import { decodeMessages, loadOwnerMessages, visitContent } from './storage/visitContent';
import type { EntryActions } from './Workspace';
import type { WorkspaceCore } from './WorkspaceCore';

/** The digests of the entries in one batch run concurrently. */
const MAX_BATCH_MESSAGE_COUNT = 128;

/** Adds the content of newEntries to the content store, and resolves to the entries that refer to it. */
async function buildEntries(
  core: WorkspaceCore,
  newEntries: readonly NewEntry[],
  task: Task,
): Promise<Entry[]> {
  const createdAt = core.getTimestamp();

  async function finishEntry(newEntry: NewEntry, records: MessageRecord[]): Promise<Entry> {
    const originalFile = newEntry.originalFile
      ? {
          name: newEntry.originalFile.name,
          sha256: await core.content.addOriginalFile(newEntry.originalFile.bytes),
        }
      : null;
    return buildEntry(newEntry, {
      id: core.createId(),
      createdAt,
      reference: await core.content.addMessageList({ messages: records, originalFile }, newEntry.messages),
      originalFileName: originalFile?.name ?? null,
      summary: newEntry.summary ?? summarizeMessages(newEntry.messages.map(({ bytes }) => bytes)),
    });
  }

  const entries: Entry[] = [];
  const limits = { maxSize: MAX_BATCH_MESSAGE_COUNT, getSize: ({ messages }: NewEntry) => messages.length };
  for (const batch of splitIntoBatches(newEntries, limits)) {
    const records = await core.content.addMessages(
      batch.flatMap(({ messages }) => messages),
      {
        reportProgress: (completedCount, totalCount) =>
          task.reportProgress(
            entries.length + (batch.length * completedCount) / totalCount,
            newEntries.length,
          ),
      },
    );
    const finished = batch.map((newEntry) =>
      finishEntry(newEntry, records.splice(0, newEntry.messages.length)),
    );
    entries.push(...(await Promise.all(finished)));
  }
  return entries;
}

export function createEntryActions(core: WorkspaceCore): EntryActions {
  function getEntry(entryId: string): Entry {
    const entry = core.getState().entriesById.get(entryId);
    if (!entry) throw new Error(`No entry has entryId=${entryId}`);
    return entry;
  }

  const actions: EntryActions = {
    async addEntries(newEntries, task = BLOCKING_TASK) {
      const entries = await core.withContent(async () => {
        const builtEntries = await buildEntries(core, newEntries, task);
        core.setState({ entries: core.getState().entries.concat(builtEntries) });
        return builtEntries;
      });
      await core.saveState();
      return entries;
    },

    async addEntry(newEntry, task) {
      const [entry] = await actions.addEntries([newEntry], task);
      return entry;
    },

    updateEntries(entryIds, changes) {
      const ids = new Set(entryIds);
      const updatedAt = core.getTimestamp();
      return core.updateData(({ entries }) => ({
        entries: entries.map((entry) =>
          ids.has(entry.id)
            ? applyEntryChanges(entry, typeof changes === 'function' ? changes(entry) : changes, updatedAt)
            : entry,
        ),
      }));
    },

    addTags: (entryIds, tags) =>
      actions.updateEntries(entryIds, (entry) => ({ tags: [...entry.tags, ...tags] })),

    setPatchFavourite: (entryId, patchIndex, isFavourite) =>
      actions.updateEntries([entryId], ({ favouritePatchIndexes }) => ({
        favouritePatchIndexes: isFavourite
          ? [...favouritePatchIndexes, patchIndex]
          : favouritePatchIndexes.filter((index) => index !== patchIndex),
      })),

    deleteEntries: (entryIds) => removeEntries(core, entryIds),

    mergeDuplicates: (merges) => removeDuplicates(core, merges),

    loadMessages: (entryId, task = BLOCKING_TASK) =>
      core.withContent(() => loadOwnerMessages(core.content, getEntry(entryId), task)),

    async loadOriginalFile(entryId) {
      const entry = getEntry(entryId);
      if (entry.originalFileName === null) return null;
      return core.withContent(async () => {
        const [list] = await core.content.loadMessageLists([entry]);
        if (!list?.originalFile) throw new MissingContentError(entryId);
        const { name, sha256 } = list.originalFile;
        const text = (await core.content.packStores.originalFiles.readRecords([sha256])).get(sha256);
        if (text === undefined) throw new MissingContentError(entryId);
        return { name, bytes: toByteArray(text) };
      });
    },

    async visitEntryMessages(entryIds, visit, task = BLOCKING_TASK) {
      const { entriesById } = core.getState();
      const lostEntries = await core.withContent(() =>
        visitContent(
          core.content,
          entryIds.flatMap((id) => entriesById.get(id) ?? []),
          (entry, content) => visit(entry, decodeMessages(entry.id, content)),
          task,
        ),
      );
      return [...entryIds.filter((id) => !entriesById.has(id)), ...lostEntries.map(({ id }) => id)];
    },
  };
  return actions;
}
