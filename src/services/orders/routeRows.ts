import { getStatusSortRank, groupByKey, isOpenStatus } from '@constancia/domain';
import { createBusinessDateResolver } from './businessDateResolver';
import type { LocalOrder } from './localOrder';
import type { OrderSort } from './orderFilter';
import { groupIntoStops, type RouteStop } from './routeStops';

export type RouteRow = { key: string } & (
  | { type: 'order'; order: LocalOrder; isInStop: boolean }
  | { type: 'stop'; orders: RouteStop<LocalOrder>; isExpanded: boolean }
  /** `date` is the day on which the orders were finished, or null for rescheduled orders. */
  | { type: 'heading'; date: string | null; orderCount: number }
);

interface RouteRowOptions {
  sort: OrderSort;
  timeZone: string;
  /** A stop that has one of these orders is followed by a row for each of its orders. */
  expandedOrderIds: ReadonlySet<string>;
}

export function buildOrderRow(order: LocalOrder): RouteRow {
  return { type: 'order', key: order.id, order, isInStop: false };
}

/** Lays out `orders`, which are sorted by `sortRouteOrders`, as stops under headings. */
export function buildRouteRows(
  orders: LocalOrder[],
  { sort, timeZone, expandedOrderIds }: RouteRowOptions,
): RouteRow[] {
  const resolveDate = createBusinessDateResolver(timeZone);
  const ordersBySection = groupByKey(orders, ({ status, statusChangedAtMs }) => {
    if (!isOpenStatus(status)) return resolveDate(statusChangedAtMs);
    return getStatusSortRank(status, sort) === 0 ? 'current' : 'later';
  });
  const rows: RouteRow[] = [];
  // An order's id has no space, so these keys cannot equal one.
  for (const [section, sectionOrders] of ordersBySection) {
    if (section !== 'current') {
      const date = section === 'later' ? null : section;
      rows.push({
        type: 'heading',
        key: `heading ${section}`,
        date,
        orderCount: sectionOrders.length,
      });
    }
    for (const stop of groupIntoStops(sectionOrders)) {
      if (stop.length === 1) {
        rows.push(buildOrderRow(stop[0]));
        continue;
      }
      const isExpanded = stop.some(({ id }) => expandedOrderIds.has(id));
      rows.push({ type: 'stop', key: `stop ${stop[0].id}`, orders: stop, isExpanded });
      if (!isExpanded) continue;
      for (const order of stop) rows.push({ type: 'order', key: order.id, order, isInStop: true });
    }
  }
  return rows;
}

export function listRowOrders(row: RouteRow): LocalOrder[] {
  if (row.type === 'heading') return [];
  return row.type === 'stop' ? row.orders : [row.order];
}
