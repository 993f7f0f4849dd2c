import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from '../limits';
import { createLineError, parseHexToken, quoteToken } from './tokens';

const ROW = /^\s*(?:0x|\$)?([0-9a-f]{2,16})h?(?:\s*[:|]\s|\s|$)(.*)$/i;
// Each form has a first column that cannot be data.
const FIRST_ROW_FORMS = [
  /^(?:0x|\$)?0{3,16}h?[\s|]+(?:[0-7][0-9a-f])?f0/i,
  /^00[\s:|]{2,}f0/i,
  /^(?:0x|\$)?[0-9a-f]{3,16}h?\s*:\s+f0/i,
  /^(?:0x|\$)?0{3,16}h?\s*:\s+[0-9a-f]{2}/i,
  /^0{6,16}\s+[0-9a-f]{2}\s/i,
];
const BYTE_SWAPPED_START = /^\s*[0-7][0-9a-f]f0\s+[0-9a-f]{4}\b/i;
const MAX_ROW_LENGTH = 1024;

/** od and hexdump list little-endian words by default, so a dump that starts F0 43 appears as "43f0". */
export function rejectSwappedBytes(firstRow: string, lineNumber: number): void {
  if (BYTE_SWAPPED_START.test(firstRow)) {
    throw createLineError(lineNumber, 'this listing swaps each pair of bytes. Make it with “hexdump -C”.');
  }
}

/** Whether text is the character column for bytes. Tools differ in how they show unprintable bytes. */
function isCharacterColumn(text: string, bytes: number[]): boolean {
  const keepAlphanumeric = (characters: string): string => characters.replace(/[^0-9a-z]/gi, '');
  return keepAlphanumeric(text) === keepAlphanumeric(String.fromCharCode(...bytes));
}

function parseRowBytes(columns: string): number[] {
  const bytes: number[] = [];
  for (const match of columns.matchAll(/(\s*)(\S+)/g)) {
    const [, spacing, token] = match;
    if (spacing !== ' ' && bytes.length > 0 && isCharacterColumn(columns.slice(match.index), bytes)) break;
    if (token === '-') continue;
    const tokenBytes = parseHexToken(token.replace(/[-,]/g, ''));
    if (!tokenBytes) break;
    bytes.push(...tokenBytes);
  }
  return bytes;
}

/**
 * Reads the rows of a hex dump (offset, bytes, characters), as written by xxd, hexdump -C, od, hex editors and
 * MIDI monitors. Each offset is checked against the bytes read, so a misread or missing row is an error.
 */
export class DumpRowReader {
  private firstOffsetDigits: string | null = null;
  private byteCount = 0;
  private previousRow: number[] = [];
  private isRepeating = false;
  private radixes: number[] = [];

  /** Returns the bytes of a dump row, or null for any other line. */
  readRow(line: string, lineNumber: number, isInsideMessage: boolean): Uint8Array | null {
    if (line.length > MAX_ROW_LENGTH) return null;
    const canStartDump = !isInsideMessage && FIRST_ROW_FORMS.some((form) => form.test(line));
    if (this.firstOffsetDigits === null && !canStartDump) return null;
    if (line.trim() === '*') {
      this.isRepeating = true;
      return new Uint8Array(0);
    }

    const match = ROW.exec(line);
    if (!match) return null;
    const [, offsetDigits, columns] = match;
    let repeatedByteCount = this.countRepeatedBytes(offsetDigits);
    if (repeatedByteCount === null) {
      if (isInsideMessage) {
        throw createLineError(
          lineNumber,
          `the offset ${quoteToken(offsetDigits)} does not follow from the row above. Check for a missing row or a mistyped byte.`,
        );
      }
      this.firstOffsetDigits = null;
      if (!canStartDump) return null;
      rejectSwappedBytes(columns, lineNumber);
      this.firstOffsetDigits = offsetDigits;
      this.byteCount = repeatedByteCount = 0;
      // od is the only common tool with seven digits, and its offsets are octal.
      this.radixes = offsetDigits.length === 7 ? [8, 16, 10] : [16, 10, 8];
    }

    const row = parseRowBytes(columns);
    const bytes = new Uint8Array(repeatedByteCount + row.length);
    for (let offset = 0; offset < repeatedByteCount; offset += this.previousRow.length) {
      bytes.set(this.previousRow, offset);
    }
    bytes.set(row, repeatedByteCount);
    this.byteCount += bytes.length;
    this.previousRow = row;
    this.isRepeating = false;
    return bytes;
  }

  /** Returns how many bytes a preceding "*" row stands for, or null when the offset does not continue the dump. */
  private countRepeatedBytes(offsetDigits: string): number | null {
    const { firstOffsetDigits } = this;
    if (firstOffsetDigits === null || offsetDigits.length < firstOffsetDigits.length) return null;
    const getMissingCount = (radix: number): number =>
      parseInt(offsetDigits, radix) - parseInt(firstOffsetDigits, radix) - this.byteCount;
    this.radixes = this.radixes.filter((radix) => {
      const missingCount = getMissingCount(radix);
      return this.isRepeating
        ? missingCount > 0 && missingCount % this.previousRow.length === 0
        : missingCount === 0;
    });
    if (this.radixes.length === 0) return null;
    const repeatedByteCount = getMissingCount(this.radixes[0]);
    if (repeatedByteCount > MAX_FILE_BYTES) throw new ImportError('file_too_large');
    return repeatedByteCount;
  }
}
