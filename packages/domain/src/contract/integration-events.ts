import { z } from 'zod';
import { auditEntrySchema } from '../model/audit';
import { statusHistoryEntrySchema } from '../model/order';
import { entityIdSchema, timestampSchema } from '../model/primitives';
import { deliverySchema, incidentSchema, visitSnapshotSchema } from '../model/visit';
import { VISIT_RESULTS } from '../rules/visit-result';
import { createListParameterSchema, createPagingFields } from './http';

export const EVENT_TYPES = [
  'status_change',
  'delivery',
  'incident',
  'review',
  'customer_position',
  'audit_entry',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** `id` is unique and stable, also across a restore. */
const eventFields = { id: z.string(), occurredAt: timestampSchema };
const orderEventFields = { ...eventFields, orderId: entityIdSchema };

const storedVisitFields = {
  snapshot: visitSnapshotSchema,
  /** When the server stored the visit. */
  receivedAt: timestampSchema,
  result: z.enum(VISIT_RESULTS),
};
const deliveryDataSchema = deliverySchema.extend(storedVisitFields);
const incidentDataSchema = incidentSchema.extend(storedVisitFields);

export const integrationEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('status_change'),
    ...orderEventFields,
    /** Of one order's status changes, the highest `sequenceNumber` is the latest. */
    data: statusHistoryEntrySchema
      .pick({ event: true, status: true, userId: true })
      .extend({ sequenceNumber: z.int() }),
  }),
  z.object({ type: z.literal('delivery'), ...orderEventFields, data: deliveryDataSchema }),
  z.object({ type: z.literal('incident'), ...orderEventFields, data: incidentDataSchema }),
  /** The visit's review state or reasons changed. */
  z.object({
    type: z.literal('review'),
    ...orderEventFields,
    data: z.discriminatedUnion('kind', [deliveryDataSchema, incidentDataSchema]),
  }),
  /** The audit entry of a verified position that was set or cleared. */
  z.object({ type: z.literal('customer_position'), ...eventFields, data: auditEntrySchema }),
  z.object({ type: z.literal('audit_entry'), ...eventFields, data: auditEntrySchema }),
]);
export type IntegrationEvent = z.infer<typeof integrationEventSchema>;

/** A cursor advances past the events that `type` leaves out. */
export const eventQuerySchema = z.object({
  type: createListParameterSchema(z.enum(EVENT_TYPES)),
  ...createPagingFields(500),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

/** `GET /integration/events`. Store `nextCursor` after each page; ask again at once while `hasMore`. */
export const eventPageSchema = z.object({
  items: z.array(integrationEventSchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
  databaseEpoch: z.string(),
});
export type EventPage = z.infer<typeof eventPageSchema>;
