import { useStore } from 'zustand';
import type { Capture } from '@/src/midi/monitor/captures';
import { createMonitor, type Monitor } from '@/src/midi/monitor/createMonitor';
import { setUnloadGuard } from '@/src/services/unloadGuard';
import { getMidiInput, getPortDirectory } from './ports';
import { memoizePerServices, useServices } from './services';
import { getWorkspace } from './workspace';

/** From its first use on, the Monitor listens on every tab. */
const getMonitor = memoizePerServices((services) => {
  const monitor = createMonitor({
    ...services,
    directory: getPortDirectory(services),
    input: getMidiInput(services),
  });
  const { store } = getWorkspace(services);
  monitor.setIgnoredSources(store.getState().preferences.ignoredSourceIds);
  store.subscribe(({ preferences: { ignoredSourceIds } }, previousState) => {
    if (ignoredSourceIds !== previousState.preferences.ignoredSourceIds)
      monitor.setIgnoredSources(ignoredSourceIds);
  });
  monitor.history.store.subscribe(({ captures }) => {
    setUnloadGuard(
      'captures',
      captures.some(({ isSaved }) => !isSaved),
    );
  });
  return monitor;
});

export function useMonitor(): Monitor {
  return getMonitor(useServices());
}

export function useCaptures(): readonly Capture[] {
  return useStore(useMonitor().history.store, (state) => state.captures);
}
