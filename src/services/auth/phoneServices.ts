import type { Platform } from '../../platform/platform';
import { OutboxRegistry } from '../sync/outboxRegistry';
import { PhoneUploader, type PhoneUploaderDependencies } from '../sync/phoneUploader';
import { runInBackground } from '../tasks/failureLog';
import { createAuthStorage, type AuthStorage } from './authStorage';
import { createTokenRevoker, type TokenRevoker } from './tokenRevoker';

export type PhonePlatform = PhoneUploaderDependencies['platform'] &
  Pick<Platform, 'keyValueStorage' | 'secureStorage' | 'idleClock'>;

/** The services that belong to the phone, and work with nobody signed in. */
export interface PhoneServices {
  storage: AuthStorage;
  tokenRevoker: TokenRevoker;
  registry: OutboxRegistry;
  uploader: PhoneUploader;
}

function createPhoneServices(platform: PhonePlatform): PhoneServices {
  const storage = createAuthStorage(platform);
  const { getDeviceId } = storage;
  const tokenRevoker = createTokenRevoker(platform, getDeviceId);
  const registry = new OutboxRegistry(platform);
  async function revokeToken(token: string): Promise<void> {
    await tokenRevoker.storeRevocation(token, 'upload_token');
    runInBackground(tokenRevoker.sendRevocations());
  }
  const uploader = new PhoneUploader({ platform, registry, getDeviceId, revokeToken });
  return { storage, tokenRevoker, registry, uploader };
}

const servicesByPlatform = new WeakMap<PhonePlatform, PhoneServices>();

/** A background task can run beside the app, and the two must not open one database twice. */
export function getPhoneServices(platform: PhonePlatform): PhoneServices {
  const services = servicesByPlatform.get(platform) ?? createPhoneServices(platform);
  servicesByPlatform.set(platform, services);
  return services;
}
