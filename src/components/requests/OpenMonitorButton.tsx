import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { useMonitor } from '@/src/context/monitor';
import { usePorts } from '@/src/context/ports';

/** It also starts the Monitor, so that a dump started while the panel steps are on screen is captured. */
export function OpenMonitorButton(): ReactElement {
  usePorts();
  useMonitor();
  return (
    <Button grow variant="primary" label="Open the Monitor" onPress={() => router.dismissTo('/monitor')} />
  );
}
