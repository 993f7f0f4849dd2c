import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { LoadingState } from '@/src/components/common/LoadingState';
import { CheckRow } from '@/src/components/common/Row';
import { openSheet } from '@/src/components/overlays/openSheet';
import { usePortDirectory, usePorts } from '@/src/context/ports';
import type { MidiPort } from '@/src/midi/MidiTransport';
import { resolvePort } from '@/src/midi/portKeys';
import { MidiAccessBanner } from './MidiAccessBanner';

interface PickPortOptions {
  title?: string;
  /** The current port key. */
  selectedId?: string | null;
  /** Adds a first option with this label, whose value is null: "Default destination". */
  noneLabel?: string;
}

/** Resolves to a port key, to null for the noneLabel option, or to undefined when the sheet is dismissed. */
type PickPort = (options?: PickPortOptions) => Promise<string | null | undefined>;

interface PortListProps extends PickPortOptions {
  direction: MidiPort['direction'];
  onPick(key: string | null): void;
}

function PortList({ direction, selectedId, noneLabel, onPick }: PortListProps): ReactElement {
  const { status, sources, destinations } = usePorts();
  const ports = direction === 'source' ? sources : destinations;
  const selection = selectedId ? resolvePort(selectedId, direction, ports) : null;
  return (
    <>
      <MidiAccessBanner />
      <Card>
        {noneLabel ? (
          <CheckRow role="radio" title={noneLabel} checked={!selectedId} onChange={() => onPick(null)} />
        ) : null}
        {ports.map((port) => (
          <CheckRow
            key={port.id}
            role="radio"
            title={port.label}
            detail={port.manufacturer ?? undefined}
            checked={selection?.status === 'connected' && selection.port === port}
            onChange={() => onPick(port.key)}
          />
        ))}
      </Card>
      {status === 'requesting' && <LoadingState label="Waiting for MIDI access…" />}
      {status === 'ready' && ports.length === 0 && (
        <Banner
          kind="info"
          title="Nothing is connected"
          message="Plug in a MIDI interface or a USB instrument. It appears here by itself."
        />
      )}
    </>
  );
}

export function usePickPort(direction: MidiPort['direction']): PickPort {
  const directory = usePortDirectory();
  return (options = {}) => {
    void directory.refreshPorts();
    return openSheet<string | null>({
      title: options.title ?? `Choose a ${direction}`,
      renderContent: (close) => <PortList {...options} direction={direction} onPick={close} />,
    });
  };
}

export function usePickDestination(): PickPort {
  return usePickPort('destination');
}
