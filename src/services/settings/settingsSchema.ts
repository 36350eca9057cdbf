import { dateSchema, LANGUAGES, SCAN_METHODS } from '@constancia/domain';
import { z } from 'zod';
import {
  EMPTY_ORDER_FILTER,
  isFilterActive,
  ORDER_SORTS,
  orderFilterSchema,
  type OrderFilter,
} from '../orders/orderFilter';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** A stored value that is absent or invalid takes its default, and leaves the others intact. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  scannerMode: z.enum(SCAN_METHODS).catch('camera'),
  soundEnabled: z.boolean().catch(true),
  defaultOrderFilter: orderFilterSchema.catch(EMPTY_ORDER_FILTER),
  /** Null until the user changes it; `defaultOrderFilter` applies meanwhile. */
  orderFilter: orderFilterSchema.nullable().catch(null),
  /** The business date on which `orderFilter` was chosen. */
  orderFilterDate: dateSchema.nullable().catch(null),
  /** The first visible order of the list on `date`, and how far it was scrolled out of view. */
  orderListPosition: z
    .object({ date: dateSchema, orderId: z.string(), status: z.string(), offset: z.number() })
    .nullable()
    .catch(null),
  isRouteMapVisible: z.boolean().catch(false),
  orderSort: z.enum(ORDER_SORTS).catch('route'),
  /** Null until the user chooses one. It follows the profile, as `biometricEnabled` does. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  biometricEnabled: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** View state that persists, but whose changes are not audited as `settings.changed`. */
export const UNAUDITED_SETTING_KEYS: readonly string[] = [
  'orderFilter',
  'orderFilterDate',
  'orderListPosition',
  'isRouteMapVisible',
  'orderSort',
] satisfies (keyof Settings)[];

/** A filter chosen on Orders replaces the default filters for that day only. */
export function getListFilter(settings: Settings, today: string): OrderFilter {
  const { orderFilter, orderFilterDate, defaultOrderFilter } = settings;
  const isExpired = orderFilterDate !== today && isFilterActive(defaultOrderFilter);
  return orderFilter && !isExpired ? orderFilter : defaultOrderFilter;
}
