import { z } from 'zod';
import { orderSchema } from '../model/order';
import { customerSchema, userSchema, zoneSchema } from '../model/organization';
import { countSchema, entityIdSchema, timestampSchema } from '../model/primitives';
import { findPolygonDefect } from '../rules/polygon-validity';

export const MAX_BATCH_ITEM_COUNT = 5000;
export const MAX_BATCH_BODY_BYTES = 8 * 1024 * 1024;

// An omitted optional field keeps its stored value, or takes its default in a new record.

/** An item of `PUT /integration/zones`. */
export const zoneItemSchema = zoneSchema.omit({ geometry: true }).extend({
  polygon: zoneSchema.shape.polygon.superRefine((polygon, context) => {
    const message = context.issues.length === 0 && findPolygonDefect(polygon);
    if (message) context.addIssue({ code: 'custom', message });
  }),
});
export type ZoneItem = z.infer<typeof zoneItemSchema>;

/** An item of `PUT /integration/users`. `language` and `biometricEnabled` are initial values. */
export const userItemSchema = userSchema
  .extend({
    active: z.boolean(),
    contractorId: userSchema.shape.contractorId.unwrap().optional(),
    readOnly: z.boolean().optional(),
  })
  .partial({
    zoneIds: true,
    language: true,
    dailyGoal: true,
    biometricEnabled: true,
    active: true,
  });
export type UserItem = z.infer<typeof userItemSchema>;

/** An item of `PUT /integration/customers`. */
export const customerItemSchema = customerSchema
  .extend({
    accountNumber: customerSchema.shape.accountNumber.unwrap().optional(),
    accessNote: customerSchema.shape.accessNote.unwrap().optional(),
  })
  .partial({ lat: true, lng: true })
  .refine(({ lat, lng }) => typeof lat === typeof lng, {
    path: ['lng'],
    message: 'Expected both lat and lng, or neither',
  });
export type CustomerItem = z.infer<typeof customerItemSchema>;

const order = orderSchema.shape;

/** An item of `PUT /integration/orders`. */
export const orderItemSchema = z.object({
  id: order.id,
  receiptNumber: order.receiptNumber,
  qrValue: order.qrValue,
  customerId: order.customerId,
  courierId: order.courierId,
  dueDate: order.dueDate,
  /** Defaults to the customer's zone. */
  zoneId: order.zoneId.optional(),
  priority: order.priority.optional(),
  highValue: order.highValue.optional(),
  routeSequence: order.routeSequence.optional(),
  unattendedAllowed: order.unattendedAllowed.optional(),
  requiredProof: order.requiredProof.unwrap().optional(),
  cycle: order.cycle.unwrap().optional(),
  /** An existing order's courier or priority changes only when this is its current value. */
  updatedAt: order.updatedAt.nullish(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

const skippedChangeSchema = z.object({
  index: countSchema,
  id: entityIdSchema,
  field: z.enum(['courierId', 'priority']),
  cause: z.enum(['updated_at_mismatch', 'order_closed']),
  currentValue: z.string(),
  /** The order's `updatedAt` after this batch. */
  updatedAt: timestampSchema,
});
export type SkippedChange = z.infer<typeof skippedChangeSchema>;

export const batchResultSchema = z.object({
  createdCount: countSchema,
  updatedCount: countSchema,
  unchangedCount: countSchema,
});
export type BatchResult = z.infer<typeof batchResultSchema>;

export const orderBatchResultSchema = batchResultSchema.extend({
  skippedChanges: z.array(skippedChangeSchema),
});
export type OrderBatchResult = z.infer<typeof orderBatchResultSchema>;
