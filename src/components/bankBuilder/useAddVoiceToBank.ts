import { router } from 'expo-router';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import {
  addVoices,
  BANK_FAMILY_LABELS,
  countFilledSlots,
  createBankDraft,
  getDraftFamily,
} from '@/src/workspace/banks/bankDraft';
import type { VoiceReference } from '@/src/workspace/banks/loadVoices';
import { useLoadVoices } from './useLoadVoices';

const OPEN_BUILDER_ACTION = {
  label: 'Open',
  onPress: (): void => router.navigate('/bank-builder', { withAnchor: true }),
};

/** Returns a function that puts one voice of `family` in the first empty slot of the draft, from any screen. */
export function useAddVoiceToBank(): (reference: VoiceReference, family: BankFamily) => Promise<void> {
  const workspace = useWorkspace();
  const loadVoices = useLoadVoices();
  return async (reference, family) => {
    const loaded = await loadVoices([reference]);
    if (!loaded) return;
    const { voices, warning } = loaded;
    if (voices.length === 0) return showToast({ kind: 'error', message: warning });
    const { bankDraft } = workspace.store.getState();
    const draft = bankDraft && countFilledSlots(bankDraft) > 0 ? bankDraft : createBankDraft(family);
    const draftFamily = getDraftFamily(draft);
    const slotIndex = draft.slots.findIndex((slot) => !slot.voice);
    if (draftFamily !== family || slotIndex < 0) {
      const problem = draftFamily === family ? 'is full' : `holds ${BANK_FAMILY_LABELS[draftFamily]} voices`;
      return showToast({
        kind: 'error',
        message: `The bank you are building ${problem}. Save or clear it first.`,
        action: OPEN_BUILDER_ACTION,
      });
    }
    await workspace.saveBankDraft(addVoices(draft, voices));
    showToast({
      kind: warning ? 'warning' : 'success',
      message: `Added to slot ${slotIndex + 1} of the bank builder. ${warning}`.trim(),
      action: OPEN_BUILDER_ACTION,
    });
  };
}
