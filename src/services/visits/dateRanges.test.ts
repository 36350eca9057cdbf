import { addCalendarDays } from '@constancia/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeDateRanges, subtractDateRanges } from './dateRanges';

const DATES = Array.from({ length: 20 }, (_, index) => addCalendarDays('2026-12-22', index));
const rangeArbitrary = fc
  .tuple(fc.constantFrom(...DATES), fc.constantFrom(...DATES))
  .map((dates) => dates.toSorted())
  .map(([from, to]) => ({ from, to }));
const listDates = (ranges) =>
  ranges.flatMap(({ from, to }) => DATES.filter((date) => from <= date && date <= to));

it('subtracts exactly the excluded dates', () => {
  fc.assert(
    fc.property(
      rangeArbitrary,
      fc.array(rangeArbitrary, { maxLength: 3 }),
      (range, excludedRanges) => {
        const excludedDates = listDates(excludedRanges);
        expect(listDates(subtractDateRanges(range, excludedRanges))).toEqual(
          listDates([range]).filter((date) => !excludedDates.includes(date)),
        );
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

it('joins ranges that touch, and keeps a gap of one day', () => {
  const ranges = [
    { from: '2027-01-04', to: '2027-01-05' },
    { from: '2027-01-01', to: '2027-01-02' },
    { from: '2026-12-30', to: '2026-12-31' },
  ];
  expect(mergeDateRanges(ranges)).toEqual([{ from: '2026-12-30', to: '2027-01-02' }, ranges[0]]);
});
