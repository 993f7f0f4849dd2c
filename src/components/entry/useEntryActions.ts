import { router } from 'expo-router';
import { useExportEntries } from '@/src/components/export/useExportEntries';
import { useDeleteEntries } from '@/src/components/library/useDeleteEntries';
import type { HeaderAction } from '@/src/components/navigation/headerActions';
import type { MenuItem } from '@/src/components/overlays/openMenu';
import { usePatchActions } from '@/src/components/patch/usePatchActions';
import { copyShortcutLink } from '@/src/components/shortcuts/copyShortcutLink';
import { useCreateSnapshot } from '@/src/components/snapshots/useCreateSnapshot';
import { useEntry, useWorkspace } from '@/src/context/workspace';
import type { AsyncValue } from '@/src/hooks/useAsyncValue';
import type { Entry } from '@/src/workspace/entities';
import type { EntryContent } from './useEntryContent';

export function openRepair(entryId: string): void {
  router.push({ pathname: '/repair/[entryId]', params: { entryId } });
}

/** Returns an entry's star and menu. The menu waits for content, since some actions depend on its bytes. */
export function useEntryActions(
  entry: Entry,
  content: AsyncValue<EntryContent>,
  onDelete?: () => void,
): HeaderAction[] {
  const workspace = useWorkspace();
  const parent = useEntry(entry.parentId);
  const { exportEntry } = useExportEntries();
  const { extractPatch, renamePatch } = usePatchActions();
  const createSnapshot = useCreateSnapshot();
  const deleteEntries = useDeleteEntries();

  const params = { entryId: entry.id };
  const { patchNoun } = entry.summary;
  const patches = content.status === 'ready' ? content.value.inspection.patches : [];
  const repairLabel = content.status === 'ready' ? content.value.repairLabel : null;
  const menuItems: (MenuItem | false)[] = [
    { label: 'Edit hex', icon: 'hex', onPress: () => router.push({ pathname: '/hex/[entryId]', params }) },
    repairLabel !== null && { label: repairLabel, icon: 'repair', onPress: () => openRepair(entry.id) },
    patches.some(({ capabilities }) => capabilities.canExtract) && {
      label: `Extract ${patchNoun}`,
      icon: 'extract',
      onPress: () => extractPatch(entry),
    },
    patches.some(({ capabilities }) => capabilities.canRename) && {
      label: `Rename ${patchNoun}`,
      icon: 'edit',
      onPress: () => renamePatch(entry),
    },
    {
      label: 'Find duplicates',
      icon: 'copy',
      onPress: () => router.push({ pathname: '/duplicates', params }),
    },
    { label: 'Take snapshot', icon: 'snapshot', onPress: () => createSnapshot({ entryIds: [entry.id] }) },
    parent !== undefined && {
      label: 'Compare with original',
      icon: 'compare',
      onPress: () => router.push({ pathname: '/compare', params }),
    },
    { label: 'Share as .syx', icon: 'share', onPress: () => exportEntry(entry.id, 'syx') },
    { label: 'Share as .mid', icon: 'share', onPress: () => exportEntry(entry.id, 'mid') },
    entry.originalFileName !== null && {
      label: 'Share original file',
      icon: 'file',
      onPress: () => exportEntry(entry.id, 'original'),
    },
    {
      label: 'Copy shortcut link',
      icon: 'link',
      onPress: () => copyShortcutLink({ type: 'entry', id: entry.id }),
    },
    {
      label: 'Delete',
      icon: 'delete',
      destructive: true,
      onPress: () => deleteEntries([entry.id], onDelete),
    },
  ];

  return [
    {
      label: entry.favourite ? 'Remove from favourites' : 'Add to favourites',
      icon: entry.favourite ? 'starFilled' : 'star',
      onPress: () => workspace.updateEntries([entry.id], { favourite: !entry.favourite }),
    },
    {
      label: 'More',
      icon: 'more',
      disabled: content.status === 'loading',
      menuItems: menuItems.filter((item) => item !== false),
    },
  ];
}
