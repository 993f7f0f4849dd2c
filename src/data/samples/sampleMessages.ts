import { encodePayload } from '@/src/sysex/codecs/PayloadCodec';
import { SEVEN_IN_EIGHT_CODEC } from '@/src/sysex/codecs/sevenInEight';
import { createAsciiName } from '@/src/sysex/formats/commonFields';
import { buildMessage } from '@/src/sysex/formats/messageBuilders';
import { DX7_VOICE_FORMAT_BYTE } from '@/src/sysex/formats/yamaha/dx7Voice';
import { ACED_TAG, FOUR_OP_VOICE_FORMAT_BYTE } from '@/src/sysex/formats/yamaha/fourOpVoice';
import { buildBulkMessage } from '@/src/sysex/formats/yamaha/frame';
import { writeChecksums } from '@/src/sysex/inspection/checksums';
import { assembleBank } from '@/src/sysex/patches/banks';
import { encodeName } from '@/src/sysex/patches/names';
import { recognizeMessage } from '@/src/sysex/registry';
import { encodeDx7Voice, packDx7Voice, type Dx7Design } from './dx7Design';
import { DX7_BANK_DESIGNS } from './dx7Sounds';

export const TX81Z_VOICE_NAME = 'RubberBass';
export const REFACE_VOICE_NAME = 'Night Keys';

function encodeText(text: string, length = text.length): Uint8Array {
  return encodeName(createAsciiName(0, length), text);
}

export function buildDx7Bank(): Uint8Array {
  return assembleBank('dx7', DX7_BANK_DESIGNS.map(packDx7Voice));
}

export function buildDx7Voice(design: Dx7Design): Uint8Array {
  return buildBulkMessage(DX7_VOICE_FORMAT_BYTE, encodeDx7Voice(design));
}

/** Returns ACED and VCED of a bass on algorithm 1, in which OP4 > OP3 > OP2 > OP1 form one stack. */
export function buildTx81zVoice(): Uint8Array[] {
  // In dump order: OP4, OP2, OP3, OP1. Frequency codes 4, 8 and 10 are the ratios 1, 2 and 3.
  const operators = [
    { envelope: [31, 18, 0, 9, 0], velocity: 3, level: 62, frequency: 10, waveform: 0 },
    { envelope: [31, 12, 4, 8, 10], velocity: 2, level: 78, frequency: 4, waveform: 1 },
    { envelope: [31, 14, 6, 8, 7], velocity: 2, level: 66, frequency: 8, waveform: 0 },
    { envelope: [31, 7, 3, 9, 13], velocity: 1, level: 99, frequency: 4, waveform: 0 },
  ];
  const algorithmAndFeedback = [0, 5];
  const lfo = [30, 0, 0, 0, 0, 2, 5, 0];
  const transpose = 12;
  const functions = [0, 2, 0, 0, 99, 1, 0, 0, 50, 0, 0, 0, 50, 0];
  const flatPitchEnvelope = [99, 99, 99, 50, 50, 50];
  const voice = [
    ...operators.flatMap(({ envelope, velocity, level, frequency }) =>
      envelope.concat(0, 1, 0, 0, velocity, level, frequency, 3),
    ),
    ...algorithmAndFeedback,
    ...lfo,
    transpose,
    ...functions,
    ...encodeText(TX81Z_VOICE_NAME, 10),
    ...flatPitchEnvelope,
  ];
  const additionalData = [...operators.flatMap(({ waveform }) => [0, 0, 0, waveform, 0]), 0, 0, 0];
  return [
    buildBulkMessage(ACED_TAG, Uint8Array.from(additionalData)),
    buildBulkMessage(FOUR_OP_VOICE_FORMAT_BYTE, Uint8Array.from(voice)),
  ];
}

function buildRefaceBlock(address: readonly number[], data: readonly number[]): Uint8Array {
  const bytes = buildMessage('F0 43 00 7F 1C 00', [data.length + 4, 0x05], address, data, [0x00]);
  writeChecksums(recognizeMessage(bytes));
  return bytes;
}

