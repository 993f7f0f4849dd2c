import type { Clock } from '@/src/midi/Clock';

/** Damages the data byte at byteOffset (F0 is 0) in SysEx messages that are long enough to have one. */
export interface CableFault {
  type: 'drop' | 'change';
  byteOffset: number;
  /** Damages only every nth such message. Defaults to 1. */
  messageInterval?: number;
}

export interface WireChunk {
  bytes: Uint8Array;
  startMs: number;
  endMs: number;
}

/** One direction of a MIDI cable: a serial line with a fixed byte rate and an optional fault. */
export class FakeCable {
  readonly msPerByte: number;
  fault: CableFault | null = null;
  private readonly clock: Clock;
  private readonly deliver: (chunk: WireChunk) => void;
  private queuedChunks: WireChunk[] = [];
  private cancelTimer: (() => void) | null = null;
  private busyUntilMs = 0;
  private sysexOffset: number | null = null;
  private eligibleMessageCount = 0;

  constructor(clock: Clock, bytesPerSecond: number | null, deliver: (chunk: WireChunk) => void) {
    this.clock = clock;
    this.msPerByte = bytesPerSecond === null ? 0 : 1000 / bytesPerSecond;
    this.deliver = deliver;
  }

  /** Count of written bytes that have not left the line yet. */
  getQueuedByteCount(): number {
    const remainingMs = this.busyUntilMs - this.clock.getMonotonicMs();
    return remainingMs > 0 ? Math.round(remainingMs / this.msPerByte) : 0;
  }

  /** Queues bytes behind earlier ones. They are delivered as one chunk when the last of them has been transmitted. */
  write(bytes: Uint8Array): void {
    const startMs = Math.max(this.clock.getMonotonicMs(), this.busyUntilMs);
    this.busyUntilMs = startMs + bytes.length * this.msPerByte;
    this.queuedChunks.push({ bytes: this.applyFault(bytes), startMs, endMs: this.busyUntilMs });
    this.scheduleDelivery();
  }

  discardQueuedBytes(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.queuedChunks = [];
    this.busyUntilMs = 0;
  }

  private scheduleDelivery(): void {
    if (this.cancelTimer || this.queuedChunks.length === 0) return;
    const [chunk] = this.queuedChunks;
    this.cancelTimer = this.clock.setTimer(() => {
      this.cancelTimer = null;
      this.queuedChunks.shift();
      this.scheduleDelivery();
      this.deliver(chunk);
    }, chunk.endMs - this.clock.getMonotonicMs());
  }

  private applyFault(bytes: Uint8Array): Uint8Array {
    const { fault } = this;
    if (!fault) {
      this.sysexOffset = null;
      return bytes;
    }
    const output: number[] = [];
    for (const byte of bytes) {
      if (byte >= 0x80 && byte < 0xf8) this.sysexOffset = byte === 0xf0 ? 0 : null;
      const isDamaged =
        byte < 0x80 &&
        this.sysexOffset !== null &&
        ++this.sysexOffset === fault.byteOffset &&
        ++this.eligibleMessageCount % (fault.messageInterval ?? 1) === 0;
      if (!isDamaged) output.push(byte);
      else if (fault.type === 'change') output.push(byte ^ 0x01);
    }
    return Uint8Array.from(output);
  }
}
