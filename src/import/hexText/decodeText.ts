import { SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { createDataView } from '../fileAccess';
import { ImportError } from '../ImportError';
import { hasSignature } from '../signatures';

const BINARY_CHARACTER = /[\0-\x08\x0e-\x19]/;
const PROBE_BYTES = 256;
const UTF16_BYTE_ORDER_MARKS = ['\xff\xfe', '\xfe\xff'];
const MAX_ARGUMENT_COUNT = 8192;

/** React Native's TextDecoder reads only UTF-8. */
function decodeUtf16(fileBytes: Uint8Array): string {
  const view = createDataView(fileBytes);
  const isLittleEndian = fileBytes[0] === 0xff;
  const codeUnits = new Uint16Array((fileBytes.length >> 1) - 1).map((_, index) =>
    view.getUint16(2 + 2 * index, isLittleEndian),
  );
  let text = '';
  for (let index = 0; index < codeUnits.length; index += MAX_ARGUMENT_COUNT) {
    text += String.fromCharCode(...codeUnits.subarray(index, index + MAX_ARGUMENT_COUNT));
  }
  return text;
}

/** Returns the content as a string, or null for a binary file. */
export function decodeText(fileBytes: Uint8Array): string | null {
  // FE and FF are also real-time bytes, which can precede F0 in a recording.
  const isUtf16 =
    UTF16_BYTE_ORDER_MARKS.some((mark) => hasSignature(fileBytes, 0, mark)) && fileBytes[2] < SYSEX_START;
  if (!isUtf16 && fileBytes.subarray(0, PROBE_BYTES).some((byte) => byte > 0 && byte < 9)) return null;
  const text = isUtf16 ? decodeUtf16(fileBytes) : new TextDecoder().decode(fileBytes);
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
