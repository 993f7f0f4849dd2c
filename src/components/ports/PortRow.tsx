import type { ReactElement } from 'react';
import { Row } from '@/src/components/common/Row';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { usePorts } from '@/src/context/ports';
import type { MidiPort } from '@/src/midi/MidiTransport';
import { getResolutionLabel, type PortResolution, resolvePort } from '@/src/midi/portKeys';
import { usePickPort } from './usePickPort';

const STATUS_LABELS: Record<PortResolution['status'], StatusLabelProps> = {
  connected: { label: 'Connected', tone: 'success', icon: 'dot' },
  disconnected: { label: 'Not connected', tone: 'error' },
  ambiguous: { label: 'Identical ports share this name. Choose again.', tone: 'error' },
};

interface PortRowProps {
  direction?: MidiPort['direction'];
  portKey: string | null;
  onChange(portKey: string): void;
}

/** A card row that shows a chosen port with its live status, and opens the picker. */
export function PortRow({ direction = 'destination', portKey, onChange }: PortRowProps): ReactElement {
  const { sources, destinations } = usePorts();
  const pickPort = usePickPort(direction);

  async function changePort(): Promise<void> {
    const chosenKey = await pickPort({ selectedId: portKey });
    if (chosenKey) onChange(chosenKey);
  }

  if (!portKey) return <Row title={`Choose a ${direction}`} tone="accent" onPress={changePort} />;
  const resolution = resolvePort(portKey, direction, [...sources, ...destinations]);
  const title = getResolutionLabel(resolution);
  const status = STATUS_LABELS[resolution.status];
  return (
    <Row
      title={title}
      accessibilityLabel={`Change ${direction}: ${title}, ${status.label}`}
      onPress={changePort}
    >
      <StatusLabel {...status} />
    </Row>
  );
}
