import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SendSetScreen } from '@/src/components/sendSets/SendSetScreen';

export default function SendSetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SendSetScreen setId={id} />;
}
