import { ImportError } from './ImportError';

/** Tests for a signature whose characters are byte values. */
export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  if (offset + signature.length > bytes.length) return false;
  for (let index = 0; index < signature.length; index++) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns the first offset of the signature at or after startOffset, or -1. */
export function findSignature(bytes: Uint8Array, startOffset: number, signature: string): number {
  const firstByte = signature.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset >= 0 && !hasSignature(bytes, offset, signature))
    offset = bytes.indexOf(firstByte, offset + 1);
  return offset;
}

export function isZip(bytes: Uint8Array): boolean {
  return (
    hasSignature(bytes, 0, 'PK') &&
    ['\x03\x04', '\x05\x06', '\x07\x08', '00PK'].some((suffix) => hasSignature(bytes, 2, suffix))
  );
}

// AppleDouble and .DS_Store.
const SYSTEM_FILE_SIGNATURES = ['\x00\x05\x16\x07', '\x00\x00\x00\x01Bud1'];

const ARCHIVE_REASON = 'Sevenbit opens only zip archives. Unpack this archive first, then import its files.';
const UNSUPPORTED_TYPES = [
  {
    offset: 0,
    signatures: ['Rar!\x1a', '7z\xbc\xaf', '\x1f\x8b\x08', '\xfd7zXZ', 'BZh9', 'SIT!', 'StuffIt '],
    reason: ARCHIVE_REASON,
  },
  { offset: 2, signatures: ['-lh1-', '-lh5-'], reason: ARCHIVE_REASON },
  {
    offset: 8,
    signatures: ['WAVE', 'AIFF', 'AIFC'],
    reason: 'This is an audio recording, not SysEx.',
  },
  { offset: 0, signatures: ['\x89PNG', '\xff\xd8\xff', 'GIF8'], reason: 'This is a picture, not SysEx.' },
  {
    offset: 0,
    signatures: ['%PDF', '{\\rtf', '\xd0\xcf\x11\xe0'],
    reason: 'This is a formatted document. If it lists SysEx bytes, copy them and use Paste.',
  },
];

/** Throws for well-known file types, whose bytes can contain F0 and F7 by chance. */
export function rejectUnsupportedType(bytes: Uint8Array): void {
  if (SYSTEM_FILE_SIGNATURES.some((signature) => hasSignature(bytes, 0, signature))) {
    throw new ImportError('system_file');
  }
  for (const { offset, signatures, reason } of UNSUPPORTED_TYPES) {
    if (signatures.some((signature) => hasSignature(bytes, offset, signature))) {
      throw new ImportError('unsupported_type', reason);
    }
  }
}
