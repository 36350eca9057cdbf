import { LANGUAGES, SCAN_METHODS } from '@constancia/domain';
import { z } from 'zod';
import { EMPTY_ORDER_FILTER, ORDER_SORTS, orderFilterSchema } from '../orders/orderFilter';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** A stored value that is absent or invalid takes its default, and leaves the others intact. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  scannerMode: z.enum(SCAN_METHODS).catch('camera'),
  soundEnabled: z.boolean().catch(true),
  defaultOrderFilter: orderFilterSchema.catch(EMPTY_ORDER_FILTER),
  /** Null until the user changes it; `defaultOrderFilter` applies meanwhile. */
  orderFilter: orderFilterSchema.nullable().catch(null),
  orderSort: z.enum(ORDER_SORTS).catch('route'),
  /** Null until the user chooses one. It follows the profile, as `biometricEnabled` does. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  biometricEnabled: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** View state that persists, but whose changes are not audited as `settings.changed`. */
export const UNAUDITED_SETTING_KEYS: readonly string[] = [
  'orderFilter',
  'orderSort',
] satisfies (keyof Settings)[];
