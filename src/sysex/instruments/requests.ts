import { assertInRange } from '../assertInRange';
import type { MessageType } from '../descriptors/descriptor';
import { compileHeaderPattern, matchesHeader, type HeaderPattern } from '../descriptors/headerPattern';
import type {
  ExpectedReply,
  RequestParameters,
  RequestPreset,
  RequestStep,
} from '../descriptors/instrumentDescriptor';
import { verifyChecksums, writeChecksums } from '../inspection/checksums';
import { readSlotIndex } from '../inspection/dumps';
import type { Inspection } from '../inspection/inspection';
import { getExpectedLengths, recognizeMessage } from '../registry';
import { listInstruments } from './instruments';

/** Builds the steps of a preset. Throws RangeError for a channel or slot outside the preset's fields. */
export function buildRequestSteps(preset: RequestPreset, parameters: RequestParameters): RequestStep[] {
  if (preset.channel) assertInRange('channel', parameters.channel, 1, preset.channel.count);
  if (preset.slots) assertInRange('slotIndex', parameters.slotIndex, 0, preset.slots.count - 1);
  return preset.buildSteps(parameters);
}

const patternsByReply = new WeakMap<ExpectedReply, HeaderPattern[]>();

function getReplyPatterns(reply: ExpectedReply): HeaderPattern[] {
  const patterns = patternsByReply.get(reply) ?? reply.headers.map(compileHeaderPattern);
  patternsByReply.set(reply, patterns);
  return patterns;
}

/** Returns whether a message, complete or partial, belongs to the reply. */
export function matchesReply(reply: ExpectedReply, bytes: Uint8Array): boolean {
  return getReplyPatterns(reply).some((pattern) => matchesHeader(pattern, bytes));
}

/** Returns the length of the longest message of the reply, or 0 when its format allows any length. */
export function getMaxReplyMessageLength(reply: ExpectedReply): number {
  return Math.max(
    0,
    ...getReplyPatterns(reply).flatMap(({ values }) => getExpectedLengths(padHeader(values), 0)),
  );
}

/** No header pattern is longer. */
const MAX_HEADER_LENGTH = 32;

function padHeader(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(MAX_HEADER_LENGTH);
  bytes.set(values);
  return bytes;
}

/**
 * Returns a reply in the form that restores `slotIndex`. An invalid checksum stays invalid. The reply to a preset
 * without `buildStoredForm` already has that form.
 */
export function convertToStoredForm(
  preset: RequestPreset,
  reply: readonly Uint8Array[],
  slotIndex: number,
): Uint8Array[] {
  if (!preset.buildStoredForm) return [...reply];
  return preset.buildStoredForm(reply, slotIndex).map((bytes, index) => {
    const message = recognizeMessage(new Uint8Array(bytes));
    writeChecksums(
      message,
      index < reply.length ? verifyChecksums(recognizeMessage(reply[index])) : undefined,
    );
    return message.bytes;
  });
}

export interface ReadBackRequest {
  preset: RequestPreset;
  parameters: RequestParameters;
}

const presetsByType = new Map<MessageType, RequestPreset[]>();

function listReadBackPresets(type: MessageType): RequestPreset[] {
  const presets =
    presetsByType.get(type) ??
    listInstruments()
      .flatMap(({ requests, backup }) => [...backup, ...requests])
      .filter((preset) => preset.readsBack === type);
  presetsByType.set(type, presets);
  return presets;
}

/** Returns the request that reads what a dump wrote, on the dump's own channel, or null when there is none. */
export function findReadBackRequest(inspection: Inspection, dumpIndex: number): ReadBackRequest | null {
  const { startIndex, messageCount } = inspection.dumps[dumpIndex];
  const messages = inspection.messages.slice(startIndex, startIndex + messageCount);
  const firstSlotIndex = messages.map(readSlotIndex).find((slotIndex) => slotIndex !== null);
  const dumpBytes = messages.map((message) => message.bytes);
  for (const { type, deviceChannel } of messages) {
    const preset =
      type && listReadBackPresets(type).find((candidate) => candidate.canReadBack?.(dumpBytes) ?? true);
    if (!preset || (preset.slots && firstSlotIndex === undefined)) continue;
    const slotIndex = (firstSlotIndex ?? 0) / (preset.slots?.patchesPerSlot ?? 1);
    const channel = deviceChannel ?? preset.channel?.defaultChannel ?? 1;
    const isAddressable =
      Number.isInteger(slotIndex) &&
      slotIndex < (preset.slots?.count ?? 1) &&
      channel <= (preset.channel?.count ?? channel);
    if (isAddressable) return { preset, parameters: { channel, slotIndex } };
  }
  return null;
}
