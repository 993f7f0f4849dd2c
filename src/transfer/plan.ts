import type { Clock } from '@/src/midi/Clock';
import type { ConnectedPort } from '@/src/midi/portKeys';
import type { Task } from '@/src/sysex/task';
import type { CryptoService } from './CryptoService';
import type { DraftStep, TransferDraft } from './review/draft';
import type { ReceiptItem, TransferOutcome } from './types';

export type TransferState = 'draft' | 'frozen' | 'running' | TransferOutcome;

export interface PlanStep extends DraftStep {
  destinationId: string;
  messageSha: string;
  length: number;
}

export interface PlanItem extends ReceiptItem {
  /** The connection that was reviewed. The runner refuses any other, even of the same device. */
  port: ConnectedPort;
  replySources: readonly ConnectedPort[];
}

export interface TransferPlan {
  readonly id: string;
  readonly title: string;
  readonly frozenAt: string;
  /** The later states belong to the transfer, because a plan never changes. */
  readonly state: 'frozen';
  readonly items: readonly Readonly<PlanItem>[];
  readonly steps: readonly Readonly<PlanStep>[];
  readonly durationMs: number;
  readonly maxUnansweredStepCount: number;
}

/** A digest costs one round trip to another thread, so several are requested at once. */
const HASH_BATCH_SIZE = 128;

const frozenPlans = new WeakSet<TransferPlan>();

/** True only for an object that freezeTransferPlan returned. */
export function isFrozenPlan(plan: TransferPlan): boolean {
  return frozenPlans.has(plan);
}

export async function computeMessageShas(
  steps: readonly DraftStep[],
  crypto: CryptoService,
  task: Task,
): Promise<string[]> {
  const shas: string[] = [];
  while (shas.length < steps.length) {
    const batch = steps.slice(shas.length, shas.length + HASH_BATCH_SIZE);
    shas.push(...(await Promise.all(batch.map((step) => crypto.computeSha256(step.bytes)))));
    await task.reportProgress(shas.length, steps.length);
  }
  return shas;
}

/** Copies and hashes the bytes of a draft that has no blocker. */
export async function freezeTransferPlan(
  draft: TransferDraft,
  { crypto, clock }: { crypto: CryptoService; clock: Clock },
  task: Task,
): Promise<TransferPlan> {
  if (draft.blockers.length > 0) {
    throw new Error(`draft must have no blockers, received: ${draft.blockers.join(' ')}`);
  }
  const items = draft.items.map((item): PlanItem => {
    const { name, source, options, skippedStepCount, destinationId, resolution, pacing, replySources } = item;
    if (destinationId === null || resolution?.status !== 'connected') {
      throw new Error(`The destination of item "${name}" must be connected`);
    }
    const { port } = resolution;
    return Object.freeze({
      name,
      source,
      options,
      skippedStepCount,
      destinationId,
      pacing,
      port,
      replySources,
    });
  });

  const copiedSteps = draft.items.flatMap((item) =>
    item.steps.map((step) => ({ ...step, bytes: new Uint8Array(step.bytes) })),
  );
  const messageShas = await computeMessageShas(copiedSteps, crypto, task);
  const steps = copiedSteps.map((step, stepIndex): PlanStep => {
    const { destinationId } = items[step.itemIndex];
    return Object.freeze({
      ...step,
      destinationId,
      messageSha: messageShas[stepIndex],
      length: step.bytes.length,
    });
  });

  const plan: TransferPlan = Object.freeze({
    id: crypto.createUuid(),
    title: draft.title,
    frozenAt: clock.getDate().toISOString(),
    state: 'frozen',
    items: Object.freeze(items),
    steps: Object.freeze(steps),
    durationMs: draft.durationMs,
    maxUnansweredStepCount: draft.maxUnansweredStepCount,
  });
  frozenPlans.add(plan);
  return plan;
}
