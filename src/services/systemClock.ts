import { Platform } from 'react-native';
import type { Clock } from '@/src/midi/Clock';
import { yieldToEventLoop } from './yieldToEventLoop';

const FRAME_MS = 1000 / 60;

export const systemClock: Clock = {
  // React Native fires timers on display frames.
  timerResolutionMs: Platform.OS === 'web' ? 0 : FRAME_MS,
  getMonotonicMs: () => performance.now(),
  getDate: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop,
};
