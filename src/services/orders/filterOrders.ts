import { getScheduledDate, rankSearchMatches, type OrderCounts } from '@constancia/domain';
import type { LocalOrder } from './localOrder';
import { isFilterActive, OPTION_FILTER_KEYS, resolveDateRange } from './orderFilter';
import type { OptionField, OrderFilter } from './orderFilter';

const ORDER_KEYS = { status: 'status', zone: 'zoneId', priority: 'priority' } as const;

/** Returns the orders that match `search`, best match first and otherwise still sorted. */
export function searchOrders(orders: readonly LocalOrder[], search: string): readonly LocalOrder[] {
  return rankSearchMatches(orders, search, (order) => ({
    searchText: order.searchText,
    receiptNumber: order.receiptNumber,
    address: order.customer.address,
    codes: [order.qrValue, order.customer.accountNumber, order.customerId],
  }));
}

/** Returns the matches, still sorted. */
export function filterOrders(
  orders: readonly LocalOrder[],
  filter: OrderFilter,
  today: string,
): readonly LocalOrder[] {
  if (!isFilterActive(filter)) return orders;
  const { statuses, zoneIds, priorities } = filter;
  const range = resolveDateRange(filter, today);
  return orders.filter(
    (order) =>
      (statuses.length === 0 || statuses.includes(order.status)) &&
      (zoneIds.length === 0 || zoneIds.includes(order.zoneId)) &&
      (priorities.length === 0 || priorities.includes(order.priority)) &&
      (!range || (range.from <= getScheduledDate(order) && getScheduledDate(order) <= range.to)),
  );
}

/** Counts the orders of each value of `field`, under every filter except the field's own. */
export function countOptions(
  orders: readonly LocalOrder[],
  filter: OrderFilter,
  today: string,
  field: OptionField,
): OrderCounts[OptionField] {
  const otherFilters = { ...filter, [OPTION_FILTER_KEYS[field]]: [] };
  // The company chooses zone ids, so one can equal a member of Object.prototype.
  const countByValue: OrderCounts[OptionField] = Object.create(null);
  for (const { [ORDER_KEYS[field]]: value } of filterOrders(orders, otherFilters, today)) {
    countByValue[value] = (countByValue[value] ?? 0) + 1;
  }
  return countByValue;
}
