import type { SignInErrorCode } from '@constancia/domain';
import type { QueryExecutor } from '../database/client';
import { auditEntries } from '../database/schema/audit';

export type CodeExchangeFailure = 'code_unknown' | 'code_expired' | 'verifier_mismatch';

interface SignInFailure {
  reason: SignInErrorCode | CodeExchangeFailure;
  /** Null until the provider has confirmed an account. */
  userId: string | null;
  deviceId: string | null;
  at: Date;
}

export async function recordSignInFailure(
  executor: QueryExecutor,
  { reason, userId, deviceId, at }: SignInFailure,
): Promise<void> {
  await executor.insert(auditEntries).values({
    action: 'session.sign_in_failed',
    entityId: userId ?? 'unknown',
    userId,
    deviceId,
    at: at.toISOString(),
    details: { reason },
  });
}
