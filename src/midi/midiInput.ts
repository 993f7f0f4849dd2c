import type { FramedMessage } from '@/src/sysex/framing/sysexParser';
import type { Clock } from './Clock';
import { Emitter } from './Emitter';
import type { MidiTransport, Unsubscribe } from './MidiTransport';
import type { PortDirectory } from './portDirectory';
import type { ConnectedPort } from './portKeys';
import { SourceReader, type ActivityKind } from './SourceReader';

export interface IncomingMessage extends FramedMessage {
  source: ConnectedPort;
  receivedAt: Date;
}

export interface SourceActivity {
  source: ConnectedPort;
  /** `sysex` is reported for every fragment, so it can restart a reply's inactivity timer. */
  kind: ActivityKind;
}

/** The only reader of a transport's sources. Listeners hear every open source, whoever opened it. */
export interface MidiInput {
  /** Resolves to a release function; the source closes after its last release. Rejects with a MidiError. */
  openSource(source: ConnectedPort): Promise<Unsubscribe>;
  /** Opens sources (by default all connected ones), skips those that fail, and resolves to one release function. */
  openSources(sources?: readonly ConnectedPort[]): Promise<Unsubscribe>;
  /** Reports complete and partial SysEx messages. */
  onMessage(listener: (message: IncomingMessage) => void): Unsubscribe;
  /** Like onMessage, but earlier: a message for which interceptor returns true reaches no onMessage listener. */
  interceptMessages(interceptor: (message: IncomingMessage) => boolean): Unsubscribe;
  /** Reports a source whose message exceeded MAX_CAPTURED_MESSAGE_BYTES and was discarded. */
  onOversizedMessage(listener: (source: ConnectedPort) => void): Unsubscribe;
  onActivity(listener: (activity: SourceActivity) => void): Unsubscribe;
  /** Returns the length so far of the message that is arriving on one source, or on all. 0 between messages. */
  getPendingByteCount(portId?: string): number;
  /** Returns a view of the message that is arriving on a source, valid until its next bytes arrive. */
  getPendingBytes(portId: string): Uint8Array;
}

interface OpenSource {
  port: ConnectedPort;
  reader: SourceReader;
  referenceCount: number;
}

export function createMidiInput(transport: MidiTransport, directory: PortDirectory, clock: Clock): MidiInput {
  const sourcesById = new Map<string, OpenSource>();
  const pendingClosesById = new Map<string, Promise<void>>();
  const messageEmitter = new Emitter<IncomingMessage>();
  const interceptionEmitter = new Emitter<{ message: IncomingMessage; isConsumed: boolean }>();
  const oversizedMessageEmitter = new Emitter<ConnectedPort>();
  const activityEmitter = new Emitter<SourceActivity>();

  function emitMessage(message: IncomingMessage): void {
    const event = { message, isConsumed: false };
    interceptionEmitter.emit(event);
    if (!event.isConsumed) messageEmitter.emit(message);
  }

  function addSource(port: ConnectedPort): OpenSource {
    const source: OpenSource = {
      port,
      referenceCount: 0,
      reader: new SourceReader(clock, {
        onMessage: (message) => emitMessage({ ...message, source: source.port, receivedAt: clock.getDate() }),
        onOversizedMessage: () => oversizedMessageEmitter.emit(source.port),
        onActivity: (kind) => activityEmitter.emit({ source: source.port, kind }),
      }),
    };
    sourcesById.set(port.id, source);
    return source;
  }

  function removeSource(source: OpenSource): void {
    sourcesById.delete(source.port.id);
    source.reader.flush();
  }

  function releaseSource(source: OpenSource): void {
    const { id } = source.port;
    if (--source.referenceCount > 0 || sourcesById.get(id) !== source) return;
    removeSource(source);
    // A failed close loses nothing: input from a port without a reader is ignored.
    pendingClosesById.set(
      id,
      transport.close(id).catch(() => {}),
    );
  }

  async function openSource(port: ConnectedPort): Promise<Unsubscribe> {
    const source = sourcesById.get(port.id) ?? addSource(port);
    source.referenceCount++;
    let isReleased = false;
    const release = (): void => {
      if (isReleased) return;
      isReleased = true;
      releaseSource(source);
    };
    try {
      await pendingClosesById.get(port.id);
      await transport.open(port.id);
    } catch (error) {
      release();
      throw error;
    }
    return release;
  }

  async function openSources(
    ports: readonly ConnectedPort[] = directory.store.getState().sources,
  ): Promise<Unsubscribe> {
    const releases = await Promise.all(ports.map((port) => openSource(port).catch(() => null)));
    return () => releases.forEach((release) => release?.());
  }

  function getPendingByteCount(portId?: string): number {
    let byteCount = 0;
    for (const { port, reader } of sourcesById.values()) {
      if (portId === undefined || port.id === portId) byteCount += reader.getPendingByteCount();
    }
    return byteCount;
  }

  transport.onMessage(({ portId, bytes }) => sourcesById.get(portId)?.reader.pushBytes(bytes));
  directory.store.subscribe(({ sources }) => {
    for (const source of sourcesById.values()) {
      const port = sources.find(({ id, name }) => id === source.port.id && name === source.port.name);
      if (port) source.port = port;
      else removeSource(source);
    }
  });

  return {
    openSource,
    openSources,
    getPendingByteCount,
    getPendingBytes: (portId) => sourcesById.get(portId)?.reader.getPendingBytes() ?? new Uint8Array(0),
    onMessage: (listener) => messageEmitter.subscribe(listener),
    interceptMessages: (interceptor) =>
      interceptionEmitter.subscribe((event) => {
        event.isConsumed ||= interceptor(event.message);
      }),
    onOversizedMessage: (listener) => oversizedMessageEmitter.subscribe(listener),
    onActivity: (listener) => activityEmitter.subscribe(listener),
  };
}
