import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/src/components/common/ActionBar';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardSegment } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { CheckRow } from '@/src/components/common/Row';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SearchField } from '@/src/components/common/SearchField';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { useWorkspaceState } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { filterEntries, NO_FILTERS } from '@/src/workspace/search/libraryFilters';
import { searchEntries } from '@/src/workspace/search/searchEntries';
import { findMatchingPatchIndexes, listEntryPatches } from '@/src/workspace/search/searchPatches';
import { parseQueryWords } from '@/src/workspace/search/searchText';
import { sortEntries } from '@/src/workspace/search/sortEntries';

const MAX_MATCHING_PATCH_COUNT = 3;

function MatchingPatches({ entry, query }: { entry: Entry; query: string }): ReactElement | null {
  const words = parseQueryWords(query);
  const patchIndexes = words.length === 0 ? [] : findMatchingPatchIndexes(entry, words);
  if (patchIndexes.length === 0) return null;
  return (
    <AppText variant="monoDetail" numberOfLines={1}>
      {listEntryPatches(entry, patchIndexes.slice(0, MAX_MATCHING_PATCH_COUNT))
        .map(({ slotLabel, name }) => `${slotLabel} ${name}`)
        .join(' · ')}
    </AppText>
  );
}

/** A hook of its own, so that the list keeps its identity, and with it the search cache, between keystrokes. */
function useCandidateEntries(favouritesOnly: boolean): readonly Entry[] {
  const entries = useWorkspaceState((state) => state.entries);
  return sortEntries(filterEntries(entries, { ...NO_FILTERS, favouritesOnly }), 'relevance');
}

/** onSubmit receives the entry ids in the order in which the user checked them. */
export function EntryPicker({ onSubmit }: { onSubmit(entryIds: string[]): void }): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [query, setQuery] = useState('');
  const [favouritesOnly, setFavouritesOnly] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const matches = searchEntries(useCandidateEntries(favouritesOnly), query);

  function selectEntry(entryId: string, isSelected: boolean): void {
    const entryIds = isSelected ? [...selectedIds, entryId] : selectedIds.filter((id) => id !== entryId);
    setSelectedIds(entryIds);
    setSheetHasUnsavedInput(entryIds.length > 0);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label="Search the library" value={query} onChangeText={changeQuery} />
        <View style={layoutStyles.row}>
          <AppText variant="detail" style={layoutStyles.grow}>
            {formatCount(matches.length, 'entry')}
          </AppText>
          <Chip
            role="checkbox"
            icon="star"
            label="Favourites"
            selected={favouritesOnly}
            onPress={() => setFavouritesOnly(!favouritesOnly)}
          />
        </View>
      </View>
      <ScreenList
        ref={listRef}
        data={matches}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<AppText tone="secondary">Nothing matches. Try fewer words or filters.</AppText>}
        renderItem={({ item: entry, index }) => {
          const selectionIndex = selectedIds.indexOf(entry.id);
          return (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <CheckRow
                title={entry.name}
                detail={entry.path ?? undefined}
                value={selectionIndex < 0 ? undefined : String(selectionIndex + 1)}
                checked={selectionIndex >= 0}
                onChange={(isChecked) => selectEntry(entry.id, isChecked)}
              >
                <SummaryLine summary={entry.summary} />
                <MatchingPatches entry={entry} query={query} />
              </CheckRow>
            </CardSegment>
          );
        }}
      />
      <ActionBar>
        <Button
          grow
          variant="primary"
          label={
            selectedIds.length === 0 ? 'Choose entries' : `Add ${formatCount(selectedIds.length, 'entry')}`
          }
          disabled={selectedIds.length === 0}
          onPress={() => onSubmit(selectedIds)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen, paddingTop: spacing.small },
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
