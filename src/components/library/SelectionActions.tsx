import type { ReactElement } from 'react';
import { ActionBar } from '@/src/components/common/ActionBar';
import { Button } from '@/src/components/common/Button';
import { useExportEntries } from '@/src/components/export/useExportEntries';
import { openMenu } from '@/src/components/overlays/openMenu';
import { useAddToSendSet } from '@/src/components/sendSets/useAddToSendSet';
import { useCreateSnapshot } from '@/src/components/snapshots/useCreateSnapshot';
import { formatCount } from '@/src/sysex/quantities';
import type { Entry } from '@/src/workspace/entities';
import { useDeleteEntries } from './useDeleteEntries';
import { useTagEntries } from './useTagEntries';

/** The actions for selected entries. onComplete runs after one that was not cancelled. */
export function SelectionActions({
  entryIds,
  listedEntries,
  onComplete,
}: {
  entryIds: readonly string[];
  /** The results of the current search and filters. A selection can span several searches. */
  listedEntries: readonly Entry[];
  onComplete(): void;
}): ReactElement {
  const addToSendSet = useAddToSendSet();
  const createSnapshot = useCreateSnapshot();
  const tagEntries = useTagEntries();
  const deleteEntries = useDeleteEntries();
  const { exportZip } = useExportEntries();

  async function completeOnSuccess(result: Promise<unknown>): Promise<void> {
    if (await result) onComplete();
  }

  function openActions(): Promise<void> {
    const listedIds = new Set(listedEntries.map(({ id }) => id));
    const deletableIds = entryIds.filter((entryId) => listedIds.has(entryId));
    const hiddenCount = entryIds.length - deletableIds.length;
    return openMenu(formatCount(entryIds.length, 'entry'), [
      {
        label: 'Take snapshot',
        icon: 'snapshot',
        onPress: () => completeOnSuccess(createSnapshot({ entryIds })),
      },
      { label: 'Add tags', icon: 'tag', onPress: () => completeOnSuccess(tagEntries(entryIds)) },
      { label: 'Export as zip', icon: 'share', onPress: () => exportZip(entryIds) },
      {
        label: 'Delete',
        icon: 'delete',
        detail:
          hiddenCount > 0
            ? `Keeps the ${formatCount(hiddenCount, 'entry')} that your search or filters hide`
            : undefined,
        destructive: true,
        disabled: deletableIds.length === 0,
        onPress: () => deleteEntries(deletableIds, onComplete),
      },
    ]);
  }

  const isEmpty = entryIds.length === 0;
  return (
    <ActionBar>
      <Button grow label="Actions" disabled={isEmpty} onPress={openActions} />
      <Button
        grow
        variant="primary"
        label="Add to set"
        disabled={isEmpty}
        onPress={() => completeOnSuccess(addToSendSet(entryIds))}
      />
    </ActionBar>
  );
}
