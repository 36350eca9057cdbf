import type { Order, ReviewItem, ReviewListQuery, ReviewPage, Visit } from '@constancia/domain';
import type { OutboxItem } from '../outbox/outboxItem';

/** Returns the order as it will be once the server accepts `unsentItems`. */
export function applyQueuedOrderWrites<Value extends Order>(
  order: Value,
  unsentItems: readonly OutboxItem[],
): Value {
  return unsentItems.reduce((current, item) => {
    if (item.orderId !== order.id) return current;
    switch (item.kind) {
      case 'assignment':
        return { ...current, courierId: item.payload.courierId };
      case 'priority':
        return { ...current, priority: item.payload.priority };
      case 'status':
        return { ...current, status: item.payload.status, rescheduledTo: null };
      default:
        return current;
    }
  }, order);
}

/** A decision that the server already holds stands, whatever is queued. */
export function applyQueuedDecision(visit: Visit, unsentItems: readonly OutboxItem[]): Visit {
  if (visit.reviewState !== 'pending') return visit;
  for (const { kind, payload, createdAt } of unsentItems) {
    if (kind !== 'review' || payload.visitId !== visit.id) continue;
    return {
      ...visit,
      reviewState: payload.decision,
      reviewComment: payload.comment || null,
      reviewedAt: createdAt,
    };
  }
  return visit;
}

export type ReviewList = Pick<ReviewPage, 'items' | 'counts'>;

/** Joins the pages. An item with a queued decision leaves the pending list and its count. */
export function buildReviewList(
  pages: ReviewPage[],
  state: ReviewListQuery['state'],
  unsentItems: readonly OutboxItem[],
): ReviewList {
  const counts = { delivery: 0, incident: 0, ...pages[0]?.counts };
  const items: ReviewItem[] = [];
  for (const item of pages.flatMap((page) => page.items)) {
    if (state === 'pending' && applyQueuedDecision(item.visit, unsentItems) !== item.visit) {
      counts[item.visit.kind] -= 1;
    } else {
      items.push(item);
    }
  }
  return { items, counts };
}
