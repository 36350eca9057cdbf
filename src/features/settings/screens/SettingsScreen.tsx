import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { usePlatform } from '../../../store/PlatformContext';
import { useProfile } from '../../../store/sessionHooks';
import { BiometricSettings } from '../components/BiometricSettings';
import { DefaultFilterSettings } from '../components/DefaultFilterSettings';
import { PreferenceSettings } from '../components/PreferenceSettings';
import { ProfileCard } from '../components/ProfileCard';
import { ScannerSettings } from '../components/ScannerSettings';
import { SettingsGroup } from '../components/SettingsGroup';
import { SettingsRow } from '../components/SettingsRow';
import { SignOutButton } from '../components/SignOutButton';
import { SyncSettings } from '../components/SyncSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = usePlatform();
  const { role } = useProfile();
  return (
    <TabScreenLayout title={t('title')} subtitle={t('subtitle')}>
      <ProfileCard />
      <PreferenceSettings />
      {role === 'courier' && <ScannerSettings />}
      <DefaultFilterSettings />
      <BiometricSettings />
      <SyncSettings />
      <SettingsGroup label={t('groups.about')}>
        <SettingsRow icon="information-circle-outline" label={t('appVersion')} value={appVersion} />
      </SettingsGroup>
      <SignOutButton />
    </TabScreenLayout>
  );
}
