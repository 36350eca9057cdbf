import type { Platform } from '../../platform/platform';
import { getStorageName } from '../storage/storageName';
import { runInBackground } from '../tasks/failureLog';
import type { LocalData } from './localData';

const buildStorageKey = (storageName: string): string => `${storageName}/unsent-count`;

/** Returns a user's last `pendingCount` without opening their database. */
export async function readUnsentCount(
  platform: Pick<Platform, 'keyValueStorage'>,
  userId: string,
): Promise<number> {
  return Number(await platform.keyValueStorage.getItem(buildStorageKey(getStorageName(userId))));
}

/** Keeps the value that `readUnsentCount` returns equal to the session's `pendingCount`. */
export function persistUnsentCount(
  platform: Pick<Platform, 'keyValueStorage'>,
  { profile, outbox }: LocalData,
): void {
  const storageName = getStorageName(profile.getState().id);
  const writeCount = (count: number): void =>
    runInBackground(platform.keyValueStorage.setItem(buildStorageKey(storageName), String(count)));
  writeCount(outbox.store.getState().pendingCount);
  outbox.store.subscribe((status, previous) => {
    if (status.pendingCount !== previous.pendingCount) writeCount(status.pendingCount);
  });
}
