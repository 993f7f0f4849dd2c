import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { replaceHeader } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';
import { DX7_PACKED_VOICE } from '@/src/sysex/formats/yamaha/dx7Voice';
import { createStatusTypes, KORG_CHANNEL_STEP, KORG_DEVICE } from './korgCommon';

const HEADER = 'F0 42 3g 00 01 2F';
const CONTEXT = { gap: createSuggestedGap(120), device: KORG_DEVICE };

/** A packed DX7 voice of 128 bytes, then 12 bytes of envelope offsets, octave and operator switches. */
const PROGRAM: PatchKind = {
  noun: 'program',
  name: DX7_PACKED_VOICE.name,
  getField: DX7_PACKED_VOICE.getField,
  fmVoice: DX7_PACKED_VOICE.fmVoice,
  buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 8, CURRENT_PROGRAM.header)],
};

const RECORDS = [{ kind: PROGRAM, length: 140 }];

const CURRENT_PROGRAM: MessageType = {
  header: `${HEADER} 42`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [168],
  payload: { offset: 7, codec: SEVEN_IN_EIGHT_CODEC },
  records: RECORDS,
};

const STORED_PROGRAM: MessageType = {
  header: `${HEADER} 4E`,
  label: 'Stored program',
  effect: 'stored',
  lengths: [169],
  payload: { offset: 8, codec: SEVEN_IN_EIGHT_CODEC },
  records: RECORDS,
  getSlotIndex: (bytes) => bytes[7],
};

// Functions 40 and 4C carry programs on the logues and sequences here.
const CURRENT_SEQUENCE: MessageType = {
  header: `${HEADER} 40`,
  label: 'Current sequence',
  effect: 'edit-buffer',
  lengths: [2203],
};

const STORED_SEQUENCE: MessageType = {
  header: `${HEADER} 4C`,
  label: (bytes) => (bytes[7] < 16 ? `Stored sequence ${bytes[7] + 1}` : 'Stored sequence'),
  effect: 'stored',
  lengths: [2204],
};

const PROGRAM_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'program',
  label: 'Stored program',
  header: `${HEADER} 1E`,
  slots: { label: 'Program', count: 64, formatSlot: formatOrdinal },
  reply: STORED_PROGRAM,
});

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current program',
    header: `${HEADER} 12`,
    reply: CURRENT_PROGRAM,
  }),
  PROGRAM_REQUEST,
  createSimpleRequest(CONTEXT, {
    id: 'current-sequence',
    label: 'Current sequence',
    header: `${HEADER} 10`,
    reply: CURRENT_SEQUENCE,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'sequence',
    label: 'Stored sequence',
    header: `${HEADER} 1C`,
    slots: { label: 'Sequence', count: 16, formatSlot: formatOrdinal },
    reply: STORED_SEQUENCE,
  }),
];

export const VOLCA_FM2_FORMAT: SysexFormat = {
  id: 'korg-volca-fm2',
  manufacturer: 'Korg',
  model: 'volca fm2',
  recognition: 'published',
  // Only sequence dumps were available.
  isCheckedOnRealDump: false,
  sources: ['volca fm2 MIDI Implementation 1.00', 'mosynthkey/volcafm2-tools'],
  ...CONTEXT,
  formatByteOffset: 6,
  messageTypes: [
    CURRENT_PROGRAM,
    STORED_PROGRAM,
    CURRENT_SEQUENCE,
    STORED_SEQUENCE,
    ...createStatusTypes(HEADER),
    ...listRequestTypes(REQUESTS),
    createFallbackType(HEADER),
  ],
  instruments: [
    {
      id: 'korg-volca-fm2',
      name: 'volca fm2',
      setupSteps: [
        'Connect both MIDI IN and MIDI OUT. The first volca fm has no MIDI output, so it cannot answer.',
        KORG_CHANNEL_STEP,
      ],
      requests: REQUESTS,
      backup: [PROGRAM_REQUEST],
      backupOmits: 'sequences',
    },
  ],
};
