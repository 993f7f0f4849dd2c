import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CaptureScreen } from '@/src/components/monitor/CaptureScreen';

export default function CaptureRoute(): ReactElement {
  const { id, messageIndex } = useLocalSearchParams<{ id: string; messageIndex?: string }>();
  return <CaptureScreen captureId={Number(id)} messageIndex={Number(messageIndex)} />;
}
