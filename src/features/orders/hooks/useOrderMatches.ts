import type { Coordinates } from '@constancia/domain';
import { useEffect, useMemo } from 'react';
import type { OrderSort } from '../../../services/orders/orderFilter';
import { createOrderIndexer, type OrderIndex } from '../../../services/orders/orderIndex';
import { createOrderSearch } from '../../../services/orders/orderSearch';
import type { LocalOrder } from '../../../services/orders/localOrder';

// Longer than the screen transition that follows a delivery.
const CORPUS_BUILD_DELAY_MS = 400;

/** Returns the orders that match `search`, sorted. */
export function useOrderMatches(
  orders: readonly LocalOrder[],
  search: string,
  sort: OrderSort,
  origin: Coordinates | null,
): OrderIndex {
  const indexOrders = useMemo(() => createOrderIndexer(sort, origin), [sort, origin]);
  const orderSearch = useMemo(() => createOrderSearch(indexOrders(orders)), [indexOrders, orders]);
  useEffect(() => {
    const timeoutId = setTimeout(orderSearch.prepareCorpus, CORPUS_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [orderSearch]);
  return useMemo(() => orderSearch.findMatches(search), [orderSearch, search]);
}
