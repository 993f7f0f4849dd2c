import type { ReactElement } from 'react';
import { BackupResultScreen } from '@/src/components/instrumentBackup/BackupResultScreen';

export default function BackupResultRoute(): ReactElement {
  return <BackupResultScreen />;
}
