import type { AppLifecycle } from '@/src/midi/AppLifecycle';
import type { Clock } from '@/src/midi/Clock';
import type { MidiInput } from '@/src/midi/midiInput';
import type { MidiTransport, Unsubscribe } from '@/src/midi/MidiTransport';
import type { PortDirectory } from '@/src/midi/portDirectory';
import type { ConnectedPort } from '@/src/midi/portKeys';
import type { CryptoService } from '../CryptoService';
import { computeWireTimeMs, DIN_BYTES_PER_SECOND } from '../pacing';
import type { PlanStep, TransferPlan } from '../plan';
import {
  DEFAULT_REPLY_TIMEOUT_MS,
  type ReplyExpectation,
  type TransferListener,
} from '../review/reviewRequest';
import type { Receipt, TransferStore } from '../types';
import { buildReceipt, buildRunningMarker, type StepResult } from './buildReceipt';
import { MessageSender, SEND_TIMEOUT_MS } from './MessageSender';
import { ReplyCollector } from './ReplyCollector';
import * as reasons from './stopReasons';
import { applyTimeout, Waiter } from './Waiter';

export interface RunnerDependencies {
  transport: MidiTransport;
  directory: PortDirectory;
  input: MidiInput;
  clock: Clock;
  lifecycle: AppLifecycle;
  crypto: CryptoService;
  store: TransferStore;
}

export interface TransferProgress {
  phase: 'starting' | 'sending' | 'awaiting-reply' | 'stopping';
  completedStepCount: number;
  /** The completed part of the plan's durationMs. */
  elapsedMs: number;
  /** Bytes of the current step's reply so far. */
  receivedByteCount: number;
}

interface Destination {
  port: ConnectedPort;
  replySources: readonly ConnectedPort[];
  lastStepIndex: number;
  /** Count of consecutive steps to which nothing replied. */
  unansweredStepCount: number;
}

/** Keeps a transfer without gaps at unlimited speed from blocking the event loop, and with it Cancel. */
const MIN_STEP_MS = 1;

/** One execution of a plan. */
export class TransferRun {
  private readonly plan: TransferPlan;
  private readonly listener: TransferListener;
  private readonly dependencies: RunnerDependencies & { waiter: Waiter };
  private readonly idleAtMsByConnection: Map<string, number>;
  private readonly destinations = new Map<string, Destination>();
  private readonly openPorts: ConnectedPort[] = [];
  private readonly unsubscribes: Unsubscribe[] = [];
  private readonly results: StepResult[] = [];
  private stopReason: reasons.StopReason | null = null;
  private sender: MessageSender | null = null;
  private collector: ReplyCollector | null = null;
  private completedMs = 0;

  /** idleAtMsByConnection carries the end of each port's last gap from one transfer to the next. */
  constructor(
    plan: TransferPlan,
    listener: TransferListener,
    dependencies: RunnerDependencies,
    idleAtMsByConnection: Map<string, number>,
  ) {
    this.plan = plan;
    this.listener = listener;
    this.dependencies = { ...dependencies, waiter: new Waiter(dependencies.clock) };
    this.idleAtMsByConnection = idleAtMsByConnection;
    plan.steps.forEach((step, lastStepIndex) => {
      const { port, replySources } = plan.items[step.itemIndex];
      this.destinations.set(port.connectionId, { port, replySources, lastStepIndex, unansweredStepCount: 0 });
    });
  }

