import {
  DATE_RANGE_PRESETS,
  dateSchema,
  getPresetRange,
  ORDER_STATUSES,
  PRIORITIES,
  SERVER_ORDER_SORTS,
} from '@constancia/domain';
import type { DateRange, OrderListQuery } from '@constancia/domain';
import { z } from 'zod';

/** An empty list matches every order. A preset is stored by name so that it follows the date. */
export const orderFilterSchema = z.object({
  statuses: z.array(z.enum(ORDER_STATUSES)),
  zoneIds: z.array(z.string()),
  priorities: z.array(z.enum(PRIORITIES)),
  date: z
    .union([z.enum(DATE_RANGE_PRESETS), z.object({ from: dateSchema, to: dateSchema })])
    .nullable(),
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const EMPTY_ORDER_FILTER: OrderFilter = {
  statuses: [],
  zoneIds: [],
  priorities: [],
  date: null,
};

/** The filter's list for each field of an order that is chosen from options. */
export const OPTION_FILTER_KEYS = {
  status: 'statuses',
  zone: 'zoneIds',
  priority: 'priorities',
} as const;
export type OptionField = keyof typeof OPTION_FILTER_KEYS;

export const ORDER_SORTS = [...SERVER_ORDER_SORTS, 'nearest'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];

export function isFilterActive({ statuses, zoneIds, priorities, date }: OrderFilter): boolean {
  return date !== null || statuses.length + zoneIds.length + priorities.length > 0;
}

export function resolveDateRange({ date }: OrderFilter, today: string): DateRange | null {
  return typeof date === 'string' ? getPresetRange(date, today) : date;
}

/** Returns '' for a single letter, which as a whole word would empty the list at the first key. */
export function getActiveSearch(input: string): string {
  const search = input.trim();
  return /^\D$/.test(search) ? '' : search;
}

export const omitEmptyList = <Value>(values: Value[]): Value[] | undefined =>
  values.length > 0 ? values : undefined;

/** Returns the `GET /orders` parameters that select the same orders as `filterOrders`. */
export function buildOrderListQuery(
  filter: OrderFilter,
  search: string,
  today: string,
): Pick<OrderListQuery, 'status' | 'zone' | 'priority' | 'from' | 'to' | 'search'> {
  return {
    status: omitEmptyList(filter.statuses),
    zone: omitEmptyList(filter.zoneIds),
    priority: omitEmptyList(filter.priorities),
    search: search.trim() || undefined,
    ...resolveDateRange(filter, today),
  };
}
