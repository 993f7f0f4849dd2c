import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName, createFallbackType } from '@/src/sysex/formats/commonFields';
import { extendHeader, replaceHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  listRequestTypes,
  type SimpleRequestDefinition,
} from '@/src/sysex/formats/simpleRequests';
import { splitSlotIndex } from '@/src/sysex/formats/slotLabels';
import { createSlotFormatter } from './models';
import { SEQUENTIAL_GAP, SEQUENTIAL_SETUP_STEPS } from './protocol';

const HEADER = 'F0 01 20 01';
const PROGRAM_LENGTH = 192;
const NAME_LENGTH = 16;
const CONTEXT = { gap: SEQUENTIAL_GAP };
const formatSlot = createSlotFormatter({ bankSize: 128 });

function getSlotIndex(bytes: Uint8Array): number {
  return bytes[5] * 128 + bytes[6];
}

/** The name is a message of its own, whose bytes follow the program's in the patch data. */
const NAMED_PROGRAM: PatchKind = {
  noun: 'program',
  name: createAsciiName(PROGRAM_LENGTH, NAME_LENGTH),
  formatSlot,
  getSoundBytes: (data) => data.subarray(0, PROGRAM_LENGTH),
  buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 7, CURRENT_PROGRAM.header)],
};

const STORED_PROGRAM: MessageType = {
  header: `${HEADER} 02`,
  label: 'Stored program',
  effect: 'stored',
  lengths: [228],
  payload: { offset: 7, codec: SEVEN_IN_EIGHT_CODEC },
  getSlotIndex,
};

const PROGRAM_NAME: MessageType = {
  header: `${HEADER} 11`,
  label: 'Program name',
  effect: 'stored',
  lengths: [24],
  payload: { offset: 7 },
  getSlotIndex,
};

const CURRENT_PROGRAM: MessageType = {
  header: `${HEADER} 03`,
  label: 'Current program',
  effect: 'edit-buffer',
  lengths: [226],
  payload: { offset: 5, codec: SEVEN_IN_EIGHT_CODEC },
  records: [{ kind: { noun: 'program' }, length: PROGRAM_LENGTH }],
};

const PROGRAM_DEFINITION: SimpleRequestDefinition = {
  id: 'program',
  label: 'Stored program',
  header: `${HEADER} 05`,
  slots: { label: 'Program', count: 512, formatSlot },
  getAddress: (slotIndex) => splitSlotIndex(slotIndex, 128),
  reply: STORED_PROGRAM,
};

const PROGRAM_REQUEST = createSimpleRequest(CONTEXT, PROGRAM_DEFINITION);

/** The keyboard models send the name message after each program without a further request. */
const NAMED_PROGRAM_REQUEST = createSimpleRequest(CONTEXT, {
  ...PROGRAM_DEFINITION,
  getReplyHeaders: (address) =>
    [STORED_PROGRAM, PROGRAM_NAME].map(({ header }) => extendHeader(header, address)),
  replyMessageCount: 2,
});

const NAME_REQUEST = {
  ...createSimpleRequest(CONTEXT, {
    ...PROGRAM_DEFINITION,
    id: 'name',
    label: 'Program name',
    header: `${HEADER} 10`,
    reply: PROGRAM_NAME,
  }),
  readsBack: undefined,
};

const CURRENT_REQUEST = createSimpleRequest(CONTEXT, {
  id: 'current',
  label: 'Current program',
  header: `${HEADER} 06`,
  reply: CURRENT_PROGRAM,
});

export const EVOLVER_FORMAT: SysexFormat = {
  id: 'sequential-evolver',
  manufacturer: 'Sequential',
  model: 'Evolver',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['MIDI appendix of the Evolver manual', 'christofmuc/KnobKraft-orm'],
  ...CONTEXT,
  formatByteOffset: 4,
  messageTypes: [
    STORED_PROGRAM,
    PROGRAM_NAME,
    CURRENT_PROGRAM,
    ...listRequestTypes([CURRENT_REQUEST, PROGRAM_REQUEST, NAME_REQUEST]),
    createFallbackType(HEADER),
  ],
  dumpLayouts: [
    {
      label: 'Stored program with name',
      patch: NAMED_PROGRAM,
      parts: [
        {
          types: [STORED_PROGRAM],
          requiredAs: 'program data',
          boundary: 'opens',
          dataLength: PROGRAM_LENGTH,
        },
        { types: [PROGRAM_NAME], boundary: 'closes', dataLength: NAME_LENGTH },
      ],
    },
  ],
  instruments: [
    {
      id: 'sequential-evolver',
      name: 'Evolver',
      capabilities: { hasPatchNames: false, canRename: false },
      setupSteps: ['Let the Evolver receive and transmit all MIDI messages.'],
      requests: [CURRENT_REQUEST, PROGRAM_REQUEST],
      backup: [PROGRAM_REQUEST],
      backupOmits: 'user waveshapes',
    },
    {
      id: 'sequential-poly-evolver',
      name: 'Poly Evolver and Mono Evolver Keyboard',
      setupSteps: SEQUENTIAL_SETUP_STEPS,
      requests: [CURRENT_REQUEST, NAMED_PROGRAM_REQUEST, NAME_REQUEST],
      backup: [NAMED_PROGRAM_REQUEST],
      backupOmits: 'user waveshapes',
    },
  ],
};
