import type { Gap } from '@/src/sysex/descriptor';
import { setDeviceChannel } from '@/src/sysex/deviceChannel';
import type { InspectedMessage, Inspection, MessageEffect, MessageWarning } from '@/src/sysex/inspection';
import { inspectMessages } from '@/src/sysex/inspectMessages';
import { convertToEditBuffer } from '@/src/sysex/patchOperations';
import { getMaxReplyMessageLength } from '@/src/sysex/requests';
import { convertForVolca } from '@/src/sysex/volca';

import type { ProgramChangeReviewStep, ReplyExpectation, ReviewItem, ReviewStep } from './reviewRequest';
import { programChangeSchema, type ItemSource, type SendOptions } from './types';

const PROGRAM_CHANGE_STATUS = 0xc0;
const FIRST_UNIVERSAL_ID = 0x7d;

/** A step with its final bytes. Nothing in it depends on the destination's pacing. */
export interface ContentStep {
  kind: ReviewStep['kind'];
  bytes: Uint8Array;
  label: string;
  effect: MessageEffect;
  /** How bytes differs from the stored message, for users. */
  change: string | null;
  warnings: readonly MessageWarning[];
  formatGap: Gap;
  pauseAfterMs: number | null;
  reply: ReplyExpectation | null;
  /** Index among the item's steps, skipped ones included. */
  itemStepIndex: number;
  /** Whether a transfer may start at this step. */
  startsDump: boolean;
}

export interface OptionSupport {
  /** 0 when the device channel cannot be chosen. */
  deviceChannelCount: number;
  toEditBuffer: boolean;
  forVolca: boolean;
}

export interface ItemContent {
  name: string;
  model: string | null;
  source: ItemSource | null;
  /** The requested options that apply. */
  options: SendOptions;
  optionSupport: OptionSupport;
  /** The distinct device channels of the stored messages. */
  storedChannels: readonly number[];
  skippedStepCount: number;
  steps: readonly ContentStep[];
  /** For users. */
  blocker: string | null;
  warning: string | null;
}

const inspectionsByItem = new WeakMap<ReviewItem, Inspection>();

function inspectSteps(steps: readonly ReviewStep[]): Inspection {
  return inspectMessages(steps.flatMap((step) => (step.kind === 'sysex' ? [step.bytes] : [])));
}

function inspectItem(item: ReviewItem): Inspection {
  const inspection = inspectionsByItem.get(item) ?? inspectSteps(item.steps);
  inspectionsByItem.set(item, inspection);
  return inspection;
}

/** Returns the message that identifies the instrument. A file may also hold others, such as a General MIDI reset. */
function findPrimaryMessage({ patches, messages }: Inspection): InspectedMessage | undefined {
  if (patches.length > 0) return messages[patches[0].messageIndex];
  const recognized = messages.filter((message) => message.format);
  return recognized.find((message) => message.bytes[1] < FIRST_UNIVERSAL_ID) ?? recognized.at(0);
}

/** Models that share a format share this name, and with it their remembered choices. */
export function getItemModel(item: ReviewItem): string | null {
  return findPrimaryMessage(inspectItem(item))?.format?.model ?? null;
}

/** Lists the messages to which a device channel applies. */
function listAddressedMessages(inspection: Inspection): InspectedMessage[] {
  const manufacturerId = findPrimaryMessage(inspection)?.manufacturerId;
  return inspection.messages.filter(
    (message) => message.deviceChannelCount > 0 && message.manufacturerId === manufacturerId,
  );
}

function getOptionSupport(item: ReviewItem, stored: Inspection, sent: Inspection): OptionSupport {
  if (item.hasFixedBytes) return { deviceChannelCount: 0, toEditBuffer: false, forVolca: false };
  const channelCounts = new Set(listAddressedMessages(sent).map((message) => message.deviceChannelCount));
  return {
    deviceChannelCount: channelCounts.size > 0 ? Math.min(...channelCounts) : 0,
    toEditBuffer:
      typeof item.source?.patchIndex !== 'number' &&
      stored.patches.length === 1 &&
      stored.patches[0].capabilities.canConvertToEditBuffer &&
      stored.messages.some((message) => message.effect.kind === 'stored'),
    forVolca: sent.messages.some((message) => message.isVolcaCompatible),
  };
}

/** Replaces the item's SysEx steps with the edit-buffer form of one patch. */
function selectPatchSteps(item: ReviewItem, stored: Inspection, patchIndex: number): ReviewStep[] {
  const messages = convertToEditBuffer(stored, patchIndex);
  return [
    ...messages.map((bytes): ReviewStep => ({ kind: 'sysex', bytes })),
    ...item.steps.filter((step) => step.kind !== 'sysex'),
  ];
}

function transformMessage(
  message: InspectedMessage,
  { deviceChannel, forVolca }: SendOptions,
  isAddressed: boolean,
): Pick<ContentStep, 'bytes' | 'change'> {
  if (forVolca && message.isVolcaCompatible)
    return { bytes: convertForVolca(message.bytes), change: 'for volca fm' };
  if (deviceChannel === null || !isAddressed || deviceChannel === message.deviceChannel) {
    return { bytes: message.bytes, change: null };
  }
  return {
    bytes: setDeviceChannel(message.bytes, deviceChannel),
    change: `channel ${message.deviceChannel ?? 'all'} → ${deviceChannel}`,
  };
}

