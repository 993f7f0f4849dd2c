import { packSevenInEight } from '../fixtures/payloads';
import { createFactoryPatch, FIRST_PATCH_NUMBERS, repeatValues } from './factoryPatches';
import { hasPrefix, isIdentityRequest } from './messageBytes';
import { SimulatedInstrument } from './SimulatedInstrument';

const HEADER = [0xf0, 0x00, 0x20, 0x32, 0x20];
const BROADCAST_DEVICE_ID = 0x7f;
const PROTOCOL_VERSION = 7;
const PROGRAM_COUNT = 1024;
const PACKED_LENGTH = 280;
const PROGRAM_MAX_VALUES = [...repeatValues([255], 223), ...repeatValues([0], 17), 16, 255, 0, 0, 0];

function createFactoryProgram(slot: number): Uint8Array {
  const patchNumber = FIRST_PATCH_NUMBERS.deepMind12 + slot;
  // The DeepMind pads the last group to eight bytes.
  const payload = new Uint8Array(PACKED_LENGTH);
  payload.set(
    packSevenInEight(createFactoryPatch(patchNumber, PROGRAM_MAX_VALUES, { offset: 223, length: 16 })),
  );
  return payload;
}

/** Eight banks of 128 programs, with protocol version 7. Its device ID follows its channel. */
export class SimulatedDeepMind12 extends SimulatedInstrument {
  /** Packed payloads, indexed by bank * 128 + program. */
  readonly programs = Array.from({ length: PROGRAM_COUNT }, (_, slot) => createFactoryProgram(slot));
  editBuffer = this.programs[0];

  transmitPanelDump(): void {
    this.transmitPrograms(0, 127);
  }

  protected handleProgramChange(program: number): void {
    this.editBuffer = this.programs[program];
  }

  protected handleSysex(message: Uint8Array): void {
    const deviceIds = [this.channel - 1, BROADCAST_DEVICE_ID];
    if (isIdentityRequest(message, deviceIds)) {
      const identity = [0x00, 0x20, 0x32, 0x20, 0x00, 0x01, 0x00, 1, 1, 2, 0];
      this.transmitMessages([Uint8Array.of(0xf0, 0x7e, this.channel - 1, 0x06, 0x02, ...identity, 0xf7)]);
    }
    if (!hasPrefix(message, HEADER) || !deviceIds.includes(message[5])) return;
    const command = message[6];
    const body = message.subarray(7, -1);
    if (command === 0x01 && body.length === 2) {
      this.transmitPrograms(body[0] * 128 + body[1], body[0] * 128 + body[1]);
    } else if (command === 0x09 && body.length === 3) {
      this.transmitPrograms(body[0] * 128 + body[1], body[0] * 128 + body[2]);
    } else if (command === 0x03 && body.length === 0) {
      this.transmitMessages([this.buildMessage([0x04, PROTOCOL_VERSION, ...this.editBuffer])]);
    } else if (command === 0x02 && body.length === 3 + PACKED_LENGTH && body[1] < 8) {
      this.programs[body[1] * 128 + body[2]] = body.slice(3);
    } else if (command === 0x04 && body.length === 1 + PACKED_LENGTH) {
      this.editBuffer = body.slice(1);
    }
  }

  private buildMessage(body: number[]): Uint8Array {
    return Uint8Array.from([...HEADER, this.channel - 1, ...body, 0xf7]);
  }

  private transmitPrograms(firstSlot: number, lastSlot: number): void {
    this.transmitMessages(
      this.programs.slice(firstSlot, lastSlot + 1).map((payload, index) => {
        const slot = firstSlot + index;
        return this.buildMessage([0x02, PROTOCOL_VERSION, slot >> 7, slot & 0x7f, ...payload]);
      }),
    );
  }
}
