import type { MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import {
  BANK_VOICE_COUNT,
  DX7_BANK_FORMAT_BYTE,
  DX7_PACKED_VOICE,
  DX7_PARAMETERS,
  DX7_VOICE,
  DX7_VOICE_FORMAT_BYTE,
  PACKED_VOICE_LENGTH,
} from './dx7Voice';
import { BANK_GAP, defineBulkRequest, defineBulkType, PARAMETER_GAP, YAMAHA_FORMAT_DEFAULTS } from './frame';

export const DX7_VOICE_TYPE = defineBulkType(DX7_VOICE_FORMAT_BYTE, 163, {
  label: 'Single voice',
  effect: 'edit-buffer',
  records: [{ kind: DX7_VOICE, length: DX7_PARAMETERS.length }],
  volcaForm: 'voice',
});

export const DX7_BANK_TYPE = defineBulkType(DX7_BANK_FORMAT_BYTE, 4104, {
  label: '32-voice bank',
  effect: 'stored',
  records: [{ kind: DX7_PACKED_VOICE, length: PACKED_VOICE_LENGTH, count: BANK_VOICE_COUNT }],
  gap: BANK_GAP,
  volcaForm: 'bank',
});

const VOICE_PARAMETER_CHANGE = { label: 'Voice parameter change', effect: 'edit-buffer' } as const;

const PARAMETER_CHANGE_TYPES: MessageType[] = [
  { header: 'F0 43 1n 00', ...VOICE_PARAMETER_CHANGE },
  { header: 'F0 43 1n 01', ...VOICE_PARAMETER_CHANGE },
  { header: 'F0 43 1n 08', label: 'Function parameter change', effect: 'settings' },
];

export const DX7_VOICE_REQUEST = defineBulkRequest(DX7_VOICE_FORMAT_BYTE, [DX7_VOICE_TYPE], {
  id: 'voice',
  label: 'Current voice',
  readsBack: DX7_VOICE_TYPE,
});

export const DX7_BANK_REQUEST = defineBulkRequest(DX7_BANK_FORMAT_BYTE, [DX7_BANK_TYPE], {
  id: 'bank',
  label: '32-voice bank',
  readsBack: DX7_BANK_TYPE,
});

export const DX7_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-dx7',
  model: 'DX7',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Yamaha DX7 and TX802 System Exclusive data sheets', 'asb2m10/dexed'],
  messageTypes: [
    DX7_VOICE_TYPE,
    DX7_BANK_TYPE,
    ...PARAMETER_CHANGE_TYPES.map((type) => ({ ...type, lengths: [7], gap: PARAMETER_GAP })),
    { header: 'F0 43 2n 00', label: 'Voice request', effect: 'request', lengths: [5] },
    { header: 'F0 43 2n 09', label: 'Bank request', effect: 'request', lengths: [5] },
  ],
  instruments: [
    {
      id: 'yamaha-dx7',
      name: 'DX7',
      setupSteps: [
        'Press FUNCTION, then press 8 until SYS INFO shows, and set it to AVAIL.',
        'Before you send a bank to the DX7, switch MEMORY PROTECT INTERNAL off.',
      ],
      panelSteps: [
        'The original DX7 answers no request. Connect its MIDI OUT and listen to that source in the Monitor.',
        'Press FUNCTION, then press 8 until MIDI TRANSMIT ? shows.',
        'Press YES. The DX7 sends its 32 internal voices.',
      ],
    },
    {
      id: 'yamaha-tx7',
      name: 'TX7',
      setupSteps: [
        'Connect both MIDI IN and MIDI OUT, and choose the receive channel of the TX7 here.',
        'Before you send a bank to the TX7, switch memory protect off.',
      ],
      requests: [DX7_VOICE_REQUEST, DX7_BANK_REQUEST],
      backup: [DX7_BANK_REQUEST],
    },
  ],
};

export const TX7_PERFORMANCE_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-tx7-performance',
  model: 'TX7',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: DX7_FORMAT.sources,
  messageTypes: [defineBulkType(0x02, 4104, { label: 'Performance bank', effect: 'stored', gap: BANK_GAP })],
  instruments: [],
};
