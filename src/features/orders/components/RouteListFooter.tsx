import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { NoMatchingOrders } from '../../../components/orders/NoMatchingOrders';
import { SkeletonList } from '../../../components/Skeleton';
import { useFormatter } from '../../../i18n/useFormatter';
import { isFilterActive } from '../../../services/orders/orderFilter';
import { getSyncWindowStart } from '../../../services/orders/orderService';
import { requestsEarlierOrders } from '../../../services/orders/routeSelection';
import type { RouteView } from '../hooks/useRouteView';
import { OrderListPlaceholder } from './OrderListPlaceholder';

/** The list's empty state, and what the list leaves out. */
export function RouteListFooter({ view }: { view: RouteView }): ReactElement | null {
  const { t } = useTranslation('orders');
  const { today, formatDate, formatNumber } = useFormatter();
  const { filter, hiddenCount, includesEarlier, isSearching, setIncludesEarlier } = view;
  if (view.isSkippedOnly) return null;
  const listsEarlier = filter.statuses.length > 0 ? requestsEarlierOrders(filter) : includesEarlier;

  function renderEmptyState(): ReactElement {
    if (view.orderFetch.status === 'loading') return <SkeletonList />;
    return view.hasOrders && (isSearching || isFilterActive(filter)) ? (
      <NoMatchingOrders onClear={view.clearFilters} />
    ) : (
      <OrderListPlaceholder />
    );
  }

  return (
    <>
      {view.orders.length === 0 && renderEmptyState()}
      {hiddenCount > 0 && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('list.earlierHidden', {
            count: hiddenCount,
            total: formatNumber(hiddenCount),
          })}
          action={{ label: t('list.show'), onPress: () => setIncludesEarlier(true) }}
        />
      )}
      {listsEarlier && filter.date === null && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('list.olderOmitted', { date: formatDate(getSyncWindowStart(today)) })}
          action={
            includesEarlier && !isSearching
              ? { label: t('list.hide'), onPress: () => setIncludesEarlier(false) }
              : undefined
          }
        />
      )}
    </>
  );
}
