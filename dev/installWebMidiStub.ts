interface WebMidiStubOptions {
  /** Each name becomes one input and one output. Default: `['USB MIDI']`. */
  deviceNames?: string[];
  /** Name of the DOMException with which requestMIDIAccess rejects, such as `NotAllowedError`. */
  accessErrorName?: string | null;
}

export interface WebMidiStub {
  /** Every message that an output accepted, in order. */
  sentMessages: { deviceName: string; bytes: number[] }[];
  accessRequestCount: number;
  accessErrorName: string | null;
  /** open() rejects for the ports of these devices. */
  busyDeviceNames: string[];
  /** Adds a device, or reconnects it with its previous ids. */
  connect(deviceName: string): void;
  disconnect(deviceName: string): void;
  /** Delivers one complete message if the device's input is open. */
  receive(deviceName: string, bytes: number[]): void;
  countOpenPorts(): number;
}

/**
 * Replaces navigator.requestMIDIAccess with a stub that enforces the rules of the W3C Web MIDI API, and stores its
 * controls in globalThis.webMidiStub. Playwright's addInitScript serializes this function, so its body must not
 * reference module scope or use syntax for which a compiler emits helpers (classes, for example).
 */
export function installWebMidiStub(options: WebMidiStubOptions = {}): WebMidiStub {
  type StubPort = EventTarget & { id: string; type: string; name: string; state: string; connection: string };
  const ports: StubPort[] = [];
  const access = Object.assign(new EventTarget(), {
    inputs: new Map<string, StubPort>(),
    outputs: new Map<string, StubPort>(),
    sysexEnabled: false,
  });

  function getMessageLength(bytes: number[], offset: number): number {
    const status = bytes[offset];
    if (status < 0x80) return 0;
    if (status === 0xf0) return bytes.indexOf(0xf7, offset) + 1 - offset;
    if (status < 0xf0) return status >= 0xc0 && status < 0xe0 ? 2 : 3;
    return [0, 2, 3, 2, 0, 0, 1, 0, 1, 0, 1, 1, 1, 0, 1, 1][status - 0xf0];
  }

  /** Throws a TypeError for running status, a reserved status byte or an incomplete message. */
  function splitMessages(bytes: number[]): number[][] {
    const messages: number[][] = [];
    for (let offset = 0; offset < bytes.length;) {
      const length = getMessageLength(bytes, offset);
      const message = bytes.slice(offset, offset + length);
      const dataBytes = message.slice(1, message[0] === 0xf0 ? -1 : undefined);
      if (length <= 0 || message.length < length || dataBytes.some((byte) => byte > 0x7f)) {
        throw new TypeError(`No complete MIDI message at offset ${offset}`);
      }
      messages.push(message);
      offset += length;
    }
    return messages;
  }

  function setPortState(port: StubPort, state: string, connection: string): void {
    if (port.state === state && port.connection === connection) return;
    Object.assign(port, { state, connection });
    const portMap = port.type === 'input' ? access.inputs : access.outputs;
    if (state === 'connected') portMap.set(port.id, port);
    else portMap.delete(port.id);
    queueMicrotask(() => access.dispatchEvent(Object.assign(new Event('statechange'), { port })));
  }

  function createPort(type: string, name: string, id: string): StubPort {
    const fields = { id, type, name, manufacturer: '', state: 'disconnected', connection: 'closed' };
    const port: StubPort = Object.assign(new EventTarget(), fields, {
      open(): Promise<StubPort> {
        if (stub.busyDeviceNames.includes(name)) {
          return Promise.reject(new DOMException('Port is unavailable', 'InvalidAccessError'));
        }
        setPortState(port, port.state, port.state === 'connected' ? 'open' : 'pending');
        return Promise.resolve(port);
      },
      close(): Promise<StubPort> {
        setPortState(port, port.state, 'closed');
        return Promise.resolve(port);
      },
    });
    if (type === 'input') return port;
    return Object.assign(port, {
      send(data: Iterable<number>): void {
        const messages = splitMessages(Array.from(data));
        if (!access.sysexEnabled && messages.some((message) => message[0] === 0xf0)) {
          throw new DOMException('SysEx access was not requested', 'InvalidAccessError');
        }
        if (port.state === 'disconnected')
          throw new DOMException('Port is disconnected', 'InvalidStateError');
        setPortState(port, 'connected', 'open');
        messages.forEach((bytes) => stub.sentMessages.push({ deviceName: name, bytes }));
      },
    });
  }

  function setDeviceState(deviceName: string, state: string): void {
    ports.forEach((port) => {
      if (port.name !== deviceName) return;
      const activeConnection = state === 'connected' ? 'open' : 'pending';
      setPortState(port, state, port.connection === 'closed' ? 'closed' : activeConnection);
    });
  }

  const stub: WebMidiStub = {
    sentMessages: [],
    accessRequestCount: 0,
    accessErrorName: options.accessErrorName ?? null,
    busyDeviceNames: [],
    connect(deviceName) {
      if (!ports.some((port) => port.name === deviceName)) {
        const id = String(ports.length / 2);
        ports.push(createPort('input', deviceName, id), createPort('output', deviceName, id));
      }
      setDeviceState(deviceName, 'connected');
    },
    disconnect(deviceName) {
      setDeviceState(deviceName, 'disconnected');
    },
    receive(deviceName, bytes) {
      const input = ports.find((port) => port.name === deviceName && port.type === 'input');
      if (input?.connection !== 'open' || (bytes[0] === 0xf0 && !access.sysexEnabled)) return;
      input.dispatchEvent(Object.assign(new Event('midimessage'), { data: Uint8Array.from(bytes) }));
    },
    countOpenPorts() {
      return ports.filter((port) => port.connection !== 'closed').length;
    },
  };

  function requestMIDIAccess(midiOptions?: MIDIOptions): Promise<unknown> {
    stub.accessRequestCount += 1;
    if (stub.accessErrorName) return Promise.reject(new DOMException('Access failed', stub.accessErrorName));
    access.sysexEnabled = midiOptions?.sysex === true;
    return Promise.resolve(access);
  }

  (options.deviceNames ?? ['USB MIDI']).forEach((deviceName) => stub.connect(deviceName));
  Object.defineProperty(navigator, 'requestMIDIAccess', { value: requestMIDIAccess, configurable: true });
  Object.assign(globalThis, { webMidiStub: stub });
  return stub;
}
