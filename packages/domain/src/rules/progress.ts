import type { Progress } from '../contract/reports';
import type { Order } from '../model/order';

export const EMPTY_PROGRESS: Progress = {
  total: 0,
  pending: 0,
  enRoute: 0,
  delivered: 0,
  proofInReview: 0,
  proofRejected: 0,
  rejected: 0,
  rescheduled: 0,
};

const FIELD_BY_PROOF_ISSUE = { in_review: 'proofInReview', rejected: 'proofRejected' } as const;

/** Counts orders, or groups of `orderCount` equal orders, by effective status. */
export function sumProgress(
  orders: (Pick<Order, 'status' | 'proofIssue'> & { orderCount?: number })[],
): Progress {
  const progress = { ...EMPTY_PROGRESS };
  for (const { status, proofIssue, orderCount = 1 } of orders) {
    if (status === 'cancelled') continue;
    progress.total += orderCount;
    if (status === 'delivered' && proofIssue) {
      progress[FIELD_BY_PROOF_ISSUE[proofIssue]] += orderCount;
    } else {
      progress[status === 'en_route' ? 'enRoute' : status] += orderCount;
    }
  }
  return progress;
}

export const MIN_PACE_VISIT_COUNT = 5;

export interface Pace {
  firstVisitAt: string | null;
  visitCount: number;
  remainingCount: number;
}

/** Measures the pace up to `now`, so that the estimate recedes while a courier records nothing. */
export function estimateFinishTime(
  { firstVisitAt, visitCount, remainingCount }: Pace,
  now: Date,
): string | null {
  if (!firstVisitAt || visitCount < MIN_PACE_VISIT_COUNT || remainingCount === 0) return null;
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(firstVisitAt));
  return new Date(now.getTime() + (elapsedMs / visitCount) * remainingCount).toISOString();
}
