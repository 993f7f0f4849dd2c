import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestScreen } from '@/src/components/requests/RequestScreen';

export default function RequestRoute(): ReactElement {
  const { instrumentId } = useLocalSearchParams<{ instrumentId: string }>();
  return <RequestScreen instrumentId={instrumentId} />;
}
