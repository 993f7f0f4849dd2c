import { findStatusByte, MAX_DATA_BYTE, SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { verifyChecksums } from '@/src/sysex/inspection/checksums';
import { recognizeMessage } from '@/src/sysex/registry';

const YAMAHA_ID = 0x43;
/** Message length by format byte: voice, performance bank, DX7II additional voice and bank data, voice bank. */
const DX7_MESSAGE_LENGTHS = new Map([
  [0x00, 163],
  [0x02, 4104],
  [0x05, 57],
  [0x06, 1128],
  [0x09, 4104],
]);
const MAX_LENGTH_FIELD_BYTES = 3;

/**
 * Returns a copy of a DX7 message with bit 7 of its checksum cleared, or null unless that bit is the only
 * framing fault and the other seven bits are correct.
 */
export function clearChecksumBit(bytes: Uint8Array): Uint8Array | null {
  const checksumOffset = bytes.length - 2;
  const isRestorable =
    bytes[1] === YAMAHA_ID &&
    bytes[2] < 0x10 &&
    DX7_MESSAGE_LENGTHS.get(bytes[3]) === bytes.length &&
    bytes[checksumOffset + 1] === SYSEX_END &&
    findStatusByte(bytes, 1, bytes.length) === checksumOffset;
  if (!isRestorable) return null;
  const restoredBytes = new Uint8Array(bytes);
  restoredBytes[checksumOffset] &= MAX_DATA_BYTE;
  return verifyChecksums(recognizeMessage(restoredBytes))[0]?.isValid ? restoredBytes : null;
}

/**
 * Returns a copy without the length field that a MIDI file puts after F0, or null unless that field has
 * several bytes, equals the remaining length and is the only framing fault.
 */
export function removeLengthField(bytes: Uint8Array): Uint8Array | null {
  let offset = 1;
  let declaredLength = 0;
  do {
    declaredLength = declaredLength * 128 + (bytes[offset] & MAX_DATA_BYTE);
  } while (bytes[offset++] > MAX_DATA_BYTE && offset <= MAX_LENGTH_FIELD_BYTES);
  const isRestorable =
    offset > 2 &&
    declaredLength === bytes.length - offset &&
    bytes[bytes.length - 1] === SYSEX_END &&
    findStatusByte(bytes, offset - 1, bytes.length) === bytes.length - 1;
  if (!isRestorable) return null;
  const restoredBytes = new Uint8Array(bytes.subarray(offset - 1));
  restoredBytes[0] = SYSEX_START;
  return restoredBytes;
}
