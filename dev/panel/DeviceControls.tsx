import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { CheckRow } from '@/src/components/common/Row';
import { layoutStyles } from '@/src/theme/layout';
import { DROPPED_BYTE_FAULT, type DevRig } from '../createDevRig';
import type { FakeCable } from '../FakeCable';
import type { FakeMidiDevice } from '../FakeMidiDevice';
import type { SendFault } from '../FakeMidiTransport';
import { usePolledValue } from './usePolledValue';

const NOTE_BYTES = [0x90, 0x3c, 0x40, 0x80, 0x3c, 0x00];
const PARTIAL_DUMP_LENGTH = 3072;

const SEND_FAULTS: [label: string, fault: SendFault][] = [
  ['Delay 3 s', { type: 'delay', delayMs: 3000 }],
  ['Stall', { type: 'stall' }],
  ['Reject', { type: 'reject', code: 'io_error' }],
  ['Unplug', { type: 'unplug' }],
];

function listInjections(rig: DevRig, device: FakeMidiDevice): ButtonAction[] {
  const instrument = Object.values(rig.instruments).find((candidate) => candidate.device === device);
  const partialDump = rig.instruments.dx7.bankDump.subarray(0, PARTIAL_DUMP_LENGTH);
  return [
    ...(instrument ? [{ label: 'Dump', onPress: () => instrument.transmitPanelDump() }] : []),
    { label: 'Timed-out dump', onPress: () => device.transmit(partialDump) },
    {
      label: 'Interrupted dump',
      onPress: () => device.transmit(Uint8Array.from([...partialDump, ...NOTE_BYTES])),
    },
    { label: 'Note', onPress: () => device.inject(NOTE_BYTES) },
    { label: 'Clock', onPress: () => device.inject([0xf8]) },
  ];
}

function setCableFaulty(cable: FakeCable, isFaulty: boolean): void {
  cable.fault = isFaulty ? DROPPED_BYTE_FAULT : null;
}

function CableFaultRow({ title, cable }: { title: string; cable: FakeCable }): ReactElement {
  const isFaulty = usePolledValue(() => cable.fault !== null);
  return (
    <CheckRow
      title={title}
      detail={`Drops byte ${DROPPED_BYTE_FAULT.byteOffset} of each message`}
      checked={isFaulty}
      onChange={(checked) => setCableFaulty(cable, checked)}
    />
  );
}

function ActionCard({ title, actions }: { title: string; actions: ButtonAction[] }): ReactElement {
  return (
    <Card title={title} padded>
      <View style={layoutStyles.wrapRow}>
        {actions.map((action) => (
          <Chip key={action.label} {...action} />
        ))}
      </View>
    </Card>
  );
}

export function DeviceControls({ rig, device }: { rig: DevRig; device: FakeMidiDevice }): ReactElement {
  const isConnected = usePolledValue(() => device.isConnected);
  return (
    <>
      <ActionCard title="Transmit to the app" actions={listInjections(rig, device)} />
      <Card title="Cables">
        <CheckRow
          title="Plugged in"
          checked={isConnected}
          onChange={(checked) => (checked ? device.replug() : device.unplug())}
        />
        <CableFaultRow title="Faulty cable from the app" cable={device.outputCable} />
        {device !== rig.loopback && (
          <CableFaultRow title="Faulty cable to the app" cable={device.inputCable} />
        )}
      </Card>
      <ActionCard
        title="Fault on the next send"
        actions={SEND_FAULTS.map(([label, fault]) => ({
          label,
          onPress: () => rig.transport.scheduleSendFault(fault),
        }))}
      />
    </>
  );
}
