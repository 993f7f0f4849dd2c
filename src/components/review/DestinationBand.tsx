import type { ReactElement } from 'react';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { PortRow } from '@/src/components/ports/PortRow';
import { usePickDestination } from '@/src/components/ports/usePickPort';
import type { DraftItem } from '@/src/transfer/review/draft';

interface DestinationBandProps {
  item: DraftItem;
  onChange(destinationId: string): void;
}

/** A connected destination takes one line. Any other gets a row that says what is wrong and opens the picker. */
export function DestinationBand({ item, onChange }: DestinationBandProps): ReactElement {
  const { destinationId, resolution } = item;
  const pickDestination = usePickDestination();

  async function changeDestination(): Promise<void> {
    const chosenId = await pickDestination({ selectedId: destinationId });
    if (chosenId) onChange(chosenId);
  }

  if (resolution?.status === 'connected') {
    return (
      <CardBand
        title={`To ${resolution.port.label}`}
        action={{ label: 'Change', onPress: changeDestination }}
      />
    );
  }
  return (
    <>
      <CardBand title="Destination" />
      <CardSegment>
        <PortRow portKey={destinationId} onChange={onChange} />
      </CardSegment>
    </>
  );
}
