import { RECOGNIZER_VERSION } from '@/src/sysex/inspection/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import {
  MAX_NAME_LENGTH,
  type ContentReference,
  type EditableEntryFields,
  type Entry,
  type NewEntry,
} from './entities';

/** Returns 1 to MAX_NAME_LENGTH UTF-16 code units on one line, without half of a surrogate pair at the end. */
export function normalizeName(name: string): string {
  const line = name.replace(/[\r\n\t]+/g, ' ').trim();
  return (
    line
      .slice(0, MAX_NAME_LENGTH)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd() || 'Untitled'
  );
}

/** Trims tags, and drops blank ones and those that repeat an earlier tag in another case. */
function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const rawTag of tags) {
    const tag = rawTag.replace(/\s+/g, ' ').trim().normalize('NFC');
    if (tag !== '' && !tagsByKey.has(tag.toLowerCase())) tagsByKey.set(tag.toLowerCase(), tag);
  }
  return [...tagsByKey.values()];
}

function normalizeEditableFields(
  fields: Pick<EditableEntryFields, 'name'> & Partial<EditableEntryFields>,
): EditableEntryFields {
  const { tags, favouritePatchIndexes } = fields;
  return {
    name: normalizeName(fields.name),
    notes: fields.notes ?? '',
    tags: tags?.length ? normalizeTags(tags) : [],
    favourite: fields.favourite ?? false,
    favouritePatchIndexes: favouritePatchIndexes?.length
      ? [...new Set(favouritePatchIndexes)].sort((first, second) => first - second)
      : [],
  };
}

/** Returns entry itself if changes leave its fields as they are. */
export function applyEntryChanges(
  entry: Entry,
  changes: Partial<EditableEntryFields>,
  updatedAt: string,
): Entry {
  const { name, notes, tags, favourite, favouritePatchIndexes } = entry;
  const current: EditableEntryFields = { name, notes, tags, favourite, favouritePatchIndexes };
  const fields = normalizeEditableFields({ ...current, ...changes });
  return JSON.stringify(fields) === JSON.stringify(current) ? entry : { ...entry, ...fields, updatedAt };
}

export function hasAnnotations({
  notes,
  tags,
  favourite,
  favouritePatchIndexes,
}: EditableEntryFields): boolean {
  return notes !== '' || tags.length > 0 || favourite || favouritePatchIndexes.length > 0;
}

/** Combines the tags, notes and stars of entries that have the same messages. */
export function combineAnnotations(
  entries: readonly EditableEntryFields[],
): Omit<EditableEntryFields, 'name'> {
  let notes = '';
  for (const entry of entries) {
    if (entry.notes.includes(notes)) notes = entry.notes;
    else if (!notes.includes(entry.notes)) notes = `${notes}\n\n${entry.notes}`;
  }
  return {
    notes,
    tags: entries.flatMap((entry) => entry.tags),
    favourite: entries.some((entry) => entry.favourite),
    favouritePatchIndexes: entries.flatMap((entry) => entry.favouritePatchIndexes),
  };
}

interface EntryIdentity {
  id: string;
  createdAt: string;
  updatedAt?: string;
  reference: ContentReference;
  originalFileName: string | null;
  summary: SysexSummary;
}

export function buildEntry(
  fields: Omit<NewEntry, 'messages' | 'summary' | 'originalFile'>,
  identity: EntryIdentity,
): Entry {
  const { name, notes, tags, favourite, favouritePatchIndexes } = normalizeEditableFields(fields);
  return {
    id: identity.id,
    name,
    notes,
    tags,
    favourite,
    favouritePatchIndexes,
    origin: fields.origin,
    parentId: fields.parentId ?? null,
    createdAt: identity.createdAt,
    updatedAt: identity.updatedAt ?? identity.createdAt,
    path: fields.path ?? null,
    importNotes: fields.importNotes ?? [],
    originalFileName: identity.originalFileName,
    contentHash: identity.reference.contentHash,
    messageList: identity.reference.messageList,
    recognizerVersion: RECOGNIZER_VERSION,
    summary: identity.summary,
  };
}
