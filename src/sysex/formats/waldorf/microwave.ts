import { SUM_CHECKSUM } from '@/src/sysex/codecs/sumChecksum';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  DEVICE_NUMBER_STEP,
  listRequestTypes,
} from '@/src/sysex/formats/simpleRequests';
import { createBankedFormatter, formatLetter, padNumber } from '@/src/sysex/formats/slotLabels';
import { WALDORF_CONTEXT, WALDORF_FIELDS } from './waldorfCommon';

const HEADER = 'F0 3E 00 dd';
const CONTENT = { checksum: { algorithm: SUM_CHECKSUM, ranges: 5 }, payload: { offset: 5 } };

const SOUND: PatchKind = {
  noun: 'sound',
  name: createAsciiName(148, 16),
  formatSlot: createBankedFormatter(32, (bank, number) => formatLetter(bank) + padNumber(number + 1, 2)),
  buildEditBuffer: ({ data }) => [buildMessage(CURRENT_SOUND.header, data, [0x00])],
};

const CURRENT_SOUND: MessageType = {
  ...CONTENT,
  header: `${HEADER} 42`,
  label: 'Current sound',
  effect: 'edit-buffer',
  lengths: [187],
  records: [{ kind: SOUND, length: 180 }],
};

const BANK: MessageType = {
  ...CONTENT,
  header: `${HEADER} 50`,
  label: '64-sound bank',
  effect: 'stored',
  lengths: [11527],
  records: [{ kind: SOUND, length: 180, count: 64 }],
};

const BANK_REQUEST = createSimpleRequest(WALDORF_CONTEXT, {
  id: 'bank',
  label: '64-sound bank',
  header: `${HEADER} 10 00`,
  reply: BANK,
});

const REQUESTS = [
  createSimpleRequest(WALDORF_CONTEXT, {
    id: 'current',
    label: 'Current sound',
    header: `${HEADER} 02 00`,
    reply: CURRENT_SOUND,
  }),
  BANK_REQUEST,
];

export const MICROWAVE_FORMAT: SysexFormat = {
  ...WALDORF_FIELDS,
  id: 'waldorf-microwave',
  model: 'Microwave',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm'],
  // Commands 41 and 51 do not follow the checksum rule in real dumps, so no other command is verified.
  messageTypes: [CURRENT_SOUND, BANK, ...listRequestTypes(REQUESTS), createFallbackType(HEADER)],
  instruments: [
    {
      id: 'waldorf-microwave',
      name: 'Microwave 1',
      setupSteps: [DEVICE_NUMBER_STEP],
      requests: REQUESTS,
      backup: [BANK_REQUEST],
      backupOmits: 'multis and wavetables',
    },
  ],
};