  /** Never rejects: every failure is an outcome. */
  async execute(): Promise<Receipt> {
    const { clock, crypto, store, transport } = this.dependencies;
    const id = crypto.createUuid();
    const startedAt = clock.getDate().toISOString();
    try {
      this.watchEnvironment();
      this.listener.onStart?.();
      await this.openAllPorts();
      if (!this.isStopped()) {
        const marker = buildRunningMarker(this.plan, id, startedAt);
        await store.saveRunningMarker(marker).catch(() => this.stop(reasons.MARKER_NOT_STORED));
      }
      for (const step of this.plan.steps) {
        if (this.isStopped()) break;
        await this.executeStep(step);
      }
    } catch (error) {
      console.error(`Transfer of plan ${this.plan.id} failed at step ${this.results.length}`, error);
      this.stop(reasons.UNEXPECTED_ERROR);
    }
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    const header = { id, startedAt, endedAt: clock.getDate().toISOString(), ...this.getOutcome() };
    // Android destinations are exclusive while they are open.
    await Promise.allSettled(
      this.openPorts.map((port) => applyTimeout(transport.close(port.id), SEND_TIMEOUT_MS, clock)),
    );
    return buildReceipt(this.plan, header, this.results);
  }

  cancel(): void {
    this.sender?.abandonIfLong();
    this.stop(reasons.CANCELLED_BY_USER);
  }

  getProgress(): TransferProgress {
    const receivedByteCount = this.collector?.getReceivedByteCount() ?? 0;
    const stepMs =
      (this.sender?.getElapsedMs() ?? 0) + computeWireTimeMs(receivedByteCount, DIN_BYTES_PER_SECOND);
    return {
      phase: this.getPhase(),
      completedStepCount: this.results.length,
      elapsedMs: this.completedMs + Math.min(stepMs, this.plan.steps[this.results.length]?.durationMs ?? 0),
      receivedByteCount,
    };
  }

  private getPhase(): TransferProgress['phase'] {
    if (this.isStopped()) return 'stopping';
    if (this.collector && this.sender?.osResult === 'accepted') return 'awaiting-reply';
    return this.sender || this.results.length > 0 ? 'sending' : 'starting';
  }

  private readonly isStopped = (): boolean => this.stopReason !== null;

  /** The first reason decides the outcome. */
  private stop(reason: reasons.StopReason): void {
    this.stopReason ??= reason;
    this.dependencies.waiter.notify();
  }

  private watchEnvironment(): void {
    const { directory, lifecycle } = this.dependencies;
    const handleLifecycle = (isBackground: boolean): void => {
      if (!isBackground) return;
      this.sender?.abandon();
      this.stop(reasons.CANCELLED_IN_BACKGROUND);
    };
    this.unsubscribes.push(
      lifecycle.onChange(handleLifecycle),
      directory.store.subscribe(() => this.checkConnections()),
    );
    handleLifecycle(lifecycle.isBackground());
    this.checkConnections();
  }

  /** Stops when a destination that is still needed is gone. A message to another destination is not cut short. */
  private checkConnections(): void {
    const { status, destinations } = this.dependencies.directory.store.getState();
    const stepIndex = this.results.length;
    for (const { port, lastStepIndex } of this.destinations.values()) {
      if (destinations.some(({ connectionId }) => connectionId === port.connectionId)) continue;
      let isNeeded = lastStepIndex >= (this.sender ? stepIndex + 1 : stepIndex);
      if (this.sender && this.getDestination(this.plan.steps[stepIndex]).port === port) {
        isNeeded = this.sender.handlePortLoss() || this.collector !== null || isNeeded;
      }
      if (isNeeded)
        this.stop(reasons.describePortFailure(status === 'denied' ? status : 'disconnected', port.label));
    }
  }

  /** Opens everything before the first byte, so that a busy port cannot leave a set half sent. */
  private async openAllPorts(): Promise<void> {
    const { transport, input, clock } = this.dependencies;
    for (const { port, replySources } of this.destinations.values()) {
      if (this.isStopped()) return;
      this.openPorts.push(port);
      try {
        await applyTimeout(transport.open(port.id), SEND_TIMEOUT_MS, clock);
        const pendingRelease = input.openSources(replySources);
        this.unsubscribes.push(() => void pendingRelease.then((release) => release()));
        await applyTimeout(pendingRelease, SEND_TIMEOUT_MS, clock);
      } catch (error) {
        this.stop(reasons.describeTransportError(error, port.label));
      }
    }
  }

