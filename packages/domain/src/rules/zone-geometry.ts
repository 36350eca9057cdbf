import { z } from 'zod';
import { MAX_GEOMETRY_POINTS, type Polygon, type ZoneGeometry } from '../model/organization';
import { latitudeSchema, longitudeSchema } from '../model/primitives';
import { computeBounds, listPolygonPoints } from './geography';
import { findPolygonDefect } from './polygon-validity';

type Ring = ZoneGeometry['coordinates'][number][number];

class GeometryError extends Error {
  /** The indexes of the invalid element within `coordinates`. */
  readonly path: number[];

  constructor(message: string, path: number[]) {
    super(message);
    this.path = path;
  }
}

const positionSchema = z.tuple([longitudeSchema, latitudeSchema, z.number().nullish()]);

function parseList(value: unknown, path: number[], elementName: string): unknown[] {
  if (Array.isArray(value) && value.length > 0) return value;
  throw new GeometryError(`Expected a list of ${elementName}`, path);
}

function isClosed(positions: unknown[]): boolean {
  return JSON.stringify(positions[0]) === JSON.stringify(positions.at(-1));
}

/** Returns a closed ring without altitudes. */
function parseRing(positions: unknown[], path: number[]): Ring {
  const ring = positions.map((position, index): Ring[number] => {
    const { data } = positionSchema.safeParse(position);
    if (data) return [data[0], data[1]];
    throw new GeometryError('Expected [lng, lat] in degrees, with an optional altitude', [
      ...path,
      index,
    ]);
  });
  const defect = findPolygonDefect(ring);
  if (defect) throw new GeometryError(defect, path);
  return isClosed(ring) ? ring : [...ring, ...ring.slice(0, 1)];
}

/** Stops at the first error, where a nested schema would build an issue for every point. */
function parseParts(type: 'Polygon' | 'MultiPolygon', coordinates: unknown[]): Ring[][] {
  let pointCount = 0;
  const parsePart = (part: unknown, partPath: number[]): Ring[] =>
    parseList(part, partPath, 'rings').map((ring, index) => {
      const positions = parseList(ring, [...partPath, index], 'points');
      pointCount += positions.length - Number(isClosed(positions));
      if (pointCount <= MAX_GEOMETRY_POINTS) return parseRing(positions, [...partPath, index]);
      throw new GeometryError(`Expected at most ${MAX_GEOMETRY_POINTS} points`, []);
    });
  if (type === 'Polygon') return [parsePart(coordinates, [])];
  return parseList(coordinates, [], 'polygons').map((part, index) => parsePart(part, [index]));
}

/** Accepts a GeoJSON Polygon or MultiPolygon, and yields a MultiPolygon. */
export const geoJsonAreaSchema = z
  .object({ type: z.enum(['Polygon', 'MultiPolygon']), coordinates: z.array(z.unknown()) })
  .transform(({ type, coordinates }, context): ZoneGeometry => {
    try {
      return { type: 'MultiPolygon', coordinates: parseParts(type, coordinates) };
    } catch (error) {
      if (!(error instanceof GeometryError)) throw error;
      context.addIssue({
        code: 'custom',
        message: error.message,
        path: ['coordinates', ...error.path],
      });
      return z.NEVER;
    }
  });

export function computeBoundingPolygon(geometry: ZoneGeometry): Polygon {
  const { south, west, north, east } = computeBounds(
    listPolygonPoints([{ polygon: [], geometry }]),
    0,
  );
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
  ];
}
