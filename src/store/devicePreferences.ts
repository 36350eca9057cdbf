import { LANGUAGES, type Language } from '@constancia/domain';
import { getLocales, type Locale } from 'expo-localization';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import type { ColorScheme } from '../theme/colors';

export interface SignedOutAppearance {
  language: Language | null;
  themePreference: ColorScheme | 'system';
}

export interface StoredPreferences extends SignedOutAppearance {
  /** Chosen on the sign-in screen. Unlike `language`, it never comes from a user's settings. */
  selectedLanguage: Language | null;
}

const DEFAULT_PREFERENCES: StoredPreferences = {
  selectedLanguage: null,
  language: null,
  themePreference: 'system',
};

/** `hydration` also resolves when the storage is unreadable, which leaves the defaults. */
export function openDevicePreferences(keyValueStorage: KeyValueStorage): {
  store: StoreApi<StoredPreferences>;
  hydration: Promise<void>;
} {
  const store = createStore<StoredPreferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'device-preferences',
      storage: createJSONStorage(() => ({
        getItem: (key) => keyValueStorage.getItem(key),
        removeItem: (key) => keyValueStorage.removeItem(key),
        // On a full disk the preferences still apply until the app restarts.
        setItem: (key, value) => keyValueStorage.setItem(key, value).catch(() => {}),
      })),
      skipHydration: true,
    }),
  );
  return { store, hydration: Promise.resolve(store.persist.rehydrate()) };
}

export function getDefaultLanguage(
  { selectedLanguage }: StoredPreferences,
  locales: Locale[],
): Language {
  const systemLanguage = locales
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean);
  return selectedLanguage ?? systemLanguage ?? 'en';
}

/** Returns the language of the signed-out screens, for code that runs with no screen. */
export async function readDeviceLanguage(keyValueStorage: KeyValueStorage): Promise<Language> {
  const { store, hydration } = openDevicePreferences(keyValueStorage);
  await hydration;
  return store.getState().language ?? getDefaultLanguage(store.getState(), getLocales());
}
