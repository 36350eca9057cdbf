import {
  buildOrderSearchText,
  buildStatusStep,
  buildVisitStep,
  createOrderPlan,
  extendPlan,
  getEffectiveStatus,
  listOrderNotifications,
  planDecision,
  planMistakeReport,
  planReassignment,
  type CommandContext,
  type OrderPlan,
  type OrderStatus,
  type PlanStep,
  type StatusHistoryEvent,
  type VisitSnapshot,
} from '@constancia/domain';
import type { auditEntries } from '../../server/src/database/schema/audit';
import type { orders, statusHistory } from '../../server/src/database/schema/orders';
import type { customers } from '../../server/src/database/schema/organization';
import type { VisitRow } from '../../server/src/visits/serialize-visit';
import { BUSINESS_TIME_ZONE, formatTimestamp, getBusinessTimeMs } from './business-time';
import type { PlannedNotification } from './notification-rows';
import { COURIERS, INACTIVE_COURIER, SUPERVISORS } from './organization';
import { getOrderId, type PlannedOrder, type PlannedVisit } from './plan';
import type { PlanContext } from './plan-routes';
import { simulateUpload } from './visit-uploads';

export interface OrderRows {
  customer: typeof customers.$inferInsert;
  order: typeof orders.$inferInsert;
  statusHistory: (typeof statusHistory.$inferInsert)[];
  visits: VisitRow[];
  auditEntries: (typeof auditEntries.$inferInsert)[];
  notifications: PlannedNotification[];
}

const getCustomerId = ({ accountNumber }: PlannedOrder): string => `c_${accountNumber}`;

function buildSnapshot(plan: PlannedOrder, courierId: string): VisitSnapshot {
  const { receiptNumber, accountNumber, dueDate, highValue, zone } = plan;
  const { name: customerName, address, lat, lng } = plan.customer;
  return {
    receiptNumber,
    customerId: getCustomerId(plan),
    customerName,
    accountNumber,
    address,
    lat,
    lng,
    dueDate,
    highValue,
    zoneId: zone.id,
    zoneName: zone.name,
    contractorId: zone.contractorId,
    courierName:
      [...Object.values(COURIERS), INACTIVE_COURIER].find(({ id }) => id === courierId)?.name ??
      courierId,
    isReconstructed: false,
  };
}

