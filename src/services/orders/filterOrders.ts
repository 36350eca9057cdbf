import { getScheduledDate, splitSearchTerms, type OrderCounts } from '@constancia/domain';
import type { LocalOrder } from '../sync/localOrder';
import { resolveDateRange, type OrderFilter } from './orderFilter';

export interface FilteredOrders {
  orders: LocalOrder[];
  counts: OrderCounts;
}

function incrementCount(countByValue: Record<string, number>, value: string): void {
  countByValue[value] = (countByValue[value] ?? 0) + 1;
}

/** Returns the matches, still sorted, and every option's count. One pass per keystroke. */
export function filterOrders(
  sortedOrders: readonly LocalOrder[],
  filter: OrderFilter,
  search: string,
  today: string,
): FilteredOrders {
  const { statuses, zoneIds, priorities } = filter;
  const range = resolveDateRange(filter, today);
  const searchTerms = splitSearchTerms(search);
  const orders: LocalOrder[] = [];
  // The company chooses zone ids, so one can equal a member of Object.prototype.
  const counts: OrderCounts = { total: 0, status: {}, zone: Object.create(null), priority: {} };

  for (const order of sortedOrders) {
    const scheduledDate = getScheduledDate(order);
    if (range && (scheduledDate < range.from || scheduledDate > range.to)) continue;
    if (!searchTerms.every((term) => order.searchText.includes(term))) continue;
    const matchesStatus = statuses.length === 0 || statuses.includes(order.status);
    const matchesZone = zoneIds.length === 0 || zoneIds.includes(order.zoneId);
    const matchesPriority = priorities.length === 0 || priorities.includes(order.priority);
    if (matchesZone && matchesPriority) incrementCount(counts.status, order.status);
    if (matchesStatus && matchesPriority) incrementCount(counts.zone, order.zoneId);
    if (matchesStatus && matchesZone) incrementCount(counts.priority, order.priority);
    if (matchesStatus && matchesZone && matchesPriority) orders.push(order);
  }
  counts.total = orders.length;
  return { orders, counts };
}
