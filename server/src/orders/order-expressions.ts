import {
  splitSearchTerms,
  type Order,
  type OrderStatus,
  type StatusHistoryEntry,
} from '@constancia/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { buildIsoString, buildJsonObject } from '../database/expressions';
import { orders, statusHistory } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';

// Literal values, so that the planner can match the partial index on open orders.
export const IS_OPEN_ORDER = sql`${orders.status} not in ('delivered', 'rejected')`;

/** The SQL form of `getEffectiveStatus`. */
export function buildEffectiveStatus(today: string): SQL<OrderStatus> {
  return sql`(case when ${orders.status} = 'rescheduled' and ${orders.scheduledDate} <= ${today}
    then 'pending' else ${orders.status} end)`;
}

/** The SQL form of `isOverdue`. */
export function buildOverdueCondition(today: string): SQL {
  return sql`(${IS_OPEN_ORDER} and ${orders.dueDate} < ${today})`;
}

/** Always advances, because the integration API compares it to detect another writer's change. */
export function buildNextUpdatedAt(now: string | SQL): SQL<string> {
  return sql`greatest(${now}, ${orders.updatedAt} + interval '1 ms')`;
}

export function buildSearchCondition(search: string = ''): SQL | undefined {
  return and(
    ...splitSearchTerms(search).map((term) => sql`strpos(${orders.searchText}, ${term}) > 0`),
  );
}

/** A courier reads their own orders, and a supervisor those of their zones. */
export function buildOrderAccessCondition(caller: Caller): SQL | undefined {
  return caller.role === 'courier'
    ? eq(orders.courierId, caller.id)
    : buildZoneCondition(orders.zoneId, caller);
}

/**
 * The API form of an order, for a query that joins `customers` and `zones`. PostgreSQL builds it
 * because decoding 22 columns per row would occupy the event loop on long lists.
 */
export function buildOrderJson(today: string): SQL<Order> {
  const { name, address, lat, lng } = customers;
  return buildJsonObject<Order>({
    id: orders.id,
    receiptNumber: orders.receiptNumber,
    qrValue: orders.qrValue,
    customerId: orders.customerId,
    zoneId: orders.zoneId,
    zoneName: zones.name,
    courierId: orders.courierId,
    priority: orders.priority,
    highValue: orders.highValue,
    unattendedAllowed: orders.unattendedAllowed,
    status: buildEffectiveStatus(today),
    dueDate: orders.dueDate,
    rescheduledTo: orders.rescheduledTo,
    routeSequence: orders.routeSequence,
    statusChangedAt: buildIsoString(orders.statusChangedAt),
    updatedAt: buildIsoString(orders.updatedAt),
    version: orders.version,
    customer: buildJsonObject<Order['customer']>({ name, address, lat, lng }),
  });
}

const STATUS_HISTORY_ENTRY_JSON = buildJsonObject<StatusHistoryEntry>({
  event: statusHistory.event,
  status: statusHistory.status,
  occurredAt: buildIsoString(statusHistory.occurredAt),
  userId: statusHistory.userId,
  userName: sql`(select ${users.name} from ${users} where ${users.id} = ${statusHistory.userId})`,
});

export const STATUS_HISTORY_JSON = sql<StatusHistoryEntry[]>`(
  select coalesce(json_agg(${STATUS_HISTORY_ENTRY_JSON} order by ${statusHistory.id}), '[]')
  from ${statusHistory} where ${statusHistory.orderId} = ${orders.id})`;
