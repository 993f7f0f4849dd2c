import type { MessageType, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { createFallbackType, createSuggestedGap, createWriteLayout } from '@/src/sysex/formats/commonFields';
import { createSimpleRequest, listRequestTypes } from '@/src/sysex/formats/simpleRequests';
import { formatOctalSlot } from '@/src/sysex/formats/slotLabels';
import { KORG_DEVICE, KORG_SETUP_STEPS } from './korgCommon';

const CONTEXT = { gap: createSuggestedGap(75), device: KORG_DEVICE };

const MODELS = [
  { name: 'DW-8000', modelId: '03', programLength: 51, hasRequest: true },
  { name: 'DW-6000', modelId: '04', programLength: 26, hasRequest: false },
];

/** A bank is 64 pairs of an edit-buffer program and a write command. Programs have no names. */
export const DW_FORMATS: readonly SysexFormat[] = MODELS.map(
  ({ name, modelId, programLength, hasRequest }) => {
    const id = `korg-${name.toLowerCase()}`;
    const header = `F0 42 3g ${modelId}`;
    const program: MessageType = {
      header: `${header} 40`,
      label: 'Current program',
      effect: 'edit-buffer',
      lengths: [programLength + 6],
      payload: { offset: 5 },
      records: [{ kind: { noun: 'program', formatSlot: formatOctalSlot }, length: programLength }],
    };
    const writeCommand: MessageType = {
      header: `${header} 11`,
      label: 'Write command',
      effect: 'stored',
      lengths: [7],
      getSlotIndex: (bytes) => bytes[5],
    };
    const requests = hasRequest
      ? [
          createSimpleRequest(CONTEXT, {
            id: 'current',
            label: 'Current program',
            header: `${header} 10`,
            reply: program,
          }),
        ]
      : [];
    return {
      id,
      manufacturer: 'Korg',
      model: name,
      recognition: 'published',
      isCheckedOnRealDump: true,
      sources: [`${name} MIDI implementation, through christofmuc/KnobKraft-orm`],
      ...CONTEXT,
      formatByteOffset: 4,
      messageTypes: [program, writeCommand, ...listRequestTypes(requests), createFallbackType(header)],
      dumpLayouts: [createWriteLayout('Program', program, writeCommand)],
      instruments: [{ id, name, setupSteps: KORG_SETUP_STEPS, requests }],
    };
  },
);
