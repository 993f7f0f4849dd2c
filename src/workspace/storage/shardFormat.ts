import type { SysexSummary } from '@/src/sysex/summary';
import type { Entry } from '@/src/workspace/entities';

// Launch reads every shard, so the format minimises what that allocates. A shard is tab-separated text: a JSON
// array of templates, then ROW_FIELD_COUNT fields per entry. It is ASCII, which UTF-8 encodes by copying.
const SEPARATOR = '\t';
const ROW_FIELD_COUNT = 8;
const PLAIN_FIELD_PATTERN = /^(?!")[\n -~]*$/;
const QUOTE_CODE = 0x22;

/** The fields that neighbouring entries usually share, and that they also share in memory after launch. */
interface Template extends Omit<
  Entry,
  'id' | 'name' | 'contentHash' | 'path' | 'messageList' | 'originalFileName' | 'summary'
> {
  /** The path up to its last slash, or null without a path. */
  directory: string | null;
  /** Null when the row has the hash of a message list. */
  metadata: Exclude<Entry['messageList'], string> | null;
  hasOriginalFile: boolean;
  summary: Omit<SysexSummary, 'patchNames'>;
}

function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function encodeField(text: string): string {
  return PLAIN_FIELD_PATTERN.test(text) ? text : stringifyAscii(text);
}

function decodeField(field: string): string {
  return field.charCodeAt(0) === QUOTE_CODE ? (JSON.parse(field) as string) : field;
}

function encodeTemplate(entry: Entry, directory: string | null): string {
  const { patchNames, ...summary } = entry.summary;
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
    recognizerVersion: entry.recognizerVersion,
    summary,
  } satisfies Template);
}

/** Encodes entries from startIndex on, until the text reaches targetLength. It takes at least one entry. */
export function encodeShard(
  entries: readonly Entry[],
  startIndex: number,
  targetLength: number,
): { text: string; entryCount: number } {
  const templateIndexes = new Map<string, number>();
  const rows: string[] = [];
  let length = 0;
  for (let index = startIndex; index < entries.length; index++) {
    const entry = entries[index];
    const directory = entry.path?.slice(0, entry.path.lastIndexOf('/') + 1) ?? null;
    const template = encodeTemplate(entry, directory);
    const templateIndex = templateIndexes.get(template) ?? templateIndexes.size;
    const fields = [
      String(templateIndex),
      entry.id,
      entry.name,
      entry.path?.slice(directory?.length) ?? '',
      entry.originalFileName ?? '',
      entry.contentHash,
      typeof entry.messageList === 'string' ? entry.messageList : '',
      entry.summary.patchNames,
    ];
    const row = fields.map(encodeField).join(SEPARATOR);
    length += row.length + (templateIndex === templateIndexes.size ? template.length : 0);
    if (length > targetLength && rows.length > 0) break;
    templateIndexes.set(template, templateIndex);
    rows.push(row);
  }
  return {
    text: [`[${[...templateIndexes.keys()].join(',')}]`, ...rows].join(SEPARATOR),
    entryCount: rows.length,
  };
}

/** text must have passed its checksum, which stands in for validating each field. */
export function decodeShard(text: string): Entry[] {
  const fields = text.split(SEPARATOR);
  const templates = JSON.parse(fields[0]) as Template[];
  const entries: Entry[] = [];
  for (let start = 1; start < fields.length; start += ROW_FIELD_COUNT) {
    const template = templates[Number(fields[start])];
    const { summary } = template;
    // Literals are several times faster than object spread, which Babel compiles to Object.assign.
    entries.push({
      id: decodeField(fields[start + 1]),
      name: decodeField(fields[start + 2]),
      notes: template.notes,
      tags: template.tags,
      favourite: template.favourite,
      favouritePatchIndexes: template.favouritePatchIndexes,
      origin: template.origin,
      parentId: template.parentId,
      createdAt: template.createdAt,
      updatedAt: template.updatedAt,
      path: template.directory === null ? null : template.directory + decodeField(fields[start + 3]),
      importNotes: template.importNotes,
      originalFileName: template.hasOriginalFile ? decodeField(fields[start + 4]) : null,
      contentHash: fields[start + 5],
      messageList: template.metadata ?? fields[start + 6],
      recognizerVersion: template.recognizerVersion,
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
        patchNames: decodeField(fields[start + 7]),
        slotLabels: summary.slotLabels,
        voiceRuns: summary.voiceRuns,
      },
    });
  }
  return entries;
}
