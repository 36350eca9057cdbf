import {
  getBusinessDate,
  getScheduledDate,
  hasCountedDelivery,
  isOverdue,
} from '@constancia/domain';
import type { OutcomeCounts } from '@constancia/domain';
import { createBusinessDateResolver } from './businessDateResolver';
import type { LocalOrder } from './localOrder';
import { isDeliverable } from './nextStop';
import { isSameBuilding } from './routeStops';

/** Each order is in `total` and in one other count. `overdue` is a part of `remaining`. */
export interface DayProgress extends OutcomeCounts {
  total: number;
  /** Orders that wait for a visit. */
  remaining: number;
  inReview: number;
  proofRejected: number;
  overdue: number;
}

function getProgressField(order: LocalOrder): keyof DayProgress | null {
  const { status, proofIssue } = order;
  if (status === 'cancelled') return null;
  if (isDeliverable(order)) return 'remaining';
  if (hasCountedDelivery(order)) return 'delivered';
  if (status === 'rejected' || status === 'rescheduled') return status;
  if (proofIssue === null) return null;
  return proofIssue === 'rejected' ? 'proofRejected' : 'inReview';
}

const hasOutcome = ({ status }: LocalOrder): boolean =>
  status === 'delivered' || status === 'rejected' || status === 'rescheduled';

/** Counts the orders that are scheduled today, wait since an earlier day, or got their outcome today. */
export function computeDayProgress(
  orders: readonly LocalOrder[],
  today: string,
  timeZone: string,
): DayProgress {
  const resolveDate = createBusinessDateResolver(timeZone);
  const progress: DayProgress = {
    total: 0,
    delivered: 0,
    rejected: 0,
    rescheduled: 0,
    remaining: 0,
    inReview: 0,
    proofRejected: 0,
    overdue: 0,
  };
  for (const order of orders) {
    const isOfToday = hasOutcome(order)
      ? getScheduledDate(order) === today || resolveDate(order.statusChangedAtMs) >= today
      : getScheduledDate(order) <= today;
    const field = isOfToday && getProgressField(order);
    if (!field) continue;
    progress.total += 1;
    progress[field] += 1;
    if (field === 'remaining' && isOverdue(order, today)) progress.overdue += 1;
  }
  return progress;
}

/** Returns the numbered order that the courier visited last today. */
export function findLastVisitedOrder(
  orders: readonly LocalOrder[],
  today: string,
  timeZone: string,
): LocalOrder | null {
  let lastOrder: LocalOrder | null = null;
  let lastTimeMs = -Infinity;
  for (const order of orders) {
    if (!hasOutcome(order) || order.routeSequence === null) continue;
    const timeMs = order.statusChangedAtMs;
    if (timeMs >= lastTimeMs) [lastOrder, lastTimeMs] = [order, timeMs];
  }
  return lastOrder && getBusinessDate(lastTimeMs, timeZone) >= today ? lastOrder : null;
}

/** Returns the unvisited orders, due by `today`, that precede `lastOrder` in the route. */
export function listSkippedOrders(
  orders: readonly LocalOrder[],
  lastOrder: LocalOrder | null,
  today: string,
): LocalOrder[] {
  if (!lastOrder) return [];
  const lastSequence = lastOrder.routeSequence ?? 0;
  return orders.filter(
    (order) =>
      (order.routeSequence ?? Infinity) < lastSequence &&
      order.zoneId === lastOrder.zoneId &&
      isDeliverable(order) &&
      getScheduledDate(order) <= today &&
      // A building's flats are served in any order.
      !isSameBuilding(order, lastOrder),
  );
}
