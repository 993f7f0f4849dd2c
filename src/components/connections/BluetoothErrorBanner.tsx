import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import type { ButtonAction } from '@/src/components/common/Button';
import type { BluetoothErrorCode } from '@/src/midi/BluetoothMidi';

const PROBLEMS: Record<
  BluetoothErrorCode,
  { title: string; message: string; openSettings?(): Promise<void> }
> = {
  denied: {
    title: 'Bluetooth access was denied',
    message: 'Allow it for Sevenbit in the system settings. Your library and USB MIDI work without it.',
    openSettings: () => Linking.openSettings(),
  },
  // Only Android reports the next two codes.
  bluetooth_off: {
    title: 'Bluetooth is off',
    message: 'Turn it on, then try again.',
    openSettings: () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
  },
  location_off: {
    title: 'Location is off',
    message:
      'This Android version finds Bluetooth devices only while Location is on. Sevenbit never reads your location.',
    openSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  },
  unsupported: { title: 'This device has no Bluetooth MIDI', message: 'Use a USB MIDI interface instead.' },
  timeout: {
    title: 'The device did not answer',
    message: 'Check that it is on, close by and not connected to something else.',
  },
  io_error: { title: 'Bluetooth failed', message: 'Turn Bluetooth off and on, then try again.' },
};

export function BluetoothErrorBanner({
  code,
  onRetry,
}: {
  code: BluetoothErrorCode;
  onRetry(): void;
}): ReactElement {
  const { title, message, openSettings } = PROBLEMS[code];
  const actions: ButtonAction[] = [];
  if (openSettings && Platform.OS !== 'web') actions.push({ label: 'Open settings', onPress: openSettings });
  if (code !== 'unsupported') actions.push({ label: 'Try again', onPress: onRetry });
  return <Banner kind="error" title={title} message={message} actions={actions} />;
}
