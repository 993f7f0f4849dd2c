import type { FramedMessage } from '@/src/sysex/framing/sysexParser';
import type { SysexSummary } from '@/src/sysex/inspection/summary';

/** A file whose content is read on demand. */
export interface ImportFile {
  name: string;
  /** For a file in a dropped directory, its path from that directory on: "Tour/rom/ROM1A.syx". */
  path?: string;
  byteCount: number;
  /** Reads up to byteCount bytes from byteOffset; fewer at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ImportedMessage extends FramedMessage {
  isWellFramed: boolean;
  /** Whole milliseconds until the next message in a Standard MIDI File; null for the last one and in other files. */
  pauseAfterMs: number | null;
}

/** What one reader found in a file. */
export interface FileContent {
  messages: ImportedMessage[];
  /** Sentences for the user that say what was skipped or reframed. Empty for a clean file. */
  notes: string[];
  /** Whether a missing or unusable DX7 frame was rebuilt. */
  isReframed: boolean;
  /** The whole file, kept when a byte of a message was changed or removed; otherwise null. */
  originalBytes: Uint8Array | null;
}

interface FileIdentity {
  /** The file name with its extension. */
  fileName: string;
  /** The path from the enclosing zip or dropped directory on: "banks.zip/rom/ROM1A.syx". Otherwise null. */
  path: string | null;
}

/** A file that yields one entry. It has at least one message. */
export interface ImportedFile extends FileIdentity, FileContent {
  error: null;
  /** The entry name: the file name without its extension. */
  name: string;
  summary: SysexSummary;
}

export type ImportErrorCode =
  | 'empty_file'
  | 'no_sysex'
  | 'system_file'
  | 'unsupported_type'
  | 'unreadable'
  | 'invalid_hex_text'
  | 'damaged_midi_file'
  | 'damaged_zip'
  | 'encrypted_zip'
  | 'file_too_large'
  | 'too_many_messages'
  | 'too_many_members'
  | 'zip_too_large'
  | 'zip_too_deep';

export interface SkippedFile extends FileIdentity {
  error: ImportErrorCode;
  /** The cause, as a sentence for the user. */
  reason: string;
}

export type ImportResult = ImportedFile | SkippedFile;
