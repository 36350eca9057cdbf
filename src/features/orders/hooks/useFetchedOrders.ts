import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { resolveDateRange, type OrderFilter } from '../../../services/orders/orderFilter';
import { getSyncWindowStart, type FetchedOrders } from '../../../services/orders/orderService';
import { requestsEarlierOrders } from '../../../services/orders/routeSelection';
import { useBusinessDate, useSyncStatus } from '../../../store/sessionHooks';
import { useUserSession } from '../../../store/UserSessionProvider';

// `local` keeps the result out of the stored cache and of the refresh after each sync.
const QUERY_KEY = ['local', 'fetchedOrders'];

export interface OrderFetch {
  orders: LocalOrder[] | undefined;
  status: 'complete' | 'loading' | 'unavailable' | 'truncated';
  refetchOrders: () => void;
}

/** Fetches the finished orders of the filter's dates, when those start before the sync window. */
export function useFetchedOrders(filter: OrderFilter): OrderFetch {
  const session = useUserSession();
  const today = useBusinessDate();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const range = resolveDateRange(filter, today);
  const isNeeded =
    range !== null && range.from < getSyncWindowStart(today) && requestsEarlierOrders(filter);
  const { data, isFetching, refetch } = useQuery({
    queryKey: [...QUERY_KEY, isNeeded && range],
    queryFn: isNeeded
      ? ({ signal }) => session.orders.fetchFinishedOrders(range, signal)
      : skipToken,
    enabled: isOnline,
    gcTime: 0,
  });

  function getStatus(): OrderFetch['status'] {
    if (isNeeded && !data) return isFetching ? 'loading' : 'unavailable';
    return data?.isTruncated ? 'truncated' : 'complete';
  }

  return {
    orders: data?.orders,
    status: getStatus(),
    refetchOrders() {
      if (isNeeded) void refetch();
    },
  };
}

/** Returns the order if the list has fetched it from the server. */
export function useFetchedOrder(orderId: string): LocalOrder | undefined {
  const queryClient = useQueryClient();
  const [results] = useState(() =>
    queryClient.getQueriesData<FetchedOrders>({ queryKey: QUERY_KEY }),
  );
  return results.flatMap(([, data]) => data?.orders ?? []).find(({ id }) => id === orderId);
}
