import { z } from 'zod';
import { DEVICE_AUDIT_ACTIONS } from '../model/audit';
import { notificationSchema } from '../model/notification';
import {
  clientIdSchema,
  countSchema,
  createTextSchema,
  entityIdSchema,
  timestampSchema,
} from '../model/primitives';
import { createPageSchema, createPagingFields } from './http';

export const MAX_ALERT_LENGTH = 300;
export const MAX_UPLOAD_BATCH_SIZE = 500;
/** The inbox shows this many of the newest notifications, and every unread one. */
export const INBOX_SIZE = 100;

/** `GET /notifications`, newest first. */
export const notificationListQuerySchema = z.object(createPagingFields(100));
export const notificationPageSchema = createPageSchema(notificationSchema);

/** `GET /notifications/unread-count`, among the newest `INBOX_SIZE` notifications. */
export const unreadCountSchema = z.object({ unreadCount: countSchema });

/** `POST /notifications/read`. */
export const notificationReadRequestSchema = z.object({
  ids: z.array(clientIdSchema).min(1).max(MAX_UPLOAD_BATCH_SIZE),
});
export const notificationReadResponseSchema = z.object({ updatedCount: countSchema });

export const alertMessageSchema = createTextSchema(1, MAX_ALERT_LENGTH);

/** `POST /alerts`, to one courier or to the couriers of one zone. */
export const alertRequestSchema = z
  .object({
    id: clientIdSchema,
    courierId: entityIdSchema.optional(),
    zoneId: entityIdSchema.optional(),
    message: alertMessageSchema,
  })
  .refine(({ courierId, zoneId }) => (courierId === undefined) !== (zoneId === undefined), {
    path: ['courierId'],
    message: 'Expected exactly one of courierId and zoneId',
  });
export type AlertRequest = z.infer<typeof alertRequestSchema>;
export const alertResponseSchema = z.object({ recipientCount: countSchema });

export const deviceAuditEntrySchema = z.object({
  id: clientIdSchema,
  action: z.enum(DEVICE_AUDIT_ACTIONS),
  entityId: entityIdSchema,
  at: timestampSchema,
});
export type DeviceAuditEntry = z.infer<typeof deviceAuditEntrySchema>;

/** `POST /audit-entries`. An entry whose id is already stored is skipped. */
export const auditUploadRequestSchema = z.object({
  items: z.array(deviceAuditEntrySchema).min(1).max(MAX_UPLOAD_BATCH_SIZE),
});
export const auditUploadResponseSchema = z.object({ storedCount: countSchema });
