import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { RequestPreset, RequestStep } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { createAsciiName, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { extendHeader } from '@/src/sysex/formats/messageBuilders';
import { formatGroupedOctalSlot, padNumber } from '@/src/sysex/formats/slotLabels';
import {
  buildDataRequest,
  createFrameTypes,
  createRolandType,
  DEVICE_ID_FIELD,
  getDataSetHeader,
  ROLAND_DEVICE,
  ROLAND_SETUP_STEPS,
} from './frame';
import { buildAreaPatch, createAreaGrouping, createMemoryArea, type MemoryArea } from './memoryAreas';

const MODEL_ID = '16';
const HEADER = getDataSetHeader(MODEL_ID);
const TONE_LENGTH = 246;
/** The D-10 needs only 20 ms, but it shares its model ID with the MT-32, whose buffer overflows at that rate. */
const GAP = createSuggestedGap(75);

function formatToneSlot(slotIndex: number): string {
  return `i${padNumber(slotIndex + 1, 2)}`;
}

/** The MT-32 calls it a timbre. */
const TONE: PatchKind = {
  noun: 'tone',
  name: createAsciiName(0, 10),
  formatSlot: formatToneSlot,
  buildEditBuffer: ({ data }) => buildAreaPatch(MODEL_ID, PART_TONES, 0, data),
};

const PATCH: PatchKind = {
  noun: 'patch',
  name: createAsciiName(21, 16),
  formatSlot: formatGroupedOctalSlot,
  buildEditBuffer: ({ data }) => buildAreaPatch(MODEL_ID, CURRENT_PATCH, 0, data),
};

const TONE_LAYOUT = { kind: TONE, patchLength: TONE_LENGTH };
const PATCH_LAYOUT = { kind: PATCH, patchLength: 38 };

const PART_TONES: MemoryArea = createMemoryArea(MODEL_ID, {
  ...TONE_LAYOUT,
  label: 'Current tone of a part',
  effect: 'edit-buffer',
  address: [0x04, 0x00, 0x00],
  patchCount: 8,
});

const STORED_TONES = createMemoryArea(MODEL_ID, {
  ...TONE_LAYOUT,
  label: 'Stored tone',
  effect: 'stored',
  address: [0x08, 0x00, 0x00],
  patchCount: 64,
  stride: 256,
  hasSeparateDumps: true,
});

const CURRENT_PATCH: MemoryArea = createMemoryArea(MODEL_ID, {
  ...PATCH_LAYOUT,
  label: 'Current patch',
  effect: 'edit-buffer',
  address: [0x03, 0x04, 0x00],
  patchCount: 1,
});

const AREAS = [
  PART_TONES,
  STORED_TONES,
  CURRENT_PATCH,
  createMemoryArea(MODEL_ID, {
    ...TONE_LAYOUT,
    label: 'Current tone',
    effect: 'edit-buffer',
    address: [0x02, 0x00, 0x00],
    patchCount: 1,
  }),
  createMemoryArea(MODEL_ID, {
    ...PATCH_LAYOUT,
    label: 'Patch memory',
    effect: 'stored',
    address: [0x07, 0x00, 0x00],
    patchCount: 128,
  }),
];

const OTHER_TYPES: readonly MessageType[] = [
  { header: `${HEADER} 05`, label: 'Tone assignments', effect: 'stored' },
  { header: `${HEADER} 20 00`, label: 'Display text', effect: 'none' },
  { header: `${HEADER} 7F`, label: 'Reset of all parameters', effect: 'stored' },
];

function requestTone(deviceId: number, address: readonly number[]): RequestStep[] {
  return [
    createRequestStep(
      buildDataRequest(MODEL_ID, deviceId, address, TONE_LENGTH),
      extendHeader(HEADER, address),
    ),
  ];
}

const STORED_TONE_REQUEST: RequestPreset = {
  id: 'tone',
  label: 'Stored tone',
  channel: DEVICE_ID_FIELD,
  slots: { label: 'Tone', count: 64, formatSlot: formatToneSlot },
  gap: GAP,
  readsBack: STORED_TONES.type,
  buildSteps: ({ channel, slotIndex }) => requestTone(channel, [0x08, 2 * slotIndex, 0x00]),
};

const REQUESTS: readonly RequestPreset[] = [
  {
    id: 'current',
    label: 'Current tone of part 1',
    channel: DEVICE_ID_FIELD,
    gap: GAP,
    buildSteps: ({ channel }) => requestTone(channel, PART_TONES.address),
  },
  STORED_TONE_REQUEST,
];

export const MT32_FORMAT: SysexFormat = {
  id: 'roland-mt32',
  manufacturer: 'Roland',
  model: 'MT-32/D-10',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['D-10 and D-20 MIDI implementation', 'sfryers/MT32Editor'],
  gap: GAP,
  device: ROLAND_DEVICE,
  formatByteOffset: 4,
  messageTypes: [
    ...AREAS.map((area) => area.type),
    ...OTHER_TYPES.map(createRolandType),
    ...createFrameTypes(MODEL_ID),
  ],
  ...createAreaGrouping(AREAS),
  instruments: [
    { id: 'roland-mt32', name: 'MT-32 and CM-32L' },
    { id: 'roland-d10', name: 'D-5, D-10, D-20 and D-110' },
  ].map((instrument) => ({
    ...instrument,
    setupSteps: ROLAND_SETUP_STEPS,
    requests: REQUESTS,
    backup: [STORED_TONE_REQUEST],
    backupOmits: 'patches, tone assignments and rhythm settings',
  })),
};
