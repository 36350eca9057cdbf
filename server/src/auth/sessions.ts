import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, type Placeholder, type SQL } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import type { QueryExecutor } from '../database/client';
import { apiKeys, sessions } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import { publishEvents } from '../notifications/events';

const SESSION_LIFETIME_MS = 12 * 3_600_000;
export const API_KEY_PREFIX = 'key.';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For a query that joins `sessions` to `users`. */
export function buildActiveSessionCondition(now: string | Placeholder): SQL | undefined {
  return and(isNull(sessions.revokedAt), gt(sessions.expiresAt, now), eq(users.active, true));
}

export async function createSession(
  executor: QueryExecutor,
  { userId, deviceId, now }: { userId: string; deviceId: string | null; now: Date },
): Promise<{ token: string; expiresAt: string }> {
  const token = generateSecret();
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS).toISOString();
  await executor.insert(sessions).values({
    tokenHash: computeSha256(token),
    userId,
    deviceId,
    createdAt: now.toISOString(),
    expiresAt,
  });
  return { token, expiresAt };
}

/** Ends the sessions that match `condition`, closes their push streams, and returns their count. */
export async function revokeSessions(
  executor: QueryExecutor,
  condition: SQL | undefined,
  now: Date,
): Promise<number> {
  const { rowCount } = await executor
    .update(sessions)
    .set({ revokedAt: now.toISOString() })
    .where(and(isNull(sessions.revokedAt), condition));
  if (rowCount) await publishEvents(executor, [{ type: 'sessions_revoked' }]);
  return rowCount ?? 0;
}

export async function createApiKey(
  executor: QueryExecutor,
  name: string,
  now: Date,
  { readOnly = false } = {},
): Promise<string> {
  const apiKey = `${API_KEY_PREFIX}${generateSecret()}`;
  await executor
    .insert(apiKeys)
    .values({ keyHash: computeSha256(apiKey), name, readOnly, createdAt: now.toISOString() });
  return apiKey;
}
