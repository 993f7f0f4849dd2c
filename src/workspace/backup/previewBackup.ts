import type { ImportFile } from '@/src/import/types';
import { BLOCKING_TASK, type Task } from '@/src/sysex/task';
import type { CryptoService } from '@/src/transfer/CryptoService';
import { MAX_RECEIPT_COUNT } from '@/src/transfer/types';
import { createNewerVersionError, identifyBackup } from './identifyBackup';
import { MAX_LISTED_PROBLEM_COUNT, scanBackup, type BackupScan } from './scanBackup';
import type { BackupPreview, BackupProblem, PlannedMessage, PlannedOwner, RestorePlan } from './types';

/** The ids of one owner's messages differ only in their first field. */
const MESSAGE_ID_PREFIX_LENGTH = 8;

/** Resolves the references between records, and appends what does not resolve to problems. */
function planRestore(scan: BackupScan, isChecksumValid: boolean, problems: BackupProblem[]): RestorePlan {
  const messagesById = new Map(scan.messages.map((message) => [message.id, message]));
  const unclaimedMessages = new Set(scan.messages);

  function claimMessages<Record extends { name: string; messageIds: string[] }>(
    record: Record,
  ): PlannedOwner<Record>[] {
    const messages = record.messageIds.flatMap((id) => {
      const message = messagesById.get(id);
      return message && unclaimedMessages.delete(message) ? message : [];
    });
    const totalCount = record.messageIds.length;
    if (messages.length < totalCount || totalCount === 0) {
      problems.push({
        kind: 'missing_messages',
        name: record.name,
        missingCount: totalCount - messages.length,
        totalCount,
      });
    }
    return messages.length > 0 ? [{ record, messages }] : [];
  }

  const entries = [...scan.entries.values()].flatMap(claimMessages);
  const snapshots = [...scan.snapshots.values()].flatMap(claimMessages);
  for (const entry of entries) {
    const { name, originalFile } = entry.record;
    if (originalFile && !scan.originalFileLineNumbers.has(originalFile.sha256)) {
      problems.push({ kind: 'missing_original_file', name });
      entry.record = { ...entry.record, originalFile: null };
    }
  }

  const unclaimedGroups = new Map<string, PlannedMessage[]>();
  for (const message of unclaimedMessages) {
    const groupKey = message.id.slice(MESSAGE_ID_PREFIX_LENGTH);
    if (!unclaimedGroups.has(groupKey)) unclaimedGroups.set(groupKey, []);
    unclaimedGroups.get(groupKey)?.push(message);
  }
  if (unclaimedMessages.size > 0)
    problems.push({ kind: 'unreferenced_messages', messageCount: unclaimedMessages.size });

  // In an intact backup, a send set refers to an absent entry only because the user deleted it.
  const entryIds = new Set(entries.map(({ record }) => record.id));
  for (const { name, items } of isChecksumValid ? [] : scan.sendSets.values()) {
    const missingCount = items.filter(({ entryId }) => !entryIds.has(entryId)).length;
    if (missingCount > 0) problems.push({ kind: 'missing_entries', name, missingCount });
  }

  return {
    entries: [
      ...entries,
      ...Array.from(unclaimedGroups.values(), (messages) => ({ record: null, messages })),
    ],
    snapshots,
    sendSets: [...scan.sendSets.values()],
    profiles: [...scan.profiles.values()],
    settings: scan.settings,
    receiptLineNumbers: new Set([...scan.receiptLineNumbers.values()].slice(0, MAX_RECEIPT_COUNT)),
    originalFileLineNumbers: new Set(scan.originalFileLineNumbers.values()),
  };
}

/** Reads the whole file in chunks. It rejects with BackupRefusedError only for a newer version or another format. */
export async function previewBackup(
  file: ImportFile,
  crypto: CryptoService,
  task: Task = BLOCKING_TASK,
): Promise<BackupPreview> {
  const { source, newerVersion } = await identifyBackup(file);
  let scan = await scanBackup(source, crypto, task, { verifiesContent: false });
  const isChecksumValid = scan.storedChecksum === scan.computedChecksum;
  if (newerVersion !== null && !isChecksumValid) throw createNewerVersionError(newerVersion);
  // Decoding every message is needed only to locate damage. A restore verifies each one in any case.
  if (!isChecksumValid) scan = await scanBackup(source, crypto, task, { verifiesContent: true });
  const problems: BackupProblem[] = scan.storedChecksum === null ? [{ kind: 'missing_checksum' }] : [];
  if (newerVersion !== null) problems.push({ kind: 'changed_version' });
  const plan = planRestore(scan, isChecksumValid, problems);
  const problemCount = problems.length + scan.unreadableLineCount;
  for (const lineNumber of scan.unreadableLineNumbers) problems.push({ kind: 'unreadable_line', lineNumber });
  return {
    ...source,
    header: scan.header,
    isChecksumValid: isChecksumValid && newerVersion === null,
    messageCount: scan.messages.length,
    problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    problemCount,
    plan,
  };
}
