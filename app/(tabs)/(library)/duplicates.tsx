import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DuplicatesScreen } from '@/src/components/duplicates/DuplicatesScreen';
import { SoundLocationsScreen } from '@/src/components/duplicates/SoundLocationsScreen';

export default function DuplicatesRoute(): ReactElement {
  const { entryId, patchIndex } = useLocalSearchParams<{ entryId?: string; patchIndex?: string }>();
  if (patchIndex === undefined) return <DuplicatesScreen entryId={entryId} />;
  return <SoundLocationsScreen entryId={entryId} patchIndex={Number(patchIndex)} />;
}
