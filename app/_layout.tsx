import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FileDropZone } from '@/src/components/import/FileDropZone';
import { ErrorScreen, RootErrorScreen } from '@/src/components/navigation/ErrorScreen';
import { BrowserSheetHost } from '@/src/components/overlays/BrowserSheetHost';
import { TaskDialog } from '@/src/components/overlays/TaskDialog';
import { WorkspaceGate } from '@/src/components/storage/WorkspaceGate';
import { useDoubleClickGuard } from '@/src/hooks/useDoubleClickGuard';
import { getSheetOptions, NAVIGATION_THEME, STACK_OPTIONS } from '@/src/theme/navigation';

export { RootErrorScreen as ErrorBoundary };

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };

export default function RootLayout(): ReactElement {
  useDoubleClickGuard();
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <WorkspaceGate>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="review" options={{ presentation: 'modal' }} />
          <Stack.Screen name="sheet" options={({ route }) => getSheetOptions(route.params)} />
        </Stack>
        <FileDropZone />
      </WorkspaceGate>
      <TaskDialog />
      {Platform.OS === 'web' && <BrowserSheetHost />}
    </ThemeProvider>
  );
}
