import { ByteBuffer } from '@/src/sysex/framing/ByteBuffer';
import { findStatusByte, MAX_DATA_BYTE, SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import type { Steps } from '@/src/sysex/steps';
import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from '../limits';
import { DumpRowReader, rejectSwappedBytes } from './DumpRowReader';
import { LinePrefixReader } from './LinePrefixReader';
import {
  containsWords,
  createLineError,
  createTokenPattern,
  parseDecimalToken,
  parseHexToken,
  quoteToken,
} from './tokens';

interface ParsedText {
  bytes: Uint8Array;
  notation: 'hexadecimal' | 'decimal';
  /** The first token outside messages and comments that was not read as a byte, or null. */
  firstSkippedWord: string | null;
}

const UNITS_PER_STEP = 2048;
// A spreadsheet row, where ";" separates bytes. On any other line it starts a comment.
const SEMICOLON_ROW =
  /^;*"?(?:0x|\$)?[0-9a-f]{1,3}h?"?;(?:\s*"?(?:0x|\$)?(?:[0-9a-f]{1,2}|\d{3})h?"?\s*)?(?:;|$)/i;
// After the start of a line, "##" is a placeholder, and "#N/A" or "#REF!" a spreadsheet error.
const COMMENT_START = /\/[/*]|^#|(?<!#)#(?!#|N\/A|[A-Z/0]+[!?])/g;
const COMMENT_OR_SEMICOLON_START = new RegExp(`${COMMENT_START.source}|;`, 'g');
// A word on such a line is a mistyped byte, not a title.
const MESSAGE_LINE = /^\W{0,3}(?:0x)?f0h?\W.*f7h?\W{0,64}$/i;
const UNKNOWN_SEPARATOR = /^(?:0x)?f0(0x|[\W_])[0-7][0-9a-f]\1/i;
const MISTYPED_MESSAGE = /^f[0o][0-7o]\w*f7$/i;
// A word, as in the "SYSX:" of MIDI-OX, or the port and event name of aseqdump.
const LINE_LABEL = /^(?:[a-f]{0,8}[g-z][a-z]{0,24}:|\d+:\d+ +System exclusive)\s/i;
// MIDI-OX logs a message in several buffers, each under a line of this form.
const BUFFER_HEADING = /\bF0\s+Buffer:\s+\d+ Bytes/;

class TextParser {
  private readonly output = new ByteBuffer();
  private readonly dumpRows = new DumpRowReader();
  private readonly linePrefixes = new LinePrefixReader();
  private readonly tokenPattern = createTokenPattern();
  private readonly text: string;
  private readonly isDecimal: boolean;
  private readonly hasZeroPadding: boolean;
  private firstSkippedWord: string | null = null;
  private firstSkippedByte: string | null = null;
  private lineNumber = 0;
  private isInsideComment = false;
  private isInsideMessage = false;
  private isPrefixedMessage = false;
  private previousToken = '';

  constructor(text: string) {
    this.text = text;
    this.isDecimal = /\b240\W+\d/.test(text) && /\b247\b/.test(text) && !/f0h?\W*(?:0?x)?[0-7]/i.test(text);
    this.hasZeroPadding = /\b0[0-9a-f] [0-9a-f]{2}\b/i.test(text);
  }

  *parse(): Steps<ParsedText> {
    const { text, tokenPattern } = this;
    const lineBreakPattern = /\r{0,2}\n|[\r\u0085\u2028\u2029]/g;
    let unitCount = 0;
    for (let lineOffset = 0, nextOffset = 0; lineOffset < text.length; lineOffset = nextOffset) {
      const lineBreak = lineBreakPattern.exec(text);
      nextOffset = lineBreak ? lineBreakPattern.lastIndex : text.length;
      if (++unitCount % UNITS_PER_STEP === 0) yield lineOffset / text.length;

      const line = this.prepareLine(text.slice(lineOffset, lineBreak?.index).trim());
      const hasWords = containsWords(line) && !MESSAGE_LINE.test(line);
      tokenPattern.lastIndex = 0;
      let match = tokenPattern.exec(line);
      if (match) this.rejectSplitByte(match[0]);
      while (match) {
        if (++unitCount % UNITS_PER_STEP === 0) yield (lineOffset + match.index) / text.length;
        const token = match[0];
        match = tokenPattern.exec(line);
        if (this.isInsideMessage) this.readMessageToken(token);
        else this.readOuterToken(token, match?.[0] ?? null, hasWords);
        this.previousToken = token;
      }
    }
    return {
      bytes: this.output.takeBytes(),
      notation: this.isDecimal ? 'decimal' : 'hexadecimal',
      firstSkippedWord: this.firstSkippedWord ?? this.firstSkippedByte,
    };
  }

  /** Consumes a dump row. For any other line, returns the text that remains to be tokenized. */
  private prepareLine(line: string): string {
    this.lineNumber++;
    if (line === '' || BUFFER_HEADING.test(line)) return '';
    if (!this.isDecimal && !this.isInsideComment) {
      const rowBytes = this.dumpRows.readRow(line, this.lineNumber, this.isInsideMessage);
      if (rowBytes) {
        this.appendBytes(rowBytes);
        return '';
      }
    }
    const code = this.removeComments(line).replace(LINE_LABEL, '').trim();
    if (this.output.length === 0) rejectSwappedBytes(code, this.lineNumber);
    const prefix = code && this.linePrefixes.readPrefix(code, this.lineNumber, this.isInsideMessage);
    if (prefix) this.firstSkippedWord ??= prefix;
    return code.slice(prefix.length);
  }

  private removeComments(line: string): string {
    const commentPattern = SEMICOLON_ROW.test(line) ? COMMENT_START : COMMENT_OR_SEMICOLON_START;
    let code = '';
    let offset = 0;
    for (;;) {
      if (this.isInsideComment) {
        const closeOffset = line.indexOf('*/', offset);
        if (closeOffset < 0) return code;
        this.isInsideComment = false;
        offset = closeOffset + 2;
      }
      commentPattern.lastIndex = offset;
      const comment = commentPattern.exec(line);
      code += `${line.slice(offset, comment?.index)} `;
      if (comment?.[0] !== '/*') return code;
      this.isInsideComment = true;
      offset = commentPattern.lastIndex;
    }
  }

  private parseToken(token: string): Uint8Array | null {
    return this.isDecimal && !/^0x/i.test(token) ? parseDecimalToken(token) : parseHexToken(token);
  }

  /** Text wrapped at a fixed column can break between the two digits of a byte. */
  private rejectSplitByte(firstToken: string): void {
    if (this.isInsideMessage && this.hasZeroPadding && this.previousToken.length + firstToken.length === 2) {
      const tokens = `${quoteToken(this.previousToken)} and ${quoteToken(firstToken)}`;
      throw createLineError(
        this.lineNumber,
        `${tokens} could be one byte or two. Write each byte with two digits.`,
      );
    }
  }

  private readMessageToken(token: string): void {
    const bytes = this.parseToken(token);
    if (!bytes) {
      const expectation = this.isDecimal ? 'a number from 0 to 255' : 'two digits from 0–9 and A–F';
      throw createLineError(
        this.lineNumber,
        `${quoteToken(token)} is inside a message but is not a byte. A byte is ${expectation}.`,
      );
    }
    if (this.isPrefixedMessage && /^[1-9]\d$/.test(token)) {
      throw createLineError(
        this.lineNumber,
        `${quoteToken(token)} could be decimal or hexadecimal. Write 0x before every byte, or before none.`,
      );
    }
    this.appendBytes(bytes);
  }

  /** On a line with words, such as a title or a log entry, only a message is read. */
  private readOuterToken(token: string, nextToken: string | null, hasWords: boolean): void {
    const bytes = this.parseToken(token);
    if (bytes && (!hasWords || this.isMessageStart(bytes, nextToken))) {
      if (this.firstSkippedWord !== null) this.rejectEndWithoutStart(bytes);
      this.isPrefixedMessage = !this.isDecimal && /^0x/i.test(token);
      this.appendBytes(bytes);
      return;
    }
    if (bytes) {
      this.rejectEndWithoutStart(bytes);
      this.firstSkippedByte ??= token;
    } else {
      if (UNKNOWN_SEPARATOR.test(token)) {
        throw createLineError(this.lineNumber, `put spaces between the bytes of ${quoteToken(token)}.`);
      }
      if (MISTYPED_MESSAGE.test(token)) this.readMessageToken(token);
      this.firstSkippedWord ??= token;
    }
  }

  private isMessageStart(bytes: Uint8Array, nextToken: string | null): boolean {
    if (bytes[0] !== SYSEX_START) return false;
    if (bytes.length === 1) return nextToken === null || this.parseToken(nextToken) !== null;
    return (bytes[findStatusByte(bytes, 1, bytes.length)] ?? SYSEX_END) === SYSEX_END;
  }

  /** Without this check, a message whose first bytes are mistyped would be skipped as words. */
  private rejectEndWithoutStart(bytes: Uint8Array): void {
    if (bytes.length > 1 || bytes[0] !== SYSEX_END) return;
    const previousBytes = this.parseToken(this.previousToken);
    if (previousBytes?.length === 1 && previousBytes[0] <= MAX_DATA_BYTE) {
      throw createLineError(
        this.lineNumber,
        'a message ends here with F7, but its start is missing or mistyped. It must begin with F0 (F, zero).',
      );
    }
  }

  private appendBytes(bytes: Uint8Array): void {
    if (this.output.length + bytes.length > MAX_FILE_BYTES) throw new ImportError('file_too_large');
    this.output.appendBytes(bytes);
    const startIndex = bytes.lastIndexOf(SYSEX_START);
    const endIndex = bytes.lastIndexOf(SYSEX_END);
    if (startIndex !== endIndex) this.isInsideMessage = startIndex > endIndex;
  }
}

/**
 * Reads the bytes that a text lists. Words between messages are skipped. Inside a message, anything that is
 * not certainly a byte throws an ImportError that names the line and the token.
 */
export function parseHexText(text: string): Steps<ParsedText> {
  return new TextParser(text).parse();
}
