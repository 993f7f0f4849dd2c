import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { LastBackupRow } from '@/src/components/backup/LastBackupRow';
import { Card } from '@/src/components/common/Card';
import { FactRow } from '@/src/components/common/FactRow';
import { Row } from '@/src/components/common/Row';
import { useWorkspace } from '@/src/context/workspace';
import { useAsyncValue, type AsyncValue } from '@/src/hooks/useAsyncValue';
import { formatByteCount } from '@/src/sysex/quantities';

function describeStorageUse(byteCount: AsyncValue<number | null>): string {
  if (byteCount.status === 'error') return 'Unavailable';
  return byteCount.status === 'ready' && byteCount.value !== null
    ? formatByteCount(byteCount.value)
    : 'Measuring…';
}

export function StorageCard(): ReactElement {
  const workspace = useWorkspace();
  // Phones mount every tab at launch, when reading the pack indexes would delay the Library.
  const isFocused = useIsFocused();
  const byteCount = useAsyncValue(isFocused, async () => (isFocused ? workspace.getStoredByteCount() : null));
  return (
    <Card title="Your data">
      <Row
        icon="backup"
        title="Backup"
        detail="Export or restore your whole workspace"
        onPress={() => router.push('/backup')}
      />
      <LastBackupRow />
      <FactRow label="Storage used" value={describeStorageUse(byteCount)} />
    </Card>
  );
}
