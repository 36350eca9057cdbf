import { z } from 'zod';
import { PRIORITIES } from './order';
import { clientIdSchema, countSchema, entityIdSchema, timestampSchema } from './primitives';

export const NOTIFICATION_TYPES = ['assignment', 'priority_change', 'alert'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const receiptNumber = z.string();

/** The language-neutral content from which `title` and `body` are formatted. */
export const notificationContentSchema = z.discriminatedUnion('event', [
  z.object({ event: z.literal('order_assigned'), receiptNumber, address: z.string() }),
  z.object({ event: z.literal('order_unassigned'), receiptNumber }),
  z.object({ event: z.literal('orders_assigned'), orderCount: countSchema }),
  z.object({ event: z.literal('orders_unassigned'), orderCount: countSchema }),
  z.object({ event: z.literal('priority_changed'), receiptNumber, priority: z.enum(PRIORITIES) }),
  z.object({ event: z.literal('priorities_changed'), orderCount: countSchema }),
  z.object({ event: z.literal('order_cancelled'), receiptNumber }),
  z.object({ event: z.literal('orders_cancelled'), orderCount: countSchema }),
  z.object({ event: z.literal('order_reopened'), receiptNumber }),
  z.object({ event: z.literal('orders_reopened'), orderCount: countSchema }),
  z.object({ event: z.literal('order_resolved_by_review'), receiptNumber }),
  z.object({ event: z.literal('orders_resolved_by_review'), orderCount: countSchema }),
  z.object({ event: z.literal('visit_rejected'), receiptNumber, comment: z.string() }),
  z.object({ event: z.literal('visits_rejected'), orderCount: countSchema, comment: z.string() }),
  z.object({ event: z.literal('operational_alert'), senderName: z.string(), message: z.string() }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z.object({
  id: clientIdSchema,
  type: z.enum(NOTIFICATION_TYPES),
  orderId: entityIdSchema.nullable(),
  title: z.string(),
  body: z.string(),
  content: notificationContentSchema,
  receivedAt: timestampSchema,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** The JSON `data` of a push stream event. `data_changed` asks the client to refresh. */
export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  z.object({ type: z.literal('data_changed') }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The stream sends a comment line at this interval. */
export const PUSH_HEARTBEAT_INTERVAL_MS = 20_000;
