import type { ContentReference, WorkspaceData } from '@/src/workspace/entities';
import type { ContentStore, PackStoreName } from './ContentStore';

export type LiveHashes = Record<PackStoreName, Set<string>>;

/** Collects the hashes that workspaces or otherReferences reach, directly or through a message list. */
export async function collectLiveHashes(
  store: ContentStore,
  workspaces: readonly WorkspaceData[],
  otherReferences: readonly ContentReference[],
): Promise<LiveHashes> {
  const live: LiveHashes = {
    messages: new Set(),
    messageLists: new Set(),
    originalFiles: new Set(),
    receiptDetails: new Set(),
  };
  const listReferences: ContentReference[] = [];
  const addReference = (reference: ContentReference): void => {
    if (typeof reference.messageList !== 'string') {
      live.messages.add(reference.contentHash);
    } else if (!live.messageLists.has(reference.messageList)) {
      live.messageLists.add(reference.messageList);
      listReferences.push(reference);
    }
  };
  otherReferences.forEach(addReference);
  for (const { entries, snapshots, receipts, runningMarker } of workspaces) {
    entries.forEach(addReference);
    snapshots.forEach(addReference);
    for (const receipt of [...receipts, runningMarker])
      if (receipt) live.receiptDetails.add(receipt.recordHash);
  }
  for (const list of await store.loadMessageLists(listReferences)) {
    list?.messages.forEach(({ sha256 }) => live.messages.add(sha256));
    if (list?.originalFile) live.originalFiles.add(list.originalFile.sha256);
  }
  return live;
}
