import type { RecognizedMessage } from '../descriptors/descriptor';
import { listFramingProblems } from '../framing/framingProblem';
import { formatHexBytes } from '../hex';
import { getChecksumLayout, verifyChecksums } from '../inspection/checksums';
import { findByteCountMismatch, hasWrongLength } from '../inspection/lengthChecks';
import { describeFramingProblem, listMessageWarnings } from '../inspection/messageWarnings';
import { recognizeMessage } from '../registry';

export interface ByteProblem {
  /** An error blocks sending. */
  severity: 'error' | 'warning';
  /** For users. */
  text: string;
  byteOffset: number;
  /** The correct bytes at byteOffset, where they are certain. */
  correctBytes: Uint8Array | null;
}

export const MAX_PROBLEM_COUNT = 100;

function listChecksumProblems(message: RecognizedMessage): ByteProblem[] {
  const isWide = getChecksumLayout(message)?.algorithm.byteLength === 2;
  // At a wrong length, the byte in the checksum's position may be data.
  const isPositionCertain =
    !hasWrongLength(message) && (Boolean(message.type?.lengths) || !findByteCountMismatch(message));
  return verifyChecksums(message)
    .filter((check) => !check.isValid)
    .map(({ end, expectedValue }) => {
      const expectedBytes = Uint8Array.from(
        isWide ? [expectedValue >> 7, expectedValue & 0x7f] : [expectedValue],
      );
      const storedBytes = message.bytes.subarray(end, end + expectedBytes.length);
      return {
        severity: 'warning',
        text: `The checksum is ${formatHexBytes(storedBytes)} but should be ${formatHexBytes(expectedBytes)}.`,
        byteOffset: end,
        correctBytes: isPositionCertain ? expectedBytes : null,
      };
    });
}

/** Lists up to MAX_PROBLEM_COUNT problems of one message. Lengths and checksums need valid framing. */
export function listByteProblems(bytes: Uint8Array): ByteProblem[] {
  if (bytes.length === 0) return [];
  const message = recognizeMessage(bytes);
  if (!message.isWellFramed) {
    return listFramingProblems(bytes, MAX_PROBLEM_COUNT).map((problem) => ({
      severity: 'error',
      text: describeFramingProblem(bytes, problem),
      byteOffset: problem.kind === 'missing-f7' ? bytes.length : problem.byteOffset,
      correctBytes: null,
    }));
  }
  const lengthProblems = listMessageWarnings(message, []).map(({ text, byteOffset }): ByteProblem => ({
    severity: 'warning',
    text,
    byteOffset: byteOffset ?? bytes.length - 1,
    correctBytes: null,
  }));
  return lengthProblems.concat(listChecksumProblems(message)).slice(0, MAX_PROBLEM_COUNT);
}
