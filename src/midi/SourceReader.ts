import { findStatusByte, SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { createSysexParser, type FramedMessage, type SysexParser } from '@/src/sysex/framing/sysexParser';
import type { Clock } from './Clock';

const INACTIVITY_TIMEOUT_MS = 1000;
export const MAX_CAPTURED_MESSAGE_BYTES = 16 * 1024 * 1024;

// The end of the timeout is a separate timer. If the JavaScript thread was blocked, input that queued up
// meanwhile is then handled before the message is declared partial.
const TIMEOUT_GRACE_MS = 100;
const TIMING_CLOCK = 0xf8;

export type ActivityKind = 'sysex' | 'notes' | 'controls' | 'clock' | 'other';

interface SourceReaderHandlers {
  onMessage(message: FramedMessage): void;
  onOversizedMessage(): void;
  onActivity(kind: ActivityKind): void;
}

function getActivityKind(status: number): ActivityKind {
  if (status < 0xa0) return 'notes';
  if (status < SYSEX_START) return 'controls';
  return status === TIMING_CLOCK ? 'clock' : 'other';
}

/** Turns the raw bytes of one source into messages and activity, with the inactivity timeout and size limit. */
export class SourceReader {
  private readonly clock: Clock;
  private readonly handlers: SourceReaderHandlers;
  private readonly parser: SysexParser;
  private cancelTimeout = (): void => {};
  /** What data bytes without a status byte mean. */
  private runningStatusKind: ActivityKind = 'other';

  constructor(clock: Clock, handlers: SourceReaderHandlers) {
    this.clock = clock;
    this.handlers = handlers;
    this.parser = createSysexParser({
      onMessage: (message) => {
        if (message.bytes.length > MAX_CAPTURED_MESSAGE_BYTES) handlers.onOversizedMessage();
        else handlers.onMessage(message);
      },
    });
  }

  getPendingByteCount(): number {
    return this.parser.getPendingByteCount();
  }

  getPendingBytes(): Uint8Array {
    return this.parser.getPendingBytes();
  }

  pushBytes(bytes: Uint8Array): void {
    const hasSysexBytes = this.parser.pushBytes(bytes);
    if (hasSysexBytes) {
      if (this.getPendingByteCount() > MAX_CAPTURED_MESSAGE_BYTES) this.flush();
      else this.restartTimeout();
      this.handlers.onActivity('sysex');
    } else if (bytes[0] < 0x80) {
      this.handlers.onActivity(this.runningStatusKind);
    }
    this.reportStatusBytes(bytes);
  }

  /** Ends the unfinished message, if there is one, with termination `timeout`. */
  flush(): void {
    this.cancelTimeout();
    this.parser.flush('timeout');
  }

  private restartTimeout(): void {
    this.cancelTimeout();
    if (this.getPendingByteCount() === 0) return;
    this.cancelTimeout = this.clock.setTimer(() => {
      this.cancelTimeout = this.clock.setTimer(() => this.flush(), TIMEOUT_GRACE_MS);
    }, INACTIVITY_TIMEOUT_MS - TIMEOUT_GRACE_MS);
  }

  private reportStatusBytes(bytes: Uint8Array): void {
    const { length } = bytes;
    for (
      let offset = findStatusByte(bytes, 0, length);
      offset < length;
      offset = findStatusByte(bytes, offset + 1, length)
    ) {
      const status = bytes[offset];
      const kind = getActivityKind(status);
      if (status <= SYSEX_END) this.runningStatusKind = kind;
      if (status !== SYSEX_START && status !== SYSEX_END) this.handlers.onActivity(kind);
    }
  }
}
