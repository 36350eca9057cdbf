import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useSyncStatus } from '../../../store/sessionHooks';
import { DayProgressCard } from './DayProgressCard';

/** The day's progress, or a warning while the list holds only the first pages of its download. */
export function DaySummary(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const firstDownload = useSyncStatus((status) => status.firstDownload);
  const { refreshing, onRefresh } = useSyncRefresh();

  if (firstDownload === 'done') return <DayProgressCard />;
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
