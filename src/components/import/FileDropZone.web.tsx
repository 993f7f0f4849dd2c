import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/src/components/common/EmptyState';
import { useSheetStore } from '@/src/context/sheets';
import { showToast } from '@/src/context/toast';
import { useWorkspaceState } from '@/src/context/workspace';
import { listDroppedFiles } from '@/src/services/droppedFiles';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';
import { useStartImport } from './useImportFiles';

const DRAG_EVENT_TYPES = ['dragenter', 'dragover', 'dragleave', 'drop'] as const;
/** Routes above the tabs, which an import must not navigate away from. */
const MODAL_PATH = /^\/(review|hex)(\/|$)/;

/** Makes the whole window a drop target for files and directories. Mount it once, after the navigator. */
export function FileDropZone(): ReactElement | null {
  const startImport = useStartImport();
  const pathname = usePathname();
  const hasOpenSheet = useSheetStore(({ sheets }) => sheets.length > 0);
  const isWorkspaceReady = useWorkspaceState(({ status }) => status === 'ready');
  const canImport = isWorkspaceReady && !hasOpenSheet && !MODAL_PATH.test(pathname);
  // Each element under the pointer fires its own dragenter and dragleave.
  const [enteredElementCount, setEnteredElementCount] = useState(0);

  const handleDragEvent = useEffectEvent(async (event: DragEvent) => {
    const { dataTransfer, type } = event;
    if (!dataTransfer?.types.includes('Files')) return;
    // By default the browser would replace the app with the dropped file.
    event.preventDefault();
    if (type === 'dragover') dataTransfer.dropEffect = canImport ? 'copy' : 'none';
    if (type === 'dragenter') setEnteredElementCount((count) => count + 1);
    if (type === 'dragleave') setEnteredElementCount((count) => Math.max(0, count - 1));
    if (type !== 'drop') return;

    setEnteredElementCount(0);
    if (!canImport) return;
    const files = await listDroppedFiles(dataTransfer);
    if (files.length === 0) showToast({ message: 'That folder has no files.' });
    await startImport(files);
  });

  useEffect(() => {
    const listener = (event: DragEvent): void => void handleDragEvent(event);
    DRAG_EVENT_TYPES.forEach((type) => window.addEventListener(type, listener));
    return () => DRAG_EVENT_TYPES.forEach((type) => window.removeEventListener(type, listener));
  }, []);

  if (enteredElementCount === 0 || !canImport) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <EmptyState
        icon="import"
        title="Drop to import"
        message="SysEx files, MIDI files, hex text, zips or whole folders"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    pointerEvents: 'none',
    backgroundColor: colors.bar,
    borderColor: colors.accent,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 3,
  },
});
