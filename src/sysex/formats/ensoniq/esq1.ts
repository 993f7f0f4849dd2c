import { NIBBLE_CODEC } from '@/src/sysex/codecs/nibbles';
import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';

const HEADER = 'F0 0F 02 0n';
const CONTEXT = { gap: DEFAULT_GAP, device: { offset: 3, mask: 0x0f } };
const PAYLOAD = { offset: 5, codec: NIBBLE_CODEC };

const PROGRAM: PatchKind = {
  noun: 'program',
  name: {
    offset: 0,
    length: 6,
    // The display has no lower case, and shows most punctuation codes as dotted digits.
    charset: { ...ASCII_CHARSET, writableCharacters: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789 -' },
  },
  buildEditBuffer: ({ data }) => [buildMessage(CURRENT_PROGRAM.header, encodePayload(NIBBLE_CODEC, data))],
};

const CURRENT_PROGRAM: MessageType = {
  header: `${HEADER} 01`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [210],
  payload: PAYLOAD,
  records: [{ kind: PROGRAM, length: 102 }],
};

const BANK: MessageType = {
  header: `${HEADER} 02`,
  label: '40-program bank',
  effect: 'stored',
  lengths: [8166],
  payload: PAYLOAD,
  records: [{ kind: PROGRAM, length: 102, count: 40 }],
};

const BANK_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'bank',
  label: '40-program bank',
  header: `${HEADER} 0A`,
  reply: BANK,
});

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current program',
    header: `${HEADER} 09`,
    reply: CURRENT_PROGRAM,
  }),
  BANK_REQUEST,
];

export const ESQ1_FORMAT: SysexFormat = {
  id: 'ensoniq-esq-1',
  manufacturer: 'Ensoniq',
  model: 'ESQ-1',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['ESQ-1 MIDI implementation, through christofmuc/KnobKraft-orm'],
  ...CONTEXT,
  formatByteOffset: 4,
  messageTypes: [CURRENT_PROGRAM, BANK, ...listRequestTypes(REQUESTS), createFallbackType(HEADER)],
  instruments: [
    {
      id: 'ensoniq-esq-1',
      name: 'ESQ-1 and SQ-80',
      setupSteps: ['On the MIDI page, set Enable to a choice that includes SX, and look up the channel.'],
      requests: REQUESTS,
      backup: [BANK_REQUEST],
      backupOmits: 'sequences',
    },
  ],
};
