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
import type { Task } from '@/src/sysex/task';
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
import { buildItemContent, type ContentStep, type ItemContent } from './itemContent';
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

function buildDraftItem(
  request: ReviewRequest,
  itemIndex: number,
  { destinationId, options }: ItemSelection,
  { ports, capabilities, profiles }: DraftEnvironment,
): DraftItem {
  const content = buildItemContent(request.items[itemIndex], options);
  const resolution = destinationId === null ? null : resolveDestination(destinationId, ports.destinations);
  const profile = request.pacing ?? findPacingProfile(profiles, resolution?.name);
  const pacing = resolvePacing(profile, capabilities);
  const steps = content.steps.map((step): DraftStep => {
    const gap = resolveGap(profile, step.formatGap, step.pauseAfterMs);
    const wireByteCount = step.bytes.length + (step.reply?.maxMessageBytes ?? 0);
    return {
      ...step,
      ...gap,
      itemIndex,
      chunkBytes: resolveChunkBytes(step.bytes.length, profile, capabilities),
      durationMs: computeWireTimeMs(wireByteCount, pacing.bytesPerSecond) + gap.gapMs,
    };
  });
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
  for (let itemIndex = 0; itemIndex < request.items.length; itemIndex++) {
    items.push(buildDraftItem(request, itemIndex, getSelection(itemIndex), environment));
    await task.reportProgress(items.length, request.items.length);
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
