import { z } from 'zod';
import { orderSchema } from '../model/order';
import { clientIdSchema, countSchema, entityIdSchema } from '../model/primitives';
import {
  INCIDENT_REASONS,
  noteSchema,
  REVIEW_REASONS,
  VISIT_KINDS,
  visitSchema,
  visitSnapshotSchema,
} from '../model/visit';
import {
  booleanParameterSchema,
  createListParameterSchema,
  createPageSchema,
  createPagingFields,
} from './http';

/** `GET /reviews`. Pending items are oldest first, and decided ones newest first. */
export const reviewListQuerySchema = z.object({
  state: z.enum(['pending', 'decided']).default('pending'),
  kind: z.enum(VISIT_KINDS).optional(),
  reason: createListParameterSchema(z.enum([...REVIEW_REASONS, ...INCIDENT_REASONS])),
  courier: createListParameterSchema(entityIdSchema),
  zone: createListParameterSchema(entityIdSchema),
  outOfZone: booleanParameterSchema,
  ...createPagingFields(50),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

/** An item of `GET /reviews`, and the response of `GET /reviews/:id` for any visit id. */
export const reviewItemSchema = z.object({
  visit: visitSchema,
  snapshot: visitSnapshotSchema,
  /** The order as it is now. */
  order: orderSchema,
  /** The courier who made the visit. */
  courierName: z.string(),
  reviewerName: z.string().nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewPageSchema = createPageSchema(reviewItemSchema).extend({
  /** Counts under every filter except `kind`. */
  counts: z.object({ delivery: countSchema, incident: countSchema }),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const MAX_BULK_REVIEW_COUNT = 1000;
export const REVIEW_DECISIONS = ['accepted', 'rejected'] as const;

const decisionSchema = z
  .object({
    id: clientIdSchema,
    decision: z.enum(REVIEW_DECISIONS),
    comment: noteSchema.default(''),
    /** With a rejection, also undoes what the visit did to its order. */
    reopen: z.boolean().optional(),
    /** With an acceptance, makes the delivery's position the address's verified one. */
    updateCustomerPosition: z.boolean().optional(),
  })
  .refine(({ decision, comment }) => decision === 'accepted' || comment !== '', {
    path: ['comment'],
    message: 'Required with decision=rejected',
  });

/** `POST /reviews`. The response is the visit with its new review state. */
export const reviewRequestSchema = decisionSchema
  .safeExtend({
    visitId: clientIdSchema,
    /** The past decision that an analyst changes. */
    replacedDecision: z.enum(REVIEW_DECISIONS).optional(),
  })
  .refine(({ replacedDecision, comment }) => !replacedDecision || comment !== '', {
    path: ['comment'],
    message: 'Required with replacedDecision',
  });
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

/** `POST /reviews/bulk`: one decision for many visits. */
export const bulkReviewRequestSchema = decisionSchema.safeExtend({
  visitIds: z.array(clientIdSchema).min(1).max(MAX_BULK_REVIEW_COUNT),
});
export type BulkReviewRequest = z.infer<typeof bulkReviewRequestSchema>;
