import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SearchField } from '@/src/components/common/SearchField';
import { useIsOpening } from '@/src/hooks/useIsOpening';
import { formatCount } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import type { Entry } from '@/src/workspace/entities';
import { NO_FILTERS } from '@/src/workspace/search/libraryFilters';
import { findMatchingPatchIndexes } from '@/src/workspace/search/searchPatches';
import { EntryRow } from './EntryRow';
import { FilterChips } from './FilterChips';
import type { LibraryQuery } from './useLibraryQuery';

/** Counting matches among more patches than this would delay the next keystroke on a phone. */
const MAX_COUNTED_PATCH_COUNT = 10_000;
/** FlashList lays out every item before it draws the first, so launch gives it only these. */
const OPENING_ROW_COUNT = 50;

function describeResults(results: readonly Entry[], words: readonly string[]): string {
  const entryText = formatCount(results.length, 'entry');
  let patchCount = results.reduce((count, { summary }) => count + summary.patchCount, 0);
  if (words.length > 0) {
    if (patchCount > MAX_COUNTED_PATCH_COUNT) return entryText;
    patchCount = results.reduce((count, entry) => count + findMatchingPatchIndexes(entry, words).length, 0);
  }
  return patchCount > 0 ? `${entryText} · ${formatCount(patchCount, 'patch')}` : entryText;
}

interface EntryListProps {
  entries: readonly Entry[];
  query: LibraryQuery;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  openEntryId: string | undefined;
  onOpen(entryId: string): void;
  onToggleSelection(entryId: string): void;
}

export function EntryList({
  entries,
  query,
  selectedIds,
  openEntryId,
  onOpen,
  onToggleSelection,
}: EntryListProps): ReactElement {
  const { results, words, filters, sortOrder } = query;
  const isOpening = useIsOpening();
  const list = useRef<FlashListRef<Entry>>(null);
  const searchKey = words.join(' ');
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey, filters, sortOrder]);

  function clearQuery(): void {
    query.setText('');
    query.setFilters(NO_FILTERS);
  }

  return (
    <View style={layoutStyles.fill}>
      <View style={styles.controls}>
        <SearchField label="Search sounds, tags, notes" value={query.text} onChangeText={query.setText} />
        <FilterChips entries={entries} filters={filters} onChange={query.setFilters} />
        <AppText variant="detail" aria-live="polite">
          {describeResults(results, words)}
        </AppText>
      </View>
      <ScreenList
        ref={list}
        data={isOpening ? results.slice(0, OPENING_ROW_COUNT) : results}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nothing matches"
            message="Every word must appear in a name, tag, note, model or patch name."
            actions={[{ label: 'Clear search and filters', onPress: clearQuery }]}
          />
        }
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            words={words}
            isSelecting={selectedIds !== null}
            isSelected={selectedIds ? selectedIds.has(item.id) : item.id === openEntryId}
            onOpen={onOpen}
            onToggleSelection={onToggleSelection}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.tight, padding: spacing.screen, paddingBottom: spacing.gap },
  listContent: { paddingHorizontal: spacing.screen },
});
