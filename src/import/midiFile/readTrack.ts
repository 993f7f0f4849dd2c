import { ByteBuffer } from '@/src/sysex/framing/ByteBuffer';
import { MAX_DATA_BYTE, SYSEX_END, SYSEX_START } from '@/src/sysex/framing/statusBytes';
import type { Steps } from '@/src/sysex/steps';
import { ImportError } from '../ImportError';
import { MAX_FILE_MESSAGES } from '../limits';
import { END_OF_TRACK_TYPE, META_STATUS, TEMPO_TYPE } from './constants';
import type { TempoChange } from './tempoMap';

/** The joined packets of one SysEx event. The bytes may hold several messages. */
export interface SysexEvent {
  bytes: Uint8Array;
  startTick: number;
  /** The tick of the last packet. */
  endTick: number;
}

export interface Track {
  events: SysexEvent[];
  tempoChanges: TempoChange[];
  endTick: number;
  channelEventCount: number;
  /** Whether reading stopped at an invalid or truncated event. */
  isDamaged: boolean;
}

const EVENTS_PER_STEP = 8192;
const MAX_QUANTITY_BYTES = 4;
const MAX_TEMPO_CHANGES = 1_000_000;

/** System common and real-time events are not allowed in a file, but some recorders write them. */
function getDataByteCount(status: number): number {
  if (status < SYSEX_START) return status >= 0xc0 && status < 0xe0 ? 1 : 2;
  if (status === 0xf2) return 2;
  return status === 0xf1 || status === 0xf3 ? 1 : 0;
}

class TrackReader {
  readonly track: Track = {
    events: [],
    tempoChanges: [],
    endTick: 0,
    channelEventCount: 0,
    isDamaged: false,
  };
  offset = 0;
  private readonly bytes: Uint8Array;
  private readonly packets = new ByteBuffer();
  private firstPacketTick = 0;
  private lastPacketTick = 0;
  private runningStatus: number | null = null;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Returns false after the last readable event. */
  readEvent(): boolean {
    const { bytes, track } = this;
    if (this.offset === bytes.length) return false;
    const deltaTicks = this.readQuantity();
    if (deltaTicks === null || this.offset >= bytes.length) return this.stopDamaged();
    track.endTick += deltaTicks;

    // The standard cancels running status after SysEx and meta events, but real files rely on keeping it.
    const status = bytes[this.offset] > MAX_DATA_BYTE ? bytes[this.offset++] : this.runningStatus;
    if (status === null) return this.stopDamaged();
    if (status !== META_STATUS && status !== SYSEX_START && status !== SYSEX_END) {
      if (status < SYSEX_START) this.runningStatus = status;
      track.channelEventCount++;
      this.offset += getDataByteCount(status);
      return true;
    }

    const metaType = status === META_STATUS ? bytes[this.offset++] : null;
    const length = this.readQuantity();
    if (metaType === END_OF_TRACK_TYPE) {
      track.isDamaged = bytes.includes(SYSEX_START, this.offset);
      return false;
    }
    if (length === null) return this.stopDamaged();
    const payload = bytes.subarray(this.offset, this.offset + length);
    this.offset += length;
    if (status !== META_STATUS) this.addPacket(status, payload);
    else if (metaType === TEMPO_TYPE && payload.length >= 3) {
      const microsecondsPerBeat = (payload[0] << 16) | (payload[1] << 8) | payload[2];
      track.tempoChanges.push({ tick: track.endTick, microsecondsPerBeat });
    }
    return (
      (payload.length === length && track.tempoChanges.length <= MAX_TEMPO_CHANGES) || this.stopDamaged()
    );
  }

  closeEvent(): void {
    if (this.packets.length === 0) return;
    const { events } = this.track;
    if (events.length === MAX_FILE_MESSAGES) throw new ImportError('too_many_messages');
    events.push({
      bytes: this.packets.takeBytes(),
      startTick: this.firstPacketTick,
      endTick: this.lastPacketTick,
    });
  }

  /** An F0 event starts a message. An F7 event continues an open one, and is otherwise an escape for raw bytes. */
  private addPacket(status: number, payload: Uint8Array): void {
    if (status === SYSEX_START) this.closeEvent();
    if (this.packets.length === 0) {
      if (status === SYSEX_END && !payload.includes(SYSEX_START)) return;
      this.firstPacketTick = this.track.endTick;
      // Some writers repeat F0 in the payload.
      if (status === SYSEX_START && payload[0] !== SYSEX_START) this.packets.appendByte(SYSEX_START);
    }
    this.packets.appendBytes(payload);
    this.lastPacketTick = this.track.endTick;
    if (payload[payload.length - 1] === SYSEX_END) this.closeEvent();
  }

  /** Reads a variable-length quantity. Returns null when it is truncated or too long. */
  private readQuantity(): number | null {
    let value = 0;
    for (let index = 0; index < MAX_QUANTITY_BYTES && this.offset < this.bytes.length; index++) {
      const byte = this.bytes[this.offset++];
      value = value * 128 + (byte & MAX_DATA_BYTE);
      if (byte <= MAX_DATA_BYTE) return value;
    }
    return null;
  }

  private stopDamaged(): false {
    this.track.isDamaged = true;
    return false;
  }
}

/** Reads the events in [startOffset, endOffset). The events before any damage are kept. */
export function* readTrack(fileBytes: Uint8Array, startOffset: number, endOffset: number): Steps<Track> {
  const reader = new TrackReader(fileBytes.subarray(startOffset, endOffset));
  for (let eventCount = 1; reader.readEvent(); eventCount++) {
    if (eventCount % EVENTS_PER_STEP === 0)
      yield Math.min(startOffset + reader.offset, endOffset) / fileBytes.length;
  }
  reader.closeEvent();
  return reader.track;
}
