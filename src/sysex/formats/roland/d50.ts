import type { PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { MIDI_CHANNEL_FIELD } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { formatOctalSlot } from '@/src/sysex/formats/slotLabels';
import { buildDataRequest, createFrameTypes, DATA_SET_GAP, getDataSetHeader, ROLAND_DEVICE } from './frame';
import { buildAreaPatch, createAreaGrouping, createMemoryArea, type MemoryArea } from './memoryAreas';

const MODEL_ID = '14';
const BLOCK_LENGTH = 64;
const BLOCK_COUNT = 7;
const PATCH_LENGTH = BLOCK_COUNT * BLOCK_LENGTH;

const PATCH: PatchKind = {
  noun: 'patch',
  name: {
    offset: 384,
    length: 18,
    charset: { glyphs: ' ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz1234567890-' },
  },
  formatSlot: formatOctalSlot,
  buildEditBuffer: ({ data }) => buildAreaPatch(MODEL_ID, TEMPORARY_AREA, 0, data, BLOCK_LENGTH),
};

const TEMPORARY_AREA: MemoryArea = createMemoryArea(MODEL_ID, {
  label: 'Current patch',
  effect: 'edit-buffer',
  address: [0x00, 0x00, 0x00],
  kind: PATCH,
  patchLength: PATCH_LENGTH,
  patchCount: 1,
});

const STORED_AREA = createMemoryArea(MODEL_ID, {
  label: 'Patch and reverb memory',
  effect: 'stored',
  address: [0x02, 0x00, 0x00],
  kind: PATCH,
  patchLength: PATCH_LENGTH,
  patchCount: 64,
  trailingLength: 6016,
  notes: ['A D-50 accepts stored patches only in its data transfer mode.'],
});

export const D50_FORMAT: SysexFormat = {
  id: 'roland-d50',
  manufacturer: 'Roland',
  model: 'D-50',
  recognition: 'published',
  isCheckedOnRealDump: true,
  sources: ['D-50 MIDI implementation', 'christofmuc/KnobKraft-orm'],
  gap: DATA_SET_GAP,
  device: { ...ROLAND_DEVICE, channelCount: 16 },
  formatByteOffset: 4,
  messageTypes: [TEMPORARY_AREA.type, STORED_AREA.type, ...createFrameTypes(MODEL_ID)],
  ...createAreaGrouping([TEMPORARY_AREA, STORED_AREA]),
  instruments: [
    {
      id: 'roland-d50',
      name: 'D-50, D-550 and D-05',
      setupSteps: [
        'In the MIDI settings, switch Exclusive on and look up the MIDI channel.',
        'For all 64 patches, start a one-way bulk dump from the panel while the Monitor listens.',
      ],
      requests: [
        {
          id: 'current',
          label: 'Current patch',
          channel: MIDI_CHANNEL_FIELD,
          gap: DATA_SET_GAP,
          readsBack: TEMPORARY_AREA.type,
          buildSteps: ({ channel }) => [
            createRequestStep(
              buildDataRequest(MODEL_ID, channel, TEMPORARY_AREA.address, PATCH_LENGTH),
              `${getDataSetHeader(MODEL_ID)} 00`,
              BLOCK_COUNT,
            ),
          ],
        },
      ],
    },
  ],
};
