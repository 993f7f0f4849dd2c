import { router } from 'expo-router';

import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import {
  addVoices,
  BANK_FAMILY_LABELS,
  countEmptySlots,
  countFilledSlots,
  createBankDraft,
  getDraftFamily,
} from '@/src/workspace/banks/bankDraft';
import { loadDraftVoices, UnpackableVoiceError, type VoiceReference } from '@/src/workspace/banks/loadVoices';
import { getVoiceFamily } from '@/src/workspace/banks/searchVoices';
import type { BankDraft, BankDraftVoice } from '@/src/workspace/entities';

const EMPTY_DRAFT = createBankDraft('dx7');
const OPEN_BUILDER_ACTION = { label: 'Open', onPress: (): void => router.navigate('/bank-builder') };

export function useBankDraft(): BankDraft {
  return useWorkspaceState((state) => state.bankDraft ?? EMPTY_DRAFT);
}

function reportUnpackableVoice(error: unknown): undefined {
  if (!(error instanceof UnpackableVoiceError)) throw error;
  showToast({
    kind: 'error',
    message: `“${error.voiceName}” has a value that is too large for a bank. No voice was added.`,
  });
  return undefined;
}

/** The returned function resolves to undefined after a failure, which it reports, or a cancellation. */
export function useLoadDraftVoices(): (
  references: readonly VoiceReference[],
) => Promise<BankDraftVoice[] | undefined> {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  return (references) =>
    runTask(
      { title: 'Reading voices', failureMessage: 'The voices could not be read. The bank is unchanged.' },
      (task) => loadDraftVoices(workspace, references, task).catch(reportUnpackableVoice),
    );
}

/** Returns a function that puts one voice in the first empty slot of the draft, from any screen. */
export function useAddVoiceToBank(): (entryId: string, patchIndex: number) => Promise<void> {
  const workspace = useWorkspace();
  const loadVoices = useLoadDraftVoices();
  return async (entryId, patchIndex) => {
    const entry = workspace.store.getState().entriesById.get(entryId);
    const family = entry && getVoiceFamily(entry, patchIndex);
    if (!entry || !family) return;
    const voices = await loadVoices([{ entry, patchIndex }]);
    if (!voices) return;
    const { bankDraft } = workspace.store.getState();
    const draft = bankDraft && countFilledSlots(bankDraft) > 0 ? bankDraft : createBankDraft(family);
    if (getDraftFamily(draft) !== family || countEmptySlots(draft) === 0) {
      const problem =
        getDraftFamily(draft) === family
          ? 'is full'
          : `holds ${BANK_FAMILY_LABELS[getDraftFamily(draft)]} voices`;
      showToast({
        kind: 'error',
        message: `The bank you are building ${problem}. Save or clear it first.`,
        action: OPEN_BUILDER_ACTION,
      });
      return;
    }
    const slotNumber = draft.slots.findIndex((slot) => !slot.voice) + 1;
    await workspace.saveBankDraft(addVoices(draft, voices));
    showToast({
      kind: 'success',
      message: `Added to slot ${slotNumber} of the bank builder.`,
      action: OPEN_BUILDER_ACTION,
    });
  };
}
