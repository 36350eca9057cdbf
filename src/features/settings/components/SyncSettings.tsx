import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '../../../components/useSyncSummary';
import { useFormatter } from '../../../i18n/useFormatter';
import { useSyncStatus } from '../../../store/sessionHooks';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SyncSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { title, tone } = useSyncSummary();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  return (
    <SettingsGroup label={t('groups.sync')}>
      <SettingsRow
        icon="cloud-upload-outline"
        label={t('sync:title')}
        value={title}
        valueColor={tone}
        onPress={() => navigation.navigate('SyncQueue')}
      />
      <SettingsRow
        icon="sync-outline"
        label={t('lastSync')}
        value={lastSyncAt ? formatDateTime(lastSyncAt) : t('sync:neverSynced')}
      />
    </SettingsGroup>
  );
}
