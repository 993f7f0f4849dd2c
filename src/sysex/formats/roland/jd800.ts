import type { PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createAsciiName } from '@/src/sysex/formats/commonFields';
import { formatOctalSlot } from '@/src/sysex/formats/slotLabels';
import { createFrameTypes, DATA_SET_GAP, ROLAND_DEVICE, ROLAND_SETUP_STEPS } from './frame';
import { buildAreaPatch, createAreaGrouping, createMemoryArea, type MemoryArea } from './memoryAreas';

const MODEL_ID = '3D';

const PATCH: PatchKind = {
  noun: 'patch',
  name: createAsciiName(0, 16),
  formatSlot: (slotIndex) => `I-${formatOctalSlot(slotIndex)}`,
  buildEditBuffer: ({ data }) => buildAreaPatch(MODEL_ID, TEMPORARY_AREA, 0, data),
};

const PATCH_LAYOUT = { kind: PATCH, patchLength: 384 };

const TEMPORARY_AREA: MemoryArea = createMemoryArea(MODEL_ID, {
  ...PATCH_LAYOUT,
  label: 'Current patch',
  effect: 'edit-buffer',
  address: [0x00, 0x00, 0x00],
  patchCount: 1,
});

const STORED_AREA = createMemoryArea(MODEL_ID, {
  ...PATCH_LAYOUT,
  label: 'Patch memory',
  effect: 'stored',
  address: [0x05, 0x00, 0x00],
  patchCount: 64,
});

export const JD800_FORMAT: SysexFormat = {
  id: 'roland-jd800',
  manufacturer: 'Roland',
  model: 'JD-800',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['Dumps in Ahlzen/SysexSharp and jpcaruana/jsynthlib', 'sequence15.blogspot.com'],
  gap: DATA_SET_GAP,
  device: ROLAND_DEVICE,
  formatByteOffset: 4,
  messageTypes: [TEMPORARY_AREA.type, STORED_AREA.type, ...createFrameTypes(MODEL_ID)],
  ...createAreaGrouping([TEMPORARY_AREA, STORED_AREA]),
  instruments: [{ id: 'roland-jd800', name: 'JD-800', setupSteps: ROLAND_SETUP_STEPS }],
};
