import type { Order, OrderDetail } from '@constancia/domain';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { orders } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { ProblemError } from '../http/problem';
import { serializeVisit } from '../visits/serialize-visit';
import {
  buildOrderAccessCondition,
  buildOrderJson,
  STATUS_HISTORY_JSON,
} from './order-expressions';

/** Also used for an order that the caller may not read, so that its existence is not disclosed. */
export function createOrderNotFoundError(orderId: string): ProblemError {
  return new ProblemError('not_found', `No order with orderId=${orderId}`);
}

export async function readOrder(
  executor: QueryExecutor,
  orderId: string,
  today: string,
): Promise<Order> {
  const rows = await executor
    .select({ order: buildOrderJson(today) })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .where(eq(orders.id, orderId));
  return getFirstRow(rows).order;
}

export async function readOrderDetail(
  executor: QueryExecutor,
  caller: Caller,
  orderId: string,
  today: string,
): Promise<OrderDetail> {
  const [row] = await executor
    .select({
      order: buildOrderJson(today),
      statusHistory: STATUS_HISTORY_JSON,
      courierName: users.name,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .innerJoin(zones, eq(zones.id, orders.zoneId))
    .innerJoin(users, eq(users.id, orders.courierId))
    .where(and(eq(orders.id, orderId), buildOrderAccessCondition(caller)));
  if (!row) throw createOrderNotFoundError(orderId);

  const authorCondition = caller.role === 'courier' ? eq(visits.courierId, caller.id) : undefined;
  const visitRows = await executor
    .select()
    .from(visits)
    .where(and(eq(visits.orderId, orderId), authorCondition))
    .orderBy(visits.occurredAt, visits.receivedAt);
  const { order, ...details } = row;
  return { ...order, ...details, visits: visitRows.map(serializeVisit) };
}
