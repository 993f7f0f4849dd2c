import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { setPostponedReview } from '@/src/context/postponedReview';
import type { ReviewParams } from '@/src/hooks/useReviewSession';
import type { DraftItem } from '@/src/transfer/review/draft';

const WARNING_TEXT = 'SysEx can change your instrument’s sounds and settings.';

function openInstrumentBackup(
  { destinationId, model, options }: DraftItem,
  reviewParams: ReviewParams,
): void {
  const params = {
    ...(destinationId && { destinationId }),
    ...(model && { model }),
  };
  // The backup's own review replaces a request that exists only in memory.
  setPostponedReview(reviewParams.requestId ? null : { params: reviewParams, destinationId, options });
  router.dismissTo({ pathname: '/instrument-backup', params }, { withAnchor: true });
}

export function SysexWarning({ items }: { items: readonly DraftItem[] }): ReactElement {
  const reviewParams = useLocalSearchParams<ReviewParams>();
  const overwritingItem = items.find(({ steps }) =>
    steps.some(({ effect }) => effect.kind === 'stored' || effect.kind === 'unknown'),
  );
  if (!overwritingItem) return <Banner kind="warning" message={WARNING_TEXT} />;
  return (
    <Banner
      kind="warning"
      message={`${WARNING_TEXT} Sevenbit cannot undo that.`}
      actions={[
        { label: 'Back up first', onPress: () => openInstrumentBackup(overwritingItem, reviewParams) },
      ]}
    />
  );
}
