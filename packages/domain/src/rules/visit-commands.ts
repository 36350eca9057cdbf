import type { ReviewRequest } from '../contract/reviews';
import type { MistakeRequest, VisitRequest } from '../contract/visits';
import { getVisitTime, sortReviewReasons, type Visit } from '../model/visit';
import { getBusinessDate } from './business-date';
import { planReassignment } from './order-assignment';
import { buildStatusStep, planReopening, type StatusStep } from './order-commands';
import {
  extendPlan,
  getPlannedVisit,
  RuleError,
  undoVisits,
  type CommandContext,
  type OrderPlan,
  type PlannedOrder,
} from './order-plan';
import { getRescheduleRange } from './order-status';
import { canAcceptVisit, isAnalyst } from './review-policy';
import { getVisitStatusChange } from './status-change';
import { isAppliedOnAcceptance, isOutcomeInForce } from './visit-effect';
import { getVisitResult, hasCountedDelivery, isOrderHiddenFromCourier } from './visit-result';

export function assertRescheduleDateValid(request: VisitRequest, timeZone: string): void {
  if (request.kind === 'delivery' || request.rescheduledTo === null) return;
  const { from, to } = getRescheduleRange(getBusinessDate(request.createdAt, timeZone));
  if (request.rescheduledTo >= from && request.rescheduledTo <= to) return;
  throw new RuleError(
    'invalid_reschedule_date',
    `rescheduledTo=${request.rescheduledTo} is outside the range ${from} to ${to}`,
  );
}

/** Returns what a newly applied or newly held visit does to its order. It needs no other visit. */
export function buildVisitStep(
  order: Pick<PlannedOrder, 'status' | 'rescheduledTo' | 'version' | 'proofIssue'>,
  visit: Visit,
): StatusStep {
  const isDelivery = visit.kind === 'delivery';
  if (visit.outcomeState !== 'applied') {
    const isOnlyProof = isDelivery && !hasCountedDelivery(order);
    return { changes: isOnlyProof ? { proofIssue: 'in_review' } : {}, history: [] };
  }

  const step = buildStatusStep(order, getVisitStatusChange(visit), visit.courierId);
  if (isDelivery) step.changes.proofIssue = null;
  return step;
}

function moveToDeliveringCourier(
  plan: OrderPlan,
  { kind, courierId }: Visit,
  { actor, now }: CommandContext,
): OrderPlan {
  if (kind !== 'delivery' || courierId === plan.order.courierId) return plan;
  const { changes, historyEntry } = planReassignment(plan.order, courierId, now);
  return extendPlan(plan, {
    // The status change of the same write increases the version.
    changes: { ...changes, version: plan.order.version },
    history: [{ ...historyEntry, userId: actor.id }],
  });
}

function applyAcceptedVisit(plan: OrderPlan, visit: Visit, context: CommandContext): OrderPlan {
  const { order } = plan;
  if (isOutcomeInForce(visit, order) && visit.courierId === order.courierId) {
    return extendPlan(plan, { visit: { ...visit, outcomeState: 'applied' } });
  }
  const getCreditKey = (credited: Visit): string =>
    `${credited.courierId},${getBusinessDate(getVisitTime(credited), context.timeZone)}`;
  // Reports count applied visits, and an order counts once a day for each courier.
  const isSuperseded = (other: Visit): boolean =>
    other.outcomeState === 'applied' &&
    (isOutcomeInForce(other, order) || getCreditKey(other) === getCreditKey(visit));
  const movedPlan = moveToDeliveringCourier(undoVisits(plan, isSuperseded), visit, context);

  const applied: Visit = { ...visit, outcomeState: 'applied', orderVersion: order.version + 1 };
  const step = buildVisitStep(movedPlan.order, applied);
  const { status, rescheduledTo } = step.changes;
  const { id: orderId, receiptNumber } = order;
  const content = { event: 'order_resolved_by_review', receiptNumber } as const;
  return extendPlan(movedPlan, {
    ...step,
    visit: applied,
    notifications: [{ userId: order.courierId, orderId, content }],
    auditEvents: [
      {
        action: 'order.resolved_by_review',
        entityId: orderId,
        details: { status, rescheduledTo, courierId: movedPlan.order.courierId },
      },
    ],
  });
}

export type Decision = Omit<ReviewRequest, 'id' | 'updateCustomerPosition'>;

