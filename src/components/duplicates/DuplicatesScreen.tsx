import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { SearchField } from '@/src/components/common/SearchField';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { TaskStatus } from '@/src/components/comparison/TaskStatus';
import { useEntry, useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useTaskValue } from '@/src/hooks/useTaskValue';
import { spacing } from '@/src/theme/layout';
import { findIdenticalEntries } from '@/src/workspace/duplicates/identicalEntries';

import { IdenticalFilesView } from './IdenticalFilesView';
import { SameSoundView } from './SameSoundView';

const VIEW_OPTIONS = [
  { value: 'files', label: 'Identical files' },
  { value: 'sounds', label: 'Same sound' },
] as const;

/** Without entryId, the screen covers the whole library. */
export function DuplicatesScreen({ entryId }: { entryId?: string }): ReactElement {
  const workspace = useWorkspace();
  const entries = useWorkspaceState((state) => state.entries);
  const entry = useEntry(entryId);
  const [view, setView] = useState<'files' | 'sounds' | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const identicalGroups = useTaskValue(entries, async (task) => {
    const groups = await findIdenticalEntries(workspace, task);
    return entryId === undefined ? groups : groups.filter((group) => group.some(({ id }) => id === entryId));
  });

  if (entryId !== undefined && !entry) return <MissingScreen subject="entry" />;
  if (identicalGroups.status !== 'ready') {
    return (
      <Screen title="Duplicates">
        <TaskStatus label="Comparing files" task={identicalGroups} />
      </Screen>
    );
  }
  if (view === null) setView(identicalGroups.value.length > 0 ? 'files' : 'sounds');
  const controls = (
    <View style={styles.controls}>
      <SegmentedControl label="Kind of duplicate" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {entry ? (
        <AppText variant="title" numberOfLines={2}>
          {entry.name}
        </AppText>
      ) : (
        <SearchField label="Search duplicates" value={query} onChangeText={setQuery} />
      )}
    </View>
  );
  const viewProps = { entry, controls, query: deferredQuery };
  return view === 'files' ? (
    <IdenticalFilesView groups={identicalGroups.value} {...viewProps} />
  ) : (
    <SameSoundView {...viewProps} />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.tight,
  },
});
