import type { ReactElement } from 'react';
import { CardSegment } from '@/src/components/common/Card';
import { MissingScreen } from '@/src/components/common/MissingScreen';
import { Screen } from '@/src/components/common/Screen';
import { ScreenList } from '@/src/components/common/ScreenList';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { useSoundLocations } from '@/src/context/soundIndex';
import { useEntry } from '@/src/context/workspace';
import { formatInteger } from '@/src/sysex/quantities';
import type { Entry } from '@/src/workspace/entities';
import type { EntryPatch } from '@/src/workspace/search/searchPatches';
import { LocationRow } from './LocationRow';

function LocationList({ entry, patchIndex }: { entry: Entry; patchIndex: number }): ReactElement {
  const result = useSoundLocations(entry, patchIndex);
  const locations = result.status === 'ready' ? result.value : [];
  const countDistinct = (getKey: (location: EntryPatch) => string): string =>
    formatInteger(new Set(locations.map(getKey)).size);
  return (
    <ScreenList
      header={
        result.status === 'ready' ? (
          <ValueStrip
            values={[
              { label: 'Names', value: countDistinct(({ name }) => name) },
              { label: 'Entries', value: countDistinct((location) => location.entry.id) },
              { label: 'Places', value: formatInteger(locations.length) },
            ]}
          />
        ) : (
          <TaskStatus label="Comparing sounds" task={result} />
        )
      }
      data={locations}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === locations.length - 1}>
          <LocationRow location={item} />
        </CardSegment>
      )}
    />
  );
}

/** Lists every patch in the library that has the sound of one patch. */
export function SoundLocationsScreen({
  entryId,
  patchIndex,
}: {
  entryId?: string;
  patchIndex: number;
}): ReactElement {
  const entry = useEntry(entryId);
  if (!entry) return <MissingScreen subject="entry" />;
  return (
    <Screen title="Same sound" scroll={false}>
      <LocationList entry={entry} patchIndex={patchIndex} />
    </Screen>
  );
}
