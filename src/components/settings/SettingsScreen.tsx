import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { CableTestRow, PacingProfilesRow } from './MidiLinkRows';
import { RecoveryFilesCard } from './RecoveryFilesCard';
import { StorageCard } from './StorageCard';
import { VersionFooter } from './VersionFooter';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Card title="MIDI">
        <Row
          icon="instrument"
          title="Connections"
          detail="Interfaces, other apps and Bluetooth"
          onPress={() => router.push('/connections')}
        />
        <CableTestRow />
        <PacingProfilesRow />
      </Card>
      <StorageCard />
      <RecoveryFilesCard />
      <Card>
        <Row icon="info" title="About" onPress={() => router.push('/about')} />
      </Card>
      <VersionFooter />
    </Screen>
  );
}
