import type { Point } from './algorithmLayout';

/** A schematic envelope: x is compressed time and y is the level, both in 0..1. */
export type EnvelopeShape = Point[];

interface FourOperatorEnvelope {
  attackRate: number;
  decay1Rate: number;
  decay1Level: number;
  decay2Rate: number;
  releaseRate: number;
}

interface Segment {
  durationSeconds: number;
  endLevel: number;
}

// The durations only set the proportions of the drawing. Rate scaling and velocity are not applied.
const SUSTAIN_SECONDS = 0.5;
const TIME_SCALE_SECONDS = 0.04;
const FASTEST_DECAY_SECONDS = 0.006;
const ATTACK_SPEED_FACTOR = 8;
const DX7_MAX_VALUE = 99;
const DX7_RATE_STEPS_PER_DOUBLING = 6.25;
const FOUR_OPERATOR_MAX_RATE = 31;
const FOUR_OPERATOR_MAX_LEVEL = 15;
const FOUR_OPERATOR_RATE_STEPS_PER_DOUBLING = 2;

/** Time is logarithmic, because segments last from milliseconds to minutes. */
function createShape(startLevel: number, segments: Segment[]): EnvelopeShape {
  let totalWidth = 0;
  const endPoints = segments.map(({ durationSeconds, endLevel }) => {
    totalWidth += Math.log1p(durationSeconds / TIME_SCALE_SECONDS);
    return { x: totalWidth, y: endLevel };
  });
  return [{ x: 0, y: startLevel }, ...endPoints.map(({ x, y }) => ({ x: x / totalWidth, y }))];
}

function createRamp(startLevel: number, endLevel: number, fullDecaySeconds: number): Segment {
  const fullRangeSeconds = endLevel > startLevel ? fullDecaySeconds / ATTACK_SPEED_FACTOR : fullDecaySeconds;
  return { durationSeconds: Math.abs(endLevel - startLevel) * fullRangeSeconds, endLevel };
}

/** A DX7 envelope starts at level 4, holds level 3, and returns to level 4. Values above 99 are drawn as 99. */
export function computeDx7Envelope(rates: readonly number[], levels: readonly number[]): EnvelopeShape {
  const heights = levels.map((level) => Math.min(level, DX7_MAX_VALUE) / DX7_MAX_VALUE);
  const [attack, decay1, decay2, release] = rates.map((rate, index) => {
    const doublingCount = Math.max(0, DX7_MAX_VALUE - rate) / DX7_RATE_STEPS_PER_DOUBLING;
    return createRamp(heights[(index + 3) % 4], heights[index], FASTEST_DECAY_SECONDS * 2 ** doublingCount);
  });
  const sustain = { durationSeconds: SUSTAIN_SECONDS, endLevel: heights[2] };
  return createShape(heights[3], [attack, decay1, decay2, sustain, release]);
}

function computeFourOperatorDecaySeconds(rate: number): number {
  const doublingCount = Math.max(0, FOUR_OPERATOR_MAX_RATE - rate) / FOUR_OPERATOR_RATE_STEPS_PER_DOUBLING;
  return FASTEST_DECAY_SECONDS * 2 ** doublingCount;
}

/** A rate of 0 holds the level, so the stages after it are not reached until the key is released. */
export function computeFourOperatorEnvelope(envelope: FourOperatorEnvelope): EnvelopeShape {
  const { attackRate, decay1Rate, decay2Rate, releaseRate } = envelope;
  const peakLevel = attackRate > 0 ? 1 : 0;
  const targetLevel = Math.min(peakLevel, envelope.decay1Level / FOUR_OPERATOR_MAX_LEVEL);
  const decay1Level = decay1Rate > 0 ? targetLevel : peakLevel;
  const hasDecay2 = decay2Rate > 0 && decay1Level === targetLevel;
  const decay2Seconds = computeFourOperatorDecaySeconds(decay2Rate);
  // The key is released partway through the second decay, so that the release remains visible.
  const releaseLevel = hasDecay2
    ? decay1Level * Math.max(0, 1 - decay2Rate / FOUR_OPERATOR_MAX_RATE) ** 2
    : decay1Level;
  return createShape(0, [
    createRamp(0, peakLevel, computeFourOperatorDecaySeconds(attackRate)),
    createRamp(peakLevel, decay1Level, computeFourOperatorDecaySeconds(decay1Rate)),
    releaseLevel < decay1Level
      ? createRamp(decay1Level, releaseLevel, decay2Seconds)
      : { durationSeconds: SUSTAIN_SECONDS, endLevel: releaseLevel },
    createRamp(releaseLevel, 0, computeFourOperatorDecaySeconds(2 * releaseRate + 1)),
  ]);
}
