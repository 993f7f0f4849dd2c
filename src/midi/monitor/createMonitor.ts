import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChannelField } from '@/src/sysex/descriptors/instrumentDescriptor';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';
import type { MidiInput } from '../midiInput';
import type { Unsubscribe } from '../MidiTransport';
import type { PortDirectory } from '../portDirectory';
import { matchesPortKey, type ConnectedPort } from '../portKeys';
import { createCaptureHistory, type CaptureHistory } from './captureHistory';
import { createActivityStore, type ActivityStore } from './sourceActivity';

type ListeningStatus = 'opening' | 'listening' | 'failed';

export interface UnansweredRequest {
  destinationName: string;
  instrument: Instrument;
  channelField: ChannelField | undefined;
  channel: number;
}

export interface MonitorNotices {
  /** When listening stopped because the app went to the background. */
  interruptedAt: Date | null;
  /** The source of a message that exceeded MAX_CAPTURED_MESSAGE_BYTES. */
  oversizedSourceName: string | null;
  unansweredRequest: UnansweredRequest | null;
}

export interface MonitorState extends MonitorNotices {
  /** By port id. A source that is ignored, and every source in the background, has no item. */
  sourceStatuses: ReadonlyMap<string, ListeningStatus>;
}

export interface Monitor {
  store: StoreApi<MonitorState>;
  history: CaptureHistory;
  activityStore: ActivityStore;
  /** In the foreground, the Monitor listens to every source except those with these keys. */
  setIgnoredSources(ignoredSourceKeys: readonly string[]): void;
  /** Also listens to the ignored sources until the returned function is called, so that a reply is not missed. */
  includeIgnoredSources(): Unsubscribe;
  setNotices(notices: Partial<MonitorNotices>): void;
}

interface MonitorDependencies {
  directory: PortDirectory;
  input: MidiInput;
  clock: Clock;
  lifecycle: AppLifecycle;
}

interface Subscription {
  portName: string;
  status: ListeningStatus;
  release: Unsubscribe | null;
}

export function createMonitor({ directory, input, clock, lifecycle }: MonitorDependencies): Monitor {
  const store = createStore<MonitorState>(() => ({
    sourceStatuses: new Map(),
    interruptedAt: null,
    oversizedSourceName: null,
    unansweredRequest: null,
  }));
  const history = createCaptureHistory(clock);
  const subscriptionsByPortId = new Map<string, Subscription>();
  let ignoredKeys: readonly string[] = [];
  let includesIgnoredSources = false;

  function publishStatuses(): void {
    store.setState({
      sourceStatuses: new Map(Array.from(subscriptionsByPortId, ([portId, { status }]) => [portId, status])),
    });
  }

  async function subscribeToSource(port: ConnectedPort): Promise<void> {
    const subscription: Subscription = { portName: port.name, status: 'opening', release: null };
    subscriptionsByPortId.set(port.id, subscription);
    subscription.release = await input.openSource(port).catch(() => null);
    subscription.status = subscription.release ? 'listening' : 'failed';
    if (subscriptionsByPortId.get(port.id) === subscription) publishStatuses();
    else subscription.release?.();
  }

  function isSourceSelected(port: ConnectedPort): boolean {
    if (lifecycle.isBackground()) return false;
    return includesIgnoredSources || !ignoredKeys.some((key) => matchesPortKey(key, port));
  }

  function updateSubscriptions(): void {
    const ports = directory.store.getState().sources.filter(isSourceSelected);
    for (const [portId, { portName, status, release }] of subscriptionsByPortId) {
      if (status !== 'failed' && ports.some(({ id, name }) => id === portId && name === portName)) continue;
      // The release reports an unfinished message, which is captured only while the subscription exists.
      release?.();
      subscriptionsByPortId.delete(portId);
    }
    for (const port of ports) if (!subscriptionsByPortId.has(port.id)) void subscribeToSource(port);
    publishStatuses();
  }

  function setIncludesIgnoredSources(value: boolean): void {
    includesIgnoredSources = value;
    updateSubscriptions();
  }

  input.onMessage((message) => {
    if (subscriptionsByPortId.has(message.source.id)) history.addMessage(message);
  });
  input.onOversizedMessage((source) => store.setState({ oversizedSourceName: source.label }));
  directory.store.subscribe(updateSubscriptions);
  lifecycle.onChange((isBackground) => {
    if (isBackground && subscriptionsByPortId.size > 0) store.setState({ interruptedAt: clock.getDate() });
    updateSubscriptions();
  });

  return {
    store,
    history,
    activityStore: createActivityStore(input, clock),
    setIgnoredSources(ignoredSourceKeys) {
      ignoredKeys = ignoredSourceKeys;
      updateSubscriptions();
    },
    includeIgnoredSources() {
      setIncludesIgnoredSources(true);
      return () => setIncludesIgnoredSources(false);
    },
    setNotices: (notices) => store.setState(notices),
  };
}
