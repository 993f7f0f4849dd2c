import type { MidiCapabilities } from '@/src/midi/MidiTransport';
import type { MessageWarning } from '@/src/sysex/inspection/inspection';
import { formatByteCount, formatCount, formatInteger } from '@/src/sysex/quantities';
import type { DraftItem } from './draft';
import { listOverwriteWarnings } from './overwrites';

export const NO_DESTINATION_TEXT = 'Choose a destination.';

/** Describes the first matching warning of an item, and counts the other messages that have one. */
function describeMessageWarnings(
  item: DraftItem,
  isMatch: (warning: MessageWarning) => boolean,
): string | null {
  const [firstStep, ...otherSteps] = item.steps.filter((step) => step.warnings.some(isMatch));
  if (!firstStep) return null;
  const position = item.steps.length > 1 ? `, message ${formatInteger(firstStep.itemStepIndex + 1)}` : '';
  const texts = firstStep.warnings.filter(isMatch).map((warning) => warning.text);
  if (otherSteps.length > 0) texts.push(`Also affected: ${formatCount(otherSteps.length, 'other message')}.`);
  return `“${item.name}”${position}: ${texts.join(' ')}`;
}

function findDestinationBlocker({ resolution, steps, replySources }: DraftItem): string | null {
  if (resolution === null) return NO_DESTINATION_TEXT;
  if (resolution.status === 'disconnected') {
    return `${resolution.name} is not connected. Connect it, or choose another destination.`;
  }
  if (resolution.status === 'ambiguous') {
    return `More than one port has been called ${resolution.name}. Choose the destination again.`;
  }
  return replySources.length === 0 && steps.some((step) => step.reply)
    ? `No MIDI input is connected for the reply from ${resolution.name}.`
    : null;
}

function listItemBlockers(item: DraftItem, { maxMessageBytes }: MidiCapabilities): (string | null)[] {
  const framingText = describeMessageWarnings(item, (warning) => warning.code === 'framing');
  const isTooLarge =
    maxMessageBytes !== null && item.steps.some((step) => step.bytes.length > maxMessageBytes);
  return [
    item.blocker,
    findDestinationBlocker(item),
    framingText && `${framingText} Repair or edit it before sending.`,
    isTooLarge
      ? `“${item.name}” has a message over ${formatByteCount(maxMessageBytes)}, which a browser cannot send reliably. Send it from the phone app.`
      : null,
  ];
}

function listPacingWarnings(item: DraftItem, capabilities: MidiCapabilities): (string | null)[] {
  const { profile, resolution, steps, model, name } = item;
  if (!profile || !resolution) return [];
  const subject = `The pacing profile for ${resolution.name}`;
  const documentedGapMs = steps.reduce(
    (longestMs, { formatGap }) => Math.max(longestMs, formatGap.source === 'documented' ? formatGap.ms : 0),
    0,
  );
  const maxChunkCount = capabilities.maxChunksPerMessage ?? Infinity;
  return [
    profile.gapMs !== null && profile.gapMs < documentedGapMs
      ? `${subject} sets a gap of ${profile.gapMs} ms, below the ${documentedGapMs} ms documented for ${model ?? name}. Messages may be lost.`
      : null,
    profile.chunkBytes !== null && !capabilities.supportsFragments
      ? `${subject} sets a chunk size, which is not applied: a browser sends whole messages.`
      : null,
    steps.some((step) => step.bytes.length / step.chunkBytes > maxChunkCount)
      ? `${subject} splits a message of “${name}” into more than ${maxChunkCount} chunks, which may cut it short. Choose a larger chunk size.`
      : null,
  ];
}

function findProgramChangeWarning({ steps, name }: DraftItem): string | null {
  const stepIndex = steps.findIndex((step) => step.kind === 'program-change');
  if (stepIndex < 0) return null;
  return steps[stepIndex - 1]?.effect.kind === 'edit-buffer'
    ? `“${name}” goes to the edit buffer, and the Program Change after it discards that unsaved edit.`
    : 'A Program Change discards an unsaved edit on the instrument. Store it first to keep it.';
}

function listDistinctTexts(texts: readonly (string | null)[]): string[] {
  return [...new Set(texts.filter((text) => text !== null))];
}

/** Lists, for users, what prevents the items from being sent. */
export function listBlockers(items: readonly DraftItem[], capabilities: MidiCapabilities): string[] {
  const blockers = listDistinctTexts(items.flatMap((item) => listItemBlockers(item, capabilities)));
  const isEmpty = blockers.length === 0 && items.every((item) => item.steps.length === 0);
  return isEmpty ? ['There is nothing to send.'] : blockers;
}

export function listWarnings(items: readonly DraftItem[], capabilities: MidiCapabilities): string[] {
  return listDistinctTexts([
    ...listOverwriteWarnings(items),
    ...items.flatMap((item) => [
      item.warning,
      describeMessageWarnings(item, (warning) => warning.code !== 'framing'),
      ...listPacingWarnings(item, capabilities),
      findProgramChangeWarning(item),
    ]),
  ]);
}
