import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { SearchField } from '@/src/components/common/SearchField';
import { usePorts } from '@/src/context/ports';
import { searchInstruments } from '@/src/data/instrumentSearch';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { findInstrumentByPortName } from '@/src/transfer/requests/requestTargets';
import { InstrumentList } from './InstrumentList';

interface InstrumentSearchListProps {
  instruments: readonly Instrument[];
  /** Shown below the search field while it is empty. */
  shortcuts?: ReactNode;
  /** Whether the instruments that ports are named after follow shortcuts. Default: true. */
  showsConnected?: boolean;
  /** Returns an element with a key. */
  renderInstrument(instrument: Instrument): ReactElement;
}

export function InstrumentSearchList({
  instruments,
  shortcuts,
  showsConnected = true,
  renderInstrument,
}: InstrumentSearchListProps): ReactElement {
  const [query, setQuery] = useState('');
  const portInstruments = usePorts().destinations.map(({ name }) => findInstrumentByPortName(name));
  const connectedInstruments = instruments.filter((instrument) => portInstruments.includes(instrument));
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
          {query === '' && showsConnected && connectedInstruments.length > 0 && (
            <Card title="Connected">{connectedInstruments.map(renderInstrument)}</Card>
          )}
        </>
      }
    />
  );
}
