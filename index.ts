// Fast Refresh in a browser requires this to be the first import.
import '@expo/metro-runtime';
import { createBluetoothMidi, createSystemMidiTransport } from '@/modules/system-midi';
import { registerApp } from '@/src/registerApp';
import { createDeviceServices } from '@/src/services/createDeviceServices';

registerApp({
  ...createDeviceServices('sevenbit'),
  midi: createSystemMidiTransport(),
  bluetooth: createBluetoothMidi(),
});
