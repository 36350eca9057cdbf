import { profileSchema } from '@constancia/domain';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';

const DEVICE_ID_KEY = 'auth/device-id';
const SIGN_IN_KEY = 'auth/sign-in';
const LAST_ACTIVITY_KEY = 'auth/last-activity';

const signInRecordSchema = z.object({
  profile: profileSchema,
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
  /** Returns 0 when no time is stored. */
  readLastActivity(): Promise<number>;
  writeLastActivity(timeMs: number): Promise<void>;
}

export function createAuthStorage(
  platform: Pick<Platform, 'keyValueStorage' | 'generateId'>,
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
    readLastActivity: async () => Number(await storage.getItem(LAST_ACTIVITY_KEY)),
    writeLastActivity: (timeMs) => storage.setItem(LAST_ACTIVITY_KEY, String(timeMs)),
  };
}
