import { useState, type ReactElement } from 'react';
import { ActionBar } from '@/src/components/common/ActionBar';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { HighlightedText } from '@/src/components/common/HighlightedText';
import { CheckRow } from '@/src/components/common/Row';
import { formatPatchName, formatSlotLabel } from '@/src/components/patch/patchLabels';
import { NO_PICKER_FILTER, PickerList, type PickerFilter } from '@/src/components/pickers/PickerList';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { useVoiceEntries } from '@/src/hooks/useVoiceEntries';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import { formatCount } from '@/src/sysex/quantities';
import { BANK_FAMILY_LABELS } from '@/src/workspace/banks/bankDraft';
import {
  getVoiceKey,
  searchFavouriteVoices,
  searchVoices,
  type VoiceSearchResult,
} from '@/src/workspace/banks/searchVoices';
import type { EntryPatch } from '@/src/workspace/search/searchPatches';
import { parseQueryWords } from '@/src/workspace/search/searchText';

/** The search stops after about this many voices; the count doubles each time the list is scrolled to its end. */
const INITIAL_RESULT_COUNT = 64;

function useVoiceMatches(
  family: BankFamily,
  { query, favouritesOnly }: PickerFilter,
  resultCount: number,
): VoiceSearchResult {
  const entries = useVoiceEntries(family);
  return favouritesOnly
    ? { voices: searchFavouriteVoices(entries, family, query), hasMore: false }
    : searchVoices(entries, family, query, resultCount);
}

function getEmptyMessage(family: BankFamily, { query, favouritesOnly }: PickerFilter): string {
  const voice = `${BANK_FAMILY_LABELS[family]} voice`;
  if (query.trim() !== '') return `No ${voice} matches. Try fewer words or filters.`;
  if (favouritesOnly) return `No ${voice} has a star yet. Open a voice in the Library to give it one.`;
  return `Your library has no ${voice} yet. Import a bank or a voice first.`;
}

interface VoicePickerProps {
  family: BankFamily;
  /** The most voices that can be chosen. */
  capacity: number;
  /** Receives the voices in the order in which they were checked. */
  onSubmit(voices: EntryPatch[]): void;
}

export function VoicePicker({ family, capacity, onSubmit }: VoicePickerProps): ReactElement {
  const [filter, setFilter] = useState(NO_PICKER_FILTER);
  const [resultCount, setResultCount] = useState(INITIAL_RESULT_COUNT);
  const [selection, setSelection] = useState<EntryPatch[]>([]);
  const { voices, hasMore } = useVoiceMatches(family, filter, resultCount);
  const words = parseQueryWords(filter.query);
  const isSingleChoice = capacity === 1;

  function changeSelection(nextSelection: EntryPatch[]): void {
    setSelection(nextSelection);
    setSheetHasUnsavedInput(nextSelection.length > 1);
  }

  function renderVoice(voice: EntryPatch): ReactElement {
    const otherVoices = selection.filter((selected) => getVoiceKey(selected) !== getVoiceKey(voice));
    const isChecked = otherVoices.length < selection.length;
    const name = formatPatchName(voice.name);
    const location = `${voice.entry.name} · ${formatSlotLabel(voice.slotLabel)}`;
    return (
      <CheckRow
        title={
          <AppText variant="monoValue">
            <HighlightedText text={name} words={words} />
          </AppText>
        }
        detail={location}
        accessibilityLabel={`${name}, ${location}`}
        checked={isChecked}
        disabled={!isChecked && !isSingleChoice && selection.length >= capacity}
        onChange={() =>
          changeSelection(isChecked ? otherVoices : [...(isSingleChoice ? [] : selection), voice])
        }
      />
    );
  }

  return (
    <>
      <PickerList
        searchLabel={`Search ${BANK_FAMILY_LABELS[family]} voices`}
        filter={filter}
        onChangeFilter={(nextFilter) => {
          setFilter(nextFilter);
          setResultCount(INITIAL_RESULT_COUNT);
        }}
        status={
          selection.length < capacity
            ? `${formatCount(capacity - selection.length, 'slot')} left`
            : 'No slot left'
        }
        items={voices}
        keyExtractor={getVoiceKey}
        renderRow={renderVoice}
        emptyMessage={getEmptyMessage(family, filter)}
        onEndReached={hasMore ? () => setResultCount(resultCount * 2) : undefined}
      />
      <ActionBar>
        <Button
          grow
          variant="primary"
          label={selection.length === 0 ? 'Choose voices' : `Add ${formatCount(selection.length, 'voice')}`}
          disabled={selection.length === 0}
          onPress={() => onSubmit(selection)}
        />
      </ActionBar>
    </>
  );
}
