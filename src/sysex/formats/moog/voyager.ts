import { BIT_STREAM_CODEC } from '@/src/sysex/codecs/bitStream';
import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  DEVICE_NUMBER_FIELD,
  DEVICE_NUMBER_STEP,
  listRequestTypes,
} from '@/src/sysex/formats/simpleRequests';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';

const HEADER = 'F0 04 01 dd';
const DEVICE = { offset: 3, mask: 0x7f, channelCount: 127 };
const CONTEXT = {
  gap: DEFAULT_GAP,
  device: DEVICE,
  channel: { ...DEVICE_NUMBER_FIELD, count: DEVICE.channelCount },
};

const PRESET: PatchKind = {
  noun: 'preset',
  // Two display lines of 12 characters. Bit 7 may mark the end of a line.
  name: createAsciiName(84, 24),
  buildEditBuffer: ({ data }) => [buildMessage(CURRENT_PRESET.header, encodePayload(BIT_STREAM_CODEC, data))],
};

const RECORD = { kind: PRESET, length: 128 };

const CURRENT_PRESET: MessageType = {
  header: `${HEADER} 02`,
  label: 'Current preset',
  effect: 'edit-buffer',
  lengths: [153],
  payload: { offset: 5, codec: BIT_STREAM_CODEC },
  records: [RECORD],
};

const STORED_PRESET: MessageType = {
  header: `${HEADER} 03`,
  label: 'Stored preset',
  effect: 'stored',
  lengths: [154],
  payload: { offset: 6, codec: BIT_STREAM_CODEC },
  records: [RECORD],
  getSlotIndex: (bytes) => bytes[5],
};

const BANK: MessageType = {
  header: `${HEADER} 01`,
  label: '128-preset bank',
  effect: 'stored',
  lengths: [18734],
  payload: { offset: 5, codec: BIT_STREAM_CODEC },
  records: [{ ...RECORD, count: 128, dataOffset: 3 }],
};

const BANK_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'bank',
  label: '128-preset bank',
  header: `${HEADER} 04`,
  reply: BANK,
});

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current preset',
    header: `${HEADER} 05`,
    reply: CURRENT_PRESET,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'preset',
    label: 'Stored preset',
    header: `${HEADER} 06`,
    slots: { label: 'Preset', count: 128, formatSlot: formatOrdinal },
    reply: STORED_PRESET,
  }),
  BANK_REQUEST,
];

export const VOYAGER_FORMAT: SysexFormat = {
  id: 'moog-voyager',
  manufacturer: 'Moog',
  model: 'Voyager',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm'],
  gap: DEFAULT_GAP,
  device: DEVICE,
  formatByteOffset: 4,
  messageTypes: [
    CURRENT_PRESET,
    STORED_PRESET,
    BANK,
    ...listRequestTypes(REQUESTS),
    createFallbackType(HEADER),
  ],
  instruments: [
    {
      id: 'moog-voyager',
      name: 'Minimoog Voyager',
      setupSteps: [DEVICE_NUMBER_STEP, 'Select the bank on the instrument: a dump does not name its bank.'],
      requests: REQUESTS,
      backup: [BANK_REQUEST],
      backupOmits: 'banks other than the selected one',
    },
  ],
};
