import { ImportError } from '../ImportError';
import { hasSignature } from '../signatures';

const BINARY_CHARACTER = /[\0-\x08\x0e-\x19]/;
const PROBE_BYTES = 256;

/** Returns the content as a string, or null for a binary file. */
export function decodeText(fileBytes: Uint8Array): string | null {
  // Byte notation is ASCII, so UTF-16 (Notepad's "Unicode", PowerShell) needs only its zero bytes removed.
  if (hasSignature(fileBytes, 0, '\xff\xfe') || hasSignature(fileBytes, 0, '\xfe\xff')) {
    if (fileBytes[2] < 0x80) return new TextDecoder().decode(fileBytes.subarray(2)).replace(/\0/g, '');
  }
  if (fileBytes.subarray(0, PROBE_BYTES).some((byte) => byte > 0 && byte < 9)) return null;
  const text = new TextDecoder().decode(fileBytes);
  const binaryOffset = text.search(BINARY_CHARACTER);
  // Trailing NUL bytes are padding.
  return binaryOffset < 0 || !/[^\0]/.test(text.slice(binaryOffset)) ? text : null;
}

export function rejectBackup(text: string): void {
  if (/^\s*\{\s*"format":\s*"workspace"/.test(text)) {
    throw new ImportError(
      'unsupported_type',
      'This is a Sevenbit backup. Restore it from Settings, under Backup.',
    );
  }
}
