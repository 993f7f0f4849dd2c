import { Inflate, inflateSync } from 'fflate';
import { ByteBuffer } from '@/src/sysex/framing/ByteBuffer';
import type { Steps } from '@/src/sysex/steps';
import { readFileRange } from '../fileAccess';
import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES, MAX_ZIP_EXPANDED_BYTES, MEBIBYTE } from '../limits';
import { hasSignature } from '../signatures';
import type { ImportFile } from '../types';
import { computeCrc32 } from './crc32';
import type { ZipMember } from './zipDirectory';

/** Running totals of a zip and of the zips inside it. */
export interface ZipTotals {
  memberCount: number;
  expandedByteCount: number;
}

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
const MAX_LOCAL_HEADER_BYTES = LOCAL_HEADER_BYTES + 2 * 0xffff;
const WINDOW_BYTES = 4 * MEBIBYTE;
/** Deflate expands by at most 1,032 times, so one chunk yields at most 8.1 MiB. */
const CHUNK_BYTES = 8192;

function createDamagedMemberError(): ImportError {
  return new ImportError(
    'damaged_zip',
    'This file is damaged inside the zip. Download or copy the zip again.',
  );
}

/** The fast path for a small, intact member. Returns null when the result contradicts the directory. */
function inflateSmallMember(member: ZipMember, compressedBytes: Uint8Array): Uint8Array | null {
  if (compressedBytes.length > CHUNK_BYTES || member.declaredByteCount > MEBIBYTE) return null;
  try {
    // The spare byte reveals output beyond the declared size.
    const bytes = inflateSync(compressedBytes, { out: new Uint8Array(member.declaredByteCount + 1) });
    return bytes.length === member.declaredByteCount && computeCrc32(bytes) === member.crc32 ? bytes : null;
  } catch {
    return null;
  }
}

/** Extracts members in offset order through a sliding window, so that the zip is never in memory whole. */
export class ZipExtractor {
  private readonly file: ImportFile;
  private readonly totals: ZipTotals;
  private windowBytes: Uint8Array = new Uint8Array(0);
  private windowOffset = 0;

  constructor(file: ImportFile, totals: ZipTotals) {
    this.file = file;
    this.totals = totals;
  }

  async readCompressedBytes(member: ZipMember): Promise<Uint8Array> {
    const { compressionMethod, compressedByteCount, localHeaderOffset } = member;
    if (member.isEncrypted) throw new ImportError('encrypted_zip');
    if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
      throw new ImportError(
        'unsupported_type',
        'The zip packs this file in a way that Sevenbit cannot open. Unpack the zip first, then import its files.',
      );
    }
    if (member.declaredByteCount > MAX_FILE_BYTES) throw new ImportError('file_too_large');
    const minEndOffset = localHeaderOffset + compressedByteCount;
    if (minEndOffset > this.file.byteCount || compressedByteCount > 2 * MAX_FILE_BYTES) {
      throw createDamagedMemberError();
    }

    const maxEndOffset = Math.min(this.file.byteCount, minEndOffset + MAX_LOCAL_HEADER_BYTES);
    if (maxEndOffset > this.windowOffset + this.windowBytes.length) {
      const endOffset = Math.min(this.file.byteCount, maxEndOffset + WINDOW_BYTES);
      this.windowBytes = await readFileRange(this.file, localHeaderOffset, endOffset);
      this.windowOffset = localHeaderOffset;
    }

    const bytes = this.windowBytes;
    const offset = localHeaderOffset - this.windowOffset;
    if (!hasSignature(bytes, offset, 'PK\x03\x04')) throw createDamagedMemberError();
    const nameByteCount = bytes[offset + 26] | (bytes[offset + 27] << 8);
    const extraByteCount = bytes[offset + 28] | (bytes[offset + 29] << 8);
    const dataOffset = offset + LOCAL_HEADER_BYTES + nameByteCount + extraByteCount;
    return bytes.subarray(dataOffset, dataOffset + compressedByteCount);
  }

  /** Expands a member and verifies its CRC-32. The limits apply to the real output, not the declared size. */
  *expandMember(member: ZipMember, compressedBytes: Uint8Array): Steps<Uint8Array> {
    const isDeflated = member.compressionMethod === DEFLATE_METHOD;
    const smallBytes = isDeflated ? inflateSmallMember(member, compressedBytes) : null;
    if (smallBytes) {
      this.countExpandedBytes(smallBytes.length);
      return smallBytes;
    }

    const output = new ByteBuffer();
    let crc32 = 0;
    const appendChunk = (chunk: Uint8Array): void => {
      this.countExpandedBytes(chunk.length);
      if (output.length + chunk.length > MAX_FILE_BYTES) throw new ImportError('file_too_large');
      output.appendBytes(chunk);
      crc32 = computeCrc32(chunk, crc32);
    };
    const inflater = isDeflated ? new Inflate(appendChunk) : null;
    for (let offset = 0; offset < compressedBytes.length; offset += CHUNK_BYTES) {
      if (offset > 0) yield offset / compressedBytes.length;
      const chunk = compressedBytes.subarray(offset, offset + CHUNK_BYTES);
      try {
        if (inflater) inflater.push(chunk, offset + CHUNK_BYTES >= compressedBytes.length);
        else appendChunk(chunk);
      } catch (error) {
        throw error instanceof ImportError ? error : createDamagedMemberError();
      }
    }
    if (crc32 !== member.crc32) throw createDamagedMemberError();
    return output.takeBytes();
  }

  countExpandedBytes(byteCount: number): void {
    this.totals.expandedByteCount += byteCount;
    if (this.totals.expandedByteCount > MAX_ZIP_EXPANDED_BYTES) throw new ImportError('zip_too_large');
  }
}
