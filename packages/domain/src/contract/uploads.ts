import { z } from 'zod';
import { orderSchema } from '../model/order';
import {
  clientIdSchema,
  countSchema,
  dateSchema,
  evidencePathSchema,
  timestampSchema,
} from '../model/primitives';
import { deliverySchema } from '../model/visit';

/** How long a phone keeps an acknowledged write, to send it again if the server loses it. */
export const UPLOAD_RETENTION_DAYS = 30;

/** `POST /auth/upload-token`. */
export const uploadTokenResponseSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
});
export type UploadTokenResponse = z.infer<typeof uploadTokenResponseSchema>;

/** What the server decided about a visit. It holds no customer data. */
export const visitAcknowledgementSchema = deliverySchema.pick({
  id: true,
  orderId: true,
  onTime: true,
  outcomeState: true,
  reviewState: true,
  reviewReasons: true,
  orderVersion: true,
});
export type VisitAcknowledgement = z.infer<typeof visitAcknowledgementSchema>;

/** An order's state after a write. It holds no customer data. */
export const orderAcknowledgementSchema = orderSchema.pick({
  id: true,
  status: true,
  version: true,
});
export type OrderAcknowledgement = z.infer<typeof orderAcknowledgementSchema>;

/** `PUT /me/device-status`: how many of the courier's orders have work that this phone has not sent. */
export const deviceStatusSchema = z.object({ unsentCount: countSchema });
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** `GET /uploads/digest` and `GET /uploads`. Their dates are those of visits, in UTC. */
export const uploadDigestQuerySchema = z.object({ from: dateSchema });
export const uploadListQuerySchema = z.object({ date: dateSchema });

const dailyUploadDigestSchema = z.object({
  date: dateSchema,
  /** Visits and files. */
  count: countSchema,
  /** The sum, over those visits and files, of the milliseconds from midnight to the visit. */
  checksum: z.int(),
});
export type DailyUploadDigest = z.infer<typeof dailyUploadDigestSchema>;
export const uploadDigestSchema = z.object({ items: z.array(dailyUploadDigestSchema) });

export const uploadListSchema = z.object({
  visitIds: z.array(clientIdSchema),
  paths: z.array(evidencePathSchema),
});
export type UploadList = z.infer<typeof uploadListSchema>;
