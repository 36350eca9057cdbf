import { lt } from 'drizzle-orm';
import { sessions, signInAttempts, signInCodes } from '../database/schema/auth';
import type { AppDependencies } from '../dependencies';

/** Longer than a sign-in attempt or a sign-in code is valid. */
const RETENTION_MS = 86_400_000;

/** These rows are credentials rather than records; the audit log keeps each sign-in. */
export async function deleteExpiredSignInState({
  database,
  clock,
}: Pick<AppDependencies, 'database' | 'clock'>): Promise<void> {
  const cutoffTime = new Date(clock.now().getTime() - RETENTION_MS).toISOString();
  await database.delete(signInAttempts).where(lt(signInAttempts.createdAt, cutoffTime));
  await database.delete(signInCodes).where(lt(signInCodes.createdAt, cutoffTime));
  await database.delete(sessions).where(lt(sessions.expiresAt, cutoffTime));
}
