import type { Unsubscribe } from './MidiTransport';

export type BluetoothErrorCode =
  'denied' | 'unsupported' | 'bluetooth_off' | 'location_off' | 'timeout' | 'io_error';

export class BluetoothError extends Error {
  readonly code: BluetoothErrorCode;

  constructor(code: BluetoothErrorCode, message: string) {
    super(message);
    this.name = 'BluetoothError';
    this.code = code;
  }
}

export interface BluetoothDevice {
  /** Equals MidiPort.serialNumber of the device's ports once it is connected. */
  address: string;
  name: string | null;
}

export interface BluetoothScanListener {
  /** May report one device repeatedly. */
  onDevice(device: BluetoothDevice): void;
  /** The scan could not start or has ended. */
  onError(error: BluetoothError): void;
}

/** iOS. A device connected in the sheet appears among the transport's ports; the sheet reports no result. */
export interface SystemSheetPairing {
  pairingMethod: 'system-sheet';
  openPairingSheet(): Promise<void>;
}

/** Android, which has no system sheet for MIDI. A connection lasts until disconnect() or the end of the process. */
export interface ScanListPairing {
  pairingMethod: 'scan-list';
  /** Requests the permissions, then scans until the returned function is called. One scan runs at a time. */
  startScan(listener: BluetoothScanListener): Unsubscribe;
  connect(address: string): Promise<void>;
  disconnect(address: string): Promise<void>;
}

/** Browsers: Web MIDI has no pairing API. */
export interface NoPairing {
  pairingMethod: 'none';
}

/** Bluetooth LE MIDI pairing. Every rejection is a BluetoothError. */
export type BluetoothMidi = SystemSheetPairing | ScanListPairing | NoPairing;
