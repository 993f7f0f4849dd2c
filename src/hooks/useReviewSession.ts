import { useState } from 'react';
import { getPortDirectory } from '@/src/context/ports';
import { consumePostponedReview } from '@/src/context/postponedReview';
import { useServices } from '@/src/context/services';
import { findOpenRequest, getReviewDependencies, getReviewLibrary } from '@/src/context/transfer';
import { createTask } from '@/src/services/createTask';
import type { Services } from '@/src/services/Services';
import type { Task } from '@/src/sysex/task';
import {
  loadLibraryRequest,
  type LibraryTarget,
  type RequestResult,
} from '@/src/transfer/review/libraryRequests';
import { createReviewSession, type ReviewSession } from '@/src/transfer/review/reviewSession';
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

function parseLibraryTarget({ entryId, patchIndex, setId, receiptId }: ReviewParams): LibraryTarget | null {
  if (entryId !== undefined)
    return { entryId, patchIndex: patchIndex === undefined ? undefined : Number(patchIndex) };
  if (setId !== undefined) return { setId };
  return receiptId === undefined ? null : { receiptId };
}

async function loadRequest(services: Services, params: ReviewParams, task: Task): Promise<RequestResult> {
  const target = parseLibraryTarget(params);
  if (target && !params.requestId) return loadLibraryRequest(getReviewLibrary(services), target, task);
  const request = findOpenRequest(services, params.requestId ?? '');
  return request ? { request } : EXPIRED_RESULT;
}

/** Creates the session that a Review URL identifies, once the ports are listed or MIDI access has failed. */
export function useReviewSession(params: ReviewParams): {
  result: AsyncValue<SessionResult>;
  loadProgress: number | null;
} {
  const services = useServices();
  const [loadProgress, setLoadProgress] = useState<number | null>(null);
  const result = useAsyncValue<SessionResult>(JSON.stringify(params), async () => {
    const loaded = await loadRequest(services, params, createTask(services.clock, setLoadProgress));
    if ('unavailable' in loaded) return loaded;
    await getPortDirectory(services).requestAccess();
    const session = createReviewSession(loaded.request, getReviewDependencies(services));
    if (!params.requestId) consumePostponedReview(params, session);
    return { session };
  });
  return { result, loadProgress };
}
