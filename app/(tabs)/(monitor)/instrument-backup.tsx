import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  InstrumentBackupScreen,
  type InstrumentBackupParams,
} from '@/src/components/instrumentBackup/InstrumentBackupScreen';

export default function InstrumentBackupRoute(): ReactElement {
  const { instrumentId, model, destinationId } = useLocalSearchParams<InstrumentBackupParams>();
  const params = { instrumentId, model, destinationId };
  return <InstrumentBackupScreen key={JSON.stringify(params)} {...params} />;
}
