import { fromByteArray, toByteArray } from 'base64-js';
import { concatenateBytes } from '@/src/sysex/bytes';
import type { Task } from '@/src/sysex/task';
import type { CryptoService } from '@/src/transfer/CryptoService';
import {
  MAX_STORED_MESSAGE_BYTES,
  type ContentReference,
  type MessageMetadata,
  type NewMessage,
} from '@/src/workspace/entities';
import { splitIntoBatches } from './batches';
import { decodeMessageList, encodeMessageList, type MessageList, type MessageRecord } from './messageList';
import { PackStore } from './PackStore';
import { computeTextSha256 } from './textDigest';
import type { ValueStore } from './ValueStore';

export const PACK_STORE_NAMES = ['messages', 'messageLists', 'originalFiles', 'receiptDetails'] as const;
export type PackStoreName = (typeof PACK_STORE_NAMES)[number];

/** Digests run concurrently within a batch. */
const MAX_BATCH_MESSAGE_COUNT = 256;
const MAX_BATCH_BYTE_COUNT = 256 * 1024;
const BACKGROUND_SAVE_BYTE_COUNT = 3 * 1024 * 1024;

function getMetadata(message: NewMessage): MessageMetadata {
  return {
    source: message.source ?? null,
    termination: message.termination ?? 'file',
    capturedAt: message.capturedAt ?? null,
    pauseAfterMs: message.pauseAfterMs ?? null,
  };
}

/** Stores everything that loads on demand, addressed by SHA-256. */
export class ContentStore {
  readonly packStores: Record<PackStoreName, PackStore>;
  private readonly crypto: CryptoService;
  private unsavedByteCount = 0;
  /** Resolves to false after a failure, which stops background saves until the next commit. */
  private backgroundSave = Promise.resolve(true);

  constructor(values: ValueStore, crypto: CryptoService, onReset: () => void) {
    this.crypto = crypto;
    const hashBase64 = async (text: string): Promise<string> => crypto.computeSha256(toByteArray(text));
    const hashText = (text: string): Promise<string> => computeTextSha256(crypto, text);
    const createPackStore = (name: PackStoreName, computeHash: typeof hashText): PackStore =>
      new PackStore({
        values,
        name,
        onReset,
        verifyRecord: async ([hash, text]) => hash === (await computeHash(text).catch(() => null)),
      });
    this.packStores = {
      messages: createPackStore('messages', hashBase64),
      messageLists: createPackStore('messageLists', hashText),
      originalFiles: createPackStore('originalFiles', hashBase64),
      receiptDetails: createPackStore('receiptDetails', hashText),
    };
  }

  /** Hashes and adds messages. Large additions are written while the rest is still being encoded. */
  async addMessages(messages: readonly NewMessage[], task: Task): Promise<MessageRecord[]> {
    const records: MessageRecord[] = [];
    const batches = splitIntoBatches(messages, {
      maxCount: MAX_BATCH_MESSAGE_COUNT,
      maxSize: MAX_BATCH_BYTE_COUNT,
      getSize: ({ bytes }) => bytes.length,
    });
    for (const batch of batches) {
      const hashes = await Promise.all(batch.map(({ bytes }) => this.crypto.computeSha256(bytes)));
      for (const [index, message] of batch.entries()) {
        await this.addBytes('messages', hashes[index], message.bytes);
        records.push({ sha256: hashes[index], metadata: getMetadata(message) });
      }
      await task.reportProgress(records.length, messages.length);
    }
    return records;
  }

  /** Resolves to the SHA-256 of bytes. */
  async addOriginalFile(bytes: Uint8Array): Promise<string> {
    const hash = await this.crypto.computeSha256(bytes);
    await this.addBytes('originalFiles', hash, bytes);
    return hash;
  }

  /** Resolves to the SHA-256 of text, which must be one line. */
  async addText(storeName: 'messageLists' | 'receiptDetails', text: string): Promise<string> {
    const hash = await computeTextSha256(this.crypto, text);
    await this.packStores[storeName].addRecord(hash, () => text);
    return hash;
  }

  /** list must describe messages, which addMessages has added. */
  async addMessageList(list: MessageList, messages: readonly NewMessage[]): Promise<ContentReference> {
    if (messages.length === 0) throw new RangeError('messages must not be empty');
    const { sha256, metadata } = list.messages[0];
    if (messages.length === 1 && !list.originalFile) return { contentHash: sha256, messageList: metadata };
    const [contentHash, messageList] = await Promise.all([
      this.crypto.computeSha256(concatenateBytes(messages.map(({ bytes }) => bytes))),
      this.addText('messageLists', encodeMessageList(list)),
    ]);
    return { contentHash, messageList };
  }

  /** Resolves to the list of each reference, or null where it was lost. */
  async loadMessageLists(references: readonly ContentReference[]): Promise<(MessageList | null)[]> {
    const texts = await this.packStores.messageLists.readRecords(
      references.flatMap(({ messageList }) => (typeof messageList === 'string' ? [messageList] : [])),
    );
    return references.map(({ contentHash, messageList }) => {
      if (typeof messageList !== 'string') {
        return { messages: [{ sha256: contentHash, metadata: messageList }], originalFile: null };
      }
      const text = texts.get(messageList);
      return text === undefined ? null : decodeMessageList(text);
    });
  }

  /** Writes everything that was added. It precedes each commit. */
  async saveRecords(): Promise<void> {
    for (const name of PACK_STORE_NAMES) await this.packStores[name].saveRecords();
    this.backgroundSave = Promise.resolve(true);
  }

  private async addBytes(storeName: PackStoreName, hash: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_STORED_MESSAGE_BYTES) {
      throw new RangeError(
        `bytes.length must be at most ${MAX_STORED_MESSAGE_BYTES}, received ${bytes.length}`,
      );
    }
    await this.packStores[storeName].addRecord(hash, () => {
      this.unsavedByteCount += bytes.length;
      return fromByteArray(bytes);
    });
    if (this.unsavedByteCount >= BACKGROUND_SAVE_BYTE_COUNT && (await this.backgroundSave)) {
      this.unsavedByteCount = 0;
      this.backgroundSave = this.saveRecords().then(
        () => true,
        () => false,
      );
    }
  }
}
