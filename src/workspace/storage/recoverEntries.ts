import { toByteArray } from 'base64-js';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { summarizeMessages } from '@/src/sysex/inspection/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { RECOVERED_TAG, type Entry } from '@/src/workspace/entities';
import { buildEntry } from '@/src/workspace/entryFields';
import type { ContentStore } from './ContentStore';
import type { LiveHashes } from './liveHashes';
import { decodeMessageList, decodeMetadata, type MessageList } from './messageList';

export function describeRecoveredEntry(summary: SysexSummary): Pick<Entry, 'name' | 'origin' | 'tags'> {
  const [firstPatchName] = summary.patchNames.split('\n', 1);
  return {
    name: `Recovered ${summary.model ?? 'SysEx'} ${firstPatchName}`,
    origin: 'recovery',
    tags: [RECOVERED_TAG],
  };
}

/** Returns the import note of an entry that has messageCount of its original totalCount messages. */
export function listLossNotes(messageCount: number, totalCount: number): string[] {
  if (messageCount === totalCount) return [];
  return [
    `Damage destroyed ${formatInteger(totalCount - messageCount)} of its ${formatCount(totalCount, 'message')}.`,
  ];
}

async function readMessageBytes(store: ContentStore, hashes: string[]): Promise<Map<string, Uint8Array>> {
  const texts = await store.packStores.messages.readRecords(hashes);
  return new Map(Array.from(texts, ([hash, text]) => [hash, toByteArray(text)]));
}

/** Returns the unreferenced lists, the lists that lost a message, and the other unreferenced messages by dump. */
async function groupUnreachableMessages(store: ContentStore, live: LiveHashes): Promise<MessageList[]> {
  const { messages, messageLists } = store.packStores;
  const storedHashes = new Set(await messages.listStoredHashes());
  const lists = [...(await messageLists.readRecords(await messageLists.listStoredHashes()))].flatMap(
    ([hash, text]) => {
      const list = decodeMessageList(text);
      return live.messageLists.has(hash) && list.messages.every(({ sha256 }) => storedHashes.has(sha256))
        ? []
        : list;
    },
  );

  const ungroupedHashes = new Set([...storedHashes].filter((hash) => !live.messages.has(hash)));
  for (const list of lists) for (const { sha256 } of list.messages) ungroupedHashes.delete(sha256);
  const bytesByHash = await readMessageBytes(store, [...ungroupedHashes]);
  const records = [...bytesByHash.keys()].map((sha256) => ({ sha256, metadata: decodeMetadata(['file']) }));
  const dumpLists = inspectMessages([...bytesByHash.values()]).dumps.map(({ startIndex, messageCount }) => ({
    messages: records.slice(startIndex, startIndex + messageCount),
    originalFile: null,
  }));
  return [...lists, ...dumpLists];
}

interface RecoveryContext {
  existingEntries: readonly Entry[];
  createId(): string;
  createdAt: string;
}

/** Builds entries for the stored messages that no complete entry or snapshot reaches. */
export async function recoverEntries(
  store: ContentStore,
  live: LiveHashes,
  { existingEntries, createId, createdAt }: RecoveryContext,
): Promise<Entry[]> {
  const existingHashes = new Set(existingEntries.map(({ contentHash }) => contentHash));
  const entries: Entry[] = [];
  for (const { messages: allRecords, originalFile } of await groupUnreachableMessages(store, live)) {
    const bytesByHash = await readMessageBytes(
      store,
      allRecords.map(({ sha256 }) => sha256),
    );
    const records = allRecords.filter(({ sha256 }) => bytesByHash.has(sha256));
    if (records.length === 0) continue;
    const messages = records.map(({ sha256 }) => ({ bytes: bytesByHash.get(sha256) as Uint8Array }));
    const reference = await store.addMessageList({ messages: records, originalFile }, messages);
    // An incomplete list stays referenced, so every later recovery finds it again.
    if (records.length < allRecords.length && existingHashes.has(reference.contentHash)) continue;
    const summary = summarizeMessages(messages.map(({ bytes }) => bytes));
    entries.push(
      buildEntry(
        { ...describeRecoveredEntry(summary), importNotes: listLossNotes(records.length, allRecords.length) },
        { id: createId(), createdAt, summary, originalFileName: originalFile?.name ?? null, reference },
      ),
    );
  }
  return entries;
}
