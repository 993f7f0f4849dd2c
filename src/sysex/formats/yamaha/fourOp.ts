import type { MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { InstrumentDefinition } from '@/src/sysex/descriptors/instrumentDescriptor';
import { BANK_VOICE_COUNT, PACKED_VOICE_LENGTH } from './dx7Voice';
import {
  ACED2_TAG,
  ACED_LENGTH,
  ACED_TAG,
  AFTERTOUCH_LENGTH,
  FOUR_OP_BANK_FORMAT_BYTE,
  FOUR_OP_PACKED_VOICE,
  FOUR_OP_VOICE,
  FOUR_OP_VOICE_FORMAT_BYTE,
  VCED_LENGTH,
} from './fourOpVoice';
import { BANK_GAP, defineBulkRequest, defineBulkType, PARAMETER_GAP, YAMAHA_FORMAT_DEFAULTS } from './frame';
import { PERFORMANCE_BANK_REQUEST, TX81Z_PERFORMANCE_REQUESTS } from './tx81zPerformance';

const VCED = defineBulkType(FOUR_OP_VOICE_FORMAT_BYTE, 101, { label: 'Single voice', effect: 'edit-buffer' });
const ACED = defineBulkType(ACED_TAG, 41, { label: 'Additional voice data', effect: 'edit-buffer' });

const VMEM = defineBulkType(FOUR_OP_BANK_FORMAT_BYTE, 4104, {
  label: '32-voice bank',
  effect: 'stored',
  byteCount: { offset: 4, overhead: 8, toleratedValue: 2048 },
  records: [{ kind: FOUR_OP_PACKED_VOICE, length: PACKED_VOICE_LENGTH, count: BANK_VOICE_COUNT }],
  notes: ['For the TX81Z, DX11, DX21, DX27 and DX100. A DX27 or DX100 stores only voices 1–24.'],
  gap: BANK_GAP,
});

function defineExtension(tag: string, length: number, label: string): MessageType {
  return defineBulkType(tag, length, { label, effect: 'edit-buffer', recognition: 'community' });
}

const ACED2 = defineExtension(ACED2_TAG, 28, 'Additional voice data (DX11)');
const ACED3 = defineExtension('8073AE', 38, 'Additional voice data (V50)');
const EFEDS = defineExtension('8036EF', 21, 'Voice effect data (YS100, YS200, TQ5)');

const VOICE_REQUEST = { id: 'voice', label: 'Current voice' };
const BANK_REQUEST = defineBulkRequest(FOUR_OP_BANK_FORMAT_BYTE, [VMEM], {
  id: 'bank',
  label: '32-voice bank',
  readsBack: VMEM,
});

function listSetupSteps(exclusiveSetting: string): string[] {
  return [
    'Connect both MIDI IN and MIDI OUT, and choose the receive channel of the instrument here.',
    `In its MIDI settings, switch ${exclusiveSetting} on.`,
    'Before you send a bank to it, switch memory protect off.',
  ];
}

function defineEarlyModel(name: string): InstrumentDefinition {
  return {
    id: `yamaha-${name.toLowerCase()}`,
    name,
    setupSteps: listSetupSteps('SYS INFO'),
    requests: [
      defineBulkRequest(FOUR_OP_VOICE_FORMAT_BYTE, [VCED], { ...VOICE_REQUEST, readsBack: VCED }),
      BANK_REQUEST,
    ],
    backup: [BANK_REQUEST],
  };
}

export const FOUR_OP_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-4op',
  model: '4-op FM',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['Yamaha TX81Z, DX21, DX27 and DX100 manuals', 'eclab/edisyn', 'rarepixel/dxconvert'],
  messageTypes: [
    VCED,
    VMEM,
    ACED,
    ACED2,
    ACED3,
    EFEDS,
    {
      header: 'F0 43 1n 10 7B',
      label: 'System parameter change',
      effect: 'settings',
      lengths: [8],
      gap: PARAMETER_GAP,
    },
    { header: 'F0 43 2n 03', label: 'Voice request', effect: 'request', lengths: [5] },
    { header: 'F0 43 2n 04', label: 'Bank request', effect: 'request', lengths: [5] },
  ],
  dumpLayouts: [
    {
      label: 'Voice with additional data',
      patch: FOUR_OP_VOICE,
      parts: [
        { types: [VCED], requiredAs: 'voice data (VCED)', boundary: 'closes', dataLength: VCED_LENGTH },
        { types: [ACED], dataLength: ACED_LENGTH },
        // Zeros are not the neutral aftertouch values, so an absent ACED2 adds no data.
        { types: [ACED2], dataLength: (bytes) => (bytes.length > 0 ? AFTERTOUCH_LENGTH : 0) },
        { types: [ACED3, EFEDS] },
      ],
    },
  ],
  instruments: [
    {
      id: 'yamaha-tx81z',
      name: 'TX81Z',
      setupSteps: listSetupSteps('Exclusive'),
      requests: [
        defineBulkRequest(ACED_TAG, [ACED, VCED], { ...VOICE_REQUEST, readsBack: ACED }),
        BANK_REQUEST,
        ...TX81Z_PERFORMANCE_REQUESTS,
      ],
      backup: [BANK_REQUEST, PERFORMANCE_BANK_REQUEST],
    },
    {
      id: 'yamaha-dx11',
      name: 'DX11',
      setupSteps: listSetupSteps('Exclusive'),
      requests: [
        defineBulkRequest(ACED2_TAG, [ACED2, ACED, VCED], { ...VOICE_REQUEST, readsBack: ACED2 }),
        BANK_REQUEST,
      ],
      backup: [BANK_REQUEST],
      backupOmits: 'performances',
    },
    ...['DX21', 'DX27', 'DX100'].map(defineEarlyModel),
  ],
};
