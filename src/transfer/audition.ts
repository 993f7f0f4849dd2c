import type { AppLifecycle } from '@/src/midi/AppLifecycle';
import type { Clock } from '@/src/midi/Clock';
import type { MidiTransport } from '@/src/midi/MidiTransport';
import { assertInRange } from '@/src/sysex/assertInRange';
import { PROGRAM_CHANGE_STATUS } from './review/itemContent';
import { SEND_TIMEOUT_MS } from './runner/MessageSender';
import { applyTimeout, Waiter } from './runner/Waiter';

const NOTE_DURATION_MS = 1000;
/** Semitones above the root of a major triad. */
export const CHORD_INTERVALS = [0, 4, 7];

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const ALL_NOTES_OFF_CONTROLLER = 123;
const NOTE_VELOCITY = 100;
const RELEASE_VELOCITY = 64;

export type AuditionAction =
  { type: 'note' | 'chord'; note: number } | { type: 'program'; program: number } | { type: 'allNotesOff' };

interface AuditionMessages {
  startMessages: Uint8Array[];
  /** One Note Off for each Note On in startMessages. */
  releaseMessages: Uint8Array[];
}

export interface Audition {
  /**
   * Releases sounding notes, sends action, and resolves after its own notes are released. Resolves to false, and
   * sends nothing, during a transfer, in the background, or if a later call came first. Rejects with a MidiError.
   */
  playAction(portId: string, channel: number, action: AuditionAction): Promise<boolean>;
  /** Releases sounding notes now. It needs no timer, so it works while timers are suspended. */
  releaseNotes(): void;
}

interface AuditionDependencies {
  transport: MidiTransport;
  clock: Clock;
  lifecycle: AppLifecycle;
  isTransferRunning(): boolean;
}

export function listActionNotes(action: AuditionAction): number[] {
  if (action.type === 'chord') return CHORD_INTERVALS.map((interval) => action.note + interval);
  return action.type === 'note' ? [action.note] : [];
}

/** channel is 1-based. */
export function buildAuditionMessages(channel: number, action: AuditionAction): AuditionMessages {
  assertInRange('channel', channel, 1, 16);
  const createMessage = (status: number, ...dataBytes: number[]): Uint8Array => {
    dataBytes.forEach((dataByte) => assertInRange('data byte', dataByte, 0, 127));
    return Uint8Array.of(status | (channel - 1), ...dataBytes);
  };
  switch (action.type) {
    case 'program':
      return { startMessages: [createMessage(PROGRAM_CHANGE_STATUS, action.program)], releaseMessages: [] };
    case 'allNotesOff':
      return {
        startMessages: [createMessage(CONTROL_CHANGE, ALL_NOTES_OFF_CONTROLLER, 0)],
        releaseMessages: [],
      };
    default:
      return {
        startMessages: listActionNotes(action).map((note) => createMessage(NOTE_ON, note, NOTE_VELOCITY)),
        releaseMessages: listActionNotes(action).map((note) =>
          createMessage(NOTE_OFF, note, RELEASE_VELOCITY),
        ),
      };
  }
}

export function createAudition({
  transport,
  clock,
  lifecycle,
  isTransferRunning,
}: AuditionDependencies): Audition {
  const waiter = new Waiter(clock);
  let previousPlayback: Promise<unknown> = Promise.resolve();
  let releaseCount = 0;

  function releaseNotes(): void {
    releaseCount++;
    waiter.notify();
  }

  /** Attempts every message, so that one failed Note Off does not leave the other notes sounding. */
  async function sendMessages(portId: string, messages: Uint8Array[]): Promise<void> {
    const sends = messages.map((bytes) =>
      applyTimeout(transport.send(portId, bytes), SEND_TIMEOUT_MS, clock),
    );
    await Promise.allSettled(sends);
    await Promise.all(sends);
  }

  async function playMessages(
    portId: string,
    messages: AuditionMessages,
    isReleased: () => boolean,
  ): Promise<void> {
    try {
      await sendMessages(portId, messages.startMessages);
      if (messages.releaseMessages.length > 0) {
        await waiter.waitUntil(clock.getMonotonicMs() + NOTE_DURATION_MS, isReleased);
      }
    } finally {
      // A Note Off between two chunks would terminate the transfer's SysEx message.
      if (!isTransferRunning()) await sendMessages(portId, messages.releaseMessages);
    }
  }

  async function runPlayback(
    portId: string,
    messages: AuditionMessages,
    isReleased: () => boolean,
  ): Promise<boolean> {
    const canSend = (): boolean => !isReleased() && !isTransferRunning() && !lifecycle.isBackground();
    if (!canSend()) return false;
    try {
      await applyTimeout(transport.open(portId), SEND_TIMEOUT_MS, clock);
      if (!canSend()) return false;
      await playMessages(portId, messages, isReleased);
      return true;
    } finally {
      // A transfer that started in the meantime may be using this port.
      if (!isTransferRunning())
        await applyTimeout(transport.close(portId), SEND_TIMEOUT_MS, clock).catch(() => {});
    }
  }

  function playAction(portId: string, channel: number, action: AuditionAction): Promise<boolean> {
    const messages = buildAuditionMessages(channel, action);
    releaseNotes();
    const initialReleaseCount = releaseCount;
    const isReleased = (): boolean => releaseCount !== initialReleaseCount;
    const playback = previousPlayback.then(() => runPlayback(portId, messages, isReleased));
    previousPlayback = playback.catch(() => {});
    return playback;
  }

  lifecycle.onChange((isBackground) => {
    if (isBackground) releaseNotes();
  });
  return { playAction, releaseNotes };
}