function assertDecisionPermitted(
  visit: Visit,
  { decision, replacedDecision, isResent }: Decision,
  { actor }: CommandContext,
): void {
  const expectedState = replacedDecision ?? 'pending';
  // A resent visit has no route signals until the integrity job has run again.
  const isAwaitingSignals = isResent && visit.reviewState === 'none';
  if (visit.reviewState !== expectedState && !isAwaitingSignals) {
    throw new RuleError(
      'review_already_decided',
      `visitId=${visit.id} has reviewState=${visit.reviewState}, expected ${expectedState}`,
      visit,
    );
  }
  if (replacedDecision && !isAnalyst(actor)) {
    throw new RuleError('analyst_required', `replacedDecision requires contractorId=null`);
  }
  if (decision === 'accepted' && !canAcceptVisit(actor, visit)) {
    throw new RuleError(
      'analyst_required',
      `Accepting visitId=${visit.id} with reviewReasons=${String(visit.reviewReasons)} requires contractorId=null`,
    );
  }
}

/** A withdrawn delivery stops counting. An incident stands until its order is reopened. */
function withdrawDelivery(visit: Visit): Visit {
  const isAppliedDelivery = visit.kind === 'delivery' && visit.outcomeState === 'applied';
  return isAppliedDelivery ? { ...visit, outcomeState: 'not_applied' } : visit;
}

export function planDecision(
  plan: OrderPlan,
  request: Decision,
  context: CommandContext,
): OrderPlan {
  const { visitId, decision, comment, reopen, replacedDecision } = request;
  const { order } = plan;
  const visit = getPlannedVisit(plan, visitId);
  assertDecisionPermitted(visit, request, context);
  const decided: Visit = {
    ...visit,
    reviewState: decision,
    reviewComment: comment || null,
    reviewedAt: context.now,
  };
  const details = { orderId: order.id, comment, replacedDecision };
  const auditedPlan = extendPlan(plan, {
    auditEvents: [{ action: `review.${decision}`, entityId: visitId, details }],
  });
  if (decision === 'accepted') {
    return isAppliedOnAcceptance(visit, order)
      ? applyAcceptedVisit(auditedPlan, decided, context)
      : extendPlan(auditedPlan, { visit: decided });
  }
  const receiptNumber = isOrderHiddenFromCourier(visit) ? order.id : order.receiptNumber;
  const content = { event: 'visit_rejected', receiptNumber, comment } as const;
  const rejectedPlan = extendPlan(auditedPlan, {
    visit: withdrawDelivery(decided),
    notifications: [{ userId: visit.courierId, orderId: order.id, content }],
  });
  if (!isOutcomeInForce(visit, order)) return rejectedPlan;

  // A delivery that was accepted while the rejected one counted takes its place.
  const replacement = rejectedPlan.visits.find(
    (other) =>
      other.kind === 'delivery' &&
      other.reviewState === 'accepted' &&
      isAppliedOnAcceptance(other, rejectedPlan.order),
  );
  if (replacement) {
    const details = { orderId: order.id, outcomeState: 'applied' };
    return extendPlan(applyAcceptedVisit(rejectedPlan, replacement, context), {
      auditEvents: [{ action: 'review.outcome_changed', entityId: replacement.id, details }],
    });
  }
  return reopen
    ? planReopening(
        rejectedPlan,
        { occurredAt: context.now, isResent: request.isResent },
        context.actor.id,
      )
    : rejectedPlan;
}

/** True for a delivery that counts or may still count, and has no undecided report. */
export function canReportMistake(visit: Visit): boolean {
  const result = visit.kind === 'delivery' && getVisitResult(visit);
  return (
    result === 'counted' ||
    (result === 'in_review' && !visit.reviewReasons.includes('mistake_reported'))
  );
}

export function applyMistakeReport(visit: Visit): Visit {
  if (!canReportMistake(visit)) return visit;
  return {
    ...withdrawDelivery(visit),
    reviewState: 'pending',
    reviewReasons: sortReviewReasons([...visit.reviewReasons, 'mistake_reported']),
    reviewComment: null,
    reviewedAt: null,
  };
}

/** Withdraws a delivery at its courier's request. Only a supervisor then reopens the order. */
export function planMistakeReport(
  plan: OrderPlan,
  { visitId, reportedAt }: MistakeRequest,
  { actor }: CommandContext,
): OrderPlan {
  const visit = getPlannedVisit(plan, visitId);
  if (visit.kind !== 'delivery' || visit.courierId !== actor.id) {
    throw new RuleError(
      'not_found',
      `No delivery of courierId=${actor.id} with visitId=${visitId}`,
    );
  }
  // After a restore, the decision on this report can arrive first. Only then has it no reason.
  const isDecided =
    visit.reviewReasons.length === 0 && Date.parse(visit.reviewedAt ?? '') > Date.parse(reportedAt);
  if (isDecided || !canReportMistake(visit)) return plan;
  const details = { orderId: visit.orderId, reportedAt, previousReviewState: visit.reviewState };
  return extendPlan(plan, {
    visit: applyMistakeReport(visit),
    auditEvents: [{ action: 'review.mistake_reported', entityId: visitId, details }],
  });
}
