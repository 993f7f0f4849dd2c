import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 100;

function subscribeToInterval(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Follows a field of the rig, which tests and the console also assign directly. */
export function usePolledValue<Value extends boolean | number>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToInterval, getValue);
}
