import { useEffect, type ReactElement } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { LoadingState } from '@/src/components/common/LoadingState';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useBluetoothScan } from '@/src/hooks/useBluetoothScan';
import type { BluetoothDevice, ScanListPairing } from '@/src/midi/BluetoothMidi';
import { BluetoothErrorBanner } from './BluetoothErrorBanner';

export const UNNAMED_DEVICE_LABEL = 'Unnamed device';

interface BluetoothScanListProps {
  bluetooth: ScanListPairing;
  /** Also called when the connection completes after the list has closed. */
  onConnect(device: BluetoothDevice): void;
  onClose(): void;
}

export function BluetoothScanList({ bluetooth, onConnect, onClose }: BluetoothScanListProps): ReactElement {
  const { state, devices, restartScan, connectDevice } = useBluetoothScan(bluetooth);
  const isConnected = state.status === 'connected';
  useEffect(() => {
    if (isConnected) onClose();
  }, [isConnected, onClose]);

  return (
    <>
      {state.status === 'failed' && <BluetoothErrorBanner code={state.errorCode} onRetry={restartScan} />}
      <AppText variant="detail">Switch on the instrument or adapter and put it in pairing mode.</AppText>
      <Card>
        {devices.map((device) => (
          <Row
            key={device.address}
            icon="bluetooth"
            title={device.name || UNNAMED_DEVICE_LABEL}
            detail={device.address}
            disabled={state.status === 'connecting'}
            onPress={async () => (await connectDevice(device.address)) && onConnect(device)}
          >
            {state.status === 'connecting' && state.address === device.address && (
              <StatusLabel icon="dot" tone="warning" label="Connecting…" />
            )}
          </Row>
        ))}
      </Card>
      {state.status === 'scanning' && <LoadingState label="Looking for devices…" />}
      {state.status === 'finished' && devices.length === 0 && (
        <StatusLabel tone="warning" label="No device was found." />
      )}
      {state.status === 'finished' && <Button icon="retry" label="Look again" onPress={restartScan} />}
    </>
  );
}
