import { readImportFiles } from '@/src/import/readImportFiles';
import type { ImportedFile, ImportFile } from '@/src/import/types';
import { createSubtask, type Task } from '@/src/sysex/task';
import type { NewEntry } from '../entities';
import type { Workspace } from '../Workspace';
import type { ImportItem } from './importReport';

/** The share of the progress bar that reading takes; storing takes the rest. */
const READ_FRACTION = 0.6;

function createNewEntry(file: ImportedFile): NewEntry {
  return {
    name: file.name,
    origin: 'import',
    messages: file.messages,
    summary: file.summary,
    path: file.path,
    importNotes: file.notes,
    originalFile: file.originalBytes && { name: file.fileName, bytes: file.originalBytes },
  };
}

/** Reads the files and adds their entries in one commit. If the task is cancelled, nothing changes. */
export async function importIntoWorkspace(
  workspace: Workspace,
  files: readonly ImportFile[],
  task: Task,
): Promise<ImportItem[]> {
  const results = await readImportFiles(files, createSubtask(task, 0, READ_FRACTION));
  const newEntries = results.filter((result) => result.error === null).map(createNewEntry);
  const entries =
    newEntries.length > 0
      ? await workspace.addEntries(newEntries, createSubtask(task, READ_FRACTION, 1))
      : [];

  const firstEntriesByHash = new Map(
    [...workspace.store.getState().entries].reverse().map((entry) => [entry.contentHash, entry]),
  );
  let entryIndex = 0;
  return results.map((result): ImportItem => {
    if (result.error !== null) return result;
    const entry = entries[entryIndex++];
    const firstEntry = firstEntriesByHash.get(entry.contentHash) ?? entry;
    const identicalEntryName = firstEntry.id === entry.id ? null : firstEntry.name;
    const { fileName, path, isReframed } = result;
    return { error: null, fileName, path, entry, isReframed, identicalEntryName };
  });
}
