import type { AppLifecycle } from '@/src/midi/AppLifecycle';
import { Emitter } from '@/src/midi/Emitter';

interface FakeLifecycle extends AppLifecycle {
  setBackground(isBackground: boolean): void;
}

/** Returns a lifecycle that starts in the foreground. */
export function createFakeLifecycle(): FakeLifecycle {
  const emitter = new Emitter<boolean>();
  let isInBackground = false;
  return {
    isBackground: () => isInBackground,
    onChange: (listener) => emitter.subscribe(listener),
    setBackground(isBackground) {
      isInBackground = isBackground;
      emitter.emit(isBackground);
    },
  };
}
