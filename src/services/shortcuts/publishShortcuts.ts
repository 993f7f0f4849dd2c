import type { Action } from 'expo-quick-actions';
import type { AppLifecycle } from '@/src/midi/AppLifecycle';
import type { Clock } from '@/src/midi/Clock';
import type { Unsubscribe } from '@/src/midi/MidiTransport';
import type { Workspace, WorkspaceState } from '@/src/workspace/Workspace';
import { listLauncherShortcuts } from './launcherShortcuts';

const LAUNCHER_DEBOUNCE_MS = 1000;

interface ShortcutDependencies {
  store: Workspace['store'];
  lifecycle: AppLifecycle;
  clock: Clock;
  setLauncherShortcuts(actions: Action[]): Promise<void>;
  writeIntentCatalog(state: WorkspaceState): void;
}

/** Returns a function that calls publish when the entries or send sets differ from those last published. */
function createPublisher(
  store: Workspace['store'],
  publish: (state: WorkspaceState) => Promise<void> | void,
): () => Promise<void> {
  let publishedState: WorkspaceState | null = null;
  return async () => {
    const state = store.getState();
    const isCurrent = state.entries === publishedState?.entries && state.sendSets === publishedState.sendSets;
    if (state.status !== 'ready' || isCurrent) return;
    try {
      await publish(state);
      publishedState = state;
    } catch {
      // The next call retries. Until then, a shortcut to a deleted id opens the screen that says so.
    }
  };
}

/** Mirrors the workspace to the system's shortcuts until the returned function is called. */
export function publishShortcuts(dependencies: ShortcutDependencies): Unsubscribe {
  const { store, lifecycle, clock, setLauncherShortcuts, writeIntentCatalog } = dependencies;
  const updateCatalog = createPublisher(store, writeIntentCatalog);
  const updateLauncher = createPublisher(store, ({ sendSets, entries }) =>
    setLauncherShortcuts(listLauncherShortcuts(sendSets, entries)),
  );

  // Android limits how often an app in the background may change its shortcuts, so they follow each change.
  let cancelTimer = clock.setTimer(updateLauncher, LAUNCHER_DEBOUNCE_MS);
  const unsubscribeStore = store.subscribe(() => {
    cancelTimer();
    cancelTimer = clock.setTimer(updateLauncher, LAUNCHER_DEBOUNCE_MS);
  });
  // The catalog lists every entry and is read only outside the app. Writing it earlier could delay a transfer.
  const unsubscribeLifecycle = lifecycle.onChange((isBackground) => {
    if (isBackground) void Promise.all([updateLauncher(), updateCatalog()]);
  });
  return () => {
    cancelTimer();
    unsubscribeStore();
    unsubscribeLifecycle();
  };
}
