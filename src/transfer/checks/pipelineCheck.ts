import { LoopbackTransport } from '@/src/midi/LoopbackTransport';
import { createMidiInput } from '@/src/midi/midiInput';
import type { MidiTransport } from '@/src/midi/MidiTransport';
import { createPortDirectory } from '@/src/midi/portDirectory';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import { formatByteCount, formatCount, formatDuration } from '@/src/sysex/quantities';
import { BLOCKING_TASK } from '@/src/sysex/task';
import { freezeTransferPlan, type TransferPlan } from '../plan';
import { buildTransferDraft, type TransferDraft } from '../review/draft';
import type { ReviewStep } from '../review/reviewRequest';
import type { RunnerDependencies } from '../runner/TransferRun';
import { createTransferRunner } from '../runner/transferRunner';
import type { TransferStore } from '../types';
import { buildTestStep, compareEcho, describeCableCheck } from './cableTest';

export const PIPELINE_STAGES = [
  { id: 'hash', label: 'Hashing' },
  { id: 'block', label: 'Refusing a broken message' },
  { id: 'plan', label: 'Freezing the plan' },
  { id: 'send', label: 'Sending with pacing' },
  { id: 'capture', label: 'Capturing' },
  { id: 'recognize', label: 'Reading patch names' },
  { id: 'cancel', label: 'Cancelling' },
] as const;

type StageId = (typeof PIPELINE_STAGES)[number]['id'];

export interface PipelineStage {
  id: StageId;
  label: string;
  /** The stages after a failed one are `skipped`. */
  status: 'pending' | 'running' | 'passed' | 'failed' | 'skipped';
  /** What was observed, for users. Null until the stage has run. */
  detail: string | null;
}

export interface PipelineReport {
  status: 'running' | 'passed' | 'failed';
  stages: readonly PipelineStage[];
}

export interface PipelineInput {
  /** Well-framed messages with valid checksums. They are sent at cable speed. */
  messages: readonly Uint8Array[];
  expectedPatchNames: readonly string[];
}

interface PipelineDependencies extends Pick<RunnerDependencies, 'clock' | 'crypto' | 'lifecycle'> {
  /** Default: a new LoopbackTransport. */
  loopback?: MidiTransport;
}

interface StageResult {
  isPassed: boolean;
  detail: string;
}

/** The first example of FIPS 180-4: the digest of "abc". */
const KNOWN_DIGEST = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** The check leaves no receipt in the workspace. */
const DISCARDING_STORE: TransferStore = { saveRunningMarker: async () => {}, saveReceipt: async () => {} };

function createStageResult(isPassed: boolean, passedDetail: string, failedDetail: string): StageResult {
  return { isPassed, detail: isPassed ? passedDetail : failedDetail };
}

