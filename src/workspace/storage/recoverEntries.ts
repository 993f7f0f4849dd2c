import { toByteArray } from 'base64-js';

import { inspectMessages } from '@/src/sysex/inspectMessages';
import { summarizeMessages } from '@/src/sysex/summarizeMessages';
import type { SysexSummary } from '@/src/sysex/summary';
import type { Entry } from '@/src/workspace/entities';
import { buildEntry } from '@/src/workspace/entryFields';

import type { ContentStore } from './ContentStore';
import { decodeMetadata } from './entryShards';
import type { LiveHashes } from './liveHashes';
import { decodeMessageList, type MessageList } from './messageList';

export const RECOVERED_TAG = 'recovered';

export function describeRecoveredEntry(summary: SysexSummary): Pick<Entry, 'name' | 'origin' | 'tags'> {
  const [firstPatchName] = summary.patchNames.split('\n', 1);
  return {
    name: `Recovered ${summary.model ?? 'SysEx'} ${firstPatchName}`,
    origin: 'recovery',
    tags: [RECOVERED_TAG],
  };
}

async function readMessageBytes(store: ContentStore, hashes: string[]): Promise<Map<string, Uint8Array>> {
  const texts = await store.packStores.messages.readRecords(hashes);
  return new Map(Array.from(texts, ([hash, text]) => [hash, toByteArray(text)]));
}

/** Groups the unreferenced messages by the unreferenced list that names them or, without one, by dump. */
async function groupUnreferencedMessages(store: ContentStore, live: LiveHashes): Promise<MessageList[]> {
  const { messages, messageLists } = store.packStores;
  const listHashes = (await messageLists.listStoredHashes()).filter((hash) => !live.messageLists.has(hash));
  const lists = [...(await messageLists.readRecords(listHashes)).values()].map(decodeMessageList);

  const ungroupedHashes = new Set(
    (await messages.listStoredHashes()).filter((hash) => !live.messages.has(hash)),
  );
  for (const list of lists) for (const { sha256 } of list.messages) ungroupedHashes.delete(sha256);
  const bytesByHash = await readMessageBytes(store, [...ungroupedHashes]);
  const records = [...bytesByHash.keys()].map((sha256) => ({ sha256, metadata: decodeMetadata(['file']) }));
  const dumpLists = inspectMessages([...bytesByHash.values()]).dumps.map(({ startIndex, messageCount }) => ({
    messages: records.slice(startIndex, startIndex + messageCount),
    originalFile: null,
  }));
  return [...lists, ...dumpLists];
}

/** Builds entries for the stored messages that nothing references. */
export async function recoverEntries(
  store: ContentStore,
  live: LiveHashes,
  createId: () => string,
  createdAt: string,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const { messages: allRecords, originalFile } of await groupUnreferencedMessages(store, live)) {
    const bytesByHash = await readMessageBytes(
      store,
      allRecords.map(({ sha256 }) => sha256),
    );
    const records = allRecords.filter(({ sha256 }) => bytesByHash.has(sha256));
    if (records.length === 0) continue;
    const messages = records.map(({ sha256 }) => ({ bytes: bytesByHash.get(sha256) as Uint8Array }));
    const summary = summarizeMessages(messages.map(({ bytes }) => bytes));
    entries.push(
      buildEntry(describeRecoveredEntry(summary), {
        id: createId(),
        createdAt,
        summary,
        originalFileName: originalFile?.name ?? null,
        reference: await store.addMessageList({ messages: records, originalFile }, messages),
      }),
    );
  }
  return entries;
}
