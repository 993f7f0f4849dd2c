import type { Clock } from '@/src/midi/Clock';
import { yieldToEventLoop } from './yieldToEventLoop';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop,
};
