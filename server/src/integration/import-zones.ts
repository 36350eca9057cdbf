import { isDeepStrictEqual } from 'node:util';
import {
  computeBoundingPolygon,
  createCoordinateCheck,
  getCoordinates,
  SYNC_WINDOW_DAYS,
  type LocationBatchResult,
  type Zone,
  type ZoneItem,
} from '@constancia/domain';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { CURRENT_TRANSACTION_ID } from '../database/column-types';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, zones } from '../database/schema/organization';
import { publishChanges } from '../notifications/publish-changes';
import { changeCustomers } from '../orders/customer-orders';
import { IS_OPEN_ORDER } from '../orders/order-expressions';
import { assertValidBatch, getValidItems, type Batch, type BatchContext } from './batch';
import { findAreaDefect, listCoordinateWarnings, type CheckedCustomer } from './check-coordinates';
import { listUpdates, lockStoredRows, writeUpserts } from './upsert';

/** Orders carry their zone's name, so phones download the ones that they hold again. */
async function touchSyncedOrders(
  { transaction, now }: BatchContext,
  zoneIds: string[],
): Promise<string[]> {
  if (zoneIds.length === 0) return [];
  const windowStart = sql`${now.toISOString()}::timestamptz - make_interval(days => ${SYNC_WINDOW_DAYS + 1})`;
  const isSynced = or(IS_OPEN_ORDER, gte(orders.statusChangedAt, windowStart));
  const touchedOrders = transaction.$with('touched_orders').as(
    transaction
      .update(orders)
      .set({ changeXid: CURRENT_TRANSACTION_ID })
      .where(and(buildAnyCondition(orders.zoneId, zoneIds), isSynced))
      .returning({ courierId: orders.courierId }),
  );
  const rows = await transaction.with(touchedOrders).selectDistinct().from(touchedOrders);
  return rows.map(({ courierId }) => courierId);
}

/** A new `polygon` replaces a stored geometry. */
function resolveArea(
  { polygon = [], geometry, ...fields }: ZoneItem,
  stored: Zone | undefined,
): Zone {
  if (geometry) return { ...fields, polygon: computeBoundingPolygon(geometry), geometry };
  return {
    ...fields,
    polygon,
    geometry: isDeepStrictEqual(polygon, stored?.polygon) ? geometry : null,
  };
}

async function checkStoredCustomers(
  { transaction }: BatchContext,
  zone: Zone,
  index: number,
): Promise<CheckedCustomer[]> {
  const findDefect = createCoordinateCheck(zone);
  const rows = await transaction
    .select({ id: customers.id, lat: customers.lat, lng: customers.lng })
    .from(customers)
    .where(eq(customers.zoneId, zone.id));
  return rows.flatMap((row) => {
    const point = getCoordinates(row);
    return point ? { index, id: row.id, zoneId: zone.id, defect: findDefect(point), ...point } : [];
  });
}

async function discardCoordinates(batch: Batch<ZoneItem>, customerIds: string[]): Promise<void> {
  const storedById = await lockStoredRows(batch, customers, customerIds);
  const updates = [...storedById.values()].map((stored) => ({
    stored,
    changes: { lat: null, lng: null },
  }));
  await changeCustomers(batch.transaction, customerIds, () =>
    writeUpserts(batch, customers, { entityName: 'customer', newRows: [], updates }),
  );
}

export async function importZones(batch: Batch<ZoneItem>): Promise<LocationBatchResult> {
  const storedById = await lockStoredRows(batch, zones);
  const items = getValidItems(batch).map((item) => resolveArea(item, storedById.get(item.id)));
  const newRows = items.filter(({ id }) => !storedById.has(id));
  const updates = listUpdates(items, storedById, (item) => item);

  const redrawnIds = new Set(
    updates
      .filter(({ changes }) => 'polygon' in changes || 'geometry' in changes)
      .map(({ stored }) => stored.id),
  );
  let warnings: LocationBatchResult['warnings'] = [];
  for (const [index, zone] of items.entries()) {
    if (!redrawnIds.has(zone.id)) continue;
    const checkedCustomers = await checkStoredCustomers(batch, zone, index);
    const cause = findAreaDefect(checkedCustomers);
    if (cause) batch.errors.push({ index, field: zone.geometry ? 'geometry' : 'polygon', cause });
    warnings = warnings.concat(listCoordinateWarnings(checkedCustomers));
  }
  assertValidBatch(batch);

  const result = await writeUpserts(batch, zones, { entityName: 'zone', newRows, updates });
  const implausibleIds = warnings.map(({ id }) => id);
  await discardCoordinates(batch, implausibleIds);
  const renamedIds = updates.filter(({ changes }) => changes.name).map(({ stored }) => stored.id);
  await publishChanges(batch.transaction, {
    zoneIds: updates.map(({ stored }) => stored.id),
    userIds: await touchSyncedOrders(batch, renamedIds),
  });
  return { ...result, warnings };
}
