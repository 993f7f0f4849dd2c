import type { PatchSegment, Payload } from '@/src/sysex/descriptors/descriptor';

/** Reads a base-128 number, most significant byte first. The result is NaN when `bytes` ends before it. */
export function readAddress(bytes: ArrayLike<number>, offset: number, width: number): number {
  let address = 0;
  for (let index = 0; index < width; index++) address = address * 128 + bytes[offset + index];
  return address;
}

export function encodeAddress(address: number, width: number): number[] {
  return Array.from({ length: width }, (_, index) => (address >> (7 * (width - 1 - index))) & 0x7f);
}

interface MappedSegment extends PatchSegment {
  /** Offset in the record. */
  recordOffset: number;
}

/** Tracks which messages hold which bytes of a memory area that consists of records `stride` bytes apart. */
export class AddressMap {
  private readonly segmentsByRecord = new Map<number, MappedSegment[]>();

  constructor(
    private readonly stride: number,
    private readonly payload: Payload,
  ) {}

  /**
   * Maps the `length` data bytes of a message to the area, from `areaOffset`.
   * Returns false and maps nothing when one of these addresses is already mapped.
   */
  addMessage(messageIndex: number, areaOffset: number, length: number): boolean {
    const additions = new Map<number, MappedSegment>();
    for (let dataOffset = 0; dataOffset < length;) {
      const recordIndex = Math.floor((areaOffset + dataOffset) / this.stride);
      const recordOffset = areaOffset + dataOffset - recordIndex * this.stride;
      const recordEnd = Math.min(this.stride, recordOffset + length - dataOffset);
      const hasOverlap = this.segmentsByRecord
        .get(recordIndex)
        ?.some((other) => other.recordOffset < recordEnd && recordOffset < other.recordOffset + other.length);
      if (hasOverlap) return false;
      const segment = {
        messageIndex,
        payload: this.payload,
        dataOffset,
        length: recordEnd - recordOffset,
        recordOffset,
      };
      additions.set(recordIndex, segment);
      dataOffset += segment.length;
    }
    for (const [recordIndex, segment] of additions) {
      const segments = this.segmentsByRecord.get(recordIndex);
      if (segments) segments.push(segment);
      else this.segmentsByRecord.set(recordIndex, [segment]);
    }
    return true;
  }

  /** Lists the records that have a mapped byte, in message order. */
  listRecordIndexes(): number[] {
    return [...this.segmentsByRecord.keys()];
  }

  /** Returns the segments of a record's first `length` bytes. An unmapped run has messageIndex -1. */
  listSegments(recordIndex: number, length: number): PatchSegment[] {
    const mapped = (this.segmentsByRecord.get(recordIndex) ?? [])
      .filter((segment) => segment.recordOffset < length)
      .sort((first, second) => first.recordOffset - second.recordOffset);
    const segments: PatchSegment[] = [];
    let coveredLength = 0;
    const addUnmappedRun = (end: number): void => {
      if (end > coveredLength) {
        segments.push({
          messageIndex: -1,
          payload: this.payload,
          dataOffset: 0,
          length: end - coveredLength,
        });
      }
    };
    for (const { recordOffset, ...segment } of mapped) {
      addUnmappedRun(recordOffset);
      coveredLength = Math.min(length, recordOffset + segment.length);
      segments.push({ ...segment, length: coveredLength - recordOffset });
    }
    addUnmappedRun(length);
    return segments;
  }
}
