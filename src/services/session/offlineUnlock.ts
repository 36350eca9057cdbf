import type { Platform } from '../../platform/platform';
import type { AuthStorage, SignInRecord } from './authStorage';
import { isRecentTime } from './inactivityMonitor';

const HOUR_MS = 3_600_000;

/** Returns the locked sign-in if the company's policy, the user and the device allow its unlock. */
export async function findOfflineUnlockRecord(
  platform: Pick<Platform, 'biometrics' | 'idleClock'>,
  storage: AuthStorage,
): Promise<SignInRecord | null> {
  const record = await storage.readRecord();
  if (record?.status !== 'locked') return null;
  const { biometricEnabled, offlineUnlockHours } = record.profile;
  if (!biometricEnabled || offlineUnlockHours === 0) return null;

  // The last activity is the latest time known to have passed, so it reveals a clock set back.
  const knownTimesMs = [record.signedInAtMs, await storage.readLastActivity()];
  const nowMs = platform.idleClock.getWallTimeMs();
  const isWithinWindow = knownTimesMs.every((timeMs) =>
    isRecentTime(timeMs, nowMs, offlineUnlockHours * HOUR_MS),
  );
  return isWithinWindow && (await platform.biometrics.isAvailable()) ? record : null;
}
