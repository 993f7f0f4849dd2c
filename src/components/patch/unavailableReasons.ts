import type { InspectedPatch } from '@/src/sysex/inspection/inspection';

/** Returns, in the user's words, why an action is not offered for patch, or undefined when it is. */
export function getUnavailableReason(
  { capabilities, noun, name, model, location }: InspectedPatch,
  capability: 'canExtract' | 'canRename' | 'canConvertToEditBuffer',
): string | undefined {
  if (capabilities[capability]) return undefined;
  if (!capabilities.canCompare) return `This ${noun} is incomplete or has damaged bytes.`;
  const damagedMessageReason = `The message that holds this ${noun} is damaged. Its entry says how.`;
  switch (capability) {
    case 'canExtract':
      return `Sevenbit cannot separate a single ${noun} from this ${model} dump.`;
    case 'canRename':
      return name === null ? `This ${noun} has no name in its data.` : damagedMessageReason;
    case 'canConvertToEditBuffer':
      return location.kind.buildEditBuffer
        ? damagedMessageReason
        : `Sevenbit knows no way to try this ${noun} on the ${model} without replacing stored sounds. Send it from its entry instead.`;
  }
}
