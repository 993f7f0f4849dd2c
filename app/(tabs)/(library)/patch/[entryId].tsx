import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PatchScreen } from '@/src/components/patch/PatchScreen';

export default function PatchRoute(): ReactElement {
  const { entryId, index } = useLocalSearchParams<{ entryId: string; index?: string }>();
  return <PatchScreen entryId={entryId} patchIndex={Number(index ?? 0)} />;
}
