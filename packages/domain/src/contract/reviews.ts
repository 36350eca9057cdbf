import { z } from 'zod';
import { orderSchema } from '../model/order';
import { clientIdSchema, countSchema, entityIdSchema } from '../model/primitives';
import {
  INCIDENT_REASONS,
  noteSchema,
  REVIEW_REASONS,
  VISIT_KINDS,
  visitSchema,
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

/** `POST /reviews`. The response is the visit with its new review state. */
export const reviewRequestSchema = z
  .object({
    id: clientIdSchema,
    visitId: clientIdSchema,
    decision: z.enum(['accepted', 'rejected']),
    comment: noteSchema.default(''),
  })
  .refine(({ decision, comment }) => decision === 'accepted' || comment !== '', {
    path: ['comment'],
    message: 'Required with decision=rejected',
  });
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;
