import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { LoadingState } from '@/src/components/common/LoadingState';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { MidiAccessBanner } from '@/src/components/ports/MidiAccessBanner';
import { usePorts } from '@/src/context/ports';
import { useWorkspaceState } from '@/src/context/workspace';
import { formatInteger, joinDetails } from '@/src/sysex/quantities';
import { findPacingPreset, findPacingProfile, type PacingSettings } from '@/src/transfer/pacing';
import { useEditProfile } from './useEditProfile';

function describeProfile(settings: PacingSettings): string {
  const { gapMs, chunkBytes, bytesPerSecond } = settings;
  return joinDetails([
    findPacingPreset(settings)?.label ?? 'Custom',
    bytesPerSecond === null ? 'no speed limit' : `${formatInteger(bytesPerSecond)} B/s`,
    chunkBytes !== null && `chunks of ${formatInteger(chunkBytes)} B`,
    gapMs !== null && `gap ${formatInteger(gapMs)} ms`,
  ]);
}

export function PacingScreen(): ReactElement {
  const { status, destinations } = usePorts();
  const profiles = useWorkspaceState((state) => state.profiles);
  const editProfile = useEditProfile();
  const connectedNames = [...new Set(destinations.map((port) => port.name))];
  const disconnectedNames = profiles
    .map((profile) => profile.destinationName)
    .filter((name) => !connectedNames.includes(name));

  function renderDestination(name: string): ReactElement {
    const profile = findPacingProfile(profiles, name);
    return (
      <Row key={name} title={name} onPress={() => editProfile(name)}>
        <AppText variant="detail" tone={profile ? 'accent' : 'secondary'}>
          {profile ? describeProfile(profile) : 'No profile · standard cable speed'}
        </AppText>
      </Row>
    );
  }

  return (
    <Screen title="Pacing profiles">
      <MidiAccessBanner />
      <AppText variant="detail">
        The standard speed suits most instruments. If one reports errors or misses sounds, slow its
        destination down. A profile is remembered by the destination’s name.
      </AppText>
      {connectedNames.length > 0 && <Card title="Connected">{connectedNames.map(renderDestination)}</Card>}
      {disconnectedNames.length > 0 && (
        <Card title="Not connected">{disconnectedNames.map(renderDestination)}</Card>
      )}
      {status === 'requesting' && <LoadingState label="Waiting for MIDI access…" />}
      {status === 'ready' && connectedNames.length + disconnectedNames.length === 0 && (
        <EmptyState
          icon="speed"
          title="No destinations yet"
          message="Connect a MIDI interface or an instrument to give it a profile."
          actions={[{ label: 'Open Connections', onPress: () => router.dismissTo('/connections') }]}
        />
      )}
    </Screen>
  );
}
