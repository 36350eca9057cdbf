import type {
  Order,
  OrderCounts,
  OrderPage,
  ReviewItem,
  ReviewPage,
  Visit,
} from '@constancia/domain';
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
  unsentItems: readonly OutboxItem[],
): ReviewList {
  const counts = { delivery: 0, incident: 0, ...pages[0]?.counts };
  const items: ReviewItem[] = [];
  for (const item of pages.flatMap((page) => page.items)) {
    if (applyQueuedDecision(item.visit, unsentItems) !== item.visit) {
      counts[item.visit.kind] -= 1;
    } else {
      items.push(item);
    }
  }
  return { items, counts };
}

/** Joins the pages. An order with a queued reassignment leaves the list of `courierId`. */
export function buildOrderList(
  pages: OrderPage[],
  courierId: string | undefined,
  unsentItems: readonly OutboxItem[],
): { orders: Order[]; counts?: OrderCounts } {
  // An order whose sort position changes between two page requests arrives twice.
  const orderById = new Map(pages.flatMap(({ items }) => items).map((order) => [order.id, order]));
  const orders = [...orderById.values()]
    .map((order) => applyQueuedOrderWrites(order, unsentItems))
    .filter((order) => courierId === undefined || order.courierId === courierId);
  const counts = pages[0]?.counts;
  const removedCount = orderById.size - orders.length;
  return { orders, counts: counts && { ...counts, total: counts.total - removedCount } };
}
