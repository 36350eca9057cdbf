import {
  buildOrderSearchText,
  isOpenStatus,
  summarizeNotifications,
  type Order,
  type OrderPlan,
  type PlannedAuditEvent,
  type Visit,
} from '@constancia/domain';
import type { Caller } from '../auth/caller';
import { insertRows, updateRows } from '../database/bulk-write';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';
import { orders, statusHistory } from '../database/schema/orders';
import { visits } from '../database/schema/visits';
import { createNotifications } from '../notifications/create-notifications';
import { publishChanges } from '../notifications/publish-changes';
import type { VisitRow } from '../visits/serialize-visit';

export type OrderRecord = typeof orders.$inferSelect;

export interface WriteContext {
  transaction: QueryExecutor;
  /** Null for a job. */
  caller: Pick<Caller, 'role' | 'id' | 'deviceId'> | null;
  now: Date;
}

/** An order whose row and visits the transaction has locked. */
export interface LockedOrder {
  record: OrderRecord;
  /** The customer as it is now, which a closed order may not show. */
  customer: Order['customer'];
  visitRows: VisitRow[];
  initialPlan: OrderPlan;
  plan: OrderPlan;
}

const ORDER_FIELDS = [
  'status',
  'statusChangedAt',
  'rescheduledTo',
  'courierId',
  'formerCourierIds',
  'routeSequence',
  'priority',
  'proofIssue',
  'version',
  'updatedAt',
  'frozenCustomer',
  'searchText',
] satisfies (keyof OrderRecord)[];

const VISIT_FIELDS = [
  'outcomeState',
  'orderVersion',
  'reviewState',
  'reviewReasons',
  'reviewComment',
  'reviewedAt',
  'reviewedBy',
] satisfies (keyof VisitRow)[];

/** `recordAudit` for any number of events, in one statement. */
export function recordAuditEvents(
  { transaction, caller, now }: WriteContext,
  events: PlannedAuditEvent[],
): Promise<void> {
  const apiKeyName = caller?.role === 'api_key' ? caller.id : undefined;
  const author = { userId: apiKeyName ? null : caller?.id, deviceId: caller?.deviceId };
  const at = now.toISOString();
  return insertRows(
    transaction,
    auditEntries,
    events.map((event) => ({ ...event, ...author, at, details: { ...event.details, apiKeyName } })),
  );
}

function buildUpdatedOrder({ record, customer, plan }: LockedOrder, now: Date): OrderRecord {
  // Always advances, because the integration API compares it to detect another writer's change.
  const updatedAtMs = Math.max(now.getTime(), Date.parse(record.updatedAt) + 1);
  const isUnfrozen = record.frozenCustomer !== null && isOpenStatus(plan.order.status);
  return {
    ...record,
    ...plan.order,
    updatedAt: new Date(updatedAtMs).toISOString(),
    ...(isUnfrozen && {
      frozenCustomer: null,
      searchText: buildOrderSearchText(record.receiptNumber, customer),
    }),
  };
}

function getReviewerId(row: VisitRow, visit: Visit, callerId: string | null): string | null {
  if (visit.reviewedAt === null) return null;
  const isSameDecision =
    visit.reviewedAt === row.reviewedAt && visit.reviewState === row.reviewState;
  return isSameDecision ? row.reviewedBy : callerId;
}

function listUpdatedVisits(
  { visitRows, initialPlan, plan }: LockedOrder,
  callerId: string | null,
): VisitRow[] {
  return visitRows.flatMap((row) => {
    const visit = plan.visits.find(({ id }) => id === row.id);
    if (!visit || initialPlan.visits.includes(visit)) return [];
    return { ...row, ...visit, reviewedBy: getReviewerId(row, visit, callerId) };
  });
}

/** Writes the plans in a fixed number of statements, and returns the visits that they changed. */
export async function storeOrderPlans(
  context: WriteContext,
  lockedOrders: LockedOrder[],
): Promise<VisitRow[]> {
  const { transaction, caller, now } = context;
  const changedOrders = lockedOrders.filter(
    ({ plan, initialPlan }) => plan.order !== initialPlan.order,
  );
  const orderRows = changedOrders.map((order) => buildUpdatedOrder(order, now));
  const visitRows = lockedOrders.flatMap((order) => listUpdatedVisits(order, caller?.id ?? null));
  const plans = lockedOrders.map(({ plan }) => plan);

  await updateRows(transaction, orders, ORDER_FIELDS, orderRows);
  await updateRows(transaction, visits, VISIT_FIELDS, visitRows);
  await insertRows(
    transaction,
    statusHistory,
    plans.flatMap(({ order, history }) =>
      history.map((entry) => ({ ...entry, orderId: order.id })),
    ),
  );
  await recordAuditEvents(
    context,
    plans.flatMap(({ auditEvents }) => auditEvents),
  );
  const notifications = summarizeNotifications(plans.flatMap((plan) => plan.notifications));
  await createNotifications(transaction, notifications, now);

  const affectedRows = [...changedOrders.map(({ record }) => record), ...orderRows, ...visitRows];
  await publishChanges(transaction, {
    zoneIds: affectedRows.map(({ zoneId }) => zoneId),
    userIds: affectedRows.map(({ courierId }) => courierId).filter((id) => id !== caller?.id),
  });
  return visitRows;
}
