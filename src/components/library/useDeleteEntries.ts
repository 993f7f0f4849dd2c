import { confirmAction } from '@/src/components/overlays/confirmAction';
import { showUndoToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import type { SendSet } from '@/src/workspace/entities';

function describeAffectedSets(sendSets: readonly SendSet[], entryIds: readonly string[]): string {
  const deletedIds = new Set(entryIds);
  const names = sendSets
    .filter(({ items }) => items.some(({ entryId }) => deletedIds.has(entryId)))
    .map(({ name }) => `“${name}”`);
  if (names.length === 0) return 'No send set is affected.';
  const subject = names.length === 1 ? 'The send set' : 'The send sets';
  return `${subject} ${names.join(', ')} cannot be sent until you remove the deleted items.`;
}

/** Returns a function that asks, deletes and offers Undo. onConfirm runs before the entries disappear. */
export function useDeleteEntries(): (entryIds: readonly string[], onConfirm?: () => void) => Promise<void> {
  const workspace = useWorkspace();
  return async (requestedIds, onConfirm) => {
    const { entriesById, sendSets } = workspace.store.getState();
    const entryIds = requestedIds.filter((entryId) => entriesById.has(entryId));
    if (entryIds.length === 0) return onConfirm?.();
    const subject =
      entryIds.length === 1
        ? `“${entriesById.get(entryIds[0])?.name}”`
        : formatCount(entryIds.length, 'entry');
    const isConfirmed = await confirmAction({
      title: `Delete ${subject}?`,
      message: describeAffectedSets(sendSets, entryIds),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    showUndoToast(`Deleted ${subject}`, await workspace.deleteEntries(entryIds));
  };
}
