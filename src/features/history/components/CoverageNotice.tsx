import type { DateRange } from '@constancia/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import { useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

/** Downloads the days of the range that the phone lacks and, when it cannot, says which it holds. */
export function CoverageNotice(range: DateRange): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  const { formatDate } = useFormatter();
  const session = useUserSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const firstDownload = useSyncStatus((status) => status.firstDownload);
  const isFirstDownloadRunning = firstDownload === 'loading';
  const download = useQuery({
    queryKey: ['local', 'historyDownload', range, firstDownload],
    queryFn: ({ signal }) => session.history.downloadMissingDays(range, signal).then(() => null),
    enabled: useIsFocused() && isOnline && !isFirstDownloadRunning,
    gcTime: 0,
  });
  const { data: coverage, isPlaceholderData } = useVisitQuery(
    ['historyCoverage', range, firstDownload, download.fetchStatus],
    (history) => history.readCoverage(range),
  );
  if (!coverage) return null;

  const heldPeriodText = coverage.completeSince
    ? t('coverage.held', { date: formatDate(coverage.completeSince) })
    : t('coverage.none');
  if (coverage.missingRanges.length === 0) {
    return isOnline ? null : (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('coverage.offline')}
        message={heldPeriodText}
      />
    );
  }
  if (download.isFetching || isFirstDownloadRunning || (isOnline && isPlaceholderData)) {
    return <Notice tone="info" icon="cloud-download-outline" message={t('coverage.downloading')} />;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('coverage.incomplete')}
      message={heldPeriodText}
      action={{ label: t('common:actions.retry'), onPress: download.refetch }}
    />
  );
}
