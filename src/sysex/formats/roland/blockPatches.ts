import type { DumpLayout, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type {
  InstrumentDefinition,
  RequestPreset,
  RequestStep,
} from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { createAsciiName } from '@/src/sysex/formats/commonFields';
import { extendHeader } from '@/src/sysex/formats/messageBuilders';
import { formatOrdinal } from '@/src/sysex/formats/slotLabels';
import {
  buildDataRequest,
  createFrameTypes,
  createRolandType,
  DATA_SET_GAP,
  DEVICE_ID_FIELD,
  getCommandOffset,
  getDataSetHeader,
  ROLAND_DEVICE,
  ROLAND_SETUP_STEPS,
} from './frame';

// Models that send a patch as one message per block. Of the four address bytes, the first two
// select the patch and the third selects the block.

interface Block {
  label: string;
  addressByte: number;
  /** The data length on each of the model's instruments, or one length for all. */
  sizes: readonly number[];
}

interface BlockModel extends Pick<
  SysexFormat,
  'id' | 'model' | 'recognition' | 'isCheckedOnRealDump' | 'sources'
> {
  modelId: string;
  temporaryAddress: readonly [number, number];
  /** The address of slot 0. */
  storedAddress: readonly [number, number];
  slotCount: number;
  blocks: readonly Block[];
  instruments: readonly Pick<InstrumentDefinition, 'id' | 'name'>[];
}

function listToneBlocks(addressBytes: readonly number[], sizes: readonly number[]): Block[] {
  return addressBytes.map((addressByte, index) => ({ label: `tone ${index + 1}`, addressByte, sizes }));
}

const MODELS: readonly BlockModel[] = [
  {
    id: 'roland-jv80',
    model: 'JV-80',
    recognition: 'community',
    isCheckedOnRealDump: false,
    sources: ['christofmuc/KnobKraft-orm', 'eclab/edisyn'],
    modelId: '46',
    temporaryAddress: [0x00, 0x08],
    storedAddress: [0x01, 0x40],
    slotCount: 64,
    blocks: [
      { label: 'common', addressByte: 0x20, sizes: [34] },
      ...listToneBlocks([0x28, 0x29, 0x2a, 0x2b], [115, 116, 117]),
    ],
    instruments: [
      { id: 'roland-jv80', name: 'JV-80' },
      { id: 'roland-jv880', name: 'JV-880' },
      { id: 'roland-jv90', name: 'JV-90' },
    ],
  },
  {
    id: 'roland-jv1080',
    model: 'JV-1080',
    recognition: 'published',
    isCheckedOnRealDump: true,
    sources: ['JV-1080 MIDI implementation', 'christofmuc/KnobKraft-orm'],
    modelId: '6A',
    temporaryAddress: [0x03, 0x00],
    storedAddress: [0x11, 0x00],
    slotCount: 128,
    blocks: [
      { label: 'common', addressByte: 0x00, sizes: [72, 74] },
      ...listToneBlocks([0x10, 0x12, 0x14, 0x16], [129]),
    ],
    instruments: [
      { id: 'roland-jv1080', name: 'JV-1080 and XP-50' },
      { id: 'roland-jv2080', name: 'JV-2080' },
    ],
  },
  {
    id: 'roland-xv',
    model: 'XV',
    recognition: 'community',
    isCheckedOnRealDump: true,
    sources: ['christofmuc/KnobKraft-orm'],
    modelId: '00 10',
    temporaryAddress: [0x1f, 0x00],
    storedAddress: [0x30, 0x00],
    slotCount: 128,
    blocks: [
      { label: 'common', addressByte: 0x00, sizes: [79] },
      { label: 'multi-effects', addressByte: 0x02, sizes: [145] },
      { label: 'chorus', addressByte: 0x04, sizes: [52] },
      { label: 'reverb', addressByte: 0x06, sizes: [83] },
      { label: 'tone mix table', addressByte: 0x10, sizes: [41] },
      ...listToneBlocks([0x20, 0x22, 0x24, 0x26], [137]),
    ],
    instruments: [{ id: 'roland-xv', name: 'XV-3080 and XV-5080' }],
  },
];

function getBlockSize({ sizes }: Block, instrumentIndex: number): number {
  return sizes[instrumentIndex] ?? sizes[0];
}

/** Returns the count of bytes around a block's data: header, command, address, checksum and F7. */
function getFrameLength({ modelId }: BlockModel): number {
  return getCommandOffset(modelId) + 7;
}

function createLayout(model: BlockModel, kind: PatchKind, effect: 'stored' | 'edit-buffer'): DumpLayout {
  const addressOffset = getCommandOffset(model.modelId) + 1;
  const payload = { offset: addressOffset + 4 };
  const frameLength = getFrameLength(model);
  const isStored = effect === 'stored';
  const dataSetHeader = getDataSetHeader(model.modelId);
  const patchHeader = isStored
    ? `${extendHeader(dataSetHeader, [model.storedAddress[0]])} nn`
    : extendHeader(dataSetHeader, model.temporaryAddress);
  const getSlotIndex = (bytes: Uint8Array): number => bytes[addressOffset + 1] - model.storedAddress[1];
  return {
    label: isStored ? 'Stored patch' : 'Current patch',
    patch: kind,
    parts: model.blocks.map(({ label, addressByte, sizes }) => ({
      types: [
        createRolandType({
          header: extendHeader(patchHeader, [addressByte, 0x00]),
          label: `Patch ${label}`,
          effect,
          lengths: sizes.map((size) => frameLength + size),
          payload,
          ...(isStored && { getSlotIndex, matches: (bytes) => getSlotIndex(bytes) >= 0 }),
        }),
      ],
      requiredAs: label,
      dataLength: (bytes) => sizes.find((size) => frameLength + size === bytes.length) ?? sizes[0],
    })),
  };
}

/** Requests each block of the patch at `patchAddress` with its size on the instrument at `instrumentIndex`. */
function requestPatch(
  model: BlockModel,
  instrumentIndex: number,
  deviceId: number,
  patchAddress: readonly number[],
): RequestStep[] {
  return model.blocks.map((block) => {
    const address = [...patchAddress, block.addressByte, 0x00];
    const request = buildDataRequest(model.modelId, deviceId, address, getBlockSize(block, instrumentIndex));
    return createRequestStep(request, extendHeader(getDataSetHeader(model.modelId), address));
  });
}

/** Returns whether each message has the size of a block of the instrument at `instrumentIndex`. */
function hasBlockSizes(model: BlockModel, instrumentIndex: number, messages: readonly Uint8Array[]): boolean {
  const frameLength = getFrameLength(model);
  return messages.every(({ length }) =>
    model.blocks.some((block) => frameLength + getBlockSize(block, instrumentIndex) === length),
  );
}

function createBlockFormat(model: BlockModel): SysexFormat {
  const { modelId, temporaryAddress, storedAddress } = model;
  const commandOffset = getCommandOffset(modelId);
  const kind: PatchKind = {
    noun: 'patch',
    name: createAsciiName(0, 12),
    buildEditBuffer: ({ messages }) =>
      messages.map((bytes) => {
        const copy = new Uint8Array(bytes);
        copy.set(temporaryAddress, commandOffset + 1);
        return copy;
      }),
  };
  const temporaryLayout = createLayout(model, kind, 'edit-buffer');
  const storedLayout = createLayout(model, kind, 'stored');
  const dumpLayouts = [temporaryLayout, storedLayout];
  return {
    id: model.id,
    manufacturer: 'Roland',
    model: model.model,
    recognition: model.recognition,
    isCheckedOnRealDump: model.isCheckedOnRealDump,
    sources: model.sources,
    gap: DATA_SET_GAP,
    device: ROLAND_DEVICE,
    formatByteOffset: commandOffset,
    messageTypes: [
      ...dumpLayouts.flatMap(({ parts }) => parts.flatMap((part) => part.types)),
      ...createFrameTypes(modelId),
    ],
    dumpLayouts,
    instruments: model.instruments.map((instrument, instrumentIndex) => {
      const currentRequest: RequestPreset = {
        id: 'current',
        label: 'Current patch',
        channel: DEVICE_ID_FIELD,
        gap: DATA_SET_GAP,
        readsBack: temporaryLayout.parts[0].types[0],
        canReadBack: (dumpMessages) => hasBlockSizes(model, instrumentIndex, dumpMessages),
        buildSteps: ({ channel }) => requestPatch(model, instrumentIndex, channel, temporaryAddress),
      };
      const storedRequest: RequestPreset = {
        ...currentRequest,
        id: 'patch',
        label: 'Stored patch',
        slots: { label: 'Patch', count: model.slotCount, formatSlot: formatOrdinal },
        readsBack: storedLayout.parts[0].types[0],
        buildSteps: ({ channel, slotIndex }) =>
          requestPatch(model, instrumentIndex, channel, [storedAddress[0], storedAddress[1] + slotIndex]),
      };
      return {
        ...instrument,
        setupSteps: ['Put the instrument in Patch mode.', ...ROLAND_SETUP_STEPS],
        requests: [currentRequest, storedRequest],
        backup: [storedRequest],
        backupOmits: 'performances and rhythm sets',
      };
    }),
  };
}

export const ROLAND_BLOCK_FORMATS: readonly SysexFormat[] = MODELS.map(createBlockFormat);
