import { z } from 'zod';
import {
  MAX_QR_VALUE_LENGTH,
  ORDER_STATUSES,
  orderSchema,
  PRIORITIES,
  PROOF_ISSUES,
  statusHistoryEntrySchema,
} from '../model/order';
import { zoneSchema } from '../model/organization';
import { countSchema, createTextSchema, dateSchema, entityIdSchema } from '../model/primitives';
import { visitSchema } from '../model/visit';
import {
  booleanParameterSchema,
  createListParameterSchema,
  createPageSchema,
  createPagingFields,
  dateRangeCheck,
} from './http';

export const MAX_SEARCH_LENGTH = MAX_QR_VALUE_LENGTH;
export const SERVER_ORDER_SORTS = ['route', 'priority', 'due_date'] as const;
/** The phone holds open orders, and finished orders and visits of this many days. */
export const SYNC_WINDOW_DAYS = 7;
/** `recent` is the open orders and those closed in the last `SYNC_WINDOW_DAYS` days. */
export const ORDER_LIST_SCOPES = ['all', 'recent'] as const;
export type OrderListScope = (typeof ORDER_LIST_SCOPES)[number];
/** A search of the `recent` scope stops at this many text matches. */
export const MAX_RECENT_MATCH_COUNT = 500;

const searchSchema = createTextSchema(0, MAX_SEARCH_LENGTH).optional();

/** `GET /orders`. Values of one parameter combine with OR, and parameters with AND. */
export const orderListQuerySchema = z
  .object({
    status: createListParameterSchema(z.enum(ORDER_STATUSES)),
    zone: createListParameterSchema(entityIdSchema),
    priority: createListParameterSchema(z.enum(PRIORITIES)),
    /** Inclusive bounds on `rescheduledTo ?? dueDate`. */
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    courier: entityIdSchema.optional(),
    cycle: entityIdSchema.optional(),
    customer: entityIdSchema.optional(),
    /** The current contractor of the order's zone. */
    contractor: createListParameterSchema(entityIdSchema),
    proofIssue: createListParameterSchema(z.enum([...PROOF_ISSUES, 'none'])),
    overdue: booleanParameterSchema,
    /** An exact receipt number, QR value, account number or customer id is found in any scope. */
    scope: z.enum(ORDER_LIST_SCOPES).default('all'),
    /** Matches sort as `rankSearchMatches` does, and then by `sort`. */
    search: searchSchema,
    sort: z.enum(SERVER_ORDER_SORTS).default('route'),
    includeCounts: booleanParameterSchema,
    ...createPagingFields(500),
  })
  .check(dateRangeCheck);
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

const countByValueSchema = z.record(z.string(), countSchema);

/** Each option's count applies every filter except the one that the option belongs to. */
export const orderCountsSchema = z.object({
  total: countSchema,
  status: countByValueSchema,
  zone: countByValueSchema,
  priority: countByValueSchema,
});
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const orderPageSchema = createPageSchema(orderSchema).extend({
  counts: orderCountsSchema.optional(),
  /** The name of each courier of `items`, by id. */
  courierNames: z.record(z.string(), z.string()).optional(),
  /** True when a search stopped at `MAX_RECENT_MATCH_COUNT`, so that `counts` are lower bounds. */
  isTruncated: z.boolean().optional(),
});
export type OrderPage = z.infer<typeof orderPageSchema>;

/** `statusHistory` is oldest first. */
export const syncedOrderSchema = orderSchema.extend({
  statusHistory: z.array(statusHistoryEntrySchema),
});
export type SyncedOrder = z.infer<typeof syncedOrderSchema>;

/** `GET /orders/:id`. A courier receives only their own visits. */
export const orderDetailSchema = syncedOrderSchema.extend({
  courierName: z.string(),
  visits: z.array(visitSchema),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export const historyEntrySchema = z.object({
  visit: visitSchema,
  receiptNumber: z.string(),
  customerName: z.string(),
  address: z.string(),
  zoneName: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `GET /history`: the courier's visits, by search rank and then newest first. Dates are business dates. */
export const historyQuerySchema = z
  .object({
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    search: searchSchema,
    ...createPagingFields(500),
  })
  .check(dateRangeCheck);
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export const historyPageSchema = createPageSchema(historyEntrySchema);

export const orderChangesQuerySchema = z.object(createPagingFields(500));

/**
 * `GET /orders/changes`. Rows can repeat, so the client upserts by id. It stores `nextCursor` with
 * each page, and asks again at once while `hasMore`. Without a cursor, or with one from another
 * `databaseEpoch`, the download starts from the beginning of the sync window.
 */
export const orderChangesSchema = z.object({
  items: z.array(syncedOrderSchema),
  removedOrderIds: z.array(entityIdSchema),
  /** The zones of `items`, and the courier's zones that changed. */
  zones: z.array(zoneSchema),
  /** The courier's own visits that were added or changed, review decisions included. */
  historyEntries: z.array(historyEntrySchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
  databaseEpoch: z.string(),
});
export type OrderChanges = z.infer<typeof orderChangesSchema>;
