import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeReviewReasons, evaluateDeliveryLocation } from './delivery-review';
import {
  computeBounds,
  computeDistanceM,
  isPointInZone,
  METERS_PER_DEGREE_LATITUDE,
} from './geography';

// An L shape: the north-east quarter of the square is missing.
const POLYGON = [
  [-13, -78],
  [-13, -76],
  [-12, -76],
  [-12, -77],
  [-11, -77],
  [-11, -78],
];
const CUSTOMER = { lat: -12.5, lng: -77.5 };
const moveNorth = (distanceM) => ({
  ...CUSTOMER,
  lat: CUSTOMER.lat + distanceM / METERS_PER_DEGREE_LATITUDE,
});

describe('delivery location', () => {
  it('tests a concave polygon alike when open, closed or reversed, with its boundary inside', () => {
    const offsets = fc.integer({ min: -6, max: 6 }).map((quarterCount) => quarterCount / 4);
    fc.assert(
      fc.property(offsets, offsets, (north, east) => {
        const expected = Math.abs(north) <= 1 && Math.abs(east) <= 1 && (north <= 0 || east <= 0);
        for (const polygon of [POLYGON, [...POLYGON, POLYGON[0]], POLYGON.toReversed()]) {
          expect(isPointInZone({ lat: north - 12, lng: east - 77 }, { polygon })).toBe(expected);
        }
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  it('counts exactly 150 m as inside', () => {
    expect(evaluateDeliveryLocation(moveNorth(150), { polygon: POLYGON }, CUSTOMER)).toMatchObject({
      distanceM: 150,
      outOfZone: false,
    });
    expect(
      evaluateDeliveryLocation(moveNorth(150.1), { polygon: POLYGON }, CUSTOMER).outOfZone,
    ).toBe(true);
  });

  it('checks only the polygon for a customer without coordinates', () => {
    const customer = { lat: null, lng: null };

    expect(evaluateDeliveryLocation(CUSTOMER, { polygon: POLYGON }, customer)).toMatchObject({
      distanceM: null,
      outOfZone: false,
    });
    expect(
      evaluateDeliveryLocation({ lat: -11.5, lng: -76.5 }, { polygon: POLYGON }, customer)
        .outOfZone,
    ).toBe(true);
  });

  it('accepts a fix taken at 15 s and reviews a later one', () => {
    const computeReasons = (locationCapturedAt) =>
      computeReviewReasons(
        { capturedAt: '2027-01-07T15:00:00Z', locationCapturedAt, accuracyM: 8, photoPaths: [] },
        { highValue: false, requiredProof: [] },
        evaluateDeliveryLocation(CUSTOMER, { polygon: POLYGON }, CUSTOMER),
      );

    expect(computeReasons('2027-01-07T15:00:15Z')).toEqual([]);
    expect(computeReasons('2027-01-07T15:00:15.001Z')).toEqual(['late_location_fix']);
  });

  it('widens bounds by the same distance in both directions', () => {
    const { north, east } = computeBounds([CUSTOMER], 200);

    expect(computeDistanceM(CUSTOMER, { ...CUSTOMER, lat: north })).toBeCloseTo(200, 1);
    expect(computeDistanceM(CUSTOMER, { ...CUSTOMER, lng: east })).toBeCloseTo(200, 1);
  });
});
