import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupResultScreen } from '@/src/components/instrumentBackup/BackupResultScreen';

export default function BackupResultRoute(): ReactElement {
  const { instrumentId } = useLocalSearchParams<{ instrumentId?: string }>();
  return <BackupResultScreen instrumentId={instrumentId} />;
}
