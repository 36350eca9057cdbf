import type { Order } from '../model/order';
import type { Visit } from '../model/visit';

export const ORDER_RESULTS = [
  'delivered_on_time',
  'delivered_late',
  'in_review',
  'proof_rejected',
  'not_delivered',
  'open',
  'cancelled',
] as const;
export type OrderResult = (typeof ORDER_RESULTS)[number];

/**
 * Returns the order's result for billing. Contractors are paid on it, so a counted delivery that a
 * supervisor has yet to decide is still `in_review`.
 */
export function getOrderResult(
  { status, proofIssue }: Pick<Order, 'status' | 'proofIssue'>,
  countedDelivery: Pick<Visit, 'onTime' | 'reviewState'> | undefined,
): OrderResult {
  if (status === 'cancelled') return 'cancelled';
  if (proofIssue === 'in_review') return 'in_review';
  if (status === 'rejected') return 'not_delivered';
  if (status !== 'delivered') return 'open';
  if (!countedDelivery) return 'proof_rejected';
  if (countedDelivery.reviewState === 'pending') return 'in_review';
  return countedDelivery.onTime ? 'delivered_on_time' : 'delivered_late';
}
