import { createUnreadableFile } from '@/src/import/fileAccess';
import type { ImportFile } from '@/src/import/types';
import { wrapBrowserFile } from './browserFile';

async function listEntryFiles(entry: FileSystemEntry): Promise<ImportFile[]> {
  const path = entry.fullPath.slice(1);
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((resolve, reject) =>
        (entry as FileSystemFileEntry).file(resolve, reject),
      );
      return [{ ...wrapBrowserFile(file), path }];
    }
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    const children: FileSystemEntry[] = [];
    // Each call returns the next batch, and an empty batch ends the listing.
    for (;;) {
      const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
        reader.readEntries(resolve, reject),
      );
      if (batch.length === 0) break;
      children.push(...batch);
    }
    children.sort((first, second) => first.name.localeCompare(second.name));
    return (await Promise.all(children.map(listEntryFiles))).flat();
  } catch {
    return [{ ...createUnreadableFile(entry.name), path }];
  }
}

/** Lists dropped files and the files inside dropped directories. Call it synchronously from the drop event. */
export async function listDroppedFiles(dataTransfer: DataTransfer): Promise<ImportFile[]> {
  const fileLists = Array.from(dataTransfer.items, (item) => {
    const entry = item.webkitGetAsEntry();
    if (entry?.isDirectory) return listEntryFiles(entry);
    const file = item.getAsFile();
    return file ? [wrapBrowserFile(file)] : [];
  });
  return (await Promise.all(fileLists)).flat();
}
