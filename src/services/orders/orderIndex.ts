import {
  buildOrderSearchText,
  computeCustomerDistanceM,
  getEffectiveStatus,
  getScheduledDate,
  PRIORITIES,
  splitSearchTerms,
  STATUS_SORT_RANKS,
} from '@constancia/domain';
import type { Coordinates, Order, OrderCounts, OrderStatus } from '@constancia/domain';
import { resolveDateRange, type OrderFilter, type OrderSort } from './orderFilter';

const MISSING_SORT_KEY = Number.MAX_SAFE_INTEGER;

/** An order with the values that each keystroke would otherwise compute again. */
export interface IndexedOrder<Item extends Order = Order> {
  order: Item;
  effectiveStatus: OrderStatus;
  scheduledDate: string;
  searchText: string;
  statusRank: number;
  sortKeys: Record<OrderSort, number>;
}

export type OrderIndexer<Item extends Order> = (order: Item) => IndexedOrder<Item>;

/** The indexer caches by object identity, so a delivery or a sync indexes only what it replaced. */
export function createOrderIndexer<Item extends Order>(
  today: string,
  origin: Coordinates | null,
): OrderIndexer<Item> {
  const cache = new WeakMap<Item, IndexedOrder<Item>>();
  return (order) => {
    let entry = cache.get(order);
    if (entry) return entry;
    const effectiveStatus = getEffectiveStatus(order, today);
    entry = {
      order,
      effectiveStatus,
      scheduledDate: getScheduledDate(order),
      searchText: buildOrderSearchText(order.receiptNumber, order.customer),
      statusRank: STATUS_SORT_RANKS[effectiveStatus],
      sortKeys: {
        route: order.routeSequence ?? MISSING_SORT_KEY,
        priority: -PRIORITIES.indexOf(order.priority),
        due_date: Date.parse(order.dueDate),
        nearest: (origin && computeCustomerDistanceM(origin, order.customer)) ?? MISSING_SORT_KEY,
      },
    };
    cache.set(order, entry);
    return entry;
  };
}

export function sortOrders<Item extends Order>(
  entries: readonly IndexedOrder<Item>[],
  sort: OrderSort,
): IndexedOrder<Item>[] {
  return [...entries].sort(
    (left, right) =>
      left.statusRank - right.statusRank ||
      left.sortKeys[sort] - right.sortKeys[sort] ||
      left.sortKeys.route - right.sortKeys.route ||
      (left.order.id < right.order.id ? -1 : 1),
  );
}

function incrementCount(countByValue: Record<string, number>, value: string): void {
  countByValue[value] = (countByValue[value] ?? 0) + 1;
}

/** Returns the matches in the order of `entries`, and every option's count, in one pass. */
export function filterOrders<Item extends Order>(
  entries: readonly IndexedOrder<Item>[],
  filter: OrderFilter,
  search: string,
  today: string,
): { orders: Item[]; counts: OrderCounts } {
  const { statuses, zoneIds, priorities } = filter;
  const range = resolveDateRange(filter, today);
  const searchTerms = splitSearchTerms(search);
  const orders: Item[] = [];
  // The company chooses zone ids, so one can equal a member of Object.prototype.
  const counts: OrderCounts = { total: 0, status: {}, zone: Object.create(null), priority: {} };

  for (const { order, effectiveStatus, scheduledDate, searchText } of entries) {
    if (range && (scheduledDate < range.from || scheduledDate > range.to)) continue;
    if (!searchTerms.every((term) => searchText.includes(term))) continue;
    const matchesStatus = statuses.length === 0 || statuses.includes(effectiveStatus);
    const matchesZone = zoneIds.length === 0 || zoneIds.includes(order.zoneId);
    const matchesPriority = priorities.length === 0 || priorities.includes(order.priority);
    if (matchesZone && matchesPriority) incrementCount(counts.status, effectiveStatus);
    if (matchesStatus && matchesPriority) incrementCount(counts.zone, order.zoneId);
    if (matchesStatus && matchesZone) incrementCount(counts.priority, order.priority);
    if (matchesStatus && matchesZone && matchesPriority) orders.push(order);
  }
  counts.total = orders.length;
  return { orders, counts };
}
