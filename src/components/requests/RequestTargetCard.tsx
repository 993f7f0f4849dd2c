import type { ReactElement } from 'react';
import { Card, CardBody } from '@/src/components/common/Card';
import { Stepper } from '@/src/components/common/Stepper';
import { PortRow } from '@/src/components/ports/PortRow';
import type { RequestTargetFields } from './useRequestTarget';

export function RequestTargetCard({ fields }: { fields: RequestTargetFields }): ReactElement {
  const { destinationId, channelField, channel, setDestinationId, setChannel } = fields;
  return (
    <Card title="Destination">
      <PortRow portKey={destinationId} onChange={setDestinationId} />
      {channelField && (
        <CardBody>
          <Stepper
            label={channelField.label}
            value={channel}
            minimum={1}
            maximum={channelField.count}
            onChange={setChannel}
          />
        </CardBody>
      )}
    </Card>
  );
}
