import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { EntryPane } from '@/src/components/entry/EntryPane';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import type { ScreenHeaderProps } from '@/src/components/navigation/headerActions';
import { ToastHost } from '@/src/components/overlays/ToastHost';
import { useEntry, useWorkspaceState } from '@/src/context/workspace';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useIsWideScreen } from '@/src/hooks/useIsWideScreen';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import { formatInteger } from '@/src/sysex/quantities';
import { colors } from '@/src/theme/colors';
import { layoutStyles } from '@/src/theme/layout';
import { EmptyLibrary } from './EmptyLibrary';
import { EntryList } from './EntryList';
import { SelectionActions } from './SelectionActions';
import { useLibraryMenus } from './useLibraryMenus';
import { useLibraryQuery } from './useLibraryQuery';

interface LibraryScreenProps {
  /** On a wide screen, this entry is shown beside the list. */
  paneEntryId: string | undefined;
  onChangePaneEntry(entryId: string): void;
}

export function LibraryScreen({ paneEntryId, onChangePaneEntry }: LibraryScreenProps): ReactElement {
  const entries = useWorkspaceState((state) => state.entries);
  const entriesById = useWorkspaceState((state) => state.entriesById);
  const isWide = useIsWideScreen();
  const paneEntry = useEntry(isWide ? paneEntryId : null);
  const query = useLibraryQuery(entries);
  const menus = useLibraryMenus(query.sortOrder, query.setSortOrder);
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useToggledSet<string>();
  const selectedIds = [...selection.values].filter((entryId) => entriesById.has(entryId));

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.replaceValues([]);
  }

  useAndroidBackButton(useIsFocused() && isSelecting, stopSelecting);

  function openEntry(id: string): void {
    if (isWide) onChangePaneEntry(id);
    else router.push(getEntryHref(id));
  }

  if (entries.length === 0) {
    return (
      <Screen title="Library" rightActions={menus}>
        <EmptyLibrary />
      </Screen>
    );
  }

  const header: ScreenHeaderProps = isSelecting
    ? {
        title: `${formatInteger(selectedIds.length)} selected`,
        leftAction: { label: 'Done', onPress: stopSelecting },
        rightActions: [
          query.results.every(({ id }) => selection.values.has(id))
            ? { label: 'Select none', onPress: () => selection.replaceValues([]) }
            : {
                label: 'Select all',
                onPress: () =>
                  selection.replaceValues([...selectedIds, ...query.results.map(({ id }) => id)]),
              },
        ],
      }
    : {
        title: 'Library',
        leftAction: { label: 'Select', onPress: () => setIsSelecting(true) },
        rightActions: menus,
      };

  return (
    <Screen {...header} wide scroll={false} toast={false}>
      <View style={styles.columns}>
        <View style={isWide ? styles.listColumn : layoutStyles.grow}>
          <EntryList
            entries={entries}
            query={query}
            selectedIds={isSelecting ? selection.values : null}
            openEntryId={paneEntry?.id}
            onOpen={openEntry}
            onToggleSelection={selection.toggleValue}
          />
          <ToastHost />
          {isSelecting && (
            <SelectionActions
              entryIds={selectedIds}
              listedEntries={query.results}
              onComplete={stopSelecting}
            />
          )}
        </View>
        {isWide && (
          <View style={layoutStyles.grow}>
            {paneEntry && !isSelecting ? (
              <EntryPane key={paneEntry.id} entry={paneEntry} />
            ) : (
              <EmptyState
                icon="library"
                title={isSelecting ? 'Select entries' : 'Choose an entry'}
                message={
                  isSelecting
                    ? 'Then add them to a set, or choose another action.'
                    : 'Its patches and details appear here.'
                }
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  listColumn: { width: 400, borderRightWidth: 1, borderRightColor: colors.border },
});
