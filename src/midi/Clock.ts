export interface Clock {
  /** Set when timers fire only at this interval. yieldToEventLoop must then resolve sooner, and let time pass. */
  readonly timerResolutionMs?: number;
  /** Monotonic time in milliseconds, for durations. */
  getMonotonicMs(): number;
  /** Wall-clock time, for timestamps. */
  getDate(): Date;
  /** Calls callback once, about delayMs later, and returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves after pending input and rendering had a chance to run. Long computations await it between slices. */
  yieldToEventLoop(): Promise<void>;
}
