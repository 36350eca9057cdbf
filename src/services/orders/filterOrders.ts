import { splitSearchTerms, type OrderCounts } from '@constancia/domain';
import type { LocalOrder } from '../sync/localOrder';
import { resolveDateRange, type OrderFilter } from './orderFilter';
import type { OrderIndexEntry } from './orderIndex';

export interface FilteredOrders {
  orders: LocalOrder[];
  counts: OrderCounts;
}

function incrementCount(countByValue: Record<string, number>, value: string): void {
  countByValue[value] = (countByValue[value] ?? 0) + 1;
}

/** Returns the matches, still sorted, and every option's count. */
export function filterOrders(
  orderIndex: readonly OrderIndexEntry[],
  filter: OrderFilter,
  search: string,
  today: string,
): FilteredOrders {
  const { statuses, zoneIds, priorities } = filter;
  const range = resolveDateRange(filter, today);
  let candidates = range
    ? orderIndex.filter(
        ({ scheduledDate }) => range.from <= scheduledDate && scheduledDate <= range.to,
      )
    : orderIndex;
  for (const term of splitSearchTerms(search)) {
    candidates = candidates.filter(({ searchText }) => searchText.includes(term));
  }

  const orders: LocalOrder[] = [];
  // The company chooses zone ids, so one can equal a member of Object.prototype.
  const counts: OrderCounts = { total: 0, status: {}, zone: Object.create(null), priority: {} };
  for (const { order, status, zoneId, priority } of candidates) {
    const matchesStatus = statuses.length === 0 || statuses.includes(status);
    const matchesZone = zoneIds.length === 0 || zoneIds.includes(zoneId);
    const matchesPriority = priorities.length === 0 || priorities.includes(priority);
    if (matchesZone && matchesPriority) incrementCount(counts.status, status);
    if (matchesStatus && matchesPriority) incrementCount(counts.zone, zoneId);
    if (matchesStatus && matchesZone) incrementCount(counts.priority, priority);
    if (matchesStatus && matchesZone && matchesPriority) orders.push(order);
  }
  counts.total = orders.length;
  return { orders, counts };
}
