import type { ReactElement } from 'react';
import { MissingScreen } from '@/src/components/common/MissingScreen';

export default function NotFoundRoute(): ReactElement {
  return <MissingScreen subject="page" />;
}
