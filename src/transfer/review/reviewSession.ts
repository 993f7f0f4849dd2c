import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '@/src/midi/Clock';
import type { MidiCapabilities, Unsubscribe } from '@/src/midi/MidiTransport';
import type { PortDirectory } from '@/src/midi/portDirectory';
import type { Task } from '@/src/sysex/task';
import type { CryptoService } from '../CryptoService';
import { computeMessageShas, freezeTransferPlan, type TransferPlan, type TransferState } from '../plan';
import type { TransferRunner } from '../runner/transferRunner';
import type { PacingProfile, Receipt, SendChoice, SendOptions } from '../types';
import { buildTransferDraft, type ItemSelection, type TransferDraft } from './draft';
import { getItemModel } from './itemContent';
import { proposeDestinationId } from './proposeDestinationId';
import type { ReviewRequest } from './reviewRequest';
import { findSendChoice, getChoiceKey, recordSendChoices } from './sendChoices';

export interface ReviewSettings {
  getProfiles(): readonly PacingProfile[];
  onProfilesChange(listener: () => void): Unsubscribe;
  getSendChoices(): readonly SendChoice[];
  saveSendChoices(choices: readonly SendChoice[]): void;
}

export interface ReviewDependencies {
  runner: TransferRunner;
  directory: PortDirectory;
  capabilities: MidiCapabilities;
  settings: ReviewSettings;
  crypto: CryptoService;
  clock: Clock;
  createTask(onProgress: (fraction: number) => void): Task & { cancel(): void };
}

export interface ReviewState {
  state: TransferState;
  /** Null until the first draft is built. While state is `draft`, it may precede the last edit. */
  draft: TransferDraft | null;
  /** Null while state is `draft`. */
  plan: TransferPlan | null;
  /** The hash of each step of draft, also while it is blocked. Empty until they are computed. */
  messageShas: readonly string[];
  receipt: Receipt | null;
  /** In 0..1 while a large plan is being built. */
  buildProgress: number | null;
  buildError: unknown;
}

/** One review: draft, frozen, running, then an outcome. Any edit or port change returns it to draft. */
export interface ReviewSession {
  readonly request: ReviewRequest;
  readonly store: StoreApi<ReviewState>;
  /** Builds the plan, and builds it again after each change of ports or profiles until the result is called. */
  start(): Unsubscribe;
  setDestination(itemIndexes: readonly number[], destinationId: string): void;
  setOptions(itemIndex: number, options: Partial<SendOptions>): void;
  /** Runs the plan, unless planId is not that of the current frozen plan or another transfer is running. */
  confirm(planId: string): Promise<Receipt> | null;
  /** Has no effect unless this review's transfer is running. */
  cancel(): void;
}

