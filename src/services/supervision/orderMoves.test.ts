import fc from 'fast-check';
import { expect, it } from 'vitest';
import { filterStopsByRange, getStopRange, sortRouteStops, splitStops } from './orderMoves';

const createStops = (numbers) => numbers.map((routeSequence) => ({ routeSequence }));
const listIndexes = (length) => Array.from({ length }, (_, index) => index);

it('splits stops into contiguous, non-empty parts whose sizes differ by at most 1', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 900 }),
    fc.integer({ min: 1, max: 12 }),
    (stopCount, courierCount) => {
      const stops = createStops(listIndexes(stopCount));
      const moves = splitStops(stops, listIndexes(courierCount));
      const sizes = moves.map((move) => move.stops.length);
      expect(moves.flatMap((move) => move.stops)).toEqual(stops);
      expect(moves.map(({ courier }) => courier)).toEqual(
        listIndexes(Math.min(stopCount, courierCount)),
      );
      expect(Math.min(...sizes)).toBeGreaterThanOrEqual(Math.max(1, Math.max(...sizes) - 1));
    },
  );
  fc.assert(property, { seed: 22, examples: [[2, 5]] });
});

it('sorts unnumbered stops last, and leaves them out of a range', () => {
  const stops = sortRouteStops(createStops([9, null, 0, 4, null, 12]));
  expect(stops).toEqual(createStops([0, 4, 9, 12, null, null]));
  expect(getStopRange(stops)).toEqual({ first: 0, last: 12 });
  expect(filterStopsByRange(stops, { first: 0, last: 9 })).toEqual(createStops([0, 4, 9]));
  expect(getStopRange(createStops([null]))).toBeNull();
});
