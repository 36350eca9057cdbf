import { z } from 'zod';
import { orderSchema } from '../model/order';
import { visitSchema } from '../model/visit';
import { visitAcknowledgementSchema } from './uploads';

export const DEVICE_ID_HEADER = 'X-Device-Id';
/** The device's clock, as an ISO timestamp, at the moment of this attempt. */
export const DEVICE_TIME_HEADER = 'X-Device-Time';

export const APP_VERSION_HEADER = 'X-App-Version';
/** On every response: the server's clock, as an ISO timestamp. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

/** The error catalogue: each stable `code` and its HTTP status. */
export const PROBLEM_STATUSES = {
  validation_failed: 400,
  invalid_cursor: 400,
  invalid_redirect_uri: 400,
  invalid_grant: 400,
  unauthenticated: 401,
  forbidden: 403,
  analyst_required: 403,
  not_found: 404,
  request_timeout: 408,
  order_conflict: 409,
  review_already_decided: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  idempotency_mismatch: 422,
  invalid_transition: 422,
  invalid_reschedule_date: 422,
  invalid_evidence: 422,
  invalid_batch: 422,
  courier_not_eligible: 422,
  separate_decision_required: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** RFC 9457 problem details. `code` is open, so that a client survives a newer server. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number().int(),
  code: z.string(),
  detail: z.string(),
  errors: z
    .array(z.object({ index: z.number().int().optional(), field: z.string(), cause: z.string() }))
    .optional(),
  /**
   * With `order_conflict`, the record held for review; else the one already decided. An upload
   * token receives only its acknowledgement.
   */
  visit: z.union([visitSchema, visitAcknowledgementSchema]).optional(),
  /** With `order_conflict` on a status change or a cancelled order, the order if the caller may read it. */
  order: orderSchema.optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The response of a write to many records. The others are applied when some are skipped. */
export const bulkWriteResultSchema = z.object({
  appliedCount: z.int(),
  /** `cause` is a `ProblemCode`. `receiptNumber` is null for a record that the caller may not read. */
  skipped: z.array(
    z.object({ id: z.string(), receiptNumber: z.string().nullable(), cause: z.string() }),
  ),
});
export type BulkWriteResult = z.infer<typeof bulkWriteResultSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const MAX_PAGE_SIZE = 1000;

const cursorSchema = z.string().regex(/^[A-Za-z0-9_-]{1,2000}$/, 'Expected a nextCursor');

export function createPagingFields(defaultLimit: number): {
  cursor: z.ZodOptional<z.ZodString>;
  limit: z.ZodDefault<z.ZodCoercedNumber>;
} {
  return {
    cursor: cursorSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
  };
}

/** A query parameter whose values are comma-separated, repeated, or both. */
export function createListParameterSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodOptional<z.ZodType<z.output<Item>[]>> {
  return z.preprocess((value) => String(value).split(','), z.array(itemSchema).max(200)).optional();
}

export const booleanParameterSchema = z
  .enum(['true', 'false'])
  .transform((value) => value === 'true')
  .optional();

export const dateRangeCheck = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], message: 'Expected a date on or after from' },
);
