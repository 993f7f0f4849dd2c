import { PLAIN_CODEC } from '../codecs/PayloadCodec';
import { resolveValue, type FieldInfo, type PatchKind } from '../descriptors/descriptor';
import { SYSEX_END, SYSEX_START } from '../framing/statusBytes';
import { getSegmentByteRange } from '../patches/patchData';
import { getDeviceField } from '../transformations/deviceChannel';
import { getChecksumLayout, listChecksumRanges } from './checksums';
import type { InspectedMessage, Inspection } from './inspection';

interface MessageField extends FieldInfo {
  /** The patch whose data holds the byte; null for a byte of the frame. */
  patchIndex: number | null;
}

function describePatchByte(kind: PatchKind, dataOffset: number, isEncoded: boolean): FieldInfo {
  const nameIndex = kind.name ? dataOffset - kind.name.offset : -1;
  if (kind.name && nameIndex >= 0 && nameIndex < kind.name.length)
    return { name: `Name character ${nameIndex + 1}` };
  const field = kind.getField?.(dataOffset) ?? {
    name: `${kind.noun[0].toUpperCase()}${kind.noun.slice(1)} data`,
  };
  // A range describes the decoded byte.
  return isEncoded ? { name: field.name } : field;
}

function findPatchField(
  inspection: Inspection,
  messageIndex: number,
  byteOffset: number,
): MessageField | null {
  for (const patchIndex of inspection.messages[messageIndex].patchIndexes) {
    const { kind, segments } = inspection.patches[patchIndex].location;
    let segmentOffset = 0;
    for (const segment of segments) {
      const { start, end } = getSegmentByteRange(segment);
      if (segment.messageIndex === messageIndex && byteOffset >= start && byteOffset < end) {
        const { offset, codec = PLAIN_CODEC } = segment.payload;
        const offsetInSegment = Math.max(0, codec.getDataLength(byteOffset - offset) - segment.dataOffset);
        return {
          ...describePatchByte(kind, segmentOffset + offsetInSegment, codec !== PLAIN_CODEC),
          patchIndex,
        };
      }
      segmentOffset += segment.length;
    }
  }
  return null;
}

function isChecksumByte(message: InspectedMessage, byteOffset: number): boolean {
  const { bytes } = message;
  const layout = getChecksumLayout(message);
  if (!layout || bytes[bytes.length - 1] !== SYSEX_END) return false;
  const byteLength = layout.algorithm.byteLength ?? 1;
  return listChecksumRanges(bytes, layout).some(
    ({ end }) => byteOffset >= end && byteOffset < end + byteLength,
  );
}

function findFrameFieldName(message: InspectedMessage, byteOffset: number): string | null {
  const { bytes, format, type } = message;
  if (byteOffset === 0) return bytes[0] === SYSEX_START ? 'Start of SysEx' : null;
  if (byteOffset === bytes.length - 1 && bytes[byteOffset] === SYSEX_END) return 'End of SysEx';
  if (message.manufacturerId !== null && byteOffset <= (bytes[1] === 0x00 ? 3 : 1)) return 'Manufacturer ID';
  if (!type) return null;
  if (isChecksumByte(message, byteOffset)) return 'Checksum';
  if (byteOffset === getDeviceField(message)?.offset) return 'Device channel';
  if (byteOffset === (type.formatByteOffset ?? format?.formatByteOffset)) return 'Format';
  const countOffset = type.byteCount ? resolveValue(type.byteCount.offset, bytes) : null;
  if (byteOffset === countOffset || byteOffset - 1 === countOffset) return 'Byte count';
  return byteOffset < (type.payload?.offset ?? type.header.split(' ').length) ? 'Header' : null;
}

/** Names the field at one byte of a message, or returns null when its meaning is not known. */
export function getFieldAt(
  inspection: Inspection,
  messageIndex: number,
  byteOffset: number,
): MessageField | null {
  const message = inspection.messages[messageIndex];
  if (byteOffset < 0 || byteOffset >= message.bytes.length) return null;
  const name = findFrameFieldName(message, byteOffset);
  return name === null ? findPatchField(inspection, messageIndex, byteOffset) : { name, patchIndex: null };
}
