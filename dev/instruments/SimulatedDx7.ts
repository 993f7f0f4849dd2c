import { buildYamahaDump } from '../fixtures/yamaha';
import { createFactoryPatch, FIRST_PATCH_NUMBERS, repeatValues } from './factoryPatches';
import { readYamahaDump } from './messageBytes';
import { SimulatedInstrument } from './SimulatedInstrument';

const PACKED_VOICE_MAX_VALUES = [
  ...repeatValues([99, 99, 99, 99, 99, 99, 99, 0, 99, 20, 20, 15, 63, 31, 99, 1, 99], 6),
  ...[99, 99, 99, 99, 99, 99, 99, 99, 31, 15, 99, 99, 20, 20, 11, 48],
  ...repeatValues([0], 10),
];

function createFactoryBank(): Uint8Array {
  const data = new Uint8Array(4096);
  for (let slot = 0; slot < 32; slot++) {
    const patchNumber = FIRST_PATCH_NUMBERS.dx7 + slot;
    data.set(
      createFactoryPatch(patchNumber, PACKED_VOICE_MAX_VALUES, { offset: 118, length: 10 }),
      slot * 128,
    );
  }
  return buildYamahaDump(0x09, data);
}

/** The original DX7: it stores voices and banks on its channel, and answers no request. */
export class SimulatedDx7 extends SimulatedInstrument {
  /** The last accepted 32-voice dump, all 4,104 bytes. */
  bankDump = createFactoryBank();
  /** The last accepted single-voice dump, all 163 bytes. */
  editBufferDump: Uint8Array | null = null;

  transmitPanelDump(): void {
    this.transmitMessages([buildYamahaDump(0x09, this.bankDump.subarray(6, -2), this.channel)]);
  }

  protected handleSysex(message: Uint8Array): void {
    if (readYamahaDump(message, this.channel, 0x09, 4096)) this.bankDump = message;
    if (readYamahaDump(message, this.channel, 0x00, 155)) this.editBufferDump = message;
  }
}
