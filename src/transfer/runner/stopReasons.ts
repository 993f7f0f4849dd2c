import { MidiError, type MidiErrorCode } from '@/src/midi/MidiTransport';

export interface StopReason {
  outcome: 'cancelled' | 'failed';
  /** For users. */
  text: string;
}

export const CANCELLED_BY_USER: StopReason = { outcome: 'cancelled', text: 'You cancelled the transfer.' };

export const CANCELLED_IN_BACKGROUND: StopReason = {
  outcome: 'cancelled',
  text: 'Sevenbit left the screen, so it stopped sending. Keep it in front during a transfer.',
};

export const MARKER_NOT_STORED: StopReason = {
  outcome: 'failed',
  text: 'Sevenbit could not save a record of this transfer, so it sent nothing. Check that storage is not full.',
};

export const APP_TERMINATED: StopReason = {
  outcome: 'failed',
  text: 'Sevenbit closed during this transfer, so it is not known how much was sent. Nothing was sent again.',
};

export const UNEXPECTED_ERROR: StopReason = {
  outcome: 'failed',
  text: 'An unexpected error stopped the transfer.',
};

export const LATE_CANCEL_TEXT = 'It was too late to stop, so everything was sent.';

const PORT_ERROR_TEXTS: Record<MidiErrorCode, (portName: string) => string> = {
  disconnected: (portName) => `${portName} was disconnected. Check the cable.`,
  denied: () => 'MIDI access was denied. Allow it under Connections in Settings.',
  busy: (portName) => `${portName} is in use by another app. Close that app.`,
  unsupported: () => 'MIDI is not available on this device.',
  timeout: (portName) => `${portName} did not respond within 5 seconds. Reconnect it.`,
  io_error: (portName) => `The system could not send to ${portName}. Reconnect it.`,
};

export function describePortFailure(code: MidiErrorCode, portName: string): StopReason {
  return { outcome: 'failed', text: PORT_ERROR_TEXTS[code](portName) };
}

export function describeTransportError(error: unknown, portName: string): StopReason {
  return describePortFailure(error instanceof MidiError ? error.code : 'io_error', portName);
}

export function describeMissingReplies(portName: string): StopReason {
  return {
    outcome: 'failed',
    text: `Nothing came back from ${portName}, so the remaining messages were not sent.`,
  };
}
