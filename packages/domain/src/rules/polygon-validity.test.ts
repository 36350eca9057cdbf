import { describe, expect, it } from 'vitest';
import type { Polygon } from '../model/organization';
import { findPolygonDefect } from './polygon-validity';

/** Parses pairs of digits as thousandths of a degree from a point in Lima. */
function parsePolygon(points: string): Polygon {
  return points
    .split(' ')
    .map(([lat, lng]) => [-12.1 + Number(lat) / 1000, -77.1 + Number(lng) / 1000]);
}

describe('findPolygonDefect', () => {
  it.each([
    ['an open ring', '00 04 44 40'],
    ['a closed ring', '00 04 44 40 00'],
    ['a concave ring', '00 08 88 44 80'],
    ['repeated and collinear points', '00 00 11 22 33 30'],
  ])('accepts %s', (_name, points) => {
    expect(findPolygonDefect(parsePolygon(points))).toBeNull();
  });

  it.each([
    ['00 44 04 40', 'crosses another edge'],
    ['00 08 88 80 49', 'crosses another edge'],
    ['00 11 33', 'enclose an area'],
    ['00 12 00', 'enclose an area'],
  ])('refuses %s', (points, expectedCause) => {
    expect(findPolygonDefect(parsePolygon(points))).toContain(expectedCause);
  });
});
