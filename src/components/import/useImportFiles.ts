import { router } from 'expo-router';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { resetImportSession, runImportSession, useImportStore } from '@/src/context/importSession';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/context/toast';
import { getWorkspace } from '@/src/context/workspace';
import type { ImportFile } from '@/src/import/types';
import { playHaptic } from '@/src/services/haptics';
import type { Services } from '@/src/services/Services';
import { findSingleCleanEntry } from '@/src/workspace/importing/importReport';

/** An import that ends sooner shows no progress. */
const PROGRESS_DELAY_MS = 120;

let isImportScreenFocused = false;

export function setImportScreenFocused(isFocused: boolean): void {
  isImportScreenFocused = isFocused;
}

export function openImportScreen(): void {
  if (!isImportScreenFocused) router.navigate('/import', { withAnchor: true });
}

async function importFiles(services: Services, files: readonly ImportFile[]): Promise<void> {
  let hasShownProgress = false;
  const progressTimer = setTimeout(() => {
    hasShownProgress = true;
    openImportScreen();
  }, PROGRESS_DELAY_MS);
  await runImportSession(getWorkspace(services), services.clock, files);
  clearTimeout(progressTimer);

  const { session } = useImportStore.getState();
  const items = session.status === 'finished' ? session.items : [];
  if (items.length > 0) playHaptic(items.some((item) => item.error === null) ? 'success' : 'failure');
  if (hasShownProgress || isImportScreenFocused) return;

  const entry = findSingleCleanEntry(items);
  if (entry) openImportedEntry(entry.id, 'push');
  else openImportScreen();
}

/** Shows the entry of a single clean file instead of a result. */
export function openImportedEntry(entryId: string, method: 'push' | 'replace'): void {
  router[method](getEntryHref(entryId), { withAnchor: true });
  resetImportSession();
  showToast({ kind: 'success', message: 'Added to your library.' });
}

async function pickFiles(services: Services): Promise<ImportFile[]> {
  try {
    return await services.files.pickFiles({ multiple: true });
  } catch (error) {
    console.warn(error);
    showToast({
      kind: 'error',
      message: 'The files could not be opened. Check that they are on this device, then try again.',
    });
    return [];
  }
}

/** Returns a function that imports the given files, with progress, and then shows the result. */
export function useStartImport(): (files: readonly ImportFile[]) => Promise<void> {
  const services = useServices();
  return async (files) => {
    if (files.length > 0) await importFiles(services, files);
  };
}

/** Returns a function that opens the file picker and imports the chosen files. */
export function useImportFiles(): () => Promise<void> {
  const services = useServices();
  const startImport = useStartImport();
  return async () => startImport(await pickFiles(services));
}
