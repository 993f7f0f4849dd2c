import { toByteArray } from 'base64-js';
import type { Task } from '@/src/sysex/task';
import type { Entry, Message, Snapshot } from '@/src/workspace/entities';
import { splitIntoBatches } from './batches';
import type { ContentStore } from './ContentStore';
import { MissingContentError } from './errors';
import { deriveMessageId, type MessageList, type MessageRecord } from './messageList';

const MAX_BATCH_BYTE_COUNT = 1024 * 1024;
const HASHES_PER_READ = 64;

export type ContentOwner = Entry | Snapshot;

interface EncodedContent extends MessageList {
  /** The bytes of each message. */
  base64Texts: readonly string[];
}

export function getContentSize(owner: ContentOwner): { messageCount: number; byteCount: number } {
  return 'summary' in owner ? owner.summary : owner;
}

function decodeMessage(
  ownerId: string,
  index: number,
  { sha256, metadata }: MessageRecord,
  text: string,
): Message {
  return { id: deriveMessageId(ownerId, index), bytes: toByteArray(text), sha256, ...metadata };
}

export function decodeMessages(ownerId: string, { messages, base64Texts }: EncodedContent): Message[] {
  return messages.map((record, index) => decodeMessage(ownerId, index, record, base64Texts[index]));
}

/**
 * Visits owners in the order of their packs, so that each pack is read once. textsByHash lacks the messages
 * that were lost, and an owner whose message list was lost is not visited.
 */
export async function visitStoredMessages<Owner extends ContentOwner>(
  store: ContentStore,
  owners: readonly Owner[],
  visit: (owner: Owner, list: MessageList, textsByHash: ReadonlyMap<string, string>) => Promise<void> | void,
  task: Task,
): Promise<void> {
  const messageStore = store.packStores.messages;
  const lists = await store.loadMessageLists(owners);
  await messageStore.loadIndex();
  const items = lists
    .flatMap((list, index) =>
      list
        ? [{ owner: owners[index], list, packNumber: messageStore.getPackNumber(list.messages[0].sha256) }]
        : [],
    )
    .sort((first, second) => first.packNumber - second.packNumber);
  const batches = splitIntoBatches(items, {
    maxSize: MAX_BATCH_BYTE_COUNT,
    getSize: ({ owner }) => getContentSize(owner).byteCount,
  });

  let visitedCount = 0;
  for (const batch of batches) {
    const textsByHash = await messageStore.readRecords(
      batch.flatMap(({ list }) => list.messages.map(({ sha256 }) => sha256)),
    );
    for (const { owner, list } of batch) {
      await visit(owner, list, textsByHash);
      await task.reportProgress(++visitedCount, items.length);
    }
  }
}

/** Visits the owners that have all of their messages, and resolves to the others. */
export async function visitContent<Owner extends ContentOwner>(
  store: ContentStore,
  owners: readonly Owner[],
  visit: (owner: Owner, content: EncodedContent) => Promise<void> | void,
  task: Task,
): Promise<Owner[]> {
  const incompleteOwners = new Set(owners);
  await visitStoredMessages(
    store,
    owners,
    (owner, list, textsByHash) => {
      const base64Texts = list.messages.flatMap(({ sha256 }) => textsByHash.get(sha256) ?? []);
      if (base64Texts.length < list.messages.length) return;
      incompleteOwners.delete(owner);
      return visit(owner, { ...list, base64Texts });
    },
    task,
  );
  return [...incompleteOwners];
}

/** Rejects with MissingContentError unless every message of owner is stored. */
export async function loadOwnerMessages(
  store: ContentStore,
  owner: ContentOwner,
  task: Task,
): Promise<Message[]> {
  const messageStore = store.packStores.messages;
  const [list] = await store.loadMessageLists([owner]);
  if (!list) throw new MissingContentError(owner.id);
  await messageStore.loadIndex();
  const positions = list.messages
    .map((record, index) => ({ record, index, packNumber: messageStore.getPackNumber(record.sha256) }))
    .sort((first, second) => first.packNumber - second.packNumber);

  const messages = new Array<Message>(positions.length);
  for (let start = 0; start < positions.length; start += HASHES_PER_READ) {
    const batch = positions.slice(start, start + HASHES_PER_READ);
    const textsByHash = await messageStore.readRecords(batch.map(({ record }) => record.sha256));
    for (const { record, index } of batch) {
      const text = textsByHash.get(record.sha256);
      if (text === undefined) throw new MissingContentError(owner.id);
      messages[index] = decodeMessage(owner.id, index, record, text);
    }
    await task.reportProgress(start + batch.length, positions.length);
  }
  return messages;
}
