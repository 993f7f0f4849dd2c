import {
  BluetoothError,
  type BluetoothDevice,
  type BluetoothErrorCode,
  type BluetoothScanListener,
  type ScanListPairing,
} from '@/src/midi/BluetoothMidi';
import type { Clock } from '@/src/midi/Clock';
import type { Unsubscribe } from '@/src/midi/MidiTransport';
import type { FakeMidiDevice } from './FakeMidiDevice';
import type { FakeMidiTransport } from './FakeMidiTransport';

const DISCOVERY_INTERVAL_MS = 400;
const CONNECT_DELAY_MS = 600;

/** Stands in for Android's Bluetooth scan. A connected device adds its ports to the transport. */
export class FakeBluetoothMidi implements ScanListPairing {
  readonly pairingMethod = 'scan-list';
  nearbyDevices: BluetoothDevice[] = [
    { address: '02:00:00:00:00:01', name: 'Simulated Bluetooth adapter' },
    { address: '02:00:00:00:00:02', name: null },
  ];
  /** While set, startScan() and connect() fail with this code. */
  errorCode: BluetoothErrorCode | null = null;
  private readonly transport: FakeMidiTransport;
  private readonly clock: Clock;
  private readonly devicesByAddress = new Map<string, FakeMidiDevice>();

  constructor(transport: FakeMidiTransport, clock: Clock) {
    this.transport = transport;
    this.clock = clock;
  }

  startScan(listener: BluetoothScanListener): Unsubscribe {
    const { errorCode } = this;
    if (errorCode) {
      const error = new BluetoothError(errorCode, `startScan failed with ${errorCode}`);
      return this.clock.setTimer(() => listener.onError(error), 0);
    }
    const timerCancellers = this.nearbyDevices.map((device, index) =>
      this.clock.setTimer(() => listener.onDevice(device), (index + 1) * DISCOVERY_INTERVAL_MS),
    );
    return () => timerCancellers.forEach((cancelTimer) => cancelTimer());
  }

  async connect(address: string): Promise<void> {
    await new Promise<void>((resolve) => this.clock.setTimer(resolve, CONNECT_DELAY_MS));
    const device = this.nearbyDevices.find((candidate) => candidate.address === address);
    if (this.errorCode || !device) {
      throw new BluetoothError(this.errorCode ?? 'timeout', `connect failed for address ${address}`);
    }
    await this.disconnect(address);
    const name = device.name ?? 'MIDI device';
    this.devicesByAddress.set(address, this.transport.addDevice({ name, serialNumber: address }));
  }

  async disconnect(address: string): Promise<void> {
    this.devicesByAddress.get(address)?.unplug();
    this.devicesByAddress.delete(address);
  }
}
