import type { Clock } from '@/src/midi/Clock';
import type { IncomingMessage, MidiInput } from '@/src/midi/midiInput';
import type { Unsubscribe } from '@/src/midi/MidiTransport';
import type { ConnectedPort } from '@/src/midi/portKeys';
import { matchesReply } from '@/src/sysex/instruments/requests';
import { countMessageBytes } from '@/src/sysex/quantities';
import type { ReplyExpectation } from '../review/reviewRequest';
import type { Waiter } from './Waiter';

// The end of the timeout is a separate timer, so input that queued up behind a blocked thread is handled first.
const TIMEOUT_GRACE_MS = 50;

interface ReplyCollectorDependencies {
  input: MidiInput;
  clock: Clock;
  waiter: Waiter;
}

/** Collects the reply to one step. Create it before the step is sent: a reply can precede the send's result. */
export class ReplyCollector {
  readonly messages: IncomingMessage[] = [];
  /** Narrows to the first source that replies: an instrument connected twice would otherwise reply twice. */
  sources: readonly ConnectedPort[];
  private readonly expectation: ReplyExpectation;
  private readonly dependencies: ReplyCollectorDependencies;
  private readonly unsubscribes: Unsubscribe[];
  /** Sources that were inside a message when the timeout expired. */
  private readonly receivingSourceIds = new Set<string>();

  constructor(
    expectation: ReplyExpectation,
    sources: readonly ConnectedPort[],
    dependencies: ReplyCollectorDependencies,
  ) {
    this.expectation = expectation;
    this.sources = sources;
    this.dependencies = dependencies;
    this.unsubscribes = [
      dependencies.input.interceptMessages(
        (message) => this.collectMessage(message) && !expectation.isShared,
      ),
      dependencies.input.onOversizedMessage((source) => this.handleMessageEnd(source)),
    ];
  }

  isComplete(): boolean {
    return this.messages.length >= this.expectation.messageCount;
  }

  getReceivedByteCount(): number {
    const { input } = this.dependencies;
    return (
      countMessageBytes(this.messages) +
      this.sources.reduce((sum, source) => sum + input.getPendingByteCount(source.id), 0)
    );
  }

  /**
   * Resolves when the reply is complete or after timeoutMs of silence. A message that began in time may take
   * any time to arrive, but unrelated SysEx does not restart the timeout.
   */
  async waitForEnd(timeoutMs: number, isStopped: () => boolean): Promise<void> {
    const { clock, input, waiter } = this.dependencies;
    while (!this.isComplete()) {
      const initialCount = this.messages.length;
      const isInterrupted = (): boolean => isStopped() || this.messages.length > initialCount;
      await waiter.waitUntil(clock.getMonotonicMs() + timeoutMs - TIMEOUT_GRACE_MS, isInterrupted);
      await waiter.waitUntil(clock.getMonotonicMs() + TIMEOUT_GRACE_MS, isInterrupted);
      this.receivingSourceIds.clear();
      for (const { id } of this.sources) {
        if (input.getPendingByteCount(id) > 0) this.receivingSourceIds.add(id);
      }
      await waiter.waitUntil(Infinity, () => isInterrupted() || this.receivingSourceIds.size === 0);
      if (this.messages.length === initialCount) return;
    }
  }

  dispose(): void {
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns whether message is part of the reply. */
  private collectMessage(message: IncomingMessage): boolean {
    const isReply =
      !this.isComplete() &&
      this.sources.some((source) => source.id === message.source.id) &&
      matchesReply(this.expectation, message.bytes);
    if (isReply) {
      this.messages.push(message);
      this.sources = [message.source];
    }
    this.handleMessageEnd(message.source);
    return isReply;
  }

  private handleMessageEnd(source: ConnectedPort): void {
    this.receivingSourceIds.delete(source.id);
    this.dependencies.waiter.notify();
  }
}
