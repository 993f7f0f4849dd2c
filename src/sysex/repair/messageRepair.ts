import { resolveValue, type PatchKind, type RecognizedMessage } from '../descriptors/descriptor';
import { MAX_DATA_BYTE, SYSEX_END } from '../framing/statusBytes';
import {
  getChecksumLayout,
  getChecksumResult,
  verifyChecksums,
  writeChecksums,
  writeUint14,
} from '../inspection/checksums';
import { findByteCountMismatch, hasWrongLength } from '../inspection/lengthChecks';
import { getTypeLengths, recognizeMessage } from '../registry';

export type FixKind = 'high-bits' | 'missing-f7' | 'missing-checksum' | 'byte-count' | 'checksum';

/** Returns the corrected bytes, or null when the fault is absent or its correction is uncertain. */
type Fix = (message: RecognizedMessage) => Uint8Array | null;

function hasValidChecksum(message: RecognizedMessage): boolean {
  return getChecksumResult(message, verifyChecksums(message)) === 'valid';
}

function appendBytes(bytes: Uint8Array, suffix: readonly number[]): Uint8Array {
  const result = new Uint8Array(bytes.length + suffix.length);
  result.set(bytes);
  result.set(suffix, bytes.length);
  return result;
}

const clearHighBits: Fix = ({ bytes, isWellFramed }) => {
  if (isWellFramed) return null;
  const dataEnd = bytes[bytes.length - 1] === SYSEX_END ? bytes.length - 1 : bytes.length;
  const result = bytes.map((byte, offset) => (offset > 0 && offset < dataEnd ? byte & MAX_DATA_BYTE : byte));
  return result.some((byte, offset) => byte !== bytes[offset]) ? result : null;
};

const appendEnd: Fix = ({ bytes, type }) => {
  if (bytes[bytes.length - 1] === SYSEX_END) return null;
  const result = appendBytes(bytes, [SYSEX_END]);
  const lengths = getTypeLengths(type, result);
  // At a shorter one of several lengths, the message may be a truncated longer one.
  if (lengths.length > 0) return result.length >= Math.max(...lengths) - 1 ? result : null;
  return hasValidChecksum(recognizeMessage(result)) ? result : null;
};

function isRecordInRange(kind: PatchKind, nameOffset: number, record: readonly number[]): boolean {
  return record.every((byte, offset) =>
    offset >= nameOffset ? byte >= 0x20 : byte <= (kind.getField?.(offset)?.range?.[1] ?? MAX_DATA_BYTE),
  );
}

/**
 * A message that is one byte short has lost its checksum or a data byte, and `missingValue` restores the sum at
 * any offset. Returns true only when the last record is in range as it stands and out of range with that value
 * inserted at any parameter. Only a record that ends in its name can show this, because a shift then moves a
 * parameter into the name.
 */
function areParametersAligned({ bytes, type }: RecognizedMessage, missingValue: number): boolean {
  const records = type?.records ? resolveValue(type.records, bytes) : [];
  if (records.length !== 1 || !type?.payload) return false;
  const [{ kind, length, count = 1 }] = records;
  const nameOffset = length - (kind.name?.length ?? 0);
  const recordOffset = type.payload.offset + (count - 1) * length;
  if (kind.name?.offset !== nameOffset || recordOffset + length !== bytes.length - 1) return false;
  const record = Array.from(bytes.subarray(recordOffset, -1));
  if (!isRecordInRange(kind, nameOffset, record)) return false;
  const shiftedRecords = Array.from({ length: nameOffset }, (_, offset) => [
    ...record.slice(0, offset),
    missingValue,
    ...record.slice(offset, -1),
  ]);
  if (count > 1) shiftedRecords.push(Array.from(bytes.subarray(recordOffset - 1, -2)));
  return !shiftedRecords.some((shiftedRecord) => isRecordInRange(kind, nameOffset, shiftedRecord));
}

const insertChecksum: Fix = (message) => {
  const { bytes, type } = message;
  if (!hasWrongLength(message) || !getTypeLengths(type, bytes).includes(bytes.length + 1)) return null;
  const result = recognizeMessage(appendBytes(bytes.subarray(0, -1), [0x00, SYSEX_END]));
  writeChecksums(result);
  return areParametersAligned(message, result.bytes[bytes.length - 1]) ? result.bytes : null;
};

const correctByteCount: Fix = (message) => {
  const mismatch = findByteCountMismatch(message);
  if (!mismatch || mismatch.expectedValue < 0) return null;
  const result = { ...message, bytes: new Uint8Array(message.bytes) };
  writeUint14(result.bytes, mismatch.byteOffset, mismatch.expectedValue);
  // Without a fixed length, only a checksum that covers the count can show that the count is at fault.
  const hasFixedLength = getTypeLengths(message.type, message.bytes).length > 0;
  return hasFixedLength || (!hasValidChecksum(message) && hasValidChecksum(result)) ? result.bytes : null;
};

const correctChecksums: Fix = (message) => {
  const checks = verifyChecksums(message);
  if (checks.every((check) => check.isValid)) return null;
  const result = { ...message, bytes: new Uint8Array(message.bytes) };
  writeChecksums(result);
  return result.bytes;
};

const FIXES: readonly (readonly [FixKind, Fix])[] = [
  ['high-bits', clearHighBits],
  ['missing-f7', appendEnd],
  ['missing-checksum', insertChecksum],
  ['byte-count', correctByteCount],
  ['checksum', correctChecksums],
];

interface RepairedMessage {
  bytes: Uint8Array;
  fixes: FixKind[];
}

/**
 * Applies every fix that a message needs. Returns null when it needs none, when its checksum layout is not known,
 * or when a fault would remain: a checksum over data of the wrong length would only hide the damage.
 */
export function repairMessage(
  original: RecognizedMessage,
  canClearHighBits: boolean,
): RepairedMessage | null {
  if (!getChecksumLayout(original)) return null;
  const fixes: FixKind[] = [];
  let message = original;
  for (const [kind, applyFix] of FIXES) {
    const bytes = kind !== 'high-bits' || canClearHighBits ? applyFix(message) : null;
    if (!bytes) continue;
    fixes.push(kind);
    message = recognizeMessage(bytes);
  }
  if (fixes.length === 0) return null;
  const isIntact = hasValidChecksum(message) && !hasWrongLength(message) && !findByteCountMismatch(message);
  return isIntact ? { bytes: message.bytes, fixes } : null;
}
