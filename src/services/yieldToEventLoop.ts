/** An idle callback runs as soon as no other task is queued. A timer, even of 0 ms, waits for a display frame. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
