import type { ChecksumRange, SysexFormat } from '@/src/sysex/descriptors/descriptor';
import { readUint14 } from '@/src/sysex/inspection/checksums';
import { YAMAHA_CHECKSUM, YAMAHA_FORMAT_DEFAULTS } from './frame';
import { GROUP_7F1C_FRAME } from './refaceDx';
import { XG_FRAME } from './xg';

const FIRST_COUNT_OFFSET = 4;

/** Follows the byte counts of blocks `bh bl data cs`. Returns no range when the block structure is uncertain. */
function listCountedBlocks(bytes: Uint8Array): ChecksumRange[] {
  const ranges: ChecksumRange[] = [];
  let offset = FIRST_COUNT_OFFSET;
  while (offset < bytes.length - 2) {
    const end = offset + 2 + readUint14(bytes, offset);
    ranges.push({ start: offset + 2, end });
    offset = end + 1;
  }
  if (offset === bytes.length - 1) return ranges;
  // Without room for a second block of the declared size, the message is one block with a wrong count.
  const isSingleBlock = bytes.length < 2 * readUint14(bytes, FIRST_COUNT_OFFSET);
  return isSingleBlock ? [{ start: FIRST_COUNT_OFFSET + 2, end: bytes.length - 2 }] : [];
}

const BULK_DUMP = { label: 'Bulk dump', effect: 'unknown' } as const;

/** Frames whose checksum rule is known although the model and the content are not. */
export const OTHER_YAMAHA_FORMAT: SysexFormat = {
  ...YAMAHA_FORMAT_DEFAULTS,
  id: 'yamaha-other',
  model: 'Yamaha',
  recognition: 'unverified',
  isCheckedOnRealDump: true,
  sources: ['Yamaha TX802 System Exclusive data sheet', 'Yamaha reface Data List', 'ltgcgo/midi-data'],
  messageTypes: [
    {
      ...BULK_DUMP,
      header: 'F0 43 0n 7E',
      checksum: { algorithm: YAMAHA_CHECKSUM, ranges: listCountedBlocks },
    },
    {
      ...BULK_DUMP,
      header: 'F0 43 0n 7A',
      byteCount: { offset: 4, overhead: 8 },
      checksum: { algorithm: YAMAHA_CHECKSUM, ranges: 6 },
    },
    { ...BULK_DUMP, ...XG_FRAME, header: 'F0 43 0n 64' },
    { ...BULK_DUMP, ...GROUP_7F1C_FRAME, header: 'F0 43 0n 7F 1C' },
    {
      header: 'F0 43 2n 7E',
      label: 'Dump request',
      effect: 'request',
      lengths: [15],
      recognition: 'published',
    },
    { header: 'F0 43 1n', label: 'Parameter change', effect: 'unknown' },
    { header: 'F0 43 2n', label: 'Dump request', effect: 'request' },
  ],
  instruments: [],
};
