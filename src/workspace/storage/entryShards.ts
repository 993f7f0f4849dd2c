import type { BankFamily } from '@/src/sysex/summary';
import type { Entry, MessageMetadata } from '@/src/workspace/entities';

import { splitIntoBatches } from './batches';
import { MAX_SHARD_LENGTH } from './limits';

/** A shorter shard is merged with changed neighbours, so that single additions do not multiply keys. */
const MIN_SHARD_LENGTH = MAX_SHARD_LENGTH / 4;

export interface Shard {
  readonly key: string;
  readonly entries: readonly Entry[];
  /** The length of the stored text. */
  readonly length: number;
}

type Summary = Entry['summary'];

export type MetadataRow = [
  termination: MessageMetadata['termination'],
  source?: string | null,
  capturedAt?: string | null,
  pauseAfterMs?: number | null,
];

/** Rows have no field names, which would be a third of the text that launch reads. */
type EntryRow = [
  id: string,
  name: string,
  notes: string,
  tags: readonly string[],
  favourite: boolean,
  favouritePatchIndexes: readonly number[],
  origin: Entry['origin'],
  parentId: string | null,
  createdAt: string,
  updatedAt: string | null,
  path: string | null,
  importNotes: readonly string[],
  originalFileName: string | null,
  contentHash: string,
  messageList: string | MetadataRow,
  recognizerVersion: number,
  model: string | null,
  recognition: Summary['recognition'],
  messageCount: number,
  byteCount: number,
  partialCount: number,
  badChecksumCount: number,
  warningCount: number,
  checksum: Summary['checksum'],
  patchCount: number,
  patchNoun: string,
  patchNames: string,
  slotLabels: string | null,
  voiceRuns: [family: BankFamily, startIndex: number, count: number][],
];

export function encodeMetadata({
  termination,
  source,
  capturedAt,
  pauseAfterMs,
}: MessageMetadata): MetadataRow {
  return (source ?? capturedAt ?? pauseAfterMs) === null
    ? [termination]
    : [termination, source, capturedAt, pauseAfterMs];
}

export function decodeMetadata(row: MetadataRow): MessageMetadata {
  return {
    source: row[1] ?? null,
    termination: row[0],
    capturedAt: row[2] ?? null,
    pauseAfterMs: row[3] ?? null,
  };
}

function encodeEntry(entry: Entry): EntryRow {
  const { summary, messageList } = entry;
  return [
    entry.id,
    entry.name,
    entry.notes,
    entry.tags,
    entry.favourite,
    entry.favouritePatchIndexes,
    entry.origin,
    entry.parentId,
    entry.createdAt,
    entry.updatedAt === entry.createdAt ? null : entry.updatedAt,
    entry.path,
    entry.importNotes,
    entry.originalFileName,
    entry.contentHash,
    typeof messageList === 'string' ? messageList : encodeMetadata(messageList),
    entry.recognizerVersion,
    summary.model,
    summary.recognition,
    summary.messageCount,
    summary.byteCount,
    summary.partialCount,
    summary.badChecksumCount,
    summary.warningCount,
    summary.checksum,
    summary.patchCount,
    summary.patchNoun,
    summary.patchNames,
    summary.slotLabels,
    summary.voiceRuns.map(({ family, startIndex, count }) => [family, startIndex, count]),
  ];
}

// Indexing avoids the iterator protocol of array destructuring, which dominates without a JIT.
function decodeEntry(row: EntryRow): Entry {
  return {
    id: row[0],
    name: row[1],
    notes: row[2],
    tags: row[3],
    favourite: row[4],
    favouritePatchIndexes: row[5],
    origin: row[6],
    parentId: row[7],
    createdAt: row[8],
    updatedAt: row[9] ?? row[8],
    path: row[10],
    importNotes: row[11],
    originalFileName: row[12],
    contentHash: row[13],
    messageList: typeof row[14] === 'string' ? row[14] : decodeMetadata(row[14]),
    recognizerVersion: row[15],
    summary: {
      model: row[16],
      recognition: row[17],
      messageCount: row[18],
      byteCount: row[19],
      partialCount: row[20],
      badChecksumCount: row[21],
      warningCount: row[22],
      checksum: row[23],
      patchCount: row[24],
      patchNoun: row[25],
      patchNames: row[26],
      slotLabels: row[27],
      voiceRuns: row[28].map((run) => ({ family: run[0], startIndex: run[1], count: run[2] })),
    },
  };
}

/** text must have passed its checksum, which stands in for validating each field. */
export function decodeShard(text: string): Entry[] {
  return (JSON.parse(text) as EntryRow[]).map(decodeEntry);
}

/**
 * Divides entries into shards, in order. A stored shard is reused if it holds the same objects; addValue
 * receives the text of every other shard and returns its key.
 */
export function planShards(
  entries: readonly Entry[],
  storedShards: readonly Shard[],
  addValue: (text: string) => string,
): Shard[] {
  const storedByFirstEntry = new Map(storedShards.map((shard) => [shard.entries[0], shard]));
  const shards: Shard[] = [];

  /** Appends new shards for entries[start..end). */
  function appendChangedRange(start: number, end: number): void {
    if (start === end) return;
    const last = shards[shards.length - 1];
    const mergedEntryCount = last && last.length < MIN_SHARD_LENGTH ? last.entries.length : 0;
    if (mergedEntryCount > 0) shards.pop();
    const rows = entries
      .slice(start - mergedEntryCount, end)
      .map((entry) => ({ entry, text: JSON.stringify(encodeEntry(entry)) }));
    for (const batch of splitIntoBatches(rows, {
      maxSize: MAX_SHARD_LENGTH,
      getSize: (row) => row.text.length,
    })) {
      const text = `[${batch.map((row) => row.text).join(',\n')}]`;
      shards.push({ key: addValue(text), entries: batch.map((row) => row.entry), length: text.length });
    }
  }

  let changedStart = 0;
  let index = 0;
  while (index < entries.length) {
    const start = index;
    const shard = storedByFirstEntry.get(entries[start]);
    const isUnchanged = shard?.entries.every((entry, offset) => entry === entries[start + offset]);
    if (shard && isUnchanged && (changedStart === start || shard.length >= MIN_SHARD_LENGTH)) {
      appendChangedRange(changedStart, start);
      shards.push(shard);
      index += shard.entries.length;
      changedStart = index;
    } else {
      index++;
    }
  }
  appendChangedRange(changedStart, entries.length);
  return shards;
}
