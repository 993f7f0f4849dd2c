import { AddressMap, encodeAddress, readAddress } from '@/src/sysex/codecs/addressMap';
import type {
  Dump,
  MessageType,
  PatchKind,
  PatchLocation,
  RecognizedMessage,
  SysexFormat,
} from '@/src/sysex/descriptors/descriptor';
import { SYSEX_END } from '@/src/sysex/framing/statusBytes';
import { buildDataSet, createRolandType, getDataSetHeader, ROLAND_DEVICE } from './frame';

// Models with a one-byte ID and three-byte addresses, whose messages need not start or end with a patch.

const ADDRESS_OFFSET = 5;
const ADDRESS_WIDTH = 3;
const PAYLOAD = { offset: 8 };
/** A shorter message is a parameter edit, so it does not make its patch an incomplete dump. */
const MIN_BULK_DATA_LENGTH = 32;

interface MemoryAreaDefinition {
  label: string;
  effect: 'stored' | 'edit-buffer';
  address: readonly number[];
  kind: PatchKind;
  patchLength: number;
  patchCount: number;
  /** Distance between patches. Default: patchLength. */
  stride?: number;
  /** Count of bytes after the last patch that belong to the same dump. */
  trailingLength?: number;
  /** True when each patch is a dump of its own, because the instrument accepts and returns single patches. */
  hasSeparateDumps?: boolean;
  notes?: readonly string[];
}

export interface MemoryArea extends MemoryAreaDefinition {
  stride: number;
  type: MessageType;
  /** Returns the offset in the area of a message's first data byte. */
  getAreaOffset(bytes: Uint8Array): number;
}

export function createMemoryArea(modelId: string, definition: MemoryAreaDefinition): MemoryArea {
  const { label, effect, patchLength, patchCount, stride = patchLength, trailingLength = 0 } = definition;
  const startAddress = readAddress(definition.address, 0, ADDRESS_WIDTH);
  const getAreaOffset = (bytes: Uint8Array): number =>
    readAddress(bytes, ADDRESS_OFFSET, ADDRESS_WIDTH) - startAddress;
  const type = createRolandType({
    header: getDataSetHeader(modelId),
    matches(bytes) {
      const areaOffset = getAreaOffset(bytes);
      return areaOffset >= 0 && areaOffset < stride * patchCount + trailingLength;
    },
    label,
    effect,
    payload: PAYLOAD,
    getSlotIndex: (bytes) => (effect === 'stored' ? Math.floor(getAreaOffset(bytes) / stride) : null),
    notes: definition.notes,
  });
  return { ...definition, stride, type, getAreaOffset };
}

function getDataLength(bytes: Uint8Array): number {
  return bytes.length - PAYLOAD.offset - (bytes[bytes.length - 1] === SYSEX_END ? 2 : 0);
}

function describeMissingData({ kind, slotIndex }: PatchLocation): string {
  if (slotIndex === null) return `part of the ${kind.noun}`;
  return `part of ${kind.noun} ${kind.formatSlot?.(slotIndex) ?? slotIndex + 1}`;
}

/** Groups consecutive messages for one area and device. A repeated address starts the next dump. */
function groupArea(area: MemoryArea, messages: readonly RecognizedMessage[], startIndex: number): Dump {
  const addressMap = new AddressMap(area.stride, PAYLOAD);
  const deviceId = messages[startIndex].bytes[ROLAND_DEVICE.offset];
  let endIndex = startIndex;
  while (messages[endIndex]?.type === area.type) {
    const { bytes } = messages[endIndex];
    if (bytes[ROLAND_DEVICE.offset] !== deviceId) break;
    const areaOffset = area.getAreaOffset(bytes);
    if (area.hasSeparateDumps && endIndex > startIndex && areaOffset % area.stride === 0) break;
    if (!addressMap.addMessage(endIndex, areaOffset, getDataLength(bytes))) break;
    endIndex++;
  }
  const patches = addressMap
    .listRecordIndexes()
    .filter((recordIndex) => recordIndex < area.patchCount)
    .map((recordIndex): PatchLocation => {
      const segments = addressMap.listSegments(recordIndex, area.patchLength);
      const isIncomplete = segments.some((segment) => segment.messageIndex < 0);
      return {
        kind: area.kind,
        slotIndex: area.effect === 'stored' ? recordIndex : null,
        segments,
        isIncomplete,
      };
    });
  const hasBulkData = ({ segments }: PatchLocation): boolean =>
    segments.some(
      ({ messageIndex }) =>
        messageIndex >= 0 && getDataLength(messages[messageIndex].bytes) >= MIN_BULK_DATA_LENGTH,
    );
  const missingBlocks = patches
    .filter((patch) => patch.isIncomplete && hasBulkData(patch))
    .map(describeMissingData);
  return { label: area.label, startIndex, messageCount: endIndex - startIndex, missingBlocks, patches };
}

/** Returns the fields of a format whose patches lie in `areas`. */
export function createAreaGrouping(
  areas: readonly MemoryArea[],
): Pick<SysexFormat, 'groupDump' | 'patchKinds'> {
  return {
    patchKinds: areas.map((area) => area.kind),
    groupDump(messages, startIndex) {
      const area = areas.find(({ type }) => type === messages[startIndex].type);
      return area ? groupArea(area, messages, startIndex) : null;
    },
  };
}

/** Builds the data sets, of at most `packetLength` data bytes each, that write one patch of an area. */
export function buildAreaPatch(
  modelId: string,
  area: MemoryArea,
  patchIndex: number,
  data: Uint8Array,
  packetLength = 256,
): Uint8Array[] {
  const address = readAddress(area.address, 0, ADDRESS_WIDTH) + patchIndex * area.stride;
  return Array.from({ length: Math.ceil(data.length / packetLength) }, (_, packetIndex) => {
    const offset = packetIndex * packetLength;
    return buildDataSet(
      modelId,
      encodeAddress(address + offset, ADDRESS_WIDTH),
      data.subarray(offset, offset + packetLength),
    );
  });
}
