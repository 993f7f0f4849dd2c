import { DX7_PACKED_NAME, DX7_PARAMETERS, PACKED_VOICE_LENGTH } from '@/src/sysex/formats/yamaha/dx7Voice';
import { encodeName } from '@/src/sysex/patches/names';

/** Four rates, then four levels, each 0..99. */
export type Envelope = readonly [number, number, number, number, number, number, number, number];

export type Operator = readonly [
  frequencyRatio: number,
  outputLevel: number,
  envelope: Envelope,
  velocitySensitivity?: number,
  detune?: number,
];

export interface Dx7Design {
  name: string;
  /** 1..32. */
  algorithm: number;
  feedback: number;
  /** OP1 to OP6. */
  operators: readonly Operator[];
  transposeSemitones?: number;
  /** LFO pitch depth, 0..99. */
  vibratoDepth?: number;
}

const NO_LEVEL_SCALING = [39, 0, 0, 0, 0];
const RATE_SCALING = 2;
const FLAT_PITCH_ENVELOPE: Envelope = [99, 99, 99, 99, 50, 50, 50, 50];
const SINE_LFO = 4;

/** The ratio is coarse * (1 + fine / 100), where coarse 0 stands for 0.5. */
function encodeRatio(frequencyRatio: number): [coarse: number, fine: number] {
  const coarse = Math.floor(frequencyRatio);
  return [coarse, Math.round((frequencyRatio / (coarse || 0.5) - 1) * 100)];
}

function encodeOperator([
  frequencyRatio,
  outputLevel,
  envelope,
  velocitySensitivity = 0,
  detune = 0,
]: Operator): number[] {
  const sensitivities = [RATE_SCALING, 0, velocitySensitivity];
  const oscillator = [outputLevel, 0, ...encodeRatio(frequencyRatio), 7 + detune];
  return [...envelope, ...NO_LEVEL_SCALING, ...sensitivities, ...oscillator];
}

/** Returns the 155 parameter bytes of a single voice. */
export function encodeDx7Voice(design: Dx7Design): Uint8Array {
  const { name, algorithm, feedback, operators, transposeSemitones = 0, vibratoDepth = 0 } = design;
  const routing = [algorithm - 1, feedback, 1];
  const lfo = [33, 40, vibratoDepth, 0, 0, SINE_LFO, 2];
  return Uint8Array.from([
    ...[...operators].reverse().flatMap(encodeOperator),
    ...FLAT_PITCH_ENVELOPE,
    ...routing,
    ...lfo,
    24 + transposeSemitones,
    ...encodeName(DX7_PACKED_NAME, name),
  ]);
}

/** Returns the 128 bytes of a bank slot. */
export function packDx7Voice(design: Dx7Design): Uint8Array {
  return DX7_PARAMETERS.pack(encodeDx7Voice(design), PACKED_VOICE_LENGTH);
}
