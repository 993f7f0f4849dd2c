import type { EffectKind, PatchLocation } from '../descriptors/descriptor';
import { formatPatchSlot } from '../patches/patchData';
import { pluralizeNoun } from '../quantities';
import type { MessageEffect } from './inspection';

const EFFECT_DESCRIPTIONS: Record<EffectKind, string> = {
  stored: 'Replaces data in stored memory',
  'edit-buffer': 'Changes the edit buffer only',
  settings: 'Changes settings',
  request: 'Requests data',
  none: 'Changes no sound',
  unknown: 'Effect unknown',
};

function describeSlots(patches: readonly PatchLocation[]): string {
  const { noun } = patches[0].kind;
  const firstLabel = formatPatchSlot(patches[0], 0);
  if (patches.length === 1) return `${noun} ${firstLabel}`;
  return `${pluralizeNoun(noun)} ${firstLabel}–${formatPatchSlot(patches[patches.length - 1], 0)}`;
}

/** Describes what a message does; `patches` are those that it carries or stores. */
export function describeEffect(kind: EffectKind, patches: readonly PatchLocation[]): MessageEffect {
  const storedPatches = kind === 'stored' ? patches.filter((patch) => patch.slotIndex !== null) : [];
  if (storedPatches.length === 0) {
    return { kind, slotLabels: [], patchNoun: null, description: EFFECT_DESCRIPTIONS[kind] };
  }
  const nouns = [...new Set(storedPatches.map((patch) => patch.kind.noun))];
  const ranges = nouns.map((noun) =>
    describeSlots(storedPatches.filter((patch) => patch.kind.noun === noun)),
  );
  return {
    kind,
    slotLabels: storedPatches.map(formatPatchSlot),
    patchNoun: nouns.length === 1 ? nouns[0] : 'patch',
    description: `Replaces stored ${ranges.join(' and ')}`,
  };
}
