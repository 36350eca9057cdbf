import { profileUpdateSchema, type Profile, type ProfileUpdate } from '@constancia/domain';
import type { z } from 'zod';
import type { SessionContext } from '../session/sessionContext';
import { replaceIfChanged } from '../session/sessionStores';
import { settingsSchema, type Settings } from './settingsSchema';

const storedSettingsSchema = settingsSchema.extend({
  unsentProfileUpdate: profileUpdateSchema.nullable().catch(null),
});

export interface SettingsService {
  saveSettings(changes: Partial<Settings>): Promise<void>;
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

export async function openSettingsService(context: SessionContext): Promise<SettingsService> {
  const { api, stores } = context;
  const { keyValueStorage } = context.platform;
  const storageKey = `${context.storageName}/settings`;
  const { unsentProfileUpdate, ...storedSettings } = parseStoredSettings(
    await keyValueStorage.getItem(storageKey),
  );
  let unsentUpdate: ProfileUpdate | null = unsentProfileUpdate;

  function publishSettings(settings: Settings, serverProfile: Profile): void {
    const profile = { ...serverProfile, ...unsentUpdate };
    const { language, biometricEnabled } = profile;
    replaceIfChanged(stores.profile, profile);
    replaceIfChanged(stores.settings, { ...settings, language, biometricEnabled });
  }

  function persistSettings(): Promise<void> {
    const stored = { ...stores.settings.getState(), unsentProfileUpdate: unsentUpdate };
    return keyValueStorage.setItem(storageKey, JSON.stringify(stored));
  }

  publishSettings(storedSettings, stores.profile.getState());

  return {
    saveSettings(changes) {
      const profileUpdate = profileUpdateSchema.parse(changes);
      if (Object.keys(profileUpdate).length > 0) {
        unsentUpdate = { ...unsentUpdate, ...profileUpdate };
      }
      publishSettings({ ...stores.settings.getState(), ...changes }, stores.profile.getState());
      return persistSettings();
    },
    hasUnsentProfileUpdate: () => unsentUpdate !== null,
    async syncProfile() {
      const sentUpdate = unsentUpdate;
      const profile = await (sentUpdate ? api.updateProfile(sentUpdate) : api.getProfile());
      // A change made during the request stays unsent.
      if (unsentUpdate === sentUpdate) unsentUpdate = null;
      publishSettings(stores.settings.getState(), profile);
      if (sentUpdate) await persistSettings();
    },
  };
}
