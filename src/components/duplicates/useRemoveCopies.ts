import { confirmAction } from '@/src/components/overlays/confirmAction';
import { showUndoToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import type { DuplicateMerge } from '@/src/workspace/Workspace';

export function formatCopyCount(merges: readonly DuplicateMerge[]): string {
  return formatCount(
    merges.reduce((count, { removedIds }) => count + removedIds.length, 0),
    'copy',
  );
}

/** Returns a function that confirms merges, calls onConfirm, and applies them with Undo. */
export function useRemoveCopies(): (
  merges: readonly DuplicateMerge[],
  onConfirm: () => void,
) => Promise<void> {
  const workspace = useWorkspace();
  return async (merges, onConfirm) => {
    const isConfirmed = await confirmAction({
      title: `Remove ${formatCopyCount(merges)}?`,
      message:
        'One entry of each file stays, under its own name. It takes over the tags, notes and stars of the copies, and their places in send sets.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    showUndoToast(`${formatCopyCount(merges)} removed.`, await workspace.mergeDuplicates(merges));
  };
}
