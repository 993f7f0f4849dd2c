import type { IncomingMessage } from '@/src/midi/midiInput';
import type { Gap } from '@/src/sysex/descriptors/descriptor';
import type {
  ExpectedReply,
  RequestParameters,
  RequestPreset,
} from '@/src/sysex/descriptors/instrumentDescriptor';
import type { MessageEffect } from '@/src/sysex/inspection/inspection';
import { buildRequestSteps } from '@/src/sysex/instruments/requests';
import type { PacingSettings } from '../pacing';
import type { ItemSource, ProgramChange, Receipt, SendOptions } from '../types';

export const DEFAULT_REPLY_TIMEOUT_MS = 2000;
/** An instrument that ignores this many consecutive requests is switched off or not set up. */
export const MAX_UNANSWERED_REQUEST_COUNT = 3;

export interface ReplyExpectation extends ExpectedReply {
  /** The silence after which the runner proceeds to the next step. Default: DEFAULT_REPLY_TIMEOUT_MS. */
  timeoutMs?: number;
  /** Default: the format's. A transport that reports only whole messages is silent while one arrives. */
  maxMessageBytes?: number;
  /** True when the reply also reaches the other listeners of MidiInput, such as the Monitor. */
  isShared?: boolean;
}

export interface SysexReviewStep {
  kind: 'sysex';
  bytes: Uint8Array;
  /** Default: the recognised label of bytes. */
  label?: string;
  /** Default: the effect of the recognised message type. */
  effect?: MessageEffect;
  /** Default: the gap of the recognised format. */
  gap?: Gap;
  /** The pause that followed the message in its file. */
  pauseAfterMs?: number | null;
  reply?: ReplyExpectation | null;
}

export interface ProgramChangeReviewStep extends ProgramChange {
  kind: 'program-change';
  gap: Gap;
}

export type ReviewStep = SysexReviewStep | ProgramChangeReviewStep;

/** Consecutive steps for one destination, which Review shows as one group. */
export interface ReviewItem {
  name: string;
  /** The model whose choices are remembered. Default: the model that is recognised in steps. */
  model?: string;
  steps: readonly ReviewStep[];
  /** A port key. Without one, Review proposes the destination last used for the model. */
  destinationId?: string | null;
  /** Initial options. An omitted option takes the remembered choice. */
  options?: Partial<SendOptions>;
  /**
   * True when the steps are final, as requests are: Review transforms nothing and offers no option.
   * options.deviceChannel then only states the channel that the steps address, to be shown and remembered.
   */
  hasFixedBytes?: boolean;
  /** Set for library content, whose receipt offers "Review the rest" and read-back. */
  source?: ItemSource | null;
  /** Count of leading steps, after the transformations, that are left out. */
  skippedStepCount?: number;
  /** Blocks the review with this text, for users. */
  problem?: string;
}

export interface StepReply {
  itemIndex: number;
  /** Index in the item's steps. */
  itemStepIndex: number;
  /** The matching messages in order of arrival, partial ones included. Empty when nothing arrived. */
  messages: readonly IncomingMessage[];
  /** False when the timeout or the end of the transfer came before ExpectedReply.messageCount messages. */
  isComplete: boolean;
  /** True when the transfer ended before the reply was complete or timed out. */
  isInterrupted: boolean;
}

/** Callbacks of one transfer. They observe it and cannot change its plan. */
export interface TransferListener {
  /** Called after Confirm, before the first byte. */
  onStart?(): void;
  /** Called once for each step that awaits a reply and was sent. */
  onReply?(reply: StepReply): void;
  /** Called once for every outcome. Review shows the result after the returned promise settles. */
  onFinish?(receipt: Receipt): Promise<void> | void;
}

/** What Review is asked to show. Nothing is sent until the user confirms it there. */
export interface ReviewRequest extends TransferListener {
  /** Also the title of the receipt. */
  title: string;
  items: readonly ReviewItem[];
  /** For users. Review adds its own, among them the one about a Program Change that discards an unsaved edit. */
  warnings?: readonly string[];
  /** True when an item without a destination blocks the review instead of getting a proposal. */
  requiresChosenDestinations?: boolean;
  /** True for a test, whose destinations and options are not remembered. */
  isDiagnostic?: boolean;
  /** Replaces the pacing profiles of the destinations. */
  pacing?: PacingSettings;
  /** A port key. Default: the sources that findReplySources returns for each destination. */
  replySourceId?: string | null;
  /** The transfer fails once this many consecutive steps to one destination got no reply. Default: no limit. */
  maxUnansweredStepCount?: number;
  /**
   * The route that replaces Review after a completed transfer. After another outcome, Review shows the receipt
   * with a button of this label. Default: Review shows the receipt for every outcome.
   */
  nextScreen?: { href: string; label: string };
}

/** Returns the steps of one request, for an item with hasFixedBytes. */
export function buildPresetSteps(preset: RequestPreset, parameters: RequestParameters): ReviewStep[] {
  const slotSuffix = preset.slots ? ` ${preset.slots.formatSlot(parameters.slotIndex)}` : '';
  return buildRequestSteps(preset, parameters).map((step) =>
    step.kind === 'sysex'
      ? { ...step, gap: preset.gap, label: `Request: ${preset.label}${slotSuffix}` }
      : { ...step, channel: parameters.channel },
  );
}
