import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { EmptyState } from '@/src/components/common/EmptyState';
import { IconButton } from '@/src/components/common/IconButton';
import { CheckRow } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { formatCount } from '@/src/sysex/quantities';
import { planMerge, type IdenticalGroup } from '@/src/workspace/duplicates/identicalEntries';
import type { Entry } from '@/src/workspace/entities';
import { filterByQuery } from '@/src/workspace/search/searchText';
import type { DuplicateMerge } from '@/src/workspace/Workspace';

import type { DuplicatesViewProps } from './DuplicatesViewProps';
import { formatCopyCount, useRemoveCopies } from './useRemoveCopies';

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
  return [path ?? `Added ${formatDateTime(createdAt)}`, favourite && 'Favourite', tags.join(', ')]
    .filter(Boolean)
    .join(' · ');
}

const getGroupText = (group: IdenticalGroup): string =>
  group.map(({ name, path }) => `${name} ${path ?? ''}`).join(' ');

export function IdenticalFilesView({
  groups,
  entry,
  query,
  controls,
}: DuplicatesViewProps & { groups: IdenticalGroup[] }): ReactElement {
  const removeCopies = useRemoveCopies();
  const [keptIdByHash, setKeptIdByHash] = useState(
    () => new Map(entry ? [[entry.contentHash, entry.id]] : []),
  );
  const matchingGroups = query === '' ? groups : filterByQuery(groups, query, getGroupText);
  const merges = matchingGroups.map((group) => planMerge(group, keptIdByHash.get(group[0].contentHash)));

  function applyMerges(chosenMerges: DuplicateMerge[]): Promise<void> {
    // The screen of one entry follows the copy that is kept.
    return removeCopies(chosenMerges, () => entry && router.setParams({ entryId: chosenMerges[0].keptId }));
  }

  function renderItem({ merge, entry: copy, isLast }: GroupItem): ReactElement {
    if (!copy) {
      return (
        <CardBand
          title={formatCount(merge.removedIds.length + 1, 'identical file')}
          action={merges.length > 1 ? { label: 'Keep one', onPress: () => applyMerges([merge]) } : undefined}
        />
      );
    }
    const isKept = copy.id === merge.keptId;
    return (
      <CardSegment isLast={isLast}>
        <CheckRow
          role="radio"
          title={copy.name}
          detail={describeCopy(copy)}
          value={isKept ? 'Keep' : undefined}
          checked={isKept}
          onChange={() => setKeptIdByHash(new Map(keptIdByHash).set(copy.contentHash, copy.id))}
          trailing={
            <IconButton
              icon="chevronRight"
              tone="secondary"
              label={`Open ${copy.name}`}
              onPress={() => router.push({ pathname: '/entry/[id]', params: { id: copy.id } })}
            />
          }
        />
      </CardSegment>
    );
  }

  return (
    <Screen
      title="Duplicates"
      scroll={false}
      footer={
        merges.length > 0 && (
          <Button
            grow
            variant="primary"
            label={`Remove ${formatCopyCount(merges)}…`}
            onPress={() => applyMerges(merges)}
          />
        )
      }
    >
      {controls}
      {merges.length === 0 ? (
        <EmptyState
          icon={groups.length > 0 ? 'search' : 'success'}
          title={groups.length > 0 ? 'Nothing matches' : 'No identical files'}
          message={
            groups.length > 0
              ? 'Try fewer words.'
              : 'Choose Same sound to compare the patches inside the files.'
          }
        />
      ) : (
        <ScreenList
          key={query}
          header={
            <AppText variant="detail">
              {formatCount(merges.length, 'file')} with exact copies. Choose the entry to keep.
            </AppText>
          }
          data={listGroupItems(matchingGroups, merges)}
          getItemType={(item) => (item.entry ? 'entry' : 'band')}
          renderItem={({ item }) => renderItem(item)}
        />
      )}
    </Screen>
  );
}
