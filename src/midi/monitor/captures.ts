import type { InspectedDump, InspectedMessage, Inspection } from '@/src/sysex/inspection/inspection';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { formatCount, formatInteger, pluralizeNoun } from '@/src/sysex/quantities';
import type { IncomingMessage } from '../midiInput';

/** After a longer silence on a source, its next message starts a new capture. */
export const MAX_TRANSMISSION_PAUSE_MS = 2000;
const DIN_MS_PER_BYTE = 0.32;

interface CapturedPatch {
  name: string | null;
  noun: string;
  slot: number | null;
  slotLabel: string;
}

export interface CapturedDump {
  messages: readonly IncomingMessage[];
  label: string;
  model: string | null;
  manufacturerName: string | null;
  patches: readonly CapturedPatch[];
  /** What is wrong, for users; null when the dump is intact. */
  problem: string | null;
  /** True for a run of dumps. Nothing in a run says whether further slots should have followed. */
  isJoined: boolean;
}

/** One row of the Monitor: a dump, or the run of dumps in which an instrument sends a bank. */
export interface Capture extends CapturedDump {
  id: number;
  isSaved: boolean;
}

/** Returns what is wrong with a received message, for users, or null. */
export function describeMessageProblem(
  { bytes, termination }: Pick<IncomingMessage, 'bytes' | 'termination'>,
  { expectedLengths, warnings }: InspectedMessage,
): string | null {
  if (termination === 'f7') return warnings[0]?.text ?? null;
  const cause = termination === 'status-interrupt' ? 'interrupted' : 'timed out';
  const expectedLength = expectedLengths.find((length) => length > bytes.length);
  const position = expectedLength
    ? `${formatInteger(bytes.length)} of ${formatCount(expectedLength, 'byte')}`
    : formatCount(bytes.length, 'byte');
  return `Partial: ${cause} at ${position}`;
}

function describeDump(
  dump: InspectedDump,
  inspection: Inspection,
  allMessages: readonly IncomingMessage[],
): CapturedDump {
  const { label, model, startIndex, messageCount, firstPatchIndex, patchCount } = dump;
  const messages = allMessages.slice(startIndex, startIndex + messageCount);
  const problems = messages.map((message, index) =>
    describeMessageProblem(message, inspection.messages[startIndex + index]),
  );
  return {
    messages,
    label,
    model,
    isJoined: false,
    manufacturerName: inspection.messages[startIndex].manufacturerName,
    patches: inspection.patches
      .slice(firstPatchIndex, firstPatchIndex + patchCount)
      .map(({ name, noun, slot, slotLabel }) => ({ name, noun, slot, slotLabel })),
    problem: problems.find((problem) => problem !== null) ?? null,
  };
}

/** Partitions consecutive messages of one source into dumps. */
export function splitIntoDumps(messages: readonly IncomingMessage[]): CapturedDump[] {
  const inspection = inspectMessages(messages.map((message) => message.bytes));
  return inspection.dumps.map((dump) => describeDump(dump, inspection, messages));
}

/** Returns the silence between the last message of previous and the first of next, assuming DIN speed. */
export function estimatePauseMs(
  previous: readonly IncomingMessage[],
  [next]: readonly IncomingMessage[],
): number {
  const elapsedMs = next.receivedAt.getTime() - previous[previous.length - 1].receivedAt.getTime();
  return elapsedMs - next.bytes.length * DIN_MS_PER_BYTE;
}

/** Returns the count of stored slots between two dumps of one memory, or null unless second comes later in it. */
function countSkippedSlots(first: CapturedDump, second: CapturedDump): number | null {
  const lastPatch = first.patches.at(-1);
  const nextPatch = second.patches.at(0);
  if (lastPatch?.slot == null || nextPatch?.slot == null) return null;
  const isSameMemory = first.model === second.model && lastPatch.noun === nextPatch.noun;
  return isSameMemory && nextPatch.slot > lastPatch.slot ? nextPatch.slot - lastPatch.slot - 1 : null;
}

/** Returns whether next is a later slot of the bank that the instrument was sending with previous. */
export function continuesBank(previous: CapturedDump, next: CapturedDump): boolean {
  return countSkippedSlots(previous, next) !== null;
}

/** Joins two dumps for which continuesBank holds. */
export function joinDumps(first: CapturedDump | null, second: CapturedDump): CapturedDump {
  if (!first) return second;
  const skippedSlotsProblem = countSkippedSlots(first, second)
    ? `Nothing arrived between ${first.patches[first.patches.length - 1].slotLabel} and ${second.patches[0].slotLabel}`
    : null;
  return {
    ...first,
    isJoined: true,
    messages: first.messages.concat(second.messages),
    patches: first.patches.concat(second.patches),
    problem: first.problem ?? skippedSlotsProblem ?? second.problem,
  };
}

/** Returns the newest capture and those that its source sent in the same transmission, in order of arrival. */
export function findLatestTransmission(captures: readonly Capture[]): Capture[] {
  const transmission = captures.slice(-1);
  for (let index = captures.length - 2; index >= 0; index--) {
    const { messages } = captures[index];
    const nextMessages = transmission[transmission.length - 1].messages;
    if (messages[0].source.id !== nextMessages[0].source.id) continue;
    if (estimatePauseMs(messages, nextMessages) > MAX_TRANSMISSION_PAUSE_MS) break;
    transmission.push(captures[index]);
  }
  return transmission.reverse();
}

/** Names a capture: "Night Keys", "DX7 32-voice bank", "DeepMind 12 programs A001 to A128". */
export function getCaptureTitle({ label, model, patches, isJoined }: CapturedDump): string {
  if (patches.length === 0 || model === null) return label;
  const [{ name, noun, slotLabel }] = patches;
  if (isJoined)
    return `${model} ${pluralizeNoun(noun)} ${slotLabel} to ${patches[patches.length - 1].slotLabel}`;
  return (patches.length === 1 && name?.trim()) || `${model} ${label}`;
}

/** Proposes a name for the entry or snapshot that holds captures. */
export function getSelectionTitle(captures: readonly CapturedDump[]): string {
  if (captures.length === 1) return getCaptureTitle(captures[0]);
  const [{ model, messages }] = captures;
  const isSingleModel = model !== null && captures.every((capture) => capture.model === model);
  return `${isSingleModel ? model : messages[0].source.name} capture`;
}

/** Describes one message of a dump, without the faults of the dump as a whole. */
export function describeDumpMessage(message: IncomingMessage): { title: string; problem: string | null } {
  const {
    messages: [inspected],
    patches,
  } = inspectMessages([message.bytes]);
  const warnings = inspected.warnings.filter(({ code }) => code !== 'incomplete-dump');
  const patch = patches.length === 1 && patches[0].slot !== null ? patches[0] : null;
  return {
    title: patch?.name ? `${patch.slotLabel} ${patch.name}` : inspected.label,
    problem: describeMessageProblem(message, { ...inspected, warnings }),
  };
}
