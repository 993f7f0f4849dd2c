import { createStore, type StoreApi } from 'zustand/vanilla';
import { countMessageBytes } from '@/src/sysex/quantities';
import type { Clock } from '../Clock';
import type { IncomingMessage } from '../midiInput';
import {
  continuesBank,
  estimatePauseMs,
  joinDumps,
  MAX_TRANSMISSION_PAUSE_MS,
  splitIntoDumps,
  type Capture,
  type CapturedDump,
} from './captures';

export const MAX_HISTORY_MESSAGE_COUNT = 20_000;
export const MAX_HISTORY_BYTES = 64 * 1024 * 1024;
/** Input is published at most this often, so that a flood of messages costs few renders. */
export const PUBLISH_INTERVAL_MS = 100;

/** Bounds the work of one publication. The remaining messages follow in the next event-loop turns. */
const MAX_BATCH_MESSAGE_COUNT = 250;

export interface CaptureHistoryState {
  /** In order of arrival. */
  captures: readonly Capture[];
  /** True from reaching a limit until captures are removed. */
  isFull: boolean;
  /** Count of messages that were refused because the history was full. */
  refusedMessageCount: number;
}

export interface CaptureHistory {
  store: StoreApi<CaptureHistoryState>;
  addMessage(message: IncomingMessage): void;
  /** Skips a capture that has received further messages since the caller read it, as does removeCaptures. */
  markSaved(captures: readonly Capture[]): void;
  removeCaptures(captures: readonly Capture[]): void;
}

/** The latest capture of a source. Only its last dump can still grow, so only that one is inspected again. */
interface OpenCapture {
  id: number;
  earlierDumps: CapturedDump | null;
  lastDump: CapturedDump;
  /** The preceding capture of the same transmission, while this one has a single dump. */
  previousId?: number;
}

function createCaptureMatcher(captures: readonly Capture[]): (capture: Capture) => boolean {
  const messageCountsById = new Map(captures.map(({ id, messages }) => [id, messages.length]));
  return ({ id, messages }) => messageCountsById.get(id) === messages.length;
}

function groupBySource(messages: readonly IncomingMessage[]): Map<string, IncomingMessage[]> {
  const messagesBySourceId = new Map<string, IncomingMessage[]>();
  for (const message of messages) {
    const group = messagesBySourceId.get(message.source.id);
    if (group) group.push(message);
    else messagesBySourceId.set(message.source.id, [message]);
  }
  return messagesBySourceId;
}

function canExtendCapture({ lastDump }: OpenCapture, messages: readonly IncomingMessage[]): boolean {
  return (
    lastDump.messages[0].source.connectionId === messages[0].source.connectionId &&
    estimatePauseMs(lastDump.messages, messages) <= MAX_TRANSMISSION_PAUSE_MS
  );
}

export function createCaptureHistory(clock: Clock): CaptureHistory {
  const store = createStore<CaptureHistoryState>(() => ({
    captures: [],
    isFull: false,
    refusedMessageCount: 0,
  }));
  const capturesById = new Map<number, Capture>();
  const openCapturesBySourceId = new Map<string, OpenCapture>();
  const queuedMessages: IncomingMessage[] = [];
  let lastCaptureId = 0;
  let messageCount = 0;
  let byteCount = 0;
  let refusedMessageCount = 0;
  let isPublicationScheduled = false;

  const isFull = (): boolean =>
    refusedMessageCount > 0 || messageCount >= MAX_HISTORY_MESSAGE_COUNT || byteCount >= MAX_HISTORY_BYTES;

  function appendMessages(sourceId: string, messages: readonly IncomingMessage[]): void {
    let open = openCapturesBySourceId.get(sourceId);
    if (open && !(capturesById.has(open.id) && canExtendCapture(open, messages))) open = undefined;
    splitIntoDumps(open ? open.lastDump.messages.concat(messages) : messages).forEach((dump, index) => {
      const isNewDump = !open || index > 0;
      // A dump of several messages may have no slot until its last one, and can join a bank only then.
      const previous = capturesById.get((isNewDump ? open?.id : open?.previousId) ?? -1);
      if (previous && continuesBank(previous, dump)) {
        if (open && !isNewDump) capturesById.delete(open.id);
        open = { id: previous.id, earlierDumps: previous, lastDump: dump };
      } else if (open && !isNewDump) {
        open = { ...open, lastDump: dump };
      } else {
        open = { id: ++lastCaptureId, earlierDumps: null, lastDump: dump, previousId: open?.id };
      }
      openCapturesBySourceId.set(sourceId, open);
      const joinedDump = joinDumps(open.earlierDumps, dump);
      if (capturesById.get(open.id)?.messages.length !== joinedDump.messages.length) {
        capturesById.set(open.id, { ...joinedDump, id: open.id, isSaved: false });
      }
    });
  }

  function publishState(): void {
    store.setState({ captures: Array.from(capturesById.values()), isFull: isFull(), refusedMessageCount });
  }

  function schedulePublication(delayMs: number): void {
    if (isPublicationScheduled) return;
    isPublicationScheduled = true;
    clock.setTimer(() => {
      isPublicationScheduled = false;
      for (const [sourceId, messages] of groupBySource(queuedMessages.splice(0, MAX_BATCH_MESSAGE_COUNT))) {
        appendMessages(sourceId, messages);
      }
      if (queuedMessages.length > 0) schedulePublication(1);
      publishState();
    }, delayMs);
  }

  function addMessage(message: IncomingMessage): void {
    if (isFull() || byteCount + message.bytes.length > MAX_HISTORY_BYTES) {
      refusedMessageCount++;
    } else {
      messageCount++;
      byteCount += message.bytes.length;
      queuedMessages.push(message);
    }
    schedulePublication(PUBLISH_INTERVAL_MS);
  }

  function markSaved(captures: readonly Capture[]): void {
    for (const capture of store.getState().captures.filter(createCaptureMatcher(captures))) {
      capturesById.set(capture.id, { ...capture, isSaved: true });
    }
    publishState();
  }

  function removeCaptures(captures: readonly Capture[]): void {
    for (const { id, messages } of store.getState().captures.filter(createCaptureMatcher(captures))) {
      capturesById.delete(id);
      messageCount -= messages.length;
      byteCount -= countMessageBytes(messages);
      refusedMessageCount = 0;
    }
    publishState();
  }

  return { store, addMessage, markSaved, removeCaptures };
}
