import type { OrderCounts } from '@constancia/domain';
import { isFilterActive, OPTION_FILTER_KEYS, resolveDateRange } from './orderFilter';
import type { OptionField, OrderFilter } from './orderFilter';
import type { OrderIndex } from './orderIndex';

/** Returns the matches, still sorted. */
export function filterOrders(
  orderIndex: OrderIndex,
  filter: OrderFilter,
  today: string,
): OrderIndex {
  if (!isFilterActive(filter)) return orderIndex;
  const { statuses, zoneIds, priorities } = filter;
  const range = resolveDateRange(filter, today);
  return orderIndex.filter(
    ({ status, zone, priority, scheduledDate }) =>
      (statuses.length === 0 || statuses.includes(status)) &&
      (zoneIds.length === 0 || zoneIds.includes(zone)) &&
      (priorities.length === 0 || priorities.includes(priority)) &&
      (!range || (range.from <= scheduledDate && scheduledDate <= range.to)),
  );
}

/** Counts the orders of each value of `field`, under every filter except the field's own. */
export function countOptions(
  orderIndex: OrderIndex,
  filter: OrderFilter,
  today: string,
  field: OptionField,
): OrderCounts[OptionField] {
  const otherFilters = { ...filter, [OPTION_FILTER_KEYS[field]]: [] };
  // The company chooses zone ids, so one can equal a member of Object.prototype.
  const countByValue: OrderCounts[OptionField] = Object.create(null);
  for (const { [field]: value } of filterOrders(orderIndex, otherFilters, today)) {
    countByValue[value] = (countByValue[value] ?? 0) + 1;
  }
  return countByValue;
}
