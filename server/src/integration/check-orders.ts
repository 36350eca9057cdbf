import type { Customer, OrderItem } from '@constancia/domain';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers, users } from '../database/schema/organization';
import type { OrderRecord } from '../orders/order-updates';
import { checkItems, checkUniqueField, checkZoneReferences, getValidItems } from './batch';
import type { Batch } from './batch';
import { indexById } from './upsert';

export type CheckedOrderItem = OrderItem & { customer: Customer };

function listValues(
  { entries }: Batch<OrderItem>,
  field: 'qrValue' | 'courierId' | 'customerId',
): string[] {
  return entries.map(({ item }) => item[field]);
}

async function checkQrValues(batch: Batch<OrderItem>): Promise<void> {
  const rows = await batch.transaction
    .select({ id: orders.id, qrValue: orders.qrValue })
    .from(orders)
    .where(buildAnyCondition(orders.qrValue, listValues(batch, 'qrValue')));
  const orderIdByQrValue = new Map(rows.map(({ id, qrValue }) => [qrValue, id]));
  checkUniqueField(batch, 'qrValue');
  checkItems(batch, 'qrValue', ({ id, qrValue }) => {
    const ownerId = orderIdByQrValue.get(qrValue) ?? id;
    return ownerId === id ? null : `Another order, with id=${ownerId}, has qrValue=${qrValue}`;
  });
}

async function checkCouriers(
  batch: Batch<OrderItem>,
  isAssigning: (item: OrderItem) => boolean,
): Promise<void> {
  const userById = indexById(
    await batch.transaction
      .select({ id: users.id, role: users.role, active: users.active })
      .from(users)
      .where(buildAnyCondition(users.id, listValues(batch, 'courierId'))),
  );
  checkItems(batch, 'courierId', (item) => {
    const user = userById.get(item.courierId);
    if (!user) return `Unknown user with id=${item.courierId}`;
    // A batch stays valid for resending after its courier has left the company.
    const isEligible = (user.role === 'courier' && user.active) || !isAssigning(item);
    return isEligible ? null : `The user with id=${user.id} is not an active courier`;
  });
}

/** True when the sender has seen the order's latest state, a supervisor's changes included. */
export function hasCurrentUpdatedAt(item: OrderItem, stored: OrderRecord): boolean {
  return Date.parse(item.updatedAt ?? '') === Date.parse(stored.updatedAt);
}

/** Returns the items with their customers, or refuses the batch. */
export async function checkOrders(
  batch: Batch<OrderItem>,
  storedById: Map<string, OrderRecord>,
): Promise<CheckedOrderItem[]> {
  const customerById = indexById(
    await batch.transaction
      .select()
      .from(customers)
      .where(buildAnyCondition(customers.id, listValues(batch, 'customerId'))),
  );
  checkItems(batch, 'customerId', ({ customerId }) =>
    customerById.has(customerId) ? null : `Unknown customer with id=${customerId}`,
  );
  await checkZoneReferences<'zoneId'>(batch, 'zoneId');
  await checkQrValues(batch);
  await checkCouriers(batch, (item) => {
    const stored = storedById.get(item.id);
    return !stored || (item.courierId !== stored.courierId && hasCurrentUpdatedAt(item, stored));
  });
  return getValidItems(batch).flatMap((item) => {
    const customer = customerById.get(item.customerId);
    return customer ? { ...item, customer } : [];
  });
}
