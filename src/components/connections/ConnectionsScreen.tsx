import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { LoadingState } from '@/src/components/common/LoadingState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { CableTestRow, PacingProfilesRow } from '@/src/components/settings/MidiLinkRows';
import { usePortDirectory, usePorts } from '@/src/context/ports';
import type { ConnectedPort } from '@/src/midi/portKeys';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { BluetoothCard } from './BluetoothCard';

interface PortCardProps {
  title: string;
  accessory: string;
  ports: ConnectedPort[];
}

function PortCard({ title, accessory, ports }: PortCardProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.portCard}>
      <Card title={title} accessory={accessory}>
        {ports.length === 0 && <Row tone="secondary" title="None" />}
        {ports.map((port) => (
          <Row key={port.id} title={port.label}>
            <View style={layoutStyles.wrapRow}>
              <StatusLabel icon="dot" tone="success" label="Connected" />
              {port.manufacturer ? <AppText variant="detail">{port.manufacturer}</AppText> : null}
            </View>
          </Row>
        ))}
      </Card>
    </View>
  );
}

export function ConnectionsScreen(): ReactElement {
  const directory = usePortDirectory();
  const { status, sources, destinations } = usePorts();
  const hasPorts = sources.length + destinations.length > 0;
  return (
    <Screen
      title="Connections"
      rightActions={[{ label: 'Refresh', icon: 'retry', onPress: directory.refreshPorts }]}
    >
      <MidiAccessBanner />
      {status === 'requesting' && <LoadingState label="Waiting for MIDI access…" />}
      {status === 'ready' && !hasPorts && (
        <Banner
          kind="info"
          title="Nothing is connected"
          message="Plug in a MIDI interface or a USB instrument, or open another MIDI app. It appears here by itself."
        />
      )}
      {hasPorts && (
        <View style={styles.portCards}>
          <PortCard title="Destinations" accessory="Sevenbit sends to these" ports={destinations} />
          <PortCard title="Sources" accessory="Sevenbit listens to these" ports={sources} />
        </View>
      )}
      {status !== 'unsupported' && <BluetoothCard />}
      <Card>
        <CableTestRow />
        <PacingProfilesRow />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  portCard: { flexGrow: 1, flexBasis: 280 },
});
