import {
  resolveValue,
  type EffectKind,
  type Gap,
  type PatchLocation,
  type RecognizedMessage,
} from '../descriptors/descriptor';
import { expandSeries, readSeriesNames } from '../descriptors/patchSeries';
import { formatByteOffset } from '../hex';
import { getPatchCapabilities } from '../patches/patchCapabilities';
import { formatPatchSlot, getPatchMessageIndex, getSoundType, readPatchName } from '../patches/patchData';
import { getEffectKind, getModel, getRecognition, getTypeLengths, recognizeMessage } from '../registry';
import { isStepEnd, mapInSteps, runInSlices, runSteps, scaleSteps, type Steps } from '../steps';
import type { Task } from '../task';
import { getDeviceChannel, getDeviceChannelCount } from '../transformations/deviceChannel';
import { getChecksumLayout, getChecksumResult, verifyChecksums } from './checksums';
import { getMessageLabel, outlineDump, type DumpOutline } from './dumps';
import { describeEffect } from './effects';
import type {
  ChecksumCheck,
  InspectedDump,
  InspectedMessage,
  InspectedPatch,
  Inspection,
} from './inspection';
import { getManufacturerName, readManufacturerId } from './manufacturers';
import { createIncompleteDumpWarning, listMessageWarnings } from './messageWarnings';

const UNKNOWN_FORMAT_GAP: Gap = { ms: 100, source: 'suggested' };

function describeChecksumLayout(message: RecognizedMessage, checks: readonly ChecksumCheck[]): string | null {
  const label = getChecksumLayout(message)?.algorithm.label ?? null;
  if (checks.length === 0) return label;
  if (checks.length > 1) return `${label}, ${checks.length} blocks`;
  return `${label}, bytes ${formatByteOffset(checks[0].start)}–${formatByteOffset(checks[0].end - 1)}`;
}

function readFormatByte({ bytes, format, type }: RecognizedMessage): number | null {
  const offset = type?.formatByteOffset ?? format?.formatByteOffset;
  return offset !== undefined && offset < bytes.length - 1 ? bytes[offset] : null;
}

interface MessageContext {
  dumpIndex: number;
  patchIndexes: readonly number[];
  /** The patches that the message carries or stores. */
  targetPatches: readonly PatchLocation[];
  missingBlocks: readonly string[];
  /** The effect that the dump gives to all its messages. */
  effect: EffectKind | undefined;
}

function inspectMessage(message: RecognizedMessage, context: MessageContext): InspectedMessage {
  const { bytes, isWellFramed, format, type } = message;
  const checksumChecks = verifyChecksums(message);
  const manufacturerId = readManufacturerId(bytes);
  const warnings = listMessageWarnings(message, checksumChecks);
  if (context.missingBlocks.length > 0) warnings.push(createIncompleteDumpWarning(context.missingBlocks));
  return {
    bytes,
    isWellFramed,
    format,
    type,
    manufacturerId,
    manufacturerName: manufacturerId === null ? null : getManufacturerName(manufacturerId),
    model: getModel(message),
    label: getMessageLabel(message),
    recognition: getRecognition(message),
    formatByte: readFormatByte(message),
    deviceChannel: getDeviceChannel(message),
    deviceChannelCount: getDeviceChannelCount(message),
    expectedLengths: getTypeLengths(type, bytes),
    checksum: getChecksumResult(message, checksumChecks),
    checksumLayout: describeChecksumLayout(message, checksumChecks),
    checksumChecks,
    warnings,
    notes: type?.notes ? resolveValue(type.notes, bytes) : [],
    isVolcaCompatible: type?.volcaForm !== undefined,
    effect: describeEffect(context.effect ?? getEffectKind(message), context.targetPatches),
    gap: type?.gap ?? format?.gap ?? UNKNOWN_FORMAT_GAP,
    dumpIndex: context.dumpIndex,
    patchIndexes: context.patchIndexes,
  };
}

