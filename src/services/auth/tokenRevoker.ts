import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';
import { createAccountApi } from '../api/accountApi';
import type { ApiError } from '../api/apiError';
import { createHttpClient } from '../api/httpClient';
import { coalesceRuns } from '../tasks/coalesceRuns';

const INDEX_KEY = 'auth/pending-revocations';

const revocationSchema = z.object({
  /** The token's key in secure storage. */
  key: z.string(),
  /** Why a session ended, or `upload_token` for that kind of token. */
  reason: z.enum(['sign_out', 'lock', 'upload_token']),
});
type Revocation = z.infer<typeof revocationSchema>;

export interface TokenRevoker {
  /** Keeps `token`, also across restarts, until the server has confirmed its revocation. */
  storeRevocation(token: string, reason: Revocation['reason']): Promise<void>;
  /** Resolves to whether every session token is revoked. */
  sendRevocations(): Promise<boolean>;
}

type RevokerPlatform = Pick<
  Platform,
  'apiBaseUrl' | 'appVersion' | 'generateId' | 'keyValueStorage' | 'secureStorage'
>;

export function createTokenRevoker(
  platform: RevokerPlatform,
  getDeviceId: () => Promise<string>,
): TokenRevoker {
  const indexMutex = new Mutex();

  async function readIndex(): Promise<Revocation[]> {
    const json = await platform.keyValueStorage.getItem(INDEX_KEY);
    return z.array(revocationSchema).parse(JSON.parse(json ?? '[]'));
  }

  function updateIndex(update: (revocations: Revocation[]) => Revocation[]): Promise<void> {
    return indexMutex.runExclusive(async () =>
      platform.keyValueStorage.setItem(INDEX_KEY, JSON.stringify(update(await readIndex()))),
    );
  }

  async function sendRevocation({ key, reason }: Revocation): Promise<void> {
    const token = await platform.secureStorage.getItem(key);
    if (!token) return;
    const { apiBaseUrl: baseUrl, appVersion } = platform;
    const deviceId = await getDeviceId();
    const api = createAccountApi(createHttpClient({ baseUrl, appVersion, deviceId, token }));
    const request = reason === 'upload_token' ? api.revokeUploadToken() : api.endSession(reason);
    await request.catch((error: ApiError) => {
      if (error.kind !== 'unauthorized') throw error;
    });
  }

  const sendPendingRevocations = coalesceRuns(async () => {
    for (const revocation of await readIndex()) {
      await sendRevocation(revocation);
      await platform.secureStorage.removeItem(revocation.key);
      await updateIndex((revocations) => revocations.filter(({ key }) => key !== revocation.key));
    }
  });

  return {
    async storeRevocation(token, reason) {
      const key = `revocation.${platform.generateId()}`;
      await platform.secureStorage.setItem(key, token);
      await updateIndex((revocations) => [...revocations, { key, reason }]);
    },
    async sendRevocations() {
      await sendPendingRevocations();
      return (await readIndex()).every(({ reason }) => reason === 'upload_token');
    },
  };
}
