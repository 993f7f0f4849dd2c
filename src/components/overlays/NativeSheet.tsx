import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { useGoBack } from '@/src/components/navigation/useGoBack';
import { type OpenSheet, removeSheet, useSheetStore } from '@/src/context/sheets';
import { layoutStyles } from '@/src/theme/layout';
import { SheetContent } from './SheetContent';

function SheetFrame({ sheet, onClose }: { sheet: OpenSheet; onClose(result?: unknown): void }): ReactElement {
  // The keyboard's position is in window coordinates, and the sheet is attached to the window's bottom edge.
  const sheetTop = useWindowDimensions().height - useSafeAreaFrame().height;
  return (
    <SafeAreaView edges={['bottom']} style={layoutStyles.fill}>
      <KeyboardAvoidingView
        enabled={Platform.OS === 'ios' && !Platform.isPad}
        behavior="padding"
        keyboardVerticalOffset={sheetTop}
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
  const goBack = useGoBack();
  const outcome = useRef<{ result: unknown } | null>(null);

  function closeSheet(result?: unknown): void {
    if (outcome.current) return;
    outcome.current = { result };
    goBack();
  }

  // A link can open this route with an id that no caller registered.
  const closeUnknownSheet = useEffectEvent(() => sheet || closeSheet());
  useEffect(() => {
    closeUnknownSheet();
    return () => removeSheet(id, outcome.current?.result);
  }, [id]);

  if (!sheet) return null;
  return (
    <SafeAreaProvider>
      <Stack.Screen options={{ gestureEnabled: !sheet.hasUnsavedInput }} />
      <SheetFrame sheet={sheet} onClose={closeSheet} />
    </SafeAreaProvider>
  );
}
