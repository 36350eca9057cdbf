import { z } from 'zod';
import { orderSchema } from '../model/order';
import {
  clientIdSchema,
  coordinatesSchema,
  countSchema,
  dateSchema,
  entityIdSchema,
  photoPathSchema,
} from '../model/primitives';
import {
  noteSchema,
  REVIEW_DECISIONS,
  reviewDecisionRecordSchema,
  VISIT_KINDS,
  visitSchema,
  visitSnapshotSchema,
} from '../model/visit';
import { REVIEW_CAUSES } from '../rules/review-policy';
import {
  booleanParameterSchema,
  createListParameterSchema,
  createPageSchema,
  createPagingFields,
} from './http';

/** The query of `GET /reviews/groups`. */
export const reviewFilterSchema = z.object({
  kind: z.enum(VISIT_KINDS).optional(),
  /** Matches a visit that has any of these. */
  reason: createListParameterSchema(z.enum(REVIEW_CAUSES)),
  /** Matches a visit whose most serious reason is one of these. */
  cause: createListParameterSchema(z.enum(REVIEW_CAUSES)),
  courier: createListParameterSchema(entityIdSchema),
  zone: createListParameterSchema(entityIdSchema),
  /** The zone's contractor at the time of the visit. */
  contractor: createListParameterSchema(entityIdSchema),
  /** The business date of the visit. */
  date: dateSchema.optional(),
  outOfZone: booleanParameterSchema,
});
export type ReviewFilter = z.infer<typeof reviewFilterSchema>;

/** `GET /reviews`. Pending items are oldest first, and decided ones newest first. */
export const reviewListQuerySchema = reviewFilterSchema.extend({
  state: z.enum(['pending', 'decided']).default('pending'),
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
  /** Oldest first. The last is in force unless the visit is pending again. */
  decisions: z.array(reviewDecisionRecordSchema),
  /** True while this delivery's position is the verified one of its address. */
  isVerifiedPositionSource: z.boolean(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const DECIDED_COUNT_DAYS = 30;

export const reviewPageSchema = createPageSchema(reviewItemSchema).extend({
  /** Counts under every filter except `kind`; of decisions, those of `DECIDED_COUNT_DAYS`. */
  counts: z.object({ delivery: countSchema, incident: countSchema }),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const MAX_GROUPED_VISIT_COUNT = 20_000;
export const MAX_GROUP_POINT_COUNT = 50;
export const MAX_GROUP_PHOTO_COUNT = 4;

/** The pending visits that `GET /reviews?kind&cause&courier&date` lists. */
export const reviewGroupSchema = z.object({
  kind: z.enum(VISIT_KINDS),
  cause: z.enum(REVIEW_CAUSES),
  courierId: entityIdSchema,
  courierName: z.string(),
  date: z.iso.date(),
  /** Oldest first. */
  visitIds: z.array(clientIdSchema),
  zoneIds: z.array(entityIdSchema),
  hasIntegritySignal: z.boolean(),
  /** The visits for which `isAnalystRequired` holds. */
  analystOnlyCount: countSchema,
  /** The deliveries for which `isPositionVerifiable` holds. */
  verifiablePositionCount: countSchema,
  /** Samples, spread over the whole group. */
  points: z.array(coordinatesSchema),
  photoPaths: z.array(photoPathSchema),
});
export type ReviewGroup = z.infer<typeof reviewGroupSchema>;

/**
 * `GET /reviews/groups`, in the order of `REVIEW_CAUSES` and then oldest first. The groups hold the
 * first `MAX_GROUPED_VISIT_COUNT` visits, and `omittedCount` counts the rest.
 */
export const reviewGroupListSchema = z.object({
  items: z.array(reviewGroupSchema),
  omittedCount: countSchema,
  counts: reviewPageSchema.shape.counts,
});
export type ReviewGroupList = z.infer<typeof reviewGroupListSchema>;

export const MAX_BULK_REVIEW_COUNT = 1000;

const decisionSchema = z
  .object({
    id: clientIdSchema,
    decision: z.enum(REVIEW_DECISIONS),
    comment: noteSchema.default(''),
    /** With a rejection, also undoes what the visit did to its order. */
    reopen: z.boolean().optional(),
    /** With an acceptance, makes the delivery's position the address's verified one. */
    updateCustomerPosition: z.boolean().optional(),
    /** True when the server acknowledged this decision before, and then lost it. */
    isResent: z.boolean().optional(),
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
