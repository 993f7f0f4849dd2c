import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SampleScreen } from '@/src/components/explore/SampleScreen';

export default function SampleRoute(): ReactElement {
  const { id, patchIndex } = useLocalSearchParams<{ id: string; patchIndex?: string }>();
  return <SampleScreen sampleId={id} patchIndex={Number(patchIndex)} />;
}
