import type { AssignmentRequest, StatusRequest } from '../contract/order-writes';
import type { Priority } from '../model/order';
import { MAX_POSTGRES_INTEGER } from '../model/primitives';
import { getVisitTime } from '../model/visit';
import { findAssigneeDefect, planReassignment, type Assignee } from './order-assignment';
import { findContentConflict, findWriteConflict } from './order-conflict';
import { listOrderNotifications } from './order-notifications';
import {
  extendPlan,
  RuleError,
  undoVisits,
  type CommandContext,
  type OrderPlan,
  type PlannedOrder,
  type PlanStep,
} from './order-plan';
import { isOpenStatus, validateStatusTransition } from './order-status';
import { getVisitStatusChange, planStatusChange, type StatusChange } from './status-change';
import { isOutcomeInForce } from './visit-effect';
import { getVisitResult } from './visit-result';

export type StatusStep = Required<Pick<PlanStep, 'changes' | 'history'>>;

/** Returns `planStatusChange` as the user `userId` makes it, which increases the version. */
export function buildStatusStep(
  order: Pick<PlannedOrder, 'status' | 'rescheduledTo' | 'version'>,
  change: StatusChange,
  userId: string,
): StatusStep {
  const { changes, history } = planStatusChange(order, change);
  return {
    changes: Object.assign(changes, { version: order.version + 1 }),
    history: history.map((entry) => Object.assign(entry, { userId })),
  };
}

/** Applies a later visit that conflicted only because it was resent before the reopening. */
function applyOvertakingVisit(plan: OrderPlan, undoneVisitTime: string): OrderPlan {
  const { order } = plan;
  const held = plan.visits.find(
    (visit) =>
      getVisitResult(visit) === 'in_review' &&
      String(visit.reviewReasons) === 'order_conflict' &&
      visit.courierId === order.courierId &&
      Date.parse(getVisitTime(visit)) > Date.parse(undoneVisitTime) &&
      !findContentConflict(order, visit),
  );
  if (!held) return plan;
  const details = { orderId: order.id, outcomeState: 'applied' } as const;
  const reviewState = held.kind === 'delivery' ? 'none' : 'pending';
  return extendPlan(plan, {
    ...buildStatusStep(order, getVisitStatusChange(held), held.courierId),
    visit: { ...held, ...details, reviewState, reviewReasons: [], orderVersion: order.version + 1 },
    auditEvents: [{ action: 'review.outcome_changed', entityId: held.id, details }],
  });
}

/** Returns the order to pending, and undoes the visit from which it had its status. */
export function planReopening(
  plan: OrderPlan,
  { occurredAt, isResent }: Pick<StatusRequest, 'occurredAt' | 'isResent'>,
  userId: string,
): OrderPlan {
  const { order } = plan;
  const { id: orderId, receiptNumber } = order;
  const step = buildStatusStep(order, { status: 'pending', occurredAt }, userId);
  // A rejected delivery stays not_applied, so that it applies again if that decision is changed.
  const undonePlan = undoVisits(
    plan,
    (visit) => isOutcomeInForce(visit, order) && getVisitResult(visit) !== 'proof_rejected',
  );
  const reopenedPlan = extendPlan(undonePlan, {
    ...step,
    notifications: [
      { userId: order.courierId, orderId, content: { event: 'order_reopened', receiptNumber } },
    ],
    auditEvents: [
      {
        action: 'order.reopened',
        entityId: orderId,
        details: { status: 'pending', rescheduledTo: null },
      },
    ],
  });
  return isResent ? applyOvertakingVisit(reopenedPlan, order.statusChangedAt) : reopenedPlan;
}

/** A courier starts the route, or a supervisor reopens the order. */
export function planStatusRequest(
  plan: OrderPlan,
  request: StatusRequest,
  { actor }: CommandContext,
): OrderPlan {
  const { order } = plan;
  const { status, version, occurredAt } = request;
  const courierId = actor.role === 'courier' ? actor.id : undefined;
  const conflict = findWriteConflict(order, request, courierId);
  if (conflict) throw new RuleError('order_conflict', conflict);
  if (!validateStatusTransition(order.status, status, courierId ? 'courier' : 'supervisor')) {
    // A resent reopening can arrive before the resent visit that it undoes.
    if (!courierId && version > order.version) {
      throw new RuleError('not_found', `orderId=${order.id} has not reached version=${version}`);
    }
    throw new RuleError(
      'invalid_transition',
      `role=${actor.role} cannot move orderId=${order.id} from status=${order.status} to status=${status}`,
    );
  }
  if (status === 'pending') return planReopening(plan, request, actor.id);
  if (status !== 'en_route') {
    throw new RuleError(
      'invalid_transition',
      `status=${status} is set by POST /deliveries or POST /incidents`,
    );
  }
  return extendPlan(plan, {
    ...buildStatusStep(order, { status, occurredAt }, actor.id),
    auditEvents: [{ action: 'order.route_started', entityId: order.id, details: { status } }],
  });
}

function assertOrderOpen({ id, status }: PlannedOrder, field: keyof PlannedOrder): void {
  if (isOpenStatus(status)) return;
  throw new RuleError(
    'invalid_transition',
    `Cannot change ${field} of orderId=${id} with status=${status}`,
  );
}

export interface Assignment extends Omit<AssignmentRequest, 'id'> {
  /** The user whose id is `courierId`. */
  assignee: Assignee | undefined;
  /** The order's position in the assignee's route. */
  routeSequence: number;
}

export function planAssignment(
  plan: OrderPlan,
  { courierId, expectedCourierId = plan.order.courierId, assignee, routeSequence }: Assignment,
  { actor, now }: CommandContext,
): OrderPlan {
  const { order } = plan;
  assertOrderOpen(order, 'courierId');
  if (courierId === order.courierId) return plan;
  if (expectedCourierId !== order.courierId) {
    throw new RuleError(
      'order_conflict',
      `orderId=${order.id} has courierId=${order.courierId}, not expectedCourierId=${expectedCourierId}`,
    );
  }
  const defect = findAssigneeDefect(assignee, { courierId, zoneId: order.zoneId });
  if (defect) throw new RuleError('courier_not_eligible', defect);
  const { changes, historyEntry } = planReassignment(order, courierId, now);
  const details = { courierId, previousCourierId: order.courierId };
  return extendPlan(plan, {
    changes: { ...changes, routeSequence: Math.min(routeSequence, MAX_POSTGRES_INTEGER) },
    history: [{ ...historyEntry, userId: actor.id }],
    notifications: listOrderNotifications({ ...order, courierId }, order),
    auditEvents: [{ action: 'order.reassigned', entityId: order.id, details }],
  });
}

/** Leaves the version unchanged, so that it cannot invalidate a queued delivery. */
export function planPriorityChange(plan: OrderPlan, priority: Priority): OrderPlan {
  const { order } = plan;
  assertOrderOpen(order, 'priority');
  if (priority === order.priority) return plan;
  return extendPlan(plan, {
    changes: { priority },
    notifications: listOrderNotifications({ ...order, priority }, order),
    auditEvents: [{ action: 'order.priority_changed', entityId: order.id, details: { priority } }],
  });
}
