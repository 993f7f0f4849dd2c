import { setItems } from 'expo-quick-actions';
import { useQuickActionRouting } from 'expo-quick-actions/router';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/src/context/services';
import { useWorkspace } from '@/src/context/workspace';
import { writeIntentCatalog } from '@/src/services/shortcuts/intentCatalog';
import { registerNavigator } from '@/src/services/shortcuts/launchLinks';
import { publishShortcuts } from '@/src/services/shortcuts/publishShortcuts';

/** On iOS, modules/shortcut-links turns each launcher shortcut into a link, which the router opens. */
function isDeliveredAsLink(): boolean {
  return Platform.OS === 'ios';
}

/** Keeps the system's shortcuts current, and opens the one that the user taps. Call it once, below the root layout. */
export function useSystemShortcuts(): void {
  const { store } = useWorkspace();
  const { lifecycle, clock } = useServices();
  useQuickActionRouting(isDeliveredAsLink);
  useEffect(() => registerNavigator((route) => router.navigate(route as Href, { withAnchor: true })), []);
  useEffect(
    () => publishShortcuts({ store, lifecycle, clock, setLauncherShortcuts: setItems, writeIntentCatalog }),
    [store, lifecycle, clock],
  );
}
