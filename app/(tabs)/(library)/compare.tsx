import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '@/src/components/comparison/CompareScreen';

export default function CompareRoute(): ReactElement {
  const { before, after, entryId } = useLocalSearchParams<{
    before?: string;
    after?: string;
    entryId?: string;
  }>();
  return <CompareScreen beforeSnapshotId={before} afterSnapshotId={after} entryId={entryId} />;
}
