import type { ReactElement } from 'react';
import { inspectMessages } from '@/src/sysex/inspection/inspectMessages';
import { InspectionList, type InspectionListProps } from './InspectionList';

/** An InspectionList for callers that have no other use for the inspection. */
export function InspectionView({
  messages,
  ...listProps
}: Omit<InspectionListProps, 'inspection'>): ReactElement {
  const inspection = inspectMessages(messages.map(({ bytes }) => bytes));
  return <InspectionList {...listProps} messages={messages} inspection={inspection} />;
}
