import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../../store/toast';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIdentityCheck } from '../../../hooks/useSensitiveOperationGuard';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile, useSettings } from '../../../store/sessionHooks';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { PinSettingsRow } from './PinSettingsRow';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SettingsRow';

export function BiometricSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { biometrics } = usePlatform();
  const { role, offlineUnlockHours } = useProfile();
  const isEnabled = useSettings((settings) => settings.biometricEnabled);
  const updateSettings = useUpdateSettings();
  const confirmIdentity = useIdentityCheck();
  const showErrorToast = useErrorToast();

  async function changeOption(biometricEnabled: boolean): Promise<void> {
    if (biometricEnabled && !(await biometrics.isAvailable())) {
      displayToast({ tone: 'warning', title: t('biometrics.unavailable') });
      return;
    }
    // Turning it off prompts too: otherwise whoever holds the phone could remove the check.
    if (await confirmIdentity()) updateSettings({ biometricEnabled });
  }

  const description = t(`biometrics.${role}`);
  return (
    <SettingsGroup label={t('groups.security')}>
      <SwitchRow
        icon="finger-print-outline"
        label={t('biometrics.label')}
        description={
          offlineUnlockHours > 0 ? `${description} ${t('biometrics.offlineUnlock')}` : description
        }
        value={isEnabled}
        onValueChange={(value) => void changeOption(value).catch(showErrorToast)}
      />
      {offlineUnlockHours > 0 && role === 'courier' && <PinSettingsRow />}
    </SettingsGroup>
  );
}
