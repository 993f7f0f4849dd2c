import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/src/context/services';
import { createTask } from '@/src/services/createTask';
import { TaskCancelledError, type Task } from '@/src/sysex/task';

/** `starting` lasts until the first time slice ends, so that quick work shows no progress bar. */
export type PendingTaskValue =
  | { status: 'starting' }
  | { status: 'running'; fraction: number; cancel(): void }
  | { status: 'cancelled' | 'failed'; restart(): void };

export type TaskValue<T> = PendingTaskValue | { status: 'ready'; value: T };

export function toStoppedTaskValue(error: unknown, restart: () => void): PendingTaskValue {
  if (error instanceof TaskCancelledError) return { status: 'cancelled', restart };
  console.warn(error);
  return { status: 'failed', restart };
}

/**
 * Runs computeValue in time slices, on mount and whenever key changes, and cancels it on unmount. The
 * previous value stays until the next is ready, so that a list keeps its scroll position.
 */
export function useTaskValue<T>(key: unknown, computeValue: (task: Task) => Promise<T>): TaskValue<T> {
  const { clock } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<TaskValue<T>>({ status: 'starting' });
  const startComputation = useEffectEvent(computeValue);

  useEffect(() => {
    let isCurrent = true;
    const task = createTask(clock, (fraction) =>
      setResult((current) =>
        current.status === 'ready' ? current : { status: 'running', fraction, cancel: task.cancel },
      ),
    );
    function restart(): void {
      setResult({ status: 'starting' });
      setAttempt(attempt + 1);
    }
    startComputation(task).then(
      (value) => isCurrent && setResult({ status: 'ready', value }),
      (error: unknown) => isCurrent && setResult(toStoppedTaskValue(error, restart)),
    );
    return () => {
      isCurrent = false;
      task.cancel();
    };
  }, [clock, key, attempt]);

  return result;
}
