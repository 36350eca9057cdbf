import {
  canonicalizeCode,
  findAssigneeDefect,
  type Customer,
  type OrderItem,
} from '@constancia/domain';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, users } from '../database/schema/organization';
import type { OrderRecord } from '../orders/order-updates';
import { checkItems, checkUniqueField, checkZoneReferences, type Batch } from './batch';
import type { OrderChange } from './compare-orders';
import { indexById } from './upsert';

async function checkQrValues(
  batch: Batch<OrderItem>,
  storedById: Map<string, OrderRecord>,
): Promise<void> {
  // An order keeps its own code, also where two stored codes have the same canonical form.
  const entries = batch.entries.filter(
    ({ item }) => item.qrValue !== canonicalizeCode(storedById.get(item.id)?.qrValue ?? ''),
  );
  const qrValues = entries.map(({ item }) => item.qrValue);
  const rows = await batch.transaction
    .select({ id: orders.id, qrValue: orders.qrValue })
    .from(orders)
    .where(buildAnyCondition(orders.qrValue, qrValues));
  const orderIdByQrValue = new Map(rows.map(({ id, qrValue }) => [qrValue, id]));
  const newCodes = { entries, errors: batch.errors };
  checkUniqueField(newCodes, 'qrValue');
  checkItems(newCodes, 'qrValue', ({ qrValue }) => {
    const ownerId = orderIdByQrValue.get(qrValue);
    return ownerId ? `Another order, with id=${ownerId}, has qrValue=${qrValue}` : null;
  });
}

/** Records the errors in the items' customers, zones and codes, and returns the customers. */
export async function checkOrderReferences(
  batch: Batch<OrderItem>,
  storedById: Map<string, OrderRecord>,
): Promise<Map<string, Customer>> {
  const customerIds = batch.entries.map(({ item }) => item.customerId);
  const customerById = indexById(
    await batch.transaction
      .select()
      .from(customers)
      .where(buildAnyCondition(customers.id, customerIds)),
  );
  checkItems(batch, 'customerId', ({ customerId }) =>
    customerById.has(customerId) ? null : `Unknown customer with id=${customerId}`,
  );
  await checkZoneReferences<'zoneId'>(batch, 'zoneId');
  await checkQrValues(batch, storedById);
  return customerById;
}

/** False for a resent item, which stays valid after its courier has left the company or the zone. */
function isAssignment({ item, stored, values }: OrderChange): boolean {
  if (item.cancelled) return false;
  if (!stored || values.courierId) return true;
  return item.courierId === stored.courierId && ('zoneId' in values || 'cancelled' in values);
}

export async function checkCouriers(
  { transaction, errors }: Batch<OrderItem>,
  changes: OrderChange[],
): Promise<void> {
  const courierIds = changes.map(({ item }) => item.courierId);
  const userById = indexById(
    await transaction
      .select({ id: users.id, role: users.role, active: users.active, zoneIds: users.zoneIds })
      .from(users)
      .where(buildAnyCondition(users.id, courierIds)),
  );
  for (const change of changes) {
    const user = userById.get(change.item.courierId);
    const cause = (!user || isAssignment(change)) && findAssigneeDefect(user, change.item);
    if (cause) errors.push({ index: change.index, field: 'courierId', cause });
  }
}
