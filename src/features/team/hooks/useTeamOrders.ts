import type { Order, OrderCounts, OrderListQuery } from '@constancia/domain';
import { useMemo } from 'react';
import { useLivePages, type PagedLiveResult } from '../../../hooks/useLiveQuery';
import { useUnsentItems } from '../../../hooks/useUnsentItems';
import { buildOrderList } from '../../../services/supervision/queuedWrites';
import { useUserSession } from '../../../store/UserSessionProvider';

const PAGE_SIZE = 50;

export function useTeamOrders(
  query: Partial<OrderListQuery>,
  isEnabled = true,
): PagedLiveResult<{ orders: Order[]; counts?: OrderCounts }> {
  const { api } = useUserSession();
  const unsentItems = useUnsentItems();
  const { data: pages, ...result } = useLivePages({
    queryKey: ['orders', query],
    fetchPage: (cursor) =>
      api.listOrders({ ...query, cursor, limit: PAGE_SIZE, includeCounts: cursor === undefined }),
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
