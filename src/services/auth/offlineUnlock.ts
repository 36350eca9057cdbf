import type { Platform } from '../../platform/platform';
import { isRecentTime, isWallClockRewound, readClocks } from '../clock/clockReading';
import type { AuthStorage, SignInRecord } from './authStorage';
import { hasPin, type PinPlatform } from './offlinePin';

const HOUR_MS = 3_600_000;

export type UnlockMethod = 'pin' | 'biometrics';

/** Returns the locked sign-in while the company's policy allows its unlock. */
export async function findOfflineUnlockRecord(
  platform: Pick<Platform, 'idleClock'>,
  storage: AuthStorage,
): Promise<SignInRecord | null> {
  const record = await storage.readRecord();
  if (record?.status !== 'locked') return null;
  const { offlineUnlockHours } = record.profile;
  if (offlineUnlockHours === 0) return null;

  const lastActivity = await storage.readLastActivity();
  const now = readClocks(platform.idleClock);
  if (isWallClockRewound(lastActivity, now)) return null;
  const isWithinWindow = [record.signedInAtMs, lastActivity.wallTimeMs].every((timeMs) =>
    isRecentTime(timeMs, now.wallTimeMs, offlineUnlockHours * HOUR_MS),
  );
  return isWithinWindow ? record : null;
}

export async function listUnlockMethods(
  platform: PinPlatform & Pick<Platform, 'biometrics' | 'idleClock'>,
  storage: AuthStorage,
): Promise<UnlockMethod[]> {
  const profile = (await findOfflineUnlockRecord(platform, storage))?.profile;
  const methods: UnlockMethod[] = [];
  if (profile && (await hasPin(platform, profile.id))) methods.push('pin');
  if (profile?.biometricEnabled && (await platform.biometrics.isAvailable())) {
    methods.push('biometrics');
  }
  return methods;
}