  private async executeStep(step: PlanStep): Promise<void> {
    const { clock, waiter } = this.dependencies;
    const { port, replySources } = this.getDestination(step);
    await waiter.waitUntil(this.idleAtMsByConnection.get(port.connectionId) ?? 0, this.isStopped);
    if (this.isStopped()) return;

    const sender = new MessageSender(step, this.plan.items[step.itemIndex], this.dependencies);
    const collector = step.reply && new ReplyCollector(step.reply, replySources, this.dependencies);
    this.sender = sender;
    this.collector = collector;
    let replyResult: StepResult['replyResult'];
    try {
      await sender
        .sendChunks()
        .catch((error) => this.stop(reasons.describeTransportError(error, port.label)));
      let gapStartMs = sender.wireEndMs;
      if (step.reply && collector && sender.osResult === 'accepted') {
        await sender.waitForWire();
        replyResult = await this.receiveReply(step, step.reply, collector);
        gapStartMs = Math.max(gapStartMs, clock.getMonotonicMs());
      }
      const idleAtMs = gapStartMs + step.gapMs;
      this.idleAtMsByConnection.set(port.connectionId, idleAtMs);
      // One wait covers the wire time and the gap, because each timer can be late.
      await waiter.waitUntil(Math.max(idleAtMs, clock.getMonotonicMs() + MIN_STEP_MS), this.isStopped);
      await sender.waitForWire();
    } finally {
      collector?.dispose();
      this.sender = this.collector = null;
      const { osResult, acceptedByteCount } = sender;
      this.results.push({ osResult, acceptedByteCount, ...(replyResult && { replyResult }) });
      this.completedMs += osResult === 'accepted' ? step.durationMs : sender.getElapsedMs();
    }
  }

  private async receiveReply(
    step: PlanStep,
    { timeoutMs = DEFAULT_REPLY_TIMEOUT_MS, maxMessageBytes = 0 }: ReplyExpectation,
    collector: ReplyCollector,
  ): Promise<StepResult['replyResult']> {
    const { supportsFragments } = this.dependencies.transport.capabilities;
    const silentMs = supportsFragments ? 0 : computeWireTimeMs(maxMessageBytes, DIN_BYTES_PER_SECOND);
    await collector.waitForEnd(timeoutMs + silentMs, this.isStopped);
    collector.dispose();
    this.collector = null;

    const { messages } = collector;
    const isComplete = collector.isComplete();
    const destination = this.getDestination(step);
    destination.replySources = collector.sources;
    const isInterrupted = !isComplete && this.isStopped();
    const { itemIndex, itemStepIndex } = step;
    this.listener.onReply?.({ itemIndex, itemStepIndex, messages, isComplete, isInterrupted });
    if (isInterrupted) return undefined;

    destination.unansweredStepCount = messages.length > 0 ? 0 : destination.unansweredStepCount + 1;
    const hasLaterSteps = this.results.length + 1 < this.plan.steps.length;
    if (hasLaterSteps && destination.unansweredStepCount >= this.plan.maxUnansweredStepCount) {
      this.stop(reasons.describeMissingReplies(destination.port.label));
    }
    return isComplete ? 'received' : 'timeout';
  }

  private getDestination(step: PlanStep): Destination {
    return this.destinations.get(this.plan.items[step.itemIndex].port.connectionId)!;
  }

  private getOutcome(): Pick<Receipt, 'outcome' | 'error'> {
    const { stopReason, results, plan } = this;
    if (stopReason === null) return { outcome: 'completed', error: null };
    const isPlanDone = plan.steps.every(
      (step, index) => results[index]?.osResult === 'accepted' && (!step.reply || results[index].replyResult),
    );
    // "Cancelled" alone would suggest that the instrument's sounds are unchanged.
    const isLate = isPlanDone && stopReason.outcome === 'cancelled';
    return {
      outcome: stopReason.outcome,
      error: isLate ? reasons.LATE_CANCEL_TEXT : stopReason.text,
    };
  }
}
