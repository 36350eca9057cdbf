import { profileUpdateSchema, type Profile, type ProfileUpdate } from '@constancia/domain';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage';
import type { AccountApi } from '../api/accountApi';
import type { RecordAudit } from '../outbox/deviceAudit';
import { replaceIfChanged } from '../storage/replaceIfChanged';
import { getStorageName } from '../storage/storageName';
import { settingsSchema, UNAUDITED_SETTING_KEYS, type Settings } from './settingsSchema';

const storedSettingsSchema = settingsSchema.extend({
  unsentProfileUpdate: profileUpdateSchema.nullable().catch(null),
});

export interface SettingsService {
  store: StoreApi<Settings>;
  /** `store` changes before this returns. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  hasUnsentProfileUpdate(): boolean;
  /** Sends the unsent profile fields, if any, and applies the server's profile. */
  syncProfile(): Promise<void>;
}

function parseStoredSettings(json: string | null): z.infer<typeof storedSettingsSchema> {
  try {
    return storedSettingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return storedSettingsSchema.parse({});
  }
}

interface SettingsDependencies {
  api: AccountApi;
  keyValueStorage: KeyValueStorage;
  profile: StoreApi<Profile>;
  recordAudit: RecordAudit;
}

export async function openSettingsService(
  dependencies: SettingsDependencies,
): Promise<SettingsService> {
  const { api, keyValueStorage, profile: profileStore, recordAudit } = dependencies;
  const userId = profileStore.getState().id;
  const storageKey = `${getStorageName(userId)}/settings`;
  const { unsentProfileUpdate, ...storedSettings } = parseStoredSettings(
    await keyValueStorage.getItem(storageKey),
  );
  const store = createStore<Settings>(() => storedSettings);
  let unsentUpdate: ProfileUpdate | null = unsentProfileUpdate;

  function publishSettings(settings: Settings, serverProfile: Profile): void {
    const profile = { ...serverProfile, ...unsentUpdate };
    const { language, biometricEnabled } = profile;
    replaceIfChanged(profileStore, profile);
    replaceIfChanged(store, { ...settings, language, biometricEnabled });
  }

  function persistSettings(): Promise<void> {
    const stored = { ...store.getState(), unsentProfileUpdate: unsentUpdate };
    return keyValueStorage.setItem(storageKey, JSON.stringify(stored));
  }

  publishSettings(storedSettings, profileStore.getState());

  return {
    store,
    async updateSettings(changes) {
      const profileUpdate = profileUpdateSchema.parse(changes);
      if (Object.keys(profileUpdate).length > 0) {
        unsentUpdate = { ...unsentUpdate, ...profileUpdate };
      }
      publishSettings({ ...store.getState(), ...changes }, profileStore.getState());
      const isAudited = Object.keys(changes).some((key) => !UNAUDITED_SETTING_KEYS.includes(key));
      await Promise.all([persistSettings(), isAudited && recordAudit('settings.changed', userId)]);
    },
    hasUnsentProfileUpdate: () => unsentUpdate !== null,
    async syncProfile() {
      const sentUpdate = unsentUpdate;
      const profile = await (sentUpdate ? api.updateProfile(sentUpdate) : api.getProfile());
      // A change made during the request stays unsent.
      if (unsentUpdate === sentUpdate) unsentUpdate = null;
      publishSettings(store.getState(), profile);
      if (sentUpdate) await persistSettings();
    },
  };
}
