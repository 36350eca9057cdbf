import { buildOrderSearchText, type BatchResult, type CustomerItem } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { updateRows } from '../database/bulk-write';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { publishOrderChanges } from '../notifications/publish-changes';
import { checkZoneReferences, getValidItems, type Batch } from './batch';
import { listUpdates, lockStoredRows, writeUpserts } from './upsert';

/** Orders carry their customer to the phone. Their version stays, so queued work remains valid. */
async function refreshCustomerOrders(
  executor: QueryExecutor,
  customerIds: string[],
): Promise<void> {
  if (customerIds.length === 0) return;
  const { id, zoneId, courierId, receiptNumber } = orders;
  const { name, address } = customers;
  const rows = await executor
    .select({ id, zoneId, courierId, receiptNumber, name, address })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(buildAnyCondition(orders.customerId, customerIds));
  const updatedRows = rows.map((row) => ({
    id: row.id,
    searchText: buildOrderSearchText(row.receiptNumber, row),
  }));
  await updateRows(executor, orders, ['searchText'], updatedRows);
  await publishOrderChanges(executor, rows);
}

export async function importCustomers(batch: Batch<CustomerItem>): Promise<BatchResult> {
  await checkZoneReferences<'zoneId'>(batch, 'zoneId');
  const items = getValidItems(batch);
  const storedById = await lockStoredRows(batch, customers);
  const newRows = items.filter(({ id }) => !storedById.has(id));
  const updates = listUpdates(items, storedById, (item) => item);
  const result = await writeUpserts(batch, customers, { entityName: 'customer', newRows, updates });
  const updatedIds = updates.map(({ stored }) => stored.id);
  await refreshCustomerOrders(batch.transaction, updatedIds);
  return result;
}