export function createReviewSession(request: ReviewRequest, dependencies: ReviewDependencies): ReviewSession {
  const { runner, directory, capabilities, settings } = dependencies;
  const store = createStore<ReviewState>(() => ({
    state: 'draft',
    draft: null,
    plan: null,
    messageShas: [],
    receipt: null,
    buildProgress: null,
    buildError: null,
  }));
  const destinationIds = request.items.map((item) => item.destinationId ?? null);
  const editedOptions = new Map<number, Partial<SendOptions>>();
  // Where one item names a channel, several instruments may share the port, and a remembered choice fits only one.
  const explicitChannelKeys = new Set(
    request.items
      .filter((item) => item.options?.deviceChannel)
      .map((item) => getChoiceKey(item.destinationId ?? null, getItemModel(item))),
  );
  let currentTask: ReturnType<ReviewDependencies['createTask']> | null = null;

  function resolveSelection(itemIndex: number): ItemSelection {
    const item = request.items[itemIndex];
    const model = getItemModel(item);
    const choices = settings.getSendChoices();
    // A proposal is kept, so that unplugging the port blocks the review instead of moving it to another port.
    if (!request.requiresChosenDestinations) {
      destinationIds[itemIndex] ??= proposeDestinationId(
        model,
        choices,
        directory.store.getState().destinations,
      );
    }
    const destinationId = destinationIds[itemIndex];
    const choice = item.hasFixedBytes ? undefined : findSendChoice(choices, model, destinationId);
    const isChannelExplicit = explicitChannelKeys.has(getChoiceKey(item.destinationId ?? null, model));
    const options = {
      deviceChannel: isChannelExplicit ? null : (choice?.deviceChannel ?? null),
      // The volca form is always on channel 1, so it must not replace another channel that the item names.
      forVolca: choice?.forVolca === true && (item.options?.deviceChannel ?? 1) === 1,
      toEditBuffer: false,
      ...item.options,
      ...editedOptions.get(itemIndex),
    };
    return { destinationId, options };
  }

  function cancelBuild(): void {
    currentTask?.cancel();
    currentTask = null;
  }

  async function rebuildPlan(): Promise<void> {
    const { state } = store.getState();
    if (state !== 'draft' && state !== 'frozen') return;
    cancelBuild();
    const publishState = (changes: Partial<ReviewState>): void => {
      if (currentTask === task) store.setState(changes);
    };
    const task = dependencies.createTask((buildProgress) => publishState({ buildProgress }));
    currentTask = task;
    publishState({ state: 'draft', plan: null, buildError: null });
    try {
      const environment = {
        ports: directory.store.getState(),
        capabilities,
        profiles: settings.getProfiles(),
      };
      const draft = await buildTransferDraft(request, resolveSelection, environment, task);
      publishState({ draft, messageShas: [], buildProgress: null });
      if (draft.blockers.length > 0) {
        const steps = draft.items.flatMap((item) => item.steps);
        const messageShas = await computeMessageShas(steps, dependencies.crypto, task);
        return publishState({ messageShas, buildProgress: null });
      }
      const plan = await freezeTransferPlan(draft, dependencies, task);
      const messageShas = plan.steps.map((step) => step.messageSha);
      publishState({ state: 'frozen', plan, messageShas, buildProgress: null });
    } catch (buildError) {
      publishState({ buildError, buildProgress: null });
    }
  }

  function rememberChoices({ items }: TransferDraft): void {
    if (request.isDiagnostic) return;
    // The channel of a set item belongs to that item. That of a request is the instrument's own.
    const chosenItems = items.filter((item, index) => {
      if (request.items[index].hasFixedBytes) return item.options.deviceChannel !== null;
      const edited = editedOptions.get(index) ?? {};
      return 'deviceChannel' in edited || 'forVolca' in edited;
    });
    settings.saveSendChoices(recordSendChoices(settings.getSendChoices(), items, new Set(chosenItems)));
  }

  function confirm(planId: string): Promise<Receipt> | null {
    const { state, draft, plan } = store.getState();
    if (state !== 'frozen' || !draft || plan?.id !== planId || runner.isRunning()) return null;
    store.setState({ state: 'running' });
    rememberChoices(draft);
    return runner.runPlan(plan, request).then((receipt) => {
      store.setState({ state: receipt.outcome, receipt });
      return receipt;
    });
  }

  return {
    request,
    store,
    confirm,
    start() {
      const unsubscribes = [
        directory.store.subscribe(() => void rebuildPlan()),
        settings.onProfilesChange(() => void rebuildPlan()),
        cancelBuild,
      ];
      void rebuildPlan();
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    setDestination(itemIndexes, destinationId) {
      for (const itemIndex of itemIndexes) destinationIds[itemIndex] = destinationId;
      void rebuildPlan();
    },
    setOptions(itemIndex, options) {
      editedOptions.set(itemIndex, { ...editedOptions.get(itemIndex), ...options });
      void rebuildPlan();
    },
    cancel() {
      if (store.getState().state === 'running') runner.cancel();
    },
  };
}
