import { computeDistanceM } from '@constancia/domain';
import { describe, expect, it } from 'vitest';
import {
  computeScaleBarLengthM,
  createProjection,
  fitCamera,
  panCamera,
  zoomCamera,
} from './mapProjection';

const bounds = { south: -12.1, west: -77.06, north: -12.07, east: -77.02 };
const size = { width: 358, height: 500 };
const camera = fitCamera(bounds, size);
const point = { lat: -12.08, lng: -77.03 };

describe('map projection', () => {
  it('fits the whole region, with north at the top', () => {
    const { projectPoint } = createProjection(camera, size);
    const northWest = projectPoint({ lat: bounds.north, lng: bounds.west });
    const southEast = projectPoint({ lat: bounds.south, lng: bounds.east });
    expect(northWest.x).toBeCloseTo(0);
    expect(southEast.x).toBeCloseTo(size.width);
    expect(northWest.y).toBeGreaterThan(0);
    expect(southEast.y).toBeGreaterThan(northWest.y);
    expect(southEast.y).toBeLessThan(size.height);
  });

  it('draws a distance at the stated scale', () => {
    const { x, y } = createProjection(camera, size).projectPoint(point);
    const pixelDistance = Math.hypot(x - size.width / 2, y - size.height / 2);
    expect(pixelDistance * camera.metersPerPixel).toBeCloseTo(
      computeDistanceM(camera.center, point),
      0,
    );
  });

  it('moves the content by the pan offset', () => {
    const before = createProjection(camera, size).projectPoint(point);
    const after = createProjection(panCamera(camera, { x: 40, y: -25 }), size).projectPoint(point);
    expect(after.x - before.x).toBeCloseTo(40, 1);
    expect(after.y - before.y).toBeCloseTo(-25, 1);
  });

  it.each([2, 0.5, 1e6])('keeps the focal point in position with factor=%d', (factor) => {
    const before = createProjection(camera, size).projectPoint(point);
    const focalOffset = { x: before.x - size.width / 2, y: before.y - size.height / 2 };
    const after = createProjection(zoomCamera(camera, factor, focalOffset), size).projectPoint(
      point,
    );
    expect(after.x).toBeCloseTo(before.x, 0);
    expect(after.y).toBeCloseTo(before.y, 0);
  });

  it('has a finite scale for a region of one point', () => {
    const pointBounds = { south: point.lat, north: point.lat, west: point.lng, east: point.lng };
    const projection = createProjection(fitCamera(pointBounds, size), size);
    expect(projection.projectPoint(point)).toEqual({ x: 179, y: 250 });
  });

  it.each([
    [0.25, 20],
    [1, 50],
    [2, 100],
    [30, 2000],
  ])('uses a round scale bar at metersPerPixel=%d', (metersPerPixel, expectedLengthM) => {
    expect(computeScaleBarLengthM(metersPerPixel, 80)).toBe(expectedLengthM);
  });
});
