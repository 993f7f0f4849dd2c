import { dismissToast, showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import type { BankDraft } from '@/src/workspace/entities';

/** Returns a function that stores a draft and offers Undo, until the draft changes again. */
export function useReplaceDraft(): (draft: BankDraft, message: string) => void {
  const workspace = useWorkspace();
  return (draft, message) => {
    const previousDraft = workspace.store.getState().bankDraft;
    void workspace.saveBankDraft(draft);
    showToast({
      message,
      action: { label: 'Undo', onPress: () => workspace.saveBankDraft(previousDraft) },
      onClose: workspace.store.subscribe((state, previousState) => {
        if (state.bankDraft !== previousState.bankDraft) dismissToast();
      }),
    });
  };
}
