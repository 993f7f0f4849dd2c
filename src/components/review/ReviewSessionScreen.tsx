import { router, useNavigation, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { ReceiptScreen } from '@/src/components/receipts/ReceiptScreen';
import { describeReceipt } from '@/src/components/receipts/receiptLabels';
import { showToast } from '@/src/context/toast';
import { announceMessage } from '@/src/services/announce';
import { playHaptic } from '@/src/services/haptics';
import type { ReviewSession } from '@/src/transfer/reviewSession';
import type { Receipt } from '@/src/transfer/types';

import { PlanScreen } from './PlanScreen';
import { ProgressScreen } from './ProgressScreen';
import { BUILD_FAILURE, PreparingScreen, UnavailableScreen } from './ReviewNotices';
import { useCloseAction } from './useCloseAction';

const OUTCOME_HAPTICS = { completed: 'success', cancelled: 'selection', failed: 'failure' } as const;

function openNextScreen(href: string): void {
  router.dismissTo(href as Href, { withAnchor: true });
}

/** Shows the plan, then the progress, then the receipt. */
export function ReviewSessionScreen({ session }: { session: ReviewSession }): ReactElement {
  const { state, draft, plan, receipt, buildProgress, buildError } = useStore(session.store);
  const { nextScreen, title } = session.request;
  const navigation = useNavigation();
  const closeAction = useCloseAction();
  const isMountedRef = useRef(false);

  useEffect(() => session.start(), [session]);
  // A transfer never continues unseen: a link that covers or replaces this screen cancels it.
  useEffect(() => navigation.addListener('blur', session.cancel), [navigation, session]);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      session.cancel();
    };
  }, [session]);
  // A swipe or the system's Back button does not end a transfer. A browser's history cannot be held back.
  usePreventRemove(state === 'running' && Platform.OS !== 'web', () =>
    showToast({ message: 'A transfer is running. Cancel it to leave.' }),
  );

  function reportOutcome(finished: Receipt): void {
    playHaptic(OUTCOME_HAPTICS[finished.outcome]);
    const message = describeReceipt(finished);
    if (!isMountedRef.current || !navigation.isFocused()) {
      const openReceipt = (): void => router.push(`/receipt/${finished.id}`, { withAnchor: true });
      showToast({ message, action: { label: 'Receipt', onPress: openReceipt } });
      return;
    }
    announceMessage(message);
    if (nextScreen && finished.outcome === 'completed') openNextScreen(nextScreen.href);
  }

  function confirmPlan(planId: string): void {
    const pendingReceipt = session.confirm(planId);
    if (!pendingReceipt) return;
    playHaptic('confirm');
    announceMessage(`Sending ${title}`);
    void pendingReceipt.then(reportOutcome);
  }

  if (receipt) {
    const doneAction = nextScreen
      ? { label: nextScreen.label, onPress: () => openNextScreen(nextScreen.href) }
      : { label: 'Done', onPress: closeAction.onPress };
    return <ReceiptScreen receipt={receipt} leftAction={closeAction} doneAction={doneAction} />;
  }
  if (state === 'running' && plan) return <ProgressScreen plan={plan} onCancel={session.cancel} />;
  if (buildError) return <UnavailableScreen {...BUILD_FAILURE} />;
  if (!draft) return <PreparingScreen fraction={buildProgress} />;
  return (
    <PlanScreen
      session={session}
      draft={draft}
      plan={plan}
      buildProgress={buildProgress}
      onConfirm={confirmPlan}
    />
  );
}
