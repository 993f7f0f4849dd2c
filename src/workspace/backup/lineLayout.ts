const [QUOTE, BACKSLASH, COMMA, LINE_FEED, SPACE, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Array.from('"\\,\n {}[]', (character) => character.charCodeAt(0));
const HEADER_FIELD_COUNT = 4;
const TOP_LEVEL_DEPTH = 1;
const SECTION_DEPTH = 2;

/**
 * Returns a function that converts consecutive chunks of an indented or minified backup to the exported layout,
 * with one record per line. It changes only whitespace outside strings, so an intact checksum stays valid.
 */
export function createLayoutRestorer(): (chunk: Uint8Array) => Uint8Array {
  let depth = 0;
  let topLevelFieldCount = 0;
  let isInString = false;
  let isEscaped = false;

  return (chunk) => {
    const output = new Uint8Array(chunk.length * 2);
    let length = 0;
    for (const byte of chunk) {
      if (isInString) {
        isInString = isEscaped || byte !== QUOTE;
        isEscaped = !isEscaped && byte === BACKSLASH;
        output[length++] = byte;
      } else if (byte > SPACE) {
        isInString = byte === QUOTE;
        const isOpening = byte === OPEN_BRACE || byte === OPEN_BRACKET;
        const isClosing = byte === CLOSE_BRACE || byte === CLOSE_BRACKET;
        if (isOpening) depth++;
        if (isClosing && depth-- === SECTION_DEPTH) output[length++] = LINE_FEED;
        output[length++] = byte;
        const endsLine =
          depth === TOP_LEVEL_DEPTH
            ? byte === COMMA && ++topLevelFieldCount >= HEADER_FIELD_COUNT
            : depth === SECTION_DEPTH && (isOpening || byte === COMMA);
        if (endsLine) output[length++] = LINE_FEED;
      }
    }
    return output.subarray(0, length);
  };
}
