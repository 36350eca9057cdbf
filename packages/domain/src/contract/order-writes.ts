import { z } from 'zod';
import { ORDER_STATUSES, PRIORITIES } from '../model/order';
import { clientIdSchema, countSchema, entityIdSchema, timestampSchema } from '../model/primitives';

export const MAX_BULK_ORDER_COUNT = 5000;

/** A courier starts the route (`en_route`); a supervisor reopens the order (`pending`). */
export const statusRequestSchema = z.object({
  id: clientIdSchema,
  status: z.enum(ORDER_STATUSES),
  version: countSchema,
  occurredAt: timestampSchema,
  /** True when the server acknowledged this change before, and then lost it. */
  isResent: z.boolean().optional(),
});
export type StatusRequest = z.infer<typeof statusRequestSchema>;

export const assignmentRequestSchema = z.object({
  id: clientIdSchema,
  courierId: entityIdSchema,
  /** When given, the write is refused unless the order is with this courier. */
  expectedCourierId: entityIdSchema.optional(),
});
export type AssignmentRequest = z.infer<typeof assignmentRequestSchema>;

export const priorityRequestSchema = z.object({ id: clientIdSchema, priority: z.enum(PRIORITIES) });
export type PriorityRequest = z.infer<typeof priorityRequestSchema>;

/** `POST /orders/:id/position-reset`: an analyst clears the verified position of its address. */
export const positionResetRequestSchema = z.object({ id: clientIdSchema });
export type PositionResetRequest = z.infer<typeof positionResetRequestSchema>;

const orderIds = z.array(entityIdSchema).min(1).max(MAX_BULK_ORDER_COUNT);

/** `POST /orders/bulk-assignment`. `orderIds` are in walking order. */
export const bulkAssignmentRequestSchema = assignmentRequestSchema.extend({ orderIds });
export type BulkAssignmentRequest = z.infer<typeof bulkAssignmentRequestSchema>;

/** `POST /orders/bulk-priority`. */
export const bulkPriorityRequestSchema = priorityRequestSchema.extend({ orderIds });
export type BulkPriorityRequest = z.infer<typeof bulkPriorityRequestSchema>;
