import type { ReactElement } from 'react';

import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { openSheet } from '@/src/components/overlays/openSheet';
import { InstrumentSearchList } from '@/src/components/requests/InstrumentSearchList';
import type { Instrument } from '@/src/sysex/instruments';
import { listInstrumentModels } from '@/src/transfer/requestTargets';

/** Asks which instrument to back up. Those whose badge is suggestedModel are also listed first. */
export function pickInstrument(suggestedModel: string | undefined): Promise<Instrument | undefined> {
  const instruments = listInstrumentModels();
  const suggestions = instruments.filter(({ format }) => format.model === suggestedModel);
  return openSheet<Instrument>({
    title: 'Choose an instrument',
    layout: 'list',
    renderContent(close) {
      const renderInstrument = (instrument: Instrument): ReactElement => (
        <Row
          key={instrument.id}
          title={instrument.name}
          detail={instrument.backup.length > 0 ? undefined : 'From its panel only'}
          chevron={false}
          onPress={() => close(instrument)}
        />
      );
      return (
        <InstrumentSearchList
          instruments={instruments}
          renderInstrument={renderInstrument}
          shortcuts={
            suggestions.length > 0 && (
              <Card title="For this transfer">{suggestions.map(renderInstrument)}</Card>
            )
          }
        />
      );
    },
  });
}
