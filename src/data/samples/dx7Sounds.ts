import type { Dx7Design, Envelope } from './dx7Design';

const LONG_DECAY: Envelope = [97, 30, 22, 62, 99, 80, 0, 0];
const SHORT_DECAY: Envelope = [99, 52, 38, 64, 99, 68, 0, 0];
const STRIKE: Envelope = [99, 70, 55, 70, 99, 45, 0, 0];
const RING: Envelope = [99, 28, 22, 30, 99, 70, 0, 0];
const PLUCK_SUSTAIN: Envelope = [99, 56, 30, 72, 99, 84, 72, 0];
const GATE: Envelope = [94, 80, 60, 82, 99, 97, 97, 0];
const SOFT_ATTACK: Envelope = [70, 45, 35, 66, 99, 96, 94, 0];
const BRIGHT_ATTACK: Envelope = [58, 42, 30, 60, 99, 91, 88, 0];
const SWELL: Envelope = [44, 28, 22, 42, 99, 96, 94, 0];
const SLOW_SWELL: Envelope = [36, 22, 18, 36, 99, 92, 88, 0];

function designPiano(name: string, tineRatio: number, bodyLevel: number): Dx7Design {
  return {
    name,
    algorithm: 5,
    feedback: 4,
    operators: [
      [1, 97, LONG_DECAY, 2],
      [tineRatio, 62, SHORT_DECAY, 6],
      [1, 95, LONG_DECAY, 2, 2],
      [1, bodyLevel, LONG_DECAY, 5, 2],
      [1, 90, LONG_DECAY, 2, -3],
      [3, bodyLevel - 16, SHORT_DECAY, 4, -3],
    ],
  };
}

function designPad(name: string, modulatorRatio: number, modulatorLevel: number): Dx7Design {
  return {
    name,
    algorithm: 2,
    feedback: 6,
    vibratoDepth: 8,
    operators: [
      [1, 97, SWELL, 1, -3],
      [1, modulatorLevel, SWELL, 1, -3],
      [1, 95, SWELL, 1, 3],
      [modulatorRatio, modulatorLevel - 4, SLOW_SWELL, 1, 3],
      [2, 52, SLOW_SWELL],
      [5, 44, SLOW_SWELL],
    ],
  };
}

function designBass(name: string, attackRatio: number, modulatorLevel: number): Dx7Design {
  return {
    name,
    algorithm: 16,
    feedback: 5,
    transposeSemitones: -12,
    operators: [
      [1, 99, PLUCK_SUSTAIN, 1],
      [1, modulatorLevel, PLUCK_SUSTAIN, 3],
      [attackRatio, modulatorLevel - 8, STRIKE, 5],
      [1, 60, STRIKE],
      [2, modulatorLevel - 18, SHORT_DECAY, 3],
      [1, 58, SHORT_DECAY],
    ],
  };
}

function designBrass(name: string, modulatorLevel: number, transposeSemitones: number): Dx7Design {
  return {
    name,
    algorithm: 22,
    feedback: 6,
    transposeSemitones,
    vibratoDepth: 6,
    operators: [
      [1, 94, SOFT_ATTACK, 1, 4],
      [1, modulatorLevel - 3, BRIGHT_ATTACK, 2, 4],
      [1, 96, SOFT_ATTACK, 1, -2],
      [1, 96, SOFT_ATTACK, 1],
      [2, 82, SOFT_ATTACK, 1, 2],
      [1, modulatorLevel, BRIGHT_ATTACK, 3],
    ],
  };
}

/** Three carriers at `partialRatios`, each with a modulator at `modulatorRatio` times its frequency. */
function designPercussion(
  name: string,
  envelope: Envelope,
  partialRatios: readonly number[],
  modulatorRatio: number,
): Dx7Design {
  return {
    name,
    algorithm: 5,
    feedback: 0,
    operators: partialRatios.flatMap((ratio, index) => [
      [ratio, 98 - 9 * index, envelope, 2],
      [ratio * modulatorRatio, 74 - 8 * index, envelope === RING ? RING : STRIKE, 4],
    ]),
  };
}

