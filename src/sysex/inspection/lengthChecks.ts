import { resolveValue, type RecognizedMessage } from '../descriptors/descriptor';
import { getTypeLengths } from '../registry';
import { readUint14 } from './checksums';

interface ByteCountMismatch {
  byteOffset: number;
  storedValue: number;
  /** The count that agrees with the message's length. */
  expectedValue: number;
}

export function hasWrongLength({ bytes, type, isWellFramed }: RecognizedMessage): boolean {
  const lengths = getTypeLengths(type, bytes);
  return isWellFramed && lengths.length > 0 && !lengths.includes(bytes.length);
}

/** Compares the byte count field with the message's length, unless that length is itself wrong. */
export function findByteCountMismatch(message: RecognizedMessage): ByteCountMismatch | null {
  const { bytes, type, isWellFramed } = message;
  const field = type?.byteCount;
  if (!field || !isWellFramed) return null;
  const byteOffset = resolveValue(field.offset, bytes);
  const storedValue = readUint14(bytes, byteOffset);
  const expectedValue = bytes.length - field.overhead;
  if (storedValue === expectedValue || storedValue === field.toleratedValue || hasWrongLength(message))
    return null;
  return { byteOffset, storedValue, expectedValue };
}
