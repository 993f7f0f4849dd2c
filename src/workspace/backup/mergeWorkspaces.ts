import { MAX_RECEIPT_COUNT } from '@/src/transfer/types';
import { MAX_NAME_LENGTH, type Entry, type SendSet, type WorkspaceData } from '@/src/workspace/entities';
import { applyEntryChanges, combineAnnotations, normalizeName } from '@/src/workspace/entryFields';

const COPY_SUFFIX = ' (from backup)';

interface MergeContext {
  createId(): string;
  getTimestamp(): string;
}

/**
 * Returns the incoming records to add. One whose id is taken by other content becomes a renamed copy, unless
 * an earlier merge has added that content.
 */
function listAdditions<Record extends { id: string; name: string }>(
  current: readonly Record[],
  incoming: readonly Record[],
  getContentKey: (record: Record) => string,
  context: MergeContext,
): Record[] {
  const ids = new Set(current.map(({ id }) => id));
  const contentKeys = new Set(current.map(getContentKey));
  return incoming.flatMap((record) => {
    if (!ids.has(record.id)) return record;
    if (contentKeys.has(getContentKey(record))) return [];
    const name = normalizeName(record.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)) + COPY_SUFFIX;
    return { ...record, id: context.createId(), name };
  });
}

function mergeEntries(current: readonly Entry[], incoming: readonly Entry[], context: MergeContext): Entry[] {
  const incomingById = new Map(incoming.map((entry) => [entry.id, entry]));
  const updatedAt = context.getTimestamp();
  return current
    .map((entry) => {
      const other = incomingById.get(entry.id);
      return other?.contentHash === entry.contentHash
        ? applyEntryChanges(entry, combineAnnotations([entry, other]), updatedAt)
        : entry;
    })
    .concat(listAdditions(current, incoming, ({ contentHash }) => contentHash, context));
}

function getSendSetKey({ items, defaultDestinationId }: SendSet): string {
  return JSON.stringify([defaultDestinationId, items.map((item) => ({ ...item, id: null }))]);
}

function sortNewestFirst<Record>(records: Record[], getTimestamp: (record: Record) => string): Record[] {
  return records.sort((first, second) => Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)));
}

/** Adds to current what it lacks. Merging the same data twice equals merging it once. */
export function mergeWorkspaces(
  current: WorkspaceData,
  incoming: WorkspaceData,
  context: MergeContext,
): Omit<WorkspaceData, 'runningMarker' | 'preferences'> {
  const profileNames = new Set(current.profiles.map(({ destinationName }) => destinationName));
  const receiptIds = new Set(current.receipts.map(({ id }) => id));
  const itemIds = new Set(current.sendSets.flatMap(({ items }) => items.map(({ id }) => id)));
  const addedSendSets = listAdditions(current.sendSets, incoming.sendSets, getSendSetKey, context).map(
    (sendSet) => ({
      ...sendSet,
      items: sendSet.items.map((item) => (itemIds.has(item.id) ? { ...item, id: context.createId() } : item)),
    }),
  );
  const addedSnapshots = listAdditions(
    current.snapshots,
    incoming.snapshots,
    ({ contentHash }) => contentHash,
    context,
  );
  return {
    entries: mergeEntries(current.entries, incoming.entries, context),
    sendSets: [...current.sendSets, ...addedSendSets],
    profiles: [
      ...current.profiles,
      ...incoming.profiles.filter(({ destinationName }) => !profileNames.has(destinationName)),
    ],
    snapshots: sortNewestFirst([...current.snapshots, ...addedSnapshots], ({ createdAt }) => createdAt),
    receipts: sortNewestFirst(
      [...current.receipts, ...incoming.receipts.filter(({ id }) => !receiptIds.has(id))],
      ({ startedAt }) => startedAt,
    ).slice(0, MAX_RECEIPT_COUNT),
    bankDraft: current.bankDraft ?? incoming.bankDraft,
  };
}
