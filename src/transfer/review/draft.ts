import type { MidiCapabilities } from '@/src/midi/MidiTransport';
import type { PortDirectoryState } from '@/src/midi/portDirectory';
import {
  findReplySources,
  resolveDestination,
  resolveSource,
  type ConnectedPort,
  type PortResolution,
} from '@/src/midi/portKeys';
import { countMessageBytes } from '@/src/sysex/quantities';
import { mapInSteps, runInSlices, scaleSteps, type Steps } from '@/src/sysex/steps';
import { createSubtask, type Task } from '@/src/sysex/task';
import {
  computeWireTimeMs,
  findPacingProfile,
  resolveChunkBytes,
  resolveGap,
  resolvePacing,
  type PacingSettings,
  type ResolvedGap,
} from '../pacing';
import type { PacingProfile, PortPacing, SendOptions } from '../types';
import { listBlockers, listWarnings } from './draftProblems';
import { buildItemContentInSteps, inspectItem, type ContentStep, type ItemContent } from './itemContent';
import type { ReviewRequest } from './reviewRequest';

/** What the user can edit about one item. */
export interface ItemSelection {
  destinationId: string | null;
  options: SendOptions;
}

interface DraftEnvironment {
  ports: Pick<PortDirectoryState, 'sources' | 'destinations'>;
  capabilities: MidiCapabilities;
  profiles: readonly PacingProfile[];
}

export interface DraftStep extends ContentStep, ResolvedGap {
  itemIndex: number;
  chunkBytes: number;
  /** The wire time of the message and of its reply, plus the gap. Late timers add to it. */
  durationMs: number;
}

export interface DraftItem extends ItemContent {
  steps: readonly DraftStep[];
  destinationId: string | null;
  /** Null until a destination is chosen. */
  resolution: PortResolution | null;
  /** Empty unless a step awaits a reply. */
  replySources: readonly ConnectedPort[];
  profile: PacingSettings | undefined;
  pacing: PortPacing;
}

export interface TransferDraft {
  title: string;
  items: readonly DraftItem[];
  /** For users. A draft with a blocker cannot be frozen. */
  blockers: readonly string[];
  warnings: readonly string[];
  stepCount: number;
  byteCount: number;
  durationMs: number;
  maxUnansweredStepCount: number;
}

function resolveReplySources(
  { replySourceId }: ReviewRequest,
  destination: ConnectedPort,
  sources: readonly ConnectedPort[],
): ConnectedPort[] {
  if (!replySourceId) return findReplySources(destination, sources);
  const resolution = resolveSource(replySourceId, sources);
  return resolution.status === 'connected' ? [resolution.port] : [];
}

function* buildDraftItem(
  request: ReviewRequest,
  itemIndex: number,
  getSelection: (itemIndex: number) => ItemSelection,
  { ports, capabilities, profiles }: DraftEnvironment,
): Steps<DraftItem> {
  const item = request.items[itemIndex];
  // getSelection needs the item's model, and would inspect it without pausing.
  yield* scaleSteps(inspectItem(item), 0, 0.5);
  const { destinationId, options } = getSelection(itemIndex);
  const content = yield* scaleSteps(buildItemContentInSteps(item, options), 0.5, 0.75);
  const resolution = destinationId === null ? null : resolveDestination(destinationId, ports.destinations);
  const profile = request.pacing ?? findPacingProfile(profiles, resolution?.name);
  const pacing = resolvePacing(profile, capabilities);
  const buildDraftStep = (step: ContentStep): DraftStep => {
    const gap = resolveGap(profile, step.formatGap, step.pauseAfterMs);
    const wireByteCount = step.bytes.length + (step.reply?.maxMessageBytes ?? 0);
    return {
      ...step,
      ...gap,
      itemIndex,
      chunkBytes: resolveChunkBytes(step.bytes.length, profile, capabilities),
      durationMs: computeWireTimeMs(wireByteCount, pacing.bytesPerSecond) + gap.gapMs,
    };
  };
  const steps = yield* scaleSteps(mapInSteps(content.steps, buildDraftStep), 0.75, 1);
  const replySources =
    resolution?.status === 'connected' && steps.some((step) => step.reply)
      ? resolveReplySources(request, resolution.port, ports.sources)
      : [];
  return { ...content, steps, destinationId, resolution, replySources, profile, pacing };
}

/** Resolves a request against the connected ports and the profiles. */
export async function buildTransferDraft(
  request: ReviewRequest,
  getSelection: (itemIndex: number) => ItemSelection,
  environment: DraftEnvironment,
  task: Task,
): Promise<TransferDraft> {
  const items: DraftItem[] = [];
  const itemCount = request.items.length;
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    const itemTask = createSubtask(task, itemIndex / itemCount, (itemIndex + 1) / itemCount);
    items.push(await runInSlices(buildDraftItem(request, itemIndex, getSelection, environment), itemTask));
    await task.reportProgress(items.length, itemCount);
  }
  const steps = items.flatMap((item) => item.steps);
  return {
    title: request.title,
    items,
    blockers: listBlockers(items, environment.capabilities),
    warnings: [...(request.warnings ?? []), ...listWarnings(items, environment.capabilities)],
    stepCount: steps.length,
    byteCount: countMessageBytes(steps),
    durationMs: steps.reduce((sum, step) => sum + step.durationMs, 0),
    maxUnansweredStepCount: request.maxUnansweredStepCount ?? Infinity,
  };
}
