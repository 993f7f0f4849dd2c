import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { setPostponedReview, useResumeReviewAction } from '@/src/context/postponedReview';

export function PostponedReviewBanner(): ReactElement | null {
  const resumeAction = useResumeReviewAction();
  if (!resumeAction) return null;
  return (
    <Banner
      kind="info"
      message="Your transfer waits while you back up."
      actions={[{ label: 'Dismiss', onPress: () => setPostponedReview(null) }, resumeAction]}
    />
  );
}
