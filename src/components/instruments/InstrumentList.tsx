import type { ReactElement, ReactNode } from 'react';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { ScreenList } from '@/src/components/common/ScreenList';
import type { Instrument } from '@/src/sysex/instruments/instruments';

interface InstrumentListProps {
  /** Ordered by manufacturer. */
  instruments: readonly Instrument[];
  header: ReactNode;
  emptyState: ReactElement;
  renderInstrument(instrument: Instrument): ReactNode;
}

/** A virtualised list with one card per manufacturer. */
export function InstrumentList({
  instruments,
  header,
  emptyState,
  renderInstrument,
}: InstrumentListProps): ReactElement {
  function renderItem({ item, index }: { item: Instrument; index: number }): ReactElement {
    const { manufacturer } = item;
    const isLast = instruments[index + 1]?.manufacturer !== manufacturer;
    return (
      <>
        {instruments[index - 1]?.manufacturer !== manufacturer && <CardBand title={manufacturer} />}
        <CardSegment isLast={isLast}>{renderInstrument(item)}</CardSegment>
      </>
    );
  }

  return (
    <ScreenList
      data={instruments}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      header={header}
      ListEmptyComponent={emptyState}
    />
  );
}
