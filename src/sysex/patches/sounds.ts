import { areBytesEqual } from '../bytes';
import type { PatchLocation, RecognizedMessage } from '../descriptors/descriptor';
import { groupDumps } from '../inspection/dumps';
import type { Inspection } from '../inspection/inspection';
import { recognizeMessage } from '../registry';
import { getPatchMessageIndex, getSoundType, isPatchIntact, readSegments } from './patchData';

/** A patch without its name, slot, channel, unused bits and packing. Equal fields mean the same sound. */
export interface Sound {
  soundType: string;
  bytes: Uint8Array;
}

/** Returns null when the patch's data is incomplete or corrupt. */
export function readSound(messages: readonly RecognizedMessage[], location: PatchLocation): Sound | null {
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

/** Returns the sound of each patch by patchIndex, at a fraction of the cost of inspectMessages. */
export function listSounds(messageBytes: readonly Uint8Array[]): (Sound | null)[] {
  const messages = messageBytes.map(recognizeMessage);
  return groupDumps(messages).flatMap((dump) =>
    dump.patches.map((location) => readSound(messages, location)),
  );
}

/** An odd multiplier with evenly spread bits: 2^32 divided by the golden ratio. */
const HASH_MULTIPLIER = 0x9e3779b1 | 0;

/** Returns an unsigned 32-bit hash of a sound's bytes. Confirm a match with areSoundsEqual. */
export function computeFingerprint({ bytes }: Sound): number {
  const { length } = bytes;
  let hash = length;
  let offset = 0;
  // One multiplication per four bytes, because calls dominate the cost on an engine without a JIT.
  for (; offset + 4 <= length; offset += 4) {
    const word =
      bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16) | (bytes[offset + 3] << 24);
    hash = Math.imul(hash ^ word, HASH_MULTIPLIER);
    hash ^= hash >>> 17;
  }
  while (offset < length) hash = Math.imul(hash ^ bytes[offset++], HASH_MULTIPLIER);
  return (hash ^ (hash >>> 17)) >>> 0;
}

export function areSoundsEqual(first: Sound, second: Sound): boolean {
  return first.soundType === second.soundType && areBytesEqual(first.bytes, second.bytes);
}
