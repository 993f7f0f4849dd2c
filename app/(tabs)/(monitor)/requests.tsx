import type { ReactElement } from 'react';
import { RequestListScreen } from '@/src/components/requests/RequestListScreen';

export default function RequestListRoute(): ReactElement {
  return <RequestListScreen />;
}
