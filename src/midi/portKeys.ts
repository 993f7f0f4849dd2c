import * as z from 'zod/mini';
import type { MidiPort } from './MidiTransport';

export interface ConnectedPort extends MidiPort {
  /** The value to store when the user chooses this port. Resolve stored keys; do not compare them with this one. */
  key: string;
  /** The name, followed by a number when several ports of this direction share it. */
  label: string;
  /** Unique across launches. It changes when this port, or one identical to it, disconnects. */
  connectionId: string;
}

export type PortResolution =
  | { status: 'connected'; name: string; port: ConnectedPort }
  | { status: 'disconnected'; name: string }
  /** The key matches several ports, or was chosen among identical ports before a disconnection or restart. */
  | { status: 'ambiguous'; name: string };

type PortIdentity = Omit<MidiPort, 'id'>;

// A key is JSON. connectionId is present only if identical ports were connected when the key was created.
const portKeySchema = z.object({
  direction: z.enum(['source', 'destination']),
  name: z.string(),
  manufacturer: z.nullable(z.string()),
  serialNumber: z.nullable(z.string()),
  connectionId: z.optional(z.string()),
});

function parsePortKey(key: string): z.infer<typeof portKeySchema> | null {
  try {
    return portKeySchema.parse(JSON.parse(key));
  } catch {
    return null;
  }
}

function isSameDevice(first: PortIdentity, second: PortIdentity): boolean {
  return (
    first.name === second.name &&
    first.manufacturer === second.manufacturer &&
    first.serialNumber === second.serialNumber
  );
}

function isSameIdentity(first: PortIdentity, second: PortIdentity): boolean {
  return first.direction === second.direction && isSameDevice(first, second);
}

function isSameConnection(first: MidiPort, second: MidiPort): boolean {
  return first.id === second.id && isSameIdentity(first, second);
}

/** Adds keys and labels to ports. previousPorts is the result of the previous call, or empty. */
export function identifyPorts(
  ports: readonly MidiPort[],
  previousPorts: readonly ConnectedPort[],
  createConnectionId: () => string,
): ConnectedPort[] {
  const removedPorts = previousPorts.filter(
    (previous) => !ports.some((port) => isSameConnection(port, previous)),
  );
  return ports.map((port) => {
    const { direction, name, manufacturer, serialNumber } = port;
    // Some platforms use indexes as ids, so the remaining one of two identical ports may take the other's id.
    const previous = removedPorts.some((removed) => isSameIdentity(removed, port))
      ? undefined
      : previousPorts.find((candidate) => isSameConnection(candidate, port));
    const connectionId = previous?.connectionId ?? createConnectionId();
    const isAmbiguous = ports.some((other) => other !== port && isSameIdentity(other, port));
    const sameNamePorts = ports.filter((other) => other.direction === direction && other.name === name);
    return {
      ...port,
      connectionId,
      key: JSON.stringify({
        direction,
        name,
        manufacturer,
        serialNumber,
        ...(isAmbiguous && { connectionId }),
      }),
      label: sameNamePorts.length > 1 ? `${name} (${sameNamePorts.indexOf(port) + 1})` : name,
    };
  });
}

/** Returns the port name in a stored key, whether or not the port is connected. */
export function getPortKeyName(key: string): string {
  return parsePortKey(key)?.name ?? key;
}

/** Returns null unless there is exactly one port. */
export function getOnlyPortKey(ports: readonly ConnectedPort[]): string | null {
  return ports.length === 1 ? ports[0].key : null;
}

export function resolvePort(
  key: string,
  direction: MidiPort['direction'],
  ports: readonly ConnectedPort[],
): PortResolution {
  const identity = parsePortKey(key);
  if (!identity) return { status: 'disconnected', name: key };
  const { name, connectionId } = identity;
  const matches = ports.filter((port) => port.direction === direction && isSameIdentity(port, identity));
  if (matches.length === 0) return { status: 'disconnected', name };
  const candidates = matches.filter(
    (port) => connectionId === undefined || port.connectionId === connectionId,
  );
  return candidates.length === 1
    ? { status: 'connected', name, port: candidates[0] }
    : { status: 'ambiguous', name };
}

/** Finds the one destination that a stored key identifies. It never substitutes another port. */
export function resolveDestination(key: string, ports: readonly ConnectedPort[]): PortResolution {
  return resolvePort(key, 'destination', ports);
}

export function resolveSource(key: string, ports: readonly ConnectedPort[]): PortResolution {
  return resolvePort(key, 'source', ports);
}

/** Returns whether key would resolve to port if no other port were connected. */
export function matchesPortKey(key: string, port: ConnectedPort): boolean {
  return resolvePort(key, port.direction, [port]).status === 'connected';
}

/**
 * Returns the sources on which a reply from destination can arrive: those of the same device or, when the device
 * names its two directions differently, all of them.
 */
export function findReplySources(destination: MidiPort, ports: readonly ConnectedPort[]): ConnectedPort[] {
  const sources = ports.filter((port) => port.direction === 'source');
  const pairedSources = sources.filter((source) => isSameDevice(source, destination));
  return pairedSources.length > 0 ? pairedSources : sources;
}

/** Returns the label of the connected port, otherwise the name in its key. */
export function getResolutionLabel(resolution: PortResolution): string {
  return resolution.status === 'connected' ? resolution.port.label : resolution.name;
}
