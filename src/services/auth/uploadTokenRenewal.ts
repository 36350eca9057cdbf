import type { StoreApi } from 'zustand/vanilla';
import type { AccountApi } from '../api/accountApi';
import { getStorageName } from '../storage/storageName';
import type { SyncStatus } from '../sync/syncStatus';
import { coalesceRuns } from '../tasks/coalesceRuns';
import type { SignInRecord } from './authStorage';
import type { PhoneServices } from './phoneServices';

/**
 * Obtains one upload token for each sign-in, because a token covers only the visits of the session
 * that created it. After a failure, each sync tries again. Returns the stop function.
 */
export function startUploadTokenRenewal(
  { registry, uploader }: PhoneServices,
  { profile, signedInAtMs }: SignInRecord,
  api: Pick<AccountApi, 'createUploadToken'>,
  syncStatus: StoreApi<SyncStatus>,
): () => void {
  const renewToken = coalesceRuns(async () => {
    if (registry.findSummary(getStorageName(profile.id))?.tokenSignInTimeMs === signedInAtMs)
      return;
    const { token } = await api.createUploadToken();
    await uploader.storeToken(profile.id, token, signedInAtMs);
  });
  void renewToken();
  return syncStatus.subscribe(({ lastSyncAt }, previous) => {
    if (lastSyncAt !== previous.lastSyncAt) void renewToken();
  });
}
