import type { DateRange } from '@constancia/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useFormatter } from '../../../i18n/useFormatter';
import type { HistoryCoverage } from '../../../services/visits/historyCoverage';
import { MAX_DOWNLOADED_MATCH_COUNT } from '../../../services/visits/historyService';
import { useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

function useHeldPeriodText(coverage: HistoryCoverage | undefined): string {
  const { t } = useTranslation('history');
  const { formatDate } = useFormatter();
  return coverage?.completeSince
    ? t('coverage.held', { date: formatDate(coverage.completeSince) })
    : t('coverage.none');
}

/** Downloads the days of the range that the phone lacks and, when it cannot, says which it holds. */
export function CoverageNotice(range: DateRange): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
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
  const heldPeriodText = useHeldPeriodText(coverage);
  if (!coverage) return null;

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

/** Downloads the best matches of `search` at any date, and says what the list still lacks. */
export function AllDatesNotice({ search }: { search: string }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { today } = useFormatter();
  const session = useUserSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const sentSearch = useDebouncedValue(search);
  const download = useQuery({
    queryKey: ['local', 'historyMatches', sentSearch],
    queryFn: ({ signal }) => session.history.downloadMatches(sentSearch, signal),
    enabled: useIsFocused() && isOnline && sentSearch !== '',
    gcTime: 0,
  });
  const { data: coverage } = useVisitQuery(['historyCoverage', today], (history) =>
    history.readCoverage({ from: today, to: today }),
  );
  const heldPeriodText = useHeldPeriodText(coverage);

  if (search === '') {
    return (
      <Notice
        tone="neutral"
        icon="search-outline"
        title={t('allDates.prompt')}
        message={heldPeriodText}
      />
    );
  }
  if (search === sentSearch && download.data !== undefined) {
    return download.data ? (
      <Notice tone="neutral" icon="cloud-done-outline" message={t('allDates.searched')} />
    ) : (
      <Notice
        icon="search-outline"
        message={t('allDates.truncated', { total: MAX_DOWNLOADED_MATCH_COUNT })}
      />
    );
  }
  return download.isFetching || (isOnline && !download.isError) ? (
    <Notice tone="info" icon="cloud-download-outline" message={t('allDates.searching')} />
  ) : (
    <Notice
      icon="cloud-offline-outline"
      title={t('allDates.unavailable')}
      message={heldPeriodText}
      action={{ label: t('common:actions.retry'), onPress: download.refetch }}
    />
  );
}
