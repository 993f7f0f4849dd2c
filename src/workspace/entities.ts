import type { Termination } from '@/src/sysex/framing/sysexParser';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import type { PacingProfile, ProgramChange, ReceiptSummary, SendChoice } from '@/src/transfer/types';

export const MAX_NAME_LENGTH = 80;
/** Bounds the length of one backup line, so that every stored message can be restored. */
export const MAX_STORED_MESSAGE_BYTES = 48 * 1024 * 1024;

export const RECOVERED_TAG = 'recovered';

export const ENTRY_ORIGINS = ['import', 'capture', 'edit', 'bank', 'repair', 'sample', 'recovery'] as const;
export type EntryOrigin = (typeof ENTRY_ORIGINS)[number];

export interface MessageMetadata {
  /** The name of the port that a captured message came from. */
  source: string | null;
  termination: Termination;
  capturedAt: string | null;
  /** The pause that followed the message in a Standard MIDI File. */
  pauseAfterMs: number | null;
}

export interface Message extends MessageMetadata {
  id: string;
  bytes: Uint8Array;
  sha256: string;
}

/** Omitted metadata is null, and an omitted termination is `file`. */
export interface NewMessage extends Partial<MessageMetadata> {
  bytes: Uint8Array;
}

/** An imported file, kept when import changed or removed a byte of a message. */
export interface OriginalFile {
  name: string;
  bytes: Uint8Array;
}

/** The fields of an entry that can change. Its messages never do. */
export interface EditableEntryFields {
  name: string;
  notes: string;
  tags: readonly string[];
  favourite: boolean;
  /** Ascending indexes of the starred patches. */
  favouritePatchIndexes: readonly number[];
}

/** Identifies the stored messages of an entry or a snapshot. */
export interface ContentReference {
  /** SHA-256 of the concatenated messages. Identical files have equal values. */
  readonly contentHash: string;
  /** For storage only: the SHA-256 of the stored message list, or the metadata of the only message. */
  readonly messageList: string | MessageMetadata;
}

export interface Entry extends Readonly<EditableEntryFields>, ContentReference {
  readonly id: string;
  readonly origin: EntryOrigin;
  /** The entry that this one was derived from. It may have been deleted since. */
  readonly parentId: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
  /** The path inside the zip that the entry came from. */
  readonly path: string | null;
  /** Sentences that say what import skipped or reframed. */
  readonly importNotes: readonly string[];
  /** Not null when Workspace.loadOriginalFile has a file to return. */
  readonly originalFileName: string | null;
  readonly summary: SysexSummary;
  /** The RECOGNIZER_VERSION that produced summary. */
  readonly recognizerVersion: number;
}

export interface NewEntry extends Partial<EditableEntryFields> {
  /** Trimmed and cut to MAX_NAME_LENGTH; a blank name becomes "Untitled". */
  name: string;
  origin: EntryOrigin;
  /** At least one message. */
  messages: readonly NewMessage[];
  /** Computed from messages when omitted. */
  summary?: SysexSummary;
  parentId?: string | null;
  path?: string | null;
  importNotes?: readonly string[];
  originalFile?: OriginalFile | null;
}

export interface SendSetItem {
  readonly id: string;
  /** Stays in place when the entry is deleted, so that Review blocks instead of omitting it. */
  readonly entryId: string;
  /** A port key, or null for the set's default destination. */
  readonly destinationId: string | null;
  /** 1-based, or null to keep the stored channel. */
  readonly deviceChannel: number | null;
  /** Follows the entry's messages. */
  readonly programChange: ProgramChange | null;
}

export interface SendSet {
  readonly id: string;
  readonly name: string;
  readonly items: readonly SendSetItem[];
  readonly defaultDestinationId: string | null;
}

export interface Snapshot extends ContentReference {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly messageCount: number;
  readonly byteCount: number;
}

/** Holds a copy of the voice, so that deleting its source entry does not change the draft. */
export interface BankDraftVoice {
  readonly name: string;
  readonly packedBase64: string;
  readonly sourceName: string | null;
}

export interface BankDraft {
  readonly name: string;
  /** Identifies the kind of bank. */
  readonly format: string;
  readonly parentId: string | null;
  readonly slots: readonly { readonly id: string; readonly voice: BankDraftVoice | null }[];
}

export interface Preferences {
  /** A port key. */
  readonly lastDestinationId: string | null;
  /** Newest first. */
  readonly sendChoices: readonly SendChoice[];
  /** The keys of the sources that the Monitor does not listen to. */
  readonly ignoredSourceIds: readonly string[];
  readonly lastBackupAt: string | null;
}

export interface StoredReceipt extends ReceiptSummary {
  /** For storage only: the SHA-256 of the complete receipt. */
  readonly recordHash: string;
}

/** Everything that is held in memory and stored. Values are immutable: a change replaces them. */
export interface WorkspaceData {
  /** Oldest first. */
  readonly entries: readonly Entry[];
  readonly sendSets: readonly SendSet[];
  readonly profiles: readonly PacingProfile[];
  /** Newest first. */
  readonly snapshots: readonly Snapshot[];
  /** Newest first. */
  readonly receipts: readonly StoredReceipt[];
  readonly runningMarker: StoredReceipt | null;
  readonly bankDraft: BankDraft | null;
  readonly preferences: Preferences;
}

export const EMPTY_WORKSPACE_DATA: WorkspaceData = {
  entries: [],
  sendSets: [],
  profiles: [],
  snapshots: [],
  receipts: [],
  runningMarker: null,
  bankDraft: null,
  preferences: { lastDestinationId: null, sendChoices: [], ignoredSourceIds: [], lastBackupAt: null },
};
