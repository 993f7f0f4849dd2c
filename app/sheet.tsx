import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NativeSheet } from '@/src/components/overlays/NativeSheet';

export default function SheetRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NativeSheet id={id} />;
}
