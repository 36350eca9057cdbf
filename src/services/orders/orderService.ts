import {
  addCalendarDays,
  buildOrderSearchText,
  isOpenStatus,
  MAX_PAGE_SIZE,
  ORDER_STATUSES,
  SYNC_WINDOW_DAYS,
  type DateRange,
  type OrderDetail,
} from '@constancia/domain';
import type { OrdersApi } from '../api/ordersApi';
import type { LocalDatabase } from '../storage/localDatabase';
import type { LocalOrder } from './localOrder';
import type { OrderRepository } from './orderRepository';

export const MAX_FETCHED_ORDER_COUNT = 10_000;

export interface FetchedOrders {
  /** Each has an empty `statusHistory`. */
  orders: LocalOrder[];
  /** True when the range has more than `MAX_FETCHED_ORDER_COUNT` orders. */
  isTruncated: boolean;
}

export interface OrderService {
  /** Also finds an order that has left the courier. */
  findOrder(orderId: string): Promise<LocalOrder | null>;
  /** Reads from the server the finished orders that were scheduled in `range`, and stores nothing. */
  fetchFinishedOrders(range: DateRange, signal?: AbortSignal): Promise<FetchedOrders>;
  fetchOrder(orderId: string): Promise<OrderDetail>;
}

interface OrderServiceDependencies {
  api: OrdersApi;
  database: LocalDatabase;
  orders: OrderRepository;
}

/** Returns the first date whose finished orders the phone holds. */
export function getSyncWindowStart(today: string): string {
  return addCalendarDays(today, -SYNC_WINDOW_DAYS);
}

export function createOrderService({
  api,
  database,
  orders,
}: OrderServiceDependencies): OrderService {
  return {
    findOrder: (orderId) => database.read((db) => orders.findOrder(db, orderId)),
    fetchOrder: api.getOrder,
    async fetchFinishedOrders(range, signal) {
      const status = ORDER_STATUSES.filter((value) => !isOpenStatus(value));
      const fetchedOrders: LocalOrder[] = [];
      let cursor: string | undefined;
      do {
        const page = await api.listOrders(
          { ...range, status, cursor, limit: MAX_PAGE_SIZE },
          signal,
        );
        for (const order of page.items) {
          const searchText = buildOrderSearchText(order.receiptNumber, order.customer);
          fetchedOrders.push({
            ...order,
            searchText,
            statusChangedAtMs: Date.parse(order.statusChangedAt),
            statusHistory: [],
            isUnsent: false,
          });
        }
        cursor = page.nextCursor ?? undefined;
      } while (cursor && fetchedOrders.length < MAX_FETCHED_ORDER_COUNT);
      return { orders: fetchedOrders, isTruncated: cursor !== undefined };
    },
  };
}
