import { computeComplementChecksum } from '../fixtures/bytes';
import { createFactoryPatch, FIRST_PATCH_NUMBERS, repeatValues } from './factoryPatches';
import { hasExactBytes, hasPrefix, isIdentityRequest } from './messageBytes';
import { SimulatedInstrument } from './SimulatedInstrument';

const COMMON_LENGTH = 38;
const OPERATOR_LENGTH = 28;
const HEADER = 0x0e;
const FOOTER = 0x0f;
const EDIT_BUFFER = 0x0f;

/** Position of each block in a voice, which is stored as the common block followed by the four operators. */
const BLOCKS = [
  { address: [0x30, 0x00, 0x00], offset: 0, length: COMMON_LENGTH },
  ...[0, 1, 2, 3].map((index) => ({
    address: [0x31, index, 0x00],
    offset: COMMON_LENGTH + index * OPERATOR_LENGTH,
    length: OPERATOR_LENGTH,
  })),
];

const VOICE_MAX_VALUES = [
  ...repeatValues([0], 13),
  ...[2, 127, 0, 11, 6, 127, 127, 20, 127, 127, 127, 127, 0, 0, 0, 0, 7, 127, 127, 7, 127, 127, 0, 0, 0],
  ...repeatValues(
    [1, ...repeatValues([127], 11), 3, 3, 127, 1, 1, 127, 127, 127, 1, 1, 31, 99, 127, 0, 0, 0],
    4,
  ),
];
/** Transpose, pitch bend range and pitch EG levels, for which 64 means none. */
const CENTERED_OFFSETS = [12, 15, 25, 26, 27, 28];

function createFactoryVoice(slot: number): Uint8Array {
  const voice = createFactoryPatch(FIRST_PATCH_NUMBERS.refaceDx + slot, VOICE_MAX_VALUES, {
    offset: 0,
    length: 10,
  });
  for (const offset of CENTERED_OFFSETS) voice[offset] = 64;
  return voice;
}

function buildBlock(address: number[], data: Iterable<number> = []): Uint8Array {
  const body = [0x05, ...address, ...data];
  return Uint8Array.from([
    0xf0,
    0x43,
    0x00,
    0x7f,
    0x1c,
    0x00,
    body.length,
    ...body,
    computeComplementChecksum(body),
    0xf7,
  ]);
}

/** It accepts any device number and sends only its edit buffer; Program Change on its channel loads a slot. */
export class SimulatedRefaceDx extends SimulatedInstrument {
  readonly voices = Array.from({ length: 32 }, (_, slot) => createFactoryVoice(slot));
  editBuffer = this.voices[0];
  private incomingVoice: Uint8Array | null = null;

  transmitPanelDump(): void {
    this.transmitMessages([
      buildBlock([HEADER, EDIT_BUFFER, 0x00]),
      ...BLOCKS.map(({ address, offset, length }) =>
        buildBlock(address, this.editBuffer.subarray(offset, offset + length)),
      ),
      buildBlock([FOOTER, EDIT_BUFFER, 0x00]),
    ]);
  }

  protected handleProgramChange(program: number): void {
    this.editBuffer = this.voices[program] ?? this.editBuffer;
  }

  protected handleSysex(message: Uint8Array): void {
    const deviceNumber = message[2] & 0x0f;
    const voiceRequest = [0xf0, 0x43, 0x20 + deviceNumber, 0x7f, 0x1c, 0x05, HEADER, EDIT_BUFFER, 0x00, 0xf7];
    const blockPrefix = [0xf0, 0x43, deviceNumber, 0x7f, 0x1c, 0x00, message.length - 9, 0x05];
    if (hasExactBytes(message, voiceRequest)) {
      this.transmitPanelDump();
    } else if (isIdentityRequest(message, [0x00])) {
      this.transmitMessages([
        Uint8Array.of(0xf0, 0x7e, 0x7f, 0x06, 0x02, 0x43, 0x00, 0x41, 0x53, 0x06, 0x03, 0, 0, 0x7f, 0xf7),
      ]);
    } else if (hasPrefix(message, blockPrefix) && computeComplementChecksum(message.subarray(7, -1)) === 0) {
      this.receiveBlock(message.subarray(8, 11), message.subarray(11, -2));
    }
  }

  private receiveBlock(address: Uint8Array, data: Uint8Array): void {
    if (address[0] === HEADER) this.incomingVoice = new Uint8Array(VOICE_MAX_VALUES.length);
    if (!this.incomingVoice) return;
    const block = BLOCKS.find((candidate) => hasExactBytes(address, candidate.address));
    if (block?.length === data.length) this.incomingVoice.set(data, block.offset);
    if (address[0] !== FOOTER) return;
    if (address[1] === EDIT_BUFFER) this.editBuffer = this.incomingVoice;
    else if (address[1] === 0x00 && address[2] < this.voices.length)
      this.voices[address[2]] = this.incomingVoice;
    this.incomingVoice = null;
  }
}
