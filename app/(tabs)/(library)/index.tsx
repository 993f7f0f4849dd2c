import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LibraryScreen } from '@/src/components/library/LibraryScreen';

export default function LibraryRoute(): ReactElement {
  const { entry } = useLocalSearchParams<{ entry?: string }>();
  return (
    <LibraryScreen
      paneEntryId={entry}
      onChangePaneEntry={(entryId) => router.setParams({ entry: entryId })}
    />
  );
}
