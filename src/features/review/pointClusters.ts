import { computeBounds, computeDistanceM, type Coordinates } from '@constancia/domain';

const MIN_CLUSTER_RADIUS_M = 60;
const CLUSTERS_PER_DIAGONAL = 3;

/** Merges the points whose pins would overlap on a card's map that fits all of them. */
export function clusterPoints(points: Coordinates[]): (Coordinates & { count: number })[] {
  const { south, west, north, east } = computeBounds(points, 0);
  const diagonalM = computeDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  const radiusM = Math.max(MIN_CLUSTER_RADIUS_M, diagonalM / CLUSTERS_PER_DIAGONAL);
  const clusters: (Coordinates & { count: number })[] = [];
  for (const point of points) {
    const cluster = clusters.find((center) => computeDistanceM(center, point) <= radiusM);
    if (cluster) cluster.count += 1;
    else clusters.push({ ...point, count: 1 });
  }
  return clusters;
}
