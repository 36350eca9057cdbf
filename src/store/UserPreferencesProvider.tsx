import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createFormatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/useFormatter';
import { AppearanceProvider } from './AppearanceProvider';
import { useDevicePreferences } from './DevicePreferencesContext';
import { useBusinessDate, useProfile, useSettings } from './sessionHooks';

/** Applies the signed-in user's language, theme and accent, and the company's time zone. */
export function UserPreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { defaultLanguage, setSignedOutAppearance } = useDevicePreferences();
  const { role, businessTimeZone: timeZone } = useProfile();
  const savedLanguage = useSettings((settings) => settings.language);
  const themePreference = useSettings((settings) => settings.theme);
  const today = useBusinessDate();
  const language = savedLanguage ?? defaultLanguage;
  const formatter = createFormatter({ language, timeZone, today });

  useEffect(() => {
    setSignedOutAppearance({ language: savedLanguage, themePreference });
  }, [savedLanguage, themePreference, setSignedOutAppearance]);

  return (
    <AppearanceProvider language={language} themePreference={themePreference} userRole={role}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </AppearanceProvider>
  );
}
