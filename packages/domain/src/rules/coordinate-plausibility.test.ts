import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCoordinateCheck, MAX_ZONE_DISTANCE_M } from './coordinate-plausibility';
import { getZoneGeometry } from './geography';

it('accepts exactly the points that Turf finds within 20 km of the zone', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const property = fc.property(
    fc.noBias(
      fc.record({
        vertexCount: fc.integer({ min: 3, max: 40 }),
        radius: degrees(0.01, 0.6),
        offset: degrees(-0.4, 0.3),
        bearing: degrees(0, 6),
      }),
    ),
    ({ vertexCount, radius, offset, bearing }) => {
      const getPoint = (distance: number, angle: number): [number, number] => [
        -12 + distance * Math.sin(angle),
        -77 + distance * Math.cos(angle),
      ];
      const polygon = Array.from({ length: vertexCount }, (_, index) =>
        getPoint(radius, (2 * Math.PI * index) / vertexCount),
      );
      const [lat, lng] = getPoint(radius + offset, bearing);
      const distanceM = pointToPolygonDistance([lng, lat], getZoneGeometry({ polygon }), {
        units: 'meters',
      });

      expect(createCoordinateCheck({ polygon })({ lat, lng })).toBe(
        distanceM > MAX_ZONE_DISTANCE_M ? 'far_from_zone' : null,
      );
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
