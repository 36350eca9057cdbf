import { z } from 'zod';
import { timestampSchema } from './primitives';

/** Actions that happen only on the phone, which uploads them in batches. */
export const DEVICE_AUDIT_ACTIONS = [
  'scan.mismatched',
  'scan.undone',
  'draft.discarded',
  'history.exported',
  'certificate.shared',
  'settings.changed',
  'session.locked',
  'session.unlocked_offline',
  'session.signed_out_offline',
] as const;
export type DeviceAuditAction = (typeof DEVICE_AUDIT_ACTIONS)[number];

export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for an API key, an operator command, a job or a sign-in with no known account. */
  userId: z.string().nullable(),
  action: z.string(),
  entityId: z.string(),
  at: timestampSchema,
  deviceId: z.string().nullable(),
  details: z.record(z.string(), z.unknown()).nullable(),
});
