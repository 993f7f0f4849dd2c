import type { PatchKind, SysexFormat } from '@/src/sysex/descriptor';
import { createAsciiName } from '@/src/sysex/formats/commonFields';
import { formatOctalSlot } from '@/src/sysex/formats/slotLabels';

import { createFrameTypes, DATA_SET_GAP, ROLAND_DEVICE, ROLAND_SETUP_STEPS } from './frame';
import { buildAreaPatch, createAreaGrouping, createMemoryArea, type MemoryArea } from './memoryAreas';

const MODEL_ID = '3D';

/** The address of the edit buffer is not confirmed, so an extracted patch keeps its stored slot. */
const PATCH: PatchKind = {
  noun: 'patch',
  name: createAsciiName(0, 16),
  formatSlot: (slotIndex) => `I-${formatOctalSlot(slotIndex)}`,
  buildSingle: ({ data, slotIndex }) => buildAreaPatch(MODEL_ID, STORED_AREA, slotIndex ?? 0, data),
};

const STORED_AREA: MemoryArea = createMemoryArea(MODEL_ID, {
  label: 'Patch memory',
  effect: 'stored',
  address: [0x05, 0x00, 0x00],
  kind: PATCH,
  patchLength: 384,
  patchCount: 64,
});

export const JD800_FORMAT: SysexFormat = {
  id: 'roland-jd800',
  manufacturer: 'Roland',
  model: 'JD-800',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['Dumps in Ahlzen/SysexSharp'],
  gap: DATA_SET_GAP,
  device: ROLAND_DEVICE,
  formatByteOffset: 4,
  messageTypes: [STORED_AREA.type, ...createFrameTypes(MODEL_ID)],
  ...createAreaGrouping([STORED_AREA]),
  instruments: [{ id: 'roland-jd800', name: 'JD-800', setupSteps: ROLAND_SETUP_STEPS }],
};
