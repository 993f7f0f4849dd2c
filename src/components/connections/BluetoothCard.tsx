import { useState, type ReactElement } from 'react';
import { create } from 'zustand';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { Card, CardBody } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { openSheet } from '@/src/components/overlays/openSheet';
import { usePorts } from '@/src/context/ports';
import { useServices } from '@/src/context/services';
import { showToast } from '@/src/context/toast';
import { useIsTransferRunning } from '@/src/context/transfer';
import type { BluetoothDevice, BluetoothError, BluetoothErrorCode } from '@/src/midi/BluetoothMidi';
import { BluetoothErrorBanner } from './BluetoothErrorBanner';
import { BluetoothScanList, UNNAMED_DEVICE_LABEL } from './BluetoothScanList';

/** The devices connected from the scan list since launch. */
const usePairedDeviceStore = create<{ devices: BluetoothDevice[] }>(() => ({ devices: [] }));

function addPairedDevice(device: BluetoothDevice): void {
  usePairedDeviceStore.setState(({ devices }) => ({
    devices: [...devices.filter(({ address }) => address !== device.address), device],
  }));
  showToast({ message: `${device.name || UNNAMED_DEVICE_LABEL} is connected.` });
}

export function BluetoothCard(): ReactElement {
  const { bluetooth } = useServices();
  const { sources, destinations } = usePorts();
  const pairedDevices = usePairedDeviceStore((state) => state.devices);
  // On Android a permission dialog moves the app to the background, which cancels a transfer.
  const isTransferRunning = useIsTransferRunning();
  const [errorCode, setErrorCode] = useState<BluetoothErrorCode | null>(null);

  if (bluetooth.pairingMethod === 'none') {
    return (
      <Card padded title="Bluetooth">
        <AppText variant="detail">
          A browser cannot pair Bluetooth MIDI devices. Connect one in your system’s MIDI set-up, and it
          appears above.
        </AppText>
      </Card>
    );
  }

  function showError(error: BluetoothError): void {
    setErrorCode(error.code);
  }

  function startPairing(): void {
    setErrorCode(null);
    if (bluetooth.pairingMethod === 'system-sheet') bluetooth.openPairingSheet().catch(showError);
    if (bluetooth.pairingMethod === 'scan-list') {
      void openSheet({
        title: 'Bluetooth MIDI devices',
        renderContent: (close) => (
          <BluetoothScanList bluetooth={bluetooth} onConnect={addPairedDevice} onClose={close} />
        ),
      });
    }
  }

  const serialNumbers = [...sources, ...destinations].map((port) => port.serialNumber);
  const connectedDevices = pairedDevices.filter(({ address }) => serialNumbers.includes(address));
  return (
    <Card title="Bluetooth">
      {bluetooth.pairingMethod === 'scan-list' &&
        connectedDevices.map(({ address, name }) => (
          <Row
            key={address}
            title={name || UNNAMED_DEVICE_LABEL}
            trailing={
              <Button
                variant="plain"
                label="Disconnect"
                accessibilityLabel={`Disconnect ${name || UNNAMED_DEVICE_LABEL}`}
                disabled={isTransferRunning}
                onPress={() => bluetooth.disconnect(address).catch(showError)}
              />
            }
          >
            <StatusLabel icon="dot" tone="success" label="Connected" />
          </Row>
        ))}
      <CardBody>
        {errorCode && <BluetoothErrorBanner code={errorCode} onRetry={startPairing} />}
        <AppText variant="detail">
          Bluetooth can lose bytes of long dumps. For banks and backups, a cable is safer.
        </AppText>
        <Button
          icon="bluetooth"
          label="Pair a Bluetooth device"
          disabled={isTransferRunning}
          onPress={startPairing}
        />
      </CardBody>
    </Card>
  );
}
