import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { SearchField } from '@/src/components/common/SearchField';
import { RECOGNITION_LABELS } from '@/src/components/inspector/verificationStatus';
import { InstrumentList } from '@/src/components/instruments/InstrumentList';
import { listMainFeatureLabels } from '@/src/data/instrumentFeatures';
import { searchInstruments } from '@/src/data/instrumentSearch';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { layoutStyles } from '@/src/theme/layout';
import { listInstrumentModels } from '@/src/transfer/requests/requestTargets';
import { InstrumentDetails } from './InstrumentDetails';

export function InstrumentsScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const expandedIds = useToggledSet<string>();
  const allInstruments = listInstrumentModels();
  const instruments = searchInstruments(allInstruments, query);
  const totalText = `${allInstruments.length} instruments`;

  function renderInstrument(instrument: Instrument): ReactElement {
    const { id, name, format } = instrument;
    const isExpanded = expandedIds.values.has(id);
    return (
      <>
        <Row
          title={name}
          detail={listMainFeatureLabels(instrument).join(' · ') || 'Recognised, stored and sent'}
          expanded={isExpanded}
          onPress={() => expandedIds.toggleValue(id)}
        >
          <View style={layoutStyles.wrapRow}>
            <Badge
              label={RECOGNITION_LABELS[format.recognition]}
              tone={format.recognition === 'published' ? 'success' : 'warning'}
            />
          </View>
        </Row>
        {isExpanded && <InstrumentDetails instrument={instrument} />}
      </>
    );
  }

  return (
    <Screen title="Supported instruments" scroll={false}>
      <InstrumentList
        instruments={instruments}
        renderInstrument={renderInstrument}
        header={
          <>
            <SearchField label="Search instruments" value={query} onChangeText={setQuery} />
            <AppText variant="detail" aria-live="polite">
              {query.trim() === '' ? totalText : `${instruments.length} of ${totalText}`}
            </AppText>
          </>
        }
        emptyState={
          <EmptyState
            icon="instrument"
            title="No instrument matches"
            message="Sevenbit can still capture, store and send its SysEx. It shows no patch names for it and marks it unverified."
          />
        }
      />
    </Screen>
  );
}
