import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { EntryScreen } from '@/src/components/entry/EntryScreen';
import { LibraryScreen } from '@/src/components/library/LibraryScreen';
import { useEntry } from '@/src/context/workspace';
import { useIsWideScreen } from '@/src/hooks/useIsWideScreen';

const LIBRARY_ROUTE_NAMES = ['index', 'entry/[id]'];

export default function EntryRoute(): ReactElement {
  const entry = useEntry(useLocalSearchParams<{ id: string }>().id);
  const navigation = useNavigation();
  const isWide = useIsWideScreen();
  // Above any other screen, such as Duplicates, the entry needs its own screen with a Back button.
  const [canUsePane] = useState(
    () =>
      entry !== undefined &&
      navigation.getState()?.routes.every(({ name }) => LIBRARY_ROUTE_NAMES.includes(name)),
  );
  if (isWide && canUsePane) {
    return <LibraryScreen paneEntryId={entry?.id} onChangePaneEntry={(id) => router.setParams({ id })} />;
  }
  return entry ? <EntryScreen key={entry.id} entry={entry} /> : <MissingScreen subject="entry" />;
}
