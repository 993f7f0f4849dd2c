import type { MessageMetadata } from '@/src/workspace/entities';

export interface MessageRecord {
  sha256: string;
  metadata: MessageMetadata;
}

export interface OriginalFileRecord {
  name: string;
  sha256: string;
}

export interface MessageList {
  messages: readonly MessageRecord[];
  originalFile: OriginalFileRecord | null;
}

interface StoredMessageList {
  messages: [sha256: string, metadata: MetadataRow][];
  originalFile: OriginalFileRecord | null;
}

type MetadataRow = [
  termination: MessageMetadata['termination'],
  source?: string | null,
  capturedAt?: string | null,
  pauseAfterMs?: number | null,
];

function encodeMetadata({ termination, source, capturedAt, pauseAfterMs }: MessageMetadata): MetadataRow {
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

export function encodeMessageList({ messages, originalFile }: MessageList): string {
  return JSON.stringify({
    messages: messages.map(({ sha256, metadata }) => [sha256, encodeMetadata(metadata)]),
    originalFile,
  } satisfies StoredMessageList);
}

export function decodeMessageList(text: string): MessageList {
  const { messages, originalFile } = JSON.parse(text) as StoredMessageList;
  return {
    messages: messages.map((row) => ({ sha256: row[0], metadata: decodeMetadata(row[1]) })),
    originalFile,
  };
}

/** Derives a message's UUID from the UUID of its entry or snapshot, so that message ids need no storage. */
export function deriveMessageId(ownerId: string, messageIndex: number): string {
  const firstField = (parseInt(ownerId.slice(0, 8), 16) ^ (messageIndex + 1)) >>> 0;
  return firstField.toString(16).padStart(8, '0') + ownerId.slice(8);
}
