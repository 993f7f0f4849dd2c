import { normalizeSearchText } from './searchText';

interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Splits text into runs that match one of the normalised words, and runs that do not. */
export function highlightMatches(text: string, words: readonly string[]): TextRun[] {
  if (words.length === 0) return [{ text, isMatch: false }];

  // Normalisation changes lengths, so each normalised code unit records the character it came from.
  const characters = Array.from(text);
  const normalizedCharacters = characters.map(normalizeSearchText);
  const characterIndexes = normalizedCharacters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const normalizedText = normalizedCharacters.join('');

  const matchFlags = characters.map(() => false);
  for (const word of words) {
    for (
      let offset = normalizedText.indexOf(word);
      offset >= 0;
      offset = normalizedText.indexOf(word, offset + 1)
    ) {
      matchFlags.fill(true, characterIndexes[offset], characterIndexes[offset + word.length - 1] + 1);
    }
  }

  const runs: TextRun[] = [];
  characters.forEach((character, index) => {
    const lastRun = runs.at(-1);
    const isCombiningMark = normalizedCharacters[index] === '';
    if (lastRun && (isCombiningMark || lastRun.isMatch === matchFlags[index])) lastRun.text += character;
    else runs.push({ text: character, isMatch: matchFlags[index] });
  });
  return runs;
}
