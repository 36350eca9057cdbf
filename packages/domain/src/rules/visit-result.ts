import type { Order } from '../model/order';
import type { Visit } from '../model/visit';

export const VISIT_RESULTS = [
  'counted',
  'in_review',
  'proof_rejected',
  'reopened',
  'not_applied',
] as const;
export type VisitResult = (typeof VISIT_RESULTS)[number];

type VisitStates = Pick<Visit, 'kind' | 'outcomeState' | 'reviewState'>;

/** Returns `counted` when the visit is credited to its `courierId`, and otherwise why it is not. */
export function getVisitResult({ kind, outcomeState, reviewState }: VisitStates): VisitResult {
  if (kind === 'delivery' && reviewState === 'rejected') return 'proof_rejected';
  if (outcomeState === 'applied') return 'counted';
  return outcomeState === 'not_applied' && reviewState === 'pending' ? 'in_review' : outcomeState;
}

export function isVisitCounted(visit: VisitStates): boolean {
  return getVisitResult(visit) === 'counted';
}

/** True when one of the order's deliveries is counted. */
export function hasCountedDelivery(order: Pick<Order, 'status' | 'proofIssue'>): boolean {
  return order.status === 'delivered' && order.proofIssue === null;
}

/** Until an analyst accepts an `assignment_unknown` visit, its courier may not read its order. */
export function isOrderHiddenFromCourier({ reviewReasons, reviewState }: Visit): boolean {
  return reviewState !== 'accepted' && reviewReasons.includes('assignment_unknown');
}

/** Returns the visit without what the server derived from an order that its courier may not read. */
export function redactVisitForCourier(visit: Visit): Visit {
  if (!isOrderHiddenFromCourier(visit)) return visit;
  return {
    ...visit,
    ...(visit.kind === 'delivery' && { outOfZone: false }),
    distanceM: null,
    reviewReasons: visit.reviewReasons.filter(
      (reason) => reason === 'assignment_unknown' || reason === 'mistake_reported',
    ),
  };
}
