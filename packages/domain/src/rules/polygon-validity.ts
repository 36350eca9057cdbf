import type { Polygon } from '../model/organization';

type Point = Polygon[number];
type Edge = [start: Point, end: Point];

/** In square degrees: about 1 cm², far above the rounding error of collinear points. */
const COLLINEARITY_TOLERANCE = 1e-14;

/** Returns 1 or -1 for the side of `edge` on which `point` lies, and 0 on its line. */
function computeSide([start, end]: Edge, point: Point): number {
  const crossProduct =
    (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
  return Math.abs(crossProduct) < COLLINEARITY_TOLERANCE ? 0 : Math.sign(crossProduct);
}

function isSeparating(edge: Edge, [start, end]: Edge): boolean {
  return computeSide(edge, start) * computeSide(edge, end) < 0;
}

/** Returns why `polygon` has no well-defined inside, or null. */
export function findPolygonDefect(polygon: Polygon): string | null {
  // Each edge points north, and edges are sorted from the south, so that few pairs are compared.
  const edges = polygon
    .map((point, index): Edge => {
      const nextPoint = polygon[(index + 1) % polygon.length] ?? point;
      return point[0] <= nextPoint[0] ? [point, nextPoint] : [nextPoint, point];
    })
    .sort(([left], [right]) => left[0] - right[0]);

  const [origin] = polygon;
  if (!origin || edges.every((edge) => computeSide(edge, origin) === 0)) {
    return 'Expected points that enclose an area';
  }
  let overlappingEdges: Edge[] = [];
  for (const edge of edges) {
    overlappingEdges = overlappingEdges.filter(([, end]) => end[0] >= edge[0][0]);
    if (overlappingEdges.some((other) => isSeparating(edge, other) && isSeparating(other, edge))) {
      return `The edge from [${edge[0].join(', ')}] to [${edge[1].join(', ')}] crosses another edge`;
    }
    overlappingEdges.push(edge);
  }
  return null;
}