function createStages(
  { messages, expectedPatchNames }: PipelineInput,
  { clock, crypto, lifecycle, loopback: transport = new LoopbackTransport() }: PipelineDependencies,
): Record<StageId, () => Promise<StageResult>> {
  const directory = createPortDirectory(transport, () => crypto.createUuid());
  const input = createMidiInput(transport, directory, clock);
  const runner = createTransferRunner({
    transport,
    directory,
    input,
    clock,
    crypto,
    lifecycle,
    store: DISCARDING_STORE,
  });
  const receivedMessages: Uint8Array[] = [];
  input.onMessage(({ bytes }) => receivedMessages.push(bytes));
  let plan: TransferPlan;

  async function buildDraft(steps: readonly ReviewStep[]): Promise<TransferDraft> {
    await directory.requestAccess();
    const ports = directory.store.getState();
    const options = { deviceChannel: null, toEditBuffer: false, forVolca: false };
    return buildTransferDraft(
      { title: 'Pipeline check', items: [{ name: 'Pipeline check', steps }] },
      () => ({ destinationId: ports.destinations.at(0)?.key ?? null, options }),
      { ports, capabilities: transport.capabilities, profiles: [] },
      BLOCKING_TASK,
    );
  }

  async function buildPlan(steps: readonly ReviewStep[]): Promise<TransferPlan> {
    return freezeTransferPlan(await buildDraft(steps), { clock, crypto }, BLOCKING_TASK);
  }

  return {
    async hash() {
      const digest = await crypto.computeSha256(Uint8Array.of(0x61, 0x62, 0x63));
      return createStageResult(
        digest === KNOWN_DIGEST,
        'SHA-256 gave the published test value.',
        'SHA-256 did not give the published test value.',
      );
    },
    async block() {
      const { blockers } = await buildDraft([
        { kind: 'sysex', bytes: buildTestStep(8).bytes.subarray(0, -1) },
      ]);
      return createStageResult(
        blockers.some((blocker) => blocker.includes('F7')),
        'A message without F7 blocked the review.',
        'A message without F7 did not block the review.',
      );
    },
    async plan() {
      plan = await buildPlan(messages.map((bytes) => ({ kind: 'sysex', bytes })));
      const byteCount = plan.steps.reduce((sum, step) => sum + step.length, 0);
      return createStageResult(
        messages.every((bytes, index) => compareEcho(bytes, plan.steps.at(index)?.bytes).status === 'intact'),
        `${formatCount(plan.steps.length, 'message')}, ${formatByteCount(byteCount)}, in order.`,
        'The plan does not hold the sample messages.',
      );
    },
    async send() {
      await input.openSources();
      const startMs = clock.getMonotonicMs();
      const { outcome, error } = await runner.runPlan(plan);
      const elapsedMs = clock.getMonotonicMs() - startMs;
      const timing = `Sent in ${formatDuration(elapsedMs)}; cable time and gaps need ${formatDuration(plan.durationMs)}.`;
      return {
        isPassed: outcome === 'completed' && elapsedMs >= Math.floor(plan.durationMs),
        detail: error ?? timing,
      };
    },
    async capture() {
      const failedCheck = messages
        .map((bytes, index) => compareEcho(bytes, receivedMessages.at(index)))
        .find((check) => check.status !== 'intact');
      return createStageResult(
        !failedCheck && receivedMessages.length === messages.length,
        `${formatCount(receivedMessages.length, 'message')} came back, identical byte for byte.`,
        failedCheck ? describeCableCheck(failedCheck) : 'More messages came back than were sent.',
      );
    },
    async recognize() {
      const { patchCount, patchNames, badChecksumCount } = summarizeMessages(receivedMessages);
      return createStageResult(
        patchNames === expectedPatchNames.join('\n') && badChecksumCount === 0,
        `${formatCount(patchCount, 'name')} read from the captured messages, with no wrong checksum.`,
        'The captured messages do not have the expected names and checksums.',
      );
    },
    async cancel() {
      const initialCount = receivedMessages.length;
      input.onMessage(() => runner.cancel());
      const { outcome } = await runner.runPlan(await buildPlan([8, 16, 32].map(buildTestStep)));
      return createStageResult(
        outcome === 'cancelled' && receivedMessages.length === initialCount + 1,
        'Cancel after the first of three messages left the other two unsent.',
        'Cancel did not stop the transfer after its first message.',
      );
    },
  };
}

/** Runs plans through the real runner and parser over an in-memory transport. It never rejects. */
export async function runPipelineCheck(
  input: PipelineInput,
  dependencies: PipelineDependencies,
  onProgress?: (report: PipelineReport) => void,
): Promise<PipelineReport> {
  const stageFunctions = createStages(input, dependencies);
  let stages = PIPELINE_STAGES.map((stage): PipelineStage => ({ ...stage, status: 'pending', detail: null }));
  const updateStage = (id: StageId, changes: Partial<PipelineStage>): void => {
    stages = stages.map((stage) => (stage.id === id ? { ...stage, ...changes } : stage));
  };
  let hasFailed = false;
  for (const { id } of PIPELINE_STAGES) {
    updateStage(id, { status: hasFailed ? 'skipped' : 'running' });
    if (hasFailed) continue;
    onProgress?.({ status: 'running', stages });
    const { isPassed, detail } = await stageFunctions[id]().catch((error: unknown): StageResult => ({
      isPassed: false,
      detail: `This stage could not run. ${String(error)}`,
    }));
    updateStage(id, { status: isPassed ? 'passed' : 'failed', detail });
    hasFailed = !isPassed;
  }
  return { status: hasFailed ? 'failed' : 'passed', stages };
}
