import { createStore, type StoreApi } from 'zustand/vanilla';
import { MidiError, type MidiPort, type MidiTransport } from './MidiTransport';
import { identifyPorts, type ConnectedPort } from './portKeys';

/** `failed`: any other error. */
type AccessFailure = 'denied' | 'unsupported' | 'failed';
/** `idle`: access has not been requested. */
export type MidiAccessStatus = 'idle' | 'requesting' | 'ready' | AccessFailure;

export interface PortDirectoryState {
  status: MidiAccessStatus;
  sources: ConnectedPort[];
  destinations: ConnectedPort[];
}

export interface PortDirectory {
  store: StoreApi<PortDirectoryState>;
  /** Requests MIDI access on the first call; later calls only wait for that result. Never rejects. */
  requestAccess(): Promise<void>;
  /** Lists the ports again, which also retries a failed access request. Never rejects. */
  refreshPorts(): Promise<void>;
}

export function isAccessFailure(status: MidiAccessStatus): status is AccessFailure {
  return status === 'denied' || status === 'unsupported' || status === 'failed';
}

function getFailureStatus(error: unknown): AccessFailure {
  const code = error instanceof MidiError ? error.code : null;
  return code === 'denied' || code === 'unsupported' ? code : 'failed';
}

/** Tracks MIDI access and the connected ports. It does not touch transport before requestAccess() or refreshPorts(). */
export function createPortDirectory(
  transport: MidiTransport,
  createConnectionId: () => string,
): PortDirectory {
  const store = createStore<PortDirectoryState>(() => ({ status: 'idle', sources: [], destinations: [] }));
  let pendingRefresh: Promise<void> | null = null;
  let portChangeCount = 0;

  function setPorts(ports: MidiPort[]): void {
    const { sources, destinations } = store.getState();
    const connectedPorts = identifyPorts(ports, [...sources, ...destinations], createConnectionId);
    store.setState({
      status: 'ready',
      sources: connectedPorts.filter((port) => port.direction === 'source'),
      destinations: connectedPorts.filter((port) => port.direction === 'destination'),
    });
  }

  async function loadPorts(): Promise<void> {
    const { status } = store.getState();
    if (status !== 'ready') store.setState({ status: 'requesting' });
    try {
      if (status === 'idle') {
        transport.onPortChange((ports) => {
          portChangeCount++;
          setPorts(ports);
        });
      }
      const initialChangeCount = portChangeCount;
      const ports = await transport.listPorts();
      // A change event that arrived in the meantime is at least as recent as this list.
      if (portChangeCount === initialChangeCount) setPorts(ports);
    } catch (error) {
      store.setState({ status: getFailureStatus(error), sources: [], destinations: [] });
    }
  }

  function refreshPorts(): Promise<void> {
    pendingRefresh ??= loadPorts().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function requestAccess(): Promise<void> {
    await (store.getState().status === 'idle' ? refreshPorts() : pendingRefresh);
  }

  return { store, requestAccess, refreshPorts };
}
