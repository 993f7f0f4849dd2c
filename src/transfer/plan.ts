import type { Clock } from '@/src/midi/Clock';
import type { ConnectedPort } from '@/src/midi/portKeys';
import type { Task } from '@/src/sysex/task';

import type { CryptoService } from './CryptoService';
import type { DraftStep, TransferDraft } from './draft';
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

const frozenPlans = new WeakSet<TransferPlan>();

/** True only for an object that freezeTransferPlan returned. */
export function isFrozenPlan(plan: TransferPlan): boolean {
  return frozenPlans.has(plan);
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

  const steps: PlanStep[] = [];
  for (const step of draft.items.flatMap((item) => item.steps)) {
    const bytes = step.bytes.slice();
    const { destinationId } = items[step.itemIndex];
    const messageSha = await crypto.computeSha256(bytes);
    steps.push(Object.freeze({ ...step, bytes, destinationId, messageSha, length: bytes.length }));
    await task.reportProgress(steps.length, draft.stepCount);
  }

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
