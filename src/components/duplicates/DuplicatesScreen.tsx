import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { SearchField } from '@/src/components/common/SearchField';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import { useEntry, useWorkspace, useWorkspaceState } from '@/src/context/workspace';
import { useTaskValue } from '@/src/hooks/useTaskValue';
import { spacing } from '@/src/theme/layout';
import { findIdenticalEntries, type IdenticalGroup } from '@/src/workspace/duplicates/identicalEntries';
import type { Entry } from '@/src/workspace/entities';
import { filterByQuery } from '@/src/workspace/search/searchText';
import { IdenticalFilesView } from './IdenticalFilesView';
import { SameSoundView } from './SameSoundView';
import { formatCopyCount, useCopyRemoval } from './useCopyRemoval';

const VIEW_OPTIONS = [
  { value: 'files', label: 'Identical files' },
  { value: 'sounds', label: 'Same sound' },
] as const;

function getGroupText(group: IdenticalGroup): string {
  return group.map(({ name, path }) => `${name} ${path ?? ''}`).join(' ');
}

function DuplicatesView({ groups, entry }: { groups: IdenticalGroup[]; entry?: Entry }): ReactElement {
  const [view, setView] = useState<'files' | 'sounds'>(groups.length > 0 ? 'files' : 'sounds');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matchingGroups =
    query === '' || view !== 'files' ? groups : filterByQuery(groups, query, getGroupText);
  const removal = useCopyRemoval(matchingGroups, entry);
  return (
    <Screen
      title="Duplicates"
      scroll={false}
      footer={
        view === 'files' &&
        matchingGroups.length > 0 && (
          <Button
            grow
            variant="primary"
            label={`Remove ${formatCopyCount(removal.merges)}…`}
            onPress={() => removal.removeCopies(removal.merges)}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SegmentedControl label="Kind of duplicate" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {entry ? (
          <AppText variant="title" numberOfLines={2}>
            {entry.name}
          </AppText>
        ) : (
          <SearchField label="Search duplicates" value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      {view === 'files' ? (
        <IdenticalFilesView groups={matchingGroups} removal={removal} query={query} />
      ) : (
        <SameSoundView entry={entry} query={query} />
      )}
    </Screen>
  );
}

/** Without entryId, the screen covers the whole library. */
export function DuplicatesScreen({ entryId }: { entryId?: string }): ReactElement {
  const workspace = useWorkspace();
  const entries = useWorkspaceState((state) => state.entries);
  const entry = useEntry(entryId);
  const result = useTaskValue(entries, (task) => findIdenticalEntries(workspace, task));

  if (entryId !== undefined && !entry) return <MissingScreen subject="entry" />;
  if (result.status !== 'ready') {
    return (
      <Screen title="Duplicates">
        <TaskStatus label="Comparing files" task={result} />
      </Screen>
    );
  }
  const groups = entry
    ? result.value.filter((group) => group.some(({ id }) => id === entry.id))
    : result.value;
  return <DuplicatesView groups={groups} entry={entry} />;
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.screen,
    paddingBottom: spacing.tight,
  },
});
