import { LANGUAGES } from '@constancia/domain';
import type { Language } from '@constancia/domain';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '../theme/colors';
import { AppearanceProvider } from './AppearanceProvider';
import { usePlatform } from './PlatformContext';

interface SignedOutAppearance {
  language: Language | null;
  themePreference: ColorScheme | 'system';
}

interface StoredPreferences extends SignedOutAppearance {
  /** Chosen on the sign-in screen. Unlike `language`, it never comes from a user's settings. */
  selectedLanguage: Language | null;
}

interface DevicePreferences {
  /** The language of the signed-out screens. */
  language: Language;
  /** The language of a signed-in user who has not saved one. */
  defaultLanguage: Language;
  setLanguage: (language: Language) => void;
  /** Keeps the lock screen in the language and theme of the user who was working. */
  setSignedOutAppearance: (appearance: SignedOutAppearance) => void;
}

const DEFAULT_PREFERENCES: StoredPreferences = {
  selectedLanguage: null,
  language: null,
  themePreference: 'system',
};

const DevicePreferencesContext = createContext<DevicePreferences | null>(null);

/** Renders nothing until the stored preferences are read, so that the language does not flicker. */
export function DevicePreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { keyValueStorage, setSystemTheme } = usePlatform();
  const [store] = useState(() =>
    createStore<StoredPreferences>()(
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
    ),
  );
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    // `rehydrate` also resolves when the storage is unreadable, leaving the defaults.
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsHydrated(true));
  }, [store]);

  const stored = useStore(store);
  useEffect(() => {
    setSystemTheme(stored.themePreference);
  }, [setSystemTheme, stored.themePreference]);

  const systemLanguage = useLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean);
  const defaultLanguage = stored.selectedLanguage ?? systemLanguage ?? 'en';
  const language = stored.language ?? defaultLanguage;

  const actions = useMemo(
    () => ({
      setLanguage: (selectedLanguage: Language) =>
        void store.setState({ selectedLanguage, language: null }),
      setSignedOutAppearance: (appearance: SignedOutAppearance) => void store.setState(appearance),
    }),
    [store],
  );
  const preferences = useMemo(
    () => ({ language, defaultLanguage, ...actions }),
    [language, defaultLanguage, actions],
  );

  if (!isHydrated) return null;
  return (
    <DevicePreferencesContext value={preferences}>
      <AppearanceProvider
        language={language}
        themePreference={stored.themePreference}
        userRole={null}
      >
        {children}
      </AppearanceProvider>
    </DevicePreferencesContext>
  );
}

export function useDevicePreferences(): DevicePreferences {
  const preferences = useContext(DevicePreferencesContext);
  if (!preferences)
    throw new Error('useDevicePreferences requires a DevicePreferencesProvider ancestor');
  return preferences;
}
