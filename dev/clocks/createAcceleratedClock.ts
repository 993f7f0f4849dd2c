import type { Clock } from '@/src/midi/Clock';
import { TimerQueue } from './TimerQueue';

/** Browsers delay nested timers by at least this much, so shorter waits use one event-loop turn instead. */
const MIN_BASE_DELAY_MS = 4;

/**
 * Returns a clock whose timers fire up to `speed` times sooner. Time passes at the rate of baseClock and jumps
 * forward when a timer fires, so a stalled thread is not amplified into a timeout and timers keep their order.
 */
export function createAcceleratedClock(baseClock: Clock, speed: number): Clock {
  if (!(speed >= 1)) throw new RangeError(`speed must be at least 1, received ${speed}`);
  const timers = new TimerQueue();
  let skippedMs = 0;
  let cancelBaseTimer = (): void => {};

  const getMonotonicMs = (): number => baseClock.getMonotonicMs() + skippedMs;

  function setBaseTimer(callback: () => void, delayMs: number): () => void {
    if (delayMs >= MIN_BASE_DELAY_MS) return baseClock.setTimer(callback, delayMs);
    let isCancelled = false;
    void baseClock.yieldToEventLoop().then(() => isCancelled || callback());
    return () => {
      isCancelled = true;
    };
  }

  function scheduleNextTimer(): void {
    cancelBaseTimer();
    const timer = timers.peek();
    if (!timer) return;
    cancelBaseTimer = setBaseTimer(
      () => {
        timers.remove(timer);
        skippedMs += Math.max(0, timer.dueMs - getMonotonicMs());
        scheduleNextTimer();
        timer.callback();
      },
      (timer.dueMs - getMonotonicMs()) / speed,
    );
  }

  return {
    getMonotonicMs,
    getDate: () => baseClock.getDate(),
    yieldToEventLoop: () => baseClock.yieldToEventLoop(),
    setTimer(callback, delayMs) {
      const timer = { dueMs: getMonotonicMs() + Math.max(0, delayMs), callback };
      timers.add(timer);
      if (timers.peek() === timer) scheduleNextTimer();
      return () => {
        const wasNext = timers.peek() === timer;
        timers.remove(timer);
        if (wasNext) scheduleNextTimer();
      };
    },
  };
}
