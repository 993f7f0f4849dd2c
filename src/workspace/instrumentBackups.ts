import { format } from 'date-fns/format';
import * as z from 'zod/mini';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import {
  countMissingParts,
  createInstrumentBackup,
  listMissingRanges,
  PART_STATUSES,
  type InstrumentBackup,
} from '@/src/transfer/instrumentBackup/instrumentBackup';
import { deviceChannelSchema } from '@/src/transfer/types';
import type { Entry } from './entities';
import type { Workspace } from './Workspace';

export interface SavedInstrumentBackup {
  backup: InstrumentBackup;
  /** Null when no part was received. */
  entryId: string | null;
}

/** With the messages of its entry, this is enough to request the missing parts after a restart. */
const backupRecordSchema = z.object({
  entryId: z.string(),
  destinationId: z.string(),
  channel: deviceChannelSchema,
  parts: z.array(z.tuple([z.enum(PART_STATUSES), z.int()])),
});

function getCacheName({ id }: Instrument): string {
  return `instrument-backup-${id}`;
}

function addBackupEntry(workspace: Workspace, backup: InstrumentBackup, date: Date): Promise<Entry> {
  const missingLabels = listMissingRanges(backup).map(({ label }) => label);
  const kind = missingLabels.length > 0 ? 'incomplete backup' : 'backup';
  return workspace.addEntry({
    name: `${backup.instrument.name} ${kind}, ${format(date, 'd MMM yyyy HH:mm')}`,
    origin: 'capture',
    tags: ['backup'],
    notes: missingLabels.length > 0 ? `Missing: ${missingLabels.join(', ')}.` : '',
    messages: backup.parts.flatMap(({ messages }) => messages),
  });
}

/** Deletes entry unless the user has edited it or added it to a send set, or its successor is not stored. */
async function deleteUnusedEntry(workspace: Workspace, { id, createdAt, updatedAt }: Entry): Promise<void> {
  const { sendSets, writeError } = workspace.store.getState();
  const isInSendSet = sendSets.some(({ items }) => items.some(({ entryId }) => entryId === id));
  if (updatedAt === createdAt && !isInSendSet && writeError === null)
    (await workspace.deleteEntries([id])).release();
}

/**
 * Saves the received parts as one entry named after date, which supersedes entryId, the entry of an earlier
 * attempt. Resolves to the id of the entry that holds them.
 */
export async function saveInstrumentBackup(
  workspace: Workspace,
  { backup, entryId }: SavedInstrumentBackup,
  date: Date,
): Promise<string | null> {
  const { instrument, destinationId, channel, parts } = backup;
  if (countMissingParts(backup) === parts.length) return null;
  const earlierEntry = workspace.store.getState().entriesById.get(entryId ?? '');
  const messageCount = parts.reduce((count, { messages }) => count + messages.length, 0);
  const entry =
    earlierEntry?.summary.messageCount === messageCount
      ? earlierEntry
      : await addBackupEntry(workspace, backup, date);
  const record: z.infer<typeof backupRecordSchema> = {
    entryId: entry.id,
    destinationId,
    channel,
    parts: parts.map(({ status, messages }) => [status, messages.length]),
  };
  await workspace.saveCache(getCacheName(instrument), JSON.stringify(record));
  if (earlierEntry && earlierEntry !== entry) await deleteUnusedEntry(workspace, earlierEntry);
  return entry.id;
}

/** Loads the latest saved backup of instrument. Resolves to null when its record or entry is absent or unreadable. */
export async function loadInstrumentBackup(
  workspace: Workspace,
  instrument: Instrument,
): Promise<SavedInstrumentBackup | null> {
  const text = await workspace.loadCache(getCacheName(instrument));
  if (text === null) return null;
  try {
    const { entryId, parts: partRecords, ...target } = backupRecordSchema.parse(JSON.parse(text));
    const backup = createInstrumentBackup({ ...target, instrument });
    if (partRecords.length !== backup.parts.length) return null;
    const messages = await workspace.loadMessages(entryId);
    let endIndex = 0;
    const parts = partRecords.map(([status, messageCount], partIndex) => {
      endIndex += messageCount;
      return {
        ...backup.parts[partIndex],
        status,
        messages: messages.slice(endIndex - messageCount, endIndex),
      };
    });
    return endIndex === messages.length ? { backup: { ...backup, parts }, entryId } : null;
  } catch {
    return null;
  }
}
