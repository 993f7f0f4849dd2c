import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import {
  createAsciiName,
  createFallbackType,
  createSuggestedGap,
  createWriteLayout,
} from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { KORG_DEVICE, KORG_SETUP_STEPS } from './korgCommon';

const HEADER = 'F0 42 3g 58';
const MICROKORG_S_HEADER = 'F0 42 3g 00 01 40';
const CONTEXT = { gap: createSuggestedGap(400), device: KORG_DEVICE };
const MICROKORG_S_CONTEXT = { gap: createSuggestedGap(100), device: KORG_DEVICE };

type ProgramContent = Pick<MessageType, 'payload' | 'records'>;

/** Returns a function that describes a payload of `count` programs, which are one packed stream. */
function createContentFactory(header: string, payloadOffset: number): (count: number) => ProgramContent {
  const kind: PatchKind = {
    noun: 'program',
    soundType: 'korg-ms2000/program',
    name: createAsciiName(0, 12),
    buildEditBuffer: ({ data }) => [buildMessage(`${header} 40`, encodePayload(SEVEN_IN_EIGHT_CODEC, data))],
  };
  return (count) => ({
    payload: { offset: payloadOffset, codec: SEVEN_IN_EIGHT_CODEC },
    records: [{ kind, length: 254, count }],
  });
}

const describePrograms = createContentFactory(HEADER, 5);

const CURRENT_PROGRAM: MessageType = {
  header: `${HEADER} 40`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [297],
  ...describePrograms(1),
};

const BANK: MessageType = {
  header: `${HEADER} 4C`,
  label: '128-program bank',
  effect: 'stored',
  lengths: [37163],
  ...describePrograms(128),
};

const ALL_DATA: MessageType = {
  ...BANK,
  header: `${HEADER} 50`,
  label: 'All programs and global settings',
  lengths: [37392],
};

const GLOBAL_SETTINGS: MessageType = {
  header: `${HEADER} 51`,
  label: 'Global settings',
  effect: 'stored',
  lengths: [235],
};

const WRITE_COMMAND: MessageType = {
  header: `${HEADER} 11 00`,
  label: 'Write command',
  effect: 'stored',
  lengths: [8],
  getSlotIndex: (bytes) => bytes[6],
};

const BANK_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'bank',
  label: '128-program bank',
  header: `${HEADER} 1C`,
  reply: BANK,
});

const REQUESTS = [
  createSimpleRequest(CONTEXT, {
    id: 'current',
    label: 'Current program',
    header: `${HEADER} 10`,
    reply: CURRENT_PROGRAM,
  }),
  BANK_REQUEST,
  createSimpleRequest(CONTEXT, {
    id: 'all',
    label: 'All programs and global settings',
    header: `${HEADER} 0F`,
    reply: ALL_DATA,
  }),
  createSimpleRequest(CONTEXT, {
    id: 'globals',
    label: 'Global settings',
    header: `${HEADER} 0E`,
    reply: GLOBAL_SETTINGS,
  }),
];

const MS2000_FORMAT: SysexFormat = {
  id: 'korg-ms2000',
  manufacturer: 'Korg',
  model: 'MS2000/microKORG',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['MS2000 MIDI Implementation', 'christofmuc/KnobKraft-orm'],
  ...CONTEXT,
  formatByteOffset: 4,
  messageTypes: [
    CURRENT_PROGRAM,
    BANK,
    ALL_DATA,
    GLOBAL_SETTINGS,
    WRITE_COMMAND,
    ...listRequestTypes(REQUESTS),
    createFallbackType(HEADER),
  ],
  dumpLayouts: [createWriteLayout('Program', CURRENT_PROGRAM, WRITE_COMMAND)],
  instruments: ['MS2000', 'microKORG'].map((name) => ({
    id: `korg-${name.toLowerCase()}`,
    name,
    setupSteps: KORG_SETUP_STEPS,
    requests: REQUESTS,
    backup: [BANK_REQUEST],
  })),
};

const describeMicroKorgSPrograms = createContentFactory(MICROKORG_S_HEADER, 7);

const MICROKORG_S_PROGRAM: MessageType = {
  header: `${MICROKORG_S_HEADER} 40`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [299],
  ...describeMicroKorgSPrograms(1),
};

const MICROKORG_S_REQUEST = createSimpleRequest(MICROKORG_S_CONTEXT, {
  id: 'current',
  label: 'Current program',
  header: `${MICROKORG_S_HEADER} 10`,
  reply: MICROKORG_S_PROGRAM,
});

const MICROKORG_S_FORMAT: SysexFormat = {
  id: 'korg-microkorg-s',
  manufacturer: 'Korg',
  model: 'microKORG S',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm'],
  ...MICROKORG_S_CONTEXT,
  formatByteOffset: 6,
  messageTypes: [
    MICROKORG_S_PROGRAM,
    {
      header: `${MICROKORG_S_HEADER} 50`,
      label: '256-program bank',
      effect: 'stored',
      lengths: [74322],
      ...describeMicroKorgSPrograms(256),
    },
    { ...GLOBAL_SETTINGS, header: `${MICROKORG_S_HEADER} 51`, lengths: [237] },
    MICROKORG_S_REQUEST.messageType,
    createFallbackType(MICROKORG_S_HEADER),
  ],
  instruments: [
    {
      id: 'korg-microkorg-s',
      name: 'microKORG S',
      setupSteps: KORG_SETUP_STEPS,
      requests: [MICROKORG_S_REQUEST],
    },
  ],
};

export const MS2000_FORMATS: readonly SysexFormat[] = [MS2000_FORMAT, MICROKORG_S_FORMAT];
