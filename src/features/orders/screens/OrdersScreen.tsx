import type { Order } from '@constancia/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftResumeBanner } from '../../../components/DraftResumeBanner';
import { NoMatchingOrders } from '../../../components/orders/NoMatchingOrders';
import { OrderFilterBar } from '../../../components/orders/OrderFilterBar';
import { OrderList } from '../../../components/orders/OrderList';
import { SyncBanner } from '../../../components/SyncBanner';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useOrdersWhileFocused } from '../../../hooks/useOrdersWhileFocused';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useFormatter } from '../../../i18n/useFormatter';
import { filterOrders } from '../../../services/orders/filterOrders';
import {
  EMPTY_ORDER_FILTER,
  ORDER_SORTS,
  type OrderFilter,
  type OrderSort,
} from '../../../services/orders/orderFilter';
import { buildOrderIndex } from '../../../services/orders/orderIndex';
import { runInBackground } from '../../../services/sync/backgroundTasks';
import { useSettings, useZones } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';
import { createThemedStyles } from '../../../theme/theme';
import type { TabScreenProps } from '../../../types/navigation';
import { DaySummary } from '../components/DaySummary';
import { OrderListPlaceholder } from '../components/OrderListPlaceholder';
import { SortOriginNotice } from '../components/SortOriginNotice';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useSortOrigin } from '../hooks/useSortOrigin';

function CourierOrderList({
  onOrderPress,
}: {
  onOrderPress: (orderId: string) => void;
}): ReactElement {
  const session = useUserSession();
  const styles = useStyles();
  const { today } = useFormatter();
  const allOrders = useOrdersWhileFocused();
  const zones = useZones();
  const filter = useSettings((settings) => settings.orderFilter ?? settings.defaultOrderFilter);
  const sort = useSettings((settings) => settings.orderSort);
  const [search, setSearch] = useState('');
  const sortOrigin = useSortOrigin(sort === 'nearest');
  const { origin, refreshOrigin } = sortOrigin;
  const { refreshing, onRefresh } = useSyncRefresh();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef<FlashListRef<Order>>(null);
  useScrollToTop(listRef);

  const orderIndex = useMemo(
    () => buildOrderIndex(allOrders, sort, origin),
    [allOrders, sort, origin],
  );
  const { orders, counts } = useMemo(
    () => filterOrders(orderIndex, filter, search, today),
    [orderIndex, filter, search, today],
  );
  const unsentOrderIds = useMemo(
    () => new Set(allOrders.filter(({ isUnsent }) => isUnsent).map(({ id }) => id)),
    [allOrders],
  );
  const hasOrders = allOrders.length > 0;

  const changeFilter = useCallback(
    (orderFilter: OrderFilter) => runInBackground(session.updateSettings({ orderFilter })),
    [session],
  );
  const changeSort = useCallback(
    (orderSort: OrderSort) => runInBackground(session.updateSettings({ orderSort })),
    [session],
  );

  function clearFilters(): void {
    setSearch('');
    changeFilter(EMPTY_ORDER_FILTER);
  }

  // The header scrolls with the rows, and shrinks for the keyboard, to leave a small screen room.
  const header = (
    <View style={styles.header}>
      {!isKeyboardVisible && <DaySummary />}
      {sort === 'nearest' && !origin && <SortOriginNotice {...sortOrigin} />}
      <OrderFilterBar
        search={search}
        onSearchChange={setSearch}
        sorts={ORDER_SORTS}
        sort={sort}
        onSortChange={changeSort}
        filter={filter}
        onFilterChange={changeFilter}
        onClear={clearFilters}
        zones={zones}
        counts={counts}
      />
    </View>
  );

  return (
    <OrderList
      ref={listRef}
      orders={orders}
      origin={origin}
      unsentOrderIds={unsentOrderIds}
      onOrderPress={onOrderPress}
      refreshing={refreshing}
      onRefresh={() => {
        onRefresh();
        refreshOrigin();
      }}
      ListHeaderComponent={hasOrders ? header : null}
      ListEmptyComponent={
        hasOrders ? <NoMatchingOrders onClear={clearFilters} /> : <OrderListPlaceholder />
      }
    />
  );
}

export function OrdersScreen({ navigation }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const { today, formatLongDate } = useFormatter();
  const styles = useStyles();
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );
  return (
    <TabScreenLayout title={t('tabs.orders')} subtitle={formatLongDate(today)} scrollable={false}>
      <SyncBanner style={styles.banner} />
      <DraftResumeBanner style={styles.banner} />
      <CourierOrderList onOrderPress={openOrder} />
    </TabScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginBottom: 10 },
  header: { gap: 10 },
}));
