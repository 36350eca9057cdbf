import { profileSchema } from '@constancia/domain';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';
import { getTolerantSchema } from '../api/tolerantSchema';
import { clockReadingSchema, readClocks, type ClockReading } from '../clock/clockReading';

const DEVICE_ID_KEY = 'auth/device-id';
const SIGN_IN_KEY = 'auth/sign-in';
const LAST_ACTIVITY_KEY = 'auth/last-activity';
export const SESSION_TOKEN_KEY = 'session-token';

const signInRecordSchema = z.object({
  profile: getTolerantSchema(profileSchema),
  signedInAtMs: z.number(),
  status: z.enum(['signed_in', 'locked', 'unlocked_offline']),
});

/**
 * The last sign-in, without its token. It is also the installation marker: the iOS keychain
 * survives an uninstall and this record does not, so a token counts only while it says `signed_in`.
 */
export type SignInRecord = z.infer<typeof signInRecordSchema>;

export interface AuthStorage {
  /** Creates the id on the first call of an installation. */
  getDeviceId(): Promise<string>;
  readRecord(): Promise<SignInRecord | null>;
  writeRecord(record: SignInRecord | null): Promise<void>;
  readToken(): Promise<string | null>;
  writeToken(token: string | null): Promise<void>;
  /** `wallTimeMs` is 0 when no activity is stored. */
  readLastActivity(): Promise<ClockReading>;
  writeLastActivity(reading: ClockReading): Promise<void>;
}

export function createAuthStorage(
  platform: Pick<Platform, 'keyValueStorage' | 'secureStorage' | 'generateId' | 'idleClock'>,
): AuthStorage {
  const storage = platform.keyValueStorage;
  return {
    async getDeviceId() {
      const storedId = await storage.getItem(DEVICE_ID_KEY);
      if (storedId) return storedId;
      const deviceId = platform.generateId();
      await storage.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
    async readRecord() {
      const json = await storage.getItem(SIGN_IN_KEY);
      return signInRecordSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
    },
    writeRecord: (record) =>
      record
        ? storage.setItem(SIGN_IN_KEY, JSON.stringify(record))
        : storage.removeItem(SIGN_IN_KEY),
    readToken: () => platform.secureStorage.getItem(SESSION_TOKEN_KEY),
    writeToken: (token) =>
      token
        ? platform.secureStorage.setItem(SESSION_TOKEN_KEY, token)
        : platform.secureStorage.removeItem(SESSION_TOKEN_KEY),
    async readLastActivity() {
      const value: unknown = JSON.parse((await storage.getItem(LAST_ACTIVITY_KEY)) ?? 'null');
      const reading = clockReadingSchema.safeParse(value).data;
      if (reading) return reading;
      // Version 1.0.0 stored the wall time alone.
      const wallTimeMs = typeof value === 'number' ? value : 0;
      const now = readClocks(platform.idleClock);
      return { wallTimeMs, monotonicTimeMs: now.monotonicTimeMs - (now.wallTimeMs - wallTimeMs) };
    },
    writeLastActivity: (reading) => storage.setItem(LAST_ACTIVITY_KEY, JSON.stringify(reading)),
  };
}
