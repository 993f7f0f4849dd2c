import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { describeReceipt, OUTCOME_LABELS } from '@/src/components/receipts/receiptLabels';
import { dismissToast, showToast } from '@/src/context/toast';
import { announceMessage } from '@/src/services/announce';
import { playHaptic } from '@/src/services/haptics';
import type { ReviewSession } from '@/src/transfer/review/reviewSession';
import type { Receipt } from '@/src/transfer/types';
import { PlanScreen } from './PlanScreen';
import { ProgressScreen } from './ProgressScreen';
import { BUILD_FAILURE, PreparingScreen, UnavailableScreen } from './ReviewNotices';

const OUTCOME_HAPTICS = { completed: 'success', cancelled: 'selection', failed: 'failure' } as const;

function reportOutcome(receipt: Receipt, isReviewVisible: boolean): void {
  playHaptic(OUTCOME_HAPTICS[receipt.outcome]);
  const message = describeReceipt(receipt);
  if (isReviewVisible) return announceMessage(message);
  showToast({
    message,
    kind: OUTCOME_LABELS[receipt.outcome].tone,
    action: {
      label: 'Receipt',
      onPress: () => router.navigate({ pathname: '/review', params: { resultId: receipt.id } }),
    },
  });
}

interface ReviewSessionScreenProps {
  session: ReviewSession;
  onReceipt(receipt: Receipt): void;
}

/** Shows the plan, and after Confirm its progress. */
export function ReviewSessionScreen({ session, onReceipt }: ReviewSessionScreenProps): ReactElement {
  const { state, draft, plan, messageShas, receipt, buildProgress, buildError } = useStore(session.store);
  const navigation = useNavigation();
  const wasLeftRunningRef = useRef(false);
  const handleReceipt = useEffectEvent((finished: Receipt) => {
    reportOutcome(finished, navigation.isFocused());
    onReceipt(finished);
  });

  useEffect(() => session.start(), [session]);
  // A transfer never continues unseen: a link that covers or replaces this screen cancels it.
  useEffect(() => navigation.addListener('blur', session.cancel), [navigation, session]);
  useEffect(
    () => () => {
      wasLeftRunningRef.current = session.store.getState().state === 'running';
      session.cancel();
    },
    [session],
  );
  // A swipe or the system's Back button does not end a transfer. A browser's history cannot be held back.
  usePreventRemove(state === 'running' && Platform.OS !== 'web', () =>
    showToast({ kind: 'warning', message: 'A transfer is running. Cancel it to leave.' }),
  );
  // As an effect, this runs after the removal of the screen is allowed again.
  useEffect(() => {
    if (receipt) handleReceipt(receipt);
  }, [receipt]);

  function confirmPlan(planId: string): void {
    const pendingReceipt = session.confirm(planId);
    if (!pendingReceipt) return;
    // An earlier success toast would read as the result of this transfer.
    dismissToast();
    playHaptic('confirm');
    announceMessage(`Sending ${session.request.title}`);
    void pendingReceipt.then((finished) => {
      if (wasLeftRunningRef.current) reportOutcome(finished, false);
    });
  }

  if (state !== 'frozen' && plan) return <ProgressScreen plan={plan} onCancel={session.cancel} />;
  if (buildError) return <UnavailableScreen {...BUILD_FAILURE} />;
  if (!draft) return <PreparingScreen fraction={buildProgress} />;
  return (
    <PlanScreen
      session={session}
      draft={draft}
      plan={plan}
      messageShas={messageShas}
      buildProgress={buildProgress}
      onConfirm={confirmPlan}
    />
  );
}
