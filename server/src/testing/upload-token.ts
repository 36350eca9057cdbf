import { createUploadToken } from '../auth/upload-tokens';
import { computeSha256 } from '../checksum';
import { createApiClient } from './api-client';
import type { FixtureServer } from './fixtures';

export async function createUploadTokenFixture(server: FixtureServer, session: { token: string }) {
  const { token } = await createUploadToken(server.database, {
    sessionTokenHash: computeSha256(session.token),
    offlineUnlockHours: server.config.OFFLINE_UNLOCK_HOURS,
    now: server.clock.now(),
  });
  return { token, api: createApiClient(server.url, token) };
}
