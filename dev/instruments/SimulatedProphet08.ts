import { packSevenInEight } from '../fixtures/payloads';
import { createFactoryPatch, FIRST_PATCH_NUMBERS, repeatValues } from './factoryPatches';
import { hasPrefix, isIdentityRequest } from './messageBytes';
import { SimulatedInstrument } from './SimulatedInstrument';

const HEADER = [0xf0, 0x01, 0x23];
const PROGRAM_COUNT = 256;
const PACKED_LENGTH = 439;
const PROGRAM_MAX_VALUES = repeatValues([120, 100, 164, 127], 96);

function createFactoryProgram(slot: number): Uint8Array {
  const patchNumber = FIRST_PATCH_NUMBERS.prophet08 + slot;
  const data = createFactoryPatch(patchNumber, PROGRAM_MAX_VALUES, { offset: 184, length: 16 });
  return Uint8Array.from(packSevenInEight(data));
}

/** Two banks of 128 programs. Its messages have no channel and no checksum; a dump of the wrong length is ignored. */
export class SimulatedProphet08 extends SimulatedInstrument {
  /** Packed payloads, indexed by bank * 128 + program. */
  readonly programs = Array.from({ length: PROGRAM_COUNT }, (_, slot) => createFactoryProgram(slot));
  editBuffer = this.programs[0];

  transmitPanelDump(): void {
    this.transmitMessages(Array.from({ length: 128 }, (_, slot) => this.buildProgramDump(slot)));
  }

  buildProgramDump(slot: number): Uint8Array {
    return Uint8Array.from([...HEADER, 0x02, slot >> 7, slot & 0x7f, ...this.programs[slot], 0xf7]);
  }

  protected handleProgramChange(program: number): void {
    this.editBuffer = this.programs[program];
  }

  protected handleSysex(message: Uint8Array): void {
    if (isIdentityRequest(message, [this.channel - 1, 0x7f])) {
      this.transmitMessages([
        Uint8Array.of(0xf0, 0x7e, this.channel - 1, 0x06, 0x02, 0x01, 0x23, 1, 0, 0, 2, 1, 0, 0, 0xf7),
      ]);
    }
    if (!hasPrefix(message, HEADER)) return;
    const command = message[3];
    const body = message.subarray(4, -1);
    const slot = body[0] * 128 + body[1];
    if (command === 0x02 && body.length === 2 + PACKED_LENGTH && slot < PROGRAM_COUNT) {
      this.programs[slot] = body.slice(2);
    } else if (command === 0x03 && body.length === PACKED_LENGTH) {
      this.editBuffer = body.slice();
    } else if (command === 0x05 && body.length === 2 && slot < PROGRAM_COUNT) {
      this.transmitMessages([this.buildProgramDump(slot)]);
    } else if (command === 0x06 && body.length === 0) {
      this.transmitMessages([Uint8Array.from([...HEADER, 0x03, ...this.editBuffer, 0xf7])]);
    }
  }
}
