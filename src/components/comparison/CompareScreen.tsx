import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/src/components/common/EmptyState';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { useEntry, useWorkspaceState } from '@/src/context/workspace';
import { getEntrySource, getSnapshotSource } from '@/src/workspace/comparison/sources';
import { ComparisonView } from './ComparisonView';

const OPEN_SNAPSHOTS = { label: 'Open snapshots', onPress: () => router.dismissTo('/snapshots') };

interface CompareScreenProps {
  beforeSnapshotId?: string;
  afterSnapshotId?: string;
  /** Compares this entry with its parent, instead of two snapshots. */
  entryId?: string;
}

export function CompareScreen({
  beforeSnapshotId,
  afterSnapshotId,
  entryId,
}: CompareScreenProps): ReactElement {
  const [isSwapped, setIsSwapped] = useState(false);
  const snapshots = useWorkspaceState((state) => state.snapshots);
  const entry = useEntry(entryId);
  const parent = useEntry(entry?.parentId);

  if (entryId !== undefined && !entry) return <MissingScreen subject="entry" />;
  if (entry && !parent) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon="compare"
          title={entry.parentId ? 'The original was deleted' : 'This entry is not a copy'}
          message="To compare it with something else, take a snapshot of each."
          actions={[OPEN_SNAPSHOTS]}
        />
      </Screen>
    );
  }
  const sources =
    entry && parent
      ? [parent, entry].map(getEntrySource)
      : [beforeSnapshotId, afterSnapshotId]
          .flatMap((snapshotId) => snapshots.filter(({ id }) => id === snapshotId))
          .map(getSnapshotSource);
  if (sources.length < 2) return <MissingScreen subject="snapshot" action={OPEN_SNAPSHOTS} />;
  const [before, after] = isSwapped ? [sources[1], sources[0]] : sources;
  return (
    <ComparisonView
      key={`${before.id} ${after.id}`}
      before={before}
      after={after}
      onSwap={() => setIsSwapped(!isSwapped)}
    />
  );
}
