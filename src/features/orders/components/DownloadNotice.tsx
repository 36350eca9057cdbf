import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useSyncStatus } from '../../../store/sessionHooks';

/** A warning while the phone holds only the first pages of its download. */
export function DownloadNotice(): ReactElement | null {
  const { t } = useTranslation(['orders', 'common']);
  const firstDownload = useSyncStatus((status) => status.firstDownload);
  const { refreshing, onRefresh } = useSyncRefresh();

  if (firstDownload === 'done') return null;
  return firstDownload === 'loading' || refreshing ? (
    <Notice tone="info" icon="cloud-download-outline" message={t('list.downloading')} />
  ) : (
    <Notice
      icon="cloud-offline-outline"
      message={t('list.downloadIncomplete')}
      action={{ label: t('common:actions.retry'), onPress: onRefresh }}
    />
  );
}
