import type { TransferPlan } from '../plan';
import type { Receipt, ReceiptStep, RunningMarker } from '../types';
import { APP_TERMINATED } from './stopReasons';

export type StepResult = Pick<ReceiptStep, 'osResult' | 'acceptedByteCount' | 'replyResult'>;

type ReceiptHeader = Pick<Receipt, 'id' | 'startedAt' | 'endedAt' | 'outcome' | 'error'>;

const NOT_SENT: StepResult = { osResult: 'not-sent', acceptedByteCount: 0 };
const UNKNOWN: StepResult = { osResult: 'unknown', acceptedByteCount: 0 };

/** results holds one element for each step that was started. */
export function buildReceipt(
  plan: TransferPlan,
  header: ReceiptHeader,
  results: readonly StepResult[],
): Receipt {
  return {
    ...header,
    planId: plan.id,
    title: plan.title,
    destinationNames: [...new Set(plan.items.map((item) => item.port.label))],
    stepCount: plan.steps.length,
    acceptedStepCount: results.filter((result) => result.osResult === 'accepted').length,
    items: plan.items.map(({ port, replySources, ...item }) => item),
    steps: plan.steps.map(
      ({ messageSha, gapMs, gapSource, length, label, itemIndex, startsDump }, stepIndex) => ({
        sha: messageSha,
        destinationName: plan.items[itemIndex].port.label,
        gapMs,
        gapSource,
        length,
        label,
        itemIndex,
        startsDump,
        ...(results[stepIndex] ?? NOT_SENT),
      }),
    ),
  };
}

export function buildRunningMarker(plan: TransferPlan, id: string, startedAt: string): RunningMarker {
  const { outcome, text } = APP_TERMINATED;
  const header = { id, startedAt, endedAt: startedAt, outcome, error: text };
  const results = plan.steps.map(() => UNKNOWN);
  return { ...buildReceipt(plan, header, results), acceptedStepCount: null };
}
