import { getScheduledDate, isOpenStatus } from '@constancia/domain';
import { createBusinessDateResolver } from './businessDateResolver';
import { filterOrders } from './filterOrders';
import type { LocalOrder } from './localOrder';
import { isDeliverable } from './nextStop';
import { resolveDateRange, type OrderFilter } from './orderFilter';

export interface RouteSelectionOptions {
  filter: OrderFilter;
  today: string;
  timeZone: string;
  /** Adds the overdue orders that the filter's dates leave out. */
  includesOverdue?: boolean;
  /** Adds cancelled orders and those finished before `today`, as a search does. */
  includesEarlier?: boolean;
}

export interface RouteSelection {
  orders: LocalOrder[];
  /** Overdue orders before a date range that contains today. */
  overdueCount: number;
  /** Orders that only `includesEarlier` would add. */
  hiddenCount: number;
}

/** True when `filter` selects orders that were finished before today. */
export function requestsEarlierOrders({ statuses, date }: OrderFilter): boolean {
  return statuses.length > 0 ? !statuses.every(isOpenStatus) : date !== null;
}

/** Returns the orders of the courier's list, still sorted, and counts those that it leaves out. */
export function selectRouteOrders(
  orders: readonly LocalOrder[],
  { filter, today, timeZone, includesOverdue, includesEarlier }: RouteSelectionOptions,
): RouteSelection {
  const resolveDate = createBusinessDateResolver(timeZone);
  const range = resolveDateRange(filter, today);
  const hasToday = range !== null && range.from <= today && today <= range.to;
  const isEarlierRequested = requestsEarlierOrders(filter);
  const isRequested = ({ status, statusChangedAtMs }: LocalOrder): boolean =>
    status === 'cancelled'
      ? filter.statuses.includes(status)
      : isOpenStatus(status) || isEarlierRequested || resolveDate(statusChangedAtMs) >= today;

  const selection: RouteSelection = { orders: [], overdueCount: 0, hiddenCount: 0 };
  for (const order of filterOrders(orders, { ...filter, date: null }, today)) {
    const date = getScheduledDate(order);
    if (range && (date < range.from || date > range.to)) {
      if (!hasToday || date > today || !isDeliverable(order)) continue;
      selection.overdueCount += 1;
      if (includesOverdue) selection.orders.push(order);
    } else if (includesEarlier || isRequested(order)) {
      selection.orders.push(order);
    } else {
      selection.hiddenCount += 1;
    }
  }
  return selection;
}
