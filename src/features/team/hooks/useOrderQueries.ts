import type { CustomerBills, Order, OrderDetail, OrderListQuery } from '@constancia/domain';
import { getVisitTime } from '@constancia/domain';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useLivePages, useLiveQuery, usePolledQuery } from '../../../hooks/useLiveQuery';
import { useTeam } from '../../../hooks/useTeam';
import { useWriteOverlay } from '../../../hooks/useWriteOverlay';
import { findCachedListItem } from '../../../services/supervision/cachedListItem';
import type { RouteStop } from '../../../services/supervision/orderMoves';
import {
  buildOrderList,
  hasPositionReset,
  overlayOrder,
  overlayVisit,
  type OrderList,
} from '../../../services/supervision/writeOverlay';
import { useUserSession } from '../../../store/UserSessionProvider';

const LIST_QUERY_KEY = 'orders';
const PAGE_SIZE = 50;
/** Whole routes are large, and the cache is stored as one value. */
const ROUTE_RETENTION_MS = 60 * 60_000;
/** Without it, one result for each typed prefix would accumulate in the offline cache. */
export const SEARCH_CACHE_OPTIONS = { gcTime: 0 };

export function useTeamOrders(
  query: Partial<OrderListQuery>,
  isEnabled = true,
): PagedLiveResult<OrderList> {
  const { supervision } = useUserSession();
  const { data: pages, ...result } = useLivePages({
    queryKey: [LIST_QUERY_KEY, query],
    fetchPage: (cursor, signal) =>
      supervision.listOrders(
        { ...query, cursor, limit: PAGE_SIZE, includeCounts: query.includeCounts && !cursor },
        signal,
      ),
    enabled: isEnabled,
    ...(query.search ? SEARCH_CACHE_OPTIONS : {}),
  });
  const overlay = useWriteOverlay(result.updatedAtMs);
  return { ...result, data: pages && buildOrderList(pages, query.courier, overlay) };
}

/** Returns all of a courier's open orders. Events do not refresh them, so no row moves. */
export function useRouteStops(courierId: string, isEnabled = true): LiveResult<RouteStop[]> {
  const { supervision } = useUserSession();
  const { data: stops, ...result } = usePolledQuery({
    queryKey: ['route-stops', courierId],
    queryFn: ({ signal }) => supervision.listRouteStops(courierId, signal),
    enabled: isEnabled,
    gcTime: ROUTE_RETENTION_MS,
  });
  const overlay = useWriteOverlay(result.updatedAtMs);
  return {
    ...result,
    data: stops
      ?.map((stop) => overlayOrder(stop, overlay))
      .filter((stop) => stop.courierId === courierId),
  };
}

/** `customer` is an account number or a customer id. An empty one sends no request. */
export function useCustomerBills(customer: string): LiveResult<CustomerBills[]> {
  const { supervision } = useUserSession();
  return useLiveQuery({
    ...SEARCH_CACHE_OPTIONS,
    queryKey: ['customer-bills', customer],
    queryFn: ({ signal }) => supervision.findCustomerBills(customer, signal),
    enabled: customer !== '',
  });
}

/**
 * Returns the order with the supervisor's writes applied, and its visits newest first. Until the
 * first response, an order opened from a list has an empty `statusHistory` and no visits.
 */
export function useOrderDetail(orderId: string): LiveResult<OrderDetail> {
  const { supervision, queryClient } = useUserSession();
  const team = useTeam();
  const cached = findCachedListItem<Order>(
    queryClient,
    [LIST_QUERY_KEY],
    ({ id }) => id === orderId,
  );
  const result = useLiveQuery<OrderDetail>({
    queryKey: ['order', orderId],
    queryFn: () => supervision.getOrder(orderId),
    initialData: cached && { ...cached.item, courierName: '', statusHistory: [], visits: [] },
    initialDataUpdatedAt: cached?.updatedAtMs,
  });
  const overlay = useWriteOverlay(result.updatedAtMs);
  if (!result.data) return result;
  const order = overlayOrder(result.data, overlay);
  const isPositionVerified =
    order.customer.isPositionVerified && !hasPositionReset(orderId, overlay);
  return {
    ...result,
    data: {
      ...order,
      customer: { ...order.customer, isPositionVerified },
      courierName: team.data?.find(({ id }) => id === order.courierId)?.name ?? order.courierName,
      visits: order.visits
        .map((visit) => overlayVisit(visit, overlay))
        .sort((left, right) => Date.parse(getVisitTime(right)) - Date.parse(getVisitTime(left))),
    },
  };
}
