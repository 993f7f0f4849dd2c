import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardSegment } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { EmptyState } from '@/src/components/common/EmptyState';
import { IconButton } from '@/src/components/common/IconButton';
import { CheckRow } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { useWorkspaceState } from '@/src/context/workspace';
import { formatByteCount, formatCount } from '@/src/sysex/quantities';
import { useSnapshotMenu } from './useSnapshotMenu';

export function SnapshotsScreen(): ReactElement {
  const snapshots = useWorkspaceState((state) => state.snapshots);
  const openSnapshotMenu = useSnapshotMenu();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  // Snapshots are listed newest first.
  const [after, before] = snapshots.filter(({ id }) => selectedIds.includes(id));

  function setSnapshotSelected(snapshotId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== snapshotId && (id === after?.id || id === before?.id));
    setSelectedIds(isSelected ? [...otherIds.slice(-1), snapshotId] : otherIds);
  }

  if (snapshots.length === 0) {
    return (
      <Screen title="Snapshots">
        <EmptyState
          icon="snapshot"
          title="No snapshots yet"
          message="Select entries in the library or messages in the Monitor, and choose Snapshot. Compare two to see what changed."
          actions={[{ label: 'Open the library', onPress: () => router.dismissTo('/') }]}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Snapshots"
      scroll={false}
      footer={
        <Button
          grow
          variant="primary"
          label="Compare"
          disabled={!before}
          onPress={() =>
            router.push({ pathname: '/compare', params: { before: before?.id, after: after?.id } })
          }
        />
      }
    >
      <ScreenList
        header={
          <AppText variant="detail">
            {snapshots.length === 1
              ? 'Take a second snapshot to compare it with this one.'
              : 'Choose two snapshots.'}{' '}
            Comparing sends nothing.
          </AppText>
        }
        data={snapshots}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === snapshots.length - 1}>
            <CheckRow
              title={item.name}
              detail={`${formatDateTime(item.createdAt)}\n${formatCount(item.messageCount, 'message')} · ${formatByteCount(item.byteCount)}`}
              checked={selectedIds.includes(item.id)}
              onChange={(isSelected) => setSnapshotSelected(item.id, isSelected)}
              trailing={
                <IconButton
                  icon="more"
                  label={`Actions for ${item.name}`}
                  onPress={() => openSnapshotMenu(item)}
                />
              }
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
