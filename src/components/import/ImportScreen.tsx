import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { resetImportSession, useImportStore } from '@/src/context/importSession';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/context/toast';
import { createUnreadableFile } from '@/src/import/fileAccess';
import { findSingleCleanEntry } from '@/src/workspace/importing/importReport';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import {
  openImportedEntry,
  openImportScreen,
  setImportScreenFocused,
  useStartImport,
} from './useImportFiles';

/** An import continues after its screen closes, and a toast then leads back to its result. */
function releaseSession(): void {
  if (useImportStore.getState().session.status !== 'running') return resetImportSession();
  const unsubscribe = useImportStore.subscribe(({ session }) => {
    if (session.status === 'running') return;
    unsubscribe();
    const entry = session.status === 'finished' ? findSingleCleanEntry(session.items) : null;
    if (entry) {
      resetImportSession();
      showToast({ kind: 'success', message: `Added “${entry.name}” to your library.` });
    } else {
      showToast({
        message: 'The import has ended.',
        action: { label: 'See result', onPress: openImportScreen },
      });
    }
  });
}

/** fileUri names a file that the system handed over through "Open in Sevenbit" or a shortcut. */
export function ImportScreen({ fileUri }: { fileUri: string | undefined }): ReactElement {
  const { files } = useServices();
  const startImport = useStartImport();
  const isFocused = useIsFocused();
  const session = useImportStore((state) => state.session);
  const cleanEntryId = session.status === 'finished' ? findSingleCleanEntry(session.items)?.id : undefined;

  useEffect(() => releaseSession, []);

  useEffect(() => {
    if (!isFocused) return;
    setImportScreenFocused(true);
    return () => setImportScreenFocused(false);
  }, [isFocused]);

  useEffect(() => {
    if (isFocused && cleanEntryId) openImportedEntry(cleanEntryId, 'replace');
  }, [isFocused, cleanEntryId]);

  const importUri = useEffectEvent(async (uri: string) => {
    const file = await files.openFile(uri).catch(() => createUnreadableFile('Shared file'));
    // Without the parameter, the same file can be opened again, and a reload does not repeat the import.
    router.setParams({ uri: undefined });
    await startImport([file]);
  });
  useEffect(() => {
    if (fileUri) void importUri(fileUri);
  }, [fileUri]);

  if (session.status === 'running') return <ImportProgress session={session} />;
  if (session.status === 'finished') return <ImportResult items={session.items} />;
  return <ImportStart lastOutcome={session.lastOutcome} />;
}
