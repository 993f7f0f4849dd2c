import type { PatchLocation, RecognizedMessage } from './descriptor';
import { groupDumps } from './dumps';
import type { Inspection } from './inspection';
import { getPatchMessageIndex, getSoundType, isPatchIntact, readSegments } from './patchData';
import { recognizeMessage } from './registry';

/** A patch without its name, slot, channel, unused bits and packing. Equal fields mean the same sound. */
export interface Sound {
  soundType: string;
  bytes: Uint8Array;
}

function readSound(messages: readonly RecognizedMessage[], location: PatchLocation): Sound | null {
  if (!isPatchIntact(messages, location)) return null;
  const { kind } = location;
  const soundType = getSoundType(messages[getPatchMessageIndex(location)], kind);
  const data = readSegments(messages, location.segments);
  if (kind.getSoundBytes) return { soundType, bytes: kind.getSoundBytes(data) };
  const bytes = new Uint8Array(data);
  if (kind.name) {
    // Beside a code of fewer than 7 bits, a name byte holds parameters. Bit 7 beside a 7-bit code is part of the name.
    const { offset, length, charset } = kind.name;
    const parameterMask = (charset.codeMask ?? 0x7f) < 0x7f ? ~(charset.codeMask ?? 0) : 0;
    for (let index = offset; index < offset + length; index++) bytes[index] &= parameterMask;
  }
  return { soundType, bytes };
}

/** Returns the sound of one patch, or null when its data is incomplete or corrupt. */
export function getSound(inspection: Inspection, patchIndex: number): Sound | null {
  return readSound(inspection.messages, inspection.patches[patchIndex].location);
}

export function getSoundBytes(inspection: Inspection, patchIndex: number): Uint8Array | null {
  return getSound(inspection, patchIndex)?.bytes ?? null;
}

/** Returns the sound of each patch by patchIndex, at a fraction of the cost of inspectMessages. */
export function listSounds(messageBytes: readonly Uint8Array[]): (Sound | null)[] {
  const messages = messageBytes.map(recognizeMessage);
  return groupDumps(messages).flatMap((dump) =>
    dump.patches.map((location) => readSound(messages, location)),
  );
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns an unsigned 32-bit FNV-1a hash of a sound's bytes. Confirm a match with areSoundsEqual. */
export function computeFingerprint({ bytes }: Sound): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < bytes.length; index++) hash = Math.imul(hash ^ bytes[index], FNV_PRIME);
  return hash >>> 0;
}

export function areSoundsEqual(first: Sound, second: Sound): boolean {
  return (
    first.soundType === second.soundType &&
    first.bytes.length === second.bytes.length &&
    first.bytes.every((byte, index) => byte === second.bytes[index])
  );
}
