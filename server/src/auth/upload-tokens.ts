import { DAY_MS, MAX_CLOCK_SKEW_SECONDS, type UploadTokenResponse } from '@constancia/domain';
import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { computeSha256 } from '../checksum';
import { getFirstRow, type QueryExecutor } from '../database/client';
import { sessions, uploadTokens } from '../database/schema/auth';
import { generateSecret, revokeSessions } from './sessions';

const UPLOAD_TOKEN_LIFETIME_MS = 14 * DAY_MS;
const HOUR_MS = 3_600_000;
export const UPLOAD_TOKEN_PREFIX = 'upload.';

type Session = typeof sessions.$inferSelect;

interface SessionGrant {
  sessionTokenHash: string;
  /** How long after the sign-in the app may be unlocked without a session. */
  offlineUnlockHours: number;
  now: Date;
}

/** Locks the row, so that a concurrent revocation also finds the token that is being created. */
async function readSession(executor: QueryExecutor, tokenHash: string): Promise<Session> {
  return getFirstRow(
    await executor.select().from(sessions).where(eq(sessions.tokenHash, tokenHash)).for('share'),
  );
}

function computeCaptureDeadline(session: Session, offlineUnlockHours: number): string {
  const endTimeMs = Math.max(
    Date.parse(session.revokedAt ?? session.expiresAt),
    Date.parse(session.createdAt) + offlineUnlockHours * HOUR_MS,
  );
  return new Date(endTimeMs + MAX_CLOCK_SKEW_SECONDS * 1000).toISOString();
}

export function buildDeviceTokenCondition(
  userId: string,
  deviceId: string | null,
): SQL | undefined {
  return and(
    eq(uploadTokens.userId, userId),
    sql`${uploadTokens.deviceId} is not distinct from ${deviceId}`,
  );
}

export async function createUploadToken(
  executor: QueryExecutor,
  { sessionTokenHash, offlineUnlockHours, now }: SessionGrant,
): Promise<UploadTokenResponse> {
  const session = await readSession(executor, sessionTokenHash);
  const token = `${UPLOAD_TOKEN_PREFIX}${generateSecret()}`;
  const expiresAt = new Date(now.getTime() + UPLOAD_TOKEN_LIFETIME_MS).toISOString();
  await executor.insert(uploadTokens).values({
    tokenHash: computeSha256(token),
    userId: session.userId,
    deviceId: session.deviceId,
    createdAt: now.toISOString(),
    expiresAt,
    // A revocation that overtook this request also covers its result.
    revokedAt: session.revokedAt,
    captureDeadline: computeCaptureDeadline(session, offlineUnlockHours),
  });
  return { token, expiresAt };
}

/** Call it after revoking the session. It never moves a `captureDeadline` to a later time. */
export async function shortenCaptureDeadlines(
  executor: QueryExecutor,
  { sessionTokenHash, offlineUnlockHours }: Omit<SessionGrant, 'now'>,
): Promise<void> {
  const session = await readSession(executor, sessionTokenHash);
  const deadline = computeCaptureDeadline(session, offlineUnlockHours);
  await executor
    .update(uploadTokens)
    .set({ captureDeadline: sql`least(${uploadTokens.captureDeadline}, ${deadline})` })
    .where(buildDeviceTokenCondition(session.userId, session.deviceId));
}

/** Returns how many tokens were still valid. */
export async function revokeUploadTokens(
  executor: QueryExecutor,
  condition: SQL | undefined,
  now: Date,
): Promise<number> {
  const { rowCount } = await executor
    .update(uploadTokens)
    .set({ revokedAt: now.toISOString() })
    .where(and(isNull(uploadTokens.revokedAt), condition));
  return rowCount ?? 0;
}

/** Revokes sessions and upload tokens, all of them with an empty scope. Returns the session count. */
export async function revokeUserTokens(
  executor: QueryExecutor,
  { userId, createdBefore }: { userId?: string; createdBefore?: string },
  now: Date,
): Promise<number> {
  const buildCondition = (table: typeof sessions | typeof uploadTokens): SQL | undefined =>
    and(
      userId ? eq(table.userId, userId) : undefined,
      createdBefore ? lte(table.createdAt, createdBefore) : undefined,
    );
  const sessionCount = await revokeSessions(executor, buildCondition(sessions), now);
  await revokeUploadTokens(executor, buildCondition(uploadTokens), now);
  return sessionCount;
}
