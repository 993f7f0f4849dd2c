import { getPortDirectory } from '@/src/context/ports';
import { useServices } from '@/src/context/services';
import { findOpenRequest, getReviewDependencies, getReviewLibrary } from '@/src/context/transfer';
import type { Services } from '@/src/services/Services';
import { loadLibraryRequest, type RequestResult } from '@/src/transfer/libraryRequests';
import { createReviewSession, type ReviewSession } from '@/src/transfer/reviewSession';

import { useAsyncValue, type AsyncValue } from './useAsyncValue';

export type ReviewParams = Partial<
  Record<'requestId' | 'entryId' | 'patchIndex' | 'setId' | 'receiptId', string>
>;

type SessionResult = { session: ReviewSession } | Extract<RequestResult, { unavailable: unknown }>;

const EXPIRED_RESULT: RequestResult = {
  unavailable: {
    title: 'Nothing to review',
    text: 'This review is no longer open, and nothing more was sent. Start it again.',
  },
};

async function loadRequest(services: Services, params: ReviewParams): Promise<RequestResult> {
  const { requestId, entryId, patchIndex, setId, receiptId } = params;
  const library = getReviewLibrary(services);
  if (requestId) {
    const request = findOpenRequest(services, requestId);
    return request ? { request } : EXPIRED_RESULT;
  }
  if (entryId) {
    return loadLibraryRequest(library, {
      entryId,
      patchIndex: patchIndex === undefined ? undefined : Number(patchIndex),
    });
  }
  if (setId) return loadLibraryRequest(library, { setId });
  return receiptId ? loadLibraryRequest(library, { receiptId }) : EXPIRED_RESULT;
}

/** Creates the session that a Review URL identifies, once the ports are listed or MIDI access has failed. */
export function useReviewSession(params: ReviewParams): AsyncValue<SessionResult> {
  const services = useServices();
  return useAsyncValue(JSON.stringify(params), async () => {
    const result = await loadRequest(services, params);
    if ('unavailable' in result) return result;
    await getPortDirectory(services).requestAccess();
    return { session: createReviewSession(result.request, getReviewDependencies(services)) };
  });
}
