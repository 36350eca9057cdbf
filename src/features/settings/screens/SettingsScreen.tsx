import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../../components/TabScreenLayout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreenLayout title={t('tabs.settings')} />;
}
