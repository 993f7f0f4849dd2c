import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { SearchField } from '@/src/components/common/SearchField';
import { InstrumentList } from '@/src/components/explore/InstrumentList';
import { searchInstruments } from '@/src/data/instrumentSearch';
import type { Instrument } from '@/src/sysex/instruments';

interface InstrumentSearchListProps {
  instruments: readonly Instrument[];
  /** Shown below the search field while it is empty. */
  shortcuts?: ReactNode;
  renderInstrument(instrument: Instrument): ReactNode;
}

export function InstrumentSearchList({
  instruments,
  shortcuts,
  renderInstrument,
}: InstrumentSearchListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <InstrumentList
      instruments={searchInstruments(instruments, query)}
      renderInstrument={renderInstrument}
      emptyState={
        <AppText tone="secondary">
          No instrument matches. You can still start a dump from its panel: the Monitor captures any SysEx.
        </AppText>
      }
      header={
        <>
          <SearchField label="Search instruments" value={query} onChangeText={setQuery} />
          {query === '' && shortcuts}
        </>
      }
    />
  );
}
