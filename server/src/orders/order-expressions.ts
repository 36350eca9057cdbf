import { type Order, type OrderStatus, type StatusHistoryEntry } from '@constancia/domain';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { buildZoneCondition, type Caller } from '../auth/caller';
import { buildIsoString, buildJsonObject } from '../database/expressions';
import { orders, statusHistory } from '../database/schema/orders';
import { customers, users, zones } from '../database/schema/organization';

// Literal values, so that the planner can match the partial index on open orders.
export const IS_OPEN_ORDER = sql`${orders.status} in ('pending', 'en_route', 'rescheduled')`;

/** When the order was closed, or infinity. `orders_recent_index` has this expression. */
export const OPEN_UNTIL = sql`(case when ${IS_OPEN_ORDER} then 'infinity' else ${orders.statusChangedAt} end)`;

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

/** A courier reads their own orders, and a supervisor those of their zones. */
export function buildOrderAccessCondition(caller: Caller): SQL | undefined {
  return caller.role === 'courier'
    ? eq(orders.courierId, caller.id)
    : buildZoneCondition(orders.zoneId, caller);
}

export const CUSTOMER_LAT = sql<
  number | null
>`coalesce(${customers.verifiedLat}, ${customers.lat})`;
export const CUSTOMER_LNG = sql<
  number | null
>`coalesce(${customers.verifiedLng}, ${customers.lng})`;

export const CUSTOMER_JSON = buildJsonObject<Order['customer']>({
  name: customers.name,
  address: customers.address,
  lat: CUSTOMER_LAT,
  lng: CUSTOMER_LNG,
  isPositionVerified: sql`${customers.verifiedLat} is not null`,
  accountNumber: customers.accountNumber,
  accessNote: customers.accessNote,
});

/**
 * The API form of an order, for a query that joins `customers` and `zones`. PostgreSQL builds it
 * because decoding 22 columns per row would occupy the event loop on long lists.
 */
export function buildOrderJson(today: string): SQL<Order> {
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
    requiredProof: orders.requiredProof,
    cycle: orders.cycle,
    proofIssue: orders.proofIssue,
    customer: sql`coalesce(${orders.frozenCustomer}::json, ${CUSTOMER_JSON})`,
  });
}

const selectUserName = (userId: Column): SQL =>
  sql`(select ${users.name} from ${users} where ${users.id} = ${userId})`;

const STATUS_HISTORY_ENTRY_JSON = buildJsonObject<StatusHistoryEntry>({
  event: statusHistory.event,
  status: statusHistory.status,
  occurredAt: buildIsoString(statusHistory.occurredAt),
  userId: statusHistory.userId,
  userName: selectUserName(statusHistory.userId),
  fromCourierName: selectUserName(statusHistory.fromCourierId),
  toCourierName: selectUserName(statusHistory.toCourierId),
});

export const STATUS_HISTORY_JSON = sql<StatusHistoryEntry[]>`(
  select coalesce(json_agg(${STATUS_HISTORY_ENTRY_JSON} order by ${statusHistory.id}), '[]')
  from ${statusHistory} where ${statusHistory.orderId} = ${orders.id})`;
