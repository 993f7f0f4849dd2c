import { ALL_FORMATS } from '@/src/sysex/formats/allFormats';
import { normalizeSearchText } from './searchText';

let keywordsByModel: Map<string, Set<string>> | null = null;

/** Musicians write "D50" for "D-50", and "DX-7" for "DX7". */
function removePunctuation(text: string): string {
  return text.replace(/[-']/g, '');
}

function indexKeywords(): Map<string, Set<string>> {
  const index = new Map<string, Set<string>>();
  function addKeywords(model: string, names: string[]): void {
    const words = removePunctuation(normalizeSearchText([model, ...names].join(' '))).split(/ and |[\s,/]+/);
    index.set(model, new Set([...(index.get(model) ?? []), ...words]));
  }
  for (const { manufacturer, model, instruments = [], messageTypes } of ALL_FORMATS) {
    addKeywords(model, [manufacturer, ...instruments.map(({ name }) => name)]);
    for (const type of messageTypes) {
      if (type.model) addKeywords(type.model, [manufacturer]);
      if (type.volcaForm) addKeywords(model, ['volca fm fm2']);
    }
  }
  return index;
}

/**
 * Returns the models for which the normalised word starts a word of the manufacturer's name or of a compatible
 * instrument's. A match inside a word would make "org" find every Korg entry.
 */
export function findModels(word: string): ReadonlySet<string | null> {
  const prefix = removePunctuation(word);
  const models = new Set<string>();
  if (prefix === '') return models;
  keywordsByModel ??= indexKeywords();
  for (const [model, keywords] of keywordsByModel) {
    if ([...keywords].some((keyword) => keyword.startsWith(prefix))) models.add(model);
  }
  return models;
}
