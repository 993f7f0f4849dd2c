/** A compiled pattern of leading bytes. Byte `i` matches when `(byte & masks[i]) === values[i]`. */
export interface HeaderPattern {
  values: readonly number[];
  masks: readonly number[];
  fixedNibbleCount: number;
}

const PATTERN_SYNTAX = /^[0-9A-Fa-z]{2}( [0-9A-Fa-z]{2})*$/;
const WILDCARD_NIBBLE = /[a-z]/g;
const FIXED_NIBBLE = /[0-9A-F]/g;

/** Compiles upper-case hexadecimal bytes in which a lower-case letter matches any nibble: "F0 43 0n 09". */
export function compileHeaderPattern(header: string): HeaderPattern {
  if (!PATTERN_SYNTAX.test(header)) throw new SyntaxError(`header is not a byte pattern: "${header}"`);
  const parseBytes = (text: string): number[] => text.split(' ').map((token) => parseInt(token, 16));
  return {
    values: parseBytes(header.replace(WILDCARD_NIBBLE, '0')),
    masks: parseBytes(header.replace(FIXED_NIBBLE, 'F').replace(WILDCARD_NIBBLE, '0')),
    fixedNibbleCount: header.match(FIXED_NIBBLE)?.length ?? 0,
  };
}

export function matchesHeader({ values, masks }: HeaderPattern, bytes: Uint8Array): boolean {
  if (bytes.length < values.length) return false;
  // Patterns of one manufacturer differ in their last bytes.
  for (let offset = values.length - 1; offset >= 0; offset--) {
    if ((bytes[offset] & masks[offset]) !== values[offset]) return false;
  }
  return true;
}
