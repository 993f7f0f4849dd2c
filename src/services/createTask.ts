import type { Clock } from '@/src/midi/Clock';
import { type Task, TaskCancelledError } from '@/src/sysex/task';

const TIME_SLICE_MS = 50;

interface CancellableTask extends Task {
  cancel(): void;
}

/** Creates a task that calls onProgress with a fraction in 0..1, and yields, at the end of each time slice. */
export function createTask(clock: Clock, onProgress?: (fraction: number) => void): CancellableTask {
  let isCancelled = false;
  let sliceStartMs = clock.getMonotonicMs();

  function throwIfCancelled(): void {
    if (isCancelled) throw new TaskCancelledError();
  }

  async function startNextSlice(): Promise<void> {
    await clock.yieldToEventLoop();
    sliceStartMs = clock.getMonotonicMs();
    throwIfCancelled();
  }

  return {
    cancel() {
      isCancelled = true;
    },
    reportProgress(completedCount, totalCount) {
      throwIfCancelled();
      if (clock.getMonotonicMs() - sliceStartMs < TIME_SLICE_MS) return undefined;
      onProgress?.(totalCount > 0 ? completedCount / totalCount : 0);
      return startNextSlice();
    },
  };
}
