import type { OrdersApi } from '../api/ordersApi';
import type { LocalDatabase } from '../storage/localDatabase';
import type { LocalOrder } from './localOrder';
import type { OrderRepository } from './orderRepository';

export interface OrderService {
  /** Also finds an order that has left the courier. */
  findOrder(orderId: string): Promise<LocalOrder | null>;
}

interface OrderServiceDependencies {
  api: OrdersApi;
  database: LocalDatabase;
  orders: OrderRepository;
}

export function createOrderService({ database, orders }: OrderServiceDependencies): OrderService {
  return { findOrder: (orderId) => database.read((db) => orders.findOrder(db, orderId)) };
}
