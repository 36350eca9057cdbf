import {
  computeBounds,
  listPolygonPoints,
  MAX_HEAT_CELL_COUNT,
  MAX_OUT_OF_ZONE_POINT_COUNT,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type HeatMap,
  type HeatMapQuery,
  type MapBounds,
  type OutOfZoneDelivery,
  type OutOfZoneQuery,
  type Page,
} from '@constancia/domain';
import { and, between, count, desc, max, min, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { buildJsonObject } from '../database/expressions';
import { zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { createPage, decodeCursor } from '../http/cursor';
import { createValidationError } from '../http/problem';
import { visitPositionSchema } from '../visits/list-history';
import { buildSnapshotText, IS_COUNTED_DELIVERY } from '../visits/visit-expressions';
import { resolveReportScope } from './report-scope';

const EXTENT_MARGIN_M = 1000;
const MIN_CELL_SIZE_M = 20;
const WORLD_BOUNDS: MapBounds = { south: -90, west: -180, north: 90, east: 180 };

// Arithmetic on a stored coordinate as small as 5e-324 underflows. The two operations round it to 0.
const LATITUDE = sql<number>`(${visits.lat} + 1e-20 - 1e-20)`;
const LONGITUDE = sql<number>`(${visits.lng} + 1e-20 - 1e-20)`;

const IS_OUT_OF_ZONE = sql`${visits.outOfZone}`;

const VISIT_BOUNDS_JSON = buildJsonObject<MapBounds>({
  south: min(visits.lat),
  west: min(visits.lng),
  north: max(visits.lat),
  east: max(visits.lng),
});

function buildDeliveryCondition(
  caller: Caller,
  query: HeatMapQuery,
  today: string,
): SQL | undefined {
  return and(IS_COUNTED_DELIVERY, resolveReportScope(caller, query, today).periodVisitCondition);
}

function buildRegionCondition({ south, west, north, east }: MapBounds): SQL | undefined {
  if (south > north)
    throw createValidationError([{ path: ['north'], message: `Expected at least south=${south}` }]);
  if (west > east)
    throw createValidationError([{ path: ['east'], message: `Expected at least west=${west}` }]);
  return and(between(visits.lat, south, north), between(visits.lng, west, east));
}

/** Returns the expressions that put a visit of `region` in one of at most `maxCellCount` cells. */
function buildGrid(
  { south, west, north, east }: MapBounds,
  maxCellCount: number,
): { row: SQL; column: SQL; cellSizeM: number } {
  // The grid is anchored to the globe, so cells keep still while panning; a region can then overlap
  // one more row and column than it spans.
  const cellsPerSide = Math.floor(Math.sqrt(maxCellCount)) - 1;
  const longitudeScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const cellHeight = Math.max(
    (north - south) / cellsPerSide,
    ((east - west) * longitudeScale) / cellsPerSide,
    MIN_CELL_SIZE_M / METERS_PER_DEGREE_LATITUDE,
  );
  // A delivery that a redrawn zone has left outside the region goes into the nearest cell.
  const buildIndex = (degrees: SQL, size: number, start: number, end: number): SQL =>
    sql`least(greatest(floor(${degrees} / ${size})::int, ${Math.floor(start / size)}), ${Math.floor(end / size)})`;
  return {
    row: buildIndex(LATITUDE, cellHeight, south, north),
    column: buildIndex(LONGITUDE, cellHeight / longitudeScale, west, east),
    cellSizeM: cellHeight * METERS_PER_DEGREE_LATITUDE,
  };
}

/** Returns the zones' outlines, and the corners of the box around the out-of-zone deliveries. */
async function listExtentPoints(
  executor: QueryExecutor,
  zoneCondition: SQL | undefined,
  deliveryCondition: SQL | undefined,
): Promise<Coordinates[]> {
  const [zoneRows, deliveryRows] = await Promise.all([
    executor.select({ polygon: zones.polygon }).from(zones).where(zoneCondition),
    executor
      .select({ bounds: VISIT_BOUNDS_JSON })
      .from(visits)
      .where(and(deliveryCondition, IS_OUT_OF_ZONE))
      .having(sql`count(*) > 0`),
  ]);
  const points = listPolygonPoints(zoneRows);
  for (const { bounds } of deliveryRows) {
    points.push({ lat: bounds.south, lng: bounds.west }, { lat: bounds.north, lng: bounds.east });
  }
  return points;
}

function computeExtent(points: Coordinates[]): MapBounds {
  return points.length > 0 ? computeBounds(points, EXTENT_MARGIN_M) : WORLD_BOUNDS;
}

export async function buildHeatMap(
  executor: QueryExecutor,
  caller: Caller,
  query: HeatMapQuery,
  today: string,
): Promise<HeatMap> {
  const deliveryCondition = buildDeliveryCondition(caller, query, today);
  const zoneCondition = buildZoneCondition(zones.id, caller, query.zone);
  const extentPoints = await listExtentPoints(executor, zoneCondition, deliveryCondition);
  const region = { ...computeExtent(extentPoints), ...query };
  const hasEdges = (query.south ?? query.west ?? query.north ?? query.east) !== undefined;
  const condition = and(deliveryCondition, hasEdges ? buildRegionCondition(region) : undefined);
  const { row, column, cellSizeM } = buildGrid(region, MAX_HEAT_CELL_COUNT);
  const pinGrid = buildGrid(region, MAX_OUT_OF_ZONE_POINT_COUNT);

  // OFFSET 0 keeps this a subquery. Merged, the planner expects a cell per row and sorts them all.
  const points = executor
    .select({
      lat: LATITUDE.as('lat'),
      lng: LONGITUDE.as('lng'),
      row: row.as('cell_row'),
      column: column.as('cell_column'),
    })
    .from(visits)
    .where(sql`${condition} offset 0`)
    .as('points');

  const [cells, outOfZonePoints, totalDeliveryCount] = await Promise.all([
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
        visitId: sql<string>`(array_agg(${visits.id} order by ${visits.occurredAt} desc))[1]`,
        lat: sql<number>`avg(${LATITUDE})`,
        lng: sql<number>`avg(${LONGITUDE})`,
        count: count(),
        bounds: VISIT_BOUNDS_JSON,
      })
      .from(visits)
      .where(and(condition, IS_OUT_OF_ZONE))
      .groupBy(pinGrid.row, pinGrid.column),
    hasEdges ? executor.$count(visits, deliveryCondition) : null,
  ]);
  const deliveryCount = cells.reduce((total, cell) => total + cell.count, 0);
  return {
    extent: computeExtent([...extentPoints, ...cells]),
    cells,
    cellSizeM,
    deliveryCount,
    totalDeliveryCount: totalDeliveryCount ?? deliveryCount,
    outOfZonePoints,
  };
}

export async function listOutOfZoneDeliveries(
  executor: QueryExecutor,
  caller: Caller,
  query: OutOfZoneQuery,
  today: string,
): Promise<Page<OutOfZoneDelivery>> {
  const position = decodeCursor(query.cursor, visitPositionSchema);
  const deliveries = await executor
    .select({
      visitId: visits.id,
      receiptNumber: buildSnapshotText('receiptNumber'),
      address: buildSnapshotText('address'),
      courierName: buildSnapshotText('courierName'),
      capturedAt: visits.occurredAt,
    })
    .from(visits)
    .where(
      and(
        buildDeliveryCondition(caller, query, today),
        buildRegionCondition({ ...WORLD_BOUNDS, ...query }),
        IS_OUT_OF_ZONE,
        position && sql`(${visits.occurredAt}, ${visits.id}) < (${position[0]}, ${position[1]})`,
      ),
    )
    .orderBy(desc(visits.occurredAt), desc(visits.id))
    .limit(query.limit + 1);
  return createPage(deliveries, query.limit, {
    getItem: (delivery) => delivery,
    getPosition: ({ capturedAt, visitId }) => [capturedAt, visitId],
  });
}
