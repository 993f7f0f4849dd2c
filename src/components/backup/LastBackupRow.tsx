import type { ReactElement } from 'react';
import { formatDateTime } from '@/src/components/common/dates';
import { FactRow } from '@/src/components/common/FactRow';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useWorkspaceState } from '@/src/context/workspace';

export function LastBackupRow(): ReactElement {
  const lastBackupAt = useWorkspaceState(({ preferences }) => preferences.lastBackupAt);
  const hasEntries = useWorkspaceState(({ entries }) => entries.length > 0);
  if (lastBackupAt) return <FactRow label="Last backup" value={formatDateTime(lastBackupAt)} />;
  return (
    <FactRow
      label="Last backup"
      value={hasEntries ? <StatusLabel label="Never" tone="warning" /> : 'Never'}
    />
  );
}
