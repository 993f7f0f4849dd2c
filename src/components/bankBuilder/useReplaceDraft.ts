import { dismissToast, showToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import type { BankDraft } from '@/src/workspace/entities';

/** Returns a function that stores a draft and offers Undo, until the draft changes again. */
export function useReplaceDraft(): (draft: BankDraft, message: string, warning?: string) => void {
  const workspace = useWorkspace();
  return (draft, message, warning = '') => {
    const previousDraft = workspace.store.getState().bankDraft;
    void workspace.saveBankDraft(draft);
    showToast({
      kind: warning ? 'warning' : undefined,
      message: `${message} ${warning}`.trim(),
      action: { label: 'Undo', onPress: () => workspace.saveBankDraft(previousDraft) },
      onClose: workspace.store.subscribe((state, previousState) => {
        if (state.bankDraft !== previousState.bankDraft) dismissToast();
      }),
    });
  };
}
