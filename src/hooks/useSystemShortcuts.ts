import { setItems } from 'expo-quick-actions';
import { useQuickActionRouting } from 'expo-quick-actions/router';
import { useEffect } from 'react';

import { useServices } from '@/src/context/services';
import { useWorkspace } from '@/src/context/workspace';
import { writeIntentCatalog } from '@/src/services/shortcuts/intentCatalog';
import { publishShortcuts } from '@/src/services/shortcuts/publishShortcuts';

/** Keeps the system's shortcuts current, and opens the one that the user taps. Call it once, below the root layout. */
export function useSystemShortcuts(): void {
  const { store } = useWorkspace();
  const { lifecycle, clock } = useServices();
  useQuickActionRouting();
  useEffect(
    () => publishShortcuts({ store, lifecycle, clock, setLauncherShortcuts: setItems, writeIntentCatalog }),
    [store, lifecycle, clock],
  );
}
