import type { NameCharset, NameField } from '../descriptors/descriptor';

const LINE_FEED_CODE = 0x0a;
const SPACE_CODE = 0x20;
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => SPACE_CODE + index));

/** Printable ASCII. Control codes and 7F read as spaces. */
export const ASCII_CHARSET: NameCharset = {
  glyphs: ' '.repeat(SPACE_CODE) + PRINTABLE_ASCII,
  writableCodes: [0x20, 0x7e],
};

const decodingTables = new WeakMap<NameCharset, Uint16Array>();

/** Returns the UTF-16 code unit of each byte value; 0 ends the name. */
function getDecodingTable(charset: NameCharset): Uint16Array {
  let table = decodingTables.get(charset);
  if (!table) {
    table = new Uint16Array(256).map((_, byte) => {
      const code = byte & (charset.codeMask ?? 0x7f);
      if (code === 0 && charset.endsAtNul) return 0;
      return Math.max(SPACE_CODE, charset.glyphs.charCodeAt(code) || 0);
    });
    decodingTables.set(charset, table);
  }
  return table;
}

/**
 * Decodes `count` names, `stride` bytes apart, as the lines of one string, each without its trailing spaces.
 * A name has no control character.
 */
export function decodeNames(
  bytes: Uint8Array,
  offset: number,
  field: NameField,
  count: number,
  stride: number,
): string {
  const table = getDecodingTable(field.charset);
  const nameLength = field.length;
  const codeUnits = new Array<number>(count * (nameLength + 1));
  let lineStart = 0;
  for (
    let nameOffset = offset, remainingCount = count;
    remainingCount > 0;
    remainingCount--, nameOffset += stride
  ) {
    let lineEnd = lineStart;
    for (let byteOffset = nameOffset, end = nameOffset + nameLength; byteOffset < end; byteOffset++) {
      const codeUnit = table[bytes[byteOffset]];
      if (!codeUnit) break;
      codeUnits[lineEnd++] = codeUnit;
    }
    while (lineEnd > lineStart && codeUnits[lineEnd - 1] === SPACE_CODE) lineEnd--;
    codeUnits[lineEnd] = LINE_FEED_CODE;
    lineStart = lineEnd + 1;
  }
  codeUnits.length = lineStart - 1;
  return String.fromCharCode.apply(null, codeUnits);
}

export function decodeName(bytes: Uint8Array, offset: number, field: NameField): string {
  return decodeNames(bytes, offset, field, 1, 0);
}

export function getWritableLength(field: NameField | undefined): number {
  return field?.writableLength ?? field?.length ?? 0;
}

/** Returns the code that a rename writes for `character`, or -1. */
function findWritableCode(charset: NameCharset, character: string): number {
  if (charset.writableCharacters && !charset.writableCharacters.includes(character)) return -1;
  const [firstCode, lastCode] = charset.writableCodes ?? [0, charset.glyphs.length - 1];
  const code = charset.glyphs.indexOf(character, firstCode);
  return code <= lastCode ? code : -1;
}

/** Returns, in the user's words, why `name` does not fit `field`, or null when it does. */
export function findNameProblem(field: NameField, name: string): string | null {
  const characters = Array.from(name.trimEnd());
  const unsupported = characters.find((character) => findWritableCode(field.charset, character) < 0);
  if (unsupported !== undefined) return `The instrument cannot show “${unsupported}”.`;
  const maxLength = getWritableLength(field);
  return characters.length > maxLength ? `Use at most ${maxLength} characters.` : null;
}

/** Encodes `name`, padded to the field's length. Throws RangeError for a name that findNameProblem rejects. */
export function encodeName(field: NameField, name: string): Uint8Array {
  if (findNameProblem(field, name) !== null) {
    throw new RangeError(
      `name must be at most ${getWritableLength(field)} characters of the charset, received "${name}"`,
    );
  }
  const { charset } = field;
  const codes = new Uint8Array(field.length).fill(charset.paddingCode ?? findWritableCode(charset, ' '));
  codes.set(Array.from(name.trimEnd(), (character) => findWritableCode(charset, character)));
  return codes;
}
