import { areBytesEqual } from '@/src/sysex/bytes';
import type { ImportedFile } from '../types';
import type { ZipMember } from './zipDirectory';

interface CachedMember {
  compressedBytes: Uint8Array;
  expandedByteCount: number;
  result: ImportedFile;
}

function getCacheKey({ crc32, compressionMethod }: ZipMember): number {
  return crc32 * 0x10000 + compressionMethod;
}

/** Collections repeat most of their files. A member whose compressed bytes were seen before is not read again. */
export class MemberCache {
  private readonly membersByKey = new Map<number, CachedMember>();

  findMember(member: ZipMember, compressedBytes: Uint8Array): CachedMember | null {
    const cachedMember = this.membersByKey.get(getCacheKey(member));
    return cachedMember && areBytesEqual(cachedMember.compressedBytes, compressedBytes) ? cachedMember : null;
  }

  addMember(member: ZipMember, cachedMember: CachedMember): void {
    this.membersByKey.set(getCacheKey(member), cachedMember);
  }
}
