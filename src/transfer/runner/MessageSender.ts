import type { Clock } from '@/src/midi/Clock';
import { MidiError, type MidiTransport } from '@/src/midi/MidiTransport';
import { SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { computeWireTimeMs } from '../pacing';
import type { PlanItem, PlanStep } from '../plan';
import type { OsResult } from '../types';
import { applyTimeout, type Waiter } from './Waiter';

export const SEND_TIMEOUT_MS = 5000;

/** Cancel lets a message end when at most this much of it remains. */
const MAX_FINISH_MS = 2000;
/** A lone F7 would give the truncated message valid framing. F0 invalidates it, and F7 then closes the line. */
const CLOSING_PAIR = Uint8Array.of(SYSEX_START, SYSEX_END);

interface MessageSenderDependencies {
  transport: MidiTransport;
  clock: Clock;
  waiter: Waiter;
}

/** Sends one step in paced chunks, and tracks how much of it the operating system accepted. */
export class MessageSender {
  osResult: OsResult = 'interrupted';
  acceptedByteCount = 0;
  /** The time at which the accepted bytes will have left the port. */
  wireEndMs = 0;
  private readonly step: PlanStep;
  private readonly item: PlanItem;
  private readonly dependencies: MessageSenderDependencies;
  private readonly startMs: number;
  private isAbandoned = false;
  private isPortLost = false;

  constructor(step: PlanStep, item: PlanItem, dependencies: MessageSenderDependencies) {
    this.step = step;
    this.item = item;
    this.dependencies = dependencies;
    this.startMs = dependencies.clock.getMonotonicMs();
  }

  /** Resolves when the last chunk is accepted or the message is abandoned. Rejects when a send call fails. */
  async sendChunks(): Promise<void> {
    const { bytes, chunkBytes } = this.step;
    try {
      while (!this.isAbandoned) {
        const chunk = bytes.subarray(this.acceptedByteCount, this.acceptedByteCount + chunkBytes);
        await this.sendBytes(chunk);
        this.acceptedByteCount += chunk.length;
        if (this.acceptedByteCount === bytes.length) {
          if (!this.isPortLost) this.osResult = 'accepted';
          return;
        }
        await this.waitForWire();
      }
    } catch (error) {
      // A call that timed out may still deliver its bytes.
      this.osResult = error instanceof MidiError && error.code === 'timeout' ? 'unknown' : 'rejected';
      throw error;
    }
    // The outcome is already decided, and any later status byte also ends the message.
    if (!this.isPortLost) await this.sendBytes(CLOSING_PAIR).catch(() => {});
  }

  /** Resolves when the accepted bytes have left the port, or at once when the message is abandoned. */
  waitForWire(): Promise<void> {
    return this.dependencies.waiter.waitUntil(this.wireEndMs, () => this.isAbandoned);
  }

  /** Stops at the next chunk boundary. The caller notifies the waiter. */
  abandon(): void {
    this.isAbandoned = true;
  }

  abandonIfLong(): void {
    const { length, chunkBytes } = this.step;
    const unsentByteCount = length - this.acceptedByteCount;
    // A message that is submitted in one call cannot be recalled.
    if (unsentByteCount === 0 || chunkBytes >= length) return;
    // The rate so far includes the latency of the send calls, which dominates with small chunks or no speed limit.
    const msPerByte =
      this.acceptedByteCount > 0
        ? (this.wireEndMs - this.startMs) / this.acceptedByteCount
        : this.getWireTimeMs(1);
    if (this.getQueuedMs() + unsentByteCount * msPerByte > MAX_FINISH_MS) this.abandon();
  }

  /** Returns whether bytes of the message were lost. Accepted bytes that had not left the port are. */
  handlePortLoss(): boolean {
    this.isPortLost = true;
    this.abandon();
    if (this.osResult === 'accepted' && this.getQueuedMs() > 0) this.osResult = 'interrupted';
    return this.osResult !== 'accepted';
  }

  /** Returns the wire time of the bytes that have left the port, plus the elapsed part of the gap. */
  getElapsedMs(): number {
    const maxIdleMs = this.osResult === 'accepted' ? this.step.gapMs : 0;
    const idleMs = Math.min(maxIdleMs, this.dependencies.clock.getMonotonicMs() - this.wireEndMs);
    return Math.max(0, this.getWireTimeMs(this.acceptedByteCount) + idleMs);
  }

  private async sendBytes(bytes: Uint8Array): Promise<void> {
    const { transport, clock } = this.dependencies;
    await applyTimeout(transport.send(this.item.port.id, bytes), SEND_TIMEOUT_MS, clock);
    // Measured from acceptance and never from a schedule: making up for a late timer would produce a burst.
    this.wireEndMs = Math.max(this.wireEndMs, clock.getMonotonicMs()) + this.getWireTimeMs(bytes.length);
  }

  private getQueuedMs(): number {
    return Math.max(0, this.wireEndMs - this.dependencies.clock.getMonotonicMs());
  }

  private getWireTimeMs(byteCount: number): number {
    return computeWireTimeMs(byteCount, this.item.pacing.bytesPerSecond);
  }
}
