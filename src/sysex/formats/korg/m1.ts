import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { createBankedFormatter, padNumber } from '@/src/sysex/formats/slotLabels';
import { KORG_DEVICE, KORG_SETUP_STEPS } from './korgCommon';

const M1_HEADER = 'F0 42 3g 19';
const KORG_03RW_HEADER = 'F0 42 3g 30';
const M1_CONTEXT = { gap: createSuggestedGap(200), device: KORG_DEVICE };
const KORG_03RW_CONTEXT = { gap: createSuggestedGap(400), device: KORG_DEVICE };
/** A name can hold NUL in the middle, so it does not end there. */
const NAME = createAsciiName(0, 10);
const formatM1Slot = createBankedFormatter(
  100,
  (bank, number) => (bank === 0 ? 'I' : 'C') + padNumber(number, 2),
);

function createBankType(header: string, kind: PatchKind, recordLength: number): MessageType {
  return {
    header,
    label: `100-${kind.noun} bank`,
    effect: 'stored',
    lengths: [SEVEN_IN_EIGHT_CODEC.getEncodedLength(100 * recordLength) + 7],
    payload: { offset: 6, codec: SEVEN_IN_EIGHT_CODEC },
    records: [{ kind, length: recordLength, count: 100 }],
  };
}

/** Bit 0 of the bank byte selects the card. */
function getM1SlotIndex(bytes: Uint8Array): number {
  return (bytes[5] & 1) * 100;
}

const M1_PROGRAM: PatchKind = {
  noun: 'program',
  name: NAME,
  formatSlot: formatM1Slot,
  buildEditBuffer: ({ data }) => [
    buildMessage(M1_CURRENT_PROGRAM.header, encodePayload(SEVEN_IN_EIGHT_CODEC, data)),
  ],
};

const M1_COMBINATION: PatchKind = { noun: 'combination', name: NAME, formatSlot: formatM1Slot };

const M1_CURRENT_PROGRAM: MessageType = {
  header: `${M1_HEADER} 40`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [170],
  payload: { offset: 5, codec: SEVEN_IN_EIGHT_CODEC },
  records: [{ kind: M1_PROGRAM, length: 143 }],
};

const M1_PROGRAM_BANK: MessageType = {
  ...createBankType(`${M1_HEADER} 4C`, M1_PROGRAM, 143),
  getSlotIndex: getM1SlotIndex,
};

const M1_BANK_REQUEST = createSimpleRequest(M1_CONTEXT, {
  id: 'bank',
  label: 'Internal programs',
  header: `${M1_HEADER} 1C`,
  getSuffix: () => [0x00],
  reply: M1_PROGRAM_BANK,
});

const M1_REQUESTS = [
  createSimpleRequest(M1_CONTEXT, {
    id: 'current',
    label: 'Current program',
    header: `${M1_HEADER} 10`,
    reply: M1_CURRENT_PROGRAM,
  }),
  M1_BANK_REQUEST,
];

const M1_FORMAT: SysexFormat = {
  id: 'korg-m1',
  manufacturer: 'Korg',
  model: 'M1',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['M1 MIDI implementation, through christofmuc/KnobKraft-orm'],
  ...M1_CONTEXT,
  formatByteOffset: 4,
  messageTypes: [
    M1_CURRENT_PROGRAM,
    M1_PROGRAM_BANK,
    { ...createBankType(`${M1_HEADER} 4D`, M1_COMBINATION, 124), getSlotIndex: getM1SlotIndex },
    { header: `${M1_HEADER} 51`, label: 'Global settings', effect: 'stored', lengths: [991] },
    {
      header: `${M1_HEADER} 50`,
      label: 'All programs, combinations, sequences and settings',
      effect: 'stored',
    },
    { header: `${M1_HEADER} 11`, label: 'Write command', effect: 'stored', lengths: [8] },
    { header: `${M1_HEADER} 48`, label: 'Sequences', effect: 'stored' },
    ...listRequestTypes(M1_REQUESTS),
    createFallbackType(M1_HEADER),
  ],
  instruments: [
    {
      id: 'korg-m1',
      name: 'M1',
      setupSteps: KORG_SETUP_STEPS,
      requests: M1_REQUESTS,
      backup: [M1_BANK_REQUEST],
      backupOmits: 'combinations, drum kits and sequences',
    },
  ],
};

const KORG_03RW_PROGRAM: PatchKind = {
  noun: 'program',
  name: NAME,
  formatSlot: (slotIndex) => `A${padNumber(slotIndex, 2)}`,
};
const KORG_03RW_BANK = createBankType(`${KORG_03RW_HEADER} 4C`, KORG_03RW_PROGRAM, 172);

const KORG_03RW_REQUEST = createSimpleRequest(KORG_03RW_CONTEXT, {
  id: 'bank',
  label: '100-program bank',
  header: `${KORG_03RW_HEADER} 1C 00`,
  reply: KORG_03RW_BANK,
});

const KORG_03RW_FORMAT: SysexFormat = {
  id: 'korg-03rw',
  manufacturer: 'Korg',
  model: '03R/W',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm'],
  ...KORG_03RW_CONTEXT,
  formatByteOffset: 4,
  messageTypes: [KORG_03RW_BANK, KORG_03RW_REQUEST.messageType, createFallbackType(KORG_03RW_HEADER)],
  instruments: [
    {
      id: 'korg-03rw',
      name: '03R/W',
      setupSteps: KORG_SETUP_STEPS,
      requests: [KORG_03RW_REQUEST],
      backup: [KORG_03RW_REQUEST],
      backupOmits: 'combinations and drum kits',
    },
  ],
};

export const M1_FORMATS: readonly SysexFormat[] = [M1_FORMAT, KORG_03RW_FORMAT];
