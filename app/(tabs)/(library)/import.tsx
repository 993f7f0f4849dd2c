import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportScreen } from '@/src/components/import/ImportScreen';

export default function ImportRoute(): ReactElement {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  return <ImportScreen fileUri={uri} />;
}
