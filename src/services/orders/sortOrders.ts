import {
  computeCustomerDistanceM,
  getScheduledDate,
  getStatusSortRank,
  isOpenStatus,
  PRIORITIES,
} from '@constancia/domain';
import type { Coordinates } from '@constancia/domain';
import type { LocalOrder } from './localOrder';
import type { OrderSort } from './orderFilter';

const MISSING_SORT_KEY = Number.MAX_SAFE_INTEGER;

function getSortKey(order: LocalOrder, sort: OrderSort, origin: Coordinates | null): number {
  switch (sort) {
    case 'route':
      return order.routeSequence ?? MISSING_SORT_KEY;
    case 'priority':
      return -PRIORITIES.indexOf(order.priority);
    case 'due_date':
      return Date.parse(getScheduledDate(order));
    case 'nearest':
      return (origin && computeCustomerDistanceM(origin, order.customer)) ?? MISSING_SORT_KEY;
  }
}

/** Sorts open orders first. Ties, and `nearest` without an `origin`, follow the route order. */
export function sortOrders(
  orders: readonly LocalOrder[],
  sort: OrderSort,
  origin: Coordinates | null = null,
): LocalOrder[] {
  return orders
    .map((order) => ({
      order,
      statusRank: getStatusSortRank(order.status, sort),
      sortKey: getSortKey(order, sort, origin),
      routeKey: getSortKey(order, 'route', origin),
    }))
    .sort(
      (left, right) =>
        left.statusRank - right.statusRank ||
        left.sortKey - right.sortKey ||
        left.routeKey - right.routeKey ||
        (left.order.id < right.order.id ? -1 : 1),
    )
    .map(({ order }) => order);
}

/** Sorts open orders by `sort`, followed by finished orders from the latest to the earliest. */
export function sortRouteOrders(
  orders: readonly LocalOrder[],
  sort: OrderSort,
  origin: Coordinates | null = null,
): LocalOrder[] {
  const openOrders = orders.filter(({ status }) => isOpenStatus(status));
  const finishedOrders = orders
    .filter(({ status }) => !isOpenStatus(status))
    .sort((left, right) => right.statusChangedAtMs - left.statusChangedAtMs);
  return sortOrders(openOrders, sort, origin).concat(finishedOrders);
}
