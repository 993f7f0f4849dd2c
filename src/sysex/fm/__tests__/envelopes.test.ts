import * as fc from 'fast-check';
import { computeDx7Envelope, computeFourOperatorEnvelope } from '../envelopes';

const listLevels = (points) => points.map(({ y }) => y);
const INIT_ENVELOPE = { attackRate: 31, decay1Rate: 31, decay1Level: 15, decay2Rate: 0, releaseRate: 15 };

describe('computeDx7Envelope', () => {
  it('starts at level 4, holds level 3 until the release, and returns to level 4', () => {
    const shape = computeDx7Envelope([50, 50, 50, 50], [99, 66, 33, 11]);
    expect(listLevels(shape)).toEqual([11, 99, 66, 33, 33, 11].map((level) => level / 99));
    expect(shape[4].x).toBeGreaterThan(shape[3].x);
  });

  it('draws a slower attack wider', () => {
    const getAttackWidth = (rate) => computeDx7Envelope([rate, 50, 50, 50], [99, 80, 70, 0])[1].x;
    expect(getAttackWidth(99)).toBeLessThan(0.01);
    expect(getAttackWidth(25)).toBeGreaterThan(0.25);
  });
});

describe('computeFourOperatorEnvelope', () => {
  it('holds the initial voice at full level', () => {
    expect(listLevels(computeFourOperatorEnvelope(INIT_ENVELOPE))).toEqual([0, 1, 1, 1, 0]);
  });

  it('keeps falling after the decay 1 level when decay 2 has a rate', () => {
    const levels = listLevels(
      computeFourOperatorEnvelope({ ...INIT_ENVELOPE, decay1Level: 12, decay2Rate: 8 }),
    );
    expect(levels[2]).toBe(12 / 15);
    expect(levels[3]).toBeLessThan(levels[2]);
  });

  it('never reaches decay 2 when the decay 1 rate is 0', () => {
    const envelope = { ...INIT_ENVELOPE, decay1Rate: 0, decay1Level: 5, decay2Rate: 20 };
    expect(listLevels(computeFourOperatorEnvelope(envelope))).toEqual([0, 1, 1, 1, 0]);
  });
});

it('keeps both shapes in the unit square for any stored bytes', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255), { minLength: 8, maxLength: 8 }), (values) => {
      const [attackRate, decay1Rate, decay1Level, decay2Rate, releaseRate] = values;
      return [
        computeDx7Envelope(values.slice(0, 4), values.slice(4)),
        computeFourOperatorEnvelope({ attackRate, decay1Rate, decay1Level, decay2Rate, releaseRate }),
      ].every((points) =>
        points.every(({ x, y }, index) => x >= (points[index - 1]?.x ?? 0) && x <= 1 && y >= 0 && y <= 1),
      );
    }),
    { seed: 6, numRuns: 500 },
  );
});
