import { formatInteger } from '@/src/sysex/quantities';
import {
  MAX_FILE_BYTES,
  MAX_FILE_MESSAGES,
  MAX_ZIP_DEPTH,
  MAX_ZIP_EXPANDED_BYTES,
  MAX_ZIP_MEMBERS,
  MEBIBYTE,
} from './limits';
import type { ImportErrorCode } from './types';

const DEFAULT_REASONS: Record<ImportErrorCode, string> = {
  empty_file: 'The file is empty.',
  no_sysex: 'There is no SysEx in this file.',
  system_file: 'This is a system file that a computer added. It holds no SysEx.',
  unsupported_type: 'This type of file holds no SysEx.',
  unreadable: 'The file could not be read. Check that it is on this device, then try again.',
  invalid_hex_text: 'The text is not a list of hexadecimal bytes.',
  damaged_midi_file: 'This MIDI file is damaged, and the readable part holds no SysEx.',
  damaged_zip: 'The zip is damaged or incomplete. Download or copy it again.',
  encrypted_zip: 'The file is protected by a password. Unpack the zip first, then import its files.',
  file_too_large: `The file is larger than the limit of ${MAX_FILE_BYTES / MEBIBYTE} MiB.`,
  too_many_messages: `The file holds more than the limit of ${formatInteger(MAX_FILE_MESSAGES)} messages.`,
  too_many_members: `The zip holds more than the limit of ${formatInteger(MAX_ZIP_MEMBERS)} files. Split it into smaller zips.`,
  zip_too_large: `The zip unpacks to more than the limit of ${MAX_ZIP_EXPANDED_BYTES / MEBIBYTE} MiB. Split it into smaller zips.`,
  zip_too_deep: `This zip is nested more than the limit of ${MAX_ZIP_DEPTH} zips deep. Unpack the outer zip first.`,
};

/** Thrown by a reader for a file that yields no entry. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** The cause, as a sentence for the user. */
  readonly reason: string;

  constructor(code: ImportErrorCode, reason = DEFAULT_REASONS[code]) {
    super(`Import failed with code=${code}: ${reason}`);
    this.name = 'ImportError';
    this.code = code;
    this.reason = reason;
  }
}
