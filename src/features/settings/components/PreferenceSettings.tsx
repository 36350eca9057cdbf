import { LANGUAGES } from '@constancia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLanguage } from '../../../i18n/i18n';
import { THEME_PREFERENCES } from '../../../services/settings/settingsSchema';
import { usePlatform } from '../../../store/PlatformContext';
import { useSettings } from '../../../store/sessionHooks';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SettingsRow';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { feedback } = usePlatform();
  const currentLanguage = useLanguage();
  const currentTheme = useSettings((settings) => settings.theme);
  const isSoundEnabled = useSettings((settings) => settings.soundEnabled);
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup label={t('groups.preferences')}>
      <ChoiceRow
        icon="language-outline"
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={currentLanguage}
        onSelect={(language) => updateSettings({ language })}
      />
      <ChoiceRow
        icon="contrast-outline"
        label={t('theme.label')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`theme.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={currentTheme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <SwitchRow
        icon="volume-medium-outline"
        label={t('sound')}
        value={isSoundEnabled}
        onValueChange={(soundEnabled) => {
          updateSettings({ soundEnabled });
          feedback.playFeedback('success', { withSound: soundEnabled });
        }}
      />
    </SettingsGroup>
  );
}
