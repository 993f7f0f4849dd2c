import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { TaskStatus } from '@/src/components/common/TaskStatus';
import { useSoundLocations } from '@/src/context/soundIndex';
import { formatCount, formatShortList } from '@/src/sysex/quantities';
import type { Entry } from '@/src/workspace/entities';
import { formatPatchName, getSameSoundHref } from './patchLabels';

interface SameSoundCardProps {
  entry: Entry;
  patchIndex: number;
  hasDx7iiData: boolean;
}

export function SameSoundCard({ entry, patchIndex, hasDx7iiData }: SameSoundCardProps): ReactElement {
  const locations = useSoundLocations(entry, patchIndex);
  if (locations.status !== 'ready') return <TaskStatus label="Looking for the same sound" task={locations} />;

  const otherLocations = locations.value.filter(
    (other) => other.entry.id !== entry.id || other.patchIndex !== patchIndex,
  );
  const otherEntryIds = new Set(
    otherLocations.map((other) => other.entry.id).filter((id) => id !== entry.id),
  );
  const countText =
    otherEntryIds.size > 0
      ? formatCount(otherEntryIds.size, 'other entry')
      : formatCount(otherLocations.length, 'other slot');
  return (
    <Card>
      {otherLocations.length > 0 ? (
        <Row
          title={`Same sound in ${countText}`}
          detail={formatShortList([...new Set(otherLocations.map(({ name }) => formatPatchName(name)))])}
          onPress={() => router.push(getSameSoundHref(entry.id, patchIndex))}
        >
          {hasDx7iiData && <AppText variant="detail">The extra DX7II settings may differ.</AppText>}
        </Row>
      ) : (
        <Row title="Only copy of this sound" detail="No other patch in your library has these settings." />
      )}
    </Card>
  );
}
