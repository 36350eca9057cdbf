import type { Language, Role } from '@constancia/domain';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { I18N_BY_LANGUAGE } from '../i18n/i18n';
import type { ColorScheme } from '../theme/colors';
import { selectTheme, ThemeContext } from '../theme/theme';

interface AppearanceProviderProps {
  language: Language;
  themePreference: ColorScheme | 'system';
  userRole: Role | null;
  children: ReactNode;
}

/** Sets the language and the theme of its subtree. The nearest provider applies. */
export function AppearanceProvider({
  language,
  themePreference,
  userRole,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = selectTheme(
    themePreference === 'system' ? systemScheme : themePreference,
    userRole,
  );
  return (
    <I18nextProvider i18n={I18N_BY_LANGUAGE[language]}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </I18nextProvider>
  );
}
