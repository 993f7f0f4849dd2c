import { PLAIN_CODEC, writeRange } from '../codecs/PayloadCodec';
import type { PatchContent, PatchLocation } from '../descriptors/descriptor';
import { writeChecksums } from '../inspection/checksums';
import type {
  ChecksumCheck,
  InspectedMessage,
  InspectedPatch,
  Inspection,
  PatchCapabilities,
} from '../inspection/inspection';
import { recognizeMessage } from '../registry';
import { readDeviceValue, writeDeviceValue } from '../transformations/deviceChannel';
import { encodeName, findNameProblem, getWritableLength } from './names';
import { isSinglePatchDump } from './patchCapabilities';
import { getSegmentByteRange, readSegments, sliceSegments } from './patchData';

interface PatchSource {
  patch: InspectedPatch;
  location: PatchLocation;
  dumpMessages: readonly InspectedMessage[];
  isSingle: boolean;
}

function getPatchSource(
  inspection: Inspection,
  patchIndex: number,
  capability: keyof PatchCapabilities,
): PatchSource {
  const { messages, dumps, patches } = inspection;
  const patch: InspectedPatch | undefined = patches[patchIndex];
  if (!patch) throw new RangeError(`patchIndex must be in 0..${patches.length - 1}, received ${patchIndex}`);
  if (!patch.capabilities[capability]) throw new Error(`${capability} is false for patchIndex ${patchIndex}`);
  const { startIndex, messageCount, patchCount } = dumps[patch.dumpIndex];
  return {
    patch,
    location: patch.location,
    dumpMessages: messages.slice(startIndex, startIndex + messageCount),
    isSingle: isSinglePatchDump(messages, patchCount, patch.location),
  };
}

/**
 * Lists the invalid checksums that cover mostly this patch's data. That of a whole bank is left out, because it
 * does not identify the damaged patch.
 */
function listFailedPatchChecks({ messages }: Inspection, { segments }: PatchLocation): ChecksumCheck[] {
  return segments.flatMap((segment) => {
    const range = getSegmentByteRange(segment);
    return (messages[segment.messageIndex]?.checksumChecks ?? []).filter(({ start, end, isValid }) => {
      const overlapLength = Math.min(end, range.end) - Math.max(start, range.start);
      return !isValid && 2 * overlapLength > end - start;
    });
  });
}

/** Runs a PatchKind conversion, then gives its messages the source's device channel and their checksums. */
function convertPatch(
  inspection: Inspection,
  { patch, location, dumpMessages, isSingle }: PatchSource,
  buildMessages: (content: PatchContent) => Uint8Array[],
): Uint8Array[] {
  const deviceValue = readDeviceValue(inspection.messages[patch.messageIndex]);
  const results = buildMessages({
    data: new Uint8Array(readSegments(inspection.messages, location.segments)),
    messages: dumpMessages.map((message) => message.bytes),
    slotIndex: location.slotIndex,
  });
  const isOneToOne = isSingle && results.length === dumpMessages.length;
  const failedChecks = listFailedPatchChecks(inspection, location).slice(0, 1);
  return results.map((bytes, index) => {
    const result = recognizeMessage(new Uint8Array(bytes));
    if (deviceValue !== null) writeDeviceValue(result, deviceValue);
    writeChecksums(result, isOneToOne ? dumpMessages[index].checksumChecks : failedChecks);
    return result.bytes;
  });
}

/** Returns the messages of one patch alone. Requires `capabilities.canExtract`. */
export function extractPatch(inspection: Inspection, patchIndex: number): Uint8Array[] {
  const source = getPatchSource(inspection, patchIndex, 'canExtract');
  const { buildSingle, buildEditBuffer } = source.location.kind;
  const buildMessages = source.isSingle ? undefined : (buildSingle ?? buildEditBuffer);
  return buildMessages
    ? convertPatch(inspection, source, buildMessages)
    : source.dumpMessages.map((message) => message.bytes);
}

/**
 * Returns messages that load one patch into the edit buffer and write no stored slot.
 * Requires `capabilities.canConvertToEditBuffer`.
 */
export function convertToEditBuffer(inspection: Inspection, patchIndex: number): Uint8Array[] {
  const source = getPatchSource(inspection, patchIndex, 'canConvertToEditBuffer');
  const { buildEditBuffer } = source.location.kind;
  const editBufferMessages = source.dumpMessages.filter((message) => message.effect.kind === 'edit-buffer');
  const isConverted = source.isSingle && editBufferMessages.length === source.dumpMessages.length;
  return buildEditBuffer && !isConverted
    ? convertPatch(inspection, source, buildEditBuffer)
    : editBufferMessages.map((message) => message.bytes);
}

/** Returns the count of characters in the patch's name field, or 0 without one. */
export function getMaxNameLength(patch: InspectedPatch): number {
  return getWritableLength(patch.location.kind.name);
}

/** Returns, in the user's words, why renamePatch would reject `name`, or null when it is valid. */
export function findPatchNameProblem(patch: InspectedPatch, name: string): string | null {
  const field = patch.location.kind.name;
  return field ? findNameProblem(field, name) : 'This instrument does not store names.';
}

/**
 * Returns all messages of the inspection with one patch renamed. Only name and checksum bytes differ, and an
 * invalid checksum stays invalid. Requires `capabilities.canRename` and a name that findPatchNameProblem accepts.
 */
export function renamePatch(inspection: Inspection, patchIndex: number, name: string): Uint8Array[] {
  const { location } = getPatchSource(inspection, patchIndex, 'canRename');
  const field = location.kind.name;
  if (!field) throw new Error(`patchIndex ${patchIndex} has no name field`);
  const codeMask = field.charset.codeMask ?? 0x7f;
  const nameSegments = sliceSegments(location.segments, field.offset, field.length);
  const previousCodes = readSegments(inspection.messages, nameSegments);
  const codes = encodeName(field, name).map((code, index) => code | (previousCodes[index] & ~codeMask));

  const results = inspection.messages.map((message) => message.bytes);
  let codeOffset = 0;
  for (const { messageIndex, payload, dataOffset, length } of nameSegments) {
    const original = inspection.messages[messageIndex];
    const bytes = new Uint8Array(results[messageIndex]);
    const segmentCodes = codes.subarray(codeOffset, codeOffset + length);
    writeRange(payload.codec ?? PLAIN_CODEC, bytes, payload.offset, dataOffset, segmentCodes);
    writeChecksums({ ...original, bytes }, original.checksumChecks);
    results[messageIndex] = bytes;
    codeOffset += length;
  }
  return results;
}
