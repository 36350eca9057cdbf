import type { Language } from '@constancia/domain';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppearanceProvider } from './AppearanceProvider';
import {
  getDefaultLanguage,
  openDevicePreferences,
  type SignedOutAppearance,
} from './devicePreferences';
import { usePlatform } from './PlatformContext';

interface DevicePreferences {
  /** The language of the signed-out screens. */
  language: Language;
  /** The language of a signed-in user who has not saved one. */
  defaultLanguage: Language;
  setLanguage: (language: Language) => void;
  /** Keeps the lock screen in the language and theme of the user who was working. */
  setSignedOutAppearance: (appearance: SignedOutAppearance) => void;
}

const DevicePreferencesContext = createContext<DevicePreferences | null>(null);

/** Renders nothing until the stored preferences are read, so that the language does not flicker. */
export function DevicePreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { keyValueStorage, setSystemTheme } = usePlatform();
  const [{ store, hydration }] = useState(() => openDevicePreferences(keyValueStorage));
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => void hydration.then(() => setIsHydrated(true)), [hydration]);

  const stored = useStore(store);
  useEffect(() => {
    setSystemTheme(stored.themePreference);
  }, [setSystemTheme, stored.themePreference]);

  const defaultLanguage = getDefaultLanguage(stored, useLocales());
  const language = stored.language ?? defaultLanguage;
  // `setSignedOutAppearance` keeps its identity, because an effect that calls it depends on it.
  const preferences: DevicePreferences = {
    language,
    defaultLanguage,
    setLanguage: (selectedLanguage) => store.setState({ selectedLanguage, language: null }),
    setSignedOutAppearance: store.setState,
  };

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
