import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getExpectedLengths } from '@/src/sysex/registry';
import type { Clock } from '../Clock';
import type { MidiInput } from '../midiInput';
import type { ConnectedPort } from '../portKeys';
import type { ActivityKind } from '../SourceReader';
import { PUBLISH_INTERVAL_MS } from './captureHistory';

/** How long one event stays visible. */
const ACTIVITY_HOLD_MS = 1500;
const KINDS_BY_PRIORITY: readonly ActivityKind[] = ['sysex', 'notes', 'controls', 'clock', 'other'];

export interface SourceActivityState {
  kind: ActivityKind;
  /** The length so far of the message that is arriving; 0 between messages. */
  pendingByteCount: number;
  /** The full length of that message, when its header determines it. */
  expectedByteCount: number | null;
}

/** By port id. A silent source has no item. */
export type ActivityStore = StoreApi<ReadonlyMap<string, SourceActivityState>>;

/** Returns the source whose activity matters most to someone who waits for a dump. */
export function findBusiestSource(
  sources: readonly ConnectedPort[],
  states: ReadonlyMap<string, SourceActivityState>,
): ConnectedPort | undefined {
  return KINDS_BY_PRIORITY.flatMap((kind) => sources.filter(({ id }) => states.get(id)?.kind === kind)).at(0);
}

/** Summarises the recent input of each open source. A state keeps its identity until one of its values changes. */
export function createActivityStore(input: MidiInput, clock: Clock): ActivityStore {
  const store: ActivityStore = createStore<ReadonlyMap<string, SourceActivityState>>(() => new Map());
  const eventTimesByPortId = new Map<string, Partial<Record<ActivityKind, number>>>();
  let isPolling = false;

  function publishActivity(): void {
    const previousStates = store.getState();
    const states = new Map<string, SourceActivityState>();
    const expiryMs = clock.getMonotonicMs() - ACTIVITY_HOLD_MS;
    for (const [portId, eventTimes] of eventTimesByPortId) {
      const kind = KINDS_BY_PRIORITY.find((candidate) => (eventTimes[candidate] ?? -Infinity) > expiryMs);
      if (!kind) {
        eventTimesByPortId.delete(portId);
        continue;
      }
      const pendingBytes = input.getPendingBytes(portId);
      const expectedLengths = pendingBytes.length > 0 ? getExpectedLengths(pendingBytes, 0) : [];
      const expectedByteCount = expectedLengths.find((length) => length > pendingBytes.length) ?? null;
      const state = { kind, pendingByteCount: pendingBytes.length, expectedByteCount };
      const previousState = previousStates.get(portId);
      states.set(portId, previousState && shallow(previousState, state) ? previousState : state);
    }
    isPolling = false;
    if (states.size > 0) schedulePoll();
    if (!shallow(previousStates, states)) store.setState(states, true);
  }

  function schedulePoll(): void {
    if (isPolling) return;
    isPolling = true;
    clock.setTimer(publishActivity, PUBLISH_INTERVAL_MS);
  }

  input.onActivity(({ source, kind }) => {
    const eventTimes = eventTimesByPortId.get(source.id) ?? {};
    eventTimes[kind] = clock.getMonotonicMs();
    eventTimesByPortId.set(source.id, eventTimes);
    schedulePoll();
  });
  return store;
}
