import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonList } from '../../../components/Skeleton';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useSyncStatus } from '../../../store/sessionHooks';

/** What the list shows while the phone holds no order at all. */
export function OrderListPlaceholder(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const firstDownload = useSyncStatus((status) => status.firstDownload);
  const { refreshing, onRefresh } = useSyncRefresh();

  if (firstDownload === 'loading' || refreshing) return <SkeletonList />;
  return firstDownload === 'failed' ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={t('list.downloadFailedTitle')}
      message={t('list.downloadFailedMessage')}
      action={{ label: t('common:actions.retry'), onPress: onRefresh }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('list.refresh'), onPress: onRefresh }}
    />
  );
}
