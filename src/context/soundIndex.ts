import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { toStoppedTaskValue, type TaskValue } from '@/src/hooks/useTaskValue';
import { createTask } from '@/src/services/createTask';
import type { Services } from '@/src/services/Services';
import { NO_SOUND, type SoundIndex } from '@/src/workspace/duplicates/soundIndex';
import { SoundIndexer } from '@/src/workspace/duplicates/SoundIndexer';
import { findSoundLocations, getSoundId } from '@/src/workspace/duplicates/soundQueries';
import type { Entry } from '@/src/workspace/entities';
import type { EntryPatch } from '@/src/workspace/search/searchPatches';
import { memoizePerServices, useServices } from './services';
import { getWorkspace, useWorkspaceState } from './workspace';

interface SoundIndexState {
  result: TaskValue<SoundIndex>;
  isUpdating: boolean;
  startUpdate(): void;
}

function createSoundIndexStore(services: Services): StoreApi<SoundIndexState> {
  const indexer = new SoundIndexer(getWorkspace(services));
  return createStore<SoundIndexState>((setState, getState) => ({
    result: { status: 'starting' },
    isUpdating: false,
    startUpdate() {
      if (getState().isUpdating) return;
      setState({ isUpdating: true });
      const task = createTask(services.clock, (fraction) =>
        setState({ result: { status: 'running', fraction, cancel: task.cancel } }),
      );
      const restart = (): void => setState({ result: { status: 'starting' } });
      indexer.updateIndex(task).then(
        (value) => setState({ result: { status: 'ready', value }, isUpdating: false }),
        (error: unknown) => setState({ result: toStoppedTaskValue(error, restart), isUpdating: false }),
      );
    },
  }));
}

const getSoundIndexStore = memoizePerServices(createSoundIndexStore);

/** Updates the shared sound index while the caller is mounted. An update that has started outlives the caller. */
export function useSoundIndex(): TaskValue<SoundIndex> {
  const { result, isUpdating, startUpdate } = useStore(getSoundIndexStore(useServices()));
  const entries = useWorkspaceState((state) => state.entries);
  const isStale =
    result.status === 'starting' || (result.status === 'ready' && result.value.entries !== entries);
  useEffect(() => {
    if (isStale && !isUpdating) startUpdate();
  }, [result, isStale, isUpdating, startUpdate]);
  return result;
}

/** Lists the patches that have the sound of one patch, itself included. The list is empty for a damaged patch. */
export function useSoundLocations(entry: Entry, patchIndex: number): TaskValue<EntryPatch[]> {
  const index = useSoundIndex();
  const entries = useWorkspaceState((state) => state.entries);
  if (index.status !== 'ready') return index;
  const soundId = getSoundId(index.value, entry, patchIndex);
  if (soundId === null && index.value.entries !== entries) return { status: 'starting' };
  return { status: 'ready', value: findSoundLocations(index.value, soundId ?? NO_SOUND) };
}
