import { RECOVERED_TAG, type Entry, type MessageMetadata } from '@/src/workspace/entities';
import { decodeMetadata } from './messageList';
import { encodeRecord, salvageRecords, splitRecords, type StoredRecord } from './recordFormat';
import { decodeSummary, type StoredSummary } from './storedSummary';

// Launch reads every shard, so the format minimises what that allocates: each entry is a row that refers to an
// earlier template. The text is ASCII, which UTF-8 encodes by copying.
const TEMPLATE_MARKER = 'T';
const ROW_FIELD_COUNT = 8;
const PLAIN_FIELD_PATTERN = /^(?!")[\n -~]*$/;
const QUOTE_CODE = 0x22;

/** The fields that neighbouring entries usually share, and that they also share in memory after launch. */
interface SharedFields extends Omit<
  Entry,
  | 'id'
  | 'name'
  | 'contentHash'
  | 'path'
  | 'messageList'
  | 'originalFileName'
  | 'summary'
  | 'recognizerVersion'
> {
  /** The path up to its last slash, or null without a path. */
  directory: string | null;
  /** Null when the row has the hash of a message list. */
  metadata: MessageMetadata | null;
  hasOriginalFile: boolean;
}

interface Template {
  shared: SharedFields;
  summary: StoredSummary;
}

function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * V8 keeps ASCII text at two bytes per character if any part came from a string with a character above U+00FF,
 * and IndexedDB stores that representation. JSON.parse creates the narrowest one, which halves what launch reads.
 */
function copyAsOneByteString(asciiText: string): string {
  return JSON.parse(JSON.stringify(asciiText)) as string;
}

function encodeField(text: string): string {
  return PLAIN_FIELD_PATTERN.test(text) ? text : stringifyAscii(text);
}

function decodeField(field: string): string {
  return field.charCodeAt(0) === QUOTE_CODE ? (JSON.parse(field) as string) : field;
}

function encodeSharedFields(entry: Entry, directory: string | null): string {
  return stringifyAscii({
    notes: entry.notes,
    tags: entry.tags,
    favourite: entry.favourite,
    favouritePatchIndexes: entry.favouritePatchIndexes,
    origin: entry.origin,
    parentId: entry.parentId,
    createdAt: entry.createdAt,
    updatedAt: entry.updatedAt,
    directory,
    importNotes: entry.importNotes,
    metadata: typeof entry.messageList === 'string' ? null : entry.messageList,
    hasOriginalFile: entry.originalFileName !== null,
  } satisfies SharedFields);
}

function encodeSummary({ summary, recognizerVersion }: Entry): string {
  return stringifyAscii({ ...summary, patchNames: undefined, recognizerVersion });
}

/** Encodes entries from startIndex on, until the text reaches targetLength. It takes at least one entry. */
export function encodeShard(
  entries: readonly Entry[],
  startIndex: number,
  targetLength: number,
): { text: string; entryCount: number } {
  const templateIds = new Map<string, string>();
  let text = '';
  let index = startIndex;
  for (; index < entries.length; index++) {
    const entry = entries[index];
    const directory = entry.path?.slice(0, entry.path.lastIndexOf('/') + 1) ?? null;
    const sharedText = encodeSharedFields(entry, directory);
    const summaryText = encodeSummary(entry);
    let records = '';
    let templateId = templateIds.get(sharedText + summaryText);
    if (templateId === undefined) {
      templateId = String(templateIds.size);
      templateIds.set(sharedText + summaryText, templateId);
      records = encodeRecord([TEMPLATE_MARKER, templateId, sharedText], summaryText);
    }
    const fields = [
      templateId,
      entry.id,
      entry.name,
      entry.path?.slice(directory?.length) ?? '',
      entry.originalFileName ?? '',
      entry.contentHash,
      typeof entry.messageList === 'string' ? entry.messageList : '',
    ];
    records += encodeRecord(fields.map(encodeField), encodeField(entry.summary.patchNames));
    if (text.length + records.length > targetLength && index > startIndex) break;
    text += records;
  }
  return { text: copyAsOneByteString(text), entryCount: index - startIndex };
}

/** Stands in for the damaged template of row. */
function createFallbackTemplate(row: StoredRecord, createdAt: string): Template {
  return {
    shared: {
      notes: '',
      tags: [RECOVERED_TAG],
      favourite: false,
      favouritePatchIndexes: [],
      origin: 'recovery',
      parentId: null,
      createdAt,
      updatedAt: createdAt,
      directory: row[4] === '' ? null : '',
      importNotes: [],
      metadata: row[7] === '' ? decodeMetadata(['file']) : null,
      hasOriginalFile: row[5] !== '',
    },
    summary: decodeSummary(),
  };
}

function decodeRow(row: StoredRecord, { shared, summary }: Template): Entry {
  if (row.length < ROW_FIELD_COUNT) {
    throw new SyntaxError(`A row must have at least ${ROW_FIELD_COUNT} fields, found ${row.length}`);
  }
  // Literals are several times faster than object spread, which Babel compiles to Object.assign.
  return {
    id: decodeField(row[2]),
    name: decodeField(row[3]),
    notes: shared.notes,
    tags: shared.tags,
    favourite: shared.favourite,
    favouritePatchIndexes: shared.favouritePatchIndexes,
    origin: shared.origin,
    parentId: shared.parentId,
    createdAt: shared.createdAt,
    updatedAt: shared.updatedAt,
    path: shared.directory === null ? null : shared.directory + decodeField(row[4]),
    importNotes: shared.importNotes,
    originalFileName: shared.hasOriginalFile ? decodeField(row[5]) : null,
    contentHash: row[6],
    messageList: shared.metadata ?? row[7],
    recognizerVersion: summary.recognizerVersion,
    summary: {
      model: summary.model,
      recognition: summary.recognition,
      messageCount: summary.messageCount,
      byteCount: summary.byteCount,
      partialCount: summary.partialCount,
      badChecksumCount: summary.badChecksumCount,
      warningCount: summary.warningCount,
      checksum: summary.checksum,
      patchCount: summary.patchCount,
      patchNoun: summary.patchNoun,
      patchNames: decodeField(row[8] ?? ''),
      slotLabels: summary.slotLabels,
      voiceRuns: summary.voiceRuns,
    },
  };
}

function decodeEntries(
  records: readonly StoredRecord[],
  getMissingTemplate: (row: StoredRecord) => Template,
): Entry[] {
  const templatesById = new Map<string, Template>();
  const entries: Entry[] = [];
  records.forEach((record) => {
    if (record[1] === TEMPLATE_MARKER) {
      const shared = JSON.parse(record[3]) as SharedFields;
      templatesById.set(record[2], { shared, summary: decodeSummary(record[4]) });
    } else {
      entries.push(decodeRow(record, templatesById.get(record[1]) ?? getMissingTemplate(record)));
    }
  });
  return entries;
}

/**
 * text must have passed its checksum, which stands in for validating each field. Returns undefined if it does
 * not have the layout of a shard: reading it as empty would let cleanup remove the messages of its entries.
 */
export function decodeShard(text: string): Entry[] | undefined {
  try {
    const entries = decodeEntries(splitRecords(text) ?? [], (row) => {
      throw new SyntaxError(`No template has templateId=${row[1]}`);
    });
    return entries.length > 0 ? entries : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the entries of a damaged shard whose rows are intact. Their summaries are due for a rebuild. */
export function salvageShard(rawText: string, recoveredAt: string): Entry[] {
  const records = salvageRecords(rawText).filter(
    (record) => record[1] === TEMPLATE_MARKER || record.length >= ROW_FIELD_COUNT,
  );
  return decodeEntries(records, (row) => createFallbackTemplate(row, recoveredAt));
}
