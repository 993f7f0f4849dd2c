import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Card, CardBand, CardSegment } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SearchField } from '@/src/components/common/SearchField';
import type { Instrument } from '@/src/sysex/instruments';
import { spacing } from '@/src/theme/layout';
import { listInstrumentModels, UNIVERSAL_INSTRUMENT_ID } from '@/src/transfer/requestTargets';
import { filterByQuery } from '@/src/workspace/search/searchText';

function openRequests(instrumentId: string): void {
  router.push({ pathname: '/request/[instrumentId]', params: { instrumentId } });
}

export function RequestListScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const allInstruments = listInstrumentModels().filter(
    ({ requests, panelSteps }) => requests.length + panelSteps.length > 0,
  );
  const instruments = filterByQuery(
    allInstruments,
    query,
    ({ manufacturer, name, format }) => `${manufacturer} ${name} ${format.model}`,
  );

  function renderInstrument({ item, index }: { item: Instrument; index: number }): ReactElement {
    const { id, name, manufacturer, requests } = item;
    const isLast = instruments[index + 1]?.manufacturer !== manufacturer;
    return (
      <View style={isLast && styles.groupEnd}>
        {instruments[index - 1]?.manufacturer !== manufacturer && <CardBand title={manufacturer} />}
        <CardSegment isLast={isLast}>
          <Row
            title={name}
            detail={requests.length > 0 ? undefined : 'Dumps from its panel only'}
            onPress={() => openRequests(id)}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen title="Request a dump" scroll={false}>
      <ScreenList
        data={instruments}
        keyExtractor={({ id }) => id}
        renderItem={renderInstrument}
        ListEmptyComponent={
          <AppText tone="secondary">
            No instrument matches. You can still start a dump from its panel: the Monitor captures any SysEx.
          </AppText>
        }
        header={
          <>
            <SearchField label="Search instruments" value={query} onChangeText={setQuery} />
            {query === '' && (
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
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: spacing.gap },
});
