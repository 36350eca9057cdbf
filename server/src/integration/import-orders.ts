import {
  getEffectiveStatus,
  summarizeNotifications,
  type OrderBatchResult,
  type OrderItem,
} from '@constancia/domain';
import { insertRows } from '../database/bulk-write';
import { orders, statusHistory } from '../database/schema/orders';
import { getToday } from '../dependencies';
import { createNotifications } from '../notifications/create-notifications';
import { publishOrderChanges } from '../notifications/publish-changes';
import type { OrderRecord } from '../orders/order-updates';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import { assertValidBatch, type Batch } from './batch';
import { checkCouriers, checkOrderReferences } from './check-orders';
import { compareOrder, type OrderChange } from './compare-orders';
import { planOrderInsert, planOrderUpdate } from './plan-order-writes';
import { indexById, lockStoredRows, writeUpserts } from './upsert';
import { createVersionGuard } from './version-guard';

/** Returns what each item changes, or refuses the batch. */
async function listOrderChanges(batch: Batch<OrderItem>): Promise<OrderChange[]> {
  const storedById = await lockStoredRows(batch, orders);
  const customerById = await checkOrderReferences(batch, storedById);
  const isCurrent = await createVersionGuard(batch);
  const invalidIndexes = new Set(batch.errors.map(({ index }) => index));
  const changes = batch.entries.flatMap((entry) => {
    const customer = customerById.get(entry.item.customerId);
    if (!customer || invalidIndexes.has(entry.index)) return [];
    return compareOrder(entry, customer, storedById.get(entry.item.id), isCurrent);
  });
  await checkCouriers(batch, changes);
  assertValidBatch(batch);
  return changes;
}

/** Records the return to pending of those that are due, and returns their new rows. */
async function recordDueReturns(
  batch: Batch<OrderItem>,
  storedOrders: OrderRecord[],
  today: string,
): Promise<Map<string, OrderRecord>> {
  const dueIds = storedOrders
    .filter((order) => getEffectiveStatus(order, today) !== order.status)
    .map(({ id }) => id);
  for (const id of dueIds)
    await returnDueOrdersToPending(batch.transaction, batch.dependencies, id);
  return lockStoredRows(batch, orders, dueIds);
}

function hasStoredOrder(change: OrderChange): change is OrderChange & { stored: OrderRecord } {
  return change.stored !== undefined;
}

export async function importOrders(batch: Batch<OrderItem>): Promise<OrderBatchResult> {
  const { dependencies, transaction, now } = batch;
  const occurredAt = now.toISOString();
  const today = getToday(dependencies);
  const changes = await listOrderChanges(batch);
  const storedChanges = changes.filter(hasStoredOrder);
  const appliedChanges = storedChanges.filter(({ values }) => Object.keys(values).length > 0);
  const previousOrders = appliedChanges.map(({ stored }) => stored);
  const returnedById = await recordDueReturns(batch, previousOrders, today);

  const inserts = changes
    .filter(({ stored }) => !stored)
    .map((change) => planOrderInsert(change, occurredAt));
  const updates = appliedChanges.map((change) =>
    planOrderUpdate(change, returnedById.get(change.item.id) ?? change.stored, occurredAt, today),
  );
  const newRows = inserts.map(({ row }) => row);
  const updatedById = indexById(updates.map(({ updated }) => updated));
  const history = [...inserts, ...updates].flatMap((plan) => plan.history);
  const notifications = [...inserts, ...updates].flatMap((plan) => plan.notifications);

  const result = await writeUpserts(batch, orders, { entityName: 'order', newRows, updates });
  await insertRows(transaction, statusHistory, history);
  await createNotifications(transaction, summarizeNotifications(notifications), now);
  await publishOrderChanges(transaction, [...newRows, ...previousOrders, ...updatedById.values()]);

  const skippedChanges = storedChanges.flatMap(({ index, stored, skipped }) => {
    const { id, updatedAt } = updatedById.get(stored.id) ?? stored;
    return skipped.map((change) => ({ index, id, ...change, updatedAt }));
  });
  return { ...result, skippedChanges };
}
