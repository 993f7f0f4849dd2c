import type { Unsubscribe } from './MidiTransport';

/** Reports whether the app is in the background. The iOS `inactive` state counts as foreground. */
export interface AppLifecycle {
  isBackground(): boolean;
  onChange(listener: (isBackground: boolean) => void): Unsubscribe;
}
