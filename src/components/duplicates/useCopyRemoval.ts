import { router } from 'expo-router';
import { useState } from 'react';
import { confirmAction } from '@/src/components/overlays/confirmAction';
import { showUndoToast } from '@/src/context/toast';
import { useWorkspace } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { planMerge, type IdenticalGroup } from '@/src/workspace/duplicates/identicalEntries';
import type { Entry } from '@/src/workspace/entities';
import type { DuplicateMerge } from '@/src/workspace/Workspace';

export interface CopyRemoval {
  /** One merge per group. */
  merges: DuplicateMerge[];
  keepEntry(entry: Entry): void;
  /** Asks for confirmation, then applies merges and offers Undo. */
  removeCopies(merges: DuplicateMerge[]): Promise<void>;
}

export function formatCopyCount(merges: readonly DuplicateMerge[]): string {
  const copyCount = merges.reduce((count, { removedIds }) => count + removedIds.length, 0);
  return formatCount(copyCount, 'copy');
}

/** routeEntry is the entry that the screen is restricted to. It is kept unless the user chooses another. */
export function useCopyRemoval(
  groups: readonly IdenticalGroup[],
  routeEntry: Entry | undefined,
): CopyRemoval {
  const workspace = useWorkspace();
  const [keptIdByHash, setKeptIdByHash] = useState(() => new Map<string, string>());
  return {
    merges: groups.map((group) => planMerge(group, keptIdByHash.get(group[0].contentHash) ?? routeEntry?.id)),
    keepEntry: ({ contentHash, id }) => setKeptIdByHash(new Map(keptIdByHash).set(contentHash, id)),
    async removeCopies(merges) {
      const isConfirmed = await confirmAction({
        title: `Remove ${formatCopyCount(merges)}?`,
        message:
          'One entry of each file stays, under its own name. It takes over the tags, notes and stars of the copies, and their places in send sets.',
        confirmLabel: 'Remove',
        destructive: true,
      });
      if (!isConfirmed) return;
      if (routeEntry) router.setParams({ entryId: merges[0].keptId });
      showUndoToast(`${formatCopyCount(merges)} removed.`, await workspace.mergeDuplicates(merges));
    },
  };
}
