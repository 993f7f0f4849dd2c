import { router } from 'expo-router';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { openSheet } from '@/src/components/overlays/openSheet';
import { pickOption } from '@/src/components/overlays/pickOption';
import { promptText } from '@/src/components/overlays/promptText';
import { useRunTask } from '@/src/context/foregroundTask';
import { showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import { formatCount, formatInteger, formatShortList } from '@/src/sysex/quantities';
import {
  addVoices,
  BANK_FAMILY_LABELS,
  buildBankEntry,
  countEmptySlots,
  countFilledSlots,
  createBankDraft,
  fillWithInitVoices,
  getDraftFamily,
} from '@/src/workspace/banks/bankDraft';
import { loadEntryDrafts, type LoadedDraft } from '@/src/workspace/banks/loadVoices';
import { searchFavouriteVoices } from '@/src/workspace/banks/searchVoices';
import { MAX_NAME_LENGTH, type BankDraft, type Entry } from '@/src/workspace/entities';
import { BankPicker } from './BankPicker';
import { useLoadVoices } from './useLoadVoices';
import { useReplaceDraft } from './useReplaceDraft';

export interface BankActions {
  changeFamily(family: BankFamily): Promise<void>;
  startFromEntry(entry: Entry): Promise<void>;
  pickBank(): Promise<void>;
  addFavourites(): Promise<void>;
  fillEmptySlots(): void;
  clearBank(): void;
  saveBank(): Promise<void>;
}

async function chooseDraft(drafts: readonly LoadedDraft[]): Promise<LoadedDraft | undefined> {
  if (drafts.length === 0)
    showToast({ kind: 'error', message: 'This entry has no intact DX7 or 4-op voice.' });
  if (drafts.length <= 1) return drafts[0];
  const options = drafts.map((value, index) => ({
    value,
    label: `Bank ${index + 1}`,
    detail: formatShortList(value.draft.slots.flatMap(({ voice }) => voice?.name || [])),
  }));
  return pickOption({ title: 'Choose a bank', options });
}

async function confirmReplacement(draft: BankDraft, entry: Entry): Promise<boolean> {
  if (countFilledSlots(draft) === 0) return true;
  return confirmAction({
    title: 'Replace the unsaved bank?',
    message: `The bank builder holds ${formatCount(countFilledSlots(draft), 'voice')}. Starting from “${entry.name}” discards that arrangement.`,
    confirmLabel: 'Replace',
    cancelLabel: 'Keep',
    destructive: true,
  });
}

export function useBankActions(draft: BankDraft): BankActions {
  const workspace = useWorkspace();
  const runTask = useRunTask();
  const loadVoices = useLoadVoices();
  const replaceDraft = useReplaceDraft();
  const family = getDraftFamily(draft);

  async function startFromEntry(entry: Entry): Promise<void> {
    const drafts = await runTask(
      { title: 'Reading voices', failureMessage: 'The entry could not be read.' },
      () => loadEntryDrafts(workspace, entry),
    );
    const chosen = drafts && (await chooseDraft(drafts));
    if (!chosen || !(await confirmReplacement(draft, entry))) return;
    if (chosen.warning) replaceDraft(chosen.draft, '', chosen.warning);
    else await workspace.saveBankDraft(chosen.draft);
  }

  async function pickBank(): Promise<void> {
    const entry = await openSheet<Entry>({
      title: 'Start from a bank',
      layout: 'list',
      renderContent: (close) => <BankPicker family={family} onPick={close} />,
    });
    if (entry) await startFromEntry(entry);
  }

  async function addFavourites(): Promise<void> {
    const favourites = searchFavouriteVoices(workspace.store.getState().entries, family);
    // At most one favourite per filled slot is already in the bank.
    const candidates = await loadVoices(favourites.slice(0, draft.slots.length));
    if (!candidates) return;
    const voices = candidates.voices
      .filter(({ packedBase64 }) => !draft.slots.some((slot) => slot.voice?.packedBase64 === packedBase64))
      .slice(0, countEmptySlots(draft));
    if (voices.length > 0) {
      const prefix = voices.length < favourites.length ? `${formatInteger(voices.length)} of ` : '';
      replaceDraft(
        addVoices(draft, voices),
        `Added ${prefix}${formatCount(favourites.length, 'favourite')}.`,
        candidates.warning,
      );
    } else if (candidates.warning) {
      showToast({ kind: 'warning', message: `No favourite was added. ${candidates.warning}` });
    } else if (favourites.length > 0) {
      showToast({ message: 'Your favourites are already in this bank.' });
    } else {
      showToast({
        message: `No ${BANK_FAMILY_LABELS[family]} voice has a star yet. Open a voice to give it one.`,
      });
    }
  }

  async function saveBank(): Promise<void> {
    const name = await promptText({
      title: 'Save bank',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: draft.name,
      maxLength: MAX_NAME_LENGTH,
    });
    if (name === undefined) return;
    const entry = await runTask(
      { title: 'Saving the bank', failureMessage: 'The bank could not be saved.' },
      async (task) => workspace.addEntry(buildBankEntry({ ...draft, name }), task),
    );
    if (!entry) return;
    router.replace(getEntryHref(entry.id));
    showToast({ kind: 'success', message: 'Saved the bank in your library.' });
    await workspace.saveBankDraft(createBankDraft(family));
  }

  return {
    changeFamily: (nextFamily) => workspace.saveBankDraft(createBankDraft(nextFamily)),
    startFromEntry,
    pickBank,
    addFavourites,
    fillEmptySlots: () =>
      replaceDraft(
        fillWithInitVoices(draft),
        `Filled ${formatCount(countEmptySlots(draft), 'slot')} with INIT VOICE.`,
      ),
    clearBank: () => replaceDraft(createBankDraft(family), 'Cleared all slots.'),
    saveBank,
  };
}
