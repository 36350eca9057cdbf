import { getCoordinates, type Coordinates, type MapBounds, type Order } from '@constancia/domain';
import Supercluster, { type PointFeature } from 'supercluster';
import type { RouteStop } from './routeStops';

const TILE_SIZE = 256;
// In points. Clusters this far apart leave each other's touch targets free.
const CLUSTER_RADIUS = 52;
const MAX_ZOOM = 22;

export interface StopCluster<Item extends Order> extends Coordinates {
  id: string;
  stopCount: number;
  listStops(): RouteStop<Item>[];
}

/** Returns a function that lists the clusters of a region. Stops without a position are in none. */
export function clusterStops<Item extends Order>(
  stops: readonly RouteStop<Item>[],
  zoom: number,
): (bounds: MapBounds) => StopCluster<Item>[] {
  const level = Math.max(0, Math.min(MAX_ZOOM, Math.floor(zoom)));
  const points: PointFeature<{ stop: RouteStop<Item> }>[] = [];
  for (const stop of stops) {
    const point = getCoordinates(stop[0].customer);
    if (!point) continue;
    const coordinates = [point.lng, point.lat];
    points.push({
      type: 'Feature',
      properties: { stop },
      geometry: { type: 'Point', coordinates },
    });
  }
  // Indexes one level, because each level costs a pass over every stop.
  const index = new Supercluster<{ stop: RouteStop<Item> }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: level,
    maxZoom: level,
  }).load(points);

  return ({ west, south, east, north }) =>
    index.getClusters([west, south, east, north], level).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties))
        return {
          id: properties.stop[0].id,
          lat,
          lng,
          stopCount: 1,
          listStops: () => [properties.stop],
        };
      const { cluster_id: clusterId, point_count: stopCount } = properties;
      return {
        id: `cluster ${clusterId}`,
        lat,
        lng,
        stopCount,
        listStops: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.stop),
      };
    });
}
