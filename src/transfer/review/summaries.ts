import type { MessageEffect } from '@/src/sysex/inspection/inspection';
import { formatByteCount, formatCount, formatInteger } from '@/src/sysex/quantities';
import type { ResolvedGap } from '../pacing';
import type { GapSource, PortPacing, SendOptions } from '../types';

const GAP_SOURCE_LABELS: Record<GapSource, string> = {
  profile: 'profile',
  documented: 'documented',
  suggested: 'suggested',
  file: 'from the file',
};
const MAX_LISTED_SLOT_COUNT = 8;

export type EffectSummary = Pick<MessageEffect, 'kind' | 'description'>;

function describeStoredSlots(noun: string, effects: readonly MessageEffect[]): string {
  if (new Set(effects.map((effect) => effect.description)).size === 1) return effects[0].description;
  const labels = [...new Set(effects.flatMap((effect) => effect.slotLabels))];
  const slots = labels.length > MAX_LISTED_SLOT_COUNT ? `${labels[0]} … ${labels.at(-1)}` : labels.join(', ');
  return `Replaces ${formatCount(labels.length, `stored ${noun}`)}: ${slots}`;
}

/** Merges the effects of many steps into a few lines, replaced slots first. */
export function summarizeEffects(effects: readonly MessageEffect[]): EffectSummary[] {
  const slotEffects = effects.filter((effect) => effect.slotLabels.length > 0);
  const slotSummaries = [...new Set(slotEffects.map((effect) => effect.patchNoun))].map(
    (noun): EffectSummary => {
      const nounEffects = slotEffects.filter((effect) => effect.patchNoun === noun);
      return { kind: 'stored', description: describeStoredSlots(noun ?? 'patch', nounEffects) };
    },
  );
  const otherEffects = effects.filter((effect) => effect.slotLabels.length === 0);
  const summaries = [
    ...slotSummaries,
    ...new Map(otherEffects.map((effect) => [effect.description, effect])).values(),
  ];
  const changes = summaries.filter((summary) => summary.kind !== 'none');
  return changes.length > 0 ? changes : summaries;
}

/** Describes the gaps of one or more steps: "gap 20–3,000 ms, documented or from the file". */
export function describeGaps(steps: readonly ResolvedGap[]): string {
  const gapsMs = [...new Set(steps.map((step) => step.gapMs))].sort((first, second) => first - second);
  const range = [...new Set([gapsMs[0], gapsMs[gapsMs.length - 1]])].map(formatInteger).join('–');
  return `gap ${range} ms, ${[...new Set(steps.map((step) => GAP_SOURCE_LABELS[step.gapSource]))].join(' or ')}`;
}

export function describeSpeed({ bytesPerSecond, chunkBytes }: Omit<PortPacing, 'source'>): string {
  const speed = bytesPerSecond === null ? 'No speed limit' : `${formatByteCount(bytesPerSecond)}/s`;
  return `${speed} · ${chunkBytes === null ? 'whole messages' : `chunks of ${formatByteCount(chunkBytes)}`}`;
}

export function describePacing(pacing: PortPacing): string {
  return `${describeSpeed(pacing)} · ${pacing.source} pacing`;
}

/** Lists the transformations that were chosen. */
export function describeOptions({ deviceChannel, toEditBuffer, forVolca }: SendOptions): string[] {
  return [
    ...(deviceChannel === null ? [] : [`Device channel ${deviceChannel}`]),
    ...(toEditBuffer ? ['Edit buffer only'] : []),
    ...(forVolca ? ['For volca fm'] : []),
  ];
}