/** Returns the seven messages of an electric piano on algorithm 1, one stack, with chorus and reverb. */
export function buildRefaceVoice(): Uint8Array[] {
  const voiceSettings = [0, 0, 64, 0, 0, 66, 0];
  const lfo = [0, 60, 0, 0];
  const flatPitchEnvelope = new Array<number>(8).fill(64);
  const effects = [3, 40, 30, 7, 36, 60];
  const reserved = [0, 0, 0];
  const operators = [
    { envelope: [127, 44, 30, 84, 127, 104, 0, 0], velocity: 40, level: 120, ratio: 1 },
    { envelope: [127, 52, 34, 80, 127, 96, 0, 0], velocity: 70, level: 84, ratio: 1 },
    { envelope: [127, 66, 48, 80, 127, 70, 0, 0], velocity: 60, level: 56, ratio: 3 },
    { envelope: [127, 86, 70, 90, 127, 40, 0, 0], velocity: 90, level: 62, ratio: 11 },
  ];
  const scalingAndModulation = [20, 0, 0, 0, 0, 0, 1, 1];
  const name = Array.from(encodeText(REFACE_VOICE_NAME, 10));
  return [
    buildRefaceBlock([0x0e, 0x0f, 0x00], []),
    buildRefaceBlock(
      [0x30, 0x00, 0x00],
      name.concat(voiceSettings, lfo, flatPitchEnvelope, effects, reserved),
    ),
    ...operators.map(({ envelope, velocity, level, ratio }, index) => {
      const oscillator = [velocity, level, 0, 0, 0, ratio, 0, 64];
      return buildRefaceBlock(
        [0x31, index, 0x00],
        [1].concat(envelope, scalingAndModulation, oscillator, reserved),
      );
    }),
    buildRefaceBlock([0x0f, 0x0f, 0x00], []),
  ];
}

export function buildVolcaProgram(design: Dx7Design): Uint8Array {
  const neutralOffsets = [64, 64, 64, 64, 4];
  const operatorSwitches = [1, 1, 1, 1, 1, 1];
  const program = [...packDx7Voice(design), ...neutralOffsets, ...operatorSwitches, 0];
  return buildMessage('F0 42 30 00 01 2F 42', encodePayload(SEVEN_IN_EIGHT_CODEC, program));
}

/** The value of a bipolar amount that means zero. */
const CENTER = 127;

/** Parameter values by the offset of the first. All others are zero. */
const PROPHET_LAYER: readonly { offset: number; values: readonly number[] }[] = [
  // Two sawtooth oscillators, detuned by 5 cents each way; then sync, glide mode, slop, mix and noise.
  { offset: 0, values: [24, 45, 1, 0, 1, 24, 55, 1, 0, 1, 0, 0, 3, 64, 0] },
  // The four-pole filter and its envelope.
  { offset: 15, values: [58, 18, 40, 0, 1, CENTER + 32, 12, 0, 62, 88, 70, 76] },
  // The amplifier and its envelope.
  { offset: 27, values: [0, 48, 112, 112, 15, 0, 48, 70, 120, 72] },
  // The amounts of envelope 3, the four modulators and the five controllers.
  ...[58, 66, 69, 72, 75, 81, 83, 85, 87, 89].map((offset) => ({ offset, values: [CENTER] })),
  // Tempo, clock division and pitch bend range.
  { offset: 91, values: [120, 2, 2] },
];
const PROPHET_LAYER_OFFSETS = [0, 200];

/** Returns an edit-buffer dump of a sawtooth pad for the Prophet '08. */
export function buildProphetProgram(): Uint8Array {
  const program = new Uint8Array(384);
  for (const layerOffset of PROPHET_LAYER_OFFSETS) {
    for (const { offset, values } of PROPHET_LAYER) program.set(values, layerOffset + offset);
  }
  program.set(encodeText('Warm Tape Pad', 16), 184);
  return buildMessage('F0 01 23 03', encodePayload(SEVEN_IN_EIGHT_CODEC, program));
}

/** Manufacturer ID 7D is reserved for non-commercial use, so no product responds to it. */
export function buildUnknownMessage(): Uint8Array {
  return buildMessage('F0 7D 2A 01', encodeText('HOME-BUILT SYNTH'), [0x40, 0x12, 0x7f, 0x00, 0x33]);
}
