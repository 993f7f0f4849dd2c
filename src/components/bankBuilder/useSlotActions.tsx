import { openMenu } from '@/src/components/overlays/openMenu';
import { openSheet } from '@/src/components/overlays/openSheet';
import { pickOption } from '@/src/components/overlays/pickOption';
import { formatPatchName, formatPatchTitle } from '@/src/components/patch/patchLabels';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import {
  addVoices,
  clearSlot,
  countEmptySlots,
  getDraftFamily,
  moveSlot,
} from '@/src/workspace/banks/bankDraft';
import type { LoadedVoices } from '@/src/workspace/banks/loadVoices';
import type { BankDraft } from '@/src/workspace/entities';
import type { EntryPatch } from '@/src/workspace/search/searchPatches';
import { useLoadVoices } from './useLoadVoices';
import { useReplaceDraft } from './useReplaceDraft';
import { VoicePicker } from './VoicePicker';

interface SlotActions {
  /** Opens the picker, and fills the empty slots from `startSlotIndex` on. */
  pickVoices(startSlotIndex?: number): Promise<void>;
  /** Opens the picker for an empty slot, and the menu of a filled one. */
  openSlot(slotIndex: number): Promise<void>;
  moveVoice(fromIndex: number, toIndex: number): Promise<void>;
}

export function useSlotActions(draft: BankDraft): SlotActions {
  const workspace = useWorkspace();
  const loadVoices = useLoadVoices();
  const replaceDraft = useReplaceDraft();

  async function chooseVoices(title: string, capacity: number): Promise<LoadedVoices | undefined> {
    const references = await openSheet<EntryPatch[]>({
      title,
      layout: 'list',
      renderContent: (close) => (
        <VoicePicker family={getDraftFamily(draft)} capacity={capacity} onSubmit={close} />
      ),
    });
    const loaded = references && (await loadVoices(references));
    if (loaded?.voices.length !== 0) return loaded;
    showToast({ kind: 'error', message: loaded.warning });
    return undefined;
  }

  async function pickVoices(startSlotIndex?: number): Promise<void> {
    const chosen = await chooseVoices('Add voices', countEmptySlots(draft));
    if (!chosen) return;
    const message = `Added ${formatCount(chosen.voices.length, 'voice')}.`;
    replaceDraft(addVoices(draft, chosen.voices, startSlotIndex), message, chosen.warning);
  }

  async function replaceVoice(slotIndex: number): Promise<void> {
    const chosen = await chooseVoices(`Replace slot ${slotIndex + 1}`, 1);
    if (!chosen) return;
    const nextDraft = addVoices(clearSlot(draft, slotIndex), chosen.voices, slotIndex);
    replaceDraft(nextDraft, `Replaced slot ${slotIndex + 1}.`, chosen.warning);
  }

  function moveVoice(fromIndex: number, toIndex: number): Promise<void> {
    return workspace.saveBankDraft(moveSlot(draft, fromIndex, toIndex));
  }

  async function chooseTargetSlot(slotIndex: number): Promise<void> {
    const options = draft.slots.map(({ voice }, index) => ({
      value: index,
      label: `Slot ${index + 1}`,
      detail: voice ? formatPatchName(voice.name) : 'Empty',
    }));
    const targetIndex = await pickOption({ title: 'Move to slot', options, selectedValue: slotIndex });
    if (targetIndex !== undefined) await moveVoice(slotIndex, targetIndex);
  }

  function openSlot(slotIndex: number): Promise<void> {
    const { voice } = draft.slots[slotIndex];
    if (!voice) return pickVoices(slotIndex);
    return openMenu(formatPatchTitle(String(slotIndex + 1), voice.name), [
      { label: 'Replace', icon: 'compare', onPress: () => replaceVoice(slotIndex) },
      { label: 'Move to slot', icon: 'sort', onPress: () => chooseTargetSlot(slotIndex) },
      {
        label: 'Remove',
        icon: 'delete',
        destructive: true,
        onPress: () => replaceDraft(clearSlot(draft, slotIndex), `Removed ${formatPatchName(voice.name)}.`),
      },
    ]);
  }

  return { pickVoices, openSlot, moveVoice };
}
