import { create } from 'zustand';
import type { Clock } from '@/src/midi/Clock';
import { createTask } from '@/src/services/createTask';
import { type Task, TaskCancelledError } from '@/src/sysex/task';
import { useServices } from './services';
import { showToast } from './toast';

interface TaskLabels {
  /** Shown above the progress bar: "Exporting 120 entries". */
  title: string;
  /** Shown when the work throws: "The entries could not be exported." */
  failureMessage: string;
}

interface ForegroundTask {
  title: string;
  fraction: number;
  cancel(): void;
}

export const useForegroundTaskStore = create<{ task: ForegroundTask | null }>(() => ({ task: null }));

async function runForegroundTask<T>(
  clock: Clock,
  labels: TaskLabels,
  work: (task: Task) => Promise<T>,
): Promise<T | undefined> {
  // The first progress report comes after one time slice, so quick work shows no dialog.
  const task = createTask(clock, (fraction) => {
    useForegroundTaskStore.setState({ task: { title: labels.title, fraction, cancel: task.cancel } });
  });
  try {
    return await work(task);
  } catch (error) {
    if (!(error instanceof TaskCancelledError)) {
      console.warn(error);
      showToast({ kind: 'error', message: labels.failureMessage });
    }
    return undefined;
  } finally {
    useForegroundTaskStore.setState({ task: null });
  }
}

/** Runs work behind a progress dialog with Cancel. Resolves to undefined when it is cancelled or fails. */
type RunTask = <T>(labels: TaskLabels, work: (task: Task) => Promise<T>) => Promise<T | undefined>;

export function useRunTask(): RunTask {
  const { clock } = useServices();
  return (labels, work) => runForegroundTask(clock, labels, work);
}
