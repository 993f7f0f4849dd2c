import { ImportError } from '../ImportError';

// Whitespace, zero-width characters, list punctuation, quotes, dashes, NUL and the DOS end-of-file mark.
const SEPARATORS = '\\s\\u200b-\\u200f,;:=|"\'`\\u2018-\\u201e\\-\\u2010-\\u2015()\\[\\]{}<>\\\\\\x00\\x1a';
const TEXT_CHARACTER = new RegExp(`[^0-9a-fxh$&${SEPARATORS}]`, 'i');
// "**" is Markdown's bold.
const HEX_TOKEN = /^(?:\*\*)?(?:0?x|\$|&h)?([0-9a-f]+)h?(?:\*\*)?\.?$/i;
const MAX_QUOTED_LENGTH = 24;

/** Returns a new global pattern for the tokens of a line; each caller needs its own lastIndex. */
export function createTokenPattern(): RegExp {
  return new RegExp(`[^${SEPARATORS}]+`, 'g');
}

/** Whether the line has a character that no notation of bytes uses. */
export function containsWords(line: string): boolean {
  return TEXT_CHARACTER.test(line);
}

function getDigitValue(characterCode: number): number {
  return (characterCode & 0x0f) + (characterCode > 0x39 ? 9 : 0);
}

/** Parses F0, 0xF0, $F0, &HF0, F0h, 0F0h, a single digit, or a run such as F04300. Returns null otherwise. */
export function parseHexToken(token: string): Uint8Array | null {
  let digits = HEX_TOKEN.exec(token)?.[1];
  if (digits === undefined) return null;
  if (digits.length === 1) digits = `0${digits}`;
  else if (digits.length === 3 && /^0..h/i.test(token)) digits = digits.slice(1);
  if (digits.length % 2 === 1) return null;

  const bytes = new Uint8Array(digits.length / 2);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] =
      (getDigitValue(digits.charCodeAt(2 * index)) << 4) | getDigitValue(digits.charCodeAt(2 * index + 1));
  }
  return bytes;
}

export function parseDecimalToken(token: string): Uint8Array | null {
  return /^\d{1,3}$/.test(token) && Number(token) <= 0xff ? Uint8Array.of(Number(token)) : null;
}

export function quoteToken(token: string): string {
  return `“${token.length > MAX_QUOTED_LENGTH ? `${token.slice(0, MAX_QUOTED_LENGTH)}…` : token}”`;
}

export function createLineError(lineNumber: number, cause: string): ImportError {
  return new ImportError('invalid_hex_text', `Line ${lineNumber}: ${cause}`);
}
