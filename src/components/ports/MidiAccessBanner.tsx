import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import type { ButtonAction } from '@/src/components/common/Button';
import { usePortDirectory, usePorts } from '@/src/context/ports';
import { isAccessFailure } from '@/src/midi/portDirectory';

const IS_BROWSER = Platform.OS === 'web';

const ACCESS_PROBLEMS = {
  denied: {
    title: 'MIDI access was denied',
    advice: IS_BROWSER
      ? 'Allow MIDI devices in the site settings, beside the address bar, then try again.'
      : 'Allow access in the system settings, then try again.',
  },
  unsupported: {
    title: IS_BROWSER ? 'This browser has no MIDI' : 'This device has no MIDI',
    advice: IS_BROWSER
      ? 'To reach an instrument, open Sevenbit over https in Chrome, Edge or desktop Firefox.'
      : 'Its system cannot connect to instruments.',
  },
  failed: {
    title: 'MIDI could not start',
    advice: 'Close other MIDI apps, reconnect the interface, then try again.',
  },
};

/** Requests MIDI access, and explains a failure. It renders nothing while MIDI works. */
export function MidiAccessBanner(): ReactElement | null {
  const directory = usePortDirectory();
  const { status } = usePorts();
  if (!isAccessFailure(status)) return null;

  const actions: ButtonAction[] = [];
  if (status === 'denied' && !IS_BROWSER) {
    actions.push({ label: 'Open settings', onPress: () => void Linking.openSettings() });
  }
  if (status !== 'unsupported')
    actions.push({ label: 'Try again', onPress: () => void directory.refreshPorts() });
  const { title, advice } = ACCESS_PROBLEMS[status];
  return (
    <Banner
      kind="warning"
      title={title}
      message={`${advice} Your library works without MIDI.`}
      actions={actions}
    />
  );
}
