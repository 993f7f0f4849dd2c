export type Unsubscribe = () => void;

export interface MidiPort {
  /** Valid until the port disconnects; another device may receive the same id later. Never stored. */
  id: string;
  direction: 'source' | 'destination';
  name: string;
  manufacturer: string | null;
  /** Distinguishes ports with equal names and survives reconnection: a serial number or Bluetooth address. */
  serialNumber: string | null;
}

/** Raw bytes from a source. One event may hold a fragment of a message, or several messages. */
export interface MidiInputEvent {
  portId: string;
  bytes: Uint8Array;
}

export interface MidiCapabilities {
  /** Whether send() accepts part of a SysEx message and onMessage() can report one. False for Web MIDI. */
  supportsFragments: boolean;
  /** Largest number of send() calls that one message may span, or null without a limit. */
  maxChunksPerMessage: number | null;
  /** Largest message that the platform delivers, or null without a limit. */
  maxMessageBytes: number | null;
}

export type MidiErrorCode = 'disconnected' | 'denied' | 'busy' | 'unsupported' | 'timeout' | 'io_error';

export class MidiError extends Error {
  readonly code: MidiErrorCode;

  constructor(code: MidiErrorCode, message: string) {
    super(message);
    this.name = 'MidiError';
    this.code = code;
  }
}

/** Moves bytes and lists ports. Every rejection is a MidiError. */
export interface MidiTransport {
  readonly capabilities: MidiCapabilities;
  /** The first call requests MIDI access, which shows a prompt in a browser. */
  listPorts(): Promise<MidiPort[]>;
  /** Opens a destination for send(), or a source for onMessage(). Opening an open port has no effect. */
  open(portId: string): Promise<void>;
  /** Resolves when the operating system accepts the bytes, which is before they are transmitted. */
  send(portId: string, bytes: Uint8Array): Promise<void>;
  onMessage(listener: (event: MidiInputEvent) => void): Unsubscribe;
  onPortChange(listener: (ports: MidiPort[]) => void): Unsubscribe;
  /** Closes one port, or every port when portId is omitted. */
  close(portId?: string): Promise<void>;
}
