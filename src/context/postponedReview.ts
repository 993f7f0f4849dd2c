import { router } from 'expo-router';
import { create } from 'zustand';
import type { ReviewParams } from '@/src/hooks/useReviewSession';

const usePostponedReviewStore = create<{ params: ReviewParams | null }>(() => ({ params: null }));

/** Records the Review that was left through "Back up first", or forgets it when params is null. */
export function setPostponedReview(params: ReviewParams | null): void {
  usePostponedReviewStore.setState({ params });
}

/** Returns the action that opens the postponed Review again, or null without one. */
export function useResumeReviewAction(): { label: string; onPress(): void } | null {
  const params = usePostponedReviewStore((state) => state.params);
  return (
    params && { label: 'Back to the transfer', onPress: () => router.push({ pathname: '/review', params }) }
  );
}
