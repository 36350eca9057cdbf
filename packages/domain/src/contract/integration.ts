import { z } from 'zod';
import { orderSchema, PROOF_KINDS } from '../model/order';
import { customerSchema, userSchema, zoneSchema } from '../model/organization';
import {
  coordinatesSchema,
  countSchema,
  entityIdSchema,
  timestampSchema,
} from '../model/primitives';
import { COORDINATE_DEFECTS } from '../rules/coordinate-plausibility';
import { findPolygonDefect } from '../rules/polygon-validity';
import { canonicalizeCode } from '../rules/receipt-code';
import { geoJsonAreaSchema } from '../rules/zone-geometry';
import { booleanParameterSchema } from './http';

export const MAX_BATCH_ITEM_COUNT = 5000;
export const MAX_BATCH_BODY_BYTES = 8 * 1024 * 1024;

/** The query of each load. With `dryRun`, the response is the same and nothing is stored. */
export const batchQuerySchema = z.strictObject({ dryRun: booleanParameterSchema });

// An omitted optional field keeps its stored value, or takes its default in a new record.

/** An item of `PUT /integration/zones`. `geometry` takes precedence over `polygon`. */
export const zoneItemSchema = zoneSchema
  .extend({
    polygon: zoneSchema.shape.polygon
      .superRefine((polygon, context) => {
        const message = context.issues.length === 0 && findPolygonDefect(polygon);
        if (message) context.addIssue({ code: 'custom', message });
      })
      .optional(),
    geometry: geoJsonAreaSchema.nullish(),
  })
  .refine(({ polygon, geometry }) => polygon ?? geometry, {
    path: ['polygon'],
    message: 'Expected polygon or geometry',
  });
export type ZoneItem = z.infer<typeof zoneItemSchema>;

/** An item of `GET /integration/users`. */
export const storedUserSchema = userSchema.extend({ active: z.boolean() });

/** An item of `PUT /integration/users`. `language` and `biometricEnabled` are initial values. */
export const userItemSchema = storedUserSchema
  .extend({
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

/** An item of `GET /integration/customers`. `lat` and `lng` are the company's own. */
export const storedCustomerSchema = customerSchema.extend({
  verifiedPosition: coordinatesSchema.nullable(),
});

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
  qrValue: order.qrValue.overwrite(canonicalizeCode).min(1, 'Expected a printable character'),
  customerId: order.customerId,
  courierId: order.courierId,
  dueDate: order.dueDate,
  /** Defaults to the customer's zone. */
  zoneId: order.zoneId.optional(),
  priority: order.priority.optional(),
  highValue: order.highValue.optional(),
  routeSequence: order.routeSequence.optional(),
  unattendedAllowed: order.unattendedAllowed.optional(),
  requiredProof: order.requiredProof
    .unwrap()
    .overwrite((kinds) => PROOF_KINDS.filter((kind) => kinds.includes(kind)))
    .optional(),
  cycle: order.cycle.unwrap().optional(),
  /** `true` cancels an open order, and `false` restores a cancelled one. */
  cancelled: z.boolean().optional(),
  /** An existing order's courier or priority changes only when this is its current value. */
  updatedAt: order.updatedAt.nullish(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

export const orderItemFieldSchema = orderItemSchema.omit({ id: true, updatedAt: true }).keyof();

const skippedChangeSchema = z.object({
  index: countSchema,
  id: entityIdSchema,
  field: orderItemFieldSchema,
  cause: z.enum(['updated_at_mismatch', 'order_closed']),
  currentValue: z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).nullable(),
  /** The order's `updatedAt` after this batch. */
  updatedAt: timestampSchema,
});
export type SkippedChange = z.infer<typeof skippedChangeSchema>;

/** A customer, `id`, that the item at `index` left without coordinates. */
const coordinateWarningSchema = z.object({
  index: countSchema,
  id: entityIdSchema,
  cause: z.enum(COORDINATE_DEFECTS),
  message: z.string(),
});
export type CoordinateWarning = z.infer<typeof coordinateWarningSchema>;

export const batchResultSchema = z.object({
  createdCount: countSchema,
  updatedCount: countSchema,
  unchangedCount: countSchema,
});
export type BatchResult = z.infer<typeof batchResultSchema>;

/** The result of a load of zones or customers. */
export const locationBatchResultSchema = batchResultSchema.extend({
  warnings: z.array(coordinateWarningSchema),
});
export type LocationBatchResult = z.infer<typeof locationBatchResultSchema>;

export const orderBatchResultSchema = batchResultSchema.extend({
  skippedChanges: z.array(skippedChangeSchema),
});
export type OrderBatchResult = z.infer<typeof orderBatchResultSchema>;
