import type { ImportFile } from '@/src/import/types';
import type { Task } from '@/src/sysex/task';
import type { RecordFields } from './backupFormat';

export type BackupRefusalCause = 'newer_version' | 'not_backup';

export class BackupRefusedError extends Error {
  readonly code: BackupRefusalCause;

  constructor(code: BackupRefusalCause, message: string) {
    super(message);
    this.name = 'BackupRefusedError';
    this.code = code;
  }
}

export type BackupProblem =
  | { kind: 'unreadable_line'; lineNumber: number }
  | { kind: 'missing_checksum' }
  /** The version digit is the only changed byte. */
  | { kind: 'changed_version' }
  /** The record is restored with its remaining messages, or omitted if missingCount equals totalCount. */
  | { kind: 'missing_messages'; name: string; missingCount: number; totalCount: number }
  | { kind: 'missing_original_file'; name: string }
  | { kind: 'missing_entries'; name: string; missingCount: number }
  /** Intact messages that no readable record refers to. They are restored as recovered entries. */
  | { kind: 'unreferenced_messages'; messageCount: number };

export interface PlannedMessage {
  lineNumber: number;
  sha256: string;
}

export interface PlannedOwner<Record> {
  record: Record;
  /** At least one message. Each line belongs to one owner. */
  messages: PlannedMessage[];
}

/** What a restore takes from the file. Large records stay in the file and are identified by line number. */
export interface RestorePlan {
  /** A null record stands for unreferenced messages. */
  entries: PlannedOwner<RecordFields<'entry'> | null>[];
  snapshots: PlannedOwner<RecordFields<'snapshot'>>[];
  sendSets: RecordFields<'sendSet'>[];
  profiles: RecordFields<'profile'>[];
  settings: RecordFields<'settings'> | null;
  receiptLineNumbers: ReadonlySet<number>;
  originalFileLineNumbers: ReadonlySet<number>;
}

export interface BackupSource {
  file: ImportFile;
  /** Whether another program has indented or minified the JSON. */
  isReformatted: boolean;
}

export interface BackupPreview extends BackupSource {
  /** Null if the first line is unreadable. */
  header: { createdAt: string; appVersion: string } | null;
  isChecksumValid: boolean;
  messageCount: number;
  /** The first problems; problemCount includes the others. */
  problems: BackupProblem[];
  problemCount: number;
  plan: RestorePlan;
}

export interface BackupExport {
  createdAt: string;
  /** The entries and snapshots that were exported without some messages, because storage had lost them. */
  lostNames: string[];
}

export interface BackupActions {
  exportBackup(
    appVersion: string,
    writeChunk: (chunk: Uint8Array) => void,
    task?: Task,
  ): Promise<BackupExport>;
  /** Keeps the current workspace as the previous one. After a rejection or cancellation, nothing has changed. */
  replaceWithBackup(preview: BackupPreview, task?: Task): Promise<void>;
  /** Adds what the workspace lacks, and removes or overwrites nothing. */
  mergeBackup(preview: BackupPreview, task?: Task): Promise<{ addedEntryCount: number }>;
  /** Exchanges the current and the previous workspace. After a rejection, nothing has changed. */
  restorePreviousWorkspace(): Promise<void>;
  /** Frees the storage that only the previous workspace uses. */
  discardPreviousWorkspace(): Promise<void>;
}
