import { router } from 'expo-router';
import { useStore } from 'zustand';
import { createTask } from '@/src/services/createTask';
import type { Services } from '@/src/services/Services';
import type { ReviewLibrary } from '@/src/transfer/review/libraryRequests';
import type { ReviewRequest } from '@/src/transfer/review/reviewRequest';
import type { ReviewDependencies } from '@/src/transfer/review/reviewSession';
import { createTransferRunner } from '@/src/transfer/runner/transferRunner';
import { createReviewLibrary, createReviewSettings } from '@/src/workspace/reviewAdapters';
import { getMidiInput, getPortDirectory } from './ports';
import { memoizePerServices, useServices } from './services';
import { getWorkspace } from './workspace';

export const getTransferRunner = memoizePerServices((services) =>
  createTransferRunner({
    ...services,
    transport: services.midi,
    directory: getPortDirectory(services),
    input: getMidiInput(services),
    store: getWorkspace(services),
  }),
);

export const getReviewLibrary = memoizePerServices((services): ReviewLibrary =>
  createReviewLibrary(getWorkspace(services)),
);

export const getReviewDependencies = memoizePerServices((services): ReviewDependencies => ({
  ...services,
  runner: getTransferRunner(services),
  directory: getPortDirectory(services),
  capabilities: services.midi.capabilities,
  settings: createReviewSettings(getWorkspace(services)),
  createTask: (onProgress) => createTask(services.clock, onProgress),
}));

/** Holds the latest request that was built in memory. A URL can only name it, so a reload loses it. */
const getOpenRequests = memoizePerServices(() => new Map<string, ReviewRequest>());

export function findOpenRequest(services: Services, requestId: string): ReviewRequest | undefined {
  return getOpenRequests(services).get(requestId);
}

/** Returns a function that shows a request in Review. Inside Review, it replaces the current content. */
export function useOpenReview(): (request: ReviewRequest) => void {
  const services = useServices();
  return (request) => {
    const requestId = services.crypto.createUuid();
    const openRequests = getOpenRequests(services);
    openRequests.clear();
    // The callbacks of a request collect the results of one transfer, so browser history must not reopen it.
    const onStart = (): void => {
      openRequests.delete(requestId);
      request.onStart?.();
    };
    openRequests.set(requestId, { ...request, onStart });
    router.navigate({ pathname: '/review', params: { requestId } });
  };
}

export function useIsTransferRunning(): boolean {
  return useStore(getTransferRunner(useServices()).store, (state) => state.runningPlan !== null);
}
