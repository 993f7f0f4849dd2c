import type { Termination } from '@/src/sysex/framing/sysexParser';
import type { IncomingMessage } from './midiInput';

/** A received message in the form that the workspace stores. */
export interface CapturedMessage {
  bytes: Uint8Array;
  termination: Termination;
  source: string | null;
  capturedAt: string | null;
}

export function createCapturedMessage({
  bytes,
  source,
  termination,
  receivedAt,
}: IncomingMessage): CapturedMessage {
  return { bytes, termination, source: source.label, capturedAt: receivedAt.toISOString() };
}
