import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '@/src/theme/navigation';

export function TabStack(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
