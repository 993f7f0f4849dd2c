import type { DeviceField, Gap, MessageType } from '@/src/sysex/descriptors/descriptor';
import {
  MIDI_CHANNEL_FIELD,
  type ChannelField,
  type RequestPreset,
  type SlotField,
} from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { buildMessage, extendHeader } from './messageBuilders';

/** For instruments that count their device IDs from 0, whereas a channel field counts from 1. */
export const DEVICE_NUMBER_FIELD: ChannelField = { label: 'Device number', count: 16, defaultChannel: 1 };
export const DEVICE_NUMBER_STEP =
  'Look up the device ID in the instrument’s global settings. ID 0, the factory setting, is device number 1 here.';

/** What the requests of one format share. */
export interface RequestContext {
  gap: Gap;
  device?: DeviceField;
  /** Default: the MIDI channel, when there is a device field. */
  channel?: ChannelField;
}

export interface SimpleRequestDefinition {
  id: string;
  label: string;
  /** The pattern of the request, up to its slot address. */
  header: string;
  slots?: SlotField;
  /** Returns the slot address that follows the header. Default: the slot index, when there are slots. */
  getAddress?(slotIndex: number): readonly number[];
  /** Returns the bytes between the address and F7. */
  getSuffix?(address: readonly number[]): readonly number[];
  reply: MessageType;
  /** Default: the header of `reply` followed by the address, so that another slot's dump is not the reply. */
  getReplyHeaders?(address: readonly number[]): readonly string[];
  replyMessageCount?: number;
}

/** A preset of one SysEx message, with the type that recognises this message. */
export interface SimpleRequest extends RequestPreset {
  messageType: MessageType;
}

export function createSimpleRequest(
  context: RequestContext,
  definition: SimpleRequestDefinition,
): SimpleRequest {
  const { gap, device } = context;
  const { id, label, header, slots, reply } = definition;
  const getAddress = definition.getAddress ?? ((slotIndex: number): number[] => (slots ? [slotIndex] : []));
  const buildRequest = (address: readonly number[]): Uint8Array =>
    buildMessage(header, address, definition.getSuffix?.(address) ?? []);
  return {
    id,
    label,
    gap,
    slots,
    channel: device && (context.channel ?? MIDI_CHANNEL_FIELD),
    readsBack: reply.payload ? reply : undefined,
    // A dump with a further message, such as a write command, has another target than this reply.
    canReadBack: (dumpMessages) => dumpMessages.length <= (definition.replyMessageCount ?? 1),
    buildSteps({ channel, slotIndex }) {
      const address = getAddress(slotIndex);
      const bytes = buildRequest(address);
      if (device) bytes[device.offset] |= channel - 1;
      const replyHeaders = definition.getReplyHeaders?.(address) ?? extendHeader(reply.header, address);
      return [createRequestStep(bytes, replyHeaders, definition.replyMessageCount)];
    },
    messageType: {
      header,
      label: `${label} request`,
      effect: 'request',
      lengths: () => [buildRequest(getAddress(0)).length],
    },
  };
}

export function listRequestTypes(requests: readonly SimpleRequest[]): MessageType[] {
  return requests.map((request) => request.messageType);
}
