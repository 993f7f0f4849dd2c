import { concatenateBytes } from '@/src/sysex/bytes';
import { compileHeaderPattern } from '@/src/sysex/descriptors/headerPattern';
import { SYSEX_END } from '@/src/sysex/framing/statusBytes';
import { formatHexBytes } from '@/src/sysex/hex';

/** Builds a framed message from a header pattern, whose wildcard nibbles become 0, and the bytes that follow it. */
export function buildMessage(header: string, ...parts: readonly ArrayLike<number>[]): Uint8Array {
  return concatenateBytes([compileHeaderPattern(header).values, ...parts, [SYSEX_END]]);
}

/** Returns a copy of a framed message with `header` in place of the bytes before `payloadOffset`. */
export function replaceHeader(bytes: Uint8Array, payloadOffset: number, header: string): Uint8Array {
  return buildMessage(header, bytes.subarray(payloadOffset, -1));
}

/** Appends fixed bytes to a header pattern. */
export function extendHeader(header: string, bytes: readonly number[]): string {
  return bytes.length > 0 ? `${header} ${formatHexBytes(bytes)}` : header;
}
