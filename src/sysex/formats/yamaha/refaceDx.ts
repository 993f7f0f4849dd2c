import type { FieldInfo, Gap, MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import {
  MIDI_CHANNEL_FIELD,
  type RequestPreset,
  type RequestStep,
} from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';
import { buildRequestBytes, replaceAddress, YAMAHA_CHECKSUM, YAMAHA_FORMAT_DEFAULTS } from './frame';
import { REFACE_DX_FIELDS } from './refaceDxFields';

const ADDRESS_OFFSET = 8;
const HEADER_ADDRESS = 0x0e;
const FOOTER_ADDRESS = 0x0f;
const EDIT_BUFFER_TARGET = [0x0f, 0x00];
const COMMON_LENGTH = 38;
const OPERATOR_LENGTH = 28;
const BLOCK_GAP: Gap = { ms: 20, source: 'suggested' };
const SLOT_GAP: Gap = { ms: 350, source: 'suggested' };

/** The frame of every instrument with group number 7F 1C. The checksum covers model ID, address and data. */
export const GROUP_7F1C_FRAME = {
  byteCount: { offset: 5, overhead: 9 },
  checksum: { algorithm: YAMAHA_CHECKSUM, ranges: 7 },
};

function defineBlock(
  address: string,
  dataLength: number,
  label: string,
  details?: Partial<MessageType>,
): MessageType {
  return {
    ...GROUP_7F1C_FRAME,
    header: `F0 43 0n 7F 1C xx xx 05 ${address}`,
    label,
    effect: 'edit-buffer',
    lengths: [13 + dataLength],
    payload: { offset: 11 },
    ...details,
  };
}

const STORED_TARGET: Partial<MessageType> = {
  effect: 'stored',
  getSlotIndex: (bytes) => bytes[10],
  notes: ['The slot address is community-documented.'],
};
const HEADER = defineBlock('0E 0F 00', 0, 'Voice header');
const FOOTER = defineBlock('0F 0F 00', 0, 'Voice footer');
const STORED_HEADER = defineBlock('0E 00 nn', 0, 'Voice header', STORED_TARGET);
const STORED_FOOTER = defineBlock('0F 00 nn', 0, 'Voice footer', { ...STORED_TARGET, gap: SLOT_GAP });
const COMMON = defineBlock('30 00 00', COMMON_LENGTH, 'Common block');
const OPERATORS = [0, 1, 2, 3].map((index) =>
  defineBlock(`31 0${index} 00`, OPERATOR_LENGTH, `Operator ${index + 1}`),
);
const SYSTEM = defineBlock('00 00 00', 32, 'System settings', { effect: 'settings' });

/** Points the header and footer of a voice at `target`, the last two address bytes. */
function retargetVoice(messages: readonly Uint8Array[], target: readonly number[]): Uint8Array[] {
  return messages.map((bytes) => {
    const isBoundary = bytes[ADDRESS_OFFSET] === HEADER_ADDRESS || bytes[ADDRESS_OFFSET] === FOOTER_ADDRESS;
    return isBoundary ? replaceAddress(bytes, ADDRESS_OFFSET + 1, target) : bytes;
  });
}

const VOICE: PatchKind = {
  noun: 'voice',
  name: { offset: 0, length: 10, charset: ASCII_CHARSET },
  getSoundBytes: (data) =>
    data.filter((_, dataOffset) => dataOffset >= 10 && REFACE_DX_FIELDS[dataOffset] !== null),
  buildEditBuffer: ({ messages }) => retargetVoice(messages, EDIT_BUFFER_TARGET),
  getField: (dataOffset): FieldInfo => REFACE_DX_FIELDS[dataOffset] ?? { name: 'Reserved' },
};

function createAddressRequest(
  channel: number,
  address: readonly number[],
  reply: readonly MessageType[],
): RequestStep {
  const headers = reply.map((type) => type.header);
  return createRequestStep(
    buildRequestBytes(channel, [0x7f, 0x1c, 0x05, ...address]),
    headers,
    headers.length,
  );
}

function createVoiceRequest(channel: number): RequestStep {
  return createAddressRequest(
    channel,
    [HEADER_ADDRESS, ...EDIT_BUFFER_TARGET],
    [HEADER, COMMON, ...OPERATORS, FOOTER],
  );
}

const REQUEST_DEFAULTS = { channel: MIDI_CHANNEL_FIELD, gap: BLOCK_GAP };

const STORED_VOICE_REQUEST: RequestPreset = {
  ...REQUEST_DEFAULTS,
  id: 'stored-voice',
  label: 'Stored voice',
  slots: { label: 'Voice', count: 32, formatSlot: (slotIndex) => String(slotIndex + 1) },
  buildSteps: ({ channel, slotIndex }) => [
    { kind: 'program-change', program: slotIndex, gap: SLOT_GAP },
    createVoiceRequest(channel),
  ],
  readsBack: STORED_HEADER,
  buildStoredForm: (reply, slotIndex) => retargetVoice(reply, [0x00, slotIndex]),
};

export const REFACE_DX_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-reface-dx',
  model: 'reface DX',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Yamaha reface Data List', 'privatepublic-de/reface-dx-editor', 'christofmuc/KnobKraft-orm'],
  gap: BLOCK_GAP,
  formatByteOffset: 7,
  messageTypes: [
    HEADER,
    STORED_HEADER,
    COMMON,
    ...OPERATORS,
    FOOTER,
    STORED_FOOTER,
    SYSTEM,
    {
      header: 'F0 43 1n 7F 1C 05',
      label: 'Parameter change',
      effect: (bytes) => (bytes[6] === 0x00 ? 'settings' : 'edit-buffer'),
      formatByteOffset: 5,
    },
    {
      header: 'F0 43 2n 7F 1C 05',
      label: 'Dump request',
      effect: 'request',
      lengths: [10],
      formatByteOffset: 5,
    },
  ],
  dumpLayouts: [
    {
      label: 'Voice',
      patch: VOICE,
      hasSharedTarget: true,
      parts: [
        { types: [HEADER, STORED_HEADER], requiredAs: 'header', boundary: 'opens' },
        { types: [COMMON], requiredAs: 'common block', dataLength: COMMON_LENGTH },
        ...OPERATORS.map((type, index) => ({
          types: [type],
          requiredAs: `operator ${index + 1}`,
          dataLength: OPERATOR_LENGTH,
        })),
        { types: [FOOTER, STORED_FOOTER], requiredAs: 'footer', boundary: 'closes' },
      ],
    },
  ],
  instruments: [
    {
      id: 'yamaha-reface-dx',
      name: 'reface DX',
      setupSteps: [
        'Connect the reface DX by USB, or by both MIDI IN and MIDI OUT.',
        'Choose its receive channel here: stored voices are selected by Program Change.',
        'Store any voice that you are editing before you request a stored one.',
      ],
      requests: [
        {
          ...REQUEST_DEFAULTS,
          id: 'voice',
          label: 'Current voice',
          buildSteps: ({ channel }) => [createVoiceRequest(channel)],
          readsBack: HEADER,
        },
        STORED_VOICE_REQUEST,
        {
          ...REQUEST_DEFAULTS,
          id: 'system',
          label: 'System settings',
          buildSteps: ({ channel }) => [createAddressRequest(channel, [0x00, 0x00, 0x00], [SYSTEM])],
        },
      ],
      backup: [STORED_VOICE_REQUEST],
    },
  ],
};
