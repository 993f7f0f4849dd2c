import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { EmptyState } from '@/src/components/common/EmptyState';
import { ScreenList } from '@/src/components/common/ScreenList';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import { getSameSoundHref } from '@/src/components/patch/patchLabels';
import { useSoundIndex } from '@/src/context/soundIndex';
import { useTaskValue, type PendingTaskValue } from '@/src/hooks/useTaskValue';
import { formatCount } from '@/src/sysex/quantities';
import type { SoundIndex } from '@/src/workspace/duplicates/soundIndex';
import {
  findRenamedSounds,
  findRepeatedSounds,
  MAX_GROUP_NAME_COUNT,
  type SoundGroup,
} from '@/src/workspace/duplicates/soundQueries';
import type { Entry } from '@/src/workspace/entities';
import { filterByQuery } from '@/src/workspace/search/searchText';
import { LocationRow } from './LocationRow';

const MAX_PREVIEW_COUNT = 3;

interface SameSoundViewProps {
  /** Restricts the view to the sounds of one entry. */
  entry?: Entry;
  query: string;
}

function SoundGroupCard({
  group: { namedLocations, locationCount },
  query,
}: {
  group: SoundGroup;
  query: string;
}): ReactElement {
  const matchingLocations = filterByQuery(namedLocations, query, ({ name }) => name);
  const locations = [...new Set([...matchingLocations, ...namedLocations])].slice(0, MAX_PREVIEW_COUNT);
  const names =
    namedLocations.length < MAX_GROUP_NAME_COUNT ? formatCount(namedLocations.length, 'name') : 'Many names';
  const showAll = {
    label: 'Show all',
    onPress: () => router.push(getSameSoundHref(locations[0].entry.id, locations[0].patchIndex)),
  };
  return (
    <>
      <CardBand
        title={`${names} · ${formatCount(locationCount, 'place')}`}
        action={locationCount > locations.length ? showAll : undefined}
      />
      {locations.map((location, index) => (
        <CardSegment key={index} isLast={index === locations.length - 1}>
          <LocationRow location={location} />
        </CardSegment>
      ))}
    </>
  );
}

function PendingSounds({ task }: { task: PendingTaskValue }): ReactElement {
  return (
    <ScreenScroll>
      <TaskStatus label="Comparing sounds" task={task} />
    </ScreenScroll>
  );
}

function SoundGroupList({ index, entry, query }: SameSoundViewProps & { index: SoundIndex }): ReactElement {
  const result = useTaskValue(index, (task) =>
    entry ? findRepeatedSounds(index, entry, task) : findRenamedSounds(index, task),
  );
  if (result.status !== 'ready') return <PendingSounds task={result} />;
  if (result.value.length === 0) {
    return (
      <EmptyState
        icon="success"
        title={entry ? 'No repeated sounds' : 'No sound has two names'}
        message="Patches are compared by their settings, whatever their name, slot or channel. Exact copies of a whole file are under Identical files."
      />
    );
  }
  const groups =
    query === ''
      ? result.value
      : filterByQuery(result.value, query, ({ namedLocations }) =>
          namedLocations.map(({ name }) => name).join('\n'),
        );
  if (groups.length === 0)
    return <EmptyState icon="search" title="Nothing matches" message="Try another patch name." />;
  return (
    <ScreenList
      key={query}
      header={
        <AppText variant="detail">
          {formatCount(groups.length, 'sound')}{' '}
          {entry ? 'also found in another slot or file.' : 'saved under more than one name.'}
        </AppText>
      }
      data={groups}
      keyExtractor={({ soundId }) => String(soundId)}
      renderItem={({ item }) => <SoundGroupCard group={item} query={query} />}
    />
  );
}

export function SameSoundView({ entry, query }: SameSoundViewProps): ReactElement {
  const index = useSoundIndex();
  if (index.status !== 'ready') return <PendingSounds task={index} />;
  return <SoundGroupList key={entry?.id} index={index.value} entry={entry} query={query} />;
}
