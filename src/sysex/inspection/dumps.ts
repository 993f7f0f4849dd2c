import {
  resolveValue,
  type Dump,
  type DumpLayout,
  type MessageType,
  type PatchLocation,
  type RecognizedMessage,
} from '../descriptors/descriptor';
import { appendPatch, appendRecords, expandSeries, type PatchSeries } from '../descriptors/patchSeries';
import { ALL_FORMATS } from '../formats/allFormats';
import { getEffectKind, recognizeMessage } from '../registry';
import type { Task } from '../task';
import { readDeviceValue } from '../transformations/deviceChannel';

const UNKNOWN_MESSAGE_LABEL = 'Unknown message';

type Messages = readonly RecognizedMessage[];

/** A dump whose patches are not yet expanded to one object each. */
export interface DumpOutline extends Omit<Dump, 'patches'> {
  patchSeries: readonly PatchSeries[];
}

interface PartReference {
  layout: DumpLayout;
  partIndex: number;
}

let partsByType: Map<MessageType, PartReference> | null = null;

function findPart(type: MessageType | null): PartReference | undefined {
  partsByType ??= new Map(
    ALL_FORMATS.flatMap((format) => format.dumpLayouts ?? []).flatMap((layout) =>
      layout.parts.flatMap((part, partIndex) =>
        part.types.map((key) => [key, { layout, partIndex }] as const),
      ),
    ),
  );
  return type ? partsByType.get(type) : undefined;
}

/** Returns the first stored slot that a message addresses. A truncated address yields null. */
export function readSlotIndex({ bytes, type }: RecognizedMessage): number | null {
  const slotIndex = type?.getSlotIndex?.(bytes) ?? null;
  return slotIndex !== null && slotIndex >= 0 ? slotIndex : null;
}

interface PartMatch {
  /** The message of each part of the layout, or -1. */
  messageIndexes: number[];
  endIndex: number;
  slotIndex: number | null;
}

function matchParts(messages: Messages, startIndex: number, layout: DumpLayout): PartMatch {
  const messageIndexes = layout.parts.map(() => -1);
  const deviceValue = readDeviceValue(messages[startIndex]);
  let slotIndex: number | null = null;
  let endIndex = startIndex;
  while (endIndex < messages.length) {
    const message = messages[endIndex];
    const reference = findPart(message.type);
    if (reference?.layout !== layout || messageIndexes[reference.partIndex] >= 0) break;
    const { boundary } = layout.parts[reference.partIndex];
    const messageSlotIndex = readSlotIndex(message);
    if (endIndex > startIndex) {
      if (boundary === 'opens' || readDeviceValue(message) !== deviceValue) break;
      if (slotIndex !== null && messageSlotIndex !== null && messageSlotIndex !== slotIndex) break;
    }
    slotIndex ??= messageSlotIndex;
    messageIndexes[reference.partIndex] = endIndex++;
    if (boundary === 'closes') break;
  }
  return { messageIndexes, endIndex, slotIndex };
}

function locateLayoutPatch(
  messages: Messages,
  { parts }: DumpLayout,
  messageIndexes: readonly number[],
): PatchLocation['segments'] {
  return parts.flatMap(({ types, dataLength }, partIndex) => {
    const messageIndex = messageIndexes[partIndex];
    const { bytes, type } = messages[messageIndex] ?? { bytes: new Uint8Array(0), type: types[0] };
    if (dataLength === undefined || !type?.payload) return [];
    const length = Math.max(0, resolveValue(dataLength, bytes));
    return [{ messageIndex, payload: type.payload, dataOffset: 0, length }];
  });
}

function outlineByLayout(messages: Messages, startIndex: number, layout: DumpLayout): DumpOutline {
  const { messageIndexes, endIndex, slotIndex } = matchParts(messages, startIndex, layout);
  const missingBlocks: string[] = [];
  layout.parts.forEach(({ requiredAs }, partIndex) => {
    if (requiredAs && messageIndexes[partIndex] < 0) missingBlocks.push(requiredAs);
  });
  const isIncomplete = missingBlocks.length > 0;
  const patchSeries: PatchSeries[] = [];
  if (layout.patch) {
    const segments = locateLayoutPatch(messages, layout, messageIndexes);
    appendPatch(patchSeries, messages, { kind: layout.patch, slotIndex, segments, isIncomplete });
  }
  let effect: Dump['effect'];
  for (let index = startIndex; index < endIndex; index++) {
    appendRecords(patchSeries, messages, index, slotIndex);
    if (layout.hasSharedTarget && getEffectKind(messages[index]) === 'stored') effect = 'stored';
  }
  const messageCount = endIndex - startIndex;
  const label = messageCount > 1 || isIncomplete ? layout.label : getMessageLabel(messages[startIndex]);
  return { label, startIndex, messageCount, missingBlocks, patchSeries, effect };
}

export function getMessageLabel({ bytes, type }: RecognizedMessage): string {
  return type ? resolveValue(type.label, bytes) : UNKNOWN_MESSAGE_LABEL;
}

export function outlineDump(messages: Messages, startIndex: number): DumpOutline {
  const message = messages[startIndex];
  const patchSeries: PatchSeries[] = [];
  const customDump = message.format?.groupDump?.(messages, startIndex);
  if (customDump) {
    for (const patch of customDump.patches) appendPatch(patchSeries, messages, patch);
    return { ...customDump, patchSeries };
  }
  const part = findPart(message.type);
  if (part) return outlineByLayout(messages, startIndex, part.layout);
  appendRecords(patchSeries, messages, startIndex, readSlotIndex(message));
  return { label: getMessageLabel(message), startIndex, messageCount: 1, missingBlocks: [], patchSeries };
}

/** Returns the dump that starts at `startIndex`, with the patches that can be listed. */
export function groupDump(messages: Messages, startIndex: number): Dump {
  const { patchSeries, ...outline } = outlineDump(messages, startIndex);
  return { ...outline, patches: expandSeries(patchSeries) };
}

/** Partitions messages into dumps, in order. */
export function groupDumps(messages: Messages): Dump[] {
  const dumps: Dump[] = [];
  for (let index = 0; index < messages.length; index += dumps[dumps.length - 1].messageCount) {
    dumps.push(groupDump(messages, index));
  }
  return dumps;
}

/** Recognises and groups messages in time slices, and calls `visit` on each dump in order. */
export async function visitDumps(
  messageBytes: readonly Uint8Array[],
  visit: (dump: Dump, messages: Messages) => void,
  task: Task,
): Promise<Messages> {
  const messages: RecognizedMessage[] = [];
  for (const bytes of messageBytes) {
    const pause = task.reportProgress(messages.push(recognizeMessage(bytes)), 2 * messageBytes.length);
    if (pause) await pause;
  }
  for (let index = 0; index < messages.length;) {
    const dump = groupDump(messages, index);
    visit(dump, messages);
    index += dump.messageCount;
    const pause = task.reportProgress(messages.length + index, 2 * messages.length);
    if (pause) await pause;
  }
  return messages;
}
