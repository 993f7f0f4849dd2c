import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import {
  createFallbackType,
  createSuggestedGap,
  NUL_TERMINATED_CHARSET,
} from '@/src/sysex/formats/commonFields';
import { extendHeader, replaceHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  DEVICE_NUMBER_FIELD,
  listRequestTypes,
} from '@/src/sysex/formats/simpleRequests';
import { createLetterBankFormatter, formatLetter, splitSlotIndex } from '@/src/sysex/formats/slotLabels';

const HEADER = 'F0 00 20 32 20 dd';
const GAP = createSuggestedGap(50);
const DEVICE = { offset: 5, mask: 0x7f };
const CONTEXT = { gap: GAP, device: DEVICE, channel: { ...DEVICE_NUMBER_FIELD, label: 'Device ID' } };
const NAME_OFFSET = 223;
const TRANSPOSE_OFFSET = 241;
const formatSlot = createLetterBankFormatter(1);

const PROGRAM: PatchKind = {
  noun: 'program',
  name: { offset: NAME_OFFSET, length: 16, charset: { ...NUL_TERMINATED_CHARSET, paddingCode: 0x20 } },
  formatSlot,
  // The name is followed by its terminator and the category, which do not affect the sound.
  getSoundBytes: (data) => data.slice().fill(0, NAME_OFFSET, TRANSPOSE_OFFSET),
  buildEditBuffer: ({ messages: [bytes] }) => [
    replaceHeader(bytes, 10, extendHeader(CURRENT_PROGRAM.header, [bytes[7]])),
  ],
};

/** Protocol version 7 appends three reserved bytes to these 242. */
const RECORDS = [{ kind: PROGRAM, length: 242 }];

/** For version 6 the manual prints 278 packed bytes, between the short form (277) and the padded one (280). */
function listLengths(bytes: Uint8Array, payloadOffset: number): number[] {
  const payloadLengths = bytes[7] === 6 ? [280, 279, 278, 277] : [280];
  return payloadLengths.map((payloadLength) => payloadOffset + payloadLength + 1);
}

function listNotes(bytes: Uint8Array): string[] {
  return bytes[7] === 7
    ? ['The length of this newer program version is documented only by the community.']
    : [];
}

const STORED_PROGRAM: MessageType = {
  header: `${HEADER} 02 vv`,
  label: 'Stored program',
  effect: 'stored',
  lengths: (bytes) => listLengths(bytes, 10),
  payload: { offset: 10, codec: SEVEN_IN_EIGHT_CODEC },
  records: RECORDS,
  notes: listNotes,
  getSlotIndex: (bytes) => bytes[8] * 128 + bytes[9],
};

const CURRENT_PROGRAM: MessageType = {
  header: `${HEADER} 04`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: (bytes) => listLengths(bytes, 8),
  payload: { offset: 8, codec: SEVEN_IN_EIGHT_CODEC },
  records: RECORDS,
  notes: listNotes,
};

const GLOBAL_SETTINGS: MessageType = {
  header: `${HEADER} 06`,
  label: 'Global settings',
  effect: 'stored',
  lengths: (bytes) => (bytes[7] === 6 ? [65] : []),
};

const BANK_NAMES: MessageType = {
  header: `${HEADER} 0B vv`,
  label: 'Names of a bank',
  effect: 'none',
  lengths: (bytes) => (bytes[7] === 6 ? [2354] : []),
};

const BANK_FIELD = { label: 'Bank', count: 8, formatSlot: formatLetter };

const PROGRAM_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'program',
  label: 'Stored program',
  header: `${HEADER} 01`,
  slots: { label: 'Program', count: 1024, formatSlot },
  getAddress: (slotIndex) => splitSlotIndex(slotIndex, 128),
  reply: STORED_PROGRAM,
});

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current program',
    header: `${HEADER} 03`,
    reply: CURRENT_PROGRAM,
  }),
  PROGRAM_REQUEST,
  createSimpleRequest(CONTEXT, {
    id: 'bank',
    label: 'Bank of 128 programs',
    header: `${HEADER} 09`,
    slots: { ...BANK_FIELD, patchesPerSlot: 128 },
    getSuffix: () => [0x00, 0x7f],
    reply: STORED_PROGRAM,
    replyMessageCount: 128,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'names',
    label: 'Names of a bank',
    header: `${HEADER} 0A`,
    slots: BANK_FIELD,
    reply: BANK_NAMES,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'globals',
    label: 'Global settings',
    header: `${HEADER} 05`,
    reply: GLOBAL_SETTINGS,
  }),
];

export const DEEPMIND_FORMAT: SysexFormat = {
  id: 'behringer-deepmind',
  manufacturer: 'Behringer',
  model: 'DeepMind 12',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['DeepMind 12 user manual, through MysteriousWolf/deepmind-midi', 'christofmuc/KnobKraft-orm'],
  gap: GAP,
  device: DEVICE,
  formatByteOffset: 6,
  messageTypes: [
    STORED_PROGRAM,
    CURRENT_PROGRAM,
    GLOBAL_SETTINGS,
    BANK_NAMES,
    ...listRequestTypes(REQUESTS),
    createFallbackType(HEADER),
  ],
  instruments: [
    {
      id: 'behringer-deepmind',
      name: 'DeepMind 12, 12D and 6',
      setupSteps: [
        'Look up the device ID in the instrument’s global settings. It can differ from the MIDI channel.',
        'If you are unsure, send the identity request: the reply carries the device ID.',
      ],
      requests: REQUESTS,
      backup: [PROGRAM_REQUEST],
    },
  ],
};
