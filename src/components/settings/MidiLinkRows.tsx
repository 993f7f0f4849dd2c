import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/src/components/common/Row';

export function CableTestRow(): ReactElement {
  return (
    <Row
      icon="cable"
      title="Cable test"
      detail="Check that an interface loses no bytes"
      onPress={() => router.push('/cable-test')}
    />
  );
}

export function PacingProfilesRow(): ReactElement {
  return (
    <Row
      icon="speed"
      title="Pacing profiles"
      detail="Gap and speed for each destination"
      onPress={() => router.push('/pacing')}
    />
  );
}
