const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that have no Unicode decomposition, and the typographic quotes that phone keyboards insert. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, so that "Étude" and "ETUDE" compare equal. Line breaks are preserved. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

/** Splits a query into distinct normalised words, longest first, because that word excludes the most. */
export function parseQueryWords(query: string): string[] {
  const words = new Set(normalizeSearchText(query).split(/\s+/));
  words.delete('');
  return [...words].sort((left, right) => right.length - left.length);
}

/** Keeps the items whose text contains every word of query. For short lists; entries have an index. */
export function filterByQuery<T>(items: readonly T[], query: string, getText: (item: T) => string): T[] {
  const words = parseQueryWords(query);
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
