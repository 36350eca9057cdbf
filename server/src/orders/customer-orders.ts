import { buildOrderSearchText } from '@constancia/domain';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { updateRows } from '../database/bulk-write';
import type { QueryExecutor } from '../database/client';
import { buildAnyCondition } from '../database/expressions';
import { orders } from '../database/schema/orders';
import { customers } from '../database/schema/organization';
import { publishOrderChanges } from '../notifications/publish-changes';
import { CUSTOMER_JSON, IS_OPEN_ORDER } from './order-expressions';

/**
 * Runs `writeCustomers`. Closed orders keep the customer as it was, and open orders carry the change
 * to the phones. No order's version changes, so queued work remains valid.
 */
export async function changeCustomers<Result>(
  transaction: QueryExecutor,
  customerIds: string[],
  writeCustomers: () => Promise<Result>,
): Promise<Result> {
  if (customerIds.length === 0) return writeCustomers();
  const isCustomerOfOrder = eq(customers.id, orders.customerId);
  const isAffected = and(
    buildAnyCondition(orders.customerId, customerIds),
    isNull(orders.frozenCustomer),
  );
  // The lock prevents an order from closing or reopening between the two updates.
  await transaction
    .select({ id: orders.id })
    .from(orders)
    .where(isAffected)
    .orderBy(orders.id)
    .for('no key update');
  await transaction
    .update(orders)
    .set({ frozenCustomer: CUSTOMER_JSON, changeXid: sql`${orders.changeXid}` })
    .from(customers)
    .where(and(isCustomerOfOrder, isAffected, not(IS_OPEN_ORDER)));

  const result = await writeCustomers();

  const { id, zoneId, courierId, receiptNumber } = orders;
  const openOrders = await transaction
    .select({ id, zoneId, courierId, receiptNumber, customer: CUSTOMER_JSON })
    .from(orders)
    .innerJoin(customers, isCustomerOfOrder)
    .where(isAffected);
  const searchRows = openOrders.map((order) => ({
    id: order.id,
    searchText: buildOrderSearchText(order.receiptNumber, order.customer),
  }));
  await updateRows(transaction, orders, ['searchText'], searchRows);
  await publishOrderChanges(transaction, openOrders);
  return result;
}
