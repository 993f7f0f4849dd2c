import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InstrumentBackupScreen } from '@/src/components/instrumentBackup/InstrumentBackupScreen';

export default function InstrumentBackupRoute(): ReactElement {
  const { instrumentId, model, destinationId } = useLocalSearchParams<{
    instrumentId?: string;
    model?: string;
    destinationId?: string;
  }>();
  const params = { instrumentId, model, destinationId };
  return <InstrumentBackupScreen key={JSON.stringify(params)} {...params} />;
}
