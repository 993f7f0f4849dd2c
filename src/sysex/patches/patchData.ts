import { decodeRange, PLAIN_CODEC } from '../codecs/PayloadCodec';
import type {
  PatchKind,
  PatchLocation,
  PatchSegment,
  Payload,
  RecognizedMessage,
} from '../descriptors/descriptor';
import { findStatusByte, SYSEX_END } from '../framing/statusBytes';
import { decodeName } from './names';

type Messages = readonly RecognizedMessage[];

/** Returns the count of data bytes between the start of the payload and F7, or the end of a partial message. */
export function getAvailableDataLength(bytes: Uint8Array, payload: Payload): number {
  const payloadEnd = bytes[bytes.length - 1] === SYSEX_END ? bytes.length - 1 : bytes.length;
  const encodedLength = Math.max(0, payloadEnd - payload.offset);
  return payload.codec ? payload.codec.getDataLength(encodedLength) : encodedLength;
}

/** Returns the message bytes that hold a segment; `end` is exclusive. */
export function getSegmentByteRange({ payload, dataOffset, length }: PatchSegment): {
  start: number;
  end: number;
} {
  const codec = payload.codec ?? PLAIN_CODEC;
  return {
    start: payload.offset + Math.min(codec.getEncodedLength(dataOffset), codec.getEncodedOffset(dataOffset)),
    end: payload.offset + codec.getEncodedLength(dataOffset + length),
  };
}

/** Returns the parts of `segments` that hold `length` patch data bytes from `offset`. */
export function sliceSegments(
  segments: readonly PatchSegment[],
  offset: number,
  length: number,
): PatchSegment[] {
  const slices: PatchSegment[] = [];
  let segmentOffset = 0;
  for (const { messageIndex, payload, dataOffset, length: segmentLength } of segments) {
    const start = Math.max(offset - segmentOffset, 0);
    const end = Math.min(offset + length - segmentOffset, segmentLength);
    if (start < end)
      slices.push({ messageIndex, payload, dataOffset: dataOffset + start, length: end - start });
    segmentOffset += segmentLength;
  }
  return slices;
}

function isSegmentPresent(messages: Messages, segment: PatchSegment): boolean {
  if (segment.messageIndex < 0) return false;
  const availableLength = getAvailableDataLength(messages[segment.messageIndex].bytes, segment.payload);
  return segment.dataOffset + segment.length <= availableLength;
}

function readSegment(
  messages: Messages,
  { messageIndex, payload, dataOffset, length }: PatchSegment,
): Uint8Array {
  if (messageIndex < 0) return new Uint8Array(length);
  const { bytes } = messages[messageIndex];
  if (payload.codec) return decodeRange(payload.codec, bytes, payload.offset, dataOffset, length);
  // Not subarray(): for a Node Buffer it returns a Buffer, whose slice() does not copy.
  return new Uint8Array(bytes.buffer, bytes.byteOffset + payload.offset + dataOffset, length);
}

/** Decodes and concatenates segments that are present. The result may be a view of a message: do not modify it. */
export function readSegments(messages: Messages, segments: readonly PatchSegment[]): Uint8Array {
  if (segments.length === 1) return readSegment(messages, segments[0]);
  const data = new Uint8Array(segments.reduce((length, segment) => length + segment.length, 0));
  let offset = 0;
  for (const segment of segments) {
    data.set(readSegment(messages, segment), offset);
    offset += segment.length;
  }
  return data;
}

/** Returns whether the patch's name is present or, for a patch without a name, its first segment. */
export function isPatchListed(messages: Messages, { kind, segments, isIncomplete }: PatchLocation): boolean {
  const nameSegments = kind.name ? sliceSegments(segments, kind.name.offset, kind.name.length) : [];
  if (nameSegments.length > 0 && nameSegments.every((segment) => isSegmentPresent(messages, segment)))
    return true;
  const isNameOptional = nameSegments.every((segment) => segment.messageIndex < 0);
  return isNameOptional && !isIncomplete && segments.length > 0 && isSegmentPresent(messages, segments[0]);
}

/** Returns whether all required data of the patch is present and free of bytes above 7F. */
export function isPatchIntact(messages: Messages, location: PatchLocation): boolean {
  if (location.isIncomplete) return false;
  return location.segments.every((segment) => {
    if (segment.messageIndex < 0) return true;
    if (!isSegmentPresent(messages, segment)) return false;
    const { bytes, isWellFramed } = messages[segment.messageIndex];
    if (isWellFramed) return true;
    const { start, end } = getSegmentByteRange(segment);
    return findStatusByte(bytes, start, end) === end;
  });
}

/** Returns null when the format has no name field or the field is absent. */
export function readPatchName(messages: Messages, { kind, segments }: PatchLocation): string | null {
  if (!kind.name) return null;
  const nameSegments = sliceSegments(segments, kind.name.offset, kind.name.length);
  if (!nameSegments.every((segment) => isSegmentPresent(messages, segment))) return null;
  const codes = readSegments(messages, nameSegments);
  return codes.length === kind.name.length ? decodeName(codes, 0, kind.name) : null;
}

/** Returns the slot as the panel shows it; a patch without a slot gets its 1-based position in the entry. */
export function formatPatchSlot({ kind, slotIndex }: PatchLocation, patchIndex: number): string {
  if (slotIndex === null) return String(patchIndex + 1);
  return kind.formatSlot ? kind.formatSlot(slotIndex) : String(slotIndex + 1);
}

/** Returns the message that holds the name of a listed patch, or else the start of its data. */
export function getPatchMessageIndex({ kind, segments }: PatchLocation): number {
  const nameSegment =
    kind.name && segments.length > 1 ? sliceSegments(segments, kind.name.offset, 1)[0] : null;
  return nameSegment && nameSegment.messageIndex >= 0 ? nameSegment.messageIndex : segments[0].messageIndex;
}

export function getSoundType({ format }: RecognizedMessage, kind: PatchKind): string {
  return kind.soundType ?? `${format?.id}/${kind.noun}`;
}