/** Returns, for each message, whether it is safe to send it without the messages before it. */
function findDumpStarts({ messages, dumps }: Inspection): boolean[] {
  let followsBankSelection = false;
  return messages.map(({ dumpIndex, type }, messageIndex) => {
    const selectsBank = type?.selectsBank === true;
    followsBankSelection ||= selectsBank;
    return dumps[dumpIndex].startIndex === messageIndex && (selectsBank || !followsBankSelection);
  });
}

function buildProgramChangeStep(step: ProgramChangeReviewStep, itemStepIndex: number): ContentStep {
  const { channel, program } = programChangeSchema.parse(step);
  const description = `Selects program ${program} on channel ${channel}`;
  return {
    kind: step.kind,
    bytes: Uint8Array.of(PROGRAM_CHANGE_STATUS | (channel - 1), program),
    label: `Program Change ${program}`,
    effect: { kind: 'edit-buffer', slotLabels: [], patchNoun: null, description },
    change: null,
    warnings: [],
    formatGap: step.gap,
    pauseAfterMs: null,
    reply: null,
    itemStepIndex,
    startsDump: true,
  };
}

function buildContentSteps(
  steps: readonly ReviewStep[],
  inspection: Inspection,
  options: SendOptions | null,
): ContentStep[] {
  const dumpStarts = findDumpStarts(inspection);
  const addressedMessages = new Set(listAddressedMessages(inspection));
  let messageCount = 0;
  return steps.map((step, itemStepIndex) => {
    if (step.kind === 'program-change') return buildProgramChangeStep(step, itemStepIndex);
    const messageIndex = messageCount++;
    const message = inspection.messages[messageIndex];
    const patchName = message.patchIndexes.length === 1 && inspection.patches[message.patchIndexes[0]].name;
    return {
      kind: step.kind,
      ...(options
        ? transformMessage(message, options, addressedMessages.has(message))
        : { bytes: step.bytes, change: null }),
      label: step.label ?? (patchName ? `${message.label} · ${patchName}` : message.label),
      effect: step.effect ?? message.effect,
      warnings: message.warnings,
      formatGap: step.gap ?? message.gap,
      pauseAfterMs: step.pauseAfterMs ?? null,
      reply: step.reply ? { maxMessageBytes: getMaxReplyMessageLength(step.reply), ...step.reply } : null,
      itemStepIndex,
      startsDump: dumpStarts[messageIndex],
    };
  });
}

/** Applies the options that the item's format supports, and describes each resulting step. */
export function buildItemContent(item: ReviewItem, requested: SendOptions): ItemContent {
  const { name, source = null, skippedStepCount = 0 } = item;
  const stored = inspectItem(item);
  let blocker = item.problem ?? null;
  let warning: string | null = null;
  let { steps } = item;

  const toEditBuffer = requested.toEditBuffer && getOptionSupport(item, stored, stored).toEditBuffer;
  const patchIndex = source?.patchIndex ?? (toEditBuffer ? 0 : null);
  if (patchIndex !== null) {
    const patch = stored.patches.at(patchIndex);
    steps = patch?.capabilities.canConvertToEditBuffer ? selectPatchSteps(item, stored, patchIndex) : [];
    if (steps.length === 0)
      blocker ??= `“${name}” cannot be sent to the edit buffer. Send its whole entry instead.`;
  }
  const sent = steps === item.steps ? stored : inspectSteps(steps);
  if (
    patchIndex !== null &&
    steps.length > 0 &&
    sent.messages.every((message) => message.warnings.length === 0)
  ) {
    const [sourceWarning] = stored.messages[stored.patches[patchIndex].messageIndex].warnings;
    if (sourceWarning) warning = `“${name}” comes from a damaged bank. ${sourceWarning.text}`;
  }

  const optionSupport = getOptionSupport(item, stored, sent);
  const forVolca = requested.forVolca && optionSupport.forVolca;
  let deviceChannel = forVolca ? null : requested.deviceChannel;
  if (deviceChannel !== null && !item.hasFixedBytes && deviceChannel > optionSupport.deviceChannelCount) {
    if (optionSupport.deviceChannelCount > 0)
      blocker ??= `“${name}” has no device channel ${deviceChannel}. Choose another.`;
    else if (blocker === null)
      warning ??= `The device channel of “${name}” cannot be changed, so it is sent as stored.`;
    deviceChannel = null;
  }
  const options = { deviceChannel, toEditBuffer, forVolca };
  return {
    name,
    model: getItemModel(item),
    source,
    options,
    // The two forms have different steps, so the skipped ones would no longer be those already sent.
    optionSupport: { ...optionSupport, toEditBuffer: optionSupport.toEditBuffer && skippedStepCount === 0 },
    storedChannels: [
      ...new Set(listAddressedMessages(sent).flatMap((message) => message.deviceChannel ?? [])),
    ],
    skippedStepCount,
    steps: buildContentSteps(steps, sent, item.hasFixedBytes ? null : options).slice(skippedStepCount),
    blocker,
    warning,
  };
}
