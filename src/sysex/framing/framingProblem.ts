import { findStatusByte, SYSEX_END, SYSEX_START } from './statusBytes';

export interface FramingProblem {
  kind: 'missing-f0' | 'high-data-byte' | 'missing-f7';
  /** Offset of the offending byte. For `missing-f7` it is the last byte of the message. */
  byteOffset: number;
}

/** Lists up to maxCount framing problems of one message, in byte order. */
export function listFramingProblems(bytes: Uint8Array, maxCount: number): FramingProblem[] {
  const problems: FramingProblem[] = [];
  const hasStart = bytes[0] === SYSEX_START;
  const hasEnd = bytes[bytes.length - 1] === SYSEX_END;
  if (!hasStart) problems.push({ kind: 'missing-f0', byteOffset: 0 });

  const dataEndOffset = hasEnd ? bytes.length - 1 : bytes.length;
  let byteOffset = 0;
  while (problems.length < maxCount) {
    byteOffset = findStatusByte(bytes, byteOffset + 1, dataEndOffset);
    if (byteOffset === dataEndOffset) break;
    problems.push({ kind: 'high-data-byte', byteOffset });
  }

  if (!hasEnd && problems.length < maxCount) {
    problems.push({ kind: 'missing-f7', byteOffset: Math.max(0, bytes.length - 1) });
  }
  return problems;
}

/** Returns the first framing problem, or null for F0, then only bytes up to 7F, then F7. */
export function getFramingProblem(bytes: Uint8Array): FramingProblem | null {
  return listFramingProblems(bytes, 1)[0] ?? null;
}
