// fflate's unzipSync cannot be paused and fails as a whole on one damaged member, so the central directory
// is read here and fflate inflates each member.
import { strFromU8 } from 'fflate';
import { createDataView, readFileRange } from '../fileAccess';
import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES, MAX_ZIP_MEMBERS } from '../limits';
import type { ImportFile } from '../types';

export interface ZipMember {
  /** Uses "/" as its separator. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedByteCount: number;
  /** The size that the directory declares, which may be false. */
  declaredByteCount: number;
  localHeaderOffset: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
/** The Zip64 end record and its locator, which precede the end record. */
const ZIP64_END_BYTES = 56 + 20;
const MAX_COMMENT_BYTES = 0xffff;
const MEMBER_RECORD_SIGNATURE = 0x02014b50;
const MEMBER_RECORD_BYTES = 46;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
/** The characters of bytes 80 to FF. */
const CODE_PAGE_437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/** The zip format's default encoding is code page 437, but macOS writes UTF-8 without the flag that says so. */
function decodePath(bytes: Uint8Array): string {
  const path = strFromU8(bytes);
  if (!path.includes('\ufffd')) return path;
  return Array.from(bytes, (byte) => CODE_PAGE_437[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readDirectoryBytes(file: ImportFile): Promise<Uint8Array> {
  const tailOffset = Math.max(0, file.byteCount - MAX_COMMENT_BYTES - END_RECORD_BYTES - ZIP64_END_BYTES);
  const tail = createDataView(await readFileRange(file, tailOffset, file.byteCount));
  let endOffset = tail.byteLength - END_RECORD_BYTES;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset--;
  if (endOffset < 0) throw new ImportError('damaged_zip');

  const zip64Offset = endOffset - ZIP64_END_BYTES;
  const isZip64 = zip64Offset >= 0 && tail.getUint32(zip64Offset, true) === ZIP64_END_RECORD_SIGNATURE;
  const byteCount = isZip64 ? readUint64(tail, zip64Offset + 40) : tail.getUint32(endOffset + 12, true);
  const startOffset = isZip64 ? readUint64(tail, zip64Offset + 48) : tail.getUint32(endOffset + 16, true);
  if (startOffset + byteCount > file.byteCount) throw new ImportError('damaged_zip');
  if (byteCount > MAX_FILE_BYTES) throw new ImportError('too_many_members');
  return readFileRange(file, startOffset, startOffset + byteCount);
}

/** Replaces 32-bit placeholders by the values in the Zip64 extra field. */
function applyZip64Fields(member: ZipMember, view: DataView, startOffset: number, endOffset: number): void {
  let offset = startOffset;
  while (offset + 4 <= endOffset && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['declaredByteCount', 'compressedByteCount', 'localHeaderOffset'] as const) {
    if (member[field] !== ZIP64_PLACEHOLDER || offset + 8 > endOffset) continue;
    member[field] = readUint64(view, offset);
    offset += 8;
  }
}

/** Lists the files of a zip, without its directories, in the order of their data. */
export async function readZipDirectory(file: ImportFile): Promise<ZipMember[]> {
  const bytes = await readDirectoryBytes(file);
  const view = createDataView(bytes);
  const members: ZipMember[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const nameOffset = offset + MEMBER_RECORD_BYTES;
    if (nameOffset > bytes.length || view.getUint32(offset, true) !== MEMBER_RECORD_SIGNATURE) {
      throw new ImportError('damaged_zip');
    }
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    if (commentOffset > bytes.length) throw new ImportError('damaged_zip');

    const member: ZipMember = {
      path: decodePath(bytes.subarray(nameOffset, extraOffset)).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      declaredByteCount: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    };
    if (commentOffset > extraOffset) applyZip64Fields(member, view, extraOffset, commentOffset);
    if (!member.path.endsWith('/')) members.push(member);
    if (members.length > MAX_ZIP_MEMBERS) throw new ImportError('too_many_members');
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return members.sort((first, second) => first.localHeaderOffset - second.localHeaderOffset);
}
