import { ByteBuffer } from './ByteBuffer';
import { findStatusByte, MIN_REAL_TIME_STATUS, SYSEX_END, SYSEX_START } from './statusBytes';

/** What ended a message: its F7, another status byte, silence on a port, or the end of a file. */
export type Termination = 'f7' | 'status-interrupt' | 'timeout' | 'file';

export interface FramedMessage {
  /** Starts with F0. A message that arrived whole in one push is a view of the pushed array, not a copy. */
  bytes: Uint8Array;
  termination: Termination;
}

interface SysexParserOptions {
  /** [startOffset, endOffset) is the message's range in all bytes pushed, removed real-time bytes included. */
  onMessage(message: FramedMessage, startOffset: number, endOffset: number): void;
  /**
   * Lookahead for files, where a byte above 7F may be corrupt data. Receives the offset of an F0 and of the
   * next status byte. Returns the end offset of a message to keep verbatim, or null to apply the MIDI rules.
   * It is not called for a well-framed message that is followed by F0 or by the end of the bytes.
   */
  findVerbatimEnd?(bytes: Uint8Array, startOffset: number, statusOffset: number): number | null;
}

/**
 * The incremental SysEx tokenizer for ports and files; use one per source. Real-time bytes are dropped, any
 * other status byte ends the message, and bytes outside messages are ignored. It has no timer and no limit.
 */
export class SysexParser {
  private readonly options: SysexParserOptions;
  private readonly pending = new ByteBuffer();
  private pendingStartOffset = 0;
  private streamOffset = 0;
  private hasSysexBytes = false;

  constructor(options: SysexParserOptions) {
    this.options = options;
  }

  /** Returns whether any byte belonged to a SysEx message. Only then may an inactivity timer restart. */
  pushBytes(bytes: Uint8Array): boolean {
    this.hasSysexBytes = false;
    this.pushRange(bytes, 0, bytes.length);
    return this.hasSysexBytes;
  }

  /**
   * Performs part of a push, with lookahead over all of bytes: from startOffset to minEndOffset or further.
   * Returns the startOffset of the next call, which is bytes.length when the push is complete.
   */
  pushRange(bytes: Uint8Array, startOffset: number, minEndOffset: number): number {
    let offset = startOffset;
    while (offset < bytes.length) {
      if (offset >= minEndOffset) return offset;
      if (this.pending.length === 0) {
        if (bytes[offset] !== SYSEX_START) offset = bytes.indexOf(SYSEX_START, offset);
        if (offset < 0) break;
        offset = this.startMessage(bytes, offset);
        this.hasSysexBytes = true;
        continue;
      }
      const statusOffset = findStatusByte(bytes, offset, bytes.length);
      if (statusOffset > offset) {
        this.pending.appendBytes(bytes.subarray(offset, statusOffset));
        offset = statusOffset;
        this.hasSysexBytes = true;
      } else if (bytes[offset] >= MIN_REAL_TIME_STATUS) {
        offset++;
      } else if (bytes[offset] === SYSEX_END) {
        this.pending.appendByte(SYSEX_END);
        this.emitPending('f7', ++offset);
        this.hasSysexBytes = true;
      } else {
        this.emitPending('status-interrupt', offset);
      }
    }
    this.streamOffset += bytes.length;
    return bytes.length;
  }

  /** Emits the unfinished message, if there is one, as a partial message. */
  flush(termination: Exclude<Termination, 'f7'>): void {
    if (this.pending.length > 0) this.emitPending(termination, 0);
  }

  /** Returns the length of the unfinished message, or 0 between messages. */
  getPendingByteCount(): number {
    return this.pending.length;
  }

  /** Returns a view of the unfinished message, which is valid until the next push. */
  getPendingBytes(): Uint8Array {
    return this.pending.peekBytes();
  }

  /** Consumes the F0 at startOffset and the bytes known to follow it. Returns the next offset. */
  private startMessage(bytes: Uint8Array, startOffset: number): number {
    const byteCount = bytes.length;
    const statusOffset = findStatusByte(bytes, startOffset + 1, byteCount);
    let endOffset = statusOffset < byteCount && bytes[statusOffset] === SYSEX_END ? statusOffset + 1 : null;
    if (endOffset === null || (endOffset < byteCount && bytes[endOffset] !== SYSEX_START)) {
      endOffset = this.options.findVerbatimEnd?.(bytes, startOffset, statusOffset) ?? endOffset;
    }
    if (endOffset === null) {
      this.pendingStartOffset = this.streamOffset + startOffset;
      this.pending.appendBytes(bytes.subarray(startOffset, statusOffset));
      return statusOffset;
    }

    let termination: Termination = 'f7';
    if (bytes[endOffset - 1] !== SYSEX_END) termination = endOffset < byteCount ? 'status-interrupt' : 'file';
    const messageBytes =
      endOffset - startOffset === byteCount ? bytes : bytes.subarray(startOffset, endOffset);
    const { streamOffset } = this;
    this.options.onMessage(
      { bytes: messageBytes, termination },
      streamOffset + startOffset,
      streamOffset + endOffset,
    );
    return endOffset;
  }

  private emitPending(termination: Termination, offsetInPush: number): void {
    const message = { bytes: this.pending.takeBytes(), termination };
    this.options.onMessage(message, this.pendingStartOffset, this.streamOffset + offsetInPush);
  }
}

export function createSysexParser(options: SysexParserOptions): SysexParser {
  return new SysexParser(options);
}
