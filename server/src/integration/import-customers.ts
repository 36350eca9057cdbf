import type { BatchResult, CustomerItem } from '@constancia/domain';
import { customers } from '../database/schema/organization';
import { changeCustomers } from '../orders/customer-orders';
import { checkZoneReferences, getValidItems, type Batch } from './batch';
import { listUpdates, lockStoredRows, writeUpserts } from './upsert';

export async function importCustomers(batch: Batch<CustomerItem>): Promise<BatchResult> {
  await checkZoneReferences<'zoneId'>(batch, 'zoneId');
  const items = getValidItems(batch);
  const storedById = await lockStoredRows(batch, customers);
  const newRows = items.filter(({ id }) => !storedById.has(id));
  const updates = listUpdates(items, storedById, (item) => item);
  const updatedIds = updates.map(({ stored }) => stored.id);
  return changeCustomers(batch.transaction, updatedIds, () =>
    writeUpserts(batch, customers, { entityName: 'customer', newRows, updates }),
  );
}
