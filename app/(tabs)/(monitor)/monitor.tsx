import type { ReactElement } from 'react';
import { MonitorScreen } from '@/src/components/monitor/MonitorScreen';

export default function MonitorRoute(): ReactElement {
  return <MonitorScreen />;
}
