import { formatCount } from '@/src/sysex/quantities';
import { ImportError } from './ImportError';
import { MAX_FILE_MESSAGES } from './limits';
import { clearChecksumBit, removeLengthField } from './raw/restoreFrame';
import type { LocatedMessage } from './raw/splitMessages';
import type { FileContent, ImportedMessage } from './types';

const FRAME_RESTORATIONS = [
  {
    restore: clearChecksumBit,
    note: 'A checksum was correct but had its top bit set, which MIDI cannot carry. The bit was cleared.',
  },
  {
    restore: removeLengthField,
    note: 'Length bytes left over from a MIDI file were removed after F0.',
  },
];

/** Collects the messages of one file, and the notes that say how they differ from the file. */
export class ContentBuilder {
  private readonly fileBytes: Uint8Array;
  private readonly messages: ImportedMessage[] = [];
  private readonly notes: string[] = [];
  private isReframed = false;
  private keepsOriginal = false;
  private realTimeByteCount = 0;

  constructor(fileBytes: Uint8Array) {
    this.fileBytes = fileBytes;
  }

  /** Rebuilds an unusable frame around intact data. Any other message is returned unchanged. */
  restoreFrame(message: LocatedMessage): LocatedMessage {
    if (message.isWellFramed) return message;
    for (const { restore, note } of FRAME_RESTORATIONS) {
      const bytes = restore(message.bytes);
      if (!bytes) continue;
      this.addNote(note);
      this.isReframed = true;
      return { ...message, bytes, isWellFramed: true };
    }
    return message;
  }

  addMessage(
    { bytes, termination, isWellFramed, realTimeByteCount }: LocatedMessage,
    pauseAfterMs: number | null,
  ): void {
    if (this.messages.length === MAX_FILE_MESSAGES) throw new ImportError('too_many_messages');
    this.messages.push({ bytes, termination, isWellFramed, pauseAfterMs });
    this.realTimeByteCount += realTimeByteCount;
  }

  addNote(note: string): void {
    if (!this.notes.includes(note)) this.notes.push(note);
  }

  /** Call when skipped bytes may have been part of a message. */
  keepOriginal(): void {
    this.keepsOriginal = true;
  }

  buildContent(): FileContent {
    const { messages, notes, isReframed, realTimeByteCount } = this;
    if (messages.length === 0) throw new ImportError('no_sysex');
    if (realTimeByteCount > 0) {
      notes.push(
        `Removed ${formatCount(realTimeByteCount, 'real-time byte')}, such as MIDI clock, from inside the SysEx.`,
      );
    }
    const keepsOriginal = this.keepsOriginal || isReframed || realTimeByteCount > 0;
    return { messages, notes, isReframed, originalBytes: keepsOriginal ? this.fileBytes : null };
  }
}
