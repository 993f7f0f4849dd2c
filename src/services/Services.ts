import type { AppLifecycle } from '@/src/midi/AppLifecycle';
import type { BluetoothMidi } from '@/src/midi/BluetoothMidi';
import type { Clock } from '@/src/midi/Clock';
import type { MidiTransport } from '@/src/midi/MidiTransport';
import type { CryptoService } from '@/src/transfer/CryptoService';
import type { KeyValueStorage, RecoveryFileStore, WriterLock } from '@/src/workspace/storageInterfaces';
import type { FileService } from './FileService';

/** Everything that the app needs from its platform. An entry point passes it to registerApp. */
export interface Services {
  midi: MidiTransport;
  bluetooth: BluetoothMidi;
  storage: KeyValueStorage;
  recoveryFiles: RecoveryFileStore;
  writerLock: WriterLock;
  files: FileService;
  crypto: CryptoService;
  clock: Clock;
  lifecycle: AppLifecycle;
  appVersion: string;
}
