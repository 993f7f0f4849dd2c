import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, NameField, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, DEFAULT_GAP } from '@/src/sysex/formats/commonFields';
import { replaceHeader } from '@/src/sysex/formats/messageBuilders';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';
import { createStatusTypes, KORG_CHANNEL_STEP, KORG_DEVICE } from './korgCommon';

interface LogueModel {
  name: string;
  modelId: string;
  programLength: number;
  programCount: number;
  /** True when the model loads user oscillators and effects. */
  hasUserUnits: boolean;
  source: string;
}

// The minilogue xd document prints the prologue's program length; real dumps have 1,024 bytes.
// prettier-ignore
const MODELS: readonly LogueModel[] = [
  { name: 'minilogue', modelId: '2C', programLength: 448, programCount: 200, hasUserUnits: false,
    source: 'minilogue MIDI Implementation 1.10' },
  { name: 'monologue', modelId: '44', programLength: 448, programCount: 100, hasUserUnits: false,
    source: 'monologue MIDI Implementation 1.00' },
  { name: 'prologue', modelId: '4B', programLength: 336, programCount: 500, hasUserUnits: true,
    source: 'prologue MIDI Implementation 1.01, through a summary and gazzar/loguetools' },
  { name: 'minilogue xd', modelId: '51', programLength: 1024, programCount: 500, hasUserUnits: true,
    source: 'minilogue xd MIDI Implementation 1.01' },
];

const CONTEXT = { gap: DEFAULT_GAP, device: KORG_DEVICE };

const NAME: NameField = {
  offset: 4,
  length: 12,
  charset: {
    ...ASCII_CHARSET,
    paddingCode: 0,
    writableCharacters: "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 !#$%&'()*,-./:?",
  },
};

function createTuningTypes({ name }: LogueModel, header: string): MessageType[] {
  return [
    ['44', 'User scale'],
    ['45', 'User octave'],
  ].map(([functionCode, label]) => ({
    header: `${header} ${functionCode}`,
    label,
    effect: (bytes) => (name === 'minilogue xd' && bytes[7] === 0x7f ? 'edit-buffer' : 'stored'),
    // The minilogue xd document prints the monologue's model byte in these messages.
    notes: name === 'monologue' ? ['A minilogue xd may use the same header for its tunings.'] : [],
  }));
}

function createUserUnitTypes(header: string): MessageType[] {
  return [
    ['4A', 'User oscillator or effect'],
    ['1B', 'Clear a user slot'],
    ['1D', 'Clear a user module'],
    ['1E', 'Swap user slots'],
  ].map(([functionCode, label]) => ({ header: `${header} ${functionCode}`, label, effect: 'stored' }));
}

function createLogueFormat(model: LogueModel): SysexFormat {
  const { name, programLength } = model;
  const id = `korg-${name.replace(' ', '-')}`;
  const header = `F0 42 3g 00 01 ${model.modelId}`;
  const payloadLength = SEVEN_IN_EIGHT_CODEC.getEncodedLength(programLength);
  const kind: PatchKind = {
    noun: 'program',
    name: NAME,
    buildEditBuffer: ({ messages }) => [replaceHeader(messages[0], 9, `${header} 40`)],
  };
  const records = [{ kind, length: programLength }];
  const currentProgram: MessageType = {
    header: `${header} 40`,
    label: 'Current program',
    effect: 'edit-buffer',
    lengths: [payloadLength + 8],
    payload: { offset: 7, codec: SEVEN_IN_EIGHT_CODEC },
    records,
  };
  const storedProgram: MessageType = {
    header: `${header} 4C`,
    label: 'Stored program',
    effect: 'stored',
    lengths: [payloadLength + 10],
    payload: { offset: 9, codec: SEVEN_IN_EIGHT_CODEC },
    records,
    getSlotIndex: (bytes) => bytes[7] + 128 * bytes[8],
  };
  const globalSettings: MessageType = {
    header: `${header} 51`,
    label: 'Global settings',
    effect: 'stored',
  };
  const programRequest = createSimpleRequest(CONTEXT, {
    id: 'program',
    label: 'Stored program',
    header: `${header} 1C`,
    slots: { label: 'Program', count: model.programCount, formatSlot: formatOrdinal },
    getAddress: (slotIndex) => [slotIndex & 0x7f, slotIndex >> 7],
    reply: storedProgram,
  });
  const requests = [
    createSimpleRequest(CONTEXT, {
      id: 'current',
      label: 'Current program',
      header: `${header} 10`,
      reply: currentProgram,
    }),
    programRequest,
    createSimpleRequest(CONTEXT, {
      id: 'globals',
      label: 'Global settings',
      header: `${header} 0E`,
      reply: globalSettings,
    }),
  ];
  return {
    id,
    manufacturer: 'Korg',
    model: name,
    recognition: 'published',
    isCheckedOnRealDump: name !== 'prologue',
    sources: [model.source],
    ...CONTEXT,
    formatByteOffset: 6,
    messageTypes: [
      currentProgram,
      storedProgram,
      globalSettings,
      ...createTuningTypes(model, header),
      ...(model.hasUserUnits ? createUserUnitTypes(header) : []),
      ...createStatusTypes(header),
      ...listRequestTypes(requests),
      createFallbackType(header),
    ],
    instruments: [
      {
        id,
        name,
        setupSteps: [
          KORG_CHANNEL_STEP,
          'Over USB the instrument shows two ports. If the first stays silent, use the second.',
        ],
        requests,
        backup: [programRequest],
        backupOmits: model.hasUserUnits ? 'user oscillators, user effects and tunings' : undefined,
      },
    ],
  };
}

export const LOGUE_FORMATS: readonly SysexFormat[] = MODELS.map(createLogueFormat);
