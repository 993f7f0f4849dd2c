import type { RecognizedMessage } from '../descriptors/descriptor';
import { getFramingProblem, type FramingProblem } from '../framing/framingProblem';
import { formatByteOffset, formatHexByte, formatHexOffset } from '../hex';
import { getTypeLengths } from '../registry';
import { hasVolcaOperatorMask } from '../transformations/volca';
import type { ChecksumCheck, MessageWarning } from './inspection';
import { findByteCountMismatch, hasWrongLength } from './lengthChecks';

export function describeFramingProblem(bytes: Uint8Array, { kind, byteOffset }: FramingProblem): string {
  if (kind === 'missing-f0') return 'The message does not start with F0.';
  if (kind === 'missing-f7') return 'The message does not end with F7.';
  return `Byte ${formatByteOffset(byteOffset)} is ${formatHexByte(bytes[byteOffset])}. Data bytes must be 7F or lower.`;
}

function describeFailedChecks(failedChecks: readonly ChecksumCheck[], checkCount: number): string {
  if (checkCount > 1) return `Wrong checksum in ${failedChecks.length} of ${checkCount} blocks.`;
  const [{ storedValue, expectedValue }] = failedChecks;
  return `Wrong checksum: ${formatHexOffset(storedValue, 2)}, expected ${formatHexOffset(expectedValue, 2)}.`;
}

/** Lists what is wrong with one message, in the user's words. */
export function listMessageWarnings(
  message: RecognizedMessage,
  checks: readonly ChecksumCheck[],
): MessageWarning[] {
  const { bytes, type } = message;
  const problem = message.isWellFramed ? null : getFramingProblem(bytes);
  if (problem) {
    return [
      { code: 'framing', text: describeFramingProblem(bytes, problem), byteOffset: problem.byteOffset },
    ];
  }
  const warnings: MessageWarning[] = [];
  if (hasWrongLength(message)) {
    const text = `Wrong length: ${bytes.length} bytes, expected ${getTypeLengths(type, bytes).join(' or ')}.`;
    warnings.push({ code: 'length', text, byteOffset: null });
  }
  const mismatch = findByteCountMismatch(message);
  if (mismatch && mismatch.expectedValue < 0) {
    warnings.push({
      code: 'length',
      text: 'Wrong length: the message ends inside its header.',
      byteOffset: null,
    });
  } else if (mismatch) {
    const text = `Wrong byte count: the message declares ${mismatch.storedValue} bytes and holds ${mismatch.expectedValue}.`;
    warnings.push({ code: 'byte-count', text, byteOffset: mismatch.byteOffset });
  }
  const failedChecks = checks.filter((check) => !check.isValid);
  if (failedChecks.length > 0) {
    const remark = hasVolcaOperatorMask(message) ? ' A voice that is made for a volca fm ends this way.' : '';
    const text = describeFailedChecks(failedChecks, checks.length) + remark;
    warnings.push({ code: 'checksum', text, byteOffset: failedChecks[0].end });
  }
  return warnings;
}

export function createIncompleteDumpWarning(missingBlocks: readonly string[]): MessageWarning {
  return {
    code: 'incomplete-dump',
    text: `Incomplete dump. Missing: ${missingBlocks.join(', ')}.`,
    byteOffset: null,
  };
}
