import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BUILD_FAILURE, PreparingScreen, UnavailableScreen } from '@/src/components/review/ReviewNotices';
import { ReviewSessionScreen } from '@/src/components/review/ReviewSessionScreen';
import { useReviewSession, type ReviewParams } from '@/src/hooks/useReviewSession';

export default function ReviewRoute(): ReactElement {
  const result = useReviewSession(useLocalSearchParams<ReviewParams>());
  if (result.status === 'loading') return <PreparingScreen />;
  if (result.status === 'error') return <UnavailableScreen {...BUILD_FAILURE} />;
  if ('unavailable' in result.value) return <UnavailableScreen {...result.value.unavailable} />;
  return <ReviewSessionScreen session={result.value.session} />;
}