/** Lists, for each message of a dump, the indexes in `patches` of the patches with data in it. */
function listPatchesByMessage(dump: InspectedDump, patches: readonly InspectedPatch[]): number[][] {
  const indexLists: number[][] = [];
  while (indexLists.length < dump.messageCount) indexLists.push([]);
  for (let index = dump.firstPatchIndex; index < dump.firstPatchIndex + dump.patchCount; index++) {
    for (const { messageIndex } of patches[index].location.segments) {
      const indexes = messageIndex < 0 ? null : indexLists[messageIndex - dump.startIndex];
      if (indexes && indexes[indexes.length - 1] !== index) indexes.push(index);
    }
  }
  return indexLists;
}

function appendPatches(
  patches: InspectedPatch[],
  messages: readonly RecognizedMessage[],
  { patchSeries }: DumpOutline,
  dumpIndex: number,
): void {
  const patchCount = patchSeries.reduce((total, series) => total + series.count, 0);
  for (const series of patchSeries) {
    const messageIndex = getPatchMessageIndex(series.first);
    const message = messages[messageIndex];
    const { kind } = series.first;
    const model = getModel(message) ?? '';
    const nameRecognition = message.format?.hasCommunityNames ? 'community' : getRecognition(message);
    const soundType = getSoundType(message, kind);
    const capabilities = getPatchCapabilities(messages, patchCount, series.first);
    const bankNames = series.count > 1 && kind.name ? readSeriesNames(messages, series).split('\n') : null;
    expandSeries([series]).forEach((location, index) => {
      patches.push({
        name: bankNames ? bankNames[index] : readPatchName(messages, location),
        noun: kind.noun,
        model,
        nameRecognition,
        slot: location.slotIndex,
        slotLabel: formatPatchSlot(location, patches.length),
        messageIndex,
        dumpIndex,
        soundType,
        capabilities,
        location,
      });
    });
  }
}

/** Like inspectMessages, for a caller that pauses between steps. */
export function* inspectInSteps(messageBytes: readonly Uint8Array[]): Steps<Inspection> {
  const recognized = yield* scaleSteps(mapInSteps(messageBytes, recognizeMessage), 0, 0);
  const messages: InspectedMessage[] = [];
  const patches: InspectedPatch[] = [];
  const dumps: InspectedDump[] = [];
  for (let dumpIndex = 0; messages.length < recognized.length; dumpIndex++) {
    if (isStepEnd(dumpIndex)) yield messages.length / recognized.length;
    const outline = outlineDump(recognized, messages.length);
    const { label, startIndex, messageCount, missingBlocks, effect } = outline;
    const firstPatchIndex = patches.length;
    appendPatches(patches, recognized, outline, dumpIndex);
    const patchCount = patches.length - firstPatchIndex;
    const model = patchCount > 0 ? patches[firstPatchIndex].model : getModel(recognized[startIndex]);
    const dump = { label, model, startIndex, messageCount, missingBlocks, firstPatchIndex, patchCount };
    listPatchesByMessage(dump, patches).forEach((patchIndexes, indexInDump) => {
      const targetIndexes = patchCount === 1 ? [firstPatchIndex] : patchIndexes;
      messages.push(
        inspectMessage(recognized[startIndex + indexInDump], {
          dumpIndex,
          patchIndexes,
          targetPatches: targetIndexes.map((index) => patches[index].location),
          missingBlocks: indexInDump === 0 ? missingBlocks : [],
          effect,
        }),
      );
    });
    dumps.push(dump);
  }
  return { messages, dumps, patches };
}

/** Reports everything that is known about an entry's messages. It accepts any bytes and never throws. */
export function inspectMessages(messageBytes: readonly Uint8Array[]): Inspection {
  return runSteps(inspectInSteps(messageBytes));
}

/** Like inspectMessages, for an entry of any length. */
export function inspectInSlices(messageBytes: readonly Uint8Array[], task: Task): Promise<Inspection> {
  return runInSlices(inspectInSteps(messageBytes), task);
}
