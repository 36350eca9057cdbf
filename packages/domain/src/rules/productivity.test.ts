import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeProductivity } from './productivity';

describe('productivity', () => {
  it('gives 83 % and 50 % for 10 delivered, 2 rejected and a goal of 20', () => {
    expect(computeProductivity({ delivered: 10, rejected: 2, rescheduled: 0 }, 20)).toEqual({
      efficiencyPercent: 83,
      goalPercent: 50,
    });
  });

  it('has no percentage without outcomes or a goal', () => {
    expect(computeProductivity({ delivered: 0, rejected: 0, rescheduled: 0 }, 0)).toEqual({
      efficiencyPercent: null,
      goalPercent: null,
    });
  });

  it('shows a goal of 100 % exactly when it is reached', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 3, max: 800 }),
        fc.integer({ min: -3, max: 300 }),
        (dailyGoal, surplus) => {
          const { goalPercent } = computeProductivity(
            { delivered: dailyGoal + surplus, rejected: 0, rescheduled: 0 },
            dailyGoal,
          );
          expect(Math.sign(100 - goalPercent)).toBe(surplus >= 0 ? 0 : 1);
        },
      ),
      { seed: 3, examples: [[600, -1]] },
    );
  });
});
