import type { Order, OrderCounts, OrderDetail, OrderListQuery } from '@constancia/domain';
import { getVisitTime } from '@constancia/domain';
import { useMemo } from 'react';
import type { LiveResult, PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useLivePages, useLiveQuery } from '../../../hooks/useLiveQuery';
import { useTeam } from '../../../hooks/useTeam';
import { useUnsentItems } from '../../../hooks/useUnsentItems';
import { findCachedListItem } from '../../../services/supervision/cachedListItem';
import {
  applyQueuedDecision,
  applyQueuedOrderWrites,
  buildOrderList,
} from '../../../services/supervision/queuedWrites';
import { useUserSession } from '../../../store/UserSessionProvider';

const LIST_QUERY_KEY = ['orders'];
const PAGE_SIZE = 50;

export function useTeamOrders(
  query: Partial<OrderListQuery>,
  isEnabled = true,
): PagedLiveResult<{ orders: Order[]; counts?: OrderCounts }> {
  const { supervision } = useUserSession();
  const unsentItems = useUnsentItems();
  const { data: pages, ...result } = useLivePages({
    queryKey: [...LIST_QUERY_KEY, query],
    fetchPage: (cursor) =>
      supervision.listOrders({
        ...query,
        cursor,
        limit: PAGE_SIZE,
        includeCounts: cursor === undefined,
      }),
    enabled: isEnabled,
    // Search results would otherwise accumulate in the offline cache, one for each typed prefix.
    ...(query.search ? { gcTime: 0 } : {}),
  });
  const data = useMemo(
    () => pages && buildOrderList(pages, query.courier, unsentItems),
    [pages, query.courier, unsentItems],
  );
  return { ...result, data };
}

/**
 * Returns the order with the queued writes applied, and its visits newest first. Until the first
 * response, an order opened from a list has an empty `statusHistory` and no visits.
 */
export function useOrderDetail(orderId: string): LiveResult<OrderDetail> {
  const { supervision, queryClient } = useUserSession();
  const unsentItems = useUnsentItems();
  const team = useTeam();
  const cached = useMemo(
    () => findCachedListItem<Order>(queryClient, LIST_QUERY_KEY, ({ id }) => id === orderId),
    [queryClient, orderId],
  );
  const result = useLiveQuery<OrderDetail>({
    queryKey: ['order', orderId],
    queryFn: () => supervision.getOrder(orderId),
    initialData: cached && { ...cached.item, courierName: '', statusHistory: [], visits: [] },
    initialDataUpdatedAt: cached?.updatedAtMs,
  });
  if (!result.data) return result;
  const order = applyQueuedOrderWrites(result.data, unsentItems);
  const courierName =
    team.data?.find(({ id }) => id === order.courierId)?.name ?? order.courierName;
  const visits = order.visits
    .map((visit) => applyQueuedDecision(visit, unsentItems))
    .sort((left, right) => Date.parse(getVisitTime(right)) - Date.parse(getVisitTime(left)));
  return { ...result, data: { ...order, courierName, visits } };
}
