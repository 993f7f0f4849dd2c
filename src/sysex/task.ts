/** Lets a long computation report progress, yield to the interface and be cancelled. */
export interface Task {
  /**
   * Records progress. Call it after each small unit of work and await the result: it is a promise only
   * when the current time slice has ended. Throws TaskCancelledError after cancellation.
   */
  reportProgress(completedCount: number, totalCount: number): Promise<void> | void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled');
    this.name = 'TaskCancelledError';
  }
}

/** A task that never yields and cannot be cancelled, for callers without an interface. */
export const BLOCKING_TASK: Task = { reportProgress: () => undefined };

/** Creates the task of one phase: its progress fills `startFraction` to `endFraction` of the parent's. */
export function createSubtask(task: Task, startFraction: number, endFraction: number): Task {
  return {
    reportProgress(completedCount, totalCount) {
      const phaseFraction = totalCount > 0 ? completedCount / totalCount : 0;
      return task.reportProgress(startFraction + (endFraction - startFraction) * phaseFraction, 1);
    },
  };
}
