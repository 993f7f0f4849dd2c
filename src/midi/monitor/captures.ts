import type { InspectedDump, InspectedMessage, Inspection } from '@/src/sysex/inspection';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import { formatCount, formatInteger, pluralizeNoun } from '@/src/sysex/quantities';

import type { IncomingMessage } from '../midiInput';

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

/** Returns whether next holds later stored slots of the same memory as previous. */
export function continuesBank(previous: CapturedDump, next: CapturedDump): boolean {
  const lastPatch = previous.patches.at(-1);
  const [nextPatch] = next.patches;
  return (
    previous.model === next.model &&
    lastPatch?.slot != null &&
    nextPatch?.slot != null &&
    lastPatch.noun === nextPatch.noun &&
    lastPatch.slot < nextPatch.slot
  );
}

export function joinDumps(first: CapturedDump | null, second: CapturedDump): CapturedDump {
  if (!first) return second;
  return {
    ...first,
    messages: first.messages.concat(second.messages),
    patches: first.patches.concat(second.patches),
    problem: first.problem ?? second.problem,
  };
}

/** Names a capture: "Night Keys", "DX7 32-voice bank", "Prophet '08 programs A1–A128". */
export function getCaptureTitle({ label, model, patches, messages }: CapturedDump): string {
  const [firstPatch] = patches;
  if (patches.length === 1 && firstPatch.name?.trim()) return firstPatch.name.trim();
  if (patches.length === 0 || model === null) return label;
  const lastPatch = patches[patches.length - 1];
  if (messages.length > 1 && firstPatch !== lastPatch && firstPatch.noun === lastPatch.noun) {
    return `${model} ${pluralizeNoun(firstPatch.noun)} ${firstPatch.slotLabel}–${lastPatch.slotLabel}`;
  }
  return `${model} ${label}`;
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

export function countMessageBytes(messages: readonly { bytes: Uint8Array }[]): number {
  return messages.reduce((byteCount, message) => byteCount + message.bytes.length, 0);
}
