import type { Gap } from '@/src/sysex/descriptors/descriptor';
import type {
  InspectedMessage,
  Inspection,
  MessageEffect,
  MessageWarning,
} from '@/src/sysex/inspection/inspection';
import { inspectInSteps } from '@/src/sysex/inspection/inspectMessages';
import { getMaxReplyMessageLength } from '@/src/sysex/instruments/requests';
import { convertToEditBuffer } from '@/src/sysex/patches/patchOperations';
import { mapInSteps, runSteps, type Steps } from '@/src/sysex/steps';
import { setDeviceChannel } from '@/src/sysex/transformations/deviceChannel';
import { convertForVolca } from '@/src/sysex/transformations/volca';
import { describeAddressing } from '../requests/addressing';
import { programChangeSchema, type ItemSource, type SendOptions } from '../types';
import { listPatchWrites, type PatchWrite } from './overwrites';
import type { ProgramChangeReviewStep, ReplyExpectation, ReviewItem, ReviewStep } from './reviewRequest';

export const PROGRAM_CHANGE_STATUS = 0xc0;
export const NO_TRANSFORMATIONS: SendOptions = { deviceChannel: null, toEditBuffer: false, forVolca: false };

/** A step with its final bytes. Nothing in it depends on the destination's pacing. */
export interface ContentStep {
  kind: ReviewStep['kind'];
  bytes: Uint8Array;
  label: string;
  effect: MessageEffect;
  patchWrites: readonly PatchWrite[];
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

function inspectSysexSteps(steps: readonly ReviewStep[]): Steps<Inspection> {
  return inspectInSteps(steps.flatMap((step) => (step.kind === 'sysex' ? [step.bytes] : [])));
}

/** The result is cached, so a later call for the same item does not yield. */
export function* inspectItem(item: ReviewItem): Steps<Inspection> {
  const inspection = inspectionsByItem.get(item) ?? (yield* inspectSysexSteps(item.steps));
  inspectionsByItem.set(item, inspection);
  return inspection;
}

export function getItemModel(item: ReviewItem): string | null {
  return item.model ?? describeAddressing(runSteps(inspectItem(item))).model;
}

function getOptionSupport(item: ReviewItem, stored: Inspection, sent: Inspection): OptionSupport {
  if (item.hasFixedBytes) return { deviceChannelCount: 0, toEditBuffer: false, forVolca: false };
  return {
    deviceChannelCount: describeAddressing(sent).channelCount,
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
): Pick<ContentStep, 'bytes' | 'change'> & { sentChannel: number | null } {
  if (forVolca && message.isVolcaCompatible)
    return { bytes: convertForVolca(message.bytes), change: 'for volca fm', sentChannel: 1 };
  if (deviceChannel === null || !isAddressed || deviceChannel === message.deviceChannel) {
    return { bytes: message.bytes, change: null, sentChannel: message.deviceChannel };
  }
  return {
    bytes: setDeviceChannel(message.bytes, deviceChannel),
    change: `channel ${message.deviceChannel ?? 'all'} → ${deviceChannel}`,
    sentChannel: deviceChannel,
  };
}

function buildProgramChangeStep(step: ProgramChangeReviewStep, itemStepIndex: number): ContentStep {
  const { channel, program } = programChangeSchema.parse(step);
  const description = `Selects program ${program} on channel ${channel}`;
  return {
    kind: step.kind,
    bytes: Uint8Array.of(PROGRAM_CHANGE_STATUS | (channel - 1), program),
    label: `Program Change ${program}`,
    effect: { kind: 'edit-buffer', slotLabels: [], patchNoun: null, description },
    patchWrites: [],
    change: null,
    warnings: [],
    formatGap: step.gap,
    pauseAfterMs: null,
    reply: null,
    itemStepIndex,
    startsDump: true,
  };
}

function* buildContentSteps(
  steps: readonly ReviewStep[],
  inspection: Inspection,
  options: SendOptions,
): Steps<ContentStep[]> {
  const addressedMessages = new Set(describeAddressing(inspection).messages);
  let messageCount = 0;
  let bankSelection: InspectedMessage | null = null;
  return yield* mapInSteps(steps, (step, itemStepIndex) => {
    if (step.kind === 'program-change') return buildProgramChangeStep(step, itemStepIndex);
    const messageIndex = messageCount++;
    const message = inspection.messages[messageIndex];
    const patchName = message.patchIndexes.length === 1 && inspection.patches[message.patchIndexes[0]].name;
    const { bytes, change, sentChannel } = transformMessage(message, options, addressedMessages.has(message));
    if (message.type?.selectsBank) bankSelection = message;
    const needsBankSelection = bankSelection !== null && bankSelection !== message;
    return {
      kind: step.kind,
      bytes,
      change,
      label: step.label ?? (patchName ? `${message.label} · ${patchName}` : message.label),
      effect: step.effect ?? message.effect,
      patchWrites: listPatchWrites(inspection, messageIndex, sentChannel, bankSelection),
      warnings: message.warnings,
      formatGap: step.gap ?? message.gap,
      pauseAfterMs: step.pauseAfterMs ?? null,
      reply: step.reply ? { maxMessageBytes: getMaxReplyMessageLength(step.reply), ...step.reply } : null,
      itemStepIndex,
      startsDump: inspection.dumps[message.dumpIndex].startIndex === messageIndex && !needsBankSelection,
    };
  });
}

/** Like buildItemContent, for a caller that pauses between steps. */
export function* buildItemContentInSteps(item: ReviewItem, requested: SendOptions): Steps<ItemContent> {
  const { name, source = null, skippedStepCount = 0 } = item;
  const stored = yield* inspectItem(item);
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
  const sent = steps === item.steps ? stored : runSteps(inspectSysexSteps(steps));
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
  const contentSteps = yield* buildContentSteps(
    steps,
    sent,
    item.hasFixedBytes ? NO_TRANSFORMATIONS : options,
  );
  return {
    name,
    model: getItemModel(item),
    source,
    options,
    // The two forms have different steps, so the skipped ones would no longer be those already sent.
    optionSupport: { ...optionSupport, toEditBuffer: optionSupport.toEditBuffer && skippedStepCount === 0 },
    storedChannels: describeAddressing(sent).storedChannels,
    skippedStepCount,
    steps: contentSteps.slice(skippedStepCount),
    blocker,
    warning,
  };
}

/** Applies the options that the item's format supports, and describes each resulting step. */
export function buildItemContent(item: ReviewItem, requested: SendOptions): ItemContent {
  return runSteps(buildItemContentInSteps(item, requested));
}
