import { SYSEX_END } from '@/src/sysex/framing/statusBytes';
import { type Entry, MAX_NAME_LENGTH, type Message, type NewEntry } from './entities';

const NAME_SUFFIXES = { edit: ' (edited)', repair: ' (repaired)', bank: ' (rebuilt)' };

export function suggestCopyName(parentName: string, origin: keyof typeof NAME_SUFFIXES): string {
  const suffix = NAME_SUFFIXES[origin];
  return parentName.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\s\ud800-\udbff]+$/, '') + suffix;
}

/** Describes a copy of parent in which messageBytes[i] replaces parentMessages[i]. Empty messages are dropped. */
export function createEntryCopy(
  parent: Entry,
  parentMessages: readonly Message[],
  messageBytes: readonly Uint8Array[],
  origin: keyof typeof NAME_SUFFIXES,
): NewEntry {
  const messages = messageBytes.map((bytes, messageIndex) => {
    const { source, capturedAt, pauseAfterMs, termination } = parentMessages[messageIndex];
    const partialTermination = termination === 'f7' ? 'file' : termination;
    const hasEnd = bytes[bytes.length - 1] === SYSEX_END;
    return {
      bytes,
      source,
      capturedAt,
      pauseAfterMs,
      termination: hasEnd ? ('f7' as const) : partialTermination,
    };
  });
  return {
    name: suggestCopyName(parent.name, origin),
    origin,
    parentId: parent.id,
    tags: parent.tags,
    messages: messages.filter(({ bytes }) => bytes.length > 0),
  };
}
