import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Screen } from '@/src/components/common/Screen';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { useTransferProgress } from '@/src/hooks/useTransferProgress';
import { announceMessage } from '@/src/services/announce';
import { formatByteCount, formatDuration, formatInteger } from '@/src/sysex/quantities';
import type { TransferPlan } from '@/src/transfer/plan';
import type { TransferProgress } from '@/src/transfer/runner/TransferRun';
import { useCloseAction } from './useCloseAction';

/** Cancel takes the position of Confirm, so it ignores the second half of a double tap. */
const DOUBLE_TAP_MS = 350;
/** Shorter transfers end before a screen reader could finish the announcements. */
const MIN_ANNOUNCED_DURATION_MS = 8000;

function describePhase({ phase, receivedByteCount }: TransferProgress): string {
  if (phase === 'starting') return 'Starting…';
  if (phase === 'stopping') return 'Stopping after this message…';
  if (phase === 'sending') return 'Sending…';
  return receivedByteCount > 0
    ? `Receiving the reply: ${formatByteCount(receivedByteCount)}`
    : 'Waiting for the reply…';
}

function ProgressCards({ plan }: { plan: TransferPlan }): ReactElement {
  const progress = useTransferProgress();
  const { steps, items, durationMs } = plan;
  const stepIndex = Math.min(progress.completedStepCount, steps.length - 1);
  const item = items[steps[stepIndex].itemIndex];
  const fraction =
    durationMs > 0 ? progress.elapsedMs / durationMs : progress.completedStepCount / steps.length;
  const announcedPercent = durationMs < MIN_ANNOUNCED_DURATION_MS ? 0 : Math.floor(fraction * 4) * 25;

  useEffect(() => {
    if (announcedPercent > 0 && announcedPercent < 100) announceMessage(`${announcedPercent} percent sent`);
  }, [announcedPercent]);

  return (
    <>
      <ValueStrip
        values={[
          { label: 'Message', value: `${formatInteger(stepIndex + 1)} of ${formatInteger(steps.length)}` },
          { label: 'Progress', value: `${Math.floor(fraction * 100)}%` },
          { label: 'Remaining', value: formatDuration(Math.max(0, durationMs - progress.elapsedMs)) },
        ]}
      />
      <Card padded title={`To ${item.port.label}`}>
        <AppText variant="title">{item.name}</AppText>
        <AppText numberOfLines={1}>{steps[stepIndex].label}</AppText>
        <ProgressBar label="Transfer progress" fraction={fraction} />
        <AppText variant="detail">{describePhase(progress)}</AppText>
      </Card>
    </>
  );
}

export function ProgressScreen({ plan, onCancel }: { plan: TransferPlan; onCancel(): void }): ReactElement {
  const closeAction = useCloseAction();
  const [canCancel, setCanCancel] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  // In a browser, releasing a wake lock that was never granted rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  function cancelTransfer(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <Screen
      title="Sending"
      leftAction={{ ...closeAction, disabled: true }}
      footer={
        <Button
          grow
          variant="destructive"
          label={isCancelling ? 'Cancelling…' : 'Cancel'}
          disabled={!canCancel || isCancelling}
          onPress={cancelTransfer}
        />
      }
    >
      <ProgressCards plan={plan} />
      <Banner
        kind="info"
        message="Keep Sevenbit in front and the cables connected. Leaving the app cancels the rest."
      />
    </Screen>
  );
}
