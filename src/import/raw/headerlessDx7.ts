import { BANK_VOICE_COUNT, PACKED_VOICE_LENGTH } from '@/src/sysex/formats/yamaha/dx7Voice';
import { buildBulkMessage, DATA_OFFSET } from '@/src/sysex/formats/yamaha/frame';
import { getFramingProblem } from '@/src/sysex/framing/framingProblem';
import { findStatusByte, MAX_DATA_BYTE, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { extractPatch } from '@/src/sysex/patches/patchOperations';
import { formatCount } from '@/src/sysex/quantities';
import { MAX_FILE_MESSAGES } from '../limits';
import type { FileContent } from '../types';

const VOICE_FORMAT = 0x00;
const BANK_FORMAT = 0x09;
const UNPACKED_VOICE_LENGTH = 155;
const BANK_BYTES = BANK_VOICE_COUNT * PACKED_VOICE_LENGTH;
/** In both layouts a voice ends with its transpose value and its name. */
const NAME_BYTES = 10;
const MAX_TRANSPOSE = 48;

function hasSmallValues(bytes: Uint8Array, minFraction: number): boolean {
  let missingCount = Math.ceil(bytes.length * minFraction);
  for (let offset = 0; offset < bytes.length; offset++) {
    if (bytes[offset] < 9 && --missingCount === 0) return true;
  }
  return false;
}

/**
 * DX7 voices have mostly printable names, which 4-operator voices lack at these offsets, and many values
 * below 9, which text lacks. Real banks hold some corrupt and out-of-range bytes, so only a file of another
 * voice count, where the length is weak evidence, must be free of them.
 */
function holdsVoices(bytes: Uint8Array, voiceByteCount: number): boolean {
  const voiceCount = bytes.length / voiceByteCount;
  if (!Number.isInteger(voiceCount) || voiceCount === 0 || voiceCount > MAX_FILE_MESSAGES) return false;
  const isBankSized = voiceCount === BANK_VOICE_COUNT;
  if (!isBankSized && findStatusByte(bytes, 0, bytes.length) < bytes.length) return false;

  let printableCount = 0;
  let validTransposeCount = 0;
  for (
    let nameOffset = voiceByteCount - NAME_BYTES;
    nameOffset < bytes.length;
    nameOffset += voiceByteCount
  ) {
    if (bytes[nameOffset - 1] <= MAX_TRANSPOSE) validTransposeCount++;
    for (let offset = nameOffset; offset < nameOffset + NAME_BYTES; offset++) {
      if (bytes[offset] >= 0x20 && bytes[offset] <= MAX_DATA_BYTE) printableCount++;
    }
  }
  if (printableCount < 0.75 * voiceCount * NAME_BYTES) return false;
  const sample = bytes.subarray(0, BANK_VOICE_COUNT * voiceByteCount);
  if (validTransposeCount < 0.9 * voiceCount) return isBankSized && hasSmallValues(sample, 1 / 8);
  // Valid transpose values in a whole bank are evidence enough to admit voices with random parameters.
  return hasSmallValues(sample, voiceCount >= BANK_VOICE_COUNT ? 1 / 16 : 1 / 4);
}

function frameData(formatByte: number, data: Uint8Array): Uint8Array {
  if (findStatusByte(data, 0, data.length) === data.length) return buildBulkMessage(formatByte, data);
  // Bit 7 does not affect the checksum, so corrupt bytes are masked to compute it and then stored as found.
  const bytes = buildBulkMessage(
    formatByte,
    data.map((byte) => byte & MAX_DATA_BYTE),
  );
  bytes.set(data, DATA_OFFSET);
  return bytes;
}

function splitEvenly(bytes: Uint8Array, byteCount: number): Uint8Array[] {
  const length = Math.floor(bytes.length / byteCount);
  return Array.from({ length }, (_, index) => bytes.subarray(index * byteCount, (index + 1) * byteCount));
}

/** Voices that do not fill a bank become single voices: a padded bank would overwrite stored sounds. */
function framePackedVoices(bytes: Uint8Array): Uint8Array[] {
  const messages = splitEvenly(bytes, BANK_BYTES).map((data) => frameData(BANK_FORMAT, data));
  const remainder = bytes.subarray(messages.length * BANK_BYTES);
  if (remainder.length === 0) return messages;

  const paddedData = new Uint8Array(BANK_BYTES);
  paddedData.set(remainder);
  const inspection = inspectMessages([frameData(BANK_FORMAT, paddedData)]);
  for (let patchIndex = 0; patchIndex < remainder.length / PACKED_VOICE_LENGTH; patchIndex++) {
    messages.push(...extractPatch(inspection, patchIndex));
  }
  return messages;
}

/** Frames a file that holds only packed or unpacked DX7 voices. Returns null for any other file. */
export function readHeaderlessDx7(fileBytes: Uint8Array): FileContent | null {
  if (fileBytes[0] === SYSEX_START) return null;
  const voiceByteCount = [PACKED_VOICE_LENGTH, UNPACKED_VOICE_LENGTH].find((byteCount) =>
    holdsVoices(fileBytes, byteCount),
  );
  if (voiceByteCount === undefined) return null;

  const messages =
    voiceByteCount === PACKED_VOICE_LENGTH
      ? framePackedVoices(fileBytes)
      : splitEvenly(fileBytes, voiceByteCount).map((data) => frameData(VOICE_FORMAT, data));
  const voices = formatCount(fileBytes.length / voiceByteCount, 'DX7 voice');
  return {
    messages: messages.map((bytes) => ({
      bytes,
      termination: 'f7',
      isWellFramed: getFramingProblem(bytes) === null,
      pauseAfterMs: null,
    })),
    notes: [`The file held ${voices} without a SysEx header. The header and checksum were added.`],
    isReframed: true,
    originalBytes: fileBytes,
  };
}
