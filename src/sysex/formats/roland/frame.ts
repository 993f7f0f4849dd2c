import { encodeAddress } from '@/src/sysex/codecs/addressMap';
import type { ChecksumLayout, DeviceField, Gap, MessageType } from '@/src/sysex/descriptors/descriptor';
import type { ChannelField } from '@/src/sysex/descriptors/instrumentDescriptor';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { createComplementChecksum } from '@/src/sysex/inspection/checksums';

// Frame: F0 41 <device ID> <model ID> <command> <address> <data or size> <checksum> F7.

export const ROLAND_DEVICE: DeviceField = { offset: 2, mask: 0x7f, channelCount: 32 };
export const DEVICE_ID_FIELD: ChannelField = { label: 'Device ID', count: 32, defaultChannel: 17 };

/** Roland's manuals ask for more than 20 ms between data set (DT1) messages. */
export const DATA_SET_GAP: Gap = { ms: 21, source: 'documented' };

export const ROLAND_SETUP_STEPS = [
  'In the instrument’s MIDI settings, look up the device ID or unit number. It is 17 unless you changed it.',
  'Switch the reception of exclusive messages on.',
  'Before you restore stored sounds, switch memory and exclusive protection off.',
];

/**
 * Returns the offset of the command byte. A model ID is up to four 00 bytes and one other byte,
 * or three bytes that start with 01 05 or 01 06.
 */
export function findCommandOffset(bytes: Uint8Array): number {
  if (bytes[3] === 0x01 && (bytes[4] === 0x05 || bytes[4] === 0x06)) return 6;
  let offset = 3;
  while (offset < 7 && bytes[offset] === 0x00) offset++;
  return offset + 1;
}

/** Bytes 30 to 71 at offset 2 are opcodes of the formats before 1987. */
function hasDeviceId(bytes: Uint8Array): boolean {
  return bytes[2] < 0x30 || bytes[2] > 0x71;
}

const ROLAND_CHECKSUM: ChecksumLayout = {
  algorithm: createComplementChecksum('Roland'),
  ranges: (bytes) => [{ start: findCommandOffset(bytes) + 1, end: bytes.length - 2 }],
};

/** Adds the frame's checksum and its condition on the device ID to a type. */
export function createRolandType(type: MessageType): MessageType {
  const { matches } = type;
  return {
    checksum: ROLAND_CHECKSUM,
    ...type,
    matches: matches ? (bytes) => hasDeviceId(bytes) && matches(bytes) : hasDeviceId,
  };
}

export function getDataSetHeader(modelId: string): string {
  return `F0 41 dd ${modelId} 12`;
}

function getRequestHeader(modelId: string): string {
  return `F0 41 dd ${modelId} 11`;
}

export function getCommandOffset(modelId: string): number {
  return 3 + modelId.split(' ').length;
}

/** On later models, an RQ1 to an address that starts with 0F is a command, such as "write the patch". */
export const DATA_REQUEST: Omit<MessageType, 'header'> = {
  label: 'Data request',
  effect: (bytes) => (bytes[findCommandOffset(bytes) + 1] === 0x0f ? 'unknown' : 'request'),
};

/** Creates a model's request (RQ1) type, and its data set type for the addresses that no other type claims. */
export function createFrameTypes(modelId: string, dataSet: Partial<MessageType> = {}): MessageType[] {
  return [
    createRolandType({ header: getDataSetHeader(modelId), label: 'Data set', effect: 'unknown', ...dataSet }),
    createRolandType({ ...DATA_REQUEST, header: getRequestHeader(modelId) }),
  ];
}

/** Builds a request (RQ1) for `size` bytes. `deviceId` is 1-based, as the panel shows it. */
export function buildDataRequest(
  modelId: string,
  deviceId: number,
  address: readonly number[],
  size: number,
): Uint8Array {
  const body = Uint8Array.from([...address, ...encodeAddress(size, address.length)]);
  const checksum = ROLAND_CHECKSUM.algorithm.compute(body, 0, body.length);
  const bytes = buildMessage(getRequestHeader(modelId), body, [checksum]);
  bytes[ROLAND_DEVICE.offset] = deviceId - 1;
  return bytes;
}

/** Builds a data set for a PatchKind conversion: its device ID and checksum are left at 0. */
export function buildDataSet(modelId: string, address: readonly number[], data: Uint8Array): Uint8Array {
  return buildMessage(getDataSetHeader(modelId), address, data, [0x00]);
}
