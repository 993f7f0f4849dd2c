import { create } from 'zustand';
import type { ImportFile } from '@/src/import/types';
import type { Clock } from '@/src/midi/Clock';
import { createTask } from '@/src/services/createTask';
import { formatCount } from '@/src/sysex/quantities';
import { TaskCancelledError } from '@/src/sysex/task';
import { importIntoWorkspace } from '@/src/workspace/importing/importIntoWorkspace';
import type { ImportItem } from '@/src/workspace/importing/importReport';
import type { Workspace } from '@/src/workspace/Workspace';

export type ImportOutcome = 'cancelled' | 'failed';

export interface RunningImport {
  status: 'running';
  /** The file name, or the count of files. */
  subject: string;
  fraction: number;
  cancel(): void;
}

type ImportSession =
  | { status: 'idle'; lastOutcome: ImportOutcome | null }
  | RunningImport
  | { status: 'finished'; items: ImportItem[] };

export const useImportStore = create<{ session: ImportSession }>(() => ({
  session: { status: 'idle', lastOutcome: null },
}));

let queuedFiles: readonly ImportFile[] = [];

/** Forgets the result of the last import. A running import continues. */
export function resetImportSession(lastOutcome: ImportOutcome | null = null): void {
  if (useImportStore.getState().session.status === 'running') return;
  useImportStore.setState({ session: { status: 'idle', lastOutcome } });
}

/** Imports the files. Files that arrive during an import are read after it and join its result. */
export async function runImportSession(
  workspace: Workspace,
  clock: Clock,
  files: readonly ImportFile[],
): Promise<void> {
  queuedFiles = queuedFiles.concat(files);
  if (useImportStore.getState().session.status === 'running') return;

  let subject = '';
  const showProgress = (fraction: number): void =>
    useImportStore.setState({ session: { status: 'running', subject, fraction, cancel: task.cancel } });
  const task = createTask(clock, showProgress);
  let items: ImportItem[] = [];
  let lastOutcome: ImportOutcome | null = null;
  try {
    while (queuedFiles.length > 0) {
      const batch = queuedFiles;
      queuedFiles = [];
      subject = batch.length === 1 ? batch[0].name : formatCount(batch.length, 'file');
      showProgress(0);
      items = items.concat(await importIntoWorkspace(workspace, batch, task));
    }
  } catch (error) {
    queuedFiles = [];
    lastOutcome = error instanceof TaskCancelledError ? 'cancelled' : 'failed';
    if (lastOutcome === 'failed') console.warn(error);
  }
  useImportStore.setState({
    session: items.length > 0 ? { status: 'finished', items } : { status: 'idle', lastOutcome },
  });
}
