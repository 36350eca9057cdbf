import { DAY_MS } from '@constancia/domain';
import { lt } from 'drizzle-orm';
import type { QueryExecutor } from '../database/client';
import { sessions, signInAttempts, signInCodes, uploadTokens } from '../database/schema/auth';

/** Longer than an attempt or a code is valid, so that a late user returns to the app with an error. */
const SIGN_IN_RETENTION_MS = 60 * 60_000;
const EXPIRED_SESSION_RETENTION_MS = DAY_MS;

export async function deleteAbandonedSignIns(executor: QueryExecutor, now: Date): Promise<void> {
  const cutoffTime = new Date(now.getTime() - SIGN_IN_RETENTION_MS).toISOString();
  await executor.delete(signInAttempts).where(lt(signInAttempts.createdAt, cutoffTime));
  await executor.delete(signInCodes).where(lt(signInCodes.createdAt, cutoffTime));
}

/** These rows are credentials rather than records; the audit log keeps each sign-in. */
export async function deleteExpiredSignInState(executor: QueryExecutor, now: Date): Promise<void> {
  await deleteAbandonedSignIns(executor, now);
  const cutoffTime = new Date(now.getTime() - EXPIRED_SESSION_RETENTION_MS).toISOString();
  await executor.delete(sessions).where(lt(sessions.expiresAt, cutoffTime));
  await executor.delete(uploadTokens).where(lt(uploadTokens.expiresAt, cutoffTime));
}
