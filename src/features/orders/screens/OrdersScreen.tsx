import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftResumeBanner } from '../../../components/DraftResumeBanner';
import { NoMatchingOrders } from '../../../components/orders/NoMatchingOrders';
import { OrderFilterBar } from '../../../components/orders/OrderFilterBar';
import { OrderList, type OrderListItem } from '../../../components/orders/OrderList';
import { SyncBanner } from '../../../components/SyncBanner';
import { TabScreenLayout } from '../../../components/TabScreenLayout';
import { useOrdersWhileFocused } from '../../../hooks/useOrdersWhileFocused';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useFormatter } from '../../../i18n/useFormatter';
import { countOptions, filterOrders, searchOrders } from '../../../services/orders/filterOrders';
import {
  EMPTY_ORDER_FILTER,
  ORDER_SORTS,
  type OrderFilter,
  type OrderSort,
} from '../../../services/orders/orderFilter';
import { sortOrders } from '../../../services/orders/sortOrders';
import { runInBackground } from '../../../services/tasks/failureLog';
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
  const listRef = useRef<FlashListRef<OrderListItem>>(null);
  useScrollToTop(listRef);

  // React Compiler would merge the sort into the search's cache slot.
  const sortedOrders = useMemo(
    () => sortOrders(allOrders, sort, origin),
    [allOrders, sort, origin],
  );
  const matches = searchOrders(sortedOrders, search);
  const entries = filterOrders(matches, filter, today);
  const hasOrders = allOrders.length > 0;

  const changeFilter = (orderFilter: OrderFilter): void =>
    runInBackground(session.settings.updateSettings({ orderFilter }));
  const changeSort = (orderSort: OrderSort): void =>
    runInBackground(session.settings.updateSettings({ orderSort }));

  function clearFilters(): void {
    setSearch('');
    changeFilter(EMPTY_ORDER_FILTER);
  }

  // The header scrolls with the rows, and shrinks for the keyboard, to leave a small screen room.
  const header = (
    <>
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
        resultCount={entries.length}
        countOptions={(field) => countOptions(matches, filter, today, field)}
      />
    </>
  );
  const emptyState = hasOrders ? (
    <NoMatchingOrders onClear={clearFilters} />
  ) : (
    <OrderListPlaceholder />
  );

  return (
    <OrderList
      ref={listRef}
      results={entries.map((order) => ({ order, isUnsent: order.isUnsent }))}
      origin={origin}
      onOrderPress={onOrderPress}
      refreshing={refreshing}
      onRefresh={() => {
        onRefresh();
        refreshOrigin();
      }}
      header={hasOrders ? header : null}
      footer={entries.length > 0 ? null : emptyState}
    />
  );
}

export function OrdersScreen({ navigation }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const { today, formatLongDate } = useFormatter();
  const styles = useStyles();
  const openOrder = (orderId: string): void => navigation.navigate('OrderDetail', { orderId });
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
}));
