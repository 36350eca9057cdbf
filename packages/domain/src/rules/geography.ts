import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import type { MapBounds } from '../contract/reports';
import type { Zone, ZoneGeometry } from '../model/organization';
import type { Coordinates } from '../model/primitives';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

export type ZoneArea = Pick<Zone, 'polygon' | 'geometry'>;

export function getZoneGeometry({ polygon, geometry }: ZoneArea): ZoneGeometry {
  if (geometry) return geometry;
  // Turf takes [lng, lat] and a closed ring. Closing a closed ring again does not change it.
  const ring = [...polygon, ...polygon.slice(0, 1)].map(([lat, lng]): [number, number] => [
    lng,
    lat,
  ]);
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

/** A point on the boundary is inside. */
export function isPointInZone(point: Coordinates, zone: ZoneArea): boolean {
  return booleanPointInPolygon([point.lng, point.lat], getZoneGeometry(zone));
}

/** Returns each part of the zone as its outer ring followed by its holes. */
export function listZoneParts({ polygon, geometry }: ZoneArea): Coordinates[][][] {
  if (!geometry) return [[polygon.map(([lat, lng]) => ({ lat, lng }))]];
  return geometry.coordinates.map((part) =>
    part.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))),
  );
}

/** Returns the box around one or more points, widened by `marginM` on each side. */
export function computeBounds(points: Coordinates[], marginM: number): MapBounds {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const { lat, lng } of points) {
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
  }
  const latitudeMargin = marginM / METERS_PER_DEGREE_LATITUDE;
  const longitudeMargin = latitudeMargin / Math.cos((((south + north) / 2) * Math.PI) / 180);
  return {
    south: Math.max(-90, south - latitudeMargin),
    west: Math.max(-180, west - longitudeMargin),
    north: Math.min(90, north + latitudeMargin),
    east: Math.min(180, east + longitudeMargin),
  };
}

export function listPolygonPoints(zones: ZoneArea[]): Coordinates[] {
  return zones.flatMap(listZoneParts).flat(2);
}
