import { computeCustomerDistanceM, type Order } from '@constancia/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../../components/CardList';
import { OrderRow } from '../../../components/orders/OrderRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useFormatter } from '../../../i18n/useFormatter';
import { buildOrderRow, buildRouteRows, type RouteRow } from '../../../services/orders/routeRows';
import { useProfile, useSyncStatus } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useListPosition } from '../hooks/useListPosition';
import type { RouteView } from '../hooks/useRouteView';
import { DayProgressCard } from './DayProgressCard';
import { DownloadNotice } from './DownloadNotice';
import { RouteControls } from './RouteControls';
import { RouteListFooter } from './RouteListFooter';
import { StopRow } from './StopRow';

function SectionHeading({
  date,
  orderCount,
}: {
  date: string | null;
  orderCount: number;
}): ReactElement {
  const { t } = useTranslation('orders');
  const { today, formatDayWithDate, formatNumber } = useFormatter();
  const styles = useStyles();
  const finishedText =
    date &&
    (date === today
      ? t('list.finishedToday')
      : t('list.finishedOn', { date: formatDayWithDate(date) }));
  const label = `${finishedText ?? t('list.rescheduled')} · ${formatNumber(orderCount)}`;
  return <SectionLabel label={label} style={styles.heading} />;
}

export function RouteList({ view }: { view: RouteView }): ReactElement {
  const { orders, sort, isSearching, isSkippedOnly } = view;
  const { origin, refreshOrigin } = view.sortOrigin;
  const navigation = useNavigation();
  const styles = useStyles();
  const timeZone = useProfile().businessTimeZone;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isDownloaded = useSyncStatus(({ firstDownload }) => firstDownload === 'done');
  const { refreshing, onRefresh } = useSyncRefresh();
  const [expandedOrderIds, setExpandedOrderIds] = useState<ReadonlySet<string>>(new Set());
  const rows = isSearching
    ? orders.map(buildOrderRow)
    : buildRouteRows(orders, { sort, timeZone, expandedOrderIds });
  const listRef = useRef<FlashListRef<RouteRow>>(null);
  const isNearestFirst = sort === 'nearest';
  const positionProps = useListPosition(
    listRef,
    rows,
    !isNearestFirst && !isSearching && !isSkippedOnly,
  );
  useScrollToTop(listRef);

  // After a visit or a move, the rows at the previous offset are unrelated to the courier's position.
  const lastVisitedOrderId = view.lastVisitedOrder?.id;
  useEffect(() => {
    const list = listRef.current;
    if (!isNearestFirst || !list) return;
    const offset = Math.min(list.getAbsoluteLastScrollOffset(), list.getFirstItemOffset());
    list.scrollToOffset({ offset, animated: false });
  }, [isNearestFirst, origin, lastVisitedOrderId]);

  const openOrder = (orderId: string): void => navigation.navigate('OrderDetail', { orderId });
  const getDistanceM = ({ customer }: Order): number | null =>
    origin && computeCustomerDistanceM(origin, customer);

  function setStopExpanded(stop: Order[], isExpanded: boolean): void {
    const stopIds = stop.map(({ id }) => id);
    setExpandedOrderIds(
      (ids) =>
        new Set(isExpanded ? [...ids, ...stopIds] : [...ids].filter((id) => !stopIds.includes(id))),
    );
  }

  function renderRow({ item: row }: { item: RouteRow }): ReactElement {
    if (row.type === 'heading')
      return <SectionHeading date={row.date} orderCount={row.orderCount} />;
    return row.type === 'stop' ? (
      <StopRow
        orders={row.orders}
        distanceM={getDistanceM(row.orders[0])}
        isExpanded={row.isExpanded}
        onToggle={() => setStopExpanded(row.orders, !row.isExpanded)}
      />
    ) : (
      <OrderRow
        order={row.order}
        isUnsent={row.order.isUnsent}
        distanceM={getDistanceM(row.order)}
        onPress={openOrder}
        style={row.isInStop ? styles.stopMember : undefined}
      />
    );
  }

  return (
    <CardList
      {...positionProps}
      ref={listRef}
      testID="order-list"
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      refreshing={refreshing}
      onRefresh={() => {
        onRefresh();
        refreshOrigin();
        view.orderFetch.refetchOrders();
      }}
      // The header scrolls with the rows, and shrinks for the keyboard, to leave a small screen room.
      ListHeaderComponent={
        <View style={styles.header}>
          {view.hasOrders && <DownloadNotice />}
          {isDownloaded && !isKeyboardVisible && (
            <DayProgressCard
              skippedOrders={view.skippedOrders}
              isSkippedOnly={isSkippedOnly}
              onSkippedOnlyChange={view.setIsSkippedOnly}
            />
          )}
          <RouteControls view={view} />
        </View>
      }
      ListFooterComponent={<RouteListFooter view={view} />}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 10 },
  heading: { paddingTop: 10, paddingBottom: spacing.xs },
  stopMember: { marginLeft: spacing.md },
}));
