import type { Clock } from '@/src/midi/Clock';
import { Emitter } from '@/src/midi/Emitter';
import {
  MidiError,
  type MidiCapabilities,
  type MidiErrorCode,
  type MidiInputEvent,
  type MidiPort,
  type MidiTransport,
  type Unsubscribe,
} from '@/src/midi/MidiTransport';
import { FakeMidiDevice, type FakeDeviceOptions } from './FakeMidiDevice';

/** What happens to one send() call. A stalled call never settles, and only a delayed one delivers its bytes. */
export type SendFault =
  | { type: 'delay'; delayMs: number }
  | { type: 'stall' }
  | { type: 'reject'; code: MidiErrorCode }
  | { type: 'unplug' };

interface AcceptedSend {
  portId: string;
  bytes: Uint8Array;
  acceptedAtMs: number;
}

/** Stands in for the operating system's MIDI service. It behaves like a phone unless capabilities say otherwise. */
export class FakeMidiTransport implements MidiTransport {
  readonly capabilities: MidiCapabilities;
  readonly devices: FakeMidiDevice[] = [];
  /** Every accepted send() call. FakeMidiDevice.wireMessages has what reached the hardware. */
  readonly sendLog: AcceptedSend[] = [];
  readonly openPortIds = new Set<string>();
  /** While set, listPorts(), open() and send() reject with this code. */
  accessError: MidiErrorCode | null = null;
  listPortsCallCount = 0;
  private readonly clock: Clock;
  private readonly inputEmitter = new Emitter<MidiInputEvent>();
  private readonly portEmitter = new Emitter<MidiPort[]>();
  private readonly faultsBySendIndex = new Map<number, SendFault>();
  private sendCallCount = 0;
  private deviceIdCount = 0;

  constructor(clock: Clock, capabilities: Partial<MidiCapabilities> = {}) {
    this.clock = clock;
    this.capabilities = {
      supportsFragments: true,
      maxChunksPerMessage: null,
      maxMessageBytes: null,
      ...capabilities,
    };
  }

  addDevice(options: FakeDeviceOptions): FakeMidiDevice {
    const device = new FakeMidiDevice(
      {
        clock: this.clock,
        supportsFragments: this.capabilities.supportsFragments,
        createDeviceId: () => `device-${++this.deviceIdCount}`,
        emitInput: (event) => {
          if (this.openPortIds.has(event.portId)) this.inputEmitter.emit(event);
        },
        emitPortChange: () => this.emitPortChange(),
      },
      options,
    );
    this.devices.push(device);
    this.emitPortChange();
    return device;
  }

  /** Applies fault to one future send() call, after skippedSendCount calls that succeed. */
  scheduleSendFault(fault: SendFault, skippedSendCount = 0): void {
    this.faultsBySendIndex.set(this.sendCallCount + skippedSendCount, fault);
  }

  async listPorts(): Promise<MidiPort[]> {
    this.listPortsCallCount++;
    this.assertAccess();
    return this.getPorts();
  }

  async open(portId: string): Promise<void> {
    const device = this.getDevice(portId);
    if (device.isBusy) throw new MidiError('busy', `Port ${portId} is open in another app`);
    this.openPortIds.add(portId);
  }

  async send(portId: string, bytes: Uint8Array): Promise<void> {
    const fault = this.faultsBySendIndex.get(this.sendCallCount++);
    const chunk = bytes.slice();
    const device = this.getDevice(portId);
    if (portId !== device.destinationId || !this.openPortIds.has(portId)) {
      throw new MidiError('io_error', `Port ${portId} is not an open destination`);
    }
    const isFragment = chunk[0] < 0x80 || (chunk[0] === 0xf0) !== (chunk[chunk.length - 1] === 0xf7);
    if (isFragment && !this.capabilities.supportsFragments) {
      throw new MidiError('io_error', 'bytes must hold complete messages when supportsFragments is false');
    }
    if (fault) await this.applyFault(fault, device);
    // A call in flight holds its port, so it cannot reach another device that has taken the id.
    if (this.getDevice(portId) !== device) throw new MidiError('disconnected', `Port ${portId} was replaced`);
    device.acceptChunk(chunk);
    this.sendLog.push({ portId, bytes: chunk, acceptedAtMs: this.clock.getMonotonicMs() });
  }

  onMessage(listener: (event: MidiInputEvent) => void): Unsubscribe {
    return this.inputEmitter.subscribe(listener);
  }

  onPortChange(listener: (ports: MidiPort[]) => void): Unsubscribe {
    return this.portEmitter.subscribe(listener);
  }

  async close(portId?: string): Promise<void> {
    if (portId === undefined) this.openPortIds.clear();
    else this.openPortIds.delete(portId);
  }

  private async applyFault(fault: SendFault, device: FakeMidiDevice): Promise<void> {
    switch (fault.type) {
      case 'delay':
        return new Promise((resolve) => this.clock.setTimer(resolve, fault.delayMs));
      case 'stall':
        return new Promise(() => {});
      case 'reject':
        throw new MidiError(fault.code, `send() was rejected with the scheduled code ${fault.code}`);
      case 'unplug':
        return device.unplug();
    }
  }

  private assertAccess(): void {
    if (this.accessError)
      throw new MidiError(this.accessError, `MIDI access failed with ${this.accessError}`);
  }

  private getPorts(): MidiPort[] {
    return this.devices.flatMap((device) => device.listPorts());
  }

  private getDevice(portId: string): FakeMidiDevice {
    this.assertAccess();
    const device = this.devices.find((candidate) => candidate.listPorts().some((port) => port.id === portId));
    if (!device) throw new MidiError('disconnected', `Port ${portId} is not connected`);
    return device;
  }

  private emitPortChange(): void {
    const ports = this.getPorts();
    for (const portId of this.openPortIds) {
      if (!ports.some((port) => port.id === portId)) this.openPortIds.delete(portId);
    }
    if (!this.accessError) this.portEmitter.emit(ports);
  }
}
