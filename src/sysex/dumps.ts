import {
  resolveValue,
  type Dump,
  type DumpLayout,
  type MessageType,
  type PatchLocation,
  type RecognizedMessage,
} from './descriptor';
import { readDeviceValue } from './deviceChannel';
import { ALL_FORMATS } from './formats/allFormats';
import { isPatchListed } from './patchData';
import { getEffectKind } from './registry';

export const UNKNOWN_MESSAGE_LABEL = 'Unknown message';

type Messages = readonly RecognizedMessage[];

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

function locateRecords(
  messages: Messages,
  messageIndex: number,
  firstSlotIndex: number | null,
): PatchLocation[] {
  const { bytes, type } = messages[messageIndex];
  const patches: PatchLocation[] = [];
  if (!type?.records || !type.payload) return patches;
  for (const { kind, length, count = 1, dataOffset = 0, packetStride } of resolveValue(type.records, bytes)) {
    for (let index = 0; index < count; index++) {
      const segment = packetStride
        ? {
            messageIndex,
            payload: { ...type.payload, offset: type.payload.offset + index * packetStride },
            dataOffset,
            length,
          }
        : { messageIndex, payload: type.payload, dataOffset: dataOffset + index * length, length };
      const slotIndex = count === 1 ? firstSlotIndex : (firstSlotIndex ?? 0) + index;
      patches.push({ kind, slotIndex, segments: [segment] });
    }
  }
  return patches;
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

function groupByLayout(messages: Messages, startIndex: number, layout: DumpLayout): Dump {
  const { messageIndexes, endIndex, slotIndex } = matchParts(messages, startIndex, layout);
  const missingBlocks = layout.parts.flatMap(({ requiredAs }, partIndex) =>
    requiredAs && messageIndexes[partIndex] < 0 ? [requiredAs] : [],
  );
  const patches: PatchLocation[] = [];
  if (layout.patch) {
    const segments = layout.parts.flatMap(({ types, dataLength }, partIndex) => {
      const messageIndex = messageIndexes[partIndex];
      const { bytes, type } = messages[messageIndex] ?? { bytes: new Uint8Array(0), type: types[0] };
      if (dataLength === undefined || !type?.payload) return [];
      const length = Math.max(0, resolveValue(dataLength, bytes));
      return [{ messageIndex, payload: type.payload, dataOffset: 0, length }];
    });
    patches.push({ kind: layout.patch, slotIndex, segments, isIncomplete: missingBlocks.length > 0 });
  }
  for (let index = startIndex; index < endIndex; index++)
    patches.push(...locateRecords(messages, index, slotIndex));
  const messageCount = endIndex - startIndex;
  const label =
    messageCount > 1 || missingBlocks.length > 0 ? layout.label : getMessageLabel(messages[startIndex]);
  const isStored =
    layout.hasSharedTarget &&
    messages.slice(startIndex, endIndex).some((part) => getEffectKind(part) === 'stored');
  return { label, startIndex, messageCount, missingBlocks, patches, effect: isStored ? 'stored' : undefined };
}

export function getMessageLabel({ bytes, type }: RecognizedMessage): string {
  return type ? resolveValue(type.label, bytes) : UNKNOWN_MESSAGE_LABEL;
}

function groupCandidates(messages: Messages, startIndex: number): Dump {
  const message = messages[startIndex];
  const customDump = message.format?.groupDump?.(messages, startIndex);
  if (customDump) return customDump;
  const part = findPart(message.type);
  if (part) return groupByLayout(messages, startIndex, part.layout);
  const patches = locateRecords(messages, startIndex, readSlotIndex(message));
  return { label: getMessageLabel(message), startIndex, messageCount: 1, missingBlocks: [], patches };
}

/** Returns the dump that starts at `startIndex`, with the patches that can be listed. */
export function groupDump(messages: Messages, startIndex: number): Dump {
  const dump = groupCandidates(messages, startIndex);
  return { ...dump, patches: dump.patches.filter((patch) => isPatchListed(messages, patch)) };
}

/** Partitions messages into dumps, in order. */
export function groupDumps(messages: Messages): Dump[] {
  const dumps: Dump[] = [];
  for (let index = 0; index < messages.length; index += dumps[dumps.length - 1].messageCount) {
    dumps.push(groupDump(messages, index));
  }
  return dumps;
}
