import { afterEach, expect, it, vi } from 'vitest';
import { RESOURCES } from './resources';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}${prefix ? '.' : ':'}`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(RESOURCES[language]).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}|<\w+>/g)),
    ]),
  );
}

afterEach(() => vi.unstubAllGlobals());

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

it.each(['en', 'es'])('has no empty text in %s', (language) => {
  expect(listEntries(RESOURCES[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each(['en', 'es'])(
  'selects every plural in %s without Intl.PluralRules, as on Hermes',
  async (language) => {
    const { DateTimeFormat, NumberFormat, Collator, getCanonicalLocales } = Intl;
    vi.stubGlobal('Intl', { DateTimeFormat, NumberFormat, Collator, getCanonicalLocales });
    vi.resetModules();
    const { t } = (await import('./i18n')).I18N_BY_LANGUAGE[language];
    const textByKey = Object.fromEntries(listEntries(RESOURCES[language]));
    const pluralKeys = new Set(
      Object.keys(textByKey).flatMap((key) => key.match(/^(.+)_(one|other)$/)?.[1] ?? []),
    );

    expect(pluralKeys.size).toBeGreaterThan(0);
    for (const key of pluralKeys) {
      expect(t(key, { count: 1, skipInterpolation: true })).toBe(textByKey[`${key}_one`]);
      expect(t(key, { count: 2, skipInterpolation: true })).toBe(textByKey[`${key}_other`]);
    }
  },
);
