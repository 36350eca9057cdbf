import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { Coordinates } from '../model/primitives';
import {
  computeBounds,
  computeDistanceM,
  listZoneParts,
  METERS_PER_DEGREE_LATITUDE,
  type ZoneArea,
} from './geography';

export const MAX_ZONE_DISTANCE_M = 20_000;
export const COORDINATE_DEFECTS = [
  'zero_coordinates',
  'lat_lng_exchanged',
  'sign_inverted',
  'far_from_zone',
] as const;
export type CoordinateDefect = (typeof COORDINATE_DEFECTS)[number];

/** Exceeds the error of a planar distance over `MAX_ZONE_DISTANCE_M`. */
const PLANAR_TOLERANCE = 0.002;
const MIN_EDGE_LENGTH_M = 100;

/** Returns a closed ring that is within `MIN_EDGE_LENGTH_M` of `ring`, with fewer vertices. */
function simplifyRing(ring: Coordinates[]): Coordinates[] {
  const vertices = ring.slice(0, 3);
  for (const vertex of ring.slice(3)) {
    if (!hasVertexWithin(vertices.slice(-1), vertex, MIN_EDGE_LENGTH_M)) vertices.push(vertex);
  }
  return [...vertices, ...ring.slice(0, 1)];
}

function hasVertexWithin(vertices: Coordinates[], point: Coordinates, distanceM: number): boolean {
  const longitudeScale = Math.cos((point.lat * Math.PI) / 180);
  const squaredDegrees = (distanceM / METERS_PER_DEGREE_LATITUDE) ** 2;
  return vertices.some(
    ({ lat, lng }) =>
      (lat - point.lat) ** 2 + ((lng - point.lng) * longitudeScale) ** 2 <= squaredDegrees,
  );
}

function computeLongestEdgeM(rings: Coordinates[][]): number {
  const lengthsM = rings.flatMap((ring) =>
    ring.map((vertex, index) => computeDistanceM(vertex, ring.at(index - 1) ?? vertex)),
  );
  return lengthsM.reduce((longestM, lengthM) => Math.max(longestM, lengthM));
}

/** Returns a function that gives the likely defect of coordinates that do not fit `zone`, or null. */
export function createCoordinateCheck(
  zone: ZoneArea,
): (point: Coordinates) => CoordinateDefect | null {
  const parts = listZoneParts(zone).map((part) => part.map(simplifyRing));
  const coordinates = parts.map((part) =>
    part.map((ring) => ring.map(({ lat, lng }) => [lng, lat])),
  );
  const geometry = { type: 'MultiPolygon' as const, coordinates };
  const rings = parts.flat();
  const vertices = rings.flat();
  const { south, west, north, east } = computeBounds(vertices, 2 * MAX_ZONE_DISTANCE_M);
  // A point that is near an edge is at most this far from one of that edge's ends.
  const maxVertexDistanceM = Math.hypot(MAX_ZONE_DISTANCE_M, computeLongestEdgeM(rings) / 2);

  // The exact distance takes milliseconds on a real district, so cheaper tests come first.
  function isNearZone(point: Coordinates): boolean {
    if (point.lat < south || point.lat > north || point.lng < west || point.lng > east)
      return false;
    if (hasVertexWithin(vertices, point, MAX_ZONE_DISTANCE_M * (1 - PLANAR_TOLERANCE))) return true;
    if (!hasVertexWithin(vertices, point, maxVertexDistanceM * (1 + PLANAR_TOLERANCE))) {
      return booleanPointInPolygon([point.lng, point.lat], geometry);
    }
    const distanceM = pointToPolygonDistance([point.lng, point.lat], geometry, { units: 'meters' });
    return distanceM <= MAX_ZONE_DISTANCE_M;
  }

  return ({ lat, lng }) => {
    if (lat === 0 && lng === 0) return 'zero_coordinates';
    if (isNearZone({ lat, lng })) return null;
    if (isNearZone({ lat: lng, lng: lat })) return 'lat_lng_exchanged';
    const reflections = [
      { lat: -lat, lng },
      { lat, lng: -lng },
      { lat: -lat, lng: -lng },
    ];
    return reflections.some(isNearZone) ? 'sign_inverted' : 'far_from_zone';
  };
}
