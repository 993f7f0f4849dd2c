import { router } from 'expo-router';
import { useImportFiles } from '@/src/components/import/useImportFiles';
import { usePasteSheet } from '@/src/components/import/usePasteSheet';
import type { HeaderAction } from '@/src/components/navigation/headerActions';
import { type Option, pickOption } from '@/src/components/overlays/pickOption';
import type { SortOrder } from '@/src/workspace/search/sortEntries';

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'relevance', label: 'Newest first', detail: 'A search shows its best matches first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'name', label: 'Name' },
  { value: 'model', label: 'Model' },
  { value: 'size', label: 'Largest first' },
];

export function useLibraryMenus(
  sortOrder: SortOrder,
  setSortOrder: (sortOrder: SortOrder) => void,
): HeaderAction[] {
  const importFiles = useImportFiles();
  const openPasteSheet = usePasteSheet();

  async function pickSortOrder(): Promise<void> {
    const value = await pickOption({ title: 'Sort by', options: SORT_OPTIONS, selectedValue: sortOrder });
    if (value) setSortOrder(value);
  }

  const sortLabel = SORT_OPTIONS.find(({ value }) => value === sortOrder)?.label;
  return [
    {
      label: 'Add',
      icon: 'add',
      menuItems: [
        {
          label: 'Import files',
          detail: '.syx, .mid, hex text or zip',
          icon: 'import',
          onPress: importFiles,
        },
        { label: 'Paste hex text', icon: 'paste', onPress: openPasteSheet },
        { label: 'Capture from an instrument', icon: 'monitor', onPress: () => router.navigate('/monitor') },
        { label: 'Build a bank', icon: 'bank', onPress: () => router.push('/bank-builder') },
      ],
    },
    {
      label: 'More',
      icon: 'more',
      menuItems: [
        { label: 'Sort by', detail: sortLabel, icon: 'sort', onPress: pickSortOrder },
        { label: 'Find duplicates', icon: 'copy', onPress: () => router.push('/duplicates') },
        { label: 'Snapshots', icon: 'snapshot', onPress: () => router.push('/snapshots') },
      ],
    },
  ];
}
