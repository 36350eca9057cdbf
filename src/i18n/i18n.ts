import type { Language } from '@constancia/domain';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';
import { setI18n, useTranslation } from 'react-i18next';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof RESOURCES)['en'];
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    ns: Object.keys(RESOURCES.en),
    defaultNS: 'common',
    initAsync: false,
    // The type check finds every other missing key, so this one names a value of a newer server.
    parseMissingKeyHandler: (_key, defaultValue) =>
      defaultValue ?? RESOURCES[language].common.unknownValue,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One immutable instance per language: a provider selects one, so no user's choice is global. */
export const I18N_BY_LANGUAGE: Record<Language, i18n> = {
  en: createI18n('en'),
  es: createI18n('es'),
};

setI18n(I18N_BY_LANGUAGE.en);

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', en: 'English' };
