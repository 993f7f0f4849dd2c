import type { Unsubscribe } from './MidiTransport';

/** A synchronous event with any number of listeners. */
export class Emitter<Event> {
  private listeners: ((event: Event) => void)[] = [];

  subscribe(listener: (event: Event) => void): Unsubscribe {
    let isSubscribed = true;
    const notifyListener = (event: Event): void => {
      if (isSubscribed) listener(event);
    };
    // The array is replaced, so a listener added during emit() does not receive the current event.
    this.listeners = [...this.listeners, notifyListener];
    return () => {
      isSubscribed = false;
      this.listeners = this.listeners.filter((candidate) => candidate !== notifyListener);
    };
  }

  emit(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
