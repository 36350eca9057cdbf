import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';
import type { Platform } from '../../platform/platform';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
// No count protects a million PINs from whoever reads the hash; secure storage and the limit on
// attempts do. This one keeps a check short on Hermes, which has no JIT.
const HASH_ITERATION_COUNT = 1000;

const storedPinSchema = z.object({ salt: z.string(), hash: z.string(), failedCount: z.number() });
type StoredPin = z.infer<typeof storedPinSchema>;

export type PinPlatform = Pick<Platform, 'secureStorage' | 'generateId'>;

export interface PinCheck {
  isCorrect: boolean;
  remainingAttemptCount: number;
}

/** Returns why `pin` cannot be chosen, or null. */
export function validatePin(pin: string): 'length' | 'too_simple' | null {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) return 'length';
  const isSequence = '01234567890 09876543210'.includes(pin);
  return isSequence || /^(\d)\1+$/.test(pin) ? 'too_simple' : null;
}

const buildKey = (userId: string): string => `offline-pin.${userId}`;

const hashPin = (pin: string, salt: string): string =>
  bytesToHex(pbkdf2(sha256, pin, salt, { c: HASH_ITERATION_COUNT, dkLen: 32 }));

/** A PIN whose attempts are used up counts as absent. */
async function readPin(platform: PinPlatform, userId: string): Promise<StoredPin | null> {
  const json = await platform.secureStorage.getItem(buildKey(userId));
  const stored = storedPinSchema.safeParse(JSON.parse(json ?? 'null')).data;
  return stored && stored.failedCount < MAX_PIN_ATTEMPTS ? stored : null;
}

function writePin(platform: PinPlatform, userId: string, stored: StoredPin): Promise<void> {
  return platform.secureStorage.setItem(buildKey(userId), JSON.stringify(stored));
}

export async function hasPin(platform: PinPlatform, userId: string): Promise<boolean> {
  return (await readPin(platform, userId)) !== null;
}

export async function storePin(platform: PinPlatform, userId: string, pin: string): Promise<void> {
  const cause = validatePin(pin);
  if (cause) throw new Error(`Invalid PIN: cause=${cause}`);
  const salt = platform.generateId();
  await writePin(platform, userId, { salt, hash: hashPin(pin, salt), failedCount: 0 });
}

export async function checkPin(
  platform: PinPlatform,
  userId: string,
  pin: string,
): Promise<PinCheck> {
  const stored = await readPin(platform, userId);
  if (!stored) return { isCorrect: false, remainingAttemptCount: 0 };
  // Counted before the comparison, so that neither a killed process nor a full disk saves an attempt.
  const failedCount = stored.failedCount + 1;
  await writePin(platform, userId, { ...stored, failedCount });
  if (hashPin(pin, stored.salt) !== stored.hash) {
    return { isCorrect: false, remainingAttemptCount: MAX_PIN_ATTEMPTS - failedCount };
  }
  await writePin(platform, userId, { ...stored, failedCount: 0 });
  return { isCorrect: true, remainingAttemptCount: MAX_PIN_ATTEMPTS };
}
