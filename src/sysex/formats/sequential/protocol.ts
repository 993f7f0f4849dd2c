import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { InstrumentDefinition } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createAsciiName, createFallbackType, createSuggestedGap } from '@/src/sysex/formats/commonFields';
import { buildMessage, extendHeader } from '@/src/sysex/formats/messageBuilders';
import {
  createSimpleRequest,
  listRequestTypes,
  type SimpleRequest,
} from '@/src/sysex/formats/simpleRequests';
import { splitSlotIndex } from '@/src/sysex/formats/slotLabels';
import { createSlotFormatter, listModelCodes, type SequentialModel } from './models';

export const SEQUENTIAL_GAP = createSuggestedGap(150);

export const SEQUENTIAL_SETUP_STEPS = [
  'Open the instrument’s global settings and find MIDI SysEx.',
  'Switch it on. If it offers a choice of MIDI or USB, choose the cable that you connected.',
];

function createProgramKind(model: SequentialModel): PatchKind {
  const { nameOffsets, nameLength = 20 } = model;
  return {
    noun: 'program',
    name: createAsciiName(nameOffsets[0], nameLength),
    formatSlot: createSlotFormatter(model),
    getSoundBytes(data) {
      const soundBytes = data.slice();
      for (const offset of nameOffsets) soundBytes.fill(0, offset, offset + nameLength);
      return soundBytes;
    },
    // The payload is copied and not repacked, because some models pad its last group.
    buildEditBuffer: ({ messages: [bytes] }) => [
      buildMessage('F0', bytes.subarray(1, 3), [0x03], bytes.subarray(6, -1)),
    ],
  };
}

interface ModelVariant {
  messageTypes: MessageType[];
  instrument: Omit<InstrumentDefinition, 'id' | 'name'>;
}

/** Describes the messages under one of a model's `headers`. A reply may arrive under any of them. */
function createVariant(
  model: SequentialModel,
  kind: PatchKind,
  header: string,
  headers: string[],
): ModelVariant {
  const { messageLength, bankSize, bankCount, writableBankCount = bankCount } = model;
  const records = [{ kind, length: SEVEN_IN_EIGHT_CODEC.getDataLength(messageLength - 7) }];
  const storedProgram: MessageType = {
    header: `${header} 02`,
    label: 'Stored program',
    effect: 'stored',
    lengths: [messageLength],
    payload: { offset: 6, codec: SEVEN_IN_EIGHT_CODEC },
    records,
    getSlotIndex: (bytes) => (bytes[5] < bankSize ? bytes[4] * bankSize + bytes[5] : null),
    notes: (bytes) =>
      bytes[4] >= writableBankCount || bytes[5] >= bankSize
        ? ['This program is addressed to a slot that the instrument may not be able to write.']
        : [],
  };
  const currentProgram: MessageType = {
    header: `${header} 03`,
    label: 'Current program',
    effect: 'edit-buffer',
    lengths: [messageLength - 2],
    payload: { offset: 4, codec: SEVEN_IN_EIGHT_CODEC },
    records,
  };
  const globalSettings: MessageType = {
    header: `${header} 0F`,
    label: 'Global settings',
    effect: 'settings',
  };

  const createRequest = (
    id: string,
    command: string,
    reply: MessageType,
    slotCount?: number,
  ): SimpleRequest =>
    createSimpleRequest(
      { gap: SEQUENTIAL_GAP },
      {
        id,
        label: String(reply.label),
        header: `${header} ${command}`,
        reply,
        getReplyHeaders: (address) =>
          headers.map((replyHeader) => extendHeader(reply.header.replace(header, replyHeader), address)),
        ...(slotCount !== undefined && {
          slots: { label: 'Program', count: slotCount, formatSlot: createSlotFormatter(model) },
          getAddress: (slotIndex) => splitSlotIndex(slotIndex, bankSize),
        }),
      },
    );
  const programRequest = createRequest('program', '05', storedProgram, writableBankCount * bankSize);
  const requests = [
    createRequest('current', '06', currentProgram),
    programRequest,
    createRequest('globals', '0E', globalSettings),
  ];
  return {
    messageTypes: [
      storedProgram,
      currentProgram,
      globalSettings,
      { header: `${header} 5C`, label: 'Playlist', effect: 'stored' },
      ...listRequestTypes(requests),
      createFallbackType(header),
    ],
    instrument: { setupSteps: SEQUENTIAL_SETUP_STEPS, requests, backup: [programRequest] },
  };
}

/** Messages that only one model has. */
export interface ModelExtension {
  messageTypes?: readonly MessageType[];
  requests?: readonly SimpleRequest[];
  backup?: readonly SimpleRequest[];
  backupOmits?: string;
}

export function createSequentialFormat(model: SequentialModel, extension: ModelExtension = {}): SysexFormat {
  const { messageTypes = [], requests = [], backup = [], backupOmits } = extension;
  const manufacturer = model.isOberheim ? 'Oberheim' : 'Sequential';
  const id = `${manufacturer.toLowerCase()}-${model.id}`;
  const headers = listModelCodes(model).map((code) => `F0 ${code}`);
  const kind = createProgramKind(model);
  const variants = headers.map((header) => createVariant(model, kind, header, headers));
  const { instrument } = variants[0];
  return {
    id,
    manufacturer,
    model: model.name,
    recognition: model.published === 'nothing' ? 'community' : 'published',
    hasCommunityNames: model.published === 'layout',
    isCheckedOnRealDump: true,
    sources:
      model.published === 'nothing'
        ? ['christofmuc/KnobKraft-orm']
        : ['MIDI appendices of Sequential’s manuals', 'christofmuc/KnobKraft-orm', 'eclab/edisyn'],
    gap: SEQUENTIAL_GAP,
    formatByteOffset: 3,
    messageTypes: [
      ...variants.flatMap((variant) => variant.messageTypes),
      ...messageTypes,
      ...listRequestTypes(requests),
    ],
    instruments: [
      {
        ...instrument,
        id,
        name: model.name,
        requests: instrument.requests?.concat(requests),
        backup: instrument.backup?.concat(backup),
        backupOmits,
      },
      ...(model.alternateName
        ? [{ ...variants[1].instrument, id: `${id}-keyboard`, name: model.alternateName }]
        : []),
    ],
  };
}
