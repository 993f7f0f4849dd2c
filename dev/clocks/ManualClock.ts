import type { Clock } from '@/src/midi/Clock';
import { flushMicrotasks } from './flushMicrotasks';
import { TimerQueue } from './TimerQueue';

/** Event-loop turns that runUntilSettled allows for asynchronous work that uses no timer of this clock. */
const MAX_IDLE_TURN_COUNT = 10_000;

/** A clock for Jest whose time moves only on request. Promise continuations run between timers. */
export class ManualClock implements Clock {
  private readonly timers = new TimerQueue();
  private readonly startEpochMs: number;
  private nowMs = 0;

  constructor(startDate = new Date('2025-01-01T12:00:00Z')) {
    this.startEpochMs = startDate.getTime();
  }

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  getDate(): Date {
    return new Date(this.startEpochMs + this.nowMs);
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => this.timers.remove(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Moves time forward by durationMs and fires every timer that becomes due, in order. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    do await flushMicrotasks();
    while (this.fireNextTimer(endMs));
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Moves time forward without firing timers, as in a suspended app. Overdue timers fire on the next advance. */
  advanceSuspended(durationMs: number): void {
    this.nowMs += durationMs;
  }

  /** Fires timers until none is pending. */
  async runUntilIdle(): Promise<void> {
    do await flushMicrotasks();
    while (this.fireNextTimer(Infinity));
  }

  /** Fires timers until promise settles, and returns its result. Throws if it can never settle. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = (): void => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    for (let idleTurnCount = 0; idleTurnCount < MAX_IDLE_TURN_COUNT;) {
      await flushMicrotasks();
      if (isSettled) return promise;
      idleTurnCount = this.fireNextTimer(Infinity) ? 0 : idleTurnCount + 1;
    }
    throw new Error(`promise is still pending at ${this.nowMs} ms and no timer is set`);
  }

  private fireNextTimer(latestDueMs: number): boolean {
    const timer = this.timers.peek();
    if (!timer || timer.dueMs > latestDueMs) return false;
    this.timers.remove(timer);
    this.nowMs = Math.max(this.nowMs, timer.dueMs);
    timer.callback();
    return true;
  }
}
