import {
  computeBounds,
  listPolygonPoints,
  MAX_HEAT_CELL_COUNT,
  MAX_OUT_OF_ZONE_POINT_COUNT,
  METERS_PER_DEGREE_LATITUDE,
  type HeatMap,
  type HeatMapQuery,
  type MapBounds,
} from '@constancia/domain';
import { and, between, count, desc, sql } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { createValidationError } from '../http/problem';
import { IS_APPLIED_DELIVERY } from './build-report';
import { resolveReportPeriod } from './report-period';

const ZONE_MARGIN_M = 1000;
const MIN_CELL_SIZE_M = 20;
// The grid is anchored to the globe, so cells keep still while panning; a region can then overlap
// one more row and column than it spans.
const CELLS_PER_SIDE = Math.floor(Math.sqrt(MAX_HEAT_CELL_COUNT)) - 1;
const WORLD_BOUNDS: MapBounds = { south: -90, west: -180, north: 90, east: 180 };

async function resolveBounds(
  executor: QueryExecutor,
  caller: Caller,
  query: HeatMapQuery,
): Promise<MapBounds> {
  const zoneRows = await executor
    .select({ polygon: zones.polygon })
    .from(zones)
    .where(buildZoneCondition(zones.id, caller, query.zone));
  const extent =
    zoneRows.length > 0 ? computeBounds(listPolygonPoints(zoneRows), ZONE_MARGIN_M) : WORLD_BOUNDS;
  const {
    south = extent.south,
    west = extent.west,
    north = extent.north,
    east = extent.east,
  } = query;
  if (south > north)
    throw createValidationError([{ path: ['north'], message: `Expected at least south=${south}` }]);
  if (west > east)
    throw createValidationError([{ path: ['east'], message: `Expected at least west=${west}` }]);
  return { south, west, north, east };
}

export async function buildHeatMap(
  executor: QueryExecutor,
  caller: Caller,
  query: HeatMapQuery,
  today: string,
): Promise<HeatMap> {
  const period = resolveReportPeriod(query, today);
  const { south, west, north, east } = await resolveBounds(executor, caller, query);
  const longitudeScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const cellHeight = Math.max(
    (north - south) / CELLS_PER_SIDE,
    ((east - west) * longitudeScale) / CELLS_PER_SIDE,
    MIN_CELL_SIZE_M / METERS_PER_DEGREE_LATITUDE,
  );
  const cellWidth = cellHeight / longitudeScale;
  const condition = and(
    IS_APPLIED_DELIVERY,
    buildZoneCondition(visits.zoneId, caller, query.zone),
    between(visits.businessDate, period.from, period.to),
    between(visits.lat, south, north),
    between(visits.lng, west, east),
  );

  // OFFSET 0 keeps this a subquery. Merged, the planner expects a cell per row and sorts them all.
  const points = executor
    .select({
      lat: visits.lat,
      lng: visits.lng,
      row: sql`floor(${visits.lat} / ${cellHeight})::int`.as('cell_row'),
      column: sql`floor(${visits.lng} / ${cellWidth})::int`.as('cell_column'),
    })
    .from(visits)
    .where(sql`${condition} offset 0`)
    .as('points');

  const [cells, outOfZonePoints] = await Promise.all([
    executor
      .select({
        lat: sql<number>`sum(${points.lat}) / count(*)`,
        lng: sql<number>`sum(${points.lng}) / count(*)`,
        count: count(),
      })
      .from(points)
      .groupBy(points.row, points.column),
    executor
      .select({
        visitId: visits.id,
        lat: sql<number>`${visits.lat}`,
        lng: sql<number>`${visits.lng}`,
      })
      .from(visits)
      .where(and(condition, sql`${visits.outOfZone}`))
      .orderBy(desc(visits.occurredAt))
      .limit(MAX_OUT_OF_ZONE_POINT_COUNT),
  ]);
  return {
    cells,
    cellSizeM: cellHeight * METERS_PER_DEGREE_LATITUDE,
    deliveryCount: cells.reduce((total, cell) => total + cell.count, 0),
    outOfZonePoints,
  };
}