/** Replays one order through the domain's commands, and returns the rows that a server would hold. */
export function buildOrderRows({ random, today }: PlanContext, plan: PlannedOrder): OrderRows {
  const { receiptNumber, qrValue, dueDate, highValue, unattendedAllowed, cycle } = plan;
  const { requiredProof = [], accountNumber, accessNote, reassignment, cancellation } = plan;
  const { premises, ...address } = plan.customer;
  const [id, customerId, zoneId] = [getOrderId(plan), getCustomerId(plan), plan.zone.id];
  const createdAt = formatTimestamp(plan.assignedAtMs);
  const importedFields = {
    qrValue,
    customerId,
    dueDate,
    highValue,
    unattendedAllowed,
    requiredProof,
    cycle,
    createdAt,
  };
  const rows: Omit<OrderRows, 'order'> = {
    customer: { ...address, id: customerId, zoneId, accountNumber, accessNote },
    statusHistory: [{ orderId: id, event: 'assigned', status: 'pending', occurredAt: createdAt }],
    visits: [],
    auditEntries: [],
    notifications: [],
  };
  let updatedAt = createdAt;
  let state = createOrderPlan(
    {
      ...importedFields,
      id,
      receiptNumber,
      zoneId,
      courierId: plan.courierId,
      formerCourierIds: [],
      priority: plan.priority,
      routeSequence: plan.routeSequence,
      status: 'pending',
      statusChangedAt: createdAt,
      rescheduledTo: null,
      proofIssue: null,
      version: 1,
      customer: address,
    },
    [],
  );

  /** `userId` is null for the company's systems. */
  function runCommand(
    timeMs: number,
    userId: string | null,
    command: (context: CommandContext) => OrderPlan,
  ): void {
    const at = (updatedAt = formatTimestamp(timeMs));
    const role = userId === SUPERVISORS.sofia.id ? 'supervisor' : 'courier';
    const actor = { id: userId ?? '', role, contractorId: null, readOnly: false };
    const result = command({ actor, now: at, timeZone: BUSINESS_TIME_ZONE });
    const deviceId = userId && `phone-${userId}`;
    rows.statusHistory.push(...result.history.map((entry) => ({ ...entry, orderId: id })));
    rows.auditEntries.push(
      ...result.auditEvents.map((event) => ({ ...event, at, userId, deviceId })),
    );
    rows.notifications.push(
      ...result.notifications.map((notification) => ({ ...notification, timeMs })),
    );
    state = createOrderPlan(result.order, result.visits);
  }

  const runStep = (timeMs: number, userId: string | null, step: PlanStep, action: string): void =>
    runCommand(timeMs, userId, () =>
      extendPlan(state, {
        ...step,
        auditEvents: [{ action, entityId: step.visit?.id ?? id, details: {} }],
      }),
    );

  function setStatus(timeMs: number, event: StatusHistoryEvent, status: OrderStatus): void {
    const occurredAt = formatTimestamp(timeMs);
    const history = [{ event, status, occurredAt, userId: null }];
    runStep(
      timeMs,
      null,
      { changes: { status, statusChangedAt: occurredAt }, history },
      `order.${event}`,
    );
  }

  function recordVisit(plannedVisit: PlannedVisit): void {
    const { review, timeMs, mistakeReportedAtMs, uploadValues } = plannedVisit;
    const courierId = uploadValues?.courierId ?? plan.courierId;
    const { visit, row } = simulateUpload(random, plan, plannedVisit, {
      ...state.order,
      ...importedFields,
      polygon: plan.zone.polygon,
      snapshot: buildSnapshot(plan, courierId),
    });
    if (plannedVisit.areFilesMissing) {
      Object.assign(visit, { reviewState: 'pending', reviewReasons: ['evidence_missing'] });
    }
    rows.visits.push(row);
    runStep(
      timeMs,
      courierId,
      { visit, ...buildVisitStep(state.order, visit) },
      `${visit.kind}.recorded`,
    );
    const visitId = visit.id;
    if (mistakeReportedAtMs) {
      runCommand(mistakeReportedAtMs, courierId, (context) =>
        planMistakeReport(state, { id: visitId, visitId, reportedAt: context.now }, context),
      );
    }
    if (review) {
      const { decision, comment = '', reopensOrder: reopen } = review;
      runCommand(review.timeMs, SUPERVISORS.sofia.id, (context) =>
        planDecision(state, { visitId, decision, comment, reopen }, context),
      );
      row.reviewedBy = SUPERVISORS.sofia.id;
    }
    if (review?.verifiesPosition) {
      Object.assign(rows.customer, {
        verifiedLat: visit.lat,
        verifiedLng: visit.lng,
        verifiedVisitId: visitId,
      });
    }
    const { rescheduledTo, status } = state.order;
    if (rescheduledTo && getEffectiveStatus(state.order, today) !== status) {
      setStatus(getBusinessTimeMs(rescheduledTo, 0), 'returned_to_pending', 'pending');
    }
  }

  if (reassignment) {
    const { courierId, timeMs, userId } = reassignment;
    const { changes, historyEntry } = planReassignment(
      state.order,
      courierId,
      formatTimestamp(timeMs),
    );
    const notifications = userId
      ? listOrderNotifications({ ...state.order, courierId }, state.order)
      : [];
    runStep(
      timeMs,
      userId,
      { changes, history: [{ ...historyEntry, userId }], notifications },
      'order.reassigned',
    );
  }
  if (cancellation) setStatus(cancellation.timeMs, 'cancelled', 'cancelled');
  if (cancellation?.restoredAtMs) setStatus(cancellation.restoredAtMs, 'restored', 'pending');
  plan.visits.forEach(recordVisit);
  if (plan.routeStartedAtMs) {
    const { courierId } = state.order;
    const change = {
      status: 'en_route',
      occurredAt: formatTimestamp(plan.routeStartedAtMs),
    } as const;
    runStep(
      plan.routeStartedAtMs,
      courierId,
      buildStatusStep(state.order, change, courierId),
      'order.route_started',
    );
  }

  const searchText = buildOrderSearchText(receiptNumber, address);
  return {
    ...rows,
    order: { ...state.order, ...importedFields, searchText, updatedAt },
    visits: rows.visits.map((row) => ({
      ...row,
      ...state.visits.find((visit) => visit.id === row.id),
    })),
  };
}
