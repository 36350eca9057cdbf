import type {
  BulkReviewRequest,
  Order,
  OrderPage,
  ReviewGroupList,
  ReviewItem,
  ReviewPage,
  ReviewRequest,
  Visit,
} from '@constancia/domain';
import { isPositionVerifiable } from '@constancia/domain';
import type { OutboxItem } from '../outbox/outboxItem';

type OverlaidOrder = Pick<Order, 'id' | 'courierId' | 'priority' | 'status' | 'rescheduledTo'>;
type Decision = Omit<BulkReviewRequest, 'visitIds'> &
  Pick<ReviewRequest, 'replacedDecision'> & { decidedAt: string };

/** A supervisor's writes that a server result can lack, indexed by the records that they change. */
export interface WriteOverlay {
  writesByOrderId: Map<string, OutboxItem[]>;
  decisionsByVisitId: Map<string, Decision[]>;
}

export function buildWriteOverlay(writes: readonly OutboxItem[]): WriteOverlay {
  const overlay: WriteOverlay = { writesByOrderId: new Map(), decisionsByVisitId: new Map() };
  for (const write of writes) {
    const skippedIds = new Set(write.skippedRecords?.map(({ id }) => id));
    const appendValue = <Value>(index: Map<string, Value[]>, ids: string[], value: Value): void => {
      for (const id of ids) {
        if (!skippedIds.has(id)) index.set(id, [...(index.get(id) ?? []), value]);
      }
    };
    if (write.kind === 'review' || write.kind === 'bulk_review') {
      const visitIds = write.kind === 'review' ? [write.payload.visitId] : write.payload.visitIds;
      const decision = { ...write.payload, decidedAt: write.createdAt };
      appendValue(overlay.decisionsByVisitId, visitIds, decision);
    }
    if (write.kind === 'bulk_assignment' || write.kind === 'bulk_priority') {
      appendValue(overlay.writesByOrderId, write.payload.orderIds, write);
    }
    if (write.orderId !== null) appendValue(overlay.writesByOrderId, [write.orderId], write);
  }
  return overlay;
}

const REOPENED_FIELDS = { status: 'pending', rescheduledTo: null, proofIssue: null } as const;

function applyOrderWrite<Value extends OverlaidOrder>(order: Value, write: OutboxItem): Value {
  switch (write.kind) {
    case 'assignment':
    case 'bulk_assignment': {
      const { courierId, expectedCourierId = order.courierId } = write.payload;
      if (expectedCourierId !== order.courierId) return order;
      return {
        ...order,
        courierId,
        status: order.status === 'en_route' ? 'pending' : order.status,
      };
    }
    case 'priority':
    case 'bulk_priority':
      return { ...order, priority: write.payload.priority };
    case 'status':
      return { ...order, ...REOPENED_FIELDS };
    case 'review':
      return write.payload.reopen ? { ...order, ...REOPENED_FIELDS } : order;
    default:
      return order;
  }
}

/** Returns the order as it is once the server has applied the overlay's writes. */
export function overlayOrder<Value extends OverlaidOrder>(
  order: Value,
  { writesByOrderId }: WriteOverlay,
): Value {
  return (writesByOrderId.get(order.id) ?? []).reduce(applyOrderWrite, order);
}

export function hasPositionReset(orderId: string, { writesByOrderId }: WriteOverlay): boolean {
  return writesByOrderId.get(orderId)?.some(({ kind }) => kind === 'position_reset') ?? false;
}

/** Returns the last decision that applies. One that expects another `reviewState` does not. */
function findDecision(visit: Visit, { decisionsByVisitId }: WriteOverlay): Decision | undefined {
  return decisionsByVisitId.get(visit.id)?.reduce<Decision | undefined>((current, next) => {
    const reviewState = current?.decision ?? visit.reviewState;
    return (next.replacedDecision ?? 'pending') === reviewState ? next : current;
  }, undefined);
}

export function overlayVisit(visit: Visit, overlay: WriteOverlay): Visit {
  const decision = findDecision(visit, overlay);
  if (!decision) return visit;
  return {
    ...visit,
    reviewState: decision.decision,
    reviewComment: decision.comment || null,
    reviewedAt: decision.decidedAt,
  };
}

export function overlayReviewItem(item: ReviewItem, overlay: WriteOverlay): ReviewItem {
  const decision = findDecision(item.visit, overlay);
  const isPositionSource = decision
    ? decision.updateCustomerPosition === true && isPositionVerifiable(item.visit)
    : item.isVerifiedPositionSource;
  return {
    ...item,
    visit: overlayVisit(item.visit, overlay),
    order: overlayOrder(item.order, overlay),
    reviewerName: decision ? null : item.reviewerName,
    isVerifiedPositionSource: isPositionSource && !hasPositionReset(item.order.id, overlay),
  };
}

export type ReviewList = Pick<ReviewPage, 'items' | 'counts'>;

/** Joins the pages. A pending item that the overlay decides leaves the list and its count. */
export function buildReviewList(pages: ReviewPage[], overlay: WriteOverlay): ReviewList {
  const counts = { delivery: 0, incident: 0, ...pages[0]?.counts };
  const items: ReviewItem[] = [];
  for (const item of pages.flatMap((page) => page.items)) {
    if (item.visit.reviewState === 'pending' && findDecision(item.visit, overlay)) {
      counts[item.visit.kind] -= 1;
    } else {
      items.push(overlayReviewItem(item, overlay));
    }
  }
  return { items, counts };
}

/** Removes the visits that the overlay decides, and the groups that this leaves empty. */
export function overlayReviewGroups(
  list: ReviewGroupList,
  { decisionsByVisitId }: WriteOverlay,
): ReviewGroupList {
  const counts = { ...list.counts };
  const items = list.items.flatMap((group) => {
    const visitIds = group.visitIds.filter((id) => !decisionsByVisitId.has(id));
    counts[group.kind] -= group.visitIds.length - visitIds.length;
    return visitIds.length > 0 ? [{ ...group, visitIds }] : [];
  });
  return { ...list, items, counts };
}

export type OrderList = Pick<OrderPage, 'counts' | 'isTruncated'> & {
  orders: Order[];
  courierNames: Record<string, string>;
};

/** Joins the pages. An order that the overlay reassigns leaves the list of `courierId`. */
export function buildOrderList(
  pages: OrderPage[],
  courierId: string | undefined,
  overlay: WriteOverlay,
): OrderList {
  // An order whose sort position changes between two page requests arrives twice.
  const orderById = new Map(pages.flatMap(({ items }) => items).map((order) => [order.id, order]));
  const orders = [...orderById.values()]
    .map((order) => overlayOrder(order, overlay))
    .filter((order) => courierId === undefined || order.courierId === courierId);
  const counts = pages[0]?.counts;
  const removedCount = orderById.size - orders.length;
  return {
    orders,
    counts: counts && { ...counts, total: counts.total - removedCount },
    isTruncated: pages[0]?.isTruncated,
    courierNames: Object.assign({}, ...pages.map(({ courierNames }) => courierNames)),
  };
}
