import { format } from 'date-fns/format';

import type { IncomingMessage } from '@/src/midi/midiInput';
import {
  hasIgnoredProgramChanges,
  listBackupMessages,
  listMissingRanges,
  type InstrumentBackup,
} from '@/src/transfer/instrumentBackup/instrumentBackup';

import type { Entry, NewMessage } from './entities';
import type { Workspace } from './Workspace';

export function convertToNewMessage({ bytes, source, termination, receivedAt }: IncomingMessage): NewMessage {
  return { bytes, termination, source: source.label, capturedAt: receivedAt.toISOString() };
}

/** Deletes entry unless the user has edited it or added it to a send set since it was saved. */
async function deleteUnusedEntry(workspace: Workspace, entry: Entry): Promise<void> {
  const { entriesById, sendSets } = workspace.store.getState();
  const isInSendSet = sendSets.some(({ items }) => items.some(({ entryId }) => entryId === entry.id));
  if (entriesById.get(entry.id) === entry && !isInSendSet)
    (await workspace.deleteEntries([entry.id])).release();
}

/**
 * Saves the received parts as one entry, which supersedes the entry of an earlier attempt at the same backup.
 * Resolves to null when there is nothing that would restore the instrument.
 */
export async function saveInstrumentBackup(
  workspace: Workspace,
  backup: InstrumentBackup,
  earlierEntry: Entry | null,
): Promise<Entry | null> {
  const messages = hasIgnoredProgramChanges(backup) ? [] : listBackupMessages(backup);
  let entry: Entry | null = null;
  if (messages.length > 0) {
    const missingLabels = listMissingRanges(backup).map(({ label }) => label);
    const kind = missingLabels.length > 0 ? 'incomplete backup' : 'backup';
    entry = await workspace.addEntry({
      name: `${backup.instrument.name} ${kind}, ${format(messages[0].receivedAt, 'd MMM yyyy HH:mm')}`,
      origin: 'capture',
      tags: ['backup'],
      notes: missingLabels.length > 0 ? `Missing: ${missingLabels.join(', ')}.` : '',
      messages: messages.map(convertToNewMessage),
    });
  }
  if (earlierEntry) await deleteUnusedEntry(workspace, earlierEntry);
  return entry;
}
