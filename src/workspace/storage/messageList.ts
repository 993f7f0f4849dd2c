import type { MessageMetadata } from '@/src/workspace/entities';

import { decodeMetadata, encodeMetadata, type MetadataRow } from './entryShards';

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
