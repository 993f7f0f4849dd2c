import type { StatusLabelProps } from '@/src/components/common/StatusLabel';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import type { ReceiptStep, ReceiptSummary, TransferOutcome } from '@/src/transfer/types';

export const OUTCOME_LABELS: Record<
  TransferOutcome,
  StatusLabelProps & { tone: 'success' | 'warning' | 'error' }
> = {
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'warning', icon: 'cancelled' },
  failed: { label: 'Failed', tone: 'error' },
};

export const RECEIPT_DISCLAIMER =
  'This receipt records the operating system’s result only. It does not show that the instrument received or stored anything.';

export function describeSentCount({
  stepCount,
  acceptedStepCount,
}: Pick<ReceiptSummary, 'stepCount' | 'acceptedStepCount'>): string {
  const total = formatCount(stepCount, 'message');
  if (acceptedStepCount === null) return `${total} planned`;
  return acceptedStepCount === stepCount
    ? `${total} sent`
    : `${formatInteger(acceptedStepCount)} of ${total} sent`;
}

export function describeReceipt(receipt: ReceiptSummary): string {
  return [`Transfer ${receipt.outcome}: ${describeSentCount(receipt)}.`, receipt.error]
    .filter(Boolean)
    .join(' ');
}

export function getStepStatus({
  osResult,
  acceptedByteCount,
  length,
  replyResult,
}: ReceiptStep): StatusLabelProps {
  const position = `after ${formatInteger(acceptedByteCount)} of ${formatCount(length, 'byte')}`;
  switch (osResult) {
    case 'accepted':
      if (replyResult === 'timeout') return { label: 'Sent, no complete reply', tone: 'warning' };
      return { label: replyResult ? 'Sent, reply received' : 'Sent', tone: 'success' };
    case 'interrupted':
      return {
        label: acceptedByteCount < length ? `Stopped ${position}` : 'Disconnected while on the cable',
        tone: 'error',
      };
    case 'rejected':
      return { label: `Failed ${position}`, tone: 'error' };
    case 'not-sent':
      return { label: 'Not sent', tone: 'secondary', icon: 'circle' };
    case 'unknown':
      return { label: 'May or may not have been sent', tone: 'warning', icon: 'unknown' };
  }
}

export function getItemStatus(steps: readonly ReceiptStep[]): StatusLabelProps {
  if (steps[0].osResult === 'not-sent' || steps[0].osResult === 'unknown') return getStepStatus(steps[0]);
  const acceptedStepCount = steps.filter((step) => step.osResult === 'accepted').length;
  const unansweredCount = steps.filter((step) => step.replyResult === 'timeout').length;
  const label = describeSentCount({ stepCount: steps.length, acceptedStepCount });
  if (unansweredCount > 0)
    return { label: `${label}, ${formatInteger(unansweredCount)} without a reply`, tone: 'warning' };
  return { label, tone: acceptedStepCount === steps.length ? 'success' : 'warning' };
}
