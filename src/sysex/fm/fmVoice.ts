import type { Inspection } from '@/src/sysex/inspection/inspection';
import { getVoiceParameters } from '@/src/sysex/patches/voiceParameters';
import { DX7_ALGORITHMS, FOUR_OPERATOR_ALGORITHMS, type FmAlgorithm } from './algorithms';
import { computeDx7Envelope, computeFourOperatorEnvelope, type EnvelopeShape } from './envelopes';
import { formatDx7Frequency, formatFourOperatorFrequency } from './frequencies';
import { formatNoteName } from './noteNames';

export interface FmOperator {
  number: number;
  isCarrier: boolean;
  frequency: string;
  outputLevel: number;
  envelope: EnvelopeShape;
  /** The envelope's stored values, in words. */
  envelopeText: string;
}

/** What the Patch screen shows of a DX7 or 4-operator voice. */
export interface FmVoice {
  algorithmNumber: number;
  /** Null when the stored number is out of range. */
  algorithm: FmAlgorithm | null;
  feedback: number;
  transposeNote: string;
  lfoWave: string;
  /** OP1 first. */
  operators: FmOperator[];
}

/** The panel shows transpose as the note that middle C plays. A stored 24 is C3. */
const LOWEST_TRANSPOSE_NOTE = 36;
const DX7_LFO_WAVES = ['TRI', 'SAW DN', 'SAW UP', 'SQR', 'SIN', 'S/H'];
const FOUR_OPERATOR_LFO_WAVES = ['SAW UP', 'SQR', 'TRI', 'S/H'];
// The position in the data of OP1, OP2 and so on.
const DX7_OPERATOR_POSITIONS = [5, 4, 3, 2, 1, 0];
const FOUR_OPERATOR_POSITIONS = [3, 1, 2, 0];

function readDx7Voice(vced: Uint8Array): FmVoice {
  const [algorithmIndex, feedback, , , , , , , lfoWave, , transpose] = vced.subarray(134);
  const algorithm = DX7_ALGORITHMS[algorithmIndex] ?? null;
  const operators = DX7_OPERATOR_POSITIONS.map((position, index) => {
    const values = Array.from(vced.subarray(21 * position, 21 * (position + 1)));
    const [rates, levels] = [values.slice(0, 4), values.slice(4, 8)];
    const [outputLevel, mode, coarse, fine] = values.slice(16);
    return {
      number: index + 1,
      isCarrier: algorithm?.carriers.includes(index + 1) ?? false,
      frequency: formatDx7Frequency({ isFixed: mode !== 0, coarse, fine }),
      outputLevel,
      envelope: computeDx7Envelope(rates, levels),
      envelopeText: `rates ${rates.join(', ')}; levels ${levels.join(', ')}`,
    };
  });
  return {
    algorithmNumber: algorithmIndex + 1,
    algorithm,
    feedback,
    transposeNote: formatNoteName(LOWEST_TRANSPOSE_NOTE + transpose),
    lfoWave: DX7_LFO_WAVES[lfoWave] ?? '?',
    operators,
  };
}

function readFourOperatorVoice(vced: Uint8Array, aced: Uint8Array): FmVoice {
  const [algorithmIndex, feedback, , , , , , lfoWave, , , transpose] = vced.subarray(52);
  const algorithm = FOUR_OPERATOR_ALGORITHMS[algorithmIndex] ?? null;
  const operators = FOUR_OPERATOR_POSITIONS.map((position, index) => {
    const [attackRate, decay1Rate, decay2Rate, releaseRate, decay1Level] = vced.subarray(13 * position);
    const [outputLevel, coarse] = vced.subarray(13 * position + 10);
    const [mode, fixedRange, fine] = aced.subarray(5 * position);
    return {
      number: index + 1,
      isCarrier: algorithm?.carriers.includes(index + 1) ?? false,
      frequency: formatFourOperatorFrequency({ isFixed: mode !== 0, coarse, fine, fixedRange }),
      outputLevel,
      envelope: computeFourOperatorEnvelope({ attackRate, decay1Rate, decay1Level, decay2Rate, releaseRate }),
      envelopeText: `attack ${attackRate}, decay ${decay1Rate} to level ${decay1Level}, second decay ${decay2Rate}, release ${releaseRate}`,
    };
  });
  return {
    algorithmNumber: algorithmIndex + 1,
    algorithm,
    feedback,
    transposeNote: formatNoteName(LOWEST_TRANSPOSE_NOTE + transpose),
    lfoWave: FOUR_OPERATOR_LFO_WAVES[lfoWave] ?? '?',
    operators,
  };
}

/** Returns null unless the patch is an intact DX7 or 4-operator voice. */
export function readFmVoice(inspection: Inspection, patchIndex: number): FmVoice | null {
  const parameters = getVoiceParameters(inspection, patchIndex);
  if (!parameters) return null;
  return parameters.family === 'dx7'
    ? readDx7Voice(parameters.vced)
    : readFourOperatorVoice(parameters.vced, parameters.aced);
}

/** Returns the text alternative of an operator's envelope drawing. */
export function describeOperator({
  number,
  isCarrier,
  frequency,
  outputLevel,
  envelopeText,
}: FmOperator): string {
  return `Operator ${number}${isCarrier ? ', carrier' : ''}: frequency ${frequency}, output level ${outputLevel}. Envelope ${envelopeText}.`;
}
