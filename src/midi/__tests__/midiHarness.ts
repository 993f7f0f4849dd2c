import { randomUUID } from 'node:crypto';
import { ManualClock } from '@/dev/clocks/ManualClock';
import { FakeMidiTransport } from '@/dev/FakeMidiTransport';
import { createMidiInput } from '../midiInput';
import { createPortDirectory } from '../portDirectory';

export function createMidiHarness(clock = new ManualClock(), transport = new FakeMidiTransport(clock)) {
  const directory = createPortDirectory(transport, randomUUID);
  return { clock, transport, directory, input: createMidiInput(transport, directory, clock) };
}

/** Returns a non-commercial message of the given length whose data depends on seed. */
export function createTestMessage(length, seed = 0) {
  const bytes = new Uint8Array(length).map((_, offset) => (offset * 7 + (offset >> 7) + seed) & 0x7f);
  bytes.set([0xf0, 0x7d]);
  bytes[length - 1] = 0xf7;
  return bytes;
}

/** Jest's toEqual takes seconds on large typed arrays. */
export function toHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}
