import { createLineError, quoteToken } from './tokens';

const TIMESTAMP = /\[?(?:[\d./-]{8,10}[T ])?\d\d?:\d\d:\d\d(?:[.,:]\d+)?Z?\]?/;
const NUMBER_LABEL = /\d[0-9a-f]{0,7}[:.)]|\[ *\d[\d.]{0,16}\]/;
// On a line with more colons or brackets, they separate bytes.
const PREFIX = new RegExp(`^(?:${TIMESTAMP.source}|${NUMBER_LABEL.source})(?=\\s+\\S[^:\\]]*$)`, 'i');
const FIRST_COLUMN = /^"?(\d{1,8})"?[\s,;|]+[^\s,;|]/;

/** Keeps timestamps and line numbers, whose digits are also valid bytes, out of a message of several lines. */
export class LinePrefixReader {
  /** Whether the last line that started outside a message had a prefix. */
  private expectsPrefix = false;
  /** The number in the first column of the previous line, if that line started outside a message. */
  private previousIndex: number | null = null;

  /** Returns the text at the start of the line that is not data, or an empty string. */
  readPrefix(line: string, lineNumber: number, isInsideMessage: boolean): string {
    const prefix = PREFIX.exec(line)?.[0] ?? '';
    const firstColumn = prefix ? undefined : FIRST_COLUMN.exec(line)?.[1];
    if (!isInsideMessage) {
      this.expectsPrefix = prefix !== '';
      this.previousIndex = firstColumn === undefined ? null : Number(firstColumn);
      return prefix;
    }

    const isAmbiguous = prefix ? !this.expectsPrefix : this.previousIndex === Number(firstColumn) - 1;
    if (isAmbiguous) {
      throw createLineError(
        lineNumber,
        `${quoteToken(firstColumn ?? prefix)} could be data, a line number or a time. Leave only the bytes on each line.`,
      );
    }
    this.previousIndex = null;
    return prefix;
  }
}
