import { runInBackground } from '../tasks/backgroundTasks';
import type { SessionContext, SessionPlatform } from '../session/sessionContext';
import { getStorageName } from '../storage/storageName';

const buildStorageKey = (storageName: string): string => `${storageName}/unsent-count`;

/** Returns a user's last `pendingCount` without opening their database. */
export async function readUnsentCount(
  platform: Pick<SessionPlatform, 'keyValueStorage'>,
  userId: string,
): Promise<number> {
  return Number(await platform.keyValueStorage.getItem(buildStorageKey(getStorageName(userId))));
}

/** Keeps the value that `readUnsentCount` returns equal to the session's `pendingCount`. */
export function persistUnsentCount({ platform, storageName, stores }: SessionContext): void {
  const writeCount = (count: number): void =>
    runInBackground(platform.keyValueStorage.setItem(buildStorageKey(storageName), String(count)));
  writeCount(stores.syncStatus.getState().pendingCount);
  stores.syncStatus.subscribe((status, previous) => {
    if (status.pendingCount !== previous.pendingCount) writeCount(status.pendingCount);
  });
}
