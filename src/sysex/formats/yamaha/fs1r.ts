import type { MessageType, PatchKind, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import type { RequestPreset, RequestStep } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { DEVICE_NUMBER_FIELD } from '@/src/sysex/formats/simpleRequests';
import { formatHexByte, formatHexBytes } from '@/src/sysex/hex';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';
import { buildRequestBytes, replaceAddress, YAMAHA_FORMAT_DEFAULTS } from './frame';
import { XG_BULK_GAP, XG_FRAME } from './xg';

const DUMP_HEADER = 'F0 43 0n 5E xx xx';
const ADDRESS_OFFSET = 6;

/** Addresses are high bytes. A voice has one edit buffer per part. */
const MEMORIES = [
  { label: 'Performance', dataLength: 400, nameLength: 12, storedAddress: 0x11, editAddresses: [0x10] },
  {
    label: 'Voice',
    dataLength: 608,
    nameLength: 10,
    storedAddress: 0x51,
    editAddresses: [0x40, 0x41, 0x42, 0x43],
  },
];

function createAddressRequest(channel: number, address: readonly number[]): RequestStep {
  return createRequestStep(
    buildRequestBytes(channel, [0x5e, ...address]),
    `${DUMP_HEADER} ${formatHexBytes(address)}`,
  );
}

const DEFINITIONS = MEMORIES.map(({ label, dataLength, nameLength, storedAddress, editAddresses }) => {
  const noun = label.toLowerCase();
  const firstEditAddress = [editAddresses[0], 0x00, 0x00];
  const kind: PatchKind = {
    noun,
    name: { offset: 0, length: nameLength, charset: ASCII_CHARSET },
    buildEditBuffer: ({ messages }) => [replaceAddress(messages[0], ADDRESS_OFFSET, firstEditAddress)],
  };
  const frame = { ...XG_FRAME, lengths: [dataLength + 11], records: [{ kind, length: dataLength }] };
  const storedType: MessageType = {
    ...frame,
    header: `${DUMP_HEADER} ${formatHexByte(storedAddress)} 00 nn`,
    label: `Stored ${noun}`,
    effect: 'stored',
    getSlotIndex: (bytes) => bytes[8],
  };
  const editTypes = editAddresses.map((address, partIndex) => ({
    ...frame,
    header: `${DUMP_HEADER} ${formatHexByte(address)} 00 00`,
    label: editAddresses.length > 1 ? `${label} of part ${partIndex + 1}` : `Current ${noun}`,
    effect: 'edit-buffer' as const,
  }));
  const requestDefaults = { channel: DEVICE_NUMBER_FIELD, gap: XG_BULK_GAP };
  const editRequest: RequestPreset = {
    ...requestDefaults,
    id: noun,
    label: editTypes[0].label,
    buildSteps: ({ channel }) => [createAddressRequest(channel, firstEditAddress)],
    readsBack: editTypes[0],
  };
  const storedRequest: RequestPreset = {
    ...requestDefaults,
    id: `stored-${noun}`,
    label: `Stored ${noun}`,
    slots: { label, count: 128, formatSlot: (slotIndex) => String(slotIndex + 1) },
    buildSteps: ({ channel, slotIndex }) => [createAddressRequest(channel, [storedAddress, 0x00, slotIndex])],
    readsBack: storedType,
  };
  return { types: [storedType, ...editTypes], editRequest, storedRequest };
});

export const FS1R_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-fs1r',
  model: 'FS1R',
  recognition: 'community',
  isCheckedOnRealDump: true,
  sources: ['christofmuc/KnobKraft-orm'],
  gap: XG_BULK_GAP,
  messageTypes: [
    ...DEFINITIONS.flatMap(({ types }) => types),
    { ...XG_FRAME, header: 'F0 43 0n 5E', label: 'Bulk dump', effect: 'unknown' },
    { header: 'F0 43 1n 5E', label: 'Parameter change', effect: 'unknown' },
    { header: 'F0 43 2n 5E', label: 'Dump request', effect: 'request', lengths: [8] },
  ],
  instruments: [
    {
      id: 'yamaha-fs1r',
      name: 'FS1R',
      setupSteps: ['Connect both MIDI IN and MIDI OUT, and choose the device number of the FS1R here.'],
      requests: DEFINITIONS.flatMap(({ editRequest, storedRequest }) => [editRequest, storedRequest]),
      backup: DEFINITIONS.map(({ storedRequest }) => storedRequest),
      backupOmits: 'formant sequences',
    },
  ],
};
