import { Emitter } from './Emitter';
import {
  MidiError,
  type MidiCapabilities,
  type MidiInputEvent,
  type MidiPort,
  type MidiTransport,
  type Unsubscribe,
} from './MidiTransport';

const DEVICE = { name: 'Internal loopback', manufacturer: 'Sevenbit', serialNumber: null };

const LOOPBACK_SOURCE: MidiPort = { ...DEVICE, id: 'loopback:source', direction: 'source' };
export const LOOPBACK_DESTINATION: MidiPort = {
  ...DEVICE,
  id: 'loopback:destination',
  direction: 'destination',
};

/** Echoes what its destination receives on its source, in memory. It never touches system MIDI. */
export class LoopbackTransport implements MidiTransport {
  readonly capabilities: MidiCapabilities = {
    supportsFragments: true,
    maxChunksPerMessage: null,
    maxMessageBytes: null,
  };
  private readonly inputEmitter = new Emitter<MidiInputEvent>();
  private readonly openPortIds = new Set<string>();

  async listPorts(): Promise<MidiPort[]> {
    return [LOOPBACK_SOURCE, LOOPBACK_DESTINATION];
  }

  async open(portId: string): Promise<void> {
    if (portId !== LOOPBACK_SOURCE.id && portId !== LOOPBACK_DESTINATION.id) {
      throw new MidiError('disconnected', `portId ${portId} is not a loopback port`);
    }
    this.openPortIds.add(portId);
  }

  async send(portId: string, bytes: Uint8Array): Promise<void> {
    if (portId !== LOOPBACK_DESTINATION.id || !this.openPortIds.has(portId)) {
      throw new MidiError('io_error', `portId ${portId} is not an open destination`);
    }
    if (this.openPortIds.has(LOOPBACK_SOURCE.id)) {
      this.inputEmitter.emit({ portId: LOOPBACK_SOURCE.id, bytes: bytes.slice() });
    }
  }

  onMessage(listener: (event: MidiInputEvent) => void): Unsubscribe {
    return this.inputEmitter.subscribe(listener);
  }

  /** The two ports never change. */
  onPortChange(): Unsubscribe {
    return () => {};
  }

  async close(portId?: string): Promise<void> {
    if (portId === undefined) this.openPortIds.clear();
    else this.openPortIds.delete(portId);
  }
}
