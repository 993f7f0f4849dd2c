import { assertInRange } from '../assertInRange';
import type { DeviceField, RecognizedMessage } from '../descriptors/descriptor';
import { verifyChecksums, writeChecksums } from '../inspection/checksums';
import { recognizeMessage } from '../registry';

const DEFAULT_CHANNEL_COUNT = 16;

export function getDeviceField({ bytes, format, type }: RecognizedMessage): DeviceField | null {
  const field = type?.device === undefined ? format?.device : type.device;
  return field && field.offset < bytes.length - 1 ? field : null;
}

/** Returns the highest channel of the message's device field, or 0 without one. */
export function getDeviceChannelCount(message: RecognizedMessage): number {
  const field = getDeviceField(message);
  return field ? (field.channelCount ?? DEFAULT_CHANNEL_COUNT) : 0;
}

/** Returns the raw bits of the device field, which may be a broadcast ID. */
export function readDeviceValue(message: RecognizedMessage): number | null {
  const field = getDeviceField(message);
  return field && message.bytes[field.offset] & field.mask;
}

/** Writes the device field in place, if the message has one. Checksums are not updated. */
export function writeDeviceValue(message: RecognizedMessage, value: number): void {
  const field = getDeviceField(message);
  if (field) message.bytes[field.offset] = (message.bytes[field.offset] & ~field.mask) | (value & field.mask);
}

/** Returns the 1-based channel, or null when the message has none or addresses every device. */
export function getDeviceChannel(message: RecognizedMessage): number | null {
  const value = readDeviceValue(message);
  return value !== null && value < getDeviceChannelCount(message) ? value + 1 : null;
}

/**
 * Returns a copy addressed to the 1-based `channel`, with every covering checksum adjusted; an invalid one
 * stays invalid. A message without a device field, or with invalid framing, is returned as it is.
 */
export function setDeviceChannel(bytes: Uint8Array, channel: number): Uint8Array {
  const message = recognizeMessage(bytes);
  const channelCount = getDeviceChannelCount(message);
  if (channelCount === 0 || !message.isWellFramed) return bytes;
  assertInRange('channel', channel, 1, channelCount);
  const copy = { ...message, bytes: new Uint8Array(bytes) };
  writeDeviceValue(copy, channel - 1);
  writeChecksums(copy, verifyChecksums(message));
  return copy.bytes;
}
