import { useState, type ReactElement } from 'react';
import { Row } from '@/src/components/common/Row';
import { SummaryLine } from '@/src/components/inspector/SummaryLine';
import { NO_PICKER_FILTER, PickerList } from '@/src/components/pickers/PickerList';
import { useVoiceEntries } from '@/src/hooks/useVoiceEntries';
import type { BankFamily } from '@/src/sysex/inspection/summary';
import { formatCount } from '@/src/sysex/quantities';
import { BANK_FAMILY_LABELS } from '@/src/workspace/banks/bankDraft';
import type { Entry } from '@/src/workspace/entities';
import { searchEntries } from '@/src/workspace/search/searchEntries';

export function BankPicker({
  family,
  onPick,
}: {
  family: BankFamily;
  onPick(entry: Entry): void;
}): ReactElement {
  const [filter, setFilter] = useState(NO_PICKER_FILTER);
  const banks = searchEntries(useVoiceEntries(family), filter.query).filter(
    (entry) => entry.summary.patchCount > 1 && (entry.favourite || !filter.favouritesOnly),
  );
  const isFiltered = filter.favouritesOnly || filter.query.trim() !== '';
  return (
    <PickerList
      searchLabel={`Search ${BANK_FAMILY_LABELS[family]} banks`}
      filter={filter}
      onChangeFilter={setFilter}
      status={formatCount(banks.length, 'bank')}
      items={banks}
      keyExtractor={(entry) => entry.id}
      emptyMessage={
        isFiltered
          ? undefined
          : `Your library has no ${BANK_FAMILY_LABELS[family]} bank yet. Import one first.`
      }
      renderRow={(entry) => (
        <Row title={entry.name} chevron={false} onPress={() => onPick(entry)}>
          <SummaryLine summary={entry.summary} />
        </Row>
      )}
    />
  );
}
