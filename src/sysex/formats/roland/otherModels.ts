import type { MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createSuggestedGap } from '@/src/sysex/formats/commonFields';
import {
  createFrameTypes,
  createRolandType,
  DATA_REQUEST,
  DATA_SET_GAP,
  findCommandOffset,
  getCommandOffset,
  getDataSetHeader,
  ROLAND_DEVICE,
} from './frame';

/** Models whose checksums are verified and whose address maps are not decoded. */
const MODEL_NAMES: readonly (readonly [modelId: string, name: string])[] = [
  ['23', 'U-110'],
  ['2B', 'U-20/U-220'],
  ['39', 'D-70'],
  ['57', 'JD-990'],
  ['00 06', 'JP-8000'],
  ['00 0B', 'MC-505'],
  ['00 27', 'VG-88'],
  ['00 3F', 'TD-6'],
  ['00 48', 'SD-90'],
  ['00 53', 'V-Synth'],
  ['00 6B', 'Fantom-S'],
  ['00 00 3A', 'JUNO-Di'],
  ['00 00 41', 'GAIA SH-01'],
  ['00 00 64', 'INTEGRA-7'],
  ['00 00 00 0E', 'JD-Xi'],
  ['00 00 00 0F', 'JD-XA'],
  ['00 00 00 65', 'JUPITER-X'],
  ['00 00 00 00 12', 'JUNO-X'],
  ['01 05 06', 'GAIA 2'],
  ['01 05 07', 'KATANA Gen 3'],
  ['01 05 0A', 'JUNO-D'],
];

/** Creates a type for the given commands under any model ID. */
function createCommandType(commands: readonly number[], type: Omit<MessageType, 'header'>): MessageType {
  return createRolandType({
    header: 'F0 41',
    matches: (bytes) => commands.includes(bytes[findCommandOffset(bytes)]),
    recognition: 'unverified',
    ...type,
  });
}

const SHARED_FIELDS = { manufacturer: 'Roland', isCheckedOnRealDump: true, device: ROLAND_DEVICE };

export const OTHER_ROLAND_FORMAT: SysexFormat = {
  ...SHARED_FIELDS,
  id: 'roland-other',
  model: 'Roland',
  recognition: 'community',
  sources: ['“Roland Exclusive Messages” section of Roland’s manuals', 'shingo45endo/midiana'],
  gap: DATA_SET_GAP,
  messageTypes: [
    ...MODEL_NAMES.flatMap(([modelId, model]) =>
      createFrameTypes(modelId).map((type) => ({
        ...type,
        model,
        formatByteOffset: getCommandOffset(modelId),
      })),
    ),
    createCommandType([0x12], { label: 'Data set', effect: 'unknown' }),
    createCommandType([0x11], DATA_REQUEST),
    createCommandType([0x40, 0x41, 0x42], { label: 'Handshake transfer', effect: 'unknown' }),
    createCommandType([0x43, 0x45, 0x4e, 0x4f], {
      label: 'Handshake status',
      effect: 'unknown',
      checksum: undefined,
    }),
  ],
  instruments: MODEL_NAMES.map(([, name]) => ({
    id: `roland-${name.toLowerCase().replace(/\W+/g, '-')}`,
    name,
  })),
};

export const GS_FORMAT: SysexFormat = {
  ...SHARED_FIELDS,
  id: 'roland-gs',
  model: 'GS',
  recognition: 'published',
  sources: ['SK-50 MIDI implementation', 'shingo45endo/midiana'],
  gap: createSuggestedGap(40),
  formatByteOffset: 4,
  messageTypes: [
    createRolandType({
      header: `${getDataSetHeader('42')} 40 00 7F 00`,
      label: 'GS Reset',
      effect: 'settings',
      lengths: [11],
      gap: { ms: 50, source: 'documented' },
    }),
    createRolandType({
      header: `${getDataSetHeader('42')} 2x`,
      label: 'User instrument, drum set, effect or patch',
      effect: 'stored',
    }),
    ...createFrameTypes('42', { label: 'GS parameters', effect: 'settings' }),
    ...createFrameTypes('45', { label: 'Sound Canvas display', effect: 'none' }),
  ],
  instruments: [{ id: 'roland-gs', name: 'GS and Sound Canvas' }],
};
