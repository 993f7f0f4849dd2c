import type { InspectedMessage, Inspection } from '@/src/sysex/inspection/inspection';
import { formatCount, pluralizeNoun } from '@/src/sysex/quantities';
import type { DraftItem } from './draft';

/** A stored slot or an edit buffer that a step fills with a patch. */
export interface PatchWrite {
  /** Equal for two writes to one destination when the later one replaces the earlier. */
  locationKey: string;
  noun: string;
  isEditBuffer: boolean;
}

interface Overwrite {
  earlierItem: DraftItem;
  noun: string;
  isEditBuffer: boolean;
  patchCount: number;
}

/** deviceChannel is that of the bytes sent. bankSelection is the item's latest message that selects a bank. */
export function listPatchWrites(
  { messages, patches }: Inspection,
  messageIndex: number,
  deviceChannel: number | null,
  bankSelection: InspectedMessage | null,
): PatchWrite[] {
  const { bytes, effect, format, type, patchIndexes } = messages[messageIndex];
  return patchIndexes
    .map((patchIndex) => patches[patchIndex])
    .filter((patch) => patch.messageIndex === messageIndex)
    .filter((patch) => patch.slot !== null || effect.kind === 'edit-buffer')
    .map(({ noun, soundType, slot }, index) => {
      // A multitimbral instrument has several edit buffers, which the header addresses.
      const address = slot === null ? bytes.subarray(3, type?.payload?.offset) : bankSelection?.bytes;
      return {
        noun,
        isEditBuffer: slot === null,
        locationKey: `${format?.model} ${deviceChannel} ${address?.join()} ${soundType} ${slot ?? index}`,
      };
    });
}

function describeOverwrite(
  item: DraftItem,
  { earlierItem, noun, isEditBuffer, patchCount }: Overwrite,
): string {
  if (earlierItem === item) {
    const target = isEditBuffer ? 'the edit buffer' : 'the same slot';
    return `“${item.name}” sends several ${pluralizeNoun(noun)} to ${target}. Only the last is kept.`;
  }
  return isEditBuffer
    ? `“${item.name}” replaces “${earlierItem.name}” in the edit buffer.`
    : `“${item.name}” replaces ${formatCount(patchCount, noun)} from “${earlierItem.name}”, which uses the same slots.`;
}

/** Lists, for users, the patches that a later step of the same transfer replaces. */
export function listOverwriteWarnings(items: readonly DraftItem[]): string[] {
  return [...new Set(items.flatMap((item) => item.destinationId ?? []))].flatMap((destinationId) => {
    const itemIndexesBySlot = new Map<string, number>();
    const itemIndexesByEditBuffer = new Map<string, number>();
    return items.flatMap((item, itemIndex) => {
      if (item.destinationId !== destinationId) return [];
      const overwrites = new Map<string, Overwrite>();
      for (const { effect, patchWrites } of item.steps) {
        const mayStoreEditBuffer =
          effect.kind === 'unknown' || (effect.kind === 'stored' && patchWrites.length === 0);
        if (mayStoreEditBuffer) itemIndexesByEditBuffer.clear();
        for (const { locationKey, noun, isEditBuffer } of patchWrites) {
          const itemIndexes = isEditBuffer ? itemIndexesByEditBuffer : itemIndexesBySlot;
          const earlierIndex = itemIndexes.get(locationKey);
          itemIndexes.set(locationKey, itemIndex);
          if (earlierIndex === undefined) continue;
          const key = `${earlierIndex} ${isEditBuffer} ${noun}`;
          const patchCount = (overwrites.get(key)?.patchCount ?? 0) + 1;
          overwrites.set(key, { earlierItem: items[earlierIndex], noun, isEditBuffer, patchCount });
        }
      }
      return [...overwrites.values()].map((overwrite) => describeOverwrite(item, overwrite));
    });
  });
}
