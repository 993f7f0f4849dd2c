import { getChecksumLayout, getChecksumResult, verifyChecksums } from './checksums';
import {
  resolveValue,
  type Dump,
  type EffectKind,
  type Gap,
  type PatchLocation,
  type RecognizedMessage,
} from './descriptor';
import { getDeviceChannel, getDeviceChannelCount } from './deviceChannel';
import { getMessageLabel, groupDumps } from './dumps';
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
import { getPatchCapabilities } from './patchCapabilities';
import { formatPatchSlot, getPatchMessageIndex, getSoundType, readPatchName } from './patchData';
import { getEffectKind, getModel, getRecognition, getTypeLengths, recognizeMessage } from './registry';

const UNKNOWN_FORMAT_GAP: Gap = { ms: 100, source: 'suggested' };

function describeChecksumLayout(message: RecognizedMessage, checks: readonly ChecksumCheck[]): string | null {
  const label = getChecksumLayout(message)?.algorithm.label ?? null;
  if (checks.length === 0) return label;
  if (checks.length > 1) return `${label}, ${checks.length} blocks`;
  return `${label}, bytes ${checks[0].start}–${checks[0].end - 1}`;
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

/** Lists, for each message of a dump, the indexes in `dump.patches` of the patches with data in it. */
function listPatchesByMessage(dump: Dump): number[][] {
  const indexLists = Array.from({ length: dump.messageCount }, (): number[] => []);
  dump.patches.forEach(({ segments }, index) => {
    for (const { messageIndex } of segments) {
      const indexes = messageIndex < 0 ? null : indexLists[messageIndex - dump.startIndex];
      if (indexes && indexes[indexes.length - 1] !== index) indexes.push(index);
    }
  });
  return indexLists;
}

/** Reports everything that is known about an entry's messages. It accepts any bytes and never throws. */
export function inspectMessages(messageBytes: readonly Uint8Array[]): Inspection {
  const recognized = messageBytes.map(recognizeMessage);
  const messages: InspectedMessage[] = [];
  const patches: InspectedPatch[] = [];
  const dumps = groupDumps(recognized).map((dump, dumpIndex): InspectedDump => {
    const { label, startIndex, messageCount, missingBlocks } = dump;
    const firstPatchIndex = patches.length;
    for (const location of dump.patches) {
      const messageIndex = getPatchMessageIndex(location);
      const message = recognized[messageIndex];
      patches.push({
        name: readPatchName(recognized, location),
        noun: location.kind.noun,
        model: getModel(message) ?? '',
        nameRecognition: message.format?.hasCommunityNames ? 'community' : getRecognition(message),
        slot: location.slotIndex,
        slotLabel: formatPatchSlot(location, patches.length),
        messageIndex,
        dumpIndex,
        soundType: getSoundType(message, location.kind),
        capabilities: getPatchCapabilities(recognized, dump, location),
        location,
      });
    }
    listPatchesByMessage(dump).forEach((indexes, indexInDump) => {
      messages.push(
        inspectMessage(recognized[startIndex + indexInDump], {
          dumpIndex,
          patchIndexes: indexes.map((index) => firstPatchIndex + index),
          targetPatches:
            dump.patches.length === 1 ? dump.patches : indexes.map((index) => dump.patches[index]),
          missingBlocks: indexInDump === 0 ? missingBlocks : [],
          effect: dump.effect,
        }),
      );
    });
    const model = patches[firstPatchIndex]?.model ?? messages[startIndex].model;
    return {
      label,
      model,
      startIndex,
      messageCount,
      missingBlocks,
      firstPatchIndex,
      patchCount: dump.patches.length,
    };
  });
  return { messages, dumps, patches };
}
