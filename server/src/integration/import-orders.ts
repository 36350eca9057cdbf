import {
  buildOrderSearchText,
  getEffectiveStatus,
  isOpenStatus,
  type OrderBatchResult,
  type OrderItem,
  type SkippedChange,
} from '@constancia/domain';
import { insertRows } from '../database/bulk-write';
import { orders, statusHistory } from '../database/schema/orders';
import { getToday } from '../dependencies';
import { createNotifications } from '../notifications/create-notifications';
import { publishOrderChanges } from '../notifications/publish-changes';
import type { OrderRecord } from '../orders/order-updates';
import { returnDueOrdersToPending } from '../orders/return-to-pending';
import type { Batch, BatchContext } from './batch';
import { checkOrders, hasCurrentUpdatedAt, type CheckedOrderItem } from './check-orders';
import { listOrderNotifications, summarizeNotifications } from './order-notifications';
import { indexById, listUpdates, lockStoredRows, writeUpserts, type RowUpdate } from './upsert';

/** Supervisors change these too. */
const GUARDED_FIELDS = ['courierId', 'priority'] as const;

function findSkipCause(
  item: OrderItem,
  stored: OrderRecord,
  field: SkippedChange['field'],
): SkippedChange['cause'] | null {
  if (item[field] === undefined || item[field] === stored[field]) return null;
  if (field === 'courierId' && !isOpenStatus(stored.status)) return 'order_closed';
  return hasCurrentUpdatedAt(item, stored) ? null : 'updated_at_mismatch';
}

function buildNewRow(item: CheckedOrderItem, now: string): typeof orders.$inferInsert {
  const { customer, ...fields } = item;
  return Object.assign(fields, {
    zoneId: item.zoneId ?? customer.zoneId,
    searchText: buildOrderSearchText(item.receiptNumber, customer),
    statusChangedAt: now,
    createdAt: now,
    updatedAt: now,
  });
}

function getApplicableValues(item: CheckedOrderItem, stored: OrderRecord): Partial<OrderRecord> {
  const { customer, updatedAt, ...fields } = item;
  return {
    ...fields,
    zoneId: item.zoneId ?? (customer.id === stored.customerId ? stored.zoneId : customer.zoneId),
    courierId: findSkipCause(item, stored, 'courierId') ? undefined : item.courierId,
    priority: findSkipCause(item, stored, 'priority') ? undefined : item.priority,
    searchText: buildOrderSearchText(item.receiptNumber, customer),
  };
}

function addDerivedChanges(
  { stored, changes }: RowUpdate<OrderRecord>,
  now: Date,
): RowUpdate<OrderRecord> {
  // Always advances, so that a resent item cannot match it again.
  const updatedAtMs = Math.max(now.getTime(), Date.parse(stored.updatedAt) + 1);
  const reassignment = changes.courierId !== undefined && {
    version: stored.version + 1,
    formerCourierIds: [...stored.formerCourierIds, stored.courierId].filter(
      (id) => id !== changes.courierId,
    ),
  };
  const updatedAt = new Date(updatedAtMs).toISOString();
  return { stored, changes: { ...changes, ...reassignment, updatedAt } };
}

async function writeHistory(
  { dependencies, transaction, now }: BatchContext,
  newOrderIds: string[],
  updates: RowUpdate<OrderRecord>[],
): Promise<void> {
  const occurredAt = now.toISOString();
  const today = getToday(dependencies);
  const entries = newOrderIds.map((orderId): typeof statusHistory.$inferInsert => {
    return { orderId, event: 'assigned', status: 'pending', occurredAt };
  });
  for (const { stored, changes } of updates) {
    if (!changes.courierId) continue;
    const status = getEffectiveStatus(stored, today);
    entries.push({ orderId: stored.id, event: 'reassigned', status, occurredAt });
  }
  await insertRows(transaction, statusHistory, entries);
}

function listSkippedChanges(
  items: OrderItem[],
  storedById: Map<string, OrderRecord>,
  updatedById: Map<string, OrderRecord>,
): SkippedChange[] {
  return items.flatMap((item, index) => {
    const stored = storedById.get(item.id);
    if (!stored) return [];
    const { id, updatedAt } = updatedById.get(item.id) ?? stored;
    return GUARDED_FIELDS.flatMap((field) => {
      const cause = findSkipCause(item, stored, field);
      return cause ? { index, id, field, cause, currentValue: stored[field], updatedAt } : [];
    });
  });
}

export async function importOrders(batch: Batch<OrderItem>): Promise<OrderBatchResult> {
  const { dependencies, transaction, now } = batch;
  const storedById = await lockStoredRows(batch, orders);
  const items = await checkOrders(batch, storedById);
  const createdAt = now.toISOString();
  const newRows = items
    .filter(({ id }) => !storedById.has(id))
    .map((item) => buildNewRow(item, createdAt));
  const updates = listUpdates(items, storedById, getApplicableValues).map((update) =>
    addDerivedChanges(update, now),
  );
  const updatedById = indexById(updates.map(({ stored, changes }) => ({ ...stored, ...changes })));

  const today = getToday(dependencies);
  for (const { stored } of updates) {
    if (getEffectiveStatus(stored, today) === stored.status) continue;
    await returnDueOrdersToPending(transaction, dependencies, stored.id);
  }
  const result = await writeUpserts(batch, orders, { entityName: 'order', newRows, updates });
  const newOrderIds = newRows.map(({ id }) => id);
  await writeHistory(batch, newOrderIds, updates);

  const notifications = items.flatMap((item) => {
    const stored = storedById.get(item.id);
    return listOrderNotifications({ ...item, ...(updatedById.get(item.id) ?? stored) }, stored);
  });
  await createNotifications(transaction, summarizeNotifications(notifications), now);
  await publishOrderChanges(transaction, [
    ...newRows,
    ...updates.map(({ stored }) => stored),
    ...updatedById.values(),
  ]);
  return { ...result, skippedChanges: listSkippedChanges(items, storedById, updatedById) };
}
