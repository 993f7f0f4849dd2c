import type { Entry } from '@/src/workspace/entities';
import { MAX_SHARD_LENGTH } from './limits';
import { encodeShard } from './shardFormat';

/** A shorter shard is merged with changed neighbours, so that single additions do not multiply keys. */
const MIN_SHARD_LENGTH = MAX_SHARD_LENGTH / 4;

export interface Shard {
  readonly key: string;
  readonly entries: readonly Entry[];
  /** The length of the stored text. */
  readonly length: number;
}

/**
 * Divides entries into shards, in order. A stored shard is reused if it holds the same objects; addValue
 * receives the text of every other shard and returns its key.
 */
export async function planShards(
  entries: readonly Entry[],
  storedShards: readonly Shard[],
  addValue: (text: string) => Promise<string>,
): Promise<Shard[]> {
  const storedByFirstEntry = new Map(storedShards.map((shard) => [shard.entries[0], shard]));
  const shards: Shard[] = [];

  /** Appends new shards for entries[start..end). */
  async function appendChangedRange(start: number, end: number): Promise<void> {
    if (start === end) return;
    const last = shards[shards.length - 1];
    const mergedEntryCount = last && last.length < MIN_SHARD_LENGTH ? last.entries.length : 0;
    if (mergedEntryCount > 0) shards.pop();
    const changedEntries = entries.slice(start - mergedEntryCount, end);
    for (let offset = 0; offset < changedEntries.length;) {
      const { text, entryCount } = encodeShard(changedEntries, offset, MAX_SHARD_LENGTH);
      shards.push({
        key: await addValue(text),
        entries: changedEntries.slice(offset, offset + entryCount),
        length: text.length,
      });
      offset += entryCount;
    }
  }

  let changedStart = 0;
  let index = 0;
  while (index < entries.length) {
    const start = index;
    const shard = storedByFirstEntry.get(entries[start]);
    const isUnchanged = shard?.entries.every((entry, offset) => entry === entries[start + offset]);
    if (shard && isUnchanged && (changedStart === start || shard.length >= MIN_SHARD_LENGTH)) {
      await appendChangedRange(changedStart, start);
      shards.push(shard);
      index += shard.entries.length;
      changedStart = index;
    } else {
      index++;
    }
  }
  await appendChangedRange(changedStart, entries.length);
  return shards;
}
