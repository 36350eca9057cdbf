import { z } from 'zod';
import { LANGUAGES, userSchema, zoneSchema } from '../model/organization';
import { clientIdSchema, timestampSchema } from '../model/primitives';
import { booleanParameterSchema } from './http';

/** `GET /auth/authorize`. The redirect back carries `state` and either `code` or `error`. */
export const authorizeQuerySchema = z.object({
  redirect_uri: z.string().max(2000),
  state: z.string().regex(/^[\x20-\x7e]{1,256}$/),
  code_challenge: z.string().regex(/^[A-Za-z0-9_-]{43}$/),
  code_challenge_method: z.literal('S256').default('S256'),
  device_id: clientIdSchema.optional(),
  ui_locales: z.enum(LANGUAGES).optional(),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;

/** The `error` of the redirect back to the app. */
export type SignInErrorCode =
  'role_missing' | 'account_deactivated' | 'attempt_expired' | 'provider_error';

export const profileSchema = userSchema.extend({
  zones: z.array(zoneSchema),
  businessTimeZone: z.string(),
  /** Changes when the database is restored from a backup. */
  databaseEpoch: z.string(),
  offlineUnlockHours: z.number(),
  /** An older app asks for an update, and still uploads. */
  minAppVersion: z.string().nullable().default(null),
});
export type Profile = z.infer<typeof profileSchema>;

/** `GET /me`. With `includeZones=false`, `zones` is empty. */
export const profileQuerySchema = z.object({ includeZones: booleanParameterSchema });

/** Compares `major.minor.patch`, and ignores any suffix. */
export function isBelowMinimumVersion(appVersion: string, minAppVersion: string): boolean {
  const appParts = appVersion.split('.');
  const differences = minAppVersion
    .split('.')
    .map((part, index) => parseInt(part, 10) - parseInt(appParts[index] ?? '0', 10));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

export const profileUpdateSchema = userSchema
  .pick({ language: true, biometricEnabled: true })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const sessionRequestSchema = z.object({
  code: z.string().regex(/^[A-Za-z0-9_-]{1,256}$/),
  codeVerifier: z.string().regex(/^[A-Za-z0-9._~-]{43,128}$/),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({
  token: z.string(),
  expiresAt: timestampSchema,
  profile: profileSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** `DELETE /auth/session`. */
export const sessionEndQuerySchema = z.object({
  reason: z.enum(['sign_out', 'lock']).default('sign_out'),
});
export type SessionEndReason = z.infer<typeof sessionEndQuerySchema>['reason'];
