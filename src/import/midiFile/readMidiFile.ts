import { formatCount } from '@/src/sysex/quantities';
import { isStepEnd, scaleSteps, type Steps } from '@/src/sysex/steps';
import { ContentBuilder } from '../ContentBuilder';
import { createDataView } from '../fileAccess';
import { ImportError } from '../ImportError';
import { MAX_FILE_MESSAGES } from '../limits';
import { splitMessages } from '../raw/splitMessages';
import { findSignature, hasSignature } from '../signatures';
import type { FileContent } from '../types';
import { HEADER_SIGNATURE, TRACK_SIGNATURE } from './constants';
import { readTrack, type Track } from './readTrack';
import { createTickConverter } from './tempoMap';

interface TimedEvent {
  bytes: Uint8Array;
  startMs: number;
  endMs: number;
}

const HEADER_BYTES = 14;
const CHUNK_HEADER_BYTES = 8;
const SEQUENTIAL_TRACKS_FORMAT = 2;
const MAX_TRACK_COUNT = 0xffff;
/** RMID puts the header at offset 20 and MacBinary at 128; RMID may have other chunks first. */
const MAX_WRAPPER_BYTES = 65_536;

/** Returns the offset of the header chunk, or -1 when the bytes are no Standard MIDI File. */
export function findMidiFileHeader(bytes: Uint8Array): number {
  return findSignature(bytes.subarray(0, MAX_WRAPPER_BYTES), 0, HEADER_SIGNATURE);
}

/** Returns the declared end of the chunk at offset, or null unless it has a printable ID and fits in the file. */
function getChunkEnd(bytes: Uint8Array, view: DataView, offset: number): number | null {
  if (offset + CHUNK_HEADER_BYTES > bytes.length) return null;
  if (!bytes.subarray(offset, offset + 4).every((byte) => byte >= 0x20 && byte < 0x7f)) return null;
  const endOffset = offset + CHUNK_HEADER_BYTES + view.getUint32(offset + 4);
  return endOffset <= bytes.length ? endOffset : null;
}

/** A declared length is trusted when the track ends there or a chunk follows; otherwise the next track ends it. */
function findTrackEnd(bytes: Uint8Array, view: DataView, offset: number): number {
  const endOffset = getChunkEnd(bytes, view, offset);
  if (
    endOffset !== null &&
    (hasSignature(bytes, endOffset - 3, '\xff\x2f\0') || getChunkEnd(bytes, view, endOffset))
  ) {
    return endOffset;
  }
  const nextTrackOffset = findSignature(bytes, offset + CHUNK_HEADER_BYTES, TRACK_SIGNATURE);
  return nextTrackOffset < 0 ? bytes.length : nextTrackOffset;
}

function* readTracks(bytes: Uint8Array, view: DataView, headerOffset: number): Steps<Track[]> {
  const tracks: Track[] = [];
  let eventCount = 0;
  let offset = headerOffset;
  while (offset >= 0 && offset + CHUNK_HEADER_BYTES <= bytes.length) {
    yield offset / bytes.length;
    if (!hasSignature(bytes, offset, TRACK_SIGNATURE)) {
      offset = getChunkEnd(bytes, view, offset) ?? findSignature(bytes, offset + 1, TRACK_SIGNATURE);
      continue;
    }
    const endOffset = findTrackEnd(bytes, view, offset);
    const track = yield* readTrack(bytes, offset + CHUNK_HEADER_BYTES, endOffset);
    eventCount += track.events.length;
    if (eventCount > MAX_FILE_MESSAGES) throw new ImportError('too_many_messages');
    if (tracks.push(track) > MAX_TRACK_COUNT) {
      throw new ImportError('damaged_midi_file', 'This MIDI file has more tracks than the format allows.');
    }
    offset = endOffset;
  }
  return tracks;
}

/** Tracks of formats 0 and 1 play together and share their tempo; those of format 2 play one after another. */
function mergeTracks(tracks: Track[], format: number, division: number): TimedEvent[] {
  const sequences = format === SEQUENTIAL_TRACKS_FORMAT ? tracks.map((track) => [track]) : [tracks];
  const timedEvents: TimedEvent[] = [];
  let sequenceStartMs = 0;
  for (const sequence of sequences) {
    const convertTick = createTickConverter(
      division,
      sequence.flatMap((track) => track.tempoChanges),
    );
    for (const { bytes, startTick, endTick } of sequence.flatMap((track) => track.events)) {
      const startMs = sequenceStartMs + convertTick(startTick);
      timedEvents.push({ bytes, startMs, endMs: sequenceStartMs + convertTick(endTick) });
    }
    sequenceStartMs += convertTick(sequence[0]?.endTick ?? 0);
  }
  return timedEvents.sort((first, second) => first.startMs - second.startMs);
}

/** Reads the SysEx messages of a Standard MIDI File in time order, with the pauses between them. */
export function* readMidiFile(bytes: Uint8Array, headerOffset: number): Steps<FileContent> {
  if (headerOffset + HEADER_BYTES > bytes.length) throw new ImportError('damaged_midi_file');
  const view = createDataView(bytes);
  const [format, declaredTrackCount, division] = [8, 10, 12].map((offset) =>
    view.getUint16(headerOffset + offset),
  );
  const tracks = yield* scaleSteps(readTracks(bytes, view, headerOffset), 0, 0.5);
  const events = mergeTracks(tracks, format, division);

  const isDamaged = tracks.length < declaredTrackCount || tracks.some((track) => track.isDamaged);
  if (events.length === 0) {
    throw isDamaged
      ? new ImportError('damaged_midi_file')
      : new ImportError('no_sysex', 'There is no SysEx in this MIDI file.');
  }

  const builder = new ContentBuilder(bytes);
  const channelEventCount = tracks.reduce((sum, track) => sum + track.channelEventCount, 0);
  if (channelEventCount > 0) {
    builder.addNote(
      `Skipped ${formatCount(channelEventCount, 'other MIDI event')}, such as notes and controllers.`,
    );
  }
  if (isDamaged) {
    builder.addNote('The MIDI file is damaged or cut short, so messages may be missing.');
    builder.keepOriginal();
  }
  for (const [eventIndex, event] of events.entries()) {
    const fraction = (1 + eventIndex / events.length) / 2;
    if (isStepEnd(eventIndex)) yield fraction;
    const nextEvent = events[eventIndex + 1];
    const pauseAfterMs = nextEvent ? Math.max(0, Math.round(nextEvent.startMs - event.endMs)) : null;
    const messages = yield* scaleSteps(splitMessages(event.bytes), fraction, fraction);
    let messageByteCount = 0;
    messages.forEach((message, messageIndex) => {
      builder.addMessage(
        builder.restoreFrame(message),
        messageIndex < messages.length - 1 ? 0 : pauseAfterMs,
      );
      messageByteCount += message.endOffset - message.startOffset;
    });
    if (messageByteCount < event.bytes.length) {
      builder.addNote('Skipped stray bytes between messages.');
      builder.keepOriginal();
    }
  }
  return builder.buildContent();
}
