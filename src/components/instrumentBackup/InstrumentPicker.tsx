import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { InstrumentSearchList } from '@/src/components/instruments/InstrumentSearchList';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { listInstrumentModels } from '@/src/transfer/requests/requestTargets';

interface InstrumentPickerProps {
  /** The instruments with this badge are also listed first. */
  suggestedModel: string | undefined;
  onPick(instrument: Instrument): void;
}

export function InstrumentPicker({ suggestedModel, onPick }: InstrumentPickerProps): ReactElement {
  const instruments = listInstrumentModels();
  const suggestions = instruments.filter(({ format }) => format.model === suggestedModel);
  const renderInstrument = (instrument: Instrument): ReactElement => (
    <Row
      key={instrument.id}
      title={instrument.name}
      detail={instrument.backup.length > 0 ? undefined : 'From its panel only'}
      onPress={() => onPick(instrument)}
    />
  );
  return (
    <InstrumentSearchList
      instruments={instruments}
      renderInstrument={renderInstrument}
      showsConnected={suggestions.length === 0}
      shortcuts={
        <>
          <MidiAccessBanner />
          {suggestions.length > 0 && (
            <Card title="For this transfer">{suggestions.map(renderInstrument)}</Card>
          )}
        </>
      }
    />
  );
}
