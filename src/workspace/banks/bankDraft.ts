import { fromByteArray, toByteArray } from 'base64-js';
import { BANK_VOICE_COUNT } from '@/src/sysex/formats/yamaha/dx7Voice';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import {
  assembleBank,
  createInitVoice,
  readPackedVoiceName,
  type PackedVoice,
} from '@/src/sysex/patches/banks';
import type { BankDraft, BankDraftVoice, NewEntry } from '../entities';

export const BANK_FAMILY_LABELS: Record<BankFamily, string> = { dx7: 'DX7', 'four-op': '4-op' };

/** Creates a draft whose first slots hold `voices`. A slot keeps its id when it moves. */
export function createBankDraft(
  family: BankFamily,
  voices: readonly (BankDraftVoice | null)[] = [],
): BankDraft {
  const slots = Array.from({ length: BANK_VOICE_COUNT }, (_, index) => ({
    id: `slot-${index}`,
    voice: voices[index] ?? null,
  }));
  return { name: `New ${BANK_FAMILY_LABELS[family]} bank`, format: family, parentId: null, slots };
}

export function createDraftVoice({ family, bytes }: PackedVoice, sourceName: string | null): BankDraftVoice {
  return { name: readPackedVoiceName(family, bytes), packedBase64: fromByteArray(bytes), sourceName };
}

export function getDraftFamily(draft: BankDraft): BankFamily {
  return draft.format === 'four-op' ? 'four-op' : 'dx7';
}

export function countFilledSlots(draft: BankDraft): number {
  return draft.slots.filter((slot) => slot.voice !== null).length;
}

export function countEmptySlots(draft: BankDraft): number {
  return draft.slots.length - countFilledSlots(draft);
}

function assertSlotIndex(draft: BankDraft, slotIndex: number): void {
  if (!draft.slots[slotIndex]) {
    throw new RangeError(`slotIndex must be in 0..${draft.slots.length - 1}, received ${slotIndex}`);
  }
}

/** Puts `voices` in the empty slots from `startSlotIndex` on, continuing at the first slot. */
export function addVoices(
  draft: BankDraft,
  voices: readonly BankDraftVoice[],
  startSlotIndex = 0,
): BankDraft {
  assertSlotIndex(draft, startSlotIndex);
  if (voices.length > countEmptySlots(draft)) {
    throw new RangeError(
      `voices must have at most ${countEmptySlots(draft)} elements, received ${voices.length}`,
    );
  }
  const slots = [...draft.slots];
  let slotIndex = startSlotIndex;
  for (const voice of voices) {
    while (slots[slotIndex].voice) slotIndex = (slotIndex + 1) % slots.length;
    slots[slotIndex] = { ...slots[slotIndex], voice };
  }
  return { ...draft, slots };
}

export function clearSlot(draft: BankDraft, slotIndex: number): BankDraft {
  assertSlotIndex(draft, slotIndex);
  return {
    ...draft,
    slots: draft.slots.map((slot, index) => (index === slotIndex ? { ...slot, voice: null } : slot)),
  };
}

/** Moves a slot; the slots between the two positions shift by one. */
export function moveSlot(draft: BankDraft, fromIndex: number, toIndex: number): BankDraft {
  assertSlotIndex(draft, fromIndex);
  assertSlotIndex(draft, toIndex);
  const slots = [...draft.slots];
  slots.splice(toIndex, 0, ...slots.splice(fromIndex, 1));
  return { ...draft, slots };
}

export function fillWithInitVoices(draft: BankDraft): BankDraft {
  const family = getDraftFamily(draft);
  const initVoice = createDraftVoice({ family, bytes: createInitVoice(family) }, null);
  return { ...draft, slots: draft.slots.map((slot) => (slot.voice ? slot : { ...slot, voice: initVoice })) };
}

/** Builds the entry of a draft whose slots are all filled. */
export function buildBankEntry(draft: BankDraft): NewEntry {
  const voices = draft.slots.flatMap(({ voice }) => (voice ? [toByteArray(voice.packedBase64)] : []));
  const bytes = assembleBank(getDraftFamily(draft), voices);
  return { name: draft.name, origin: 'bank', parentId: draft.parentId, messages: [{ bytes }] };
}
