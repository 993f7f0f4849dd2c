import { findStatusByte, MAX_DATA_BYTE, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { countMessageBytes } from '@/src/sysex/quantities';
import { findMessageType, getExpectedLengths } from '@/src/sysex/registry';
import type { LocatedMessage } from './splitMessages';

/** The shortest real messages, such as a Yamaha request, have five bytes. */
const MIN_PLAUSIBLE_LENGTH = 5;
/** In random data, about one F0 in four million is followed by this many data bytes. */
const MIN_DISTINCTIVE_LENGTH = 23;
/** The count of stray F0 bytes that a wrapper may hold. */
const MAX_WRAPPER_FRAGMENT_COUNT = 2;
/** Padding repeats one value, which a line ending may precede. */
const MAX_PADDING_VALUE_COUNT = 3;
const TRAILER_SAMPLE_BYTES = 256;

/** Returns the length of the message up to its first status byte after F0. */
function getDataLength({ bytes, isWellFramed }: LocatedMessage): number {
  return isWellFramed ? bytes.length : findStatusByte(bytes, 1, bytes.length);
}

/** Whether the message has a known header and is too long to occur by chance. */
export function isRecognizedDump(message: LocatedMessage): boolean {
  const expectedLengths = getExpectedLengths(message.bytes, 0);
  const length = expectedLengths.includes(message.bytes.length)
    ? message.bytes.length
    : getDataLength(message);
  return expectedLengths.length > 0 && length >= MIN_DISTINCTIVE_LENGTH;
}

function isIntact({ bytes, isWellFramed }: LocatedMessage): boolean {
  return isWellFramed && bytes.length >= MIN_PLAUSIBLE_LENGTH;
}

function isMostlyData({ bytes }: LocatedMessage): boolean {
  const sample = bytes.subarray(1, Math.min(bytes.length - 1, 1024));
  return sample.filter((byte) => byte > MAX_DATA_BYTE).length <= Math.max(1, sample.length / 4);
}

/** Whether the range is empty or holds only channel, system common and real-time messages. */
function isMidiStream(bytes: Uint8Array, startOffset: number, endOffset: number): boolean {
  let dataByteCount = Infinity;
  for (let offset = startOffset; offset < endOffset; offset++) {
    dataByteCount = bytes[offset] > MAX_DATA_BYTE ? 0 : dataByteCount + 1;
    if (dataByteCount > 2 || bytes[offset] === SYSEX_START) return false;
  }
  return true;
}

/**
 * Whether the messages are only a few bytes of no known format in the middle of other data. Tables in
 * programs hold such sequences, whereas a wrapper ends with its messages or with padding.
 */
function isChanceMatch(fileBytes: Uint8Array, messages: LocatedMessage[]): boolean {
  const intactMessages = messages.filter(isIntact);
  const endOffset = intactMessages.at(-1)?.endOffset;
  if (endOffset === undefined || messages[0].startOffset === 0) return false;
  const trailer = fileBytes.subarray(endOffset, endOffset + TRAILER_SAMPLE_BYTES);
  return (
    countMessageBytes(intactMessages) < MIN_DISTINCTIVE_LENGTH &&
    messages.every(({ bytes }) => findMessageType(bytes) === null) &&
    new Set(trailer).size > MAX_PADDING_VALUE_COUNT &&
    !isMidiStream(trailer, 0, trailer.length)
  );
}

/**
 * Separates messages, damaged ones included, from F0 bytes that belong to a wrapper or to a file of another
 * type. Any binary file holds some F0 bytes, and a large one holds some well-framed sequences.
 */
export function selectMessages(fileBytes: Uint8Array, candidates: LocatedMessage[]): LocatedMessage[] {
  const manufacturerBytes = new Set(candidates.filter(isIntact).map(({ bytes }) => bytes[1]));

  let previousEndOffset: number | null = 0;
  const isPlausible = (message: LocatedMessage): boolean => {
    if (isIntact(message) || isRecognizedDump(message)) return true;
    if (message.bytes[1] > MAX_DATA_BYTE && !message.isWellFramed) return false;
    const dataLength = getDataLength(message);
    const hasContext =
      (previousEndOffset !== null && isMidiStream(fileBytes, previousEndOffset, message.startOffset)) ||
      // A manufacturer byte of 00 proves nothing, because wrappers are full of zeros.
      (dataLength >= MIN_PLAUSIBLE_LENGTH &&
        message.bytes[1] !== 0 &&
        manufacturerBytes.has(message.bytes[1])) ||
      (dataLength >= MIN_DISTINCTIVE_LENGTH &&
        manufacturerBytes.size === 0 &&
        dataLength * 2 >= fileBytes.length);
    return hasContext && isMostlyData(message);
  };
  const messages = candidates.filter((message) => {
    const isSelected = isPlausible(message);
    previousEndOffset = isSelected ? message.endOffset : null;
    return isSelected;
  });

  const isSysexFile =
    countMessageBytes(messages) * 2 >= fileBytes.length ||
    (candidates.length - messages.length <= MAX_WRAPPER_FRAGMENT_COUNT &&
      !isChanceMatch(fileBytes, messages));
  if (isSysexFile) return messages;

  // A disk image or a sequencer's project: only a known instrument's dumps and their companions are certain.
  const isCompleteDump = (message: LocatedMessage): boolean =>
    isRecognizedDump(message) && getExpectedLengths(message.bytes, 0).includes(message.bytes.length);
  const recognizedManufacturerBytes = new Set(messages.filter(isCompleteDump).map(({ bytes }) => bytes[1]));
  return messages.filter(
    (message) =>
      recognizedManufacturerBytes.has(message.bytes[1]) && (isIntact(message) || isRecognizedDump(message)),
  );
}
