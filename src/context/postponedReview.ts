import { router } from 'expo-router';
import { create } from 'zustand';
import type { ReviewParams } from '@/src/hooks/useReviewSession';
import type { ItemSelection } from '@/src/transfer/review/draft';
import type { ReviewSession } from '@/src/transfer/review/reviewSession';

/** A Review that was left through "Back up first", with the selection of its overwriting item. */
interface PostponedReview extends ItemSelection {
  params: ReviewParams;
}

const usePostponedReviewStore = create<{ review: PostponedReview | null }>(() => ({ review: null }));

export function setPostponedReview(review: PostponedReview | null): void {
  usePostponedReviewStore.setState({ review });
}

/** Forgets the postponed Review. If params name the same entry, session gets its destination and options. */
export function consumePostponedReview(params: ReviewParams, session: ReviewSession): void {
  const { review } = usePostponedReviewStore.getState();
  if (!review) return;
  setPostponedReview(null);
  const { entryId, patchIndex } = review.params;
  if (entryId === undefined || entryId !== params.entryId || patchIndex !== params.patchIndex) return;
  if (review.destinationId === null) return;
  session.setDestination([0], review.destinationId);
  session.setOptions(0, review.options);
}

/** Returns the action that opens the postponed Review again, or null without one. */
export function useResumeReviewAction(): { label: string; onPress(): void } | null {
  const params = usePostponedReviewStore((state) => state.review?.params);
  if (!params) return null;
  return { label: 'Back to the transfer', onPress: () => router.push({ pathname: '/review', params }) };
}
