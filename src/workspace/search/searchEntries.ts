import type { Task } from '@/src/sysex/task';
import type { Entry } from '../entities';
import { findModels } from './modelKeywords';
import { normalizeSearchText, parseQueryWords } from './searchText';

// Entries and their lists are immutable, so object identity is a valid cache key.
const textsByEntry = new WeakMap<Entry, string>();
const textsByList = new WeakMap<readonly Entry[], string[]>();

/** Returns every searchable field except the patch names, one per line, with the name first. */
export function getMetadataText({ name, tags, notes, path, summary }: Entry): string {
  return `${name}\n${tags.join('\n')}\n${notes}\n${path ?? ''}\n${summary.model ?? ''}`;
}

function getSearchText(entry: Entry): string {
  let text = textsByEntry.get(entry);
  if (text === undefined) {
    text = normalizeSearchText(`${getMetadataText(entry)}\n${entry.summary.patchNames}`);
    textsByEntry.set(entry, text);
  }
  return text;
}

/** Returns the normalised searchable text of each entry. */
export function getSearchTexts(entries: readonly Entry[]): readonly string[] {
  const texts = textsByList.get(entries) ?? entries.map(getSearchText);
  textsByList.set(entries, texts);
  return texts;
}

/** Normalises the entries' text in time slices, so that the first keystroke does not have to. */
export async function prepareSearchTexts(entries: readonly Entry[], task: Task): Promise<void> {
  const batchSize = 250;
  for (let index = 0; index < entries.length; index += batchSize) {
    entries.slice(index, index + batchSize).forEach(getSearchText);
    await task.reportProgress(index, entries.length);
  }
}

/**
 * Returns the entries for which every word of query is in their text or names their model. With `relevance`,
 * entries that have the whole query in their name come first, then those that have it in any one field; each
 * group keeps the order of entries.
 */
export function searchEntries(
  entries: readonly Entry[],
  query: string,
  order: 'relevance' | 'unchanged' = 'relevance',
): readonly Entry[] {
  const words = parseQueryWords(query);
  const wordCount = words.length;
  if (wordCount === 0) return entries;

  const texts = getSearchTexts(entries);
  const phrase = normalizeSearchText(query.trim());
  const firstWord = words[0];
  const modelsByWord = words.map(findModels);
  const matchesModel = (index: number, wordIndex: number): boolean =>
    modelsByWord[wordIndex].has(entries[index].summary.model);
  const isFirstWordModel = modelsByWord[0].size > 0;
  const nameMatches: Entry[] = [];
  const phraseMatches: Entry[] = [];
  const otherMatches: Entry[] = [];
  for (let index = 0; index < texts.length; index++) {
    const text = texts[index];
    const firstWordOffset = text.indexOf(firstWord);
    if (firstWordOffset < 0 && !(isFirstWordModel && matchesModel(index, 0))) continue;
    let wordIndex = 1;
    while (wordIndex < wordCount && (text.includes(words[wordIndex]) || matchesModel(index, wordIndex))) {
      wordIndex++;
    }
    if (wordIndex < wordCount) continue;

    const entry = entries[index];
    let phraseOffset = -1;
    if (order === 'relevance') phraseOffset = wordCount === 1 ? firstWordOffset : text.indexOf(phrase);
    if (phraseOffset < 0) otherMatches.push(entry);
    else if (phraseOffset < entry.name.length) nameMatches.push(entry);
    else phraseMatches.push(entry);
  }
  return nameMatches.concat(phraseMatches, otherMatches);
}
