import { SUM_CHECKSUM } from '@/src/sysex/codecs/sumChecksum';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { replaceHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  DEVICE_NUMBER_FIELD,
  listRequestTypes,
} from '@/src/sysex/formats/simpleRequests';
import { createLetterBankFormatter, formatLetter, splitSlotIndex } from '@/src/sysex/formats/slotLabels';

// After the header: <command> <bank> <program>. Bank 00 is the edit buffer and bank 01 is bank A.

const HEADER = 'F0 00 20 33 01 dd';
const DEVICE = { offset: 5, mask: 0x7f };
const CONTEXT = { gap: DEFAULT_GAP, device: DEVICE, channel: { ...DEVICE_NUMBER_FIELD, label: 'Device ID' } };
const PAGE_LENGTH = 256;
const REQUESTED_BANK_COUNT = 4;
const formatSlot = createLetterBankFormatter(0);

/** A TI single continues after the first checksum, and its second checksum covers the first. */
const CONTENT = {
  checksum: { algorithm: SUM_CHECKSUM, ranges: [265, 522].map((end) => ({ start: 5, end })) },
  payload: { offset: 9 },
};

const SINGLE: PatchKind = {
  noun: 'single',
  name: createAsciiName(240, 10),
  formatSlot,
  // The first checksum lies inside a TI single's data and depends on the slot and the name.
  getSoundBytes: (data) =>
    data
      .slice()
      .fill(0, 240, 250)
      .fill(0, PAGE_LENGTH, PAGE_LENGTH + 1),
  buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 9, CURRENT_SINGLE.header)],
};

function getSlotIndex(bytes: Uint8Array): number | null {
  return bytes[7] > 0 ? (bytes[7] - 1) * 128 + bytes[8] : null;
}

const STORED_SINGLE: MessageType = {
  ...CONTENT,
  header: `${HEADER} 10`,
  label: (bytes) => (bytes[7] === 0 ? 'Current single of a part' : 'Stored single'),
  effect: (bytes) => (bytes[7] === 0 ? 'edit-buffer' : 'stored'),
  lengths: [267, 524],
  records: (bytes) => [{ kind: SINGLE, length: bytes.length > 267 ? 2 * PAGE_LENGTH + 1 : PAGE_LENGTH }],
  getSlotIndex,
  notes: (bytes) =>
    bytes.length > 267 ? ['The second half of a Virus TI single is documented only by the community.'] : [],
};

const CURRENT_SINGLE: MessageType = {
  ...STORED_SINGLE,
  header: `${HEADER} 10 00 40`,
  label: 'Current single',
  effect: 'edit-buffer',
};

const MULTI: MessageType = {
  ...STORED_SINGLE,
  header: `${HEADER} 11`,
  label: 'Multi',
  lengths: [267],
  records: [
    {
      kind: { noun: 'multi', name: createAsciiName(4, 10), formatSlot: (slotIndex) => `M${slotIndex}` },
      length: PAGE_LENGTH,
    },
  ],
};

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current single',
    header: `${HEADER} 30 00 40`,
    reply: CURRENT_SINGLE,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'single',
    label: 'Stored single',
    header: `${HEADER} 30`,
    slots: { label: 'Single', count: REQUESTED_BANK_COUNT * 128, formatSlot },
    getAddress: (slotIndex) => splitSlotIndex(slotIndex + 128, 128),
    reply: STORED_SINGLE,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'bank',
    label: 'Bank of 128 singles',
    header: `${HEADER} 32`,
    slots: { label: 'Bank', count: REQUESTED_BANK_COUNT, formatSlot: formatLetter, patchesPerSlot: 128 },
    getAddress: (bank) => [bank + 1],
    reply: STORED_SINGLE,
    replyMessageCount: 128,
  }),
];

export const VIRUS_FORMAT: SysexFormat = {
  id: 'access-virus',
  manufacturer: 'Access',
  model: 'Virus',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: [
    'Virus SysEx implementation, through christofmuc/KnobKraft-orm',
    'redconfetti/access-virus-ti-sysex',
  ],
  gap: DEFAULT_GAP,
  device: DEVICE,
  formatByteOffset: 6,
  messageTypes: [
    STORED_SINGLE,
    CURRENT_SINGLE,
    MULTI,
    ...listRequestTypes(REQUESTS),
    createFallbackType(HEADER),
  ],
  patchKinds: [SINGLE],
  instruments: [
    {
      id: 'access-virus',
      name: 'Virus A, B, C and TI',
      setupSteps: ['Look up the MIDI device ID in the instrument’s settings. With Omni, it answers to any.'],
      requests: REQUESTS,
    },
  ],
};
