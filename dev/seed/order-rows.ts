import {
  buildOrderSearchText,
  getEffectiveStatus,
  planVisitTransitions,
  type OrderStatus,
  type StatusHistoryEvent,
} from '@constancia/domain';
import type { auditEntries } from '../../server/src/database/schema/audit';
import type { orders, statusHistory } from '../../server/src/database/schema/orders';
import type { customers } from '../../server/src/database/schema/organization';
import type { VisitRow } from '../../server/src/visits/serialize-visit';
import { formatTimestamp, getBusinessTimeMs } from './business-time';
import { COURIERS, SUPERVISORS } from './organization';
import { getOrderId, type PlannedOrder, type PlannedReview, type PlannedVisit } from './plan';
import type { PlanContext } from './plan-routes';
import { simulateUpload } from './visit-uploads';

export interface OrderRows {
  customer: typeof customers.$inferInsert;
  order: Omit<typeof orders.$inferSelect, 'scheduledDate' | 'changeXid'>;
  statusHistory: (typeof statusHistory.$inferInsert)[];
  visits: VisitRow[];
  auditEntries: (typeof auditEntries.$inferInsert)[];
}

function createAssignedOrder(plan: PlannedOrder): OrderRows {
  const {
    customer: { premises, ...customer },
    zone,
    assignedAtMs,
    reassignment,
    visits,
    routeStartedAtMs,
    ...values
  } = plan;
  const id = getOrderId(plan);
  const customerId = `c_${plan.receiptNumber}`;
  const assignedAt = formatTimestamp(assignedAtMs);
  return {
    customer: { ...customer, id: customerId, zoneId: zone.id },
    order: {
      ...values,
      id,
      customerId,
      zoneId: zone.id,
      formerCourierIds: [],
      requiredProof: [],
      cycle: null,
      proofIssue: null,
      frozenCustomer: null,
      createdAt: assignedAt,
      revisedAt: null,
      status: 'pending',
      rescheduledTo: null,
      searchText: buildOrderSearchText(plan.receiptNumber, customer),
      statusChangedAt: assignedAt,
      updatedAt: assignedAt,
      version: 1,
    },
    statusHistory: [{ orderId: id, event: 'assigned', status: 'pending', occurredAt: assignedAt }],
    visits: [],
    auditEntries: [],
  };
}

/** Replays the plan of one order, and returns the rows that the server would hold after it. */
export function buildOrderRows({ random, today }: PlanContext, plan: PlannedOrder): OrderRows {
  const rows = createAssignedOrder(plan);
  const { order } = rows;

  function recordStatus(
    event: StatusHistoryEvent,
    status: OrderStatus,
    timeMs: number,
    userId: string | null,
  ): void {
    const occurredAt = formatTimestamp(timeMs);
    if (status !== order.status) order.statusChangedAt = occurredAt;
    Object.assign(order, { status, updatedAt: occurredAt });
    rows.statusHistory.push({ orderId: order.id, event, status, occurredAt, userId });
  }

  function recordAudit(
    action: string,
    entityId: string,
    timeMs: number,
    userId: string | null,
  ): void {
    rows.auditEntries.push({
      action,
      entityId,
      at: formatTimestamp(timeMs),
      userId,
      deviceId: userId && `phone-${userId}`,
    });
  }

  function returnToPendingIfDue(): void {
    if (!order.rescheduledTo || getEffectiveStatus(order, today) === order.status) return;
    const timeMs = getBusinessTimeMs(order.rescheduledTo, 0);
    recordStatus('returned_to_pending', 'pending', timeMs, null);
    recordAudit('order.returned_to_pending', order.id, timeMs, null);
  }

  function applyOutcome(row: VisitRow, timeMs: number): void {
    for (const status of planVisitTransitions(order.status, row.outcome) ?? []) {
      recordStatus('status_changed', status, timeMs, row.courierId);
    }
    row.outcomeState = 'applied';
    order.rescheduledTo = row.rescheduledTo ?? order.rescheduledTo;
    order.version++;
  }

  function recordReview(
    row: VisitRow,
    { decision, timeMs, comment, reopensOrder }: PlannedReview,
  ): void {
    const reviewerId = SUPERVISORS.sofia.id;
    row.reviewState = decision;
    row.reviewComment = comment ?? null;
    row.reviewedBy = reviewerId;
    row.reviewedAt = formatTimestamp(timeMs);
    recordAudit(`review.${decision}`, row.id, timeMs, reviewerId);
    if (!reopensOrder) return;
    row.outcomeState = 'reopened';
    order.version++;
    recordStatus('reopened', 'pending', timeMs, reviewerId);
    recordAudit('order.reopened', order.id, timeMs, reviewerId);
  }

  function recordVisit(visit: PlannedVisit): void {
    const { review, timeMs } = visit;
    const { customer, zone } = plan;
    const snapshot = {
      receiptNumber: order.receiptNumber,
      customerId: order.customerId,
      customerName: customer.name,
      accountNumber: null,
      address: customer.address,
      lat: customer.lat,
      lng: customer.lng,
      dueDate: order.dueDate,
      highValue: order.highValue,
      zoneId: zone.id,
      zoneName: zone.name,
      contractorId: zone.contractorId,
      courierName:
        Object.values(COURIERS).find(({ id }) => id === plan.courierId)?.name ?? plan.courierId,
      isReconstructed: false,
    };
    const visitedOrder = { ...order, snapshot, polygon: zone.polygon };
    const { row, conflict } = simulateUpload(random, plan, visit, visitedOrder);
    rows.visits.push(row);
    recordAudit(`${row.kind}.recorded`, row.id, timeMs, row.courierId);
    if (!conflict || review?.decision === 'accepted') applyOutcome(row, timeMs);
    if (review) recordReview(row, review);
    returnToPendingIfDue();
  }

  if (plan.reassignment) {
    const { courierId, timeMs, userId } = plan.reassignment;
    Object.assign(order, {
      courierId,
      formerCourierIds: [plan.courierId],
      version: order.version + 1,
    });
    recordStatus('reassigned', 'pending', timeMs, userId);
    recordAudit('order.reassigned', order.id, timeMs, userId);
  }
  plan.visits.forEach(recordVisit);
  if (plan.routeStartedAtMs) {
    order.version++;
    recordStatus('status_changed', 'en_route', plan.routeStartedAtMs, order.courierId);
    recordAudit('order.route_started', order.id, plan.routeStartedAtMs, order.courierId);
  }
  return rows;
}
