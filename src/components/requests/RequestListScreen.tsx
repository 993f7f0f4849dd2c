import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { InstrumentSearchList } from '@/src/components/instruments/InstrumentSearchList';
import { listInstrumentModels, UNIVERSAL_INSTRUMENT_ID } from '@/src/transfer/requests/requestTargets';

function openRequests(instrumentId: string): void {
  router.push({ pathname: '/request/[instrumentId]', params: { instrumentId } });
}

export function RequestListScreen(): ReactElement {
  return (
    <Screen title="Request a dump" scroll={false}>
      <InstrumentSearchList
        instruments={listInstrumentModels().filter(
          ({ requests, panelSteps }) => requests.length + panelSteps.length > 0,
        )}
        renderInstrument={({ id, name, requests }) => (
          <Row
            key={id}
            title={name}
            detail={requests.length > 0 ? undefined : 'From its panel only'}
            onPress={() => openRequests(id)}
          />
        )}
        shortcuts={
          <Card>
            <Row
              icon="backup"
              title="Back up an instrument"
              detail="Every stored sound, as one entry"
              onPress={() => router.push('/instrument-backup')}
            />
            <Row
              icon="unknown"
              title="Identity request"
              detail="Ask any instrument what it is"
              onPress={() => openRequests(UNIVERSAL_INSTRUMENT_ID)}
            />
          </Card>
        }
      />
    </Screen>
  );
}
