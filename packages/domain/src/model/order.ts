import { z } from 'zod';
import { customerSchema } from './organization';
import {
  countSchema,
  createTextSchema,
  dateSchema,
  entityIdSchema,
  timestampSchema,
} from './primitives';

export const ORDER_STATUSES = [
  'pending',
  'en_route',
  'delivered',
  'rejected',
  'rescheduled',
  'cancelled',
] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const PROOF_KINDS = ['signature', 'photo', 'receiver_document'] as const;
/** Why no delivery of the order counts although one was recorded. */
export const PROOF_ISSUES = ['in_review', 'rejected'] as const;
export const MAX_QR_VALUE_LENGTH = 1000;

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];

export type ProofKind = (typeof PROOF_KINDS)[number];
export type ProofIssue = (typeof PROOF_ISSUES)[number];

export const orderSchema = z.object({
  id: entityIdSchema,
  receiptNumber: createTextSchema(1, 64),
  qrValue: createTextSchema(1, MAX_QR_VALUE_LENGTH),
  customerId: entityIdSchema,
  zoneId: entityIdSchema,
  courierId: entityIdSchema,
  priority: z.enum(PRIORITIES),
  highValue: z.boolean(),
  status: z.enum(ORDER_STATUSES),
  dueDate: dateSchema,
  rescheduledTo: dateSchema.nullable(),
  /** The company's walking order. */
  routeSequence: countSchema.nullable(),
  unattendedAllowed: z.boolean(),
  requiredProof: z.array(z.enum(PROOF_KINDS)).max(PROOF_KINDS.length).default([]),
  /** The billing cycle, such as `2027-01-P07`. */
  cycle: entityIdSchema.nullable().default(null),
  proofIssue: z.enum(PROOF_ISSUES).nullable().default(null),
  /** When the status was reached in the field; for a delivered order, the time of the scan. */
  statusChangedAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Increases when a user changes the status or the courier. */
  version: countSchema,
  /** With `isPositionVerified`, `lat` and `lng` are the position that an analyst verified. */
  customer: customerSchema
    .omit({ id: true, zoneId: true })
    .extend({ isPositionVerified: z.boolean().default(false) }),
  zoneName: z.string(),
});
export type Order = z.infer<typeof orderSchema>;

export const STATUS_HISTORY_EVENTS = [
  'assigned',
  'reassigned',
  'status_changed',
  'reopened',
  'returned_to_pending',
  'cancelled',
  'restored',
] as const;
export type StatusHistoryEvent = (typeof STATUS_HISTORY_EVENTS)[number];

export const statusHistoryEntrySchema = z.object({
  event: z.enum(STATUS_HISTORY_EVENTS),
  /** The order's status after the event. */
  status: z.enum(ORDER_STATUSES),
  occurredAt: timestampSchema,
  /** Null for the company's systems and the automatic return to pending. */
  userId: entityIdSchema.nullable(),
  userName: z.string().nullable(),
  /** Set for a `reassigned` event whose couriers were recorded. */
  fromCourierName: z.string().nullish(),
  toCourierName: z.string().nullish(),
});
export type StatusHistoryEntry = z.infer<typeof statusHistoryEntrySchema>;
