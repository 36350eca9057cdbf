import type { SessionEndReason } from '@constancia/domain';
import { createAccountApi } from '../api/accountApi';
import type { ApiError } from '../api/apiError';
import { createHttpClient } from '../api/httpClient';

interface Revocation {
  token: string;
  deviceId: string;
  reason: SessionEndReason;
}

export interface TokenRevoker {
  /** Resolves to false when the server did not confirm, in which case it stays pending. */
  revokeToken(revocation: Revocation): Promise<boolean>;
  retryRevocations(): void;
}

/** Pending tokens stay in memory only. After a restart, the next sign-in or their expiry ends them. */
export function createTokenRevoker(baseUrl: string): TokenRevoker {
  const pendingRevocations: Revocation[] = [];

  async function revokeToken(revocation: Revocation): Promise<boolean> {
    const { reason, ...credentials } = revocation;
    const isRevoked = await createAccountApi(createHttpClient({ baseUrl, ...credentials }))
      .endSession(reason)
      .then(
        () => true,
        (error: ApiError) => error.kind === 'unauthorized',
      );
    if (!isRevoked) pendingRevocations.push(revocation);
    return isRevoked;
  }

  return {
    revokeToken,
    retryRevocations() {
      for (const revocation of pendingRevocations.splice(0)) void revokeToken(revocation);
    },
  };
}
