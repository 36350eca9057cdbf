import {
  computeCustomerDistanceM,
  getScheduledDate,
  PRIORITIES,
  STATUS_SORT_RANKS,
} from '@constancia/domain';
import type { Coordinates } from '@constancia/domain';
import type { LocalOrder } from './localOrder';
import type { OrderSort } from './orderFilter';

const MISSING_SORT_KEY = Number.MAX_SAFE_INTEGER;
// Each change shifts the entries after it, so many changes cost more than one sort.
const MAX_INCREMENTAL_CHANGE_COUNT = 20;

/** The fields that sorting and filtering read, copied into small objects of one shape for speed. */
export interface OrderIndexEntry extends Pick<LocalOrder, 'status' | 'priority' | 'isUnsent'> {
  order: LocalOrder;
  zone: string;
  scheduledDate: string;
  statusRank: number;
  sortKey: number;
  routeKey: number;
}
export type OrderIndex = readonly OrderIndexEntry[];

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

function buildEntry(
  order: LocalOrder,
  sort: OrderSort,
  origin: Coordinates | null,
): OrderIndexEntry {
  return {
    order,
    status: order.status,
    zone: order.zoneId,
    priority: order.priority,
    isUnsent: order.isUnsent,
    scheduledDate: getScheduledDate(order),
    statusRank: STATUS_SORT_RANKS[order.status],
    sortKey: getSortKey(order, sort, origin),
    routeKey: getSortKey(order, 'route', origin),
  };
}

const compareEntries = (left: OrderIndexEntry, right: OrderIndexEntry): number =>
  left.statusRank - right.statusRank ||
  left.sortKey - right.sortKey ||
  left.routeKey - right.routeKey ||
  (left.order.id < right.order.id ? -1 : 1);

/** Returns the position of `entry`, or the one at which to insert it. */
function findSortedPosition(entries: OrderIndex, entry: OrderIndexEntry): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleEntry = entries[middle];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Sorts open orders first. Ties, and `nearest` without an `origin`, follow the route order. */
export function buildOrderIndex(
  orders: readonly LocalOrder[],
  sort: OrderSort,
  origin: Coordinates | null = null,
): OrderIndex {
  return orders.map((order) => buildEntry(order, sort, origin)).sort(compareEntries);
}

/** Returns a `buildOrderIndex` that moves only the orders replaced since its previous call. */
export function createOrderIndexer(
  sort: OrderSort,
  origin: Coordinates | null,
): (orders: readonly LocalOrder[]) => OrderIndex {
  let previousOrders: readonly LocalOrder[] = [];
  let orderIndex: OrderIndex = [];

  function replaceEntries(removedOrders: LocalOrder[], addedOrders: LocalOrder[]): OrderIndex {
    const entries = [...orderIndex];
    for (const order of removedOrders) {
      entries.splice(findSortedPosition(entries, buildEntry(order, sort, origin)), 1);
    }
    for (const order of addedOrders) {
      const entry = buildEntry(order, sort, origin);
      entries.splice(findSortedPosition(entries, entry), 0, entry);
    }
    return entries;
  }

  return (orders) => {
    const removedOrders = previousOrders.filter((order, index) => order !== orders[index]);
    const addedOrders = orders.filter((order, index) => order !== previousOrders[index]);
    orderIndex =
      removedOrders.length + addedOrders.length > MAX_INCREMENTAL_CHANGE_COUNT
        ? buildOrderIndex(orders, sort, origin)
        : replaceEntries(removedOrders, addedOrders);
    previousOrders = orders;
    return orderIndex;
  };
}
