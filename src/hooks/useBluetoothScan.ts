import { useEffect, useState } from 'react';
import { useServices } from '@/src/context/services';
import type {
  BluetoothDevice,
  BluetoothError,
  BluetoothErrorCode,
  ScanListPairing,
} from '@/src/midi/BluetoothMidi';

/** A scan drains the battery, and would otherwise continue in the background. */
const SCAN_DURATION_MS = 60_000;

type ScanState =
  | { status: 'scanning' | 'finished' | 'connected' }
  | { status: 'connecting'; address: string }
  | { status: 'failed'; errorCode: BluetoothErrorCode };

interface BluetoothScan {
  state: ScanState;
  /** In order of discovery. */
  devices: BluetoothDevice[];
  restartScan(): void;
  /** Stops the scan, and resolves to whether the device connected. */
  connectDevice(address: string): Promise<boolean>;
}

/** A device advertises repeatedly, and only some advertisements carry its name. */
function mergeDevice(devices: BluetoothDevice[], device: BluetoothDevice): BluetoothDevice[] {
  const knownDevice = devices.find(({ address }) => address === device.address);
  if (!knownDevice) return [...devices, device];
  if (knownDevice.name || !device.name) return devices;
  return devices.map((candidate) => (candidate === knownDevice ? device : candidate));
}

/** Starts a scan on mount, and stops it on unmount. */
export function useBluetoothScan(bluetooth: ScanListPairing): BluetoothScan {
  const { clock } = useServices();
  const [state, setState] = useState<ScanState>({ status: 'scanning' });
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);

  useEffect(() => {
    if (state.status !== 'scanning') return;
    const cancelTimer = clock.setTimer(() => setState({ status: 'finished' }), SCAN_DURATION_MS);
    const stopScan = bluetooth.startScan({
      onDevice: (device) => setDevices((currentDevices) => mergeDevice(currentDevices, device)),
      onError: (error) => setState({ status: 'failed', errorCode: error.code }),
    });
    return () => {
      cancelTimer();
      stopScan();
    };
  }, [bluetooth, clock, state]);

  async function connectDevice(address: string): Promise<boolean> {
    setState({ status: 'connecting', address });
    try {
      await bluetooth.connect(address);
      setState({ status: 'connected' });
      return true;
    } catch (error) {
      setState({ status: 'failed', errorCode: (error as BluetoothError).code });
      return false;
    }
  }

  function restartScan(): void {
    setDevices([]);
    setState({ status: 'scanning' });
  }

  return { state, devices, restartScan, connectDevice };
}
