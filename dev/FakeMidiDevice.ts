import type { Clock } from '@/src/midi/Clock';
import { Emitter } from '@/src/midi/Emitter';
import type { MidiInputEvent, MidiPort, Unsubscribe } from '@/src/midi/MidiTransport';
import { FakeCable, type WireChunk } from './FakeCable';
import { WireDecoder, type WireMessage } from './WireDecoder';

const DIN_BYTES_PER_SECOND = 3125;
const INPUT_FRAGMENT_BYTES = 128;

export interface FakeDeviceOptions {
  name: string;
  /** Prefix of the port ids. Defaults to one that was never used. */
  id?: string;
  manufacturer?: string | null;
  serialNumber?: string | null;
  /** Defaults to both. */
  directions?: MidiPort['direction'][];
  /** Defaults to 3,125. null transmits without delay. */
  bytesPerSecond?: number | null;
  /** Size of the output buffer. Bytes that do not fit are lost. Defaults to no limit. */
  bufferBytes?: number;
  /** Loses the last `length % 3` bytes of each chunk that leaves a SysEx message open, as some USB interfaces do. */
  dropsChunkRemainder?: boolean;
}

interface FakeDeviceHost {
  clock: Clock;
  supportsFragments: boolean;
  createDeviceId(): string;
  emitInput(event: MidiInputEvent): void;
  emitPortChange(): void;
}

/** A MIDI interface or USB instrument: up to two ports, and the cables behind them. */
export class FakeMidiDevice {
  readonly name: string;
  /** From the app to the hardware. */
  readonly outputCable: FakeCable;
  /** From the hardware to the app. */
  readonly inputCable: FakeCable;
  /** What reached the far end of the output cable, with wire timing. */
  readonly wireChunks: WireChunk[] = [];
  readonly wireMessages: WireMessage[] = [];
  isConnected = true;
  /** Makes open() reject with `busy`, as when another Android app holds the destination. */
  isBusy = false;
  overrunByteCount = 0;
  id: string;
  private readonly host: FakeDeviceHost;
  private readonly options: FakeDeviceOptions;
  private readonly decoder = new WireDecoder();
  private readonly wireMessageEmitter = new Emitter<Uint8Array>();
  private readonly wireBytesEmitter = new Emitter<Uint8Array>();
  private isSysexOpen = false;

  constructor(host: FakeDeviceHost, options: FakeDeviceOptions) {
    const { bytesPerSecond = DIN_BYTES_PER_SECOND } = options;
    this.host = host;
    this.options = options;
    this.name = options.name;
    this.id = options.id ?? host.createDeviceId();
    this.outputCable = new FakeCable(host.clock, bytesPerSecond, (chunk) => this.handleWireChunk(chunk));
    this.inputCable = new FakeCable(host.clock, bytesPerSecond, (chunk) => this.inject(chunk.bytes));
  }

  get sourceId(): string {
    return `${this.id}:source`;
  }

  get destinationId(): string {
    return `${this.id}:destination`;
  }

  listPorts(): MidiPort[] {
    if (!this.isConnected) return [];
    const { name, manufacturer = null, serialNumber = null } = this.options;
    const directions = this.options.directions ?? ['source', 'destination'];
    return directions.map((direction) => {
      const id = direction === 'source' ? this.sourceId : this.destinationId;
      return { id, direction, name, manufacturer, serialNumber };
    });
  }

  /** Removes the ports. Bytes that are still on a cable are lost. */
  unplug(): void {
    this.isConnected = false;
    this.outputCable.discardQueuedBytes();
    this.inputCable.discardQueuedBytes();
    this.host.emitPortChange();
  }

  /** Restores the ports, by default under new ids. */
  replug(id = this.host.createDeviceId()): void {
    this.id = id;
    this.isConnected = true;
    this.host.emitPortChange();
  }

  /** Delivers bytes to the app at once, as one event. Omit F7 for a partial or timed-out message. */
  inject(bytes: ArrayLike<number>): void {
    if (this.isConnected) this.host.emitInput({ portId: this.sourceId, bytes: new Uint8Array(bytes) });
  }

  /** Delivers one message to the app at cable speed. */
  transmit(bytes: Uint8Array): void {
    const fragmentBytes = this.host.supportsFragments ? INPUT_FRAGMENT_BYTES : bytes.length;
    for (let offset = 0; offset < bytes.length; offset += fragmentBytes) {
      this.inputCable.write(bytes.subarray(offset, offset + fragmentBytes));
    }
  }

  /** Returns every byte that reached the far end of the output cable. */
  getWireBytes(): Uint8Array {
    return Uint8Array.from(this.wireChunks.flatMap((chunk) => Array.from(chunk.bytes)));
  }

  onWireMessage(listener: (bytes: Uint8Array) => void): Unsubscribe {
    return this.wireMessageEmitter.subscribe(listener);
  }

  onWireBytes(listener: (bytes: Uint8Array) => void): Unsubscribe {
    return this.wireBytesEmitter.subscribe(listener);
  }

  /** Takes the bytes of one send() call into the output buffer. */
  acceptChunk(chunk: Uint8Array): void {
    let length = chunk.length;
    if (this.options.dropsChunkRemainder) {
      for (const byte of chunk) if (byte >= 0x80 && byte < 0xf8) this.isSysexOpen = byte === 0xf0;
      if (this.isSysexOpen) length -= length % 3;
    }
    const freeByteCount = (this.options.bufferBytes ?? Infinity) - this.outputCable.getQueuedByteCount();
    const acceptedLength = Math.min(length, freeByteCount);
    this.overrunByteCount += length - acceptedLength;
    this.outputCable.write(chunk.subarray(0, acceptedLength));
  }

  private handleWireChunk(chunk: WireChunk): void {
    this.wireChunks.push(chunk);
    this.wireBytesEmitter.emit(chunk.bytes);
    for (const message of this.decoder.decode(chunk.bytes, chunk.startMs, this.outputCable.msPerByte)) {
      this.wireMessages.push(message);
      this.wireMessageEmitter.emit(message.bytes);
    }
  }
}
