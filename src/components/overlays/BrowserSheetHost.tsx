import { type ReactElement, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { type OpenSheet, removeSheet, useSheetStore } from '@/src/context/sheets';
import { useIsWideScreen } from '@/src/hooks/useIsWideScreen';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/layout';
import { confirmDismissal, SheetContent } from './SheetContent';

function BrowserSheet({ sheet }: { sheet: OpenSheet }): ReactElement {
  const isCentered = useIsWideScreen() || sheet.layout === 'dialog';

  async function dismissSheet(): Promise<void> {
    if (await confirmDismissal(sheet)) removeSheet(sheet.id);
  }

  return (
    <Modal transparent aria-label={sheet.title} onRequestClose={dismissSheet}>
      <View style={[styles.container, isCentered && styles.centeredContainer]}>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissSheet}
        />
        <View
          style={[
            styles.sheet,
            isCentered && styles.centeredSheet,
            sheet.layout === 'list' && styles.listSheet,
          ]}
        >
          {!isCentered && <View style={styles.grabber} />}
          <SheetContent sheet={sheet} onClose={(result) => removeSheet(sheet.id, result)} />
        </View>
      </View>
    </Modal>
  );
}

function removeAllSheets(): void {
  for (const { id } of useSheetStore.getState().sheets) removeSheet(id);
}

/** Draws sheets in a browser, where the router would show a form sheet as a full page. */
export function BrowserSheetHost(): ReactElement[] {
  const sheets = useSheetStore((state) => state.sheets);
  useEffect(() => {
    window.addEventListener('popstate', removeAllSheets);
    return () => {
      window.removeEventListener('popstate', removeAllSheets);
      // A sheet that threw would throw again when the root error boundary retries.
      removeAllSheets();
    };
  }, []);
  return sheets.map((sheet) => <BrowserSheet key={sheet.id} sheet={sheet} />);
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center', padding: spacing.screen },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '92%',
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.bar,
    overflow: 'hidden',
  },
  centeredSheet: { borderRadius: radii.sheet },
  listSheet: { height: '92%' },
  grabber: {
    position: 'absolute',
    top: spacing.small,
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
});
