import { SERVER_ORDER_SORTS, type OrderListQuery } from '@constancia/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { NoMatchingOrders } from '../../../components/orders/NoMatchingOrders';
import { OrderFilterBar } from '../../../components/orders/OrderFilterBar';
import { OrderList } from '../../../components/orders/OrderList';
import { StackScreenLayout } from '../../../components/StackScreenLayout';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useTeam } from '../../../hooks/useTeam';
import {
  buildOrderListQuery,
  EMPTY_ORDER_FILTER,
  isFilterActive,
  type OrderFilter,
} from '../../../services/orders/orderFilter';
import {
  useBusinessDate,
  useProfile,
  useSettings,
  useSyncStatus,
} from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import type { StackScreenProps } from '../../../types/navigation';
import { CourierCard } from '../components/CourierCard';
import { useTeamOrders } from '../hooks/useOrderQueries';

function CourierSummary({ courierId }: { courierId: string }): ReactElement | undefined {
  const courier = useTeam().data?.find(({ id }) => id === courierId);
  return courier && <CourierCard courier={courier} />;
}

/** One courier's orders, or the orders behind a figure of the Dashboard. */
export function TeamOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'TeamOrders'>): ReactElement {
  const { title, courierId, overdue, zoneId, statuses = [], dateRange = null } = route.params;
  const { t } = useTranslation('team');
  const styles = useStyles();
  const today = useBusinessDate();
  const { zones } = useProfile();
  const unsentOrderIds = useSyncStatus((status) => status.unsentOrderIds);
  const defaultFilter = useSettings((settings) => settings.defaultOrderFilter);
  // The list behind a Dashboard figure ignores the defaults, so that its length equals the figure.
  const [filter, setFilter] = useState<OrderFilter>(
    courierId
      ? defaultFilter
      : {
          ...EMPTY_ORDER_FILTER,
          statuses,
          zoneIds: zoneId === undefined ? [] : [zoneId],
          date: dateRange,
        },
  );
  const [sort, setSort] = useState<OrderListQuery['sort']>(overdue ? 'due_date' : 'route');
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const result = useTeamOrders({
    ...buildOrderListQuery(filter, search, today),
    courier: courierId,
    overdue,
    sort,
  });
  const { orders = [], counts } = result.data ?? {};

  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function clearFilter(): void {
    setFilter(EMPTY_ORDER_FILTER);
    setSearchInput('');
  }

  function renderEmptyState(): ReactElement {
    if (!result.data || result.isPlaceholder)
      return <QueryFallback result={result} errorTitle={t('orders.loadFailed')} />;
    if (search !== '' || isFilterActive(filter)) return <NoMatchingOrders onClear={clearFilter} />;
    return overdue ? (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('orders.noOverdueTitle')}
        message={t('orders.noOverdueMessage')}
      />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title={t('orders.emptyTitle')}
        message={t('orders.emptyMessage')}
      />
    );
  }

  return (
    <StackScreenLayout
      title={title}
      scrollable={false}
      headerAction={
        (courierId ?? zoneId) !== undefined && (
          <IconButton
            icon="megaphone-outline"
            accessibilityLabel={t('alert.title')}
            onPress={() => navigation.navigate('SendAlert', { courierId, zoneId })}
          />
        )
      }
    >
      <OrderList
        results={orders.map((order) => ({ order, isUnsent: unsentOrderIds.has(order.id) }))}
        onOrderPress={openOrder}
        onEndReached={result.requestNextPage}
        header={
          <View style={styles.header}>
            <ConnectionStatus result={result} />
            {courierId !== undefined && <CourierSummary courierId={courierId} />}
            <OrderFilterBar
              search={searchInput}
              onSearchChange={setSearchInput}
              sorts={SERVER_ORDER_SORTS}
              sort={sort}
              onSortChange={setSort}
              filter={filter}
              onFilterChange={setFilter}
              onClear={clearFilter}
              zones={zones}
              resultCount={counts?.total}
              countOptions={(field) => counts?.[field]}
            />
          </View>
        }
        footer={orders.length > 0 ? <NextPageFallback result={result} /> : renderEmptyState()}
      />
    </StackScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingTop: spacing.sm },
}));
