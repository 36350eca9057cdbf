import { SYNC_WINDOW_DAYS, type BatchResult, type ZoneItem } from '@constancia/domain';
import { and, gte, or, sql } from 'drizzle-orm';
import { CURRENT_TRANSACTION_ID } from '../database/column-types';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { zones } from '../database/schema/organization';
import { publishChanges } from '../notifications/publish-changes';
import { IS_OPEN_ORDER } from '../orders/order-expressions';
import { getValidItems, type Batch, type BatchContext } from './batch';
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

export async function importZones(batch: Batch<ZoneItem>): Promise<BatchResult> {
  const items = getValidItems(batch);
  const storedById = await lockStoredRows(batch, zones);
  const newRows = items.filter(({ id }) => !storedById.has(id));
  const updates = listUpdates(items, storedById, (item) => item);
  const result = await writeUpserts(batch, zones, { entityName: 'zone', newRows, updates });

  const renamedIds = updates.filter(({ changes }) => changes.name).map(({ stored }) => stored.id);
  await publishChanges(batch.transaction, {
    zoneIds: updates.map(({ stored }) => stored.id),
    userIds: await touchSyncedOrders(batch, renamedIds),
  });
  return result;
}
