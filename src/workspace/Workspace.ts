import type { StoreApi } from 'zustand/vanilla';
import type { Task } from '@/src/sysex/task';
import type { PacingProfile, ReadBackResult, Receipt, TransferStore } from '@/src/transfer/types';
import type { BackupActions } from './backup/types';
import type {
  BankDraft,
  EditableEntryFields,
  Entry,
  Message,
  NewEntry,
  NewMessage,
  OriginalFile,
  Preferences,
  SendSet,
  SendSetItem,
  Snapshot,
  WorkspaceData,
} from './entities';
import type { OpenFailureCause } from './storage/errors';

export interface WorkspaceState extends WorkspaceData {
  readonly status: 'loading' | 'ready' | 'failed';
  readonly entriesById: ReadonlyMap<string, Entry>;
  /** Set while status is `failed`. */
  readonly openFailure: { cause: OpenFailureCause; detail: string } | null;
  /** Whether a change is waiting to be stored or is being stored. */
  readonly isSaving: boolean;
  /** The cause of the last failed write, while the state has changes that are not stored. */
  readonly writeError: string | null;
  /** Set after an unreadable value was copied to a recovery file. */
  readonly recoveryNotice: { recoveredEntryCount: number } | null;
  /** The workspace that the last Replace set aside. */
  readonly previousWorkspace: { replacedAt: string; entryCount: number } | null;
}

/** Keeps the messages of removed entries stored until one of its methods is called, or the app restarts. */
export interface PendingUndo {
  undo(): Promise<void>;
  /** Ends the offer. After it, undo has no effect. */
  release(): void;
}

export interface DuplicateMerge {
  keptId: string;
  /** Entries with the same contentHash as the kept one. */
  removedIds: readonly string[];
}

/** New field values, or a function that computes them from the current value. */
export type Changes<Value, Fields = Value> = Partial<Fields> | ((current: Value) => Partial<Fields>);

export interface EntryActions {
  /** Adds all entries in one commit, in order, or none if task is cancelled. */
  addEntries(newEntries: readonly NewEntry[], task?: Task): Promise<Entry[]>;
  addEntry(newEntry: NewEntry, task?: Task): Promise<Entry>;
  /** Normalises names, tags and patch indexes. Unknown ids are ignored. */
  updateEntries(entryIds: readonly string[], changes: Changes<Entry, EditableEntryFields>): Promise<void>;
  addTags(entryIds: readonly string[], tags: readonly string[]): Promise<void>;
  setPatchFavourite(entryId: string, patchIndex: number, isFavourite: boolean): Promise<void>;
  deleteEntries(entryIds: readonly string[]): Promise<PendingUndo>;
  /** In one commit, moves tags, notes, stars and references to each kept entry and removes the others. */
  mergeDuplicates(merges: readonly DuplicateMerge[]): Promise<PendingUndo>;
  /** Rejects for an unknown entry, and with MissingContentError if its bytes were lost. */
  loadMessages(entryId: string, task?: Task): Promise<Message[]>;
  loadOriginalFile(entryId: string): Promise<OriginalFile | null>;
  /**
   * Calls visit once per entry, in storage order, so that each pack is read once. Resolves to the ids that
   * were not visited: unknown entries and those whose bytes were lost.
   */
  visitEntryMessages(
    entryIds: readonly string[],
    visit: (entry: Entry, messages: Message[]) => Promise<void> | void,
    task?: Task,
  ): Promise<string[]>;
}

/** An omitted option is null. */
export type NewSendSetItem = Pick<SendSetItem, 'entryId'> & Partial<SendSetItem>;

export interface RecordActions {
  /** Gives the set and each item a new id, so passing an existing set duplicates it. */
  createSendSet(fields: {
    name: string;
    items?: readonly NewSendSetItem[];
    defaultDestinationId?: string | null;
  }): Promise<SendSet>;
  updateSendSet(setId: string, changes: Changes<SendSet, Omit<SendSet, 'id'>>): Promise<void>;
  addSendSetItems(setId: string, items: readonly NewSendSetItem[]): Promise<void>;
  deleteSendSet(setId: string): Promise<void>;
  /** Replaces the profile with the same destinationName, if there is one. */
  saveProfile(profile: PacingProfile): Promise<void>;
  deleteProfile(destinationName: string): Promise<void>;
  createSnapshot(name: string, messages: readonly NewMessage[], task?: Task): Promise<Snapshot>;
  renameSnapshot(snapshotId: string, name: string): Promise<void>;
  deleteSnapshot(snapshotId: string): Promise<void>;
  loadSnapshotMessages(snapshotId: string, task?: Task): Promise<Message[]>;
  /** Null discards the draft. */
  saveBankDraft(draft: BankDraft | null): Promise<void>;
  updatePreferences(changes: Changes<Preferences>): Promise<void>;
}

export interface ReceiptActions extends TransferStore {
  /** Keeps the receipt's position in the list. An unknown id is ignored. */
  saveReadBack(receiptId: string, readBack: ReadBackResult): Promise<void>;
  /** Resolves to null for an unknown id. */
  loadReceipt(receiptId: string): Promise<Receipt | null>;
}

export interface StorageActions {
  /** Loads the workspace and sets status. It never rejects; after a failure, call it again to retry. */
  open(): Promise<void>;
  retryWrite(): Promise<void>;
  dismissRecoveryNotice(): void;
  /** Removes unreferenced keys now. It also runs by itself shortly after launch and after changes. */
  cleanUp(): Promise<void>;
  getStoredByteCount(): Promise<number>;
  /** Resolves to null if the cache is absent or unreadable. A cache may be dropped at any time. */
  loadCache(name: string): Promise<string | null>;
  /** Stores text that can be derived again. A failed write is ignored. */
  saveCache(name: string, text: string): Promise<void>;
}

/**
 * A mutation changes the state and resolves after the attempt to store it. A failed write does not reject:
 * it sets writeError and keeps the state.
 */
export interface Workspace
  extends EntryActions, RecordActions, ReceiptActions, StorageActions, BackupActions {
  readonly store: Omit<StoreApi<WorkspaceState>, 'setState'>;
}
