import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { useGoBack } from '@/src/components/navigation/useGoBack';
import { type OpenSheet, removeSheet, useSheetStore } from '@/src/context/sheets';
import { recordSheetDismissal } from '@/src/services/sheetDismissal';
import { layoutStyles } from '@/src/theme/layout';
import { isFullScreenSheet } from '@/src/theme/navigation';
import { confirmDismissal, SheetContent } from './SheetContent';

function SheetFrame({ sheet, onClose }: { sheet: OpenSheet; onClose(result?: unknown): void }): ReactElement {
  const isFullScreen = isFullScreenSheet(sheet.layout);
  // The keyboard's position is in window coordinates, and the sheet is attached to the window's bottom edge.
  const sheetTop = useWindowDimensions().height - useSafeAreaFrame().height;
  return (
    <SafeAreaView edges={isFullScreen ? undefined : ['left', 'right', 'bottom']} style={layoutStyles.fill}>
      <KeyboardAvoidingView
        enabled={isFullScreen || (Platform.OS === 'ios' && !Platform.isPad)}
        behavior="padding"
        keyboardVerticalOffset={isFullScreen ? 0 : sheetTop}
        style={layoutStyles.fill}
      >
        <SheetContent sheet={sheet} onClose={onClose} />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Shows the sheet with this id inside the native form sheet route. */
export function NativeSheet({ id }: { id: string }): ReactElement | null {
  const sheet = useSheetStore((state) => state.sheets.find((candidate) => candidate.id === id));
  const navigation = useNavigation();
  const goBack = useGoBack();
  const outcome = useRef<{ result: unknown } | null>(null);

  function closeSheet(result?: unknown): void {
    if (outcome.current) return;
    outcome.current = { result };
    goBack();
  }

  usePreventRemove(sheet?.hasUnsavedInput ?? false, async ({ data }) => {
    if (outcome.current || !sheet || (await confirmDismissal(sheet))) navigation.dispatch(data.action);
  });

  // A link can open this route with an id that no caller registered.
  const closeUnknownSheet = useEffectEvent(() => sheet || closeSheet());
  useEffect(() => {
    closeUnknownSheet();
    return () => {
      // Content can call close() after a swipe has dismissed it, which must not close another screen.
      outcome.current = outcome.current ?? { result: undefined };
      recordSheetDismissal();
      removeSheet(id, outcome.current.result);
    };
  }, [id]);

  if (!sheet) return null;
  return (
    <SafeAreaProvider>
      <SheetFrame sheet={sheet} onClose={closeSheet} />
    </SafeAreaProvider>
  );
}
