import type { RecognizedMessage } from '../descriptors/descriptor';
import { getTypeLengths, recognizeMessage } from '../registry';

const DEVICE_BYTE_OFFSET = 2;

/** In a single voice, the volca reads the byte before F7 as one enable bit per operator. */
const ALL_OPERATORS_ENABLED = 0x3f;

/**
 * Returns a copy of a DX7 voice or bank that a volca fm or fm2 accepts: device byte 00 and, in a single voice,
 * all six operators enabled in place of the checksum. Any other message is returned as it is.
 */
export function convertForVolca(bytes: Uint8Array): Uint8Array {
  const { type, isWellFramed } = recognizeMessage(bytes);
  if (!type?.volcaForm || !isWellFramed) return bytes;
  const copy = new Uint8Array(bytes);
  copy[DEVICE_BYTE_OFFSET] = 0x00;
  // At any other length, the byte before F7 may be a name character.
  if (type.volcaForm === 'voice' && getTypeLengths(type, bytes).includes(bytes.length)) {
    copy[copy.length - 2] = ALL_OPERATORS_ENABLED;
  }
  return copy;
}

/** Returns whether a single DX7 voice ends as one that was exported for a volca fm. */
export function hasVolcaOperatorMask({ bytes, type }: RecognizedMessage): boolean {
  return type?.volcaForm === 'voice' && bytes[bytes.length - 2] === ALL_OPERATORS_ENABLED;
}
