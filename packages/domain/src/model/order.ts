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
] as const;
export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const MAX_QR_VALUE_LENGTH = 512;

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type Priority = (typeof PRIORITIES)[number];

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
  /** When the status was reached in the field; for a delivered order, the time of the scan. */
  statusChangedAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Increases when a user changes the status or the courier. */
  version: countSchema,
  customer: customerSchema.pick({ name: true, address: true, lat: true, lng: true }),
  zoneName: z.string(),
});
export type Order = z.infer<typeof orderSchema>;

export const STATUS_HISTORY_EVENTS = [
  'assigned',
  'reassigned',
  'status_changed',
  'reopened',
  'returned_to_pending',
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
});
export type StatusHistoryEntry = z.infer<typeof statusHistoryEntrySchema>;
