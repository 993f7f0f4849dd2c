import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { ASCII_HEX_CODEC } from './asciiHex';
import { DX7_BANK_REQUEST, DX7_BANK_TYPE, DX7_FORMAT, DX7_VOICE_REQUEST, DX7_VOICE_TYPE } from './dx7';
import { BANK_VOICE_COUNT } from './dx7Voice';
import {
  BANK_GAP,
  BLOCK_OVERHEAD,
  defineBulkRequest,
  defineBulkType,
  DX_CHARSET,
  listBlockRanges,
  PARAMETER_GAP,
  YAMAHA_CHECKSUM,
  YAMAHA_FORMAT_DEFAULTS,
} from './frame';

/** Defines a tagged dump that repeats `bh bl tag data cs`; `blockLength` counts the tag and the data. */
function defineBlockType(
  tag: string,
  blockCount: number,
  blockLength: number,
  details: Pick<MessageType, 'label'> & Partial<MessageType>,
): MessageType {
  return defineBulkType(tag, 5 + blockCount * (blockLength + BLOCK_OVERHEAD), {
    effect: 'stored',
    gap: BANK_GAP,
    byteCount: undefined,
    checksum: { algorithm: YAMAHA_CHECKSUM, ranges: listBlockRanges(6, blockCount, blockLength) },
    ...details,
  });
}

function definePerformance(soundType: string, nameOffset: number): PatchKind {
  return { noun: 'performance', soundType, name: { offset: nameOffset, length: 20, charset: DX_CHARSET } };
}

const BANK_SELECT: MessageType = {
  header: 'F0 43 1n 19 4D',
  label: 'Receiving bank selection',
  effect: 'none',
  lengths: [7],
  getSlotIndex: (bytes) => (bytes[5] === 1 ? BANK_VOICE_COUNT : 0),
  gap: PARAMETER_GAP,
};
const ACED = defineBulkType(0x05, 57, { label: 'Additional voice data', effect: 'edit-buffer' });
const AMEM = defineBulkType(0x06, 1128, {
  label: 'Additional data of 32 voices',
  effect: 'stored',
  gap: BANK_GAP,
});
const SCALING = defineBulkType('FKSYE ', 510, { label: 'Fractional scaling', effect: 'edit-buffer' });
const SCALING_BANK = defineBlockType('FKSYC ', 32, 502, { label: 'Fractional scaling of 32 voices' });

const DX7II_PERFORMANCE_BANK = defineBulkType('8973PM', 1650, {
  label: '32-performance bank',
  effect: 'stored',
  gap: BANK_GAP,
  records: [{ kind: definePerformance('dx7ii-performance', 31), length: 51, count: 32 }],
});
const DX7II_SYSTEM = defineBulkType('8973S ', 103, { label: 'System settings', effect: 'settings' });

const HEX_PAYLOAD = { offset: 16, codec: ASCII_HEX_CODEC };
const TX802_PERFORMANCE_BANK = defineBlockType('8952PM', 64, 178, {
  label: '64-performance bank',
  payload: HEX_PAYLOAD,
  records: [
    { kind: definePerformance('tx802-packed-performance', 64), length: 84, count: 64, packetStride: 181 },
  ],
});
const TX802_PERFORMANCE = defineBulkType('8952PE', 250, {
  label: 'Single performance',
  effect: 'edit-buffer',
  // The TX802 leaves the tag out of the byte count.
  byteCount: { offset: 4, overhead: 18, toleratedValue: 242 },
  payload: HEX_PAYLOAD,
  records: [{ kind: definePerformance('tx802-performance', 96), length: 116 }],
});
const TX802_SYSTEM = defineBulkType('8952S ', 281, { label: 'System settings', effect: 'settings' });

const VOICE_REQUESTS = [
  DX7_VOICE_REQUEST,
  defineBulkRequest(0x05, [ACED], { id: 'additional-voice', label: 'Additional data of the current voice' }),
  DX7_BANK_REQUEST,
  defineBulkRequest(0x06, [AMEM], { id: 'additional-bank', label: 'Additional data of 32 voices' }),
];

// Neither instrument has a backup: a bank request returns only the half of memory that is chosen on the panel.
const SETUP_STEPS = [
  'Connect both MIDI IN and MIDI OUT, and choose the device number of the instrument as the channel.',
  'On the instrument, choose which voices it transmits: 1–32 or 33–64.',
  'Before you send a bank to it, switch memory protect off.',
];

export const DX7II_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-dx7ii',
  model: 'DX7II',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: DX7_FORMAT.sources,
  messageTypes: [
    BANK_SELECT,
    ACED,
    AMEM,
    SCALING,
    SCALING_BANK,
    DX7II_PERFORMANCE_BANK,
    DX7II_SYSTEM,
    defineBulkType('MCRYM', 274, { label: 'Stored microtuning', effect: 'stored' }),
    defineBulkType('MCRYE ', 274, { label: 'Microtuning', effect: 'edit-buffer' }),
    defineBlockType('MCRYC ', 63, 266, { label: 'Cartridge microtunings' }),
    { header: 'F0 43 1n 18', label: 'Voice parameter change', effect: 'edit-buffer', gap: PARAMETER_GAP },
    { header: 'F0 43 1n 19', label: 'System parameter change', effect: 'settings', gap: PARAMETER_GAP },
    { header: 'F0 43 2n 05', label: 'Additional voice data request', effect: 'request', lengths: [5] },
    { header: 'F0 43 2n 06', label: 'Additional bank data request', effect: 'request', lengths: [5] },
  ],
  dumpLayouts: [
    {
      // Real files have AMEM both before and after the bank.
      label: '32-voice bank',
      parts: [
        { types: [BANK_SELECT], boundary: 'opens' },
        { types: [SCALING_BANK] },
        { types: [AMEM] },
        { types: [DX7_BANK_TYPE] },
      ],
    },
    {
      label: 'Voice with additional data',
      parts: [{ types: [SCALING] }, { types: [ACED] }, { types: [DX7_VOICE_TYPE], boundary: 'closes' }],
    },
  ],
  instruments: [
    {
      id: 'yamaha-dx7ii',
      name: 'DX7II',
      setupSteps: SETUP_STEPS,
      requests: [
        ...VOICE_REQUESTS,
        defineBulkRequest('8973PM', [DX7II_PERFORMANCE_BANK], {
          id: 'performances',
          label: '32 performances',
          readsBack: DX7II_PERFORMANCE_BANK,
        }),
        defineBulkRequest('8973S ', [DX7II_SYSTEM], { id: 'system', label: 'System settings' }),
      ],
    },
  ],
};

export const TX802_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-tx802',
  model: 'TX802',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: DX7_FORMAT.sources,
  messageTypes: [TX802_PERFORMANCE_BANK, TX802_PERFORMANCE, TX802_SYSTEM],
  instruments: [
    {
      id: 'yamaha-tx802',
      name: 'TX802',
      setupSteps: SETUP_STEPS,
      requests: [
        ...VOICE_REQUESTS,
        defineBulkRequest('8952PE', [TX802_PERFORMANCE], {
          id: 'performance',
          label: 'Current performance',
          readsBack: TX802_PERFORMANCE,
        }),
        defineBulkRequest('8952PM', [TX802_PERFORMANCE_BANK], {
          id: 'performances',
          label: '64 performances',
          readsBack: TX802_PERFORMANCE_BANK,
        }),
        defineBulkRequest('8952S ', [TX802_SYSTEM], { id: 'system', label: 'System settings' }),
      ],
    },
  ],
};
