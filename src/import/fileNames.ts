// Path separators, characters that Windows forbids, URI delimiters, controls and bidirectional overrides.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\0-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;
/** File systems allow 255 bytes; the rest is for a counter and the extension. */
const MAX_BASE_NAME_BYTES = 200;

function truncateName(name: string): string {
  let truncatedName = '';
  let byteCount = 0;
  for (const character of name) {
    byteCount += character < '\x80' ? 1 : 2 + character.length;
    if (byteCount > MAX_BASE_NAME_BYTES) break;
    truncatedName += LONE_SURROGATE.test(character) ? '_' : character;
  }
  return truncatedName;
}

function createSafeBaseName(name: string): string {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, '_');
  const baseName = truncateName(safeName).replace(/^[\s.]+|[\s.]+$/g, '') || 'Untitled';
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

/** Turns any text into one path segment that is valid on every platform. The extension includes its dot. */
export function createSafeFileName(name: string, extension: string): string {
  return createSafeBaseName(name) + extension;
}

/** Like createSafeFileName; names that a case-insensitive file system would merge get " (2)", " (3)". */
export function createUniqueFileNames(names: readonly string[], extension: string): string[] {
  const nextCounters = new Map<string, number>();
  return names.map((name) => {
    const baseName = createSafeBaseName(name);
    const baseKey = baseName.toUpperCase();
    let uniqueName = baseName;
    let counter = nextCounters.get(baseKey) ?? 2;
    while (nextCounters.has(uniqueName.toUpperCase())) uniqueName = `${baseName} (${counter++})`;
    nextCounters.set(uniqueName.toUpperCase(), 2);
    nextCounters.set(baseKey, counter);
    return uniqueName + extension;
  });
}

/** A numeric suffix, as in "Factory v1.02" or "BANK.001", tells files apart and is not an extension. */
export function splitExtension(fileName: string): { baseName: string; extension: string } {
  const baseName = fileName.replace(/\.[a-z][a-z0-9]{0,4}$/i, '') || fileName;
  return { baseName, extension: fileName.slice(baseName.length) };
}
