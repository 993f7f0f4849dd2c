import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { EmptyState } from '@/src/components/common/EmptyState';
import { IconButton } from '@/src/components/common/IconButton';
import { CheckRow } from '@/src/components/common/Row';
import { ScreenList } from '@/src/components/common/ScreenList';
import { getEntryHref } from '@/src/components/entry/getEntryHref';
import { formatCount, joinDetails } from '@/src/sysex/quantities';
import type { IdenticalGroup } from '@/src/workspace/duplicates/identicalEntries';
import type { Entry } from '@/src/workspace/entities';
import type { DuplicateMerge } from '@/src/workspace/Workspace';
import type { CopyRemoval } from './useCopyRemoval';

const MAX_DIRECTORY_COUNT = 3;

/** An item without an entry is the title band of its group. */
interface GroupItem {
  merge: DuplicateMerge;
  entry: Entry | null;
  isLast: boolean;
}

function listGroupItems(groups: readonly IdenticalGroup[], merges: readonly DuplicateMerge[]): GroupItem[] {
  return groups.flatMap((group, groupIndex) =>
    [null, ...group].map((entry, index) => ({
      merge: merges[groupIndex],
      entry,
      isLast: index === group.length,
    })),
  );
}

function describeCopy({ path, createdAt, tags, favourite }: Entry): string {
  const directories = path
    ?.split('/')
    .slice(-1 - MAX_DIRECTORY_COUNT, -1)
    .join(' / ');
  return joinDetails([
    directories || `Added ${formatDateTime(createdAt)}`,
    favourite && 'Favourite',
    tags.join(', '),
  ]);
}

interface IdenticalFilesViewProps {
  groups: readonly IdenticalGroup[];
  removal: CopyRemoval;
  query: string;
}

export function IdenticalFilesView({ groups, removal, query }: IdenticalFilesViewProps): ReactElement {
  const { merges, keepEntry, removeCopies } = removal;

  function renderItem({ merge, entry: copy, isLast }: GroupItem): ReactElement {
    if (!copy) {
      return (
        <CardBand
          title={formatCount(merge.removedIds.length + 1, 'identical file')}
          action={merges.length > 1 ? { label: 'Keep one', onPress: () => removeCopies([merge]) } : undefined}
        />
      );
    }
    const isKept = copy.id === merge.keptId;
    return (
      <CardSegment isLast={isLast}>
        <CheckRow
          role="radio"
          title={copy.name}
          detail={`${isKept ? 'Keep' : 'Remove'} · ${describeCopy(copy)}`}
          checked={isKept}
          onChange={() => keepEntry(copy)}
          trailing={
            <IconButton
              icon="chevronRight"
              tone="secondary"
              label={`Open ${copy.name}`}
              onPress={() => router.push(getEntryHref(copy.id))}
            />
          }
        />
      </CardSegment>
    );
  }

  if (groups.length === 0) {
    return query === '' ? (
      <EmptyState
        icon="success"
        title="No identical files"
        message="Choose Same sound to compare the patches inside the files."
      />
    ) : (
      <EmptyState icon="search" title="Nothing matches" message="Try fewer words." />
    );
  }
  return (
    <ScreenList
      key={query}
      header={
        <AppText variant="detail">
          {formatCount(groups.length, 'file')} with exact copies. Choose the entry to keep.
        </AppText>
      }
      data={listGroupItems(groups, merges)}
      getItemType={(item) => (item.entry ? 'entry' : 'band')}
      renderItem={({ item }) => renderItem(item)}
    />
  );
}
