import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WalkthroughScreen } from '@/src/components/explore/WalkthroughScreen';

export default function WalkthroughRoute(): ReactElement {
  const { step } = useLocalSearchParams<{ step?: string }>();
  return <WalkthroughScreen stepId={step} />;
}
