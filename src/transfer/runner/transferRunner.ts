import { createStore, type StoreApi } from 'zustand/vanilla';
import { isFrozenPlan, type TransferPlan } from '../plan';
import type { TransferListener } from '../review/reviewRequest';
import type { Receipt } from '../types';
import { TransferRun, type RunnerDependencies, type TransferProgress } from './TransferRun';

export interface RunnerState {
  runningPlan: TransferPlan | null;
}

/** The only sender of SysEx. It runs one plan at a time, and each plan once. */
export interface TransferRunner {
  store: StoreApi<RunnerState>;
  isRunning(): boolean;
  /**
   * Starts a plan that the user confirmed, and resolves to its receipt whatever the outcome. Throws, and sends
   * nothing, when the plan is not frozen or has run before, or while another one runs.
   */
  runPlan(plan: TransferPlan, listener?: TransferListener): Promise<Receipt>;
  cancel(): void;
  /** Null unless a transfer is running. Polling keeps rendering out of the send loop. */
  getProgress(): TransferProgress | null;
}

export function createTransferRunner(dependencies: RunnerDependencies): TransferRunner {
  const store = createStore<RunnerState>(() => ({ runningPlan: null }));
  const startedPlans = new WeakSet<TransferPlan>();
  const idleAtMsByConnection = new Map<string, number>();
  let currentRun: TransferRun | null = null;

  async function completeRun(run: TransferRun, listener: TransferListener): Promise<Receipt> {
    try {
      const receipt = await run.execute();
      // The store reports a failed write itself. The listener still has to save what was received.
      await dependencies.store.saveReceipt(receipt).catch(() => {});
      try {
        await listener.onFinish?.(receipt);
      } catch (error) {
        console.error(`onFinish failed for receipt ${receipt.id}`, error);
      }
      return receipt;
    } finally {
      currentRun = null;
      store.setState({ runningPlan: null });
    }
  }

  function runPlan(plan: TransferPlan, listener: TransferListener = {}): Promise<Receipt> {
    if (!isFrozenPlan(plan)) throw new Error(`plan ${plan.id} was not returned by freezeTransferPlan`);
    if (startedPlans.has(plan)) throw new Error(`plan ${plan.id} has already been run`);
    if (currentRun) throw new Error(`plan ${plan.id} cannot start while another transfer is running`);
    startedPlans.add(plan);
    const run = new TransferRun(plan, listener, dependencies, idleAtMsByConnection);
    currentRun = run;
    store.setState({ runningPlan: plan });
    return completeRun(run, listener);
  }

  return {
    store,
    runPlan,
    isRunning: () => currentRun !== null,
    cancel: () => currentRun?.cancel(),
    getProgress: () => currentRun?.getProgress() ?? null,
  };
}
