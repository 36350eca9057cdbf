import type { Order, ProofIssue } from '../model/order';
import { getVisitOutcome, getVisitTime, type Visit } from '../model/visit';
import { isOpenStatus } from './order-status';
import { getVisitResult, hasCountedDelivery } from './visit-result';

/** `status` is the effective one. */
type VisitedOrder = Pick<Order, 'status' | 'statusChangedAt' | 'proofIssue'>;

/** True when the order has its status from this visit, so that a reopening undoes the visit. */
export function isOutcomeInForce(visit: Visit, order: VisitedOrder): boolean {
  if (order.status !== getVisitOutcome(visit) || visit.outcomeState === 'reopened') return false;
  const isSimultaneous = Date.parse(order.statusChangedAt) === Date.parse(getVisitTime(visit));
  // An expired reschedule stays applied, so an order can have several.
  if (visit.outcomeState === 'applied') return order.status !== 'rescheduled' || isSimultaneous;
  return visit.kind === 'delivery' && !hasCountedDelivery(order) && isSimultaneous;
}

/** True when accepting the visit gives the order its outcome. A delivery overrides any incident. */
export function isAppliedOnAcceptance(visit: Visit, order: VisitedOrder): boolean {
  if (visit.outcomeState !== 'not_applied') return false;
  if (visit.kind === 'delivery') return !hasCountedDelivery(order);
  const isOutdated =
    order.status === 'rescheduled' &&
    Date.parse(order.statusChangedAt) > Date.parse(getVisitTime(visit));
  return isOpenStatus(order.status) && !isOutdated;
}

/** Derives `Order.proofIssue` from the order's status and all of its visits. */
export function computeProofIssue(status: Order['status'], visits: Visit[]): ProofIssue | null {
  const results = visits.filter(({ kind }) => kind === 'delivery').map(getVisitResult);
  if (results.includes('counted')) return null;
  if (results.includes('in_review')) return 'in_review';
  return status === 'delivered' && results.includes('proof_rejected') ? 'rejected' : null;
}
