import { SERVER_ORDER_SORTS, type OrderListQuery } from '@constancia/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { NoMatchingOrders } from '../../../components/orders/NoMatchingOrders';
import { OrderFilterBar } from '../../../components/orders/OrderFilterBar';
import { OrderRow } from '../../../components/orders/OrderRow';
import { ConnectionStatus } from '../../../components/supervision/ConnectionStatus';
import { NextPageFallback, QueryFallback } from '../../../components/supervision/QueryFallback';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useUnsentOrderIds } from '../../../hooks/useWriteOverlay';
import {
  buildOrderListQuery,
  EMPTY_ORDER_FILTER,
  getActiveSearch,
  isFilterActive,
  type OrderFilter,
} from '../../../services/orders/orderFilter';
import { useBusinessDate, useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useTeamOrders } from '../hooks/useOrderQueries';
import { ScopeNotice } from './ScopeNotice';

interface FilteredOrdersProps {
  /** The conditions that have no chip. The user's status filter replaces its `status`. */
  query: Partial<OrderListQuery>;
  initialFilter: OrderFilter;
  summary?: ReactNode;
  emptyState: ComponentProps<typeof EmptyState>;
}

/** A supervisor's order list, with its search, filters and sorting. */
export function FilteredOrders({
  query,
  initialFilter,
  summary,
  emptyState,
}: FilteredOrdersProps): ReactElement {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useBusinessDate();
  const { zones } = useProfile();
  const unsentOrderIds = useUnsentOrderIds();
  const [filter, setFilter] = useState(initialFilter);
  const [sort, setSort] = useState<OrderListQuery['sort']>(query.overdue ? 'due_date' : 'route');
  const [coversAllDates, setCoversAllDates] = useState(query.scope === 'all');
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(getActiveSearch(searchInput));
  const scope = coversAllDates || filter.date !== null ? 'all' : 'recent';
  const filterQuery = buildOrderListQuery(filter, search, today);
  const result = useTeamOrders({
    ...filterQuery,
    ...query,
    status: filterQuery.status ?? query.status,
    scope,
    sort,
    includeCounts: true,
  });
  const isCurrent = !result.isPlaceholder && search === getActiveSearch(searchInput);
  const list = isCurrent ? result.data : undefined;

  function clearFilter(): void {
    setFilter(EMPTY_ORDER_FILTER);
    setSearchInput('');
  }

  function renderFooter(): ReactElement {
    if (!list) return <QueryFallback result={result} errorTitle={t('orders.loadFailed')} />;
    if (list.orders.length > 0 || result.hasNextPage) return <NextPageFallback result={result} />;
    if (search !== '' || isFilterActive(filter)) return <NoMatchingOrders onClear={clearFilter} />;
    return <EmptyState {...emptyState} />;
  }

  return (
    <CardList
      testID="order-list"
      data={list?.orders ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <OrderRow
          order={item}
          isUnsent={unsentOrderIds.has(item.id)}
          courierName={query.courier ? undefined : list?.courierNames[item.courierId]}
          onPress={(orderId) => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      onEndReached={list && result.requestNextPage}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionStatus result={result} />
          {summary}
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
            resultCount={list?.counts?.total}
            countOptions={(field) => result.data?.counts?.[field]}
          />
        </View>
      }
      ListFooterComponent={
        <>
          {renderFooter()}
          {list && scope === 'recent' && !result.hasNextPage && (
            <ScopeNotice
              isSearch={search !== ''}
              isTruncated={list.isTruncated}
              onShowAll={() => setCoversAllDates(true)}
            />
          )}
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10, paddingTop: spacing.sm },
}));
