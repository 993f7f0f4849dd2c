import type {
  ChecksumLayout,
  ChecksumRange,
  DeviceField,
  Gap,
  MessageType,
  NameCharset,
} from '@/src/sysex/descriptors/descriptor';
import { MIDI_CHANNEL_FIELD, type RequestPreset } from '@/src/sysex/descriptors/instrumentDescriptor';
import { createRequestStep } from '@/src/sysex/descriptors/requestSteps';
import { formatHexByte, formatHexBytes } from '@/src/sysex/hex';
import { createComplementChecksum, writeUint14 } from '@/src/sysex/inspection/checksums';
import { ASCII_CHARSET } from '@/src/sysex/patches/names';

export const YAMAHA_CHECKSUM = createComplementChecksum('Yamaha');
const YAMAHA_DEVICE: DeviceField = { offset: 2, mask: 0x0f };

export const MESSAGE_GAP: Gap = { ms: 100, source: 'suggested' };
export const BANK_GAP: Gap = { ms: 500, source: 'suggested' };
export const PARAMETER_GAP: Gap = { ms: 50, source: 'suggested' };

/** The values that all Yamaha formats share. */
export const YAMAHA_FORMAT_DEFAULTS = {
  manufacturer: 'Yamaha',
  device: YAMAHA_DEVICE,
  formatByteOffset: 3,
  gap: MESSAGE_GAP,
};

/** The display of the DX family: ASCII, except for 5C, 7E and 7F. */
export const DX_CHARSET: NameCharset = {
  glyphs: `${ASCII_CHARSET.glyphs.slice(0, 0x7e).replace('\\', '¥')}→←`,
  writableCodes: [0x20, 0x7f],
};

/** A format byte, or for format 7E the characters that follow "LM  " in the 10-byte tag. */
type BulkId = number | string;

const TAGGED_FORMAT_BYTE = 0x7e;
export const DATA_OFFSET = 6;
/** F0 43 0n ff bh bl before the counted bytes; checksum and F7 after them. */
const FRAME_LENGTH = 8;

function encodeBulkId(id: BulkId): { formatByte: number; tag: number[] } {
  if (typeof id === 'number') return { formatByte: id, tag: [] };
  return {
    formatByte: TAGGED_FORMAT_BYTE,
    tag: Array.from(`LM  ${id}`, (character) => character.charCodeAt(0)),
  };
}

/** Defines a dump `F0 43 0n ff bh bl [tag] data cs F7` of `length` bytes. */
export function defineBulkType(
  id: BulkId,
  length: number,
  details: Pick<MessageType, 'label' | 'effect'> & Partial<MessageType>,
): MessageType {
  const { formatByte, tag } = encodeBulkId(id);
  const header = `F0 43 0n ${formatHexByte(formatByte)}`;
  return {
    header: tag.length > 0 ? `${header} xx xx ${formatHexBytes(tag)}` : header,
    lengths: [length],
    byteCount: { offset: 4, overhead: FRAME_LENGTH },
    checksum: { algorithm: YAMAHA_CHECKSUM, ranges: DATA_OFFSET },
    payload: { offset: DATA_OFFSET + tag.length },
    ...details,
  };
}

/** Frames `data` as a dump on channel 1, with its byte count and checksum. */
export function buildBulkMessage(id: BulkId, data: Uint8Array): Uint8Array {
  const { formatByte, tag } = encodeBulkId(id);
  const bytes = new Uint8Array(FRAME_LENGTH + tag.length + data.length);
  const checksumOffset = bytes.length - 2;
  bytes.set([0xf0, 0x43, 0x00, formatByte, 0, 0, ...tag]);
  writeUint14(bytes, 4, tag.length + data.length);
  bytes.set(data, DATA_OFFSET + tag.length);
  bytes.set([YAMAHA_CHECKSUM.compute(bytes, DATA_OFFSET, checksumOffset), 0xf7], checksumOffset);
  return bytes;
}

/** The byte count before a block and the checksum after it. */
export const BLOCK_OVERHEAD = 3;

/** Lists `blockCount` consecutive blocks `bh bl data cs`; `start` is the offset of the first block's data. */
export function listBlockRanges(start: number, blockCount: number, blockLength: number): ChecksumRange[] {
  return Array.from({ length: blockCount }, (_, index) => {
    const blockStart = start + index * (blockLength + BLOCK_OVERHEAD);
    return { start: blockStart, end: blockStart + blockLength };
  });
}

/** The checksum of XG and later frames, which also covers the byte count. */
export const COUNTED_CHECKSUM: ChecksumLayout = {
  algorithm: createComplementChecksum('Yamaha XG'),
  ranges: 4,
};

/** Defines a request `F0 43 2n ff [tag] F7`, answered by one message of each type in `replyTypes`. */
export function defineBulkRequest(
  bulkId: BulkId,
  replyTypes: readonly MessageType[],
  details: Pick<RequestPreset, 'id' | 'label' | 'readsBack'>,
): RequestPreset {
  const { formatByte, tag } = encodeBulkId(bulkId);
  const headers = replyTypes.map((type) => type.header);
  return {
    ...details,
    channel: MIDI_CHANNEL_FIELD,
    gap: MESSAGE_GAP,
    buildSteps: ({ channel }) => [
      createRequestStep(buildRequestBytes(channel, [formatByte, ...tag]), headers, headers.length),
    ],
  };
}

/** Builds `F0 43 2n body F7` for a 1-based channel. */
export function buildRequestBytes(channel: number, body: readonly number[]): number[] {
  return [0xf0, 0x43, 0x20 | (channel - 1), ...body, 0xf7];
}

/** Returns a copy of a message with `address` at `offset`. */
export function replaceAddress(bytes: Uint8Array, offset: number, address: readonly number[]): Uint8Array {
  const copy = new Uint8Array(bytes);
  copy.set(address, offset);
  return copy;
}
