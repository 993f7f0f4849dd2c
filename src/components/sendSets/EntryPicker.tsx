import { useState, type ReactElement } from 'react';
import { ActionBar } from '@/src/components/common/ActionBar';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CheckRow } from '@/src/components/common/Row';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { NO_PICKER_FILTER, PickerList } from '@/src/components/pickers/PickerList';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { useWorkspaceState } from '@/src/context/workspace';
import { formatCount } from '@/src/sysex/quantities';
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
  const [filter, setFilter] = useState(NO_PICKER_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const matches = searchEntries(useCandidateEntries(filter.favouritesOnly), filter.query);

  function selectEntry(entryId: string, isSelected: boolean): void {
    const entryIds = isSelected ? [...selectedIds, entryId] : selectedIds.filter((id) => id !== entryId);
    setSelectedIds(entryIds);
    setSheetHasUnsavedInput(entryIds.length > 0);
  }

  function renderEntry(entry: Entry): ReactElement {
    const selectionIndex = selectedIds.indexOf(entry.id);
    return (
      <CheckRow
        title={entry.name}
        detail={entry.path ?? undefined}
        value={selectionIndex < 0 ? undefined : String(selectionIndex + 1)}
        checked={selectionIndex >= 0}
        onChange={(isChecked) => selectEntry(entry.id, isChecked)}
      >
        <SummaryLine summary={entry.summary} />
        <MatchingPatches entry={entry} query={filter.query} />
      </CheckRow>
    );
  }

  return (
    <>
      <PickerList
        searchLabel="Search the library"
        filter={filter}
        onChangeFilter={setFilter}
        status={formatCount(matches.length, 'entry')}
        items={matches}
        keyExtractor={(entry) => entry.id}
        renderRow={renderEntry}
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
