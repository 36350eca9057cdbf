import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { OrderFilterBar } from '../../../components/orders/OrderFilterBar';
import { OrderFilterChips } from '../../../components/orders/OrderFilterChips';
import { SearchBox } from '../../../components/SearchBox';
import { useFormatter } from '../../../i18n/useFormatter';
import { isFilterActive, ORDER_SORTS } from '../../../services/orders/orderFilter';
import { getSyncWindowStart, MAX_FETCHED_ORDER_COUNT } from '../../../services/orders/orderService';
import { runInBackground } from '../../../services/tasks/failureLog';
import { useSyncStatus, useZones } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import type { OrderFetch } from '../hooks/useFetchedOrders';
import type { RouteView } from '../hooks/useRouteView';
import { SortOriginNotice } from './SortOriginNotice';

function OrderFetchNotice({ status, refetchOrders }: OrderFetch): ReactElement | null {
  const { t } = useTranslation(['orders', 'common']);
  const { today, formatDate, formatNumber } = useFormatter();
  switch (status) {
    case 'complete':
      return null;
    case 'loading':
      return (
        <Notice tone="info" icon="cloud-download-outline" message={t('list.olderDownloading')} />
      );
    case 'truncated':
      return (
        <Notice
          icon="calendar-outline"
          message={t('list.olderTruncated', { total: formatNumber(MAX_FETCHED_ORDER_COUNT) })}
        />
      );
    case 'unavailable':
      return (
        <Notice
          icon="cloud-offline-outline"
          message={t('list.olderUnavailable', { date: formatDate(getSyncWindowStart(today)) })}
          action={{ label: t('common:actions.retry'), onPress: refetchOrders }}
        />
      );
  }
}

interface RouteControlsProps {
  view: RouteView;
  /** Leaves out the sort, the count and an empty search field, to give the map room. */
  isCompact?: boolean;
}

/** The search and filters, with what they leave out, for a parent that sets their gap. */
export function RouteControls({ view, isCompact }: RouteControlsProps): ReactElement | null {
  const { t } = useTranslation('orders');
  const { formatNumber } = useFormatter();
  const session = useUserSession();
  const zones = useZones();
  const isDownloading = useSyncStatus(({ firstDownload }) => firstDownload === 'loading');
  const { filter, overdueCount, includesOverdue, searchInput, setSearchInput } = view;
  if (!view.hasOrders && !isFilterActive(filter)) return null;
  if (view.isSkippedOnly) {
    return (
      <Notice
        icon="footsteps-outline"
        message={t('list.skippedOnly')}
        action={{ label: t('list.wholeRoute'), onPress: () => view.setIsSkippedOnly(false) }}
        style={!isCompact && styles.lastLine}
      />
    );
  }

  const filterProps = {
    filter,
    zones,
    onFilterChange: view.changeFilter,
    countOptions: view.countFilterOptions,
  };
  const notices = (
    <>
      {overdueCount > 0 && (
        <Notice
          testID="overdue-notice"
          tone={includesOverdue ? 'neutral' : 'warning'}
          icon="alarm-outline"
          message={t(includesOverdue ? 'list.overdueShown' : 'list.overdueHidden', {
            count: overdueCount,
            total: formatNumber(overdueCount),
          })}
          action={{
            label: t(includesOverdue ? 'list.hide' : 'list.show'),
            onPress: () => view.setIncludesOverdue(!includesOverdue),
          }}
        />
      )}
      {!isCompact && <OrderFetchNotice {...view.orderFetch} />}
    </>
  );

  return isCompact ? (
    <>
      {searchInput !== '' && (
        <SearchBox
          value={searchInput}
          onChangeText={setSearchInput}
          placeholder={t('filter.searchPlaceholder')}
        />
      )}
      <OrderFilterChips {...filterProps} />
      {notices}
    </>
  ) : (
    <>
      {view.sort === 'nearest' && !view.sortOrigin.origin && (
        <SortOriginNotice {...view.sortOrigin} />
      )}
      <OrderFilterBar
        {...filterProps}
        search={searchInput}
        onSearchChange={setSearchInput}
        sorts={ORDER_SORTS}
        sort={view.sort}
        onSortChange={(orderSort) =>
          runInBackground(session.settings.updateSettings({ orderSort }))
        }
        onClear={view.clearFilters}
        onRestoreDefaults={view.restoreDefaults}
        resultCount={
          isDownloading || view.orderFetch.status === 'loading' ? undefined : view.orders.length
        }
        notices={notices}
      />
    </>
  );
}

const styles = StyleSheet.create({ lastLine: { marginBottom: 10 } });
