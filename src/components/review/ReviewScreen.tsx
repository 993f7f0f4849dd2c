import { router, useLocalSearchParams, useNavigation, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ReceiptScreen } from '@/src/components/receipts/ReceiptScreen';
import { StoredReceiptScreen } from '@/src/components/receipts/StoredReceiptScreen';
import { useReviewSession, type ReviewParams } from '@/src/hooks/useReviewSession';
import type { ReviewRequest } from '@/src/transfer/review/reviewRequest';
import type { Receipt } from '@/src/transfer/types';
import { BUILD_FAILURE, PreparingScreen, UnavailableScreen } from './ReviewNotices';
import { ReviewSessionScreen } from './ReviewSessionScreen';
import { useCloseAction } from './useCloseAction';

interface ReviewResult extends Pick<ReviewRequest, 'nextScreen'> {
  receipt: Receipt;
}

function openNextScreen(href: string): void {
  router.dismissTo(href as Href, { withAnchor: true });
}

function ReviewLoader({
  params,
  onResult,
}: {
  params: ReviewParams;
  onResult(result: ReviewResult): void;
}): ReactElement {
  const { result, loadProgress } = useReviewSession(params);
  if (result.status === 'loading') return <PreparingScreen fraction={loadProgress} />;
  if (result.status === 'error') return <UnavailableScreen {...BUILD_FAILURE} />;
  if ('unavailable' in result.value) return <UnavailableScreen {...result.value.unavailable} />;
  const { session } = result.value;
  return (
    <ReviewSessionScreen
      session={session}
      onReceipt={(receipt) => onResult({ receipt, nextScreen: session.request.nextScreen })}
    />
  );
}

/**
 * A finished transfer adds its receipt to the URL as resultId. A reload then shows that receipt, and the same
 * shortcut opens a new review instead of leaving the old result on the screen.
 */
export function ReviewScreen(): ReactElement {
  const { resultId, ...params } = useLocalSearchParams<ReviewParams & { resultId?: string }>();
  const navigation = useNavigation<{ isFocused(): boolean; setParams(params: { resultId: string }): void }>();
  const closeAction = useCloseAction();
  const [result, setResult] = useState<ReviewResult | null>(null);

  function showResult({ receipt, nextScreen }: ReviewResult): void {
    setResult({ receipt, nextScreen });
    if (nextScreen && receipt.outcome === 'completed' && navigation.isFocused())
      openNextScreen(nextScreen.href);
    else navigation.setParams({ resultId: receipt.id });
  }

  if (!resultId) return <ReviewLoader params={params} onResult={showResult} />;
  const doneAction = { label: 'Done', onPress: closeAction.onPress };
  if (result?.receipt.id !== resultId) {
    return <StoredReceiptScreen receiptId={resultId} leftAction={closeAction} doneAction={doneAction} />;
  }
  const { receipt, nextScreen } = result;
  const nextAction = nextScreen && {
    label: nextScreen.label,
    onPress: () => openNextScreen(nextScreen.href),
  };
  return <ReceiptScreen receipt={receipt} leftAction={closeAction} doneAction={nextAction ?? doneAction} />;
}
