import type { SessionRequest, SessionResponse } from '@constancia/domain';
import { and, eq, lt } from 'drizzle-orm';
import { calculatePKCECodeChallenge } from 'openid-client';
import { recordAudit } from '../audit/record-audit';
import { computeSha256 } from '../checksum';
import { getFirstRow, runTransaction, type QueryExecutor } from '../database/client';
import { sessions, signInCodes } from '../database/schema/auth';
import { users } from '../database/schema/organization';
import type { AppDependencies } from '../dependencies';
import { ProblemError } from '../http/problem';
import { readProfile } from '../profile/read-profile';
import { createSession, revokeSessions } from './sessions';
import { recordSignInFailure, type CodeExchangeFailure } from './sign-in-audit';

const SIGN_IN_CODE_LIFETIME_MS = 60_000;

/** Creates the user on a first sign-in and applies the provider's role. False when deactivated. */
async function provisionUser(
  transaction: QueryExecutor,
  { userId, name, role }: typeof signInCodes.$inferSelect,
  now: Date,
): Promise<boolean> {
  await transaction.insert(users).values({ id: userId, name, role }).onConflictDoNothing();
  const user = getFirstRow(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
  if (user.active && user.role !== role) {
    await transaction.update(users).set({ role }).where(eq(users.id, userId));
    // A token takes its role from the user, so older tokens would gain the new one.
    await revokeSessions(transaction, eq(sessions.userId, userId), now);
  }
  return user.active;
}

/** A phone that locked offline deleted its token without revoking it. */
async function endReplacedSessions(
  transaction: QueryExecutor,
  { userId, deviceId, now }: { userId: string; deviceId: string | null; now: Date },
): Promise<void> {
  const isOwnSession = eq(sessions.userId, userId);
  await transaction
    .delete(sessions)
    .where(and(isOwnSession, lt(sessions.expiresAt, now.toISOString())));
  if (deviceId) {
    await revokeSessions(transaction, and(isOwnSession, eq(sessions.deviceId, deviceId)), now);
  }
}

export async function exchangeSignInCode(
  { config, database, clock }: AppDependencies,
  { code, codeVerifier }: SessionRequest,
  headerDeviceId: string | null,
): Promise<SessionResponse> {
  const now = clock.now();
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);

  // A refusal is returned, not thrown, so that the spent code and its audit entry commit.
  const result = await runTransaction(database, async (transaction) => {
    const [grant] = await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.codeHash, computeSha256(code)))
      .returning();
    const deviceId = grant?.deviceId ?? headerDeviceId;

    async function refuseCode(
      reason: CodeExchangeFailure | 'account_deactivated',
    ): Promise<ProblemError> {
      const userId = grant?.userId ?? null;
      await recordSignInFailure(transaction, { reason, userId, deviceId, at: now });
      return new ProblemError('invalid_grant', `code was refused with reason=${reason}`);
    }

    if (!grant) return refuseCode('code_unknown');
    if (codeChallenge !== grant.appCodeChallenge) return refuseCode('verifier_mismatch');
    const ageMs = now.getTime() - Date.parse(grant.createdAt);
    if (ageMs >= SIGN_IN_CODE_LIFETIME_MS) return refuseCode('code_expired');
    if (!(await provisionUser(transaction, grant, now))) return refuseCode('account_deactivated');

    const { userId, role } = grant;
    await endReplacedSessions(transaction, { userId, deviceId, now });
    const session = await createSession(transaction, { userId, deviceId, now });
    await recordAudit(
      transaction,
      { id: userId, role, deviceId },
      { action: 'session.signed_in', entityId: userId, at: now, details: { role } },
    );
    return { ...session, profile: await readProfile(transaction, config, userId) };
  });
  if (result instanceof ProblemError) throw result;
  return result;
}
