import { useMemo, useState } from 'react';
import { useOrdersWhileFocused } from '../../../hooks/useOrdersWhileFocused';
import { findLastVisitedOrder, listSkippedOrders } from '../../../services/orders/dayProgress';
import { countOptions, searchOrders } from '../../../services/orders/filterOrders';
import type { LocalOrder } from '../../../services/orders/localOrder';
import { EMPTY_ORDER_FILTER, getActiveSearch } from '../../../services/orders/orderFilter';
import type { OptionField, OrderSort } from '../../../services/orders/orderFilter';
import { selectRouteOrders, type RouteSelection } from '../../../services/orders/routeSelection';
import { sortRouteOrders } from '../../../services/orders/sortOrders';
import { useBusinessDate, useProfile, useSettings } from '../../../store/sessionHooks';
import { useFetchedOrders, type OrderFetch } from './useFetchedOrders';
import { useListFilter, type ListFilter } from './useListFilter';
import { useSortOrigin, type SortOrigin } from './useSortOrigin';

/** What the list and the map both show, with the controls that change it. */
export interface RouteView extends RouteSelection, ListFilter {
  hasOrders: boolean;
  sort: OrderSort;
  sortOrigin: SortOrigin;
  orderFetch: OrderFetch;
  searchInput: string;
  setSearchInput: (text: string) => void;
  isSearching: boolean;
  clearFilters: () => void;
  countFilterOptions: (field: OptionField) => Record<string, number>;
  includesOverdue: boolean;
  setIncludesOverdue: (value: boolean) => void;
  includesEarlier: boolean;
  setIncludesEarlier: (value: boolean) => void;
  lastVisitedOrder: LocalOrder | null;
  skippedOrders: LocalOrder[];
  /** When true, `orders` is `skippedOrders`, whatever the filters. */
  isSkippedOnly: boolean;
  setIsSkippedOnly: (value: boolean) => void;
}

/** The phone's copy of an order has its queued changes, so it replaces the fetched one. */
function mergeOrders(
  localOrders: readonly LocalOrder[],
  fetchedOrders: LocalOrder[] | undefined,
): readonly LocalOrder[] {
  if (!fetchedOrders) return localOrders;
  const orderById = new Map([...fetchedOrders, ...localOrders].map((order) => [order.id, order]));
  return [...orderById.values()];
}

export function useRouteView(): RouteView {
  const today = useBusinessDate();
  const timeZone = useProfile().businessTimeZone;
  const localOrders = useOrdersWhileFocused();
  const listFilter = useListFilter();
  const { filter, changeFilter } = listFilter;
  const sort = useSettings((settings) => settings.orderSort);
  const sortOrigin = useSortOrigin(sort === 'nearest');
  const orderFetch = useFetchedOrders(filter);
  const [searchInput, setSearchInput] = useState('');
  const [includesOverdue, setIncludesOverdue] = useState(false);
  const [isEarlierRequested, setIncludesEarlier] = useState(false);
  const [isSkippedOnly, setIsSkippedOnly] = useState(false);
  const isSearching = getActiveSearch(searchInput) !== '';
  const includesEarlier = isEarlierRequested || isSearching;

  // React Compiler would give these passes one cache slot, and repeat them all on each keystroke.
  const orders = useMemo(
    () => sortRouteOrders(mergeOrders(localOrders, orderFetch.orders), sort, sortOrigin.origin),
    [localOrders, orderFetch.orders, sort, sortOrigin.origin],
  );
  const routePosition = useMemo(() => {
    const lastVisitedOrder = findLastVisitedOrder(orders, today, timeZone);
    return { lastVisitedOrder, skippedOrders: listSkippedOrders(orders, lastVisitedOrder, today) };
  }, [orders, today, timeZone]);
  const matches = useMemo(
    () => searchOrders(orders, getActiveSearch(searchInput)),
    [orders, searchInput],
  );
  const selection = useMemo(
    () => selectRouteOrders(matches, { filter, today, timeZone, includesOverdue, includesEarlier }),
    [matches, filter, today, timeZone, includesOverdue, includesEarlier],
  );
  if (isSkippedOnly && routePosition.skippedOrders.length === 0) setIsSkippedOnly(false);

  function countFilterOptions(field: OptionField): Record<string, number> {
    // Choosing a finished status adds its earlier orders; choosing a zone or a priority does not.
    if (field === 'status') return countOptions(matches, filter, today, field);
    const wideFilter = { ...filter, zoneIds: [], priorities: [] };
    const options = { filter: wideFilter, today, timeZone, includesOverdue, includesEarlier };
    return countOptions(
      selectRouteOrders(matches, options).orders,
      { ...filter, date: null },
      today,
      field,
    );
  }

  return {
    ...listFilter,
    ...routePosition,
    ...(isSkippedOnly
      ? { orders: routePosition.skippedOrders, overdueCount: 0, hiddenCount: 0 }
      : selection),
    hasOrders: orders.length > 0,
    sort,
    sortOrigin,
    orderFetch,
    searchInput,
    setSearchInput,
    isSearching,
    countFilterOptions,
    includesOverdue,
    setIncludesOverdue,
    includesEarlier,
    setIncludesEarlier,
    isSkippedOnly,
    setIsSkippedOnly,
    clearFilters() {
      setSearchInput('');
      setIncludesEarlier(false);
      changeFilter(EMPTY_ORDER_FILTER);
    },
  };
}
