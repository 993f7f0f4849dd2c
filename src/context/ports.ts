import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createMidiInput } from '@/src/midi/midiInput';
import { createPortDirectory, type PortDirectory, type PortDirectoryState } from '@/src/midi/portDirectory';
import { memoizePerServices, useServices } from './services';

export const getPortDirectory = memoizePerServices(({ midi, crypto, lifecycle }) => {
  const directory = createPortDirectory(midi, () => crypto.createUuid());
  // A suspended app receives no port events.
  lifecycle.onChange((isBackground) => {
    if (!isBackground && directory.store.getState().status === 'ready') void directory.refreshPorts();
  });
  return directory;
});

export const getMidiInput = memoizePerServices((services) =>
  createMidiInput(services.midi, getPortDirectory(services), services.clock),
);

export function usePortDirectory(): PortDirectory {
  return getPortDirectory(useServices());
}

/** Returns the live ports. Mounting it requests MIDI access, so use it only on screens that need MIDI. */
export function usePorts(): PortDirectoryState {
  const directory = usePortDirectory();
  useEffect(() => {
    void directory.requestAccess();
  }, [directory]);
  return useStore(directory.store);
}
