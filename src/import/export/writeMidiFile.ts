import { strToU8 } from 'fflate';
import { ByteBuffer } from '@/src/sysex/framing/ByteBuffer';
import { SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import { createDataView } from '../fileAccess';
import {
  DEFAULT_MICROSECONDS_PER_BEAT,
  END_OF_TRACK_TYPE,
  HEADER_SIGNATURE,
  META_STATUS,
  TEMPO_TYPE,
  TRACK_SIGNATURE,
} from '../midiFile/constants';

interface TimedMessage {
  bytes: Uint8Array;
  /** Time from the start of this message to the next one, or to the end of the track. */
  pauseAfterMs: number;
}

/** At the default tempo, one tick is one millisecond. */
const TICKS_PER_BEAT = DEFAULT_MICROSECONDS_PER_BEAT / 1000;
const TRACK_NAME_TYPE = 0x03;
const MAX_QUANTITY = 0x0fffffff;

function encodeQuantity(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift(0x80 | (rest & 0x7f));
  return bytes;
}

function encodeBigEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff);
}

/** Writes a format 0 Standard MIDI File with one event per message. */
export function writeMidiFile(trackName: string, messages: readonly TimedMessage[]): Uint8Array {
  const output = new ByteBuffer();
  let deltaTicks = 0;
  const appendEvent = (prefix: number[], payload: ArrayLike<number>): void => {
    output.appendBytes([...encodeQuantity(deltaTicks), ...prefix, ...encodeQuantity(payload.length)]);
    output.appendBytes(payload);
  };

  const headerFields = [0, 1, TICKS_PER_BEAT].flatMap((value) => encodeBigEndian(value, 2));
  output.appendBytes([...strToU8(HEADER_SIGNATURE), headerFields.length, ...headerFields]);
  output.appendBytes([...strToU8(TRACK_SIGNATURE), 0, 0, 0, 0]);
  const trackOffset = output.length;

  appendEvent([META_STATUS, TRACK_NAME_TYPE], strToU8(trackName));
  appendEvent([META_STATUS, TEMPO_TYPE], encodeBigEndian(DEFAULT_MICROSECONDS_PER_BEAT, 3));
  for (const { bytes, pauseAfterMs } of messages) {
    if (bytes[0] === SYSEX_START) appendEvent([SYSEX_START], bytes.subarray(1));
    else appendEvent([SYSEX_END], bytes);
    deltaTicks = Math.min(MAX_QUANTITY, Math.ceil(pauseAfterMs));
  }
  appendEvent([META_STATUS, END_OF_TRACK_TYPE], []);

  const fileBytes = output.takeBytes();
  createDataView(fileBytes).setUint32(trackOffset - 4, fileBytes.length - trackOffset);
  return fileBytes;
}
