import type { Platform } from '../../platform/platform';
import type { AuthStorage, SignInRecord } from './authStorage';
import { isRecentTime, isWallClockRewound, readClocks } from '../clock/clockReading';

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

  const lastActivity = await storage.readLastActivity();
  const now = readClocks(platform.idleClock);
  if (isWallClockRewound(lastActivity, now)) return null;
  const isWithinWindow = [record.signedInAtMs, lastActivity.wallTimeMs].every((timeMs) =>
    isRecentTime(timeMs, now.wallTimeMs, offlineUnlockHours * HOUR_MS),
  );
  return isWithinWindow && (await platform.biometrics.isAvailable()) ? record : null;
}
