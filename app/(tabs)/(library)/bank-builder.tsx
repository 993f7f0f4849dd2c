import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BankBuilderScreen } from '@/src/components/bankBuilder/BankBuilderScreen';

export default function BankBuilderRoute(): ReactElement {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return <BankBuilderScreen sourceEntryId={entryId} />;
}