const DRAWBAR_RATIOS = [0.5, 1, 1.5, 2, 3, 4];

function designOrgan(name: string, drawbarLevels: readonly number[]): Dx7Design {
  return {
    name,
    algorithm: 32,
    feedback: 0,
    vibratoDepth: 4,
    operators: DRAWBAR_RATIOS.map((ratio, index) => [ratio, drawbarLevels[index], GATE, 0, (index % 3) - 1]),
  };
}

function designPluck(name: string, modulatorRatio: number, modulatorLevel: number): Dx7Design {
  return {
    name,
    algorithm: 3,
    feedback: 5,
    operators: [
      [1, 99, LONG_DECAY, 2],
      [modulatorRatio, modulatorLevel, SHORT_DECAY, 3],
      [7, 58, STRIKE, 4],
      [2, 86, SHORT_DECAY, 2, 2],
      [1, modulatorLevel, LONG_DECAY, 3, 2],
      [4, 62, STRIKE, 4],
    ],
  };
}

function designLead(name: string, modulatorRatio: number, modulatorLevel: number): Dx7Design {
  return {
    name,
    algorithm: 18,
    feedback: 7,
    vibratoDepth: 14,
    operators: [
      [1, 99, SOFT_ATTACK, 1],
      [modulatorRatio, modulatorLevel - 20, BRIGHT_ATTACK, 2],
      [modulatorRatio, modulatorLevel, GATE, 1],
      [3, 48, STRIKE, 3],
      [7.7, 80, STRIKE],
      [13.9, 84, STRIKE],
    ],
  };
}

export const GLASS_PIANO = designPiano('GLASS EP', 12, 76);
export const TEMPLE_BELL = designPercussion('TEMPLE', RING, [1, 2.02, 2.76], 1.41);
export const POCKET_BASS = designBass('POCKETBASS', 6, 83);

export const DX7_BANK_DESIGNS: readonly Dx7Design[] = [
  designPad('WARM PAD', 1, 72),
  designPad('SLOW STRS', 1, 80),
  designPad('HOLLOW PAD', 2, 70),
  designPad('ICE FIELD', 7, 66),
  GLASS_PIANO,
  designPiano('FELT EP', 5, 68),
  designPiano('TINE 84', 15, 82),
  designPiano('REED EP', 7, 86),
  designBass('PICK BASS', 9, 80),
  designBass('RUBBER', 3, 86),
  designBass('ROUND BASS', 2, 70),
  designBass('WIRE BASS', 13, 84),
  designBrass('SOFT BRASS', 76, 0),
  designBrass('FANFARE', 84, 0),
  designBrass('LOW HORNS', 72, -12),
  designBrass('CORNET', 79, 12),
  designPercussion('BELL TREE', RING, [2, 3, 5], 3.5),
  TEMPLE_BELL,
  designPercussion('WOOD BARS', SHORT_DECAY, [1, 4, 9], 3),
  designPercussion('STEEL PAN', SHORT_DECAY, [1, 2, 3.03], 1.5),
  designOrgan('DRAWBARS', [96, 96, 94, 70, 0, 0]),
  designOrgan('FULL ORGAN', [94, 94, 92, 92, 88, 88]),
  designOrgan('CHAPEL', [82, 98, 0, 88, 0, 76]),
  designOrgan('WHISTLER', [96, 84, 0, 0, 0, 92]),
  designPluck('CLAV BITE', 5, 86),
  designPluck('NYLON', 1, 72),
  designPluck('SILK HARP', 2, 66),
  designPluck('ZITHER', 3, 80),
  designLead('AIR FLUTE', 1, 62),
  designLead('SAW LEAD', 1, 80),
  designLead('SQUARE 77', 2, 76),
  designLead('DARK REED', 2, 66),
];
