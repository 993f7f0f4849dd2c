import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { INSTRUMENT_FEATURES } from '@/src/data/instrumentFeatures';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';

export function InstrumentDetails({ instrument }: { instrument: Instrument }): ReactElement {
  const { id, format, requests, panelSteps, backupOmits } = instrument;
  return (
    <View style={styles.details}>
      {INSTRUMENT_FEATURES.map(({ description, isSupported }) => (
        <View key={description} accessible style={layoutStyles.row}>
          <AppText style={layoutStyles.grow}>{description}</AppText>
          {isSupported(instrument) ? (
            <StatusLabel tone="success" label="Yes" />
          ) : (
            <StatusLabel tone="secondary" icon="remove" label="No" />
          )}
        </View>
      ))}
      {backupOmits && <AppText variant="detail">A backup does not include {backupOmits}.</AppText>}
      <AppText variant="detail">
        Gap between messages: {format.gap.ms} ms, {format.gap.source}.
      </AppText>
      <AppText variant="detail">Sources: {format.sources.join('; ')}.</AppText>
      {!format.isCheckedOnRealDump && (
        <StatusLabel tone="warning" label="Not checked against a patch dump from a real instrument" />
      )}
      {requests.length + panelSteps.length > 0 && (
        <Button
          label="Get sounds from this instrument"
          onPress={() =>
            router.push(
              { pathname: '/request/[instrumentId]', params: { instrumentId: id } },
              { withAnchor: true },
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.card,
  },
});
