import type { Clock } from '@/src/midi/Clock';
import { MidiError } from '@/src/midi/MidiTransport';

/** Interruptible waits for one sequential task. */
export class Waiter {
  private readonly clock: Clock;
  private handleNotification = (): void => {};

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Makes the pending wait evaluate its condition. It needs no timer, so it works while timers are suspended. */
  notify(): void {
    this.handleNotification();
  }

  /** Resolves at deadlineMs or later, unless isInterrupted is true at the start or at a notify(). */
  async waitUntil(deadlineMs: number, isInterrupted: () => boolean): Promise<void> {
    const { timerResolutionMs = 0 } = this.clock;
    // A coarse timer is set to fire before the deadline, and the remainder is polled. Only the clock ends the wait.
    while (!isInterrupted() && this.clock.getMonotonicMs() < deadlineMs) {
      const delayMs = Math.ceil(deadlineMs - timerResolutionMs - this.clock.getMonotonicMs());
      await this.waitForDelay(delayMs, isInterrupted);
    }
  }

  /** A delayMs of 0 or less waits for one turn of the event loop. */
  private async waitForDelay(delayMs: number, isInterrupted: () => boolean): Promise<void> {
    let cancelTimer = (): void => {};
    await new Promise<void>((resolve) => {
      if (delayMs <= 0) void this.clock.yieldToEventLoop().then(resolve);
      else if (delayMs < Infinity) cancelTimer = this.clock.setTimer(resolve, delayMs);
      this.handleNotification = () => {
        if (isInterrupted()) resolve();
      };
    });
    cancelTimer();
  }
}

/** Settles like operation, or rejects with a `timeout` MidiError after timeoutMs. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new MidiError('timeout', `The transport call did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).then(cancelTimer);
  });
}
